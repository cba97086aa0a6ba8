import { canAccessArea } from '@brimful/rules';
import { compareText } from '../../utils/compareText.js';
import { groupBy } from '../../utils/groupBy.js';
import { selectUnsettledEntries } from './reorders.js';
import { selectVanCheck } from './vanChecks.js';
import { selectVanOptions } from './vans.js';

/** The users who may drive, with `usualVan`. A deactivated user keeps `vanId`. */
export function selectDrivers(rows) {
  return rows
    .select({ table: 'users' })
    .filter(user => user.active && canAccessArea(user.role, 'van'))
    .map(user => ({ ...user, usualVan: rows.get('vans', user.vanId) }))
    .sort((first, second) =>
      compareText(first.displayName, second.displayName),
    );
}

export function selectUncheckedVans(rows, date) {
  return rows
    .select({ table: 'vans', where: { active: true } })
    .filter(van => !selectVanCheck(rows, van.id, date));
}

/** Returns `{ id, reg, driverNames, check, belowFullCount }` for each active van. */
export function selectFleet(rows, date) {
  const entriesByVanId = groupBy(
    selectUnsettledEntries(rows),
    entry => entry.vanId,
  );
  return selectVanOptions(rows, date).map(van => ({
    ...van,
    check: selectVanCheck(rows, van.id, date),
    belowFullCount: new Set(
      entriesByVanId.get(van.id)?.map(entry => entry.itemId),
    ).size,
  }));
}

/** Sorted, so that editing a full level does not reorder the result. */
export function selectVanListItemIds(rows, vanId) {
  return rows
    .select({ table: 'vanListItems', where: { vanId } })
    .map(listItem => listItem.itemId)
    .sort();
}
