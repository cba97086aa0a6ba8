import {
  compareTimes,
  getCorrectedValues,
  getCurrentVan,
  getJobKey,
  getLevelQuantity,
  getOutstandingQuantity,
  getShortfall,
  sumQuantities,
} from '@brimful/rules';
import { compareText } from '../../utils/compareText.js';
import { groupBy } from '../../utils/groupBy.js';

const MAX_RECENT_JOB_COUNT = 5;

/** Returns one item's figures in a van. `fullQty` is null for an item off the list. */
export function selectBoxLine(rows, vanId, itemId) {
  const item = rows.get('items', itemId);
  return (
    item && {
      id: itemId,
      item,
      inBox: getLevelQuantity(rows, vanId, itemId),
      fullQty: rows.get('vanListItems', { vanId, itemId })?.fullQty ?? null,
      shortfall: getShortfall(rows, { vanId, itemId }),
    }
  );
}

function listSortedBoxLines(rows, vanId, itemRows) {
  return Array.from(new Set(itemRows.map(row => row.itemId)))
    .map(itemId => selectBoxLine(rows, vanId, itemId))
    .filter(Boolean)
    .sort((a, b) => compareText(a.item.name, b.item.name));
}

function selectVanListItems(rows, vanId) {
  return rows.select({ table: 'vanListItems', where: { vanId } });
}

function selectStockedLevels(rows, vanId) {
  return rows
    .select({ table: 'stockLevels', where: { locationId: vanId } })
    .filter(level => level.quantity > 0);
}

/** Returns a box line for each item on the van list, by name. */
export function selectVanListLines(rows, vanId) {
  return listSortedBoxLines(rows, vanId, selectVanListItems(rows, vanId));
}

/** Returns the van list and anything else on board, by name, with `onOrder`. */
export function selectBoxLines(rows, vanId) {
  const levels = selectStockedLevels(rows, vanId);
  const ordersByItemId = groupBy(
    rows.select({ table: 'reorders', where: { vanId, status: 'ordered' } }),
    order => order.itemId,
  );
  const itemRows = selectVanListItems(rows, vanId).concat(levels);
  return listSortedBoxLines(rows, vanId, itemRows).map(line => ({
    ...line,
    onOrder: sumQuantities(
      (ordersByItemId.get(line.id) ?? []).map(getOutstandingQuantity),
    ),
  }));
}

export function selectItemIdsInBox(rows, vanId) {
  return selectStockedLevels(rows, vanId).map(level => level.itemId);
}

/** Returns the van's latest distinct job references, after any corrections. */
export function selectRecentJobRefs(rows, vanId) {
  const uses = rows
    .select({ table: 'vanEvents', where: { vanId, kind: 'use' } })
    .sort((a, b) => compareTimes(b.at, a.at))
    .map(getCorrectedValues);
  const jobRefsByKey = new Map();
  for (const { qty, jobRef } of uses) {
    if (qty > 0 && !jobRefsByKey.has(getJobKey(jobRef))) {
      jobRefsByKey.set(getJobKey(jobRef), jobRef);
    }
    if (jobRefsByKey.size === MAX_RECENT_JOB_COUNT) {
      break;
    }
  }
  return Array.from(jobRefsByKey.values());
}

export function selectShopsAndYards(rows) {
  return rows
    .select({ table: 'locations' })
    .filter(location => location.active && location.kind !== 'van')
    .sort((a, b) => compareText(a.kind, b.kind) || compareText(a.name, b.name));
}

/** Returns the active vans by registration, each with today's `driverNames`. */
export function selectVanOptions(rows, today) {
  const drivers = rows
    .select({ table: 'users' })
    .filter(user => user.active)
    .map(user => ({ user, van: getCurrentVan(rows, user, today) }));
  return rows
    .select({ table: 'vans' })
    .filter(van => van.active)
    .sort((a, b) => compareText(a.reg, b.reg))
    .map(({ id, reg }) => ({
      id,
      reg,
      driverNames: drivers
        .filter(({ van }) => van?.id === id)
        .map(({ user }) => user.displayName)
        .sort(compareText),
    }));
}
