import { getCellText, getColumnLetter } from './cells.js';
import { HEADING_SEARCH_COLUMN_COUNT } from './limits.js';

/**
 * @typedef {object} Field One value that an import reads from each row.
 * @property {string} name
 * @property {string[]} headings Accepted headings, best first. The first is
 *   Brimful's own.
 * @property {boolean} [required] Whether the file must have the column.
 * @property {string} [chosenHeading] A heading or column letter from the
 *   `column` option, which replaces `headings`.
 *
 * @typedef {object} Column
 * @property {string} heading As the file writes it.
 * @property {number} index
 * @property {number} lastIndex Greater than `index` under a merged heading.
 */

const BRACKETED_NOTE = /[([][^([]*[)\]]$/;
// "Qty (in stock)" is a quantity in stock, and "Qty (on order)" is not.
const OTHER_MEANING_NOTE =
  /order|allocated|reserved|committed|sold|incoming|outgoing|\bmin|supplier|vendor|manufacturer/i;

function removeNote(heading) {
  return heading.replace(BRACKETED_NOTE, note =>
    OTHER_MEANING_NOTE.test(note) ? note : '',
  );
}

/** Reduces a heading to its letters and digits, with abbreviations expanded. */
export function normalizeHeading(heading) {
  return heading
    .toLowerCase()
    .replace(/\b(no|num)\b|#$/g, 'number')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace('qty', 'quantity');
}

function listColumns({ leadingRows, merges }, rowIndex) {
  const row = leadingRows[rowIndex];
  const rowAbove = leadingRows[rowIndex - 1] ?? [];
  // A row with a single value is a title, and no part of the headings.
  const upperRow = rowAbove.filter(getCellText).length > 1 ? rowAbove : [];
  const columnCount = Math.min(
    Math.max(row.length, upperRow.length),
    HEADING_SEARCH_COLUMN_COUNT,
  );
  return Array.from({ length: columnCount }, (_, index) => {
    const text = getCellText(row[index]);
    const textAbove = getCellText(upperRow[index]);
    const merge = merges.find(
      ({ firstRow, lastRow, firstColumn }) =>
        firstColumn === index && firstRow <= rowIndex && rowIndex <= lastRow,
    );
    return {
      heading: text || textAbove,
      index,
      lastIndex: merge?.lastColumn ?? index,
      // A heading may be split over two rows, or end in a bracketed note.
      spellings: [`${textAbove} ${text}`, text].map(normalizeHeading),
      spellingWithoutNote: normalizeHeading(removeNote(text)),
    };
  });
}

function listMatchingColumns(columns, { headings, chosenHeading }) {
  const spellings = (chosenHeading ? [chosenHeading] : headings)
    .map(normalizeHeading)
    .filter(Boolean);
  const predicatesBestFirst = [
    ...spellings.map(spelling => column => column.spellings.includes(spelling)),
    ...spellings.map(
      spelling => column => column.spellingWithoutNote === spelling,
    ),
    column => getColumnLetter(column.index) === chosenHeading,
  ];
  const isMatch = predicatesBestFirst.find(predicate =>
    columns.some(predicate),
  );
  return isMatch ? columns.filter(isMatch) : [];
}

function matchRow(sheet, rowIndex, fields) {
  let freeColumns = listColumns(sheet, rowIndex);
  const columnsByField = new Map();
  const chosenFirst = [
    ...fields.filter(field => field.chosenHeading),
    ...fields.filter(field => !field.chosenHeading),
  ];
  for (const field of chosenFirst) {
    const matches = listMatchingColumns(freeColumns, field);
    if (matches.length > 0) {
      columnsByField.set(field, matches);
      freeColumns = freeColumns.filter(column => !matches.includes(column));
    }
  }
  const missingFields = fields.filter(
    field =>
      (field.required || field.chosenHeading) && !columnsByField.has(field),
  );
  return { sheet, rowIndex, columnsByField, missingFields };
}

/** Orders matches best first: fewest missing fields, then most fields found. */
export function compareHeadingMatches(first, second) {
  return (
    first.missingFields.length - second.missingFields.length ||
    second.columnsByField.size - first.columnsByField.size
  );
}

/**
 * Finds the earliest leading row of `sheet` that names the most `fields`.
 * `columnsByField` maps a field to every Column that matches it equally well.
 * @returns {{sheet, rowIndex, columnsByField, missingFields} | undefined}
 */
export function findHeadingRow(sheet, fields) {
  return sheet.leadingRows
    .flatMap((row, rowIndex) =>
      row.some(getCellText) ? [matchRow(sheet, rowIndex, fields)] : [],
    )
    .sort(compareHeadingMatches)[0];
}
