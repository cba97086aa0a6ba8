import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  formatQuantity,
  getLocalDate,
  isDecimalUnit,
  parseTypedQuantity,
  sumQuantities,
} from '../src/index.js';

test('0.3 less 0.1 three times is 0', () => {
  assert.equal(sumQuantities([0.3, -0.1, -0.1, -0.1]), 0);
});

for (const unit of [
  'm',
  'Mtr',
  'Metres',
  'metre(s)',
  'per metre',
  'm²',
  'Sq. M',
  'm3',
  'KGS',
  'Ltr',
  'feet',
  'lbs',
]) {
  test(`the unit "${unit}" takes decimals`, () => {
    assert.equal(isDecimalUnit(unit), true);
  });
}

for (const unit of [
  'each',
  'EA',
  'box',
  'roll',
  '3m length',
  '25kg',
  'pack of 10',
  '',
]) {
  test(`the unit "${unit}" takes whole numbers`, () => {
    assert.equal(isDecimalUnit(unit), false);
  });
}

for (const [text, quantity] of [
  ['1,5', 1.5],
  [' 2.25 ', 2.25],
  ['.5', 0.5],
  ['0,125', 0.125],
  ['3.', 3],
  ['0', 0],
  ['', null],
  ['99999', 99999],
]) {
  test(`typed "${text}" is ${quantity}`, () => {
    assert.deepEqual(parseTypedQuantity(text, 'm'), { quantity, error: null });
  });
}

for (const [text, unit, error] of [
  ['1,500', 'm', '1,500 could mean two things. Enter 1500 or 1.5.'],
  ['1.5', 'each', 'Enter a whole number for this item.'],
  ['100000', 'each', 'The most you can enter is 99,999.'],
  ['-1', 'each', 'The quantity cannot be less than 0.'],
  ['0.1234', 'm', 'Use no more than three decimal places.'],
  ['1e3', 'each', 'Enter the quantity as a number.'],
]) {
  test(`typed "${text}" ${unit} is refused`, () => {
    assert.deepEqual(parseTypedQuantity(text, unit), { quantity: null, error });
  });
}

test('formatQuantity groups the whole part only', () => {
  assert.equal(formatQuantity(-12345.678, 'm'), '−12,345.678 m');
});

test('getLocalDate follows summer time', () => {
  assert.equal(
    getLocalDate('2027-06-30T23:30:00Z', 'Europe/London'),
    '2027-07-01',
  );
});
