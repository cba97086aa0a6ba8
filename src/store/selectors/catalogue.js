import { getLevelQuantity, sumQuantities } from '@brimful/rules';
import { compareText } from '../../utils/compareText.js';
import { LOCATION_KIND_LABELS, compareLocations } from './locations.js';

/**
 * Returns up to three `{ label, quantity }`: all shops, all yards, and the van
 * `vanId`. It reads by key, so it is cheap enough for a list row.
 */
export function selectLevelSummary(rows, itemId, vanId) {
  const summary = [];
  for (const kind of ['shop', 'yard']) {
    const label = LOCATION_KIND_LABELS[kind];
    const quantities = rows
      .select({ table: 'locations', where: { kind, active: true } })
      .map(location => getLevelQuantity(rows, location.id, itemId));
    if (quantities.length > 0) {
      summary.push({
        label: quantities.length === 1 ? label : `${label}s`,
        quantity: sumQuantities(quantities),
      });
    }
  }
  if (vanId) {
    summary.push({
      label: 'My van',
      quantity: getLevelQuantity(rows, vanId, itemId),
    });
  }
  return summary;
}

/**
 * Returns `{ location, level, fullQty }` wherever the item has a level: the van
 * `vanId`, then shops and yards, then other vans. A retired location is listed
 * only while it holds stock.
 */
export function selectItemLevels(rows, itemId, vanId) {
  const getRank = ({ id }) => (id === vanId ? 0 : 1);
  return rows
    .select({ table: 'stockLevels', where: { itemId } })
    .map(level => ({
      level,
      location: rows.get('locations', level.locationId),
      fullQty: rows.get('vanListItems', { vanId: level.locationId, itemId })
        ?.fullQty,
    }))
    .filter(({ location, level }) => location.active || level.quantity > 0)
    .sort(
      (a, b) =>
        getRank(a.location) - getRank(b.location) ||
        compareLocations(a.location, b.location),
    );
}

export function selectLinkedBarcodes(rows, itemId) {
  return rows
    .select({ table: 'itemBarcodes', where: { itemId } })
    .sort((a, b) => compareText(a.barcode, b.barcode));
}

/** `event` is undefined if the van event is too old, or hidden from this role. */
export function selectMovementContext(rows, movement) {
  const event = rows.get('vanEvents', movement.sourceId);
  const otherLocationId =
    event?.vanId === movement.locationId
      ? (event.fromLocationId ?? event.toLocationId)
      : event?.vanId;
  return {
    event,
    location: rows.get('locations', movement.locationId),
    otherLocation: rows.get('locations', otherLocationId),
    user: rows.get('users', movement.userId),
  };
}
