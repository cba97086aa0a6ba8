import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDateParser } from '../../src/desk/files/dates.js';
import { createNumberParser } from '../../src/desk/files/numbers.js';

function parseNumber(
  text,
  { delimiter = '\t', sameColumn = [], otherColumns = [], decimalMark } = {},
) {
  const cells = [text, ...sameColumn];
  const table = { delimiter, rows: [[...cells, ...otherColumns]] };
  return createNumberParser({ cells, table, options: { decimalMark } })(
    text,
    text,
  );
}

function parseDate(text, sameColumn = []) {
  return createDateParser({ cells: [text, ...sameColumn] })(text);
}

const NUMBER_CASES = [
  ['37.5', {}, 37.5],
  ['37,5', {}, 37.5],
  ['0,125', {}, 0.125],
  ['1,250.5', {}, 1250.5],
  ['1.250,5', {}, 1250.5],
  ['1 250', {}, 1250],
  ['(2)', {}, -2],
  ['2-', {}, -2],
  ['-0', {}, 0],
  ['1.5E+03', {}, 1500],
  ['0.30000000000000004', {}, 0.3],
  ['1,500', { delimiter: ',' }, 1500],
  ['1,500', { delimiter: ';' }, 1.5],
  ['1,500', { delimiter: ',', sameColumn: ['2,5'] }, 1.5],
  ['1.125', { delimiter: ';', sameColumn: ['2.5'] }, 1.125],
  ['1,500', { otherColumns: ['£8.40'] }, 1500],
  ['1,500', { decimalMark: ',' }, 1.5],
];

for (const [text, context, expected] of NUMBER_CASES) {
  test(`${text} with ${JSON.stringify(context)} is ${expected}`, () => {
    assert.deepEqual(parseNumber(text, context), { value: expected });
  });
}

test('a number that nothing in the file decides is a problem', () => {
  assert.match(parseNumber('1,500').problem, /could be 1500 or 1.5/);
});

for (const text of ['about 4', '2 boxes', '1/2', '1,2,3', '1E+999', '.']) {
  test(`${text} is not a number`, () => {
    assert.match(parseNumber(text).problem, /not a number/);
  });
}

const FIRST_OF_FEBRUARY_SPELLINGS = [
  '2027-02-01',
  '2027-02-01T00:00:00Z',
  '20270201',
  '01/02/2027',
  '1/2/27',
  '01.02.2027',
  '01/02/2027 00:00',
  '1-Feb-27',
  '1st February 2027',
  'Mon 1 FEB 2027',
  'February 1, 2027',
  '46419',
];

for (const text of FIRST_OF_FEBRUARY_SPELLINGS) {
  test(`${text} is 1 February 2027`, () => {
    assert.deepEqual(parseDate(text), { value: '2027-02-01' });
  });
}

test('a column that can only be month first is read month first', () => {
  assert.equal(parseDate('02/01/2027', ['11/23/2027']).value, '2027-02-01');
});

test('a month-first date in a day-first column is a problem', () => {
  assert.match(parseDate('11/23/2027', ['23/11/2027']).problem, /not a date/);
});

for (const text of [
  '31/02/2027',
  'Mar-27',
  '03/2027',
  '2027',
  '202721',
  'soon',
]) {
  test(`${text} is not a date`, () => {
    assert.match(parseDate(text).problem, /not a date/);
  });
}
