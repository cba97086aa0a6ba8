import { toThousandths } from '../PhysicalStock.js';
import { Tally } from '../Tally.js';

const EVENT_REASONS = ['use', 'load', 'return', 'give', 'correction'];

export function selectMovements(rows, { locationId, itemId }) {
  return rows.select({ table: 'movements', where: { itemId, locationId } });
}

export function sumThousandths(records, field) {
  return records.reduce((sum, record) => sum + toThousandths(record[field]), 0);
}

function listDifferences(description, actual, expected) {
  return Array.from(new Set([...actual.keys(), ...expected.keys()]))
    .filter(key => actual.getCount(key) !== expected.getCount(key))
    .map(
      key =>
        `${description} ${key} is ${actual.getCount(key) / 1000}, expected ${expected.getCount(key) / 1000}`,
    );
}

/** Returns a Map of each accepted van event's arguments, after its corrections. */
export function indexCorrectedEvents(acceptedEntries) {
  const eventsById = new Map();
  for (const { command, args } of acceptedEntries) {
    if (command === 'recordVanEvent') {
      eventsById.set(args.id, args);
    } else if (command === 'correctVanEvent') {
      const { eventId, qty, jobRef } = args;
      eventsById.set(eventId, { ...eventsById.get(eventId), qty, jobRef });
    }
  }
  return eventsById;
}

/** Each van event moved its corrected quantity once, and nothing else moved any. */
export function findIncorrectEventMovements({ eventsById, rows }) {
  const expected = new Tally();
  eventsById.forEach((event, id) => {
    const vanGain = toThousandths(event.qty) * (event.kind === 'load' ? 1 : -1);
    const otherId = event.fromLocationId ?? event.toLocationId ?? event.toVanId;
    expected.addCount(`${id} at ${event.vanId}`, vanGain);
    if (otherId) {
      expected.addCount(`${id} at ${otherId}`, -vanGain);
    }
  });
  const actual = new Tally();
  rows
    .select({ table: 'movements', where: { reason: EVENT_REASONS } })
    .forEach(({ sourceId, locationId, delta }) =>
      actual.addCount(`${sourceId} at ${locationId}`, toThousandths(delta)),
    );
  return listDifferences('The movement of event', actual, expected);
}

export function findLevelSumErrors({ rows }) {
  return rows.select({ table: 'stockLevels' }).flatMap(level => {
    const total = sumThousandths(selectMovements(rows, level), 'delta') / 1000;
    return total === level.quantity
      ? []
      : `Level ${JSON.stringify(level)} has movements that sum to ${total}`;
  });
}

/** For every time, a level's movements up to then sum to 0 or more. */
export function findNegativePrefixSums({ rows }) {
  return rows.select({ table: 'stockLevels' }).flatMap(level => {
    const deltasByTime = new Tally();
    for (const { at, delta } of selectMovements(rows, level)) {
      deltasByTime.addCount(at, toThousandths(delta));
    }
    let total = 0;
    for (const at of Array.from(deltasByTime.keys()).sort()) {
      total += deltasByTime.get(at);
      if (total < 0) {
        return `Level ${JSON.stringify(level)} was ${total / 1000} at ${at}`;
      }
    }
    return [];
  });
}

export function findJobTotalErrors({ eventsById, rows }) {
  const expected = new Tally();
  for (const { kind, jobRef, itemId, qty } of eventsById.values()) {
    if (kind === 'use') {
      const jobKey = jobRef.toUpperCase().match(/\S+/g).join(' ');
      expected.addCount(`${jobKey}, item ${itemId}`, toThousandths(qty));
    }
  }
  const actual = new Tally();
  for (const { jobKey, parts } of rows.select({ table: 'jobs' })) {
    for (const { itemId, qty } of parts) {
      actual.addCount(`${jobKey}, item ${itemId}`, toThousandths(qty));
    }
  }
  return listDifferences('The total of job', actual, expected);
}

function isReorderStateValid(shortfall, reorders) {
  const openEntries = reorders.filter(({ status }) => status === 'open');
  const outstandingQuantities = reorders
    .filter(({ status, settledAt }) => status === 'ordered' && !settledAt)
    .map(
      ({ qtyOrdered, deliveries }) =>
        toThousandths(qtyOrdered) - sumThousandths(deliveries, 'qty'),
    );
  if (shortfall <= 0) {
    return openEntries.length + outstandingQuantities.length === 0;
  }
  const onOrder = outstandingQuantities.reduce((sum, each) => sum + each, 0);
  const isShortfallCovered =
    openEntries.length === 1
      ? toThousandths(openEntries[0].qtyNeeded) === shortfall
      : openEntries.length === 0 && onOrder >= shortfall;
  return isShortfallCovered && outstandingQuantities.every(each => each > 0);
}

/**
 * An item below full has one open entry for its shortfall, or all of that is on
 * order. Any other item has no open entry and nothing on order.
 */
export function findReorderErrors({ simulation: { firm }, rows }) {
  return firm.vans.flatMap(({ id: vanId }) =>
    firm.items.flatMap(({ id: itemId }) => {
      const listed = rows.get('vanListItems', { vanId, itemId });
      const level = rows.get('stockLevels', { locationId: vanId, itemId });
      const shortfall =
        toThousandths(listed?.fullQty ?? 0) -
        toThousandths(level?.quantity ?? 0);
      const reorders = rows.select({
        table: 'reorders',
        where: { itemId, vanId, settledAt: null },
      });
      return isReorderStateValid(shortfall, reorders)
        ? []
        : `A shortfall of ${shortfall / 1000} has reorders ${JSON.stringify(reorders)}`;
    }),
  );
}
