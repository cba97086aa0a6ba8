import { normalizeBarcode } from '@brimful/rules';
import { ABSENCE_TIMEOUT_MS, createSightingFilter } from './sightingFilter.js';

// A misread rarely repeats, so it does not interrupt scanning.
const UNKNOWN_CODE_READ_COUNT = 3;

/**
 * Reduces camera frames to one code per product sighted. Packaging often shows
 * several codes: those with one identity are reported once, and an unknown code
 * that has just shared a frame with a known one is not reported.
 *
 * @param {(code: string) => ?string} identifyCode Returns null for an unknown code.
 */
export function createScanFilter(identifyCode) {
  const knownFilter = createSightingFilter();
  const unknownFilter = createSightingFilter({
    requiredReadCount: UNKNOWN_CODE_READ_COUNT,
  });
  const sharedFrameTimesByKey = new Map();
  const identitiesByCode = new Map();
  let lastCodes = [];

  /** Cached, because a camera reports the same code many times a second. */
  function getIdentity(code) {
    if (!identitiesByCode.has(code)) {
      identitiesByCode.set(code, identifyCode(code));
    }
    return identitiesByCode.get(code);
  }

  function isBesideKnownCode(key) {
    const sharedAt = sharedFrameTimesByKey.get(key) ?? -Infinity;
    return Date.now() - sharedAt < ABSENCE_TIMEOUT_MS;
  }

  function filterCodes(codes) {
    lastCodes = codes;
    const knownCodes = new Map();
    const unknownCodes = new Map();
    for (const code of codes) {
      const identity = getIdentity(code);
      if (identity) {
        knownCodes.set(identity, code);
      } else {
        unknownCodes.set(normalizeBarcode(code), code);
      }
    }
    if (knownCodes.size === 0) {
      return unknownFilter
        .filterCodes(unknownCodes.keys())
        .filter(key => !isBesideKnownCode(key))
        .map(key => unknownCodes.get(key));
    }
    unknownCodes.forEach((_code, key) =>
      sharedFrameTimesByKey.set(key, Date.now()),
    );
    return knownFilter
      .filterCodes(knownCodes.keys())
      .map(identity => knownCodes.get(identity));
  }

  /** Call after a pause, so that a label still in view is not reported again. */
  function extendSightings() {
    knownFilter.extendSightings();
    unknownFilter.extendSightings();
    // A code that was linked during the pause now has an identity.
    identitiesByCode.clear();
    knownFilter.filterCodes(lastCodes.map(getIdentity).filter(Boolean));
  }

  return { filterCodes, extendSightings };
}
