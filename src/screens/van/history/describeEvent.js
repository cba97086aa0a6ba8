import { getCorrectedValues } from '@brimful/rules';
import { formatItemQuantity } from '../formatBoxQuantity.js';

const UNKNOWN_ITEM = { name: 'Unknown item', unit: '' };

function describeValues(item, { qty, jobRef }) {
  const quantity = formatItemQuantity(item, qty);
  return jobRef ? `${quantity} on job ${jobRef}` : quantity;
}

function describeAction(rows, event, item) {
  const values = describeValues(item, event);
  const previous = formatItemQuantity(item, event.previousQty ?? 0);
  const otherLocationId = event.fromLocationId ?? event.toLocationId;
  const locationName =
    otherLocationId && rows.get('locations', otherLocationId)?.name;

  switch (event.kind) {
    case 'use':
      return `Used ${values}`;
    case 'load':
      return locationName
        ? `Loaded ${values} from ${locationName}`
        : `Loaded ${values}`;
    case 'return':
      return `Returned ${values} to ${locationName ?? 'stores'}`;
    case 'give':
      return `Gave ${values} to ${locationName ?? 'another van'}`;
    case 'receive':
      return `Received ${values} from ${locationName ?? 'another van'}`;
    case 'count':
      return `Box corrected from ${previous} to ${values} by a check`;
    default:
      return event.previousQty === event.qty
        ? `Job corrected to ${event.jobRef}`
        : `Corrected from ${previous} to ${values}`;
  }
}

/** Returns the texts of a History entry. `correction` is null unless it was corrected. */
export function describeEvent(rows, event) {
  const item = rows.get('items', event.itemId) ?? UNKNOWN_ITEM;
  const isCorrected = event.correctedQty !== null;
  return {
    itemName: item.name,
    authorName: rows.get('users', event.userId)?.displayName ?? 'Unknown user',
    action: describeAction(rows, event, item),
    correction: isCorrected
      ? `Now ${describeValues(item, getCorrectedValues(event))}`
      : null,
  };
}
