import { refuseConflict } from '../commands/Refusal.js';
import { deriveId } from '../commands/ids.js';
import { formatQuantity } from '../quantities.js';
import { changeLevel } from '../stock/changeLevel.js';
import { getAvailableQuantity } from '../stock/ledger.js';

const OPTIONAL_FIELDS = {
  jobRef: null,
  fromLocationId: null,
  toLocationId: null,
  correctsId: null,
  previousQty: null,
  correctedQty: null,
  correctedJobRef: null,
};

export function createVanEvent(fields) {
  return { ...OPTIONAL_FIELDS, ...fields };
}

/** Returns an event's `qty` and `jobRef` after any corrections. */
export function getCorrectedValues(event) {
  return {
    qty: event.correctedQty ?? event.qty,
    jobRef: event.correctedJobRef ?? event.jobRef,
  };
}

/** Returns the id of the event that the receiving van's history shows. */
export function getReceivingEventId(eventId) {
  return deriveId('receive', eventId);
}

/** Returns where an event's stock left and arrived. Null is outside the firm. */
function getEventRoute({ kind, vanId, fromLocationId, toLocationId }) {
  return kind === 'load'
    ? { originId: fromLocationId, destinationId: vanId }
    : { originId: vanId, destinationId: toLocationId };
}

export function getVanItemOrderingKey(vanId, itemId) {
  return `van-item:${vanId}:${itemId}`;
}

/** Refuses to take more than the box held when the event happened. */
export function requireQuantityInBox(rows, { vanId, itemId, at }, qty) {
  const available = getAvailableQuantity(rows, {
    locationId: vanId,
    itemId,
    at,
  });
  if (qty > available) {
    const detail =
      available > 0
        ? `Only ${formatQuantity(available)} left in the box.`
        : 'None left in the box.';
    refuseConflict('not_enough_in_box', detail, 'qty');
  }
}

/** Moves `qty` along the event's route, or back along it if negative. */
export function moveEventStock(rows, event, { qty, reason, userId, causeId }) {
  const { originId, destinationId } = getEventRoute(event);
  const entry = {
    itemId: event.itemId,
    at: event.at,
    sourceId: event.id,
    reason,
    userId,
    causeId,
  };
  if (originId) {
    changeLevel(rows, { ...entry, locationId: originId, delta: -qty });
  }
  if (destinationId) {
    changeLevel(rows, { ...entry, locationId: destinationId, delta: qty });
  }
}
