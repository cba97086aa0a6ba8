import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildSampleFirm } from '../../dev/demo/sampleFirm.js';
import { createItemSearch } from '../../src/utils/search/itemSearch.js';
import { createToolSearch } from '../../src/utils/search/toolSearch.js';
import { PLUMBER_QUERIES } from '../support/plumberQueries.js';

/** Each of `items` is a name, or an item's fields. */
function createIndex(items) {
  const index = createItemSearch();
  index.setRecords(
    items.map((item, position) => ({
      id: `id-${position}`,
      sku: `ZZ${position}`,
      barcode: null,
      ...(typeof item === 'string' ? { name: item } : item),
    })),
  );
  return index;
}

function searchNames(items, query) {
  return createIndex(items)
    .search(query)
    .map(item => item.name);
}

for (const query of [
  'tee 22',
  '22 mm tee',
  '22mm tee',
  'TEES 22',
  'tee 22m',
  'tee 22 m',
]) {
  test(`${query} finds 22mm and not 122mm`, () => {
    const names = ['122mm Equal Tee', '22mm Equal Tee', '22mm Elbow'];
    assert.deepEqual(searchNames(names, query), ['22mm Equal Tee']);
  });
}

const EQUIVALENT_SPELLINGS = [
  ['3/4', '¾"', '3/4in', '3/4”', "3/4''", '3/4 inch', '0.75"'],
  ['1 1/4', '1¼', '1 ¼"', '1-1/4"', '1.1/4"', '11/4″'],
  ['1/4', '¼"'],
  ['22x15', '22 x 15mm', '22mm × 15mm', '22X15MM', '22mmx15mm'],
  ['3m', '3 m', '3 metres'],
  ['pushfit', 'push fit', 'Push-Fit'],
  ['bush', 'bushes'],
  ['Café', 'cafe'],
];

for (const spellings of EQUIVALENT_SPELLINGS) {
  test(`each spelling of ${spellings[0]} finds all of them and nothing else`, () => {
    for (const query of spellings) {
      assert.deepEqual(
        searchNames(EQUIVALENT_SPELLINGS.flat(), query).sort(),
        [...spellings].sort(),
        query,
      );
    }
  });
}

const NON_MATCHES = [
  ['1/4', '1 1/4" Basin Waste'],
  ['1/4', '1  1/4" Basin Waste'],
  ['1', '1 1/4" Basin Waste'],
  ['4', '3/4" Nipple'],
  ['5', '21.5mm Waste Pipe'],
  ['23mm equal tee', '22mm Equal Tee'],
  ['tee 2', '22mm Equal Tee'],
  ['25mm', '25kW Combi Boiler'],
  ['22mm equal tundish', '22mm Equal Tee'],
  ['   ', '22mm Equal Tee'],
  ['(*[\\', '22mm Equal Tee'],
  ['-', '22mm Equal Tee'],
];

for (const [query, name] of NON_MATCHES) {
  test(`"${query}" does not find ${name}`, () => {
    assert.deepEqual(searchNames([name], query), []);
  });
}

for (const query of [
  'vavle',
  'vavles',
  'balve',
  'avlve',
  'valvve',
  'gaet vavle',
]) {
  test(`${query} is corrected to find a valve`, () => {
    assert.deepEqual(searchNames(['Gate Valve', 'Air Vent'], query), [
      'Gate Valve',
    ]);
  });
}

test('a word that matches is not corrected', () => {
  assert.deepEqual(searchNames(['Bath Tap', 'Batt Tap'], 'bath'), ['Bath Tap']);
});

test('a word is omitted only when no name has every word', () => {
  assert.deepEqual(searchNames(['Fill Valve'], 'brass fill valve'), [
    'Fill Valve',
  ]);
  assert.deepEqual(
    searchNames(['Fill Valve', 'Brass Fill Valve'], 'brass fill valve'),
    ['Brass Fill Valve'],
  );
});

const RANKINGS = [
  ['tap', 'Chrome Basin Tap', 'PTFE Tape'],
  ['bend', 'Waste Bend', 'Elbow'],
  ['radiator', 'Single Panel Radiator', 'Radiator Valve'],
  ['22x22x15', '22 x 22 x 15mm Tee', '22 x 15 x 22mm Tee'],
  ['olive', '8mm Olive', '10mm Olive'],
];

for (const [query, first, second] of RANKINGS) {
  test(`${query} ranks ${first} before ${second}`, () => {
    assert.deepEqual(searchNames([second, first], query), [first, second]);
  });
}

test('a whole SKU ranks before a SKU prefix, and that before a name', () => {
  const items = [
    '15mm Tee',
    { name: 'Prefix', sku: 'TEE-150' },
    { name: 'Whole', sku: 'TEE-15' },
  ];
  assert.deepEqual(searchNames(items, 'tee15'), [
    'Whole',
    'Prefix',
    '15mm Tee',
  ]);
});

test('a SKU matches with any case and punctuation', () => {
  for (const query of ['AB-12/C', 'ab12c', 'ab 12 c', 'a.b-12']) {
    assert.deepEqual(searchNames([{ name: 'Tee', sku: 'AB-12/C' }], query), [
      'Tee',
    ]);
  }
});

test('the start of a SKU matches', () => {
  assert.deepEqual(searchNames([{ name: 'Elbow', sku: 'EL-77' }], 'el-7'), [
    'Elbow',
  ]);
});

test('a fraction is not read as a numeric SKU', () => {
  assert.deepEqual(
    searchNames([{ name: 'Tee', sku: '12' }, '1/2" Cap'], '1/2'),
    ['1/2" Cap'],
  );
});

test('UPC-A, EAN-13, GTIN-14 and GS1 forms of a barcode agree', () => {
  const forms = [
    '212345678909',
    '0212345678909',
    '00212345678909',
    '(01)00212345678909',
  ];
  const items = forms.map(barcode => ({ name: 'Tee', barcode }));
  for (const query of forms) {
    assert.equal(searchNames(items, query).length, forms.length);
  }
});

test('part of a barcode matches nothing', () => {
  assert.deepEqual(
    searchNames([{ name: 'Tee', barcode: '2741800001016' }], '27418000'),
    [],
  );
});

test('a linked barcode finds its item', () => {
  const index = createIndex(['Tee', 'Elbow']);
  index.setLinkedBarcodes([{ barcode: '02741800001016', itemId: 'id-1' }]);
  assert.deepEqual(
    index.search('2741800001016').map(item => item.name),
    ['Elbow'],
  );
});

const sampleTables = buildSampleFirm({
  now: '2027-01-06T12:00:00.000Z',
}).rows.toTables();

test('a tool is found by its name, its asset tag or the number on the tag', () => {
  const index = createToolSearch();
  index.setRecords(sampleTables.tools);
  for (const query of ['flue gas analyzer', 'wr105', '105']) {
    assert.deepEqual(
      index.search(query).map(tool => tool.assetTag),
      ['WR-105'],
    );
  }
});

test("each plumber's query has its item in the top three", () => {
  const index = createIndex(sampleTables.items);
  const misses = PLUMBER_QUERIES.filter(
    ({ query, sku }) =>
      !index.search(query, { limit: 3 }).some(item => item.sku === sku),
  );
  assert.deepEqual(misses, []);
});

test('each sample item is the first result for its name, SKU and barcode', () => {
  const index = createIndex(sampleTables.items);
  for (const { name, sku, barcode } of sampleTables.items) {
    for (const query of [name, sku, barcode]) {
      assert.equal(index.search(query)[0].sku, sku, query);
    }
  }
});
