import {
  compareTimes,
  getLevelQuantity,
  getVariance,
  hasCountConflict,
  listCoveredItemIds,
  listUncountedItemIds,
  needsRecount,
  queryCountLines,
} from '@brimful/rules';
import { sortByName } from '../../utils/search/sortByName.js';

function compareTakes(first, second) {
  return (
    Number(second.status === 'open') - Number(first.status === 'open') ||
    compareTimes(
      second.completedAt ?? second.startedAt,
      first.completedAt ?? first.startedAt,
    )
  );
}

/** Open takes, then completed ones, each newest first. */
export function selectTakes(rows) {
  return rows.select({ table: 'stockTakes' }).sort(compareTakes);
}

/** A line that another take counted holds a placeholder 0, which is no variance. */
export function hasVariance(line) {
  return (
    line.outcome !== 'counted_elsewhere' &&
    !hasCountConflict(line) &&
    getVariance(line) !== 0
  );
}

/** For a spot count or a completed take, `totalCount` equals `countedCount`. */
export function selectTakeProgress(rows, take) {
  const lines = rows.select(queryCountLines(take.id));
  return {
    countedCount: lines.length,
    totalCount: lines.length + listUncountedItemIds(rows, take).length,
    conflictCount: lines.filter(hasCountConflict).length,
    varianceCount: lines.filter(hasVariance).length,
  };
}

/** Returns `{ take, location, ...progress }` for each open take, newest first. */
export function selectOpenTakes(rows) {
  return selectTakes(rows)
    .filter(take => take.status === 'open')
    .map(take => ({
      take,
      location: rows.get('locations', take.locationId),
      ...selectTakeProgress(rows, take),
    }));
}

/** The counted items outside `coveredIds`, in an order that a recount preserves. */
export function selectAddedItemIds(rows, take, coveredIds) {
  return rows
    .select(queryCountLines(take.id))
    .map(line => line.itemId)
    .filter(itemId => !coveredIds.has(itemId))
    .sort();
}

export function selectSortedItems(rows, itemIds) {
  return sortByName(Array.from(itemIds, itemId => rows.get('items', itemId)));
}

function isRecountNeeded(rows, take, line) {
  return take.status === 'open' && needsRecount(rows, take, line);
}

/** Returns the item ids that each of the sheet's filters matches. */
export function selectItemIdsByFilter(rows, take, coveredIds) {
  const lines = rows.select(queryCountLines(take.id));
  const listItemIds = predicate =>
    lines.filter(predicate).map(line => line.itemId);
  const countedIds = new Set(lines.map(line => line.itemId));
  return {
    uncounted: Array.from(coveredIds).filter(id => !countedIds.has(id)),
    conflicts: listItemIds(hasCountConflict),
    recounts: listItemIds(line => isRecountNeeded(rows, take, line)),
    variances: listItemIds(hasVariance),
  };
}

export function selectRecountItemIds(rows, take) {
  return rows
    .select(queryCountLines(take.id))
    .filter(line => isRecountNeeded(rows, take, line))
    .map(line => line.itemId);
}

/** One row of the sheet. An uncounted item is expected at its current level. */
export function selectSheetLine(rows, take, itemId) {
  const line = rows.get('countLines', { stockTakeId: take.id, itemId });
  return {
    line,
    expected: line?.expected ?? getLevelQuantity(rows, take.locationId, itemId),
    isRecountNeeded: Boolean(line) && isRecountNeeded(rows, take, line),
  };
}

/** Returns the items in each section of the review. An item is in one at most. */
export function selectReviewSections(rows, take) {
  const { uncounted, conflicts, recounts, variances } = selectItemIdsByFilter(
    rows,
    take,
    listCoveredItemIds(rows, take),
  );
  const conflictIds = new Set(conflicts);
  const recountIds = new Set(recounts.filter(id => !conflictIds.has(id)));
  return {
    conflicts: selectSortedItems(rows, conflictIds),
    recounts: selectSortedItems(rows, recountIds),
    variances: selectSortedItems(
      rows,
      variances.filter(id => !recountIds.has(id)),
    ),
    uncounted: selectSortedItems(rows, uncounted),
  };
}

export function findOwnCount(line, userId) {
  return line?.counts.findLast(count => count.countedBy === userId);
}

/** The count in a line's quantity field: its only one, or in a conflict the user's. */
export function findShownCount(line, userId) {
  return line && hasCountConflict(line)
    ? findOwnCount(line, userId)
    : line?.counts[0];
}
