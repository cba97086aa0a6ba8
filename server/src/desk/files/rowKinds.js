import { getCellText, isPlaceholder } from './cells.js';
import { isNumberText } from './numbers.js';

const TOTAL_LABEL = /^((grand |report |sub[- ]?)?totals?|sum):?$/i;
const GROUP_TOTAL_LABEL = /^(grand |sub[- ]?)?totals?:? | total:?$/i;
const FOOTER =
  /^(page \d|end of |printed\b|generated\b|exported\b|\(?[\d,]+ (rows?|records?|items?)\b|[^:]+: |[^\p{L}\p{N}]+$)/iu;
const COMMENT = /^# /;
const MIN_SENTENCE_WORD_COUNT = 4;

// A number such as 1,500 or 2,5, or text such as "Tap, chrome".
const VALUE_WITH_COMMA = /(^|,)\d{1,3},\d{1,3}(\.\d+)?,|[^,], \S/;

// Values of a desk system's Type column for lines that are not stock.
const NON_STOCK_TYPE = /^(service|non-? ?(inventory|stock)|category|bundle)$/i;

/** Whether the row is a total, footer or note, as printed reports have. */
export function isAnnotationRow(row, keyText) {
  const labelIndex = row.findIndex(getCellText);
  const label = getCellText(row[labelIndex]);
  const otherCells = row.slice(labelIndex + 1);
  // Beside a code, "Total Boiler Cleaner" is an item's name.
  const hasSeparateKey = keyText !== '' && keyText !== label;
  if (
    TOTAL_LABEL.test(label) ||
    (GROUP_TOTAL_LABEL.test(label) && !hasSeparateKey)
  ) {
    return hasOnlyNumbers(otherCells);
  }
  if (COMMENT.test(label)) {
    return true;
  }
  return (
    !otherCells.some(getCellText) &&
    (FOOTER.test(label) || label.split(' ').length >= MIN_SENTENCE_WORD_COUNT)
  );
}

export function hasOnlyNumbers(cells) {
  return cells
    .map(getCellText)
    .every(text => text === '' || isPlaceholder(text) || isNumberText(text));
}

export function isNonStockRow(row) {
  return row.some(cell => NON_STOCK_TYPE.test(getCellText(cell)));
}

/** Returns a predicate for rows that repeat any of `pageHeaderRows`. */
export function createPageHeaderTest(pageHeaderRows) {
  const getFirstText = row => getCellText(row.find(getCellText));
  const joinTexts = row => row.map(getCellText).filter(Boolean).join('\n');
  const firstTexts = new Set(pageHeaderRows.map(getFirstText));
  const joinedTexts = new Set(pageHeaderRows.map(joinTexts));
  return row =>
    firstTexts.has(getFirstText(row)) && joinedTexts.has(joinTexts(row));
}

/** Returns a predicate for rows in which an unquoted delimiter split a value. */
export function createSplitRowTest({ delimiter, headingCells, rows }) {
  if (!delimiter) {
    return () => false;
  }
  const columnCount = headingCells.length;
  // Some systems end every row with a delimiter, so its extra cell proves nothing.
  const hasExactRow = rows.some(row => row.length === columnCount);
  return row =>
    row.length > columnCount &&
    (row.slice(columnCount).some(getCellText) ||
      (hasExactRow && VALUE_WITH_COMMA.test(row.join(delimiter))));
}
