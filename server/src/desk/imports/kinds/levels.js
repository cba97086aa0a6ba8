import { refuseInvalid } from '@brimful/rules';
import {
  createNumberParser,
  createQuantityParser,
} from '../../files/numbers.js';
import { createTextParser } from '../../files/values.js';
import { cursorSchema, fetchPostedCursor } from '../../posting.js';
import { MAX_NAME_LENGTH, SKU_FIELD } from '../commonFields.js';
import { applyDeskFigures } from '../deskFigures.js';
import { ItemLookup, createLocationFinder } from '../lookups.js';
import { mergeRepeatedRecords } from '../records.js';

const LOCATION_FIELD = {
  name: 'location',
  headings: [
    'Location',
    'Location Name',
    'Warehouse',
    'Warehouse Name',
    'Storage Device',
    'Site',
    'Branch',
    'Van',
  ],
  missingHint: 'If every row is for one place, name it with --location NAME.',
  parse: createTextParser(MAX_NAME_LENGTH),
};

const QUANTITY_FIELD = {
  name: 'quantity',
  headings: [
    'Quantity',
    'Quantity In Stock',
    'Quantity On Hand',
    'On Hand Quantity',
    'Stock On Hand',
    'On Hand',
    'In Stock',
    'Stock Quantity',
    'Stock Level',
    'Current Stock',
    'Stock',
  ],
  required: true,
  createParser: createNumberParser,
};

// Brimful's own export says which movements its figures include.
const CURSOR_FIELD = {
  name: 'cursor',
  headings: ['As At Movement'],
  createParser: column => createQuantityParser(column, cursorSchema),
};

function findChosenLocation(name, findLocation) {
  return name === undefined
    ? undefined
    : (findLocation(name) ??
        refuseInvalid(
          'location',
          `There is no location called "${name}". Import the locations first.`,
        ));
}

function resolveLocation(record, { chosenLocation, findLocation, report }) {
  const location = record.location && findLocation(record.location);
  if (chosenLocation) {
    // Any other text in the column is a bin or a shelf.
    if (location && location !== chosenLocation) {
      report.addProblem(
        record,
        'location',
        `The row is for ${location.name}, not ${chosenLocation.name}. Leave out --location, or ignore this column with --column location=`,
      );
    }
    return chosenLocation;
  }
  if (!location) {
    report.addProblem(
      record,
      'location',
      record.location
        ? `There is no location called "${record.location}". Import it first or, if this is a bin, use --location NAME.`
        : 'The Location is blank.',
    );
  }
  return location;
}

function resolveRecord(record, lookups) {
  const { itemLookup, report } = lookups;
  const { rowNumber, sku, quantity } = record;
  if (quantity === undefined && !itemLookup.findItem(sku)) {
    report.addWarning(record, null, `Passed over: ${sku}`);
    return null;
  }
  const location = resolveLocation(record, lookups);
  const item = itemLookup.requireItem(record, report);
  return location && item ? { rowNumber, location, item, quantity } : null;
}

function findFileCursor(records, report) {
  const cursorRecords = records.filter(record => record.cursor !== undefined);
  const [first] = cursorRecords;
  const other = cursorRecords.find(record => record.cursor !== first.cursor);
  if (other) {
    report.addProblem(
      other,
      'cursor',
      `This must be the same on every row, and row ${first.rowNumber} has ${first.cursor}.`,
    );
  }
  return first?.cursor;
}

export const levelsImport = {
  listFields: options => [
    { ...LOCATION_FIELD, required: options.location === undefined },
    SKU_FIELD,
    QUANTITY_FIELD,
    CURSOR_FIELD,
  ],

  async applyRecords(fileRecords, context) {
    const { client, company, fetchRows, options, report } = context;
    const [locations, items] = await fetchRows([
      { table: 'locations' },
      { table: 'items' },
    ]);
    const findLocation = createLocationFinder(locations);
    const lookups = {
      chosenLocation: findChosenLocation(options.location, findLocation),
      findLocation,
      itemLookup: new ItemLookup(items),
      report,
    };
    const figures = mergeRepeatedRecords(
      fileRecords.map(record => resolveRecord(record, lookups)).filter(Boolean),
      {
        getKey: ({ location, item }) => `${location.id}:${item.id}`,
        fieldNames: ['quantity'],
        report,
      },
    );
    const cursor =
      findFileCursor(fileRecords, report) ??
      (await fetchPostedCursor(client, company.id));
    await applyDeskFigures(figures, cursor, context);
  },
};
