import { deriveId } from '../commands/ids.js';
import { subtractQuantities, sumQuantities } from '../quantities.js';
import { compareTimes, getLaterTime } from '../time.js';
import { getLevelQuantity } from './ledger.js';

function selectReorders(rows, { vanId, itemId, status, since }) {
  return rows.select({
    table: 'reorders',
    where: { itemId, vanId, status },
    since,
  });
}

function listUnsettledOrders(rows, { vanId, itemId }) {
  return selectReorders(rows, { vanId, itemId, status: 'ordered' }).filter(
    order => order.settledAt === null,
  );
}

/** Returns how much of an ordered entry is still to be loaded. */
export function getOutstandingQuantity(order) {
  if (order.settledAt !== null) {
    return 0;
  }
  const delivered = sumQuantities(
    order.deliveries.map(delivery => delivery.qty),
  );
  return subtractQuantities(order.qtyOrdered, delivered);
}

/** Splits `qtyNeeded` into `onOrder` and `toOrder`, given the van item's `orders`. */
export function splitQuantityNeeded(qtyNeeded, orders) {
  const onOrder = sumQuantities(orders.map(getOutstandingQuantity));
  return {
    onOrder,
    toOrder: Math.max(0, subtractQuantities(qtyNeeded, onOrder)),
  };
}

/** Returns an open entry's `onOrder` and `toOrder`. */
export function getOrderPosition(rows, entry) {
  return splitQuantityNeeded(entry.qtyNeeded, listUnsettledOrders(rows, entry));
}

/** Returns how far the box is below its full level: 0 for an unlisted item. */
export function getShortfall(rows, { vanId, itemId }) {
  const fullQty = rows.get('vanListItems', { vanId, itemId })?.fullQty ?? 0;
  return Math.max(
    0,
    subtractQuantities(fullQty, getLevelQuantity(rows, vanId, itemId)),
  );
}

/** A load is set against orders oldest first; reaching full settles them all. */
function applyStepToOrders(orders, step, fullQty) {
  let unallocated = step.reason === 'load' ? step.physicalDelta : 0;
  return orders.map(order => {
    if (order.settledAt !== null || order.orderedAt > step.at) {
      return order;
    }
    const outstanding = getOutstandingQuantity(order);
    const qty = Math.min(unallocated, outstanding);
    unallocated = subtractQuantities(unallocated, qty);
    return {
      ...order,
      deliveries:
        qty > 0
          ? [...order.deliveries, { at: step.at, qty }]
          : order.deliveries,
      settledAt: qty === outstanding || step.after >= fullQty ? step.at : null,
    };
  });
}

/**
 * Works out deliveries again from `since`, given the ledger's steps from then,
 * so that a corrected or late load counts as if it had been right at the time.
 */
export function replayDeliveries(rows, { vanId, itemId, since, steps }) {
  const { fullQty } = rows.get('vanListItems', { vanId, itemId });
  const storedOrders = selectReorders(rows, {
    vanId,
    itemId,
    status: 'ordered',
    since,
  }).sort((a, b) => compareTimes(a.orderedAt, b.orderedAt));
  let orders = storedOrders.map(order => ({
    ...order,
    deliveries: order.deliveries.filter(delivery => delivery.at < since),
    settledAt: null,
  }));
  for (const step of steps) {
    orders = applyStepToOrders(orders, step, fullQty);
  }
  orders
    .filter(
      (order, index) =>
        JSON.stringify(order) !== JSON.stringify(storedOrders[index]),
    )
    .forEach(order => rows.put('reorders', order));
}

/**
 * Keeps one open entry for an item that is below full, and none otherwise.
 * `causeId` identifies the change, and gives a new entry its id.
 */
export function applyReorderRule(rows, { vanId, itemId, at, causeId }) {
  const qtyNeeded = getShortfall(rows, { vanId, itemId });
  const [openEntry] = selectReorders(rows, { vanId, itemId, status: 'open' });

  if (qtyNeeded === 0) {
    if (openEntry) {
      rows.remove('reorders', openEntry);
    }
    for (const order of listUnsettledOrders(rows, { vanId, itemId })) {
      rows.put('reorders', {
        ...order,
        settledAt: getLaterTime(order.orderedAt, at),
      });
    }
  } else if (!openEntry) {
    rows.put('reorders', {
      id: deriveId('reorder', causeId, vanId, itemId),
      vanId,
      itemId,
      qtyNeeded,
      status: 'open',
      createdAt: at,
      qtyOrdered: null,
      orderedAt: null,
      orderedBy: null,
      deliveries: [],
      settledAt: null,
    });
  } else if (openEntry.qtyNeeded !== qtyNeeded) {
    rows.put('reorders', { ...openEntry, qtyNeeded });
  }
}
