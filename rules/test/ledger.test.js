import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  RowStore,
  changeLevel,
  getQuantityAt,
  sumQuantities,
} from '../src/index.js';
import { TestFirm, toMondayTime } from './support/TestFirm.js';

const LEVEL_KEY = { locationId: 'shop', itemId: 'elbow' };
const PROPERTY_OPTIONS = { seed: 1042, numRuns: 300 };

const entriesInArrivalOrder = fc.uniqueArray(
  fc.record({
    at: fc
      .integer({ min: 10, max: 59 })
      .map(minute => toMondayTime(`09:${minute}`)),
    effect: fc.oneof(
      fc.record({
        reason: fc.constant('load'),
        delta: fc.integer({ min: -9, max: 9 }),
      }),
      fc.record({ reason: fc.constant('count'), setTo: fc.nat(20) }),
    ),
  }),
  { selector: entry => entry.at, minLength: 1 },
);

function applyEntries(entries) {
  const rows = new RowStore();
  for (const { at, effect } of entries) {
    changeLevel(rows, {
      ...LEVEL_KEY,
      ...effect,
      at,
      sourceId: at,
      userId: null,
    });
  }
  return rows;
}

test('the level at every time is independent of arrival order', () => {
  fc.assert(
    fc.property(entriesInArrivalOrder, entries => {
      const rows = applyEntries(entries);
      let expected = 0;
      for (const { at, effect } of entries.toSorted((a, b) =>
        a.at.localeCompare(b.at),
      )) {
        expected = effect.setTo ?? Math.max(0, expected + effect.delta);
        assert.equal(getQuantityAt(rows, { ...LEVEL_KEY, at }), expected);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('a level equals the sum of its movements', () => {
  fc.assert(
    fc.property(entriesInArrivalOrder, entries => {
      const rows = applyEntries(entries);
      const deltas = rows
        .select({ table: 'movements' })
        .map(movement => movement.delta);
      assert.equal(
        sumQuantities(deltas),
        rows.get('stockLevels', LEVEL_KEY).quantity,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('a use that a later count already saw leaves the box as counted', async () => {
  const firm = new TestFirm();
  firm.stockVan(6, 6);
  const take = await firm.startTake(firm.van);
  await firm.saveCount(take, 2, { at: toMondayTime('10:00') });
  await firm.completeTake(take, [], { at: toMondayTime('10:30') });
  await firm.recordUse(4, { at: toMondayTime('09:00') });
  assert.deepEqual([firm.getLevel(firm.van), firm.getJobTotal()], [2, 4]);
});

test('shop 3, count 10, load 5, complete: level 5', async () => {
  const firm = new TestFirm();
  firm.importLevel(firm.shop, 3);
  const take = await firm.startTake(firm.shop);
  await firm.saveCount(take, 10);
  await firm.loadFromShop(5);
  await firm.completeTake(take);
  assert.equal(firm.getLevel(firm.shop), 5);
});
