import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RowStore, applyDiff, deriveId, getRowKey } from '@brimful/rules';
import fc from 'fast-check';
import { createMemoryStorage } from '../../dev/demo/createMemoryStorage.js';
import { RowCache } from '../../src/sync/cache/RowCache.js';
import { RowEdits, encodeDiff } from '../../src/sync/cache/RowEdits.js';
import { createUserStorage } from '../../src/sync/userStorage.js';

const NOW = '2027-01-04T08:00:00.000Z';

const id = fc.nat(4).map(index => deriveId('row', index));
const time = fc.constantFrom('2027-01-01T00:00:00.001Z', NOW);
// Includes the format's own separators, and a value long enough to split a chunk.
const text = fc.oneof(
  fc.constantFrom(
    'open',
    'a\tb',
    'a\nb',
    '",\t',
    '3/4" \\',
    'a:b c',
    '¾ 🔧',
    'x'.repeat(30_000),
  ),
  id,
);

const FIELDS_BY_TABLE = {
  items: {
    id,
    sku: text,
    barcode: fc.option(text),
    name: text,
    unit: text,
    active: fc.boolean(),
  },
  jobs: {
    jobKey: text,
    jobRef: text,
    parts: id.map(itemId => [{ itemId, qty: 1.5 }]),
    lastUsedAt: time,
  },
  movements: {
    locationId: id,
    itemId: id,
    sequence: fc.constantFrom(1, 11),
    delta: fc.constantFrom(-0.125, 3),
    setTo: fc.constantFrom(null, 0),
    reason: text,
    userId: fc.option(id),
    at: time,
    sourceId: id,
  },
};

function createStepArbitrary(table) {
  const fields = FIELDS_BY_TABLE[table];
  const row = fc.record(fields, { noNullPrototype: true });
  const queryFields = Object.keys(fields).filter(field => field !== 'parts');
  const where = fc
    .tuple(
      fc.shuffledSubarray(queryFields, { maxLength: 2 }),
      fc.array(row, { maxLength: 2 }),
    )
    .map(([names, rows]) =>
      Object.fromEntries(
        names.map(name => [name, rows.map(values => values[name])]),
      ),
    );
  return fc.record({
    upserts: fc.array(row),
    deletes: fc.array(row, { maxLength: 3 }),
    isRelaunched: fc.boolean(),
    lookups: fc.array(row, { maxLength: 3 }),
    wheres: fc.array(where, { maxLength: 3 }),
  });
}

async function openCache(storage) {
  const cache = new RowCache({
    storage,
    onDamage: () => assert.fail('The cache reported damage'),
  });
  await cache.loadFromStorage();
  return cache;
}

async function commitDiff(cache, diff) {
  const edits = new RowEdits();
  edits.addEdits(encodeDiff(diff));
  const options = { edits, cursor: 'cursor', now: NOW };
  const update = cache.getCursor()
    ? cache.prepareDelta(options)
    : await cache.prepareReload(options);
  await cache.storage.setMany(update.entries);
  update.apply();
}

for (const table of Object.keys(FIELDS_BY_TABLE)) {
  test(`cached ${table} read the same as a RowStore after any edits`, async () => {
    const indexRows = rows =>
      new Map(rows.map(row => [getRowKey(table, row), row]));
    const property = fc.asyncProperty(
      fc.array(createStepArbitrary(table)),
      async steps => {
        const storage = createUserStorage({
          storage: createMemoryStorage(),
          serverUrl: 'server',
          userId: 'user',
        });
        const expectedRows = new RowStore();
        let cache = await openCache(storage);
        for (const {
          upserts,
          deletes,
          isRelaunched,
          lookups,
          wheres,
        } of steps) {
          const diff = {
            upserts: { [table]: upserts },
            deletes: { [table]: deletes },
          };
          applyDiff(expectedRows, diff);
          await commitDiff(cache, diff);
          cache = isRelaunched ? await openCache(storage) : cache;

          for (const key of lookups.map(row => getRowKey(table, row))) {
            assert.deepEqual(
              cache.rows.get(table, key),
              expectedRows.get(table, key),
            );
          }
          for (const where of wheres) {
            assert.deepEqual(
              indexRows(cache.rows.select({ table, where })),
              indexRows(expectedRows.select({ table, where })),
            );
          }
        }
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 80 });
  });
}
