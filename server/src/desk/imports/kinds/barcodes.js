import {
  COMMANDS,
  normalizeBarcode,
  positiveQuantitySchema,
} from '@brimful/rules';
import { createQuantityParser } from '../../files/numbers.js';
import { createCodeParser } from '../../files/values.js';
import { BARCODE_HEADINGS, SKU_FIELD } from '../commonFields.js';
import { ItemLookup } from '../lookups.js';
import { mergeRepeatedRecords } from '../records.js';
import { applyInBatches, loadRows } from '../rowChanges.js';

const MAX_BARCODE_LENGTH = 200;

const FIELDS = [
  {
    name: 'barcode',
    headings: BARCODE_HEADINGS,
    required: true,
    isKey: true,
    parse: createCodeParser(MAX_BARCODE_LENGTH),
  },
  SKU_FIELD,
  {
    name: 'packSize',
    headings: ['Pack Size', 'Pack Quantity', 'Box Quantity'],
    createParser: column =>
      createQuantityParser(column, positiveQuantitySchema),
  },
];

function applyLink(rows, record, { itemLookup, report }) {
  const item =
    report.requireValue(record, 'sku', 'The SKU is blank.') &&
    itemLookup.requireItem(record, report);
  if (!item) {
    return;
  }
  const { barcode } = record;
  const storedLink = rows.get('itemBarcodes', normalizeBarcode(barcode));
  const packSize = record.packSize ?? storedLink?.packSize ?? 1;
  if (storedLink?.itemId === item.id && storedLink.packSize === packSize) {
    report.countRow('unchanged');
    return;
  }
  // Unlike a scan, a file may move a link to another item.
  rows.remove('itemBarcodes', normalizeBarcode(barcode));
  report.catchRefusal(record, () =>
    COMMANDS.linkBarcode.applyRule(rows, {
      barcode,
      itemId: item.id,
      packSize,
    }),
  );
  report.countRow(storedLink ? 'changed' : 'added');
}

export const barcodesImport = {
  listFields: () => FIELDS,

  async applyRecords(records, context) {
    const { report } = context;
    const storedRows = await loadRows(context, [
      { table: 'items' },
      { table: 'itemBarcodes' },
    ]);
    const itemLookup = new ItemLookup(storedRows.select({ table: 'items' }));
    await applyInBatches(context, {
      records: mergeRepeatedRecords(records, {
        getKey: record => normalizeBarcode(record.barcode),
        fieldNames: ['sku', 'packSize'],
        report,
      }),
      storedRows,
      applyRecord: (rows, record) =>
        applyLink(rows, record, { itemLookup, report }),
    });
  },
};
