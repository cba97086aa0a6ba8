/**
 * @typedef {string | TypedCell | undefined} Cell
 *
 * @typedef {object} TypedCell A workbook cell that holds a number or a date.
 * @property {string} text The cell's value as text.
 * @property {number} [number]
 * @property {string} [date] YYYY-MM-DD.
 */

// Zero-width characters, direction marks, soft hyphen, BOM and DOS end-of-file.
const INVISIBLE_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[\u200b\u200e\u200f\u202a-\u202e\u2060\u00ad\ufeff\x1a]/g;

// The two conventions for keeping text from a spreadsheet's formula parser.
const FORMULA_ESCAPE = /^'(?=[=+\-@\uff1d\uff0b\uff0d\uff20]|\d+$)/;
const TEXT_FORMULA = /^="(.*)"$/;

const SPREADSHEET_ERROR =
  /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL)!|##+)$/;
const PLACEHOLDER = /^([-–—]+|\?|n\/?a|nan|null|\\N|tbc|tba)$/i;

/** Returns the cell as one trimmed line, which is empty for a blank cell. */
export function getCellText(cell) {
  if (!cell) {
    return '';
  }
  return (cell.text ?? cell)
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(FORMULA_ESCAPE, '')
    .replace(TEXT_FORMULA, '$1')
    .normalize('NFC');
}

/** Whether `text` is a failed formula's result, such as #N/A. */
export function isSpreadsheetError(text) {
  return SPREADSHEET_ERROR.test(text);
}

/** Whether `text` is written to mean "no value", such as a dash or N/A. */
export function isPlaceholder(text) {
  return PLACEHOLDER.test(text);
}

/** Returns the spreadsheet name of a zero-based column index: A, B ... AA. */
export function getColumnLetter(columnIndex) {
  const prefix =
    columnIndex < 26 ? '' : getColumnLetter(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}
