const DRAFT_PREFIX = 'count/';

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
