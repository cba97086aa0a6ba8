import { refuseFile } from './ImportRefusal.js';
import { getCellText, getColumnLetter } from './cells.js';
import {
  compareHeadingMatches,
  findHeadingRow,
  normalizeHeading,
} from './headings.js';
import {
  requireRowCountWithinLimit,
  requireSizeWithinLimit,
} from './limits.js';
import { readDelimitedText } from './readDelimitedText.js';
import { isWorkbook, readWorkbook } from './readWorkbook.js';

/**
 * @typedef {object} Sheet A worksheet, or a text file read with one delimiter.
 * @property {string | null} name
 * @property {string | null} delimiter
 * @property {{firstRow, lastRow, firstColumn, lastColumn}[]} merges
 * @property {Cell[][]} leadingRows The rows among which the headings must be.
 * @property {() => Cell[][]} readRows
 */

const MAX_LISTED_HEADING_LENGTH = 300;

function listCandidateSheets(sheets, { sheetName, defaultSheetName }) {
  const expectedName = normalizeHeading(sheetName ?? defaultSheetName);
  const matches = sheets.filter(
    ({ name }) => name && normalizeHeading(name) === expectedName,
  );
  if (matches.length === 0 && sheetName) {
    refuseFile(`The file has no sheet called "${sheetName}".`);
  }
  return matches.length > 0 ? matches : sheets;
}

function refuseMissingColumn({
  sheet,
  rowIndex,
  columnsByField,
  missingFields,
}) {
  const [{ name, headings, chosenHeading, missingHint }] = missingFields;
  const foundHeadings = sheet.leadingRows[rowIndex]
    .map(getCellText)
    .filter(Boolean)
    .join(', ')
    .slice(0, MAX_LISTED_HEADING_LENGTH);
  refuseFile(
    [
      `The file has no "${chosenHeading ?? headings[0]}" column.`,
      columnsByField.size > 0
        ? `Row ${rowIndex + 1} has these headings: ${foundHeadings}.`
        : 'It must be a CSV, .xlsx or .xls file with a row of headings.',
      missingHint,
      `If the column has another heading, name it with --column ${name}=HEADING.`,
    ]
      .filter(Boolean)
      .join(' '),
  );
}

/** Picks the sheet, or the delimiter, under which the headings fit best. */
function chooseHeadingMatch(sheets, fields) {
  const matches = sheets
    .map(sheet => findHeadingRow(sheet, fields))
    .filter(Boolean)
    .sort(compareHeadingMatches);
  const [best] = matches;
  if (!best) {
    refuseFile('The file is empty.');
  }
  if (best.missingFields.length > 0) {
    refuseMissingColumn(best);
  }
  const tiedNames = matches
    .filter(match => compareHeadingMatches(best, match) === 0)
    .map(match => match.sheet.name)
    .filter(Boolean);
  if (tiedNames.length > 1) {
    refuseFile(
      `More than one sheet has these columns: ${tiedNames.join(', ')}. Choose one with --sheet NAME.`,
    );
  }
  return best;
}

function requireSingleColumn(field, columns, rows) {
  const [first, ...others] = columns;
  const hasDifferentValues = others.some(other =>
    rows.some(
      row => getCellText(row[other.index]) !== getCellText(row[first.index]),
    ),
  );
  if (hasDifferentValues) {
    const letters = columns.map(column => getColumnLetter(column.index));
    refuseFile(
      `Columns ${letters.join(' and ')} could each be "${field.headings[0]}". Choose one, for example with --column ${field.name}=${letters[0]}.`,
    );
  }
  return first;
}

/**
 * Reads a CSV, .xlsx or .xls file and finds the columns that hold `fields`.
 * `columns` is keyed by field name, and `rows` are those below the headings.
 */
export async function readTable(
  buffer,
  { fields, sheetName, defaultSheetName },
) {
  requireSizeWithinLimit(buffer.length);
  const sheets = isWorkbook(buffer)
    ? await readWorkbook(buffer)
    : readDelimitedText(buffer);
  const { sheet, rowIndex, columnsByField } = chooseHeadingMatch(
    listCandidateSheets(sheets, { sheetName, defaultSheetName }),
    fields,
  );
  const rows = sheet.readRows().slice(rowIndex + 1);
  requireRowCountWithinLimit(rows.findLastIndex(row => row.some(Boolean)) + 1);

  const columns = {};
  for (const field of fields.filter(each => columnsByField.has(each))) {
    columns[field.name] = requireSingleColumn(
      field,
      columnsByField.get(field),
      rows,
    );
  }
  return {
    sheetName: sheet.name,
    delimiter: sheet.delimiter,
    headingCells: sheet.leadingRows[rowIndex],
    headingRowNumber: rowIndex + 1,
    titleRows: sheet.leadingRows.slice(0, rowIndex),
    columns,
    rows,
  };
}
