import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { TestFirm } from '../../rules/test/support/TestFirm.js';
import { createScanFilter } from '../../src/device/scanFilter.js';
import { ABSENCE_TIMEOUT_MS } from '../../src/device/sightingFilter.js';
import {
  findSubmittedCode,
  getCodeIdentity,
  selectScannedItems,
} from '../../src/store/selectors/scanning.js';

const BARCODE = '5012345678900';
const UNKNOWN_BARCODE = '5099999000016';
const PRODUCT_URL = 'https://maker.example/taps';

let firm;
let tap;
beforeEach(() => {
  firm = new TestFirm();
  tap = firm.addItem('Bib Tap', { sku: 'TAP-12', barcode: BARCODE });
});

describe('selectScannedItems', () => {
  const listNames = code =>
    selectScannedItems(firm.rows, code).map(({ item }) => item.name);

  test('a SKU label identifies its item in either case', () => {
    assert.deepEqual(listNames('tap-12'), ['Bib Tap']);
  });

  test('two active items with one barcode are both returned', () => {
    firm.addItem('Garden Tap', { barcode: BARCODE });
    assert.deepEqual(listNames(BARCODE), ['Bib Tap', 'Garden Tap']);
  });

  test('a retired item gives way to the active one with its barcode', () => {
    firm.addItem('Old Tap', { barcode: BARCODE, active: false });
    assert.deepEqual(listNames(BARCODE), ['Bib Tap']);
  });

  test('a retired item’s own barcode is still recognised', () => {
    firm.rows.put('items', { ...tap, active: false });
    assert.deepEqual(listNames(BARCODE), ['Bib Tap']);
  });
});

describe('findSubmittedCode', () => {
  for (const [text, expectedCode] of [
    [` ${BARCODE} `, BARCODE],
    [UNKNOWN_BARCODE, UNKNOWN_BARCODE],
    ['TAP-12', 'TAP-12'],
    [`elbow${BARCODE}`, BARCODE],
    [`tee 22${BARCODE}`, BARCODE],
    [`22${BARCODE}`, BARCODE],
    ['22mm tee', null],
    ['15', null],
    ['', null],
  ]) {
    test(`"${text}" gives ${expectedCode}`, () => {
      assert.equal(findSubmittedCode(firm.rows, text), expectedCode);
    });
  }
});

describe('createScanFilter', () => {
  let filter;
  beforeEach(context => {
    context.mock.timers.enable({ apis: ['Date'] });
    filter = createScanFilter(code => getCodeIdentity(firm.rows, code));
  });

  const filterFrames = frames => frames.flatMap(filter.filterCodes);
  const repeatFrame = codes => Array(5).fill(codes);

  test('a label with a barcode and a SKU is one sighting', () => {
    assert.deepEqual(filterFrames([[BARCODE], ['TAP-12']]), [BARCODE]);
  });

  test('a misread in one frame is not reported', () => {
    assert.deepEqual(filterFrames([[UNKNOWN_BARCODE], [BARCODE]]), [BARCODE]);
  });

  test('an unknown code held in view is reported once', () => {
    assert.deepEqual(filterFrames(repeatFrame([UNKNOWN_BARCODE])), [
      UNKNOWN_BARCODE,
    ]);
  });

  test('a QR code beside a known barcode is not reported', () => {
    const frames = [[PRODUCT_URL, BARCODE], ...repeatFrame([PRODUCT_URL])];
    assert.deepEqual(filterFrames(frames), [BARCODE]);
  });

  test('a barcode first seen beside a known one is reported when scanned alone later', context => {
    filterFrames([[UNKNOWN_BARCODE, BARCODE]]);
    context.mock.timers.tick(ABSENCE_TIMEOUT_MS);
    assert.deepEqual(filterFrames(repeatFrame([UNKNOWN_BARCODE])), [
      UNKNOWN_BARCODE,
    ]);
  });

  test('a code linked during a pause is not reported again while in view', () => {
    filterFrames(repeatFrame([UNKNOWN_BARCODE]));
    firm.rows.put('itemBarcodes', {
      barcode: `0${UNKNOWN_BARCODE}`,
      itemId: tap.id,
      packSize: 10,
    });
    filter.extendSightings();
    assert.deepEqual(filterFrames(repeatFrame([UNKNOWN_BARCODE])), []);
  });
});
