import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { TABLES } from '@brimful/rules';
import { FakeClock } from '../support/FakeClock.js';
import { TestPhone } from '../support/TestPhone.js';

const FIXTURE_URL = new URL('../fixtures/phone-store-v1.json', import.meta.url);

async function openFixture() {
  const { serverUrl, userId, values } = JSON.parse(await readFile(FIXTURE_URL));
  const phone = new TestPhone({
    serverUrl,
    userId,
    storedValues: new Map(Object.entries(values)),
    clock: new FakeClock('2027-01-05T08:00:00.000Z'),
  });
  await phone.setConnected(false);
  await phone.launchApp();
  return phone.engine;
}

test('a version 1 store opens offline with all of its rows', async () => {
  const { rows, getStatus } = await openFixture();
  const rowCounts = Object.keys(TABLES)
    .map(table => [table, rows.select({ table }).length])
    .filter(([, rowCount]) => rowCount > 0);
  assert.equal(getStatus().lastPullAt, '2027-01-04T08:00:00.000Z');
  assert.deepEqual(Object.fromEntries(rowCounts), {
    companies: 1,
    users: 4,
    locations: 3,
    items: 1,
    stockLevels: 1,
    movements: 2,
    vans: 2,
    vanListItems: 1,
    vanEvents: 2,
    jobs: 1,
    tools: 1,
    toolLoans: 1,
    toolEvents: 1,
    requests: 1,
  });
});

test('a version 1 store replays its acknowledged and unsent changes', async () => {
  const { rows } = await openFixture();
  assert.equal(rows.select({ table: 'stockLevels' })[0].quantity, 6 + 5 - 2);
});

test('a version 1 store lists its unsent and refused changes', async () => {
  const engine = await openFixture();
  assert.deepEqual(
    [...engine.listQueuedChanges(), ...engine.listRefusals()].map(
      ({ status, description }) => [status, description],
    ),
    [
      ['failed', 'Use 2 × 15mm Elbow on job J-1042'],
      ['pending', 'Request 1 × 15mm Elbow (¾" if possible)'],
      ['refused', 'Use 3 × 15mm Elbow on job J-1001'],
    ],
  );
});

test('a version 1 store keeps its drafts and preferences', async () => {
  const { drafts, preferences } = await openFixture();
  assert.deepEqual(drafts.getValue('load'), { qty: 4 });
  assert.equal(preferences.getValue('grouping'), 'van');
});
