import assert from 'node:assert/strict';
import { test } from 'node:test';
import { randomUUID } from 'node:crypto';
import { ApiError } from '../../src/api/ApiError.js';
import {
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  SyncScenario,
} from '../support/SyncScenario.js';

function listSendIntervalSeconds(phone) {
  const times = phone.api
    .listCalls('sendChanges')
    .map(({ at }) => Date.parse(at));
  return times.slice(1).map((time, index) => (time - times[index]) / SECOND_MS);
}

function listBatchSizes(phone) {
  return phone.api
    .listCalls('sendChanges')
    .map(({ argument }) => argument.length);
}

function setSyncResponses(phone, response) {
  phone.api.setResponse('sendChanges', response);
  phone.api.setResponse('pullChanges', response);
}

/** Saves a use of 2 on a phone whose every request times out. */
async function saveWithTimeouts() {
  const scenario = new SyncScenario();
  const phone = await scenario.launchPhone();
  setSyncResponses(phone, 'timeout');
  await phone.saveChanges(scenario.buildUse(2));
  return { scenario, phone };
}

test('the retry delay starts at 5 s and doubles to 5 min', async () => {
  const { scenario, phone } = await saveWithTimeouts();
  await scenario.clock.advanceTime(HOUR_MS);
  assert.deepEqual(
    listSendIntervalSeconds(phone),
    [5, 10, 20, 40, 80, 160, 300, 300, 300],
  );
});

test('after ten attempts a change is failed, and stays applied', async () => {
  const { scenario, phone } = await saveWithTimeouts();
  await scenario.clock.advanceTime(HOUR_MS);
  const [{ status, attempts, lastError }] = phone.engine.listQueuedChanges();
  assert.deepEqual([status, attempts], ['failed', 10]);
  assert.match(lastError, /could not be reached/);
  assert.equal(phone.getStatus().failedCount, 1);
  assert.equal(scenario.getBoxQuantity(phone), 4);
});

test('a failed change is sent without a tap when a pull gets through', async () => {
  const { scenario, phone } = await saveWithTimeouts();
  await scenario.clock.advanceTime(21 * MINUTE_MS);
  assert.equal(phone.getStatus().failedCount, 1);
  setSyncResponses(phone, 'ok');
  await scenario.clock.advanceTime(20 * SECOND_MS);
  assert.equal(scenario.getBoxQuantity(), 4);
  assert.equal(phone.getStatus().queueCount, 0);
});

const RETRY_TRIGGERS = {
  reconnecting: async phone => {
    await phone.setConnected(false);
    await phone.setConnected(true);
  },
  'resuming the app': async phone => {
    await phone.setForeground(false);
    await phone.setForeground(true);
  },
  'retry now': phone => phone.engine.retryNow(),
};

for (const [name, triggerRetry] of Object.entries(RETRY_TRIGGERS)) {
  test(`${name} skips the backoff`, async () => {
    const { scenario, phone } = await saveWithTimeouts();
    phone.api.setResponse('sendChanges', 'ok');
    await triggerRetry(phone);
    assert.equal(scenario.getBoxQuantity(), 4);
  });
}

test('the retry time survives a relaunch', async () => {
  const { scenario, phone } = await saveWithTimeouts();
  await scenario.clock.advanceTime(40 * SECOND_MS);
  await phone.launchApp();
  await scenario.clock.advanceTime(40 * SECOND_MS);
  assert.deepEqual(listSendIntervalSeconds(phone), [5, 10, 20, 40]);
});

test('a retry time set by a clock that was a year fast does not block the queue', async () => {
  const { scenario, phone } = await saveWithTimeouts();
  phone.clockSkewMs = 365 * 24 * HOUR_MS;
  await scenario.clock.advanceTime(5 * SECOND_MS);
  phone.clockSkewMs = 0;
  phone.api.setResponse('sendChanges', 'ok');
  await phone.launchApp();
  assert.equal(scenario.getBoxQuantity(), 4);
});

test('eight hours offline make no attempt', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchOfflinePhone();
  await phone.saveChanges(scenario.buildUse(2));
  await scenario.clock.advanceTime(8 * HOUR_MS);
  assert.equal(phone.engine.listQueuedChanges()[0].attempts, 0);
  assert.deepEqual(listBatchSizes(phone), []);
  assert.equal(phone.getStatus().isOffline, true);
});

test('an attempt that is cut off by going offline is not counted', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchPhone();
  phone.api.queueResponses('sendChanges', () => {
    phone.connection.setState(false);
    throw new ApiError('unreachable');
  });
  await phone.saveChanges(scenario.buildUse(2));
  assert.equal(phone.engine.listQueuedChanges()[0].attempts, 0);
});

test('Retry-After delays the retry, and later saves with it', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchPhone();
  phone.api.queueResponses('sendChanges', 503);
  await phone.saveChanges(scenario.buildUse(2));
  await phone.saveChanges(scenario.buildStockRequest());
  await scenario.clock.advanceTime(5 * MINUTE_MS);
  assert.deepEqual(listSendIntervalSeconds(phone), [60]);
  assert.equal(phone.getStatus().queueCount, 0);
});

test('a failed count holds back Complete, but not a request', async () => {
  const scenario = new SyncScenario();
  const { manager, van, item } = scenario.firm;
  const phone = await scenario.launchPhone({ user: manager });
  const id = randomUUID();
  await phone.saveChanges({
    command: 'startStockTake',
    args: { id, locationId: van.id },
  });
  phone.api.setResponse('sendChanges', (callServer, [change]) =>
    change.command === 'saveCount'
      ? Promise.reject(new ApiError('server_error'))
      : callServer(),
  );
  await phone.saveChanges({
    command: 'saveCount',
    args: { id: randomUUID(), stockTakeId: id, itemId: item.id, counted: 3 },
  });
  await scenario.clock.advanceTime(HOUR_MS);

  await phone.saveChanges(
    { command: 'completeStockTake', args: { id } },
    scenario.buildStockRequest(),
  );
  assert.equal(scenario.server.rows.get('stockTakes', id).status, 'open');
  assert.equal(scenario.listServerRows('requests').length, 1);
  assert.deepEqual(
    phone.engine.listQueuedChanges().map(({ status }) => status),
    ['failed', 'pending'],
  );
});

test('a change that failed on server errors is sent once the server recovers', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchPhone();
  phone.api.setResponse('sendChanges', 500);
  await phone.saveChanges(scenario.buildUse(2));
  await scenario.clock.advanceTime(HOUR_MS);
  phone.api.setResponse('sendChanges', 'ok');
  await scenario.clock.advanceTime(6 * MINUTE_MS);
  assert.equal(scenario.getBoxQuantity(), 4);
});

test('a backlog is sent in order, in batches of 200', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchOfflinePhone();
  const loads = Array.from({ length: 450 }, () => scenario.buildLoad(1));
  await phone.saveChanges(...loads);
  await phone.launchApp();
  await phone.setConnected(true);
  assert.deepEqual(listBatchSizes(phone), [200, 200, 50]);
  assert.deepEqual(
    scenario.listServerRows('vanEvents').map(({ id }) => id),
    loads.map(({ args }) => args.id),
  );
});

test('a batch of long changes is limited by size', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchOfflinePhone();
  const note = 'x'.repeat(500);
  await phone.saveChanges(
    ...Array.from({ length: 200 }, () => scenario.buildStockRequest({ note })),
  );
  await phone.setConnected(true);
  assert.equal(listBatchSizes(phone).length, 2);
  assert.equal(scenario.listServerRows('requests').length, 200);
});
