import assert from 'node:assert/strict';
import { test } from 'node:test';
import { flushPromises } from '../support/FakeClock.js';
import { MINUTE_MS, SyncScenario } from '../support/SyncScenario.js';

const listDescriptions = changes =>
  changes.map(({ description }) => description);

/** Returns an offline phone that has used a last part which a colleague used first. */
async function useLastPartTwice() {
  const scenario = new SyncScenario({ boxQuantity: 1 });
  const phone = await scenario.launchOfflinePhone();
  const otherPhone = await scenario.launchPhone({
    user: scenario.firm.otherEngineer,
  });
  await otherPhone.saveChanges(scenario.buildUse(1));
  await scenario.clock.advanceTime(MINUTE_MS);
  await phone.saveChanges(scenario.buildUse(1, 'J-2000'));
  return { scenario, phone };
}

test('refusing a use rolls back only that change', async () => {
  const scenario = new SyncScenario({ boxQuantity: 10 });
  const phone = await scenario.launchOfflinePhone();
  await phone.saveChanges(scenario.buildUse(2), scenario.buildLoad(5));
  assert.equal(scenario.getBoxQuantity(phone), 13);

  phone.api.setResponse('pullChanges', 'timeout');
  phone.api.queueResponses('sendChanges', 409, 'timeout');
  await phone.setConnected(true);
  assert.equal(scenario.getBoxQuantity(phone), 15);
});

test('a refusal is announced once, with its item, job reference and reason', async () => {
  const { phone } = await useLastPartTwice();
  await phone.setConnected(true);
  assert.deepEqual(
    phone.announcedRefusals.map(({ description, problem }) => [
      description,
      problem.detail,
    ]),
    [['Use 1 × 15mm Elbow on job J-2000', 'None left in the box.']],
  );
  assert.equal(phone.getStatus().queueCount, 0);
});

test('a refusal whose response was lost arrives with a pull', async () => {
  const { scenario, phone } = await useLastPartTwice();
  phone.api.setResponse('sendChanges', 'lostResponse');
  await phone.setConnected(true);
  await scenario.clock.advanceTime(MINUTE_MS);
  assert.equal(phone.announcedRefusals.length, 1);
  assert.equal(phone.getStatus().refusedCount, 1);
});

test('a refusal is listed across relaunches until dismissed', async () => {
  const { phone } = await useLastPartTwice();
  await phone.setConnected(true);
  await phone.launchApp();
  const [refusal] = phone.engine.listRefusals();
  assert.equal(refusal.problem.code, 'not_enough_in_box');

  await phone.engine.dismissRefusal(refusal.id);
  await phone.launchApp();
  assert.deepEqual(phone.engine.listRefusals(), []);
});

test('a book-in is refused with the booking that lost, and the winner keeps the tool', async () => {
  const scenario = new SyncScenario();
  const { otherEngineer } = scenario.firm;
  const phone = await scenario.launchOfflinePhone();
  const otherPhone = await scenario.launchPhone({ user: otherEngineer });
  const bookOut = scenario.buildBookOut();
  await phone.saveChanges(bookOut, {
    command: 'updateTool',
    args: {
      id: scenario.tool.id,
      action: 'book_in',
      loanId: bookOut.args.id,
      usable: true,
    },
  });
  await otherPhone.saveChanges(scenario.buildBookOut());

  await phone.setConnected(true);
  assert.deepEqual(
    phone.engine.listRefusals().map(({ problem }) => problem.code),
    ['already_booked_out', 'loan_ended'],
  );
  assert.equal(
    phone.engine.rows.get('tools', scenario.tool.id).holderId,
    otherEngineer.id,
  );
});

test('a change that pulled rows contradict stays queued for the server to judge', async () => {
  const scenario = new SyncScenario();
  const { server, tool } = scenario;
  const phone = await scenario.launchPhone();
  phone.api.setResponse('sendChanges', 'timeout');
  await phone.saveChanges(scenario.buildBookOut());
  server.writeDiff({
    upserts: { tools: [{ ...tool, status: 'out_of_service' }] },
  });
  await phone.syncNow();
  assert.equal(
    phone.engine.rows.get('tools', tool.id).status,
    'out_of_service',
  );

  server.writeDiff({ upserts: { tools: [tool] } });
  phone.api.setResponse('sendChanges', 'ok');
  await phone.syncNow();
  assert.equal(phone.engine.rows.get('tools', tool.id).holderId, phone.userId);
});

test('the dependants of a change are those that fail without it', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchOfflinePhone();
  await phone.saveChanges(
    scenario.buildLoad(5),
    scenario.buildUse(1),
    scenario.buildUse(9),
  );
  const [load] = phone.engine.listQueuedChanges();
  assert.deepEqual(listDescriptions(phone.engine.listDependants(load.id)), [
    'Use 9 × 15mm Elbow on job J-1042',
  ]);
});

test('discarding removes a change and its dependants for good', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchOfflinePhone();
  await phone.saveChanges(
    scenario.buildLoad(5),
    scenario.buildUse(1),
    scenario.buildUse(9),
  );
  await phone.engine.discardChange(phone.engine.listQueuedChanges()[0].id);
  assert.equal(scenario.getBoxQuantity(phone), 5);

  await phone.launchApp();
  assert.deepEqual(listDescriptions(phone.engine.listQueuedChanges()), [
    'Use 1 × 15mm Elbow on job J-1042',
  ]);
});

test('a discard that storage fails is reported, and keeps the change', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchOfflinePhone();
  await phone.saveChanges(scenario.buildUse(2));
  phone.failStorage(() => true);
  const { problem } = await phone.engine.discardChange(
    phone.engine.listQueuedChanges()[0].id,
  );
  assert.equal(problem.code, 'storage_failed');
  assert.equal(scenario.getBoxQuantity(phone), 4);
});

test('a change discarded after the server applied it returns with the next pull', async () => {
  const scenario = new SyncScenario();
  const phone = await scenario.launchPhone();
  const releaseResponse = phone.api.deferResponse('sendChanges');
  await phone.saveChanges(scenario.buildUse(2));
  await phone.engine.discardChange(phone.engine.listQueuedChanges()[0].id);

  releaseResponse();
  await flushPromises();
  assert.equal(scenario.getBoxQuantity(phone), 4);
  assert.deepEqual(phone.findStorageKeys('queue/'), []);
});
