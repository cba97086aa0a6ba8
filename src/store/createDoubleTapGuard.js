const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Recognises the second tap of a double tap: the same changes again, while the
 * first save is in progress or just after it succeeded. Each tap creates its
 * own row ids, so ids from this guard's `createId` are ignored when comparing.
 */
export function createDoubleTapGuard({ clock, createId }) {
  let newIds = [];
  let lastSave = null;

  function isRepeat(requests, ids) {
    if (!lastSave || clock.getMonotonicTime() >= lastSave.expiresAtMs) {
      return false;
    }
    const ignoredIds = new Set([...lastSave.ids, ...ids]);
    const toFingerprint = value =>
      JSON.stringify(value, (_key, field) =>
        ignoredIds.has(field) ? 'id' : field,
      );
    return toFingerprint(requests) === toFingerprint(lastSave.requests);
  }

  return {
    createId() {
      const id = createId();
      newIds.push(id);
      return id;
    },

    /** Resolves to the outcome of `saveRequests()`, or to null for a repeat. */
    async runOnce(requests, saveRequests) {
      const ids = newIds;
      newIds = [];
      if (isRepeat(requests, ids)) {
        return null;
      }
      const save = { requests, ids, expiresAtMs: Infinity };
      lastSave = save;
      let outcome;
      try {
        outcome = await saveRequests();
        return outcome;
      } finally {
        save.expiresAtMs = outcome?.results
          ? clock.getMonotonicTime() + DOUBLE_TAP_INTERVAL_MS
          : -Infinity;
      }
    },
  };
}
