import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@brimful/rules';
import { MINUTE_MS, SECOND_MS, SyncScenario } from '../support/SyncScenario.js';

const countPulls = phone => phone.api.listCalls('pullChanges').length;
const countRows = (phone, table) => phone.engine.rows.select({ table }).length;

/** Returns a phone whose first sync lost its connection after two pages of five. */
async function interruptFirstSync() {
  const scenario = new SyncScenario({ extraItemCount: 110, pageSize: 50 });
  const phone = scenario.createPhone();
  phone.api.queueResponses('pullChanges', 'ok', 'ok', 'timeout');
  await phone.launchApp();
  return phone;
}

test('pulls happen every 20 s, and only in the foreground', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchPhone();
  await scenario.clock.advanceTime(MINUTE_MS);
  assert.equal(countPulls(phone), 4);
  await phone.setForeground(false);
  await scenario.clock.advanceTime(10 * MINUTE_MS);
  assert.equal(countPulls(phone), 4);
  await phone.setForeground(true);
  assert.equal(countPulls(phone), 5);
});

test('Retry-After delays the next pull', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchPhone();
  phone.api.queueResponses('pullChanges', 503);
  await scenario.clock.advanceTime(79 * SECOND_MS);
  assert.equal(countPulls(phone), 2);
  await scenario.clock.advanceTime(SECOND_MS);
  assert.equal(countPulls(phone), 3);
});

test('a colleague’s change appears under an unsent one', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchPhone();
  const otherPhone = await scenario.launchPhone({
    user: scenario.firm.manager,
  });
  phone.api.setResponse('sendChanges', 'timeout');
  await phone.saveChanges(scenario.buildUse(2));
  await otherPhone.saveChanges(scenario.buildLoad(10));
  await scenario.clock.advanceTime(20 * SECOND_MS);
  assert.equal(scenario.getBoxQuantity(phone), 14);
});

test('a deleted row stays deleted after a relaunch', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchPhone();
  await phone.saveChanges(scenario.buildUse(2));
  assert.equal(countRows(phone, 'reorders'), 1);
  await phone.saveChanges(scenario.buildLoad(2));
  await phone.launchApp();
  assert.equal(countRows(phone, 'reorders'), 0);
});

test('an interrupted first sync shows its progress and the error', async () => {
  const { phase, progress, error } = (await interruptFirstSync()).getStatus();
  assert.equal(phase, 'loading');
  assert.equal(progress.toFixed(1), '0.4');
  assert.match(error, /could not be reached/);
});

test('an interrupted first sync resumes after a relaunch', async () => {
  const phone = await interruptFirstSync();
  await phone.launchApp();
  const [, , interruptedPull, resumedPull] = phone.api.listCalls('pullChanges');
  assert.equal(resumedPull.argument, interruptedPull.argument);
  assert.equal(countRows(phone, 'items'), 111);
  assert.deepEqual(phone.findStorageKeys('download/'), []);
});

test('a first sync whose log is damaged starts again', async () => {
  const phone = await interruptFirstSync();
  phone.storedValues.delete(phone.findStorageKeys('download/0')[0]);
  await phone.launchApp();
  assert.equal(countRows(phone, 'items'), 111);
});

test('a delta of several pages is shown only when complete', async () => {
  const scenario = new SyncScenario({ pageSize: 1 });
  const phone = await scenario.launchOfflinePhone();
  const otherPhone = await scenario.launchPhone({
    user: scenario.firm.manager,
  });
  await otherPhone.saveChanges(scenario.buildUse(2));
  const readFigures = () => [
    scenario.getBoxQuantity(phone),
    countRows(phone, 'vanEvents'),
    countRows(phone, 'reorders'),
  ];

  phone.api.queueResponses('pullChanges', 'ok', 'ok', 'ok', 'timeout');
  await phone.setConnected(true);
  assert.deepEqual(readFigures(), [6, 0, 0]);
  await phone.syncNow();
  assert.deepEqual(readFigures(), [4, 1, 1]);
});

test('a full reload does not replay a change that its rows include', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchPhone();
  phone.api.setResponse('sendChanges', 'lostResponse');
  const quantities = scenario.observeBoxQuantities(phone);
  await phone.saveChanges(scenario.buildUse(2));
  scenario.server.writeDiff({
    upserts: { users: [{ ...scenario.firm.engineer, role: 'manager' }] },
  });
  await phone.syncNow();
  assert.deepEqual([...quantities], [4]);
  assert.equal(phone.getStatus().queueCount, 0);
});

test('a change of role removes the rows that the new role cannot read', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchPhone();
  scenario.server.writeDiff({
    upserts: { users: [{ ...scenario.firm.engineer, role: 'stores' }] },
  });
  await phone.syncNow();
  assert.equal(countRows(phone, 'tools'), 0);
  assert.deepEqual(phone.findStorageKeys('/tools/'), []);
});

test('an acknowledged change that a restored database lacks is sent again', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchPhone();
  const restoreBackup = scenario.server.createBackup();
  const quantities = scenario.observeBoxQuantities(phone);
  phone.api.queueResponses('pullChanges', 'timeout');
  await phone.saveChanges(scenario.buildUse(2));
  restoreBackup();
  assert.equal(scenario.getBoxQuantity(), 6);

  await phone.syncNow();
  assert.equal(scenario.getBoxQuantity(), 4);
  assert.deepEqual([...quantities], [4]);
});

test('rows past their retention are pruned, and open ones kept', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchPhone();
  await phone.saveChanges(scenario.buildUse(2));
  await phone.setConnected(false);
  await scenario.clock.advanceTime(20 * DAY_MS);
  await phone.setConnected(true);
  assert.deepEqual(
    ['movements', 'vanEvents', 'reorders'].map(table =>
      countRows(phone, table),
    ),
    [0, 1, 1],
  );
  assert.deepEqual(phone.findStorageKeys('/movements/'), []);
});

test('a pull keeps the identity of unchanged rows, confirmed or unsent', async () => {
  const scenario = new SyncScenario();
  const { firm, server } = scenario;
  const phone = await scenario.launchPhone();
  const { rows, store } = phone.engine;
  phone.api.setResponse('sendChanges', 'timeout');
  await phone.saveChanges(scenario.buildUse(2));
  const item = rows.get('items', firm.item.id);
  const [event] = rows.select({ table: 'vanEvents' });
  const { vanEvents: eventsRevision } = store.getState().tableRevisions;

  server.writeDiff({ upserts: { items: [firm.addItem('22mm Tee')] } });
  await phone.syncNow();
  assert.equal(countRows(phone, 'items'), 2);
  assert.equal(rows.get('items', item.id), item);
  assert.equal(rows.get('vanEvents', event.id), event);
  assert.equal(store.getState().tableRevisions.vanEvents, eventsRevision);
});
