import {
  quantitySchema,
  requireQuantityFitsUnit,
  setFullQuantity,
} from '@brimful/rules';
import { createQuantityParser } from '../../files/numbers.js';
import { SKU_FIELD, VAN_FIELD } from '../commonFields.js';
import {
  ItemLookup,
  createLocationFinder,
  requireVanLocation,
} from '../lookups.js';
import { mergeRepeatedRecords } from '../records.js';
import { applyInBatches, loadVanRows } from '../rowChanges.js';

const FIELDS = [
  { ...VAN_FIELD, required: true },
  SKU_FIELD,
  {
    name: 'fullQuantity',
    headings: [
      'Full Quantity',
      'Full Level',
      'Full',
      'Required Quantity',
      'Par Level',
      'Max Quantity',
      'Maximum',
      'Max',
      'Quantity',
    ],
    required: true,
    createParser: column => createQuantityParser(column, quantitySchema),
  },
];

function resolveRecord(record, { findLocation, itemLookup, report }) {
  const vanLocation =
    report.requireValue(record, 'van', 'The Van is blank.') &&
    requireVanLocation(record, { findLocation, report });
  const item = itemLookup.requireItem(record, report);
  return vanLocation && item ? { ...record, vanLocation, item } : null;
}

function applyLine(rows, record, { now, importId, report }) {
  const { vanLocation, item, fullQuantity } = record;
  const key = { vanId: vanLocation.id, itemId: item.id };
  const storedQuantity = rows.get('vanListItems', key)?.fullQty ?? 0;
  if (fullQuantity === undefined || fullQuantity === storedQuantity) {
    return 'unchanged';
  }
  if (fullQuantity > 0 && !(vanLocation.active && item.active)) {
    const retiredName = item.active ? vanLocation.name : item.sku;
    report.addWarning(record, null, `Passed over: ${retiredName} is retired.`);
    return 'unchanged';
  }
  report.catchRefusal(record, () =>
    requireQuantityFitsUnit('fullQuantity', fullQuantity, item),
  );
  setFullQuantity(rows, {
    ...key,
    fullQty: fullQuantity,
    now,
    causeId: importId,
  });
  return storedQuantity === 0 ? 'added' : 'changed';
}

export const vanListsImport = {
  listFields: () => FIELDS,

  async applyRecords(fileRecords, context) {
    const { fetchRows, report } = context;
    const [locations, items] = await fetchRows([
      { table: 'locations' },
      { table: 'items' },
    ]);
    const lookups = {
      findLocation: createLocationFinder(locations),
      itemLookup: new ItemLookup(items),
      report,
    };
    const records = mergeRepeatedRecords(
      fileRecords.map(record => resolveRecord(record, lookups)).filter(Boolean),
      {
        getKey: ({ vanLocation, item }) => `${vanLocation.id}:${item.id}`,
        fieldNames: ['fullQuantity'],
        report,
      },
    );
    await applyInBatches(context, {
      records,
      storedRows: await loadVanRows(
        context,
        records.map(record => record.vanLocation.id),
      ),
      applyRecord: (rows, record) =>
        report.countRow(applyLine(rows, record, context)),
    });
  },
};
