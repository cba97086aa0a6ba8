import { getCellText } from './cells.js';
import { parseWithSchema } from './values.js';

const NUMBER_PATTERNS = {
  '.': /^(?=.*\d)(\d*|[1-9]\d{0,2}((,\d{2})*,\d{3}|[ '’]\d{3})+)(\.\d*)?(E[+-]\d+)?$/i,
  ',': /^(?=.*\d)(\d*|[1-9]\d{0,2}([. '’]\d{3})+)(,\d*)?(E[+-]\d+)?$/i,
};
export const DECIMAL_MARKS = Object.keys(NUMBER_PATTERNS);

const DECIMAL_MARKS_BY_DELIMITER = { ',': '.', ';': ',' };
const CURRENCY_SYMBOL = / ?[£$€] ?/;
const NEGATIVE_FORMS = /^[-−–] ?(.+)$|^(.+?) ?-$|^\((.+)\)$/;

/** Turns a formula's 0.30000000000000004 into 0.3, and -0 into 0. */
function removeFloatingPointError(number) {
  return Number(number.toFixed(9)) + 0;
}

function splitSign(text) {
  const match = NEGATIVE_FORMS.exec(text);
  return match
    ? { sign: -1, digits: match.slice(1).find(Boolean) }
    : { sign: 1, digits: text.replace(/^\+/, '') };
}

/** Returns the value of `text` under `decimalMark`, or null if it has none. */
function readNumber(text, decimalMark) {
  const { sign, digits } = splitSign(text);
  if (!NUMBER_PATTERNS[decimalMark].test(digits)) {
    return null;
  }
  const groupMarks = decimalMark === '.' ? /[, '’]/g : /[. '’]/g;
  const number = Number(digits.replace(groupMarks, '').replace(',', '.'));
  return Number.isFinite(number)
    ? removeFloatingPointError(sign * number)
    : null;
}

/** The decimal marks under which `text` is a number or an amount of money. */
function listPossibleDecimalMarks(text) {
  const amount = text.replace(CURRENCY_SYMBOL, '');
  return DECIMAL_MARKS.filter(mark => readNumber(amount, mark) !== null);
}

export function isNumberText(text) {
  return listPossibleDecimalMarks(text).length > 0;
}

/** The decimal marks proved by cells that can be read in only one way. */
function listProvenDecimalMarks(cells) {
  const provenMarks = new Set();
  for (const cell of cells) {
    if (typeof cell === 'string' && /[.,]/.test(cell)) {
      const marks = listPossibleDecimalMarks(getCellText(cell));
      if (marks.length === 1) {
        provenMarks.add(marks[0]);
      }
    }
  }
  return Array.from(provenMarks);
}

/** The column's figures decide, then the file's other figures, then its delimiter. */
function inferDecimalMark({ cells, table }) {
  const columnMarks = listProvenDecimalMarks(cells);
  const marks =
    columnMarks.length > 0
      ? columnMarks
      : listProvenDecimalMarks(table.rows.flat());
  if (marks.length === 0) {
    return DECIMAL_MARKS_BY_DELIMITER[table.delimiter] ?? null;
  }
  return marks.length === 1 ? marks[0] : null;
}

/** Returns a parser for the numbers in `cells`, one column of `table`. */
export function createNumberParser({ cells, table, options }) {
  let { decimalMark } = options;
  return (text, cell) => {
    if (cell.number !== undefined) {
      return { value: removeFloatingPointError(cell.number) };
    }
    const [withPoint, withComma] = DECIMAL_MARKS.map(mark =>
      readNumber(text, mark),
    );
    if (withPoint === null && withComma === null) {
      return { problem: `"${text}" is not a number.` };
    }
    if (withPoint === null || withComma === null || withPoint === withComma) {
      return { value: withPoint ?? withComma };
    }
    // Inference reads the whole file, so it runs once and only when needed.
    if (decimalMark === undefined) {
      decimalMark = inferDecimalMark({ cells, table });
    }
    return decimalMark
      ? { value: readNumber(text, decimalMark) }
      : {
          problem: `"${text}" could be ${withPoint} or ${withComma}. Use --decimal-mark "." for the first or --decimal-mark "," for the second.`,
        };
  };
}

/** As createNumberParser, for numbers that must also satisfy `schema`. */
export function createQuantityParser(column, schema) {
  const parseNumber = createNumberParser(column);
  return (text, cell) => {
    const result = parseNumber(text, cell);
    return result.problem ? result : parseWithSchema(schema, result.value);
  };
}
