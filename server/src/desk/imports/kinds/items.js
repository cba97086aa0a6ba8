import { randomUUID } from 'node:crypto';
import { isDecimalUnit, normalizeBarcode } from '@brimful/rules';
import {
  createBooleanParser,
  createTextParser,
  findCodeDamage,
} from '../../files/values.js';
import {
  ACTIVE_FIELD,
  BARCODE_HEADINGS,
  MAX_CODE_LENGTH,
  MAX_NAME_LENGTH,
  SKU_FIELD,
} from '../commonFields.js';
import { ItemLookup, getCodeKey, removeLeadingZeros } from '../lookups.js';
import { mergeRepeatedRecords } from '../records.js';
import {
  applyInBatches,
  loadRows,
  mergeValues,
  putChangedRow,
  removeVanListLines,
} from '../rowChanges.js';

const DEFAULT_UNIT = 'each';
const DEFAULT_UNIT_SPELLINGS = /^(each|ea|units?|pcs?|pieces?|no|nr)\.?$/i;

const parseShortText = createTextParser(MAX_CODE_LENGTH);

function parseUnit(text) {
  return parseShortText(
    DEFAULT_UNIT_SPELLINGS.test(text) ? DEFAULT_UNIT : text,
  );
}

function parseBarcode(text, cell) {
  const damage = findCodeDamage(text, cell);
  return damage
    ? { warning: `${damage} The barcode was left as it was.` }
    : parseShortText(text);
}

const FIELDS = [
  SKU_FIELD,
  {
    name: 'name',
    headings: [
      'Name',
      'Item Name',
      'Product Name',
      'Product/Service Name',
      'Product/Service',
      'Part Name',
      'Product Description',
      'Item Description',
      'Stock Description',
      'Description',
      'Product',
      'Item',
    ],
    parse: createTextParser(MAX_NAME_LENGTH),
  },
  {
    name: 'unit',
    headings: [
      'Unit',
      'Unit of Measure',
      'Unit of Measurement',
      'Unit of Sale',
      'UOM',
      'Stock Unit',
    ],
    parse: parseUnit,
  },
  { name: 'barcode', headings: BARCODE_HEADINGS, parse: parseBarcode },
  { ...ACTIVE_FIELD, headings: [...ACTIVE_FIELD.headings, 'Status'] },
  {
    name: 'inactive',
    headings: [
      'Inactive',
      'Archived',
      'Obsolete',
      'Is Obsoleted',
      'Discontinued',
    ],
    parse: createBooleanParser(),
  },
];

const FRACTIONAL_ITEMS_SQL = `
  SELECT item_id AS "itemId" FROM stock_levels
    WHERE company_id = $1 AND quantity % 1 <> 0
  UNION SELECT item_id FROM van_list_items
    WHERE company_id = $1 AND full_qty % 1 <> 0
  UNION SELECT item_id FROM item_barcodes
    WHERE company_id = $1 AND pack_size % 1 <> 0
  UNION SELECT item_id FROM count_lines
    WHERE company_id = $1 AND settled_at IS NULL AND counted % 1 <> 0
  UNION SELECT item_id FROM requests
    WHERE company_id = $1 AND closed_at IS NULL AND qty % 1 <> 0`;

function isChangeToWholeUnit(item, { unit }) {
  return (
    item !== undefined &&
    unit !== undefined &&
    unit !== item.unit &&
    isDecimalUnit(item.unit) &&
    !isDecimalUnit(unit)
  );
}

/** A fraction of a whole-number item could never be used or counted. */
async function dropBlockedUnitChanges(records, itemLookup, context) {
  const { client, company, report } = context;
  const candidates = records.filter(record =>
    isChangeToWholeUnit(itemLookup.findItem(record.sku), record),
  );
  if (candidates.length === 0) {
    return;
  }
  const { rows } = await client.query(FRACTIONAL_ITEMS_SQL, [company.id]);
  const fractionalItemIds = new Set(rows.map(row => row.itemId));
  for (const record of candidates) {
    const item = itemLookup.findItem(record.sku);
    if (fractionalItemIds.has(item.id)) {
      report.addWarning(
        record,
        'unit',
        `${item.sku} stays in "${item.unit}": "${record.unit}" takes whole numbers, and the item has a fraction in a level, van list, pack size, open count or request.`,
      );
      record.unit = undefined;
    }
  }
}

/** Keeps the stored spelling if the file's only lacks its leading zeros. */
function chooseBarcode(storedBarcode, barcode) {
  if (!storedBarcode || !barcode || barcode === storedBarcode) {
    return barcode;
  }
  const isSameCode =
    removeLeadingZeros(storedBarcode) === barcode ||
    normalizeBarcode(storedBarcode) === normalizeBarcode(barcode);
  return isSameCode ? storedBarcode : barcode;
}

function createItem(record, { itemLookup, report }) {
  const { sku, name } = record;
  const paddedItem = itemLookup.findZeroPaddedItem(sku);
  if (paddedItem && (name === undefined || name === paddedItem.name)) {
    itemLookup.requireItem(record, report);
  } else {
    report.requireValue(record, 'name', `${sku} is new, so it needs a Name.`);
  }
  return {
    id: randomUUID(),
    sku,
    barcode: null,
    unit: DEFAULT_UNIT,
    active: true,
  };
}

function applyItem(rows, record, { itemLookup, report }) {
  const storedRow = itemLookup.findItem(record.sku);
  const row = mergeValues(
    storedRow ?? createItem(record, { itemLookup, report }),
    {
      name: record.name,
      unit: record.unit,
      barcode: chooseBarcode(storedRow?.barcode, record.barcode),
      active: getActive(record),
    },
  );
  report.countRow(putChangedRow(rows, 'items', { storedRow, row }));
}

function getActive({ active, inactive }) {
  return active ?? (inactive === undefined ? undefined : !inactive);
}

/** A retired item must not be checked for or reordered. */
async function unlistRetiredItems(records, itemLookup, context) {
  const rows = await loadRows(context, [
    { table: 'vanListItems' },
    { table: 'vans' },
  ]);
  const removedLines = [];
  for (const record of records.filter(each => getActive(each) === false)) {
    const itemId = itemLookup.findItem(record.sku)?.id;
    const lines = rows.select({ table: 'vanListItems', where: { itemId } });
    if (lines.length > 0) {
      const regs = lines.map(line => rows.get('vans', line.vanId).reg).sort();
      context.report.addWarning(
        record,
        'active',
        `Retiring ${record.sku} takes it off the van list and reorders of ${regs.join(', ')}.`,
      );
      removedLines.push(...lines);
    }
  }
  await removeVanListLines(context, removedLines);
}

export const itemsImport = {
  listFields: () => FIELDS,

  async applyRecords(fileRecords, context) {
    const { fetchRows, report } = context;
    const records = mergeRepeatedRecords(fileRecords, {
      getKey: record => getCodeKey(record.sku),
      fieldNames: ['name', 'unit', 'barcode', 'active', 'inactive'],
      report,
    });
    const [items] = await fetchRows([{ table: 'items' }]);
    const itemLookup = new ItemLookup(items);
    await dropBlockedUnitChanges(records, itemLookup, context);
    await applyInBatches(context, {
      records,
      applyRecord: (rows, record) =>
        applyItem(rows, record, { itemLookup, report }),
    });
    await unlistRetiredItems(records, itemLookup, context);
  },
};
