import { createTextSchema } from '@brimful/rules';

/*
 * A parser takes a non-blank cell's text, and the Cell, and returns
 * `{ value?, problem?, warning? }`. A problem refuses the file; a warning does
 * not. Without a value, the stored value is left as it is.
 */

// Excel's display of a long number, which has lost digits. 12E4 has no plus.
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;
const EXCEL_SIGNIFICANT_DIGIT_COUNT = 15;

export function parseWithSchema(schema, value) {
  const { data, error } = schema.safeParse(value);
  return error ? { problem: error.issues[0].message } : { value: data };
}

export function createTextParser(maxLength) {
  const schema = createTextSchema({ max: maxLength, label: 'This' });
  return text => parseWithSchema(schema, text);
}

/** Returns why a spreadsheet can no longer hold the code, or null. */
export function findCodeDamage(text, cell) {
  if (cell.date) {
    return `A spreadsheet has turned this code into a date (${text}).`;
  }
  if (
    SCIENTIFIC_NOTATION.test(text) ||
    cell.number >= 10 ** EXCEL_SIGNIFICANT_DIGIT_COUNT
  ) {
    return `A spreadsheet has rounded this code to ${text}.`;
  }
  return null;
}

/** Parses an identifier, which must not have been read as a number or a date. */
export function createCodeParser(maxLength) {
  const parseText = createTextParser(maxLength);
  return (text, cell) => {
    const damage = findCodeDamage(text, cell);
    return damage
      ? { problem: `${damage} Export it again, or format the column as text.` }
      : parseText(text);
  };
}

/** `choices` is `[value, accepted spellings]` pairs, best spelling first. */
export function createChoiceParser(choices) {
  const valuesBySpelling = new Map(
    choices.flatMap(([value, spellings]) =>
      spellings.map(spelling => [spelling, value]),
    ),
  );
  const expected = new Intl.ListFormat('en-GB', { type: 'disjunction' }).format(
    choices.map(([, spellings]) => spellings[0]),
  );
  return text => {
    const value = valuesBySpelling.get(text.toLowerCase());
    return value === undefined
      ? { problem: `"${text}" must be ${expected}.` }
      : { value };
  };
}

export function createBooleanParser({ trueWords = [], falseWords = [] } = {}) {
  return createChoiceParser([
    [
      true,
      [
        'yes',
        'y',
        'true',
        't',
        '1',
        '-1',
        'on',
        'enabled',
        '✓',
        '✔',
        ...trueWords,
      ],
    ],
    [false, ['no', 'n', 'false', 'f', '0', 'off', 'disabled', ...falseWords]],
  ]);
}
