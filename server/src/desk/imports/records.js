import {
  getCellText,
  isPlaceholder,
  isSpreadsheetError,
} from '../files/cells.js';
import {
  createPageHeaderTest,
  createSplitRowTest,
  hasOnlyNumbers,
  isAnnotationRow,
  isNonStockRow,
} from '../files/rowKinds.js';

/*
 * A record is one row's parsed values by field name, plus its `rowNumber`. A
 * blank cell or a missing column leaves its field undefined.
 *
 * Besides what matches its column, a Field has `parse` or `createParser` (see
 * files/values.js), and `isKey` if it identifies the row.
 */

function getCell(row, { index, lastIndex }) {
  return index === lastIndex
    ? row[index]
    : row.slice(index, lastIndex + 1).find(getCellText);
}

function createFieldReaders(table, fields, options) {
  return fields
    .filter(field => table.columns[field.name])
    .map(field => {
      const column = table.columns[field.name];
      const parse =
        field.parse ??
        field.createParser({
          cells: table.rows.map(row => getCell(row, column)),
          table,
          options,
        });
      return { field, column, parse };
    });
}

function parseCell(cell, { field, parse }) {
  const text = getCellText(cell);
  if (text === '') {
    return {};
  }
  if (isSpreadsheetError(text)) {
    return { problem: `The cell holds the spreadsheet error ${text}.` };
  }
  if (!field.isKey && isPlaceholder(text)) {
    return field.required ? { warning: `"${text}" was read as blank.` } : {};
  }
  return parse(text, cell);
}

/** Returns null if any cell has a problem. */
function parseRow(row, rowNumber, readers, report) {
  const record = { rowNumber };
  let isValid = true;
  for (const reader of readers) {
    const { name } = reader.field;
    const { value, problem, warning } = parseCell(
      getCell(row, reader.column),
      reader,
    );
    record[name] = value;
    if (warning) {
      report.addWarning(record, name, warning);
    }
    if (problem) {
      report.addProblem(record, name, problem);
      isValid = false;
    }
  }
  return isValid ? record : null;
}

/** Returns 'data', 'skipped', 'blankKey' or 'tooWide' for a non-blank row. */
function classifyRow(row, { isSplitRow, keyColumn, options }) {
  const keyText = getCellText(getCell(row, keyColumn));
  if (isAnnotationRow(row, keyText)) {
    return 'skipped';
  }
  if (keyText === '') {
    return options.skipBlankCodes || hasOnlyNumbers(row) || isNonStockRow(row)
      ? 'skipped'
      : 'blankKey';
  }
  return isSplitRow(row) ? 'tooWide' : 'data';
}

/** Returns the valid records of `table`, and reports every other row. */
export function readRecords(table, { fields, options, report }) {
  const readers = createFieldReaders(table, fields, options);
  const keyField = fields.find(field => field.isKey);
  const keyColumn = table.columns[keyField.name];
  const isPageHeader = createPageHeaderTest([
    ...table.titleRows,
    table.headingCells,
  ]);
  const isSplitRow = createSplitRowTest(table);

  const records = [];
  table.rows.forEach((row, index) => {
    if (!row.some(getCellText) || isPageHeader(row)) {
      return;
    }
    const rowNumber = table.headingRowNumber + index + 1;
    switch (classifyRow(row, { isSplitRow, keyColumn, options })) {
      case 'skipped':
        report.addWarning(
          { rowNumber },
          null,
          `Passed over: ${row.map(getCellText).filter(Boolean).join(' | ')}`,
        );
        break;
      case 'blankKey':
        report.addProblem(
          { rowNumber },
          keyField.name,
          `The ${keyField.headings[0]} is blank. Fill it in, or pass over such rows with --skip-blank-codes.`,
        );
        break;
      case 'tooWide':
        report.addProblem(
          { rowNumber },
          null,
          'The row has more cells than there are headings. A value that contains the separator needs quotation marks round it.',
        );
        break;
      default:
        records.push(parseRow(row, rowNumber, readers, report));
    }
  });
  return records.filter(Boolean);
}

/**
 * Returns one record per key. Rows that repeat a key fill in each other's
 * blanks, and are a problem where they disagree on one of `fieldNames`.
 */
export function mergeRepeatedRecords(records, { getKey, fieldNames, report }) {
  const recordsByKey = new Map();
  for (const record of records) {
    const key = getKey(record);
    const first = recordsByKey.get(key);
    if (!first) {
      recordsByKey.set(key, record);
      continue;
    }
    const rowNumbers = `Rows ${first.rowNumber} and ${record.rowNumber}`;
    fieldNames.forEach(name => {
      first[name] ??= record[name];
    });
    const conflictName = fieldNames.find(
      name => record[name] !== undefined && record[name] !== first[name],
    );
    if (conflictName) {
      report.addProblem(
        record,
        conflictName,
        `${rowNumbers} are the same entry, but one says "${first[conflictName]}" and the other "${record[conflictName]}".`,
      );
    } else {
      report.addWarning(
        record,
        null,
        `${rowNumbers} are the same entry. It was read once.`,
      );
    }
  }
  return Array.from(recordsByKey.values());
}
