import { subtractQuantities, sumQuantities } from '../quantities.js';
import { hasLaterDeskFigure } from '../stock/ledger.js';

export function queryCountLines(stockTakeIdOrIds) {
  return { table: 'countLines', where: { stockTakeId: stockTakeIdOrIds } };
}

export function queryLevelsAt(locationId) {
  return { table: 'stockLevels', where: { locationId } };
}

/**
 * Returns the ids of the items that an open take has to count. A retired item
 * is covered only while the location has some.
 */
export function listCoveredItemIds(rows, take) {
  if (take.kind === 'spot' || take.status !== 'open') {
    return [];
  }
  return rows
    .select(queryLevelsAt(take.locationId))
    .filter(
      level => level.quantity > 0 || rows.get('items', level.itemId).active,
    )
    .map(level => level.itemId);
}

export function listUncountedItemIds(rows, take) {
  const countedIds = new Set(
    rows.select(queryCountLines(take.id)).map(line => line.itemId),
  );
  return listCoveredItemIds(rows, take).filter(id => !countedIds.has(id));
}

export function getVariance(line) {
  return subtractQuantities(line.counted, line.expected);
}

/** Whether people counted the line without seeing each other's figures. */
export function hasCountConflict(line) {
  return line.counts.length > 1;
}

/** Returns the sum of a line's counts, or null if it could include stock twice. */
export function getCountTotal({ counts }) {
  return counts.some(count => count.isOverlapping)
    ? null
    : sumQuantities(counts.map(count => count.counted));
}

/** Whether a desk figure changed the level after the line was counted. */
export function needsRecount(rows, take, line) {
  return hasLaterDeskFigure(rows, {
    locationId: take.locationId,
    itemId: line.itemId,
    at: line.countedAt,
  });
}
