import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
  findBarcodeMatches,
  formatBarcode,
  normalizeBarcode,
} from '../src/index.js';
import { TestFirm } from './support/TestFirm.js';

const UPC_A = '036000291452';
const BOX_BARCODE = '5012345678900';

let firm;
let tap;
beforeEach(() => {
  firm = new TestFirm();
  tap = firm.addItem('Bib Tap', { barcode: UPC_A });
});

for (const code of [
  UPC_A,
  `0${UPC_A}`,
  `00${UPC_A}`,
  `(01)00${UPC_A}(10)AB1`,
  `]C10100${UPC_A}10AB1`,
  `https://id.example/01/00${UPC_A}/10/AB1`,
]) {
  test(`${code} finds the item stored under its UPC-A`, () => {
    assert.deepEqual(findBarcodeMatches(firm.rows, code), [
      { itemId: tap.id, packSize: 1 },
    ]);
  });
}

test('part of a barcode finds nothing', () => {
  assert.deepEqual(findBarcodeMatches(firm.rows, UPC_A.slice(4)), []);
});

test('a linked barcode carries its pack size', async () => {
  await firm.saveChange('linkBarcode', {
    barcode: BOX_BARCODE,
    itemId: tap.id,
    packSize: 10,
  });
  assert.deepEqual(findBarcodeMatches(firm.rows, BOX_BARCODE), [
    { itemId: tap.id, packSize: 10 },
  ]);
});

test('an unlinked barcode finds nothing', async () => {
  await firm.saveChange('linkBarcode', {
    barcode: BOX_BARCODE,
    itemId: tap.id,
  });
  await firm.saveChange('unlinkBarcode', { barcode: BOX_BARCODE });
  assert.deepEqual(findBarcodeMatches(firm.rows, BOX_BARCODE), []);
});

test('the barcode of another item cannot be linked', async () => {
  await assert.rejects(
    firm.saveChange('linkBarcode', {
      barcode: `0${UPC_A}`,
      itemId: firm.item.id,
    }),
    { code: 'barcode_in_use' },
  );
});

for (const code of [
  '96385074',
  UPC_A,
  BOX_BARCODE,
  '15012345678907',
  '00-AB1',
]) {
  test(`the normalised form of ${code} is formatted as printed`, () => {
    assert.equal(formatBarcode(normalizeBarcode(code)), code);
  });
}
