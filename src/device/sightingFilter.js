/** A code that is unread for this long has left the view. */
export const ABSENCE_TIMEOUT_MS = 800;

/**
 * Reduces per-frame reads to one report per sighting. A sighting is reported at
 * its `requiredReadCount`th read, and ends after ABSENCE_TIMEOUT_MS without one.
 */
export function createSightingFilter({ requiredReadCount = 1 } = {}) {
  const sightingsByCode = new Map();

  /** Takes one frame's codes, and returns those to act on. */
  function filterCodes(codes) {
    const now = Date.now();
    for (const [code, { lastReadAt }] of sightingsByCode) {
      if (now - lastReadAt >= ABSENCE_TIMEOUT_MS) {
        sightingsByCode.delete(code);
      }
    }

    const sightedCodes = [];
    for (const code of new Set(codes)) {
      const readCount = (sightingsByCode.get(code)?.readCount ?? 0) + 1;
      sightingsByCode.set(code, { readCount, lastReadAt: now });
      if (readCount === requiredReadCount) {
        sightedCodes.push(code);
      }
    }
    return sightedCodes;
  }

  /** Call when a paused camera resumes, so a label still in view is not reported again. */
  function extendSightings() {
    for (const sighting of sightingsByCode.values()) {
      sighting.lastReadAt = Date.now();
    }
  }

  return { filterCodes, extendSightings };
}
