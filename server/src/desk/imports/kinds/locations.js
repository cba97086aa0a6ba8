import { randomUUID } from 'node:crypto';
import { createChoiceParser, createTextParser } from '../../files/values.js';
import { ACTIVE_FIELD, MAX_CODE_LENGTH } from '../commonFields.js';
import { createLocationFinder, getLocationKey } from '../lookups.js';
import { mergeRepeatedRecords } from '../records.js';
import { applyInBatches, mergeValues, putChangedRow } from '../rowChanges.js';

const FIELDS = [
  {
    name: 'name',
    headings: [
      'Name',
      'Location Name',
      'Location',
      'Warehouse Name',
      'Warehouse',
      'Site',
    ],
    required: true,
    isKey: true,
    parse: createTextParser(MAX_CODE_LENGTH),
  },
  {
    name: 'kind',
    headings: ['Kind', 'Location Kind', 'Location Type', 'Type'],
    parse: createChoiceParser([
      ['shop', ['shop']],
      ['yard', ['yard']],
    ]),
  },
  ACTIVE_FIELD,
];

function applyLocation(rows, record, { findLocation, report }) {
  const { name, kind, active } = record;
  const storedRow = findLocation(name);
  if (storedRow?.kind === 'van') {
    report.addProblem(record, 'name', `${name} is already the name of a van.`);
    return;
  }
  if (!storedRow) {
    report.requireValue(
      record,
      'kind',
      'A new location needs a Kind: shop or yard.',
    );
  }
  const row = mergeValues(
    storedRow ?? { id: randomUUID(), name, active: true },
    { kind, active },
  );
  report.countRow(putChangedRow(rows, 'locations', { storedRow, row }));
}

export const locationsImport = {
  listFields: () => FIELDS,

  async applyRecords(records, context) {
    const { fetchRows, report } = context;
    const [locations] = await fetchRows([{ table: 'locations' }]);
    const findLocation = createLocationFinder(locations);
    await applyInBatches(context, {
      records: mergeRepeatedRecords(records, {
        getKey: record => getLocationKey(record.name),
        fieldNames: ['kind', 'active'],
        report,
      }),
      applyRecord: (rows, record) =>
        applyLocation(rows, record, { findLocation, report }),
    });
  },
};
