import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generateCatalogue } from '../../bench/generateCatalogue.js';
import { createItemSearch } from '../../src/utils/search/itemSearch.js';

const CATALOGUE = generateCatalogue({ itemCount: 3000, seed: 1 });
const TEE = {
  id: 'tee',
  sku: 'A1',
  barcode: null,
  name: 'Brass Tee',
  active: true,
};
const ELBOW = {
  id: 'elbow',
  sku: 'A2',
  barcode: null,
  name: 'Brass Elbow',
  active: true,
};

function createIndex(items) {
  const index = createItemSearch();
  index.setRecords(items);
  return index;
}

test('a search during indexing equals one after it', context => {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const finishedIndex = createIndex(CATALOGUE);
  context.mock.timers.tick(1);
  context.mock.timers.tick(1);
  assert.equal(finishedIndex.isIndexing, false);

  for (const query of ['c', 'tee 22', 'vavle', CATALOGUE[2999].sku]) {
    const index = createIndex(CATALOGUE);
    assert.equal(index.isIndexing, true);
    assert.deepEqual(index.search(query), finishedIndex.search(query));
  }
});

test('dispose stops background indexing', context => {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const index = createIndex(CATALOGUE.slice(0, 1500));
  index.dispose();
  context.mock.timers.tick(1);
  assert.equal(index.isIndexing, true);
});

test('a limited search returns the start of the full ranking', () => {
  const index = createIndex(CATALOGUE);
  assert.deepEqual(
    index.search('c', { limit: 7 }),
    index.search('c', { limit: Infinity }).slice(0, 7),
  );
});

test('the order of the records does not affect the results', () => {
  assert.deepEqual(
    createIndex([...CATALOGUE].reverse()).search('elbow'),
    createIndex(CATALOGUE).search('elbow'),
  );
});

test('ids restricts the search before the limit applies', () => {
  const results = createIndex([TEE, ELBOW]).search('brass', {
    ids: new Set([ELBOW.id]),
    limit: 1,
  });
  assert.deepEqual(results, [ELBOW]);
});

test('filter sees the latest version of a record', () => {
  const index = createIndex([TEE, ELBOW]);
  index.updateRecords({ upserts: [{ ...TEE, active: false }] });
  assert.deepEqual(index.search('brass', { filter: item => item.active }), [
    ELBOW,
  ]);
});

test('a renamed record is found only by its new name', () => {
  const index = createIndex([TEE, ELBOW]);
  const renamed = { ...TEE, name: 'Copper Tee' };
  index.updateRecords({ upserts: [renamed] });

  assert.deepEqual(index.search('brass'), [ELBOW]);
  assert.deepEqual(index.search('copper'), [renamed]);
});

test('setRecords removes the records that it is not given', () => {
  const index = createIndex([TEE]);
  index.setRecords([ELBOW]);
  assert.deepEqual(index.search('brass'), [ELBOW]);
});

test('a record is still found after most others are removed', () => {
  const index = createIndex([...CATALOGUE, TEE]);
  index.updateRecords({ removedIds: CATALOGUE.map(item => item.id) });
  assert.deepEqual(index.search('tee'), [TEE]);
});

test('a generated catalogue depends only on its seed', () => {
  assert.deepEqual(generateCatalogue({ itemCount: 3000, seed: 1 }), CATALOGUE);
  assert.notDeepEqual(
    generateCatalogue({ itemCount: 3000, seed: 2 }),
    CATALOGUE,
  );
});

test('generated ids and SKUs are unique', () => {
  for (const field of ['id', 'sku']) {
    assert.equal(
      new Set(CATALOGUE.map(item => item[field])).size,
      CATALOGUE.length,
    );
  }
});
