import { z } from 'zod';
import { refuseConflict } from '../commands/Refusal.js';
import {
  idSchema,
  itemIdSchema,
  stopAtFirstInvalidElement,
} from '../commands/fields.js';
import { deriveId } from '../commands/ids.js';
import { AREA_ROLES } from '../roles.js';
import { queryByIds } from '../rows/queries.js';
import { changeLevel, listLevelQueries } from '../stock/changeLevel.js';
import { getQuantityAt } from '../stock/ledger.js';
import { getVanItemOrderingKey } from '../vans/vanEvents.js';
import {
  hasCountConflict,
  listUncountedItemIds,
  needsRecount,
  queryCountLines,
  queryLevelsAt,
} from './countSheet.js';
import {
  getTakeLocationName,
  getTakeOrderingKey,
  requireOpenTake,
} from './stockTakes.js';

function queryTakesOpenSince(take) {
  return {
    table: 'stockTakes',
    where: { locationId: take.locationId },
    since: take.startedAt,
  };
}

/** The ids of the location's other takes that were open while this one was. */
function listOverlappingTakeIds(rows, take, at) {
  return rows
    .select(queryTakesOpenSince(take))
    .filter(other => other.id !== take.id && other.startedAt <= at)
    .map(other => other.id)
    .sort();
}

function describeItemCount(itemCount) {
  return itemCount === 1 ? '1 item has' : `${itemCount} items have`;
}

function requireReadyToComplete(lines, uncountedItemIds, confirmedItemIds) {
  const conflictCount = lines.filter(hasCountConflict).length;
  if (conflictCount > 0) {
    refuseConflict(
      'counts_conflict',
      `${describeItemCount(conflictCount)} been counted more than once. Choose which figure is meant.`,
    );
  }
  const confirmed = new Set(confirmedItemIds);
  const unconfirmedCount = uncountedItemIds.filter(
    itemId => !confirmed.has(itemId),
  ).length;
  if (unconfirmedCount > 0) {
    refuseConflict(
      'uncounted_lines',
      `${describeItemCount(unconfirmedCount)} not been counted. Count what is left, or confirm it as 0.`,
    );
  }
}

/** A real count outranks the zero that an overlapping take gave the item. */
function undoZeroes(rows, take, overlappingLines) {
  const zeroedLines = overlappingLines.filter(
    line => line.outcome === 'zeroed' && !needsRecount(rows, take, line),
  );
  for (const line of zeroedLines) {
    changeLevel(rows, {
      locationId: take.locationId,
      itemId: line.itemId,
      delta: 0,
      reason: 'zeroed_undone',
      userId: take.completedBy,
      at: line.countedAt,
      sourceId: line.stockTakeId,
      causeId: take.id,
    });
    rows.put('countLines', { ...line, outcome: 'counted_elsewhere' });
  }
}

/** Fixes the line's expected figure, then sets the level if `outcome` calls for it. */
function settleLine(rows, take, line, outcome) {
  const entry = {
    locationId: take.locationId,
    itemId: line.itemId,
    at: line.countedAt,
  };
  rows.put('countLines', {
    ...line,
    expected: getQuantityAt(rows, entry),
    outcome,
    settledAt: take.completedAt,
  });

  const reason = { counted: 'count', zeroed: 'zeroed' }[outcome];
  if (reason) {
    changeLevel(rows, {
      ...entry,
      setTo: line.counted,
      reason,
      userId: line.countedBy,
      sourceId: take.id,
    });
  }
}

function createZeroLine(take, itemId) {
  return {
    id: deriveId('zeroed', take.id, itemId),
    stockTakeId: take.id,
    itemId,
    counted: 0,
    countedBy: take.completedBy,
    countedAt: take.completedAt,
    counts: [],
  };
}

function getZeroOutcome(rows, take, zeroLine, overlappingLines) {
  if (overlappingLines.some(line => line.counts.length > 0)) {
    return 'counted_elsewhere';
  }
  return needsRecount(rows, take, zeroLine) ? 'desk_stands' : 'zeroed';
}

export const completeStockTake = {
  route: { method: 'POST', path: '/stock-takes/:id/complete' },
  table: 'stockTakes',
  roles: AREA_ROLES.counts,
  schema: z.object({
    id: idSchema,
    confirmedUncounted: stopAtFirstInvalidElement(
      z.array(itemIdSchema, 'List the uncounted items that were confirmed.'),
    ).default([]),
  }),

  listQueries(rows, { id }, { at }) {
    const queries = [queryByIds('stockTakes', id), queryCountLines(id)];
    const take = rows.get('stockTakes', id);
    if (take?.status !== 'open') {
      return queries;
    }
    const { locationId } = take;
    const countTimes = rows
      .select(queryCountLines(id))
      .map(line => line.countedAt);
    const [since] = [at, take.startedAt, ...countTimes].sort();
    const emptyLevels = rows
      .select(queryLevelsAt(locationId))
      .filter(level => level.quantity === 0);
    return [
      ...queries,
      ...listLevelQueries({ locationIds: [locationId], since }),
      queryTakesOpenSince(take),
      queryCountLines(listOverlappingTakeIds(rows, take, at)),
      queryByIds(
        'items',
        emptyLevels.map(level => level.itemId),
      ),
    ];
  },

  applyRule(rows, { id, confirmedUncounted }, { user, at }) {
    const openTake = requireOpenTake(rows, id);
    const lines = rows.select(queryCountLines(id));
    const uncountedItemIds = listUncountedItemIds(rows, openTake);
    requireReadyToComplete(lines, uncountedItemIds, confirmedUncounted);

    const take = {
      ...openTake,
      status: 'completed',
      completedBy: user.id,
      completedAt: at,
    };
    const overlappingTakeIds = listOverlappingTakeIds(rows, take, at);
    const listOverlappingLines = itemId =>
      overlappingTakeIds
        .map(stockTakeId => rows.get('countLines', { stockTakeId, itemId }))
        .filter(Boolean);

    for (const line of lines) {
      undoZeroes(rows, take, listOverlappingLines(line.itemId));
      settleLine(
        rows,
        take,
        line,
        needsRecount(rows, take, line) ? 'desk_stands' : 'counted',
      );
    }
    for (const itemId of uncountedItemIds) {
      const line = createZeroLine(take, itemId);
      const overlappingLines = listOverlappingLines(itemId);
      settleLine(
        rows,
        take,
        line,
        getZeroOutcome(rows, take, line, overlappingLines),
      );
    }
    rows.put('stockTakes', take);
    return take;
  },

  listOrderingKeys(rows, { id }) {
    const { locationId } = rows.get('stockTakes', id);
    // A later use may rely on stock that this count found in the van.
    const vanLines = rows.get('vans', locationId)
      ? rows.select(queryCountLines(id))
      : [];
    return [
      getTakeOrderingKey(id),
      ...vanLines.map(line => getVanItemOrderingKey(locationId, line.itemId)),
    ];
  },

  describeChange(rows, { id }) {
    return `Complete the stock take at ${getTakeLocationName(rows, id)}`;
  },
};
