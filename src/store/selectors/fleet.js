import { canAccessArea, getCurrentVan, listShortLines } from '@brimful/rules';
import { compareText } from '../../utils/compareText.js';
import { groupBy } from '../../utils/groupBy.js';
import { selectUnsettledEntries } from './reorders.js';

function selectActiveVans(rows) {
  return rows.select({ table: 'vans' }).filter(van => van.active);
}

/** The users who may drive, by name. A deactivated user keeps `vanId`, so is left out. */
export function selectDrivers(rows) {
  return rows
    .select({ table: 'users' })
    .filter(user => user.active && canAccessArea(user.role, 'van'))
    .sort((first, second) =>
      compareText(first.displayName, second.displayName),
    );
}

export function selectUncheckedVans(rows, date) {
  return selectActiveVans(rows).filter(
    van => !rows.get('vanChecks', { vanId: van.id, date }),
  );
}

/** Returns `{ van, drivers, check, belowFullCount }` for each active van on `date`. */
export function selectFleet(rows, date) {
  const driversByVanId = groupBy(
    selectDrivers(rows),
    driver => getCurrentVan(rows, driver, date)?.id,
  );
  const entriesByVanId = groupBy(
    selectUnsettledEntries(rows),
    entry => entry.vanId,
  );
  return selectActiveVans(rows)
    .sort((first, second) => compareText(first.reg, second.reg))
    .map(van => ({
      van,
      drivers: driversByVanId.get(van.id) ?? [],
      check: rows.get('vanChecks', { vanId: van.id, date }),
      belowFullCount: new Set(
        entriesByVanId.get(van.id)?.map(entry => entry.itemId),
      ).size,
    }));
}

/** Returns the check's short lines with their `item`, emptiest first. */
export function selectWorstShortages(rows, check) {
  return listShortLines(check.lines)
    .map(line => ({ ...line, item: rows.get('items', line.itemId) }))
    .sort(
      (first, second) =>
        first.present / first.fullQty - second.present / second.fullQty,
    );
}

export function selectVanListItemIds(rows, vanId) {
  return rows
    .select({ table: 'vanListItems', where: { vanId } })
    .map(listItem => listItem.itemId)
    .sort();
}

/** Returns undefined for an item that is not on the van list. */
export function selectFullQuantity(rows, vanId, itemId) {
  return rows.get('vanListItems', { vanId, itemId })?.fullQty;
}
