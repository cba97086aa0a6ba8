import { randomUUID } from 'node:crypto';
import { createBooleanParser } from '../../files/values.js';
import {
  ACTIVE_FIELD,
  REGISTRATION_HEADINGS,
  VAN_FIELD,
} from '../commonFields.js';
import { createLocationFinder, getLocationKey } from '../lookups.js';
import { mergeRepeatedRecords } from '../records.js';
import {
  applyInBatches,
  loadRows,
  loadVanRows,
  mergeValues,
  putChangedRow,
  removeVanListLines,
} from '../rowChanges.js';

const FIELDS = [
  {
    ...VAN_FIELD,
    name: 'reg',
    headings: [...REGISTRATION_HEADINGS, 'Van', 'Vehicle'],
    required: true,
    isKey: true,
  },
  {
    name: 'loadingEnabled',
    headings: ['Loading Enabled', 'Loading'],
    parse: createBooleanParser(),
  },
  ACTIVE_FIELD,
];

function createVan(reg) {
  const id = randomUUID();
  return { id, reg, locationId: id, loadingEnabled: false, active: true };
}

function applyVan(rows, record, { findLocation, report }) {
  const { reg, loadingEnabled, active } = record;
  const location = findLocation(reg);
  if (location && location.kind !== 'van') {
    report.addProblem(
      record,
      'reg',
      `${reg} is already the name of a ${location.kind}.`,
    );
    return;
  }
  const storedRow = location && rows.get('vans', location.id);
  const van = mergeValues(storedRow ?? createVan(reg), {
    loadingEnabled,
    active,
  });
  report.countRow(putChangedRow(rows, 'vans', { storedRow, row: van }));
  putChangedRow(rows, 'locations', {
    storedRow: location,
    row: { id: van.id, name: van.reg, kind: 'van', active: van.active },
  });
}

function listRetirementWarnings({ id: vanId, name }, { vanRows, users }) {
  const drivers = users.filter(user => user.vanId === vanId);
  const lines = vanRows.select({ table: 'vanListItems', where: { vanId } });
  const hasStock = vanRows
    .select({ table: 'stockLevels', where: { locationId: vanId } })
    .some(level => level.quantity > 0);
  return [
    lines.length > 0 && `Retiring ${name} clears its van list and reorders.`,
    ...drivers.map(user => `${user.displayName} no longer has a van.`),
    hasStock &&
      `${name} still holds stock. Return it to stores or give it to another van.`,
  ].filter(Boolean);
}

function unassignDrivers(users, vanIds) {
  return users
    .filter(
      user =>
        vanIds.includes(user.vanId) || vanIds.includes(user.temporaryVanId),
    )
    .map(user => ({
      ...user,
      ...(vanIds.includes(user.vanId) && { vanId: null }),
      ...(vanIds.includes(user.temporaryVanId) && {
        temporaryVanId: null,
        temporaryVanDate: null,
      }),
    }));
}

/** A retired van keeps its stock and history, and loses its list and drivers. */
async function retireVans(records, findLocation, context) {
  const retiringRecords = records.filter(
    record => record.active === false && findLocation(record.reg)?.active,
  );
  if (retiringRecords.length === 0) {
    return;
  }
  const vanIds = retiringRecords.map(record => findLocation(record.reg).id);
  const vanRows = await loadVanRows(context, vanIds);
  const [users] = await context.fetchRows([{ table: 'users' }]);
  for (const record of retiringRecords) {
    listRetirementWarnings(findLocation(record.reg), {
      vanRows,
      users,
    }).forEach(message => context.report.addWarning(record, 'active', message));
  }
  await removeVanListLines(context, vanRows.select({ table: 'vanListItems' }));
  await context.writeDiff({
    upserts: { users: unassignDrivers(users, vanIds) },
  });
}

export const vansImport = {
  listFields: () => FIELDS,

  async applyRecords(fileRecords, context) {
    const { report } = context;
    const records = mergeRepeatedRecords(fileRecords, {
      getKey: record => getLocationKey(record.reg),
      fieldNames: ['loadingEnabled', 'active'],
      report,
    });
    const storedRows = await loadRows(context, [
      { table: 'locations' },
      { table: 'vans' },
    ]);
    const findLocation = createLocationFinder(
      storedRows.select({ table: 'locations' }),
    );
    await applyInBatches(context, {
      records,
      storedRows,
      applyRecord: (rows, record) =>
        applyVan(rows, record, { findLocation, report }),
    });
    await retireVans(records, findLocation, context);
  },
};
