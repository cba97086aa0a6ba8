import { z } from 'zod';
import { describeItemQuantity } from '../commands/descriptions.js';
import {
  idSchema,
  itemIdSchema,
  stopAtFirstInvalidElement,
  timeSchema,
} from '../commands/fields.js';
import { refuseAlreadySaved, requireRow } from '../commands/guards.js';
import { quantitySchema, requireQuantityFitsUnit } from '../quantities.js';
import { AREA_ROLES } from '../roles.js';
import { queryByIds } from '../rows/queries.js';
import { listLevelQueries } from '../stock/changeLevel.js';
import { getQuantityAt } from '../stock/ledger.js';
import { compareTimes } from '../time.js';
import {
  getTakeLocationName,
  getTakeOrderingKey,
  requireOpenTake,
} from './stockTakes.js';

/**
 * A new count replaces the counts that its author saw, which with null is none.
 * If `replaces` is omitted, it replaces their own earlier counts.
 */
function listSurvivingCounts(counts, { replaces }, user) {
  if (replaces === undefined) {
    return counts.filter(count => count.countedBy !== user.id);
  }
  const replacedIds = new Set([replaces].flat());
  return counts.filter(count => !replacedIds.has(count.id));
}

/**
 * Whether a new count may include stock that another on the line also includes:
 * a count that it replaces had already been replaced, or itself overlapped.
 */
function doesCountOverlap(previousCounts, { replaces }) {
  return [replaces ?? []].flat().some(id => {
    const replacedCount = previousCounts.find(count => count.id === id);
    return !replacedCount || replacedCount.isOverlapping;
  });
}

/** A figure can be saved later than it was entered, but never dated after `at`. */
function getEntryTime({ countedAt }, at) {
  return new Date(
    Math.min(Date.parse(countedAt ?? at), Date.parse(at)),
  ).toISOString();
}

function buildLine(rows, take, itemId, counts) {
  const { id, counted, countedBy, countedAt } = counts[counts.length - 1];
  return {
    id,
    counted,
    countedBy,
    countedAt,
    stockTakeId: take.id,
    itemId,
    expected: getQuantityAt(rows, {
      locationId: take.locationId,
      itemId,
      at: countedAt,
    }),
    counts,
    outcome: null,
    settledAt: null,
  };
}

export const saveCount = {
  route: { method: 'POST', path: '/count-lines' },
  table: 'countLines',
  roles: AREA_ROLES.counts,
  schema: z.object({
    id: idSchema,
    stockTakeId: idSchema,
    itemId: itemIdSchema,
    counted: quantitySchema.nullable().describe('Null clears the count.'),
    countedAt: timeSchema
      .nullish()
      .describe('When the figure was counted, if before the change was made.'),
    replaces: z
      .union(
        [idSchema, stopAtFirstInvalidElement(z.array(idSchema))],
        'Give the id of each count to replace.',
      )
      .nullish()
      .describe(
        'The id or ids of the counts that the user saw. Null for none.',
      ),
  }),

  listQueries(rows, args, { at }) {
    const { stockTakeId, itemId } = args;
    const queries = [
      queryByIds('stockTakes', stockTakeId),
      queryByIds('items', itemId),
      { table: 'countLines', where: { itemId, stockTakeId } },
    ];
    const take = rows.get('stockTakes', stockTakeId);
    if (!take) {
      return queries;
    }
    const counts =
      rows.get('countLines', { stockTakeId, itemId })?.counts ?? [];
    const [since] = [
      getEntryTime(args, at),
      ...counts.map(count => count.countedAt),
    ].sort();
    return [
      ...queries,
      ...listLevelQueries({
        locationIds: [take.locationId],
        itemIds: [itemId],
        since,
      }),
    ];
  },

  applyRule(rows, args, { user, at }) {
    const { id, stockTakeId, itemId, counted } = args;
    const take = requireOpenTake(rows, stockTakeId);
    const item = requireRow(rows, 'items', itemId);
    const previousLine = rows.get('countLines', { stockTakeId, itemId });
    const previousCounts = previousLine?.counts ?? [];
    if (previousCounts.some(count => count.id === id)) {
      refuseAlreadySaved();
    }

    const counts = listSurvivingCounts(previousCounts, args, user);
    if (counted !== null) {
      requireQuantityFitsUnit('counted', counted, item);
      const countedAt = getEntryTime(args, at);
      const isOverlapping =
        counts.length > 0 && doesCountOverlap(previousCounts, args);
      counts.push({
        id,
        counted,
        countedBy: user.id,
        countedAt,
        isOverlapping,
      });
      counts.sort((a, b) => compareTimes(a.countedAt, b.countedAt));
    }
    if (counts.length === 0) {
      rows.remove('countLines', { stockTakeId, itemId });
      return { stockTakeId, itemId, counted };
    }
    const line = buildLine(rows, take, itemId, counts);
    rows.put('countLines', line);
    return line;
  },

  listOrderingKeys(_rows, { stockTakeId }) {
    return [getTakeOrderingKey(stockTakeId)];
  },

  describeChange(rows, { stockTakeId, itemId, counted }) {
    const item = rows.get('items', itemId);
    const locationName = getTakeLocationName(rows, stockTakeId);
    return counted === null
      ? `Clear the count of ${item.name} at ${locationName}`
      : `Count ${describeItemQuantity(item, counted)} at ${locationName}`;
  },
};
