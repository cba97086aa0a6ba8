import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TestFirm, toMondayTime } from './support/TestFirm.js';

test('a count saved after stock moved keeps the time it was entered', async () => {
  const firm = new TestFirm();
  firm.importLevel(firm.shop, 20);
  const take = await firm.startTake(firm.shop);
  await firm.loadFromShop(5, { at: toMondayTime('10:00') });
  await firm.saveCount(take, 18, {
    countedAt: '2027-01-04T10:00:00+01:00',
    at: toMondayTime('11:00'),
  });
  await firm.completeTake(take, [], { at: toMondayTime('12:00') });

  assert.equal(firm.getLine(take).countedAt, toMondayTime('09:00'));
  assert.equal(firm.getLevel(firm.shop), 13);
});

test('countedAt is capped at the time of its change', async () => {
  const firm = new TestFirm();
  const take = await firm.startTake(firm.shop);
  const line = await firm.saveCount(take, 18, {
    countedAt: toMondayTime('15:00'),
    at: toMondayTime('11:00'),
  });

  assert.equal(line.countedAt, toMondayTime('11:00'));
});
