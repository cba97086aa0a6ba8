import { randomUUID } from 'node:crypto';
import {
  NEW_TOOL_FIELDS,
  DAY_MS,
  RowStore,
  changeLevel,
  setFullQuantity,
} from '@brimful/rules';
import { createCompany } from '../../src/companies.js';
import { runCompanyWrite } from '../../src/db/companyWrite.js';

function addRow(rows, table, fields) {
  const row = { id: randomUUID(), active: true, ...fields };
  rows.put(table, row);
  return row;
}

function addVan(rows, reg, loadingEnabled) {
  const { id } = addRow(rows, 'locations', { name: reg, kind: 'van' });
  return addRow(rows, 'vans', { id, reg, locationId: id, loadingEnabled });
}

function addUser(rows, displayName, role, van) {
  return addRow(rows, 'users', {
    email: `${role}-${randomUUID()}@example.test`,
    displayName,
    role,
    vanId: van?.id ?? null,
    temporaryVanId: null,
    temporaryVanDate: null,
  });
}

function addItem(rows, fields) {
  return addRow(rows, 'items', { unit: 'each', barcode: null, ...fields });
}

function addTool(rows, name, assetTag) {
  return addRow(rows, 'tools', {
    name,
    assetTag,
    ...NEW_TOOL_FIELDS,
  });
}

function addStock(rows, { shop, van, item, otherItem, decimalItem }) {
  const at = new Date(Date.now() - 7 * DAY_MS).toISOString();
  const levels = [
    { locationId: shop.id, itemId: item.id, setTo: 50 },
    { locationId: shop.id, itemId: otherItem.id, setTo: 20 },
    { locationId: shop.id, itemId: decimalItem.id, setTo: 30.5 },
    { locationId: van.id, itemId: item.id, setTo: 6 },
  ];
  const sourceId = randomUUID();
  for (const level of levels) {
    changeLevel(rows, {
      ...level,
      reason: 'import',
      userId: null,
      at,
      sourceId,
    });
  }
  setFullQuantity(rows, {
    vanId: van.id,
    itemId: item.id,
    fullQty: 6,
    now: at,
    causeId: sourceId,
  });
}

/** Writes `{ [table]: rows }` to a company, as one version. */
export function writeRows(pool, companyId, upserts) {
  return runCompanyWrite(pool, companyId, ({ writeDiff }) =>
    writeDiff({ upserts }),
  );
}

/**
 * Creates a small company and resolves to its rows by name. Users have a unique
 * `email`. `van` holds 6 of 6 of `item`; `shop` holds 50 of `item`, 20 of
 * `otherItem` and 30.5 of `decimalItem`.
 */
export async function createTestFirm(pool, companyFields) {
  const company = await createCompany(pool, {
    name: `Test Plumbing ${randomUUID()}`,
    ...companyFields,
  });
  const rows = new RowStore();
  const van = addVan(rows, 'AB12 CDE', true);
  const otherVan = addVan(rows, 'FG34 HIJ', false);
  const firm = {
    company,
    van,
    otherVan,
    shop: addRow(rows, 'locations', { name: 'Shop', kind: 'shop' }),
    yard: addRow(rows, 'locations', { name: 'Yard', kind: 'yard' }),
    engineer: addUser(rows, 'Eve Engineer', 'engineer', van),
    otherEngineer: addUser(rows, 'Owen Engineer', 'engineer', otherVan),
    stores: addUser(rows, 'Sam Stores', 'stores'),
    manager: addUser(rows, 'Mia Manager', 'manager'),
    item: addItem(rows, {
      sku: 'ELB-15',
      name: '15mm Elbow',
      barcode: '5012345678900',
    }),
    otherItem: addItem(rows, { sku: 'TEE-22', name: '22mm Equal Tee' }),
    decimalItem: addItem(rows, {
      sku: 'PIPE-15',
      name: '15mm Copper Pipe',
      unit: 'm',
    }),
    tool: addTool(rows, 'Combi Drill', 'T-001'),
    otherTool: addTool(rows, 'Press Gun', 'T-002'),
  };
  addStock(rows, firm);
  await writeRows(pool, company.id, rows.toTables());
  return firm;
}
