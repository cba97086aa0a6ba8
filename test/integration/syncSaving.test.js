import assert from 'node:assert/strict';
import { test } from 'node:test';
import { randomUUID } from 'node:crypto';
import { flushPromises } from '../support/FakeClock.js';
import { MINUTE_MS, SyncScenario } from '../support/SyncScenario.js';

test('an offline save shows at once and survives a relaunch', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchOfflinePhone();
  const { results } = await phone.saveChanges(scenario.buildUse(2));
  assert.equal(results[0].qty, 2);
  assert.equal(scenario.getBoxQuantity(phone), 4);

  await phone.launchApp();
  assert.equal(scenario.getBoxQuantity(phone), 4);
  assert.equal(phone.getStatus().queueCount, 1);
});

test('each change in a save sees the ones before it', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchPhone();
  await phone.saveChanges(scenario.buildLoad(5), scenario.buildUse(10));
  assert.equal(scenario.getBoxQuantity(), 1);
});

test('a save with one invalid change stores none, and gives its index', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchOfflinePhone();
  const { problem, index } = await phone.saveChanges(
    scenario.buildUse(4),
    scenario.buildUse(3),
  );
  assert.deepEqual([problem.detail, index], ['Only 2 left in the box.', 1]);
  assert.equal(scenario.getBoxQuantity(phone), 6);
  assert.deepEqual(phone.findStorageKeys('queue/'), []);
});

test('a save that storage fails is reported, and neither shown nor sent', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchPhone();
  phone.failStorage(method => method === 'setMany');
  const { problem } = await phone.saveChanges(scenario.buildUse(2));
  assert.match(problem.detail, /could not be saved on the phone/);
  assert.equal(scenario.getBoxQuantity(phone), 6);
  assert.deepEqual(phone.api.listCalls('sendChanges'), []);
});

test('a save before the first sync is refused', async () => {
  const scenario = new SyncScenario();
  const phone = scenario.createPhone();
  await phone.setConnected(false);
  await phone.launchApp();
  const { problem } = await phone.saveChanges(scenario.buildUse(2));
  assert.equal(problem.code, 'not_ready');
});

test('a count of NaN is refused, not stored as a cleared count', async () => {
  const scenario = new SyncScenario();
  const { stores, shop, item } = scenario.firm;
  const phone = await scenario.launchPhone({ user: stores });
  const stockTakeId = randomUUID();
  const { problem } = await phone.saveChanges(
    {
      command: 'startStockTake',
      args: { id: stockTakeId, locationId: shop.id },
    },
    {
      command: 'saveCount',
      args: { id: randomUUID(), stockTakeId, itemId: item.id, counted: NaN },
    },
  );
  assert.equal(problem.field, 'counted');
});

test('two concurrent saves with one change id make one change', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchPhone();
  const request = { id: randomUUID(), ...scenario.buildUse(2) };
  const [first, second] = await Promise.all([
    phone.saveChanges(request),
    phone.saveChanges(request),
  ]);
  assert.deepEqual(second, first);
  assert.equal(scenario.getBoxQuantity(phone), 4);
  assert.equal(scenario.listServerRows('vanEvents').length, 1);
});

test('a change id saved again after it settled makes no second change', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchPhone();
  const id = randomUUID();
  const first = await phone.saveChanges({ id, ...scenario.buildUse(2) });
  const second = await phone.saveChanges({ id, ...scenario.buildUse(2) });
  assert.deepEqual(second, first);
  assert.equal(scenario.getBoxQuantity(), 4);
});

test('a discarded change id can be saved again', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchOfflinePhone();
  const request = { id: randomUUID(), ...scenario.buildUse(2) };
  await phone.saveChanges(request);
  await phone.engine.discardChange(request.id);
  await phone.saveChanges(request);
  assert.equal(scenario.getBoxQuantity(phone), 4);
});

test('three lost responses leave one event and a box of 4', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchPhone();
  phone.api.setResponse('pullChanges', 'timeout');
  phone.api.queueResponses('sendChanges', ...Array(3).fill('lostResponse'));
  await phone.saveChanges(scenario.buildUse(2));
  await scenario.clock.advanceTime(MINUTE_MS);
  assert.equal(phone.api.listCalls('sendChanges').length, 4);
  assert.equal(scenario.getBoxQuantity(), 4);
  assert.equal(scenario.listServerRows('vanEvents').length, 1);
});

test('the box shows 4 throughout when a pull overtakes the response', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchPhone();
  const quantities = scenario.observeBoxQuantities(phone);
  const releaseResponse = phone.api.deferResponse('sendChanges');
  await phone.saveChanges(scenario.buildUse(2));
  await scenario.clock.advanceTime(MINUTE_MS);
  assert.equal(phone.getStatus().queueCount, 0);

  releaseResponse();
  await flushPromises();
  assert.deepEqual([...quantities], [4]);
  assert.deepEqual(phone.findStorageKeys('queue/'), []);
});

test('the box shows 4 throughout when an older pull arrives after the response', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchPhone();
  const releasePull = phone.api.deferResponse('pullChanges');
  await scenario.clock.advanceTime(MINUTE_MS);
  const quantities = scenario.observeBoxQuantities(phone);
  await phone.saveChanges(scenario.buildUse(2));

  releasePull();
  await flushPromises();
  assert.deepEqual([...quantities], [4]);
  assert.equal(phone.api.listCalls('sendChanges').length, 1);
});

test('a row is unsent until the server answers its change', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchOfflinePhone();
  const { results } = await phone.saveChanges(scenario.buildUse(2));
  assert.equal(phone.engine.isRowUnsent('vanEvents', results[0]), true);

  phone.api.setResponse('pullChanges', 'timeout');
  await phone.setConnected(true);
  assert.equal(phone.engine.isRowUnsent('vanEvents', results[0]), false);
});

test('a save and the clearing of its draft are one write', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchOfflinePhone();
  await phone.engine.drafts.setValue('load', { qty: 5 });
  let callCount = 0;
  const restoreStorage = phone.failStorage(() => ++callCount > 1);
  await phone.engine.saveChanges([scenario.buildLoad(5)], {
    clearDraft: 'load',
  });
  await phone.engine.stop();

  restoreStorage();
  await phone.launchApp();
  assert.equal(scenario.getBoxQuantity(phone), 11);
  assert.equal(phone.engine.drafts.getValue('load'), null);
});

test('a refused save keeps its draft', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchOfflinePhone();
  await phone.engine.drafts.setValue('load', { qty: 1.5 });
  await phone.engine.saveChanges([scenario.buildLoad(1.5)], {
    clearDraft: 'load',
  });
  await phone.launchApp();
  assert.deepEqual(phone.engine.drafts.getValue('load'), { qty: 1.5 });
});

test('a draft that storage fails is reported, and stored by the next write', async () => {
  const phone = await new SyncScenario().launchOfflinePhone();
  const { drafts } = phone.engine;
  const restoreStorage = phone.failStorage(() => true);
  await drafts.setValue('load', { qty: 5 });
  assert.match(drafts.store.getState().error, /could not be saved/);

  restoreStorage();
  await drafts.setValue('check', {});
  assert.equal(drafts.store.getState().error, null);
  assert.equal(phone.findStorageKeys('draft/').length, 2);
});
