import assert from 'node:assert/strict';
import { test } from 'node:test';
import { randomUUID } from 'node:crypto';
import { toMondayTime } from '../../rules/test/support/TestFirm.js';
import { flushPromises } from '../support/FakeClock.js';
import { HOUR_MS, MINUTE_MS, SyncScenario } from '../support/SyncScenario.js';

async function saveLoadAndGetTime(scenario, phone) {
  const { results } = await phone.saveChanges(scenario.buildLoad(1));
  return results[0].at;
}

for (const skewHours of [3, -3]) {
  test(`a use at 09:00 on a clock that is ${skewHours} hours out is dated 09:00`, async () => {
    const scenario = new SyncScenario();
    const phone = scenario.createPhone();
    phone.clockSkewMs = skewHours * HOUR_MS;
    await phone.launchApp();
    await phone.setConnected(false);
    await scenario.clock.advanceTime(HOUR_MS);
    await phone.launchApp();
    await phone.saveChanges(scenario.buildUse(1));

    await scenario.clock.advanceTime(2 * HOUR_MS);
    await phone.setConnected(true);
    assert.equal(
      scenario.listServerRows('vanEvents')[0].at,
      toMondayTime('09:00'),
    );
  });
}

test('changes made in one millisecond get increasing times after the last pull', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchOfflinePhone();
  await phone.saveChanges(scenario.buildLoad(1), scenario.buildLoad(1));
  await phone.saveChanges(scenario.buildLoad(1));
  assert.deepEqual(
    phone.engine
      .listQueuedChanges()
      .map(({ createdAt }) => createdAt.slice(11)),
    ['08:00:00.001Z', '08:00:00.002Z', '08:00:00.003Z'],
  );
});

test('setting the clock back while the app runs does not affect change times', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchOfflinePhone();
  await scenario.clock.advanceTime(HOUR_MS);
  phone.clockSkewMs = -5 * HOUR_MS;
  assert.equal(
    await saveLoadAndGetTime(scenario, phone),
    toMondayTime('09:00'),
  );
});

test('after a relaunch with the clock set back, a change still follows the previous one', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchOfflinePhone();
  await scenario.clock.advanceTime(HOUR_MS);
  await phone.saveChanges(scenario.buildLoad(1));
  phone.clockSkewMs = -5 * HOUR_MS;
  await phone.launchApp();
  assert.equal(
    await saveLoadAndGetTime(scenario, phone),
    '2027-01-04T09:00:00.001Z',
  );
});

test('a change dated in the future does not affect times once it has settled', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchOfflinePhone();
  phone.clockSkewMs = 48 * HOUR_MS;
  await phone.saveChanges(scenario.buildLoad(1));
  await phone.setConnected(true);
  await phone.setConnected(false);
  await scenario.clock.advanceTime(MINUTE_MS);
  assert.equal(
    await saveLoadAndGetTime(scenario, phone),
    toMondayTime('08:01'),
  );
});

test('a pull that arrives an hour late does not set the clock back', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchPhone();
  const releasePull = phone.api.deferResponse('pullChanges');
  await scenario.clock.advanceTime(HOUR_MS);
  releasePull();
  await flushPromises();
  assert.equal(phone.engine.getNow(), toMondayTime('09:00'));
});

test('a check made on Monday and synced on Tuesday is dated Monday', async () => {
  const scenario = new SyncScenario();
  const { van, item } = scenario.firm;
  const phone = await scenario.launchOfflinePhone();
  await phone.saveChanges({
    command: 'submitVanCheck',
    args: {
      id: randomUUID(),
      vanId: van.id,
      lines: [{ itemId: item.id, present: 6 }],
    },
  });
  await scenario.clock.advanceTime(24 * HOUR_MS);
  await phone.setConnected(true);
  assert.equal(scenario.listServerRows('vanChecks')[0].date, '2027-01-04');
});
