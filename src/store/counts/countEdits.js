const DRAFT_PREFIX = 'count/';

/**
 * @typedef {object} CountEdit A line's quantity field, while it is focused or
 *   holds unsaved text. A pull never changes it.
 * @property {string} text
 * @property {?string} replaces The id of the count that the user saw.
 * @property {?object} colleagueCount That count, if it is someone else's and
 *   the user has yet to choose Replace or Add.
 * @property {?string} countedAt When `text` was entered; null if it is unchanged.
 * @property {boolean} [isTyped] False for a step or a scan, which is saved at once.
 * @property {string} [error] Why the last attempt to save it failed.
 */

export function createEdit(count, userId) {
  return {
    text: count ? String(count.counted) : '',
    replaces: count?.id ?? null,
    colleagueCount: count && count.countedBy !== userId ? count : null,
    countedAt: null,
  };
}

/** Until the user chooses Replace or Add, their figure is saved beside the colleague's. */
export function getReplacedId({ colleagueCount, replaces }) {
  return colleagueCount ? null : replaces;
}

export function isUnsavedEdit(edit) {
  return Boolean(edit?.countedAt);
}

export function isAwaitingChoice(edit) {
  return isUnsavedEdit(edit) && edit.colleagueCount !== null;
}

export function getDraftKey(stockTakeId, itemId) {
  return `${DRAFT_PREFIX}${stockTakeId}/${itemId}`;
}

/** Returns `{ stockTakeId, itemId, edit }` for each stored CountEdit. */
export function listCountDrafts({ drafts }) {
  return Object.entries(drafts.store.getState().values)
    .filter(([key, edit]) => edit && key.startsWith(DRAFT_PREFIX))
    .map(([key, edit]) => {
      const [stockTakeId, itemId] = key.slice(DRAFT_PREFIX.length).split('/');
      return { stockTakeId, itemId, edit };
    });
}
