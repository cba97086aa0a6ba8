import assert from 'node:assert/strict';
import { test } from 'node:test';
import { flushPromises } from '../support/FakeClock.js';
import { HOUR_MS, MINUTE_MS, SyncScenario } from '../support/SyncScenario.js';

async function signOutWithThreeChanges() {
  const scenario = new SyncScenario();
  const phone = await scenario.launchOfflinePhone();
  await phone.saveChanges(
    scenario.buildUse(1),
    scenario.buildUse(1),
    scenario.buildUse(1),
  );
  await phone.engine.drafts.setValue('load', { qty: 5 });
  await phone.stopAndWipeCache();
  return { scenario, phone };
}

test('an expired session is reported once, and stops all requests', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchPhone();
  phone.api.setResponse('sendChanges', 401);
  await phone.saveChanges(scenario.buildUse(2));
  await phone.saveChanges(scenario.buildUse(1));
  await scenario.clock.advanceTime(HOUR_MS);
  assert.equal(phone.sessionExpiryCount, 1);
  assert.equal(phone.api.listCalls('sendChanges').length, 1);
  assert.equal(phone.api.listCalls('pullChanges').length, 1);
});

test('a pull also detects an expired session', async () => {
  const phone = await new SyncScenario().launchPhone();
  phone.api.setResponse('pullChanges', 401);
  await phone.syncNow();
  assert.equal(phone.sessionExpiryCount, 1);
});

test('the queue of an expired session is sent after signing in again', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchPhone();
  phone.api.queueResponses('sendChanges', 401);
  await phone.saveChanges(scenario.buildUse(2));
  assert.equal(scenario.getBoxQuantity(), 6);
  await phone.launchApp();
  assert.equal(scenario.getBoxQuantity(), 4);
});

test('sign-out wipes the cache and keeps the queue', async () => {
  const { phone } = await signOutWithThreeChanges();
  assert.deepEqual(phone.findStorageKeys('cache/'), []);
  assert.equal(phone.findStorageKeys('queue/').length, 3);
});

test('the next user sees and sends nothing of the previous one', async () => {
  const { scenario, phone } = await signOutWithThreeChanges();
  const { engine, api } = await scenario.launchPhone({
    user: scenario.firm.otherEngineer,
    storedValues: phone.storedValues,
  });
  assert.deepEqual(engine.listQueuedChanges(), []);
  assert.equal(engine.drafts.getValue('load'), null);
  assert.deepEqual(api.listCalls('sendChanges'), []);
});

test('a queue is not sent to another server', async () => {
  const { scenario, phone } = await signOutWithThreeChanges();
  const { api } = await scenario.launchPhone({
    serverUrl: 'https://other.example.com',
    storedValues: phone.storedValues,
  });
  assert.deepEqual(api.listCalls('sendChanges'), []);
});

test('a returning user’s changes are saved as theirs', async () => {
  const { scenario, phone } = await signOutWithThreeChanges();
  await scenario.launchPhone({ storedValues: phone.storedValues });
  assert.deepEqual(
    scenario.listServerRows('vanEvents').map(({ userId }) => userId),
    Array(3).fill(phone.userId),
  );
});

test('a pull that arrives after sign-out stores nothing', async () => {
  const scenario = new SyncScenario();
  const phone = scenario.createPhone();
  const releasePull = phone.api.deferResponse('pullChanges');
  await phone.launchApp();
  await phone.stopAndWipeCache();
  releasePull();
  await flushPromises();
  assert.equal(phone.storedValues.size, 0);
});

test('a stopped engine leaves no timer', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchPhone();
  phone.api.setResponse('sendChanges', 'timeout');
  await phone.saveChanges(scenario.buildUse(2));
  await scenario.clock.advanceTime(MINUTE_MS);
  await phone.engine.stop();
  assert.equal(scenario.clock.timers.size, 0);
});
