import assert from 'node:assert/strict';
import { test } from 'node:test';
import { flushPromises } from '../support/FakeClock.js';
import { MINUTE_MS, SyncScenario } from '../support/SyncScenario.js';

async function saveUseOffline() {
  const scenario = new SyncScenario();
  const phone = await scenario.launchOfflinePhone();
  await phone.saveChanges(scenario.buildUse(2));
  return { scenario, phone };
}

function editStoredValue(phone, keyPart, editText) {
  const [key] = phone.findStorageKeys(keyPart);
  phone.storedValues.set(key, editText(phone.storedValues.get(key)));
  return key;
}

const CACHE_DAMAGE = {
  'an unreadable manifest': ['manifest', () => '{"version":1,'],
  'a manifest of another version': [
    'manifest',
    text => text.replace('"version":1', '"version":2'),
  ],
  'a manifest of other fields': [
    'manifest',
    text => text.replace('sku', 'code'),
  ],
  'a missing chunk': ['/stockLevels/', () => null],
  'a truncated chunk': ['/stockLevels/', text => text.slice(0, -10)],
  'an unreadable line': ['/stockLevels/', text => text.replace(/]$/, '#')],
  'an unreadable company': ['/companies/', text => text.replace(/]$/, '#')],
};

for (const [name, [keyPart, editText]] of Object.entries(CACHE_DAMAGE)) {
  test(`a cache with ${name} is rebuilt with the queue intact`, async () => {
    const { scenario, phone } = await saveUseOffline();
    editStoredValue(phone, keyPart, editText);
    await phone.launchApp();
    assert.equal(phone.getStatus().phase, 'loading');

    phone.api.setResponse('sendChanges', 'timeout');
    await phone.setConnected(true);
    assert.equal(phone.getStatus().phase, 'ready');
    assert.equal(phone.getStatus().queueCount, 1);
    assert.equal(scenario.getBoxQuantity(phone), 4);
  });
}

test('a save that finds damage is not judged against the damaged rows', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchOfflinePhone();
  editStoredValue(phone, ...CACHE_DAMAGE['an unreadable line']);
  await phone.launchApp();
  const { problem } = await phone.saveChanges(scenario.buildUse(2));
  assert.equal(problem.code, 'not_ready');
});

const QUEUE_DAMAGE = {
  'is truncated': text => text.slice(0, 40),
  'has a later version': text => text.replace('"version":1', '"version":2'),
  'has an unknown command': text => text.replace('recordVanEvent', 'other'),
};

for (const [name, editText] of Object.entries(QUEUE_DAMAGE)) {
  test(`a queue entry that ${name} is kept and listed, and blocks nothing`, async () => {
    const { scenario, phone } = await saveUseOffline();
    const key = editStoredValue(phone, 'queue/', editText);
    const damagedText = phone.storedValues.get(key);
    await phone.launchApp();
    await phone.saveChanges(scenario.buildLoad(5));
    await phone.setConnected(true);

    assert.deepEqual(
      phone.engine.listQueuedChanges().map(({ status }) => status),
      ['unreadable'],
    );
    assert.equal(phone.getStatus().failedCount, 1);
    assert.equal(phone.storedValues.get(key), damagedText);
    assert.equal(scenario.getBoxQuantity(), 11);
  });
}

test('an unreadable queue entry can be discarded', async () => {
  const { phone } = await saveUseOffline();
  editStoredValue(phone, 'queue/', () => '');
  await phone.launchApp();
  await phone.engine.discardChange(phone.engine.listQueuedChanges()[0].id);
  assert.deepEqual(phone.findStorageKeys('queue/'), []);
});

for (const failingMethod of ['getAllKeys', 'getMany']) {
  test(`a failure of ${failingMethod} at launch is an error, not an empty queue`, async () => {
    const { scenario, phone } = await saveUseOffline();
    const restoreStorage = phone.failStorage(
      method => method === failingMethod,
    );
    await phone.launchApp();
    assert.equal(phone.getStatus().phase, 'storageError');
    assert.match(phone.getStatus().error, /could not read/);

    restoreStorage();
    await phone.syncNow();
    assert.equal(phone.getStatus().queueCount, 1);
    assert.equal(scenario.getBoxQuantity(phone), 4);
  });
}

test('a pull that storage fails leaves the figures right until it succeeds', async () => {
  const { scenario, phone } = await saveUseOffline();
  const quantities = scenario.observeBoxQuantities(phone);
  const restoreStorage = phone.failStorage(method => method === 'setMany');
  await phone.setConnected(true);
  assert.match(phone.getStatus().error, /Free up some space/);

  restoreStorage();
  await scenario.clock.advanceTime(MINUTE_MS);
  assert.equal(phone.getStatus().error, null);
  assert.deepEqual([...quantities], [4]);
});

/**
 * Runs a first sync, a save, a delta, another save and a full reload, with
 * storage dead from call number `crashIndex`. Resolves to what was shown as saved.
 */
async function runUntilCrash(scenario, phone, crashIndex) {
  let callCount = 0;
  const restoreStorage = phone.failStorage(() => callCount++ >= crashIndex);
  await phone.launchApp();
  const first = await phone.saveChanges(scenario.buildUse(2));
  phone.api.queueResponses('sendChanges', 'lostResponse');
  const second = await phone.saveChanges(scenario.buildUse(1));
  scenario.server.writeDiff({
    upserts: { users: [{ ...scenario.firm.engineer, role: 'manager' }] },
  });
  await phone.syncNow();
  await phone.engine.stop();
  await flushPromises();
  restoreStorage();
  return {
    hasCrashed: callCount > crashIndex,
    expectedQuantity: 6 - (first.results ? 2 : 0) - (second.results ? 1 : 0),
  };
}

test('a crash at any storage call loses nothing and doubles nothing', async () => {
  for (let crashIndex = 0; ; crashIndex += 1) {
    const scenario = new SyncScenario({ pageSize: 4 });
    const phone = scenario.createPhone();
    const { hasCrashed, expectedQuantity } = await runUntilCrash(
      scenario,
      phone,
      crashIndex,
    );
    const message = `crashIndex ${crashIndex}`;

    await phone.setConnected(false);
    await phone.launchApp();
    if (expectedQuantity < 6) {
      assert.equal(scenario.getBoxQuantity(phone), expectedQuantity, message);
    }
    await phone.setConnected(true);
    await scenario.clock.advanceTime(MINUTE_MS);
    assert.equal(scenario.getBoxQuantity(phone), expectedQuantity, message);
    assert.equal(scenario.getBoxQuantity(), expectedQuantity, message);
    assert.deepEqual(phone.findStorageKeys('queue/'), [], message);
    if (!hasCrashed) {
      assert.equal(expectedQuantity, 3);
      break;
    }
  }
});

test('a crash before a settled change’s key is removed does not replay it', async () => {
  const scenario = new SyncScenario();
  const { id } = scenario.tool;
  const phone = await scenario.launchPhone();
  phone.failStorage(method => method === 'removeMany');
  // Unlike a use, a flag has no row id that would make the rule reject a repeat.
  await phone.saveChanges({
    command: 'updateTool',
    args: { id, action: 'flag', note: 'Loose chuck' },
  });

  await phone.setConnected(false);
  await phone.launchApp();
  assert.equal(phone.engine.rows.get('tools', id).attentionNote, 'Loose chuck');
});

test('a catalogue of 10,000 items', async context => {
  const scenario = new SyncScenario({
    extraItemCount: 10_000,
    pageSize: 15_000,
  });
  const phone = scenario.createPhone();
  let writtenLengths = [];
  phone.onStorageCall = (method, values) => {
    if (method === 'setMany') {
      writtenLengths.push(
        ...Object.values(values).map(text => Buffer.byteLength(text)),
      );
    }
  };
  await phone.launchApp();

  await context.test('is stored in values well under 1 MB', () => {
    assert.equal(phone.engine.rows.select({ table: 'items' }).length, 10_001);
    assert.ok(Math.max(...writtenLengths) < 300_000);
  });

  await context.test('writes under 100 kB for a pull of one item', async () => {
    writtenLengths = [];
    const item = { ...scenario.firm.item, name: 'Renamed' };
    scenario.server.writeDiff({ upserts: { items: [item] } });
    await phone.syncNow();
    assert.deepEqual(phone.engine.rows.get('items', item.id), item);
    assert.ok(writtenLengths.reduce((sum, length) => sum + length) < 100_000);
  });
});
