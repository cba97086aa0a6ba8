import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { getLevelQuantity } from '@brimful/rules';
import { createTestFirm, writeRows } from '../../server/test/support/firm.js';
import { startTestServer } from '../../server/test/support/testServer.js';
import { systemClock } from '../../src/sync/systemClock.js';
import { TestPhone } from '../support/TestPhone.js';
import { createSignedInApi } from '../support/createSignedInApi.js';

const server = await startTestServer();
after(server.stop);

async function launchOfflinePhone(context, user) {
  const api = await createSignedInApi(server, user.id);
  const phone = new TestPhone({ api, userId: user.id, clock: systemClock });
  context.after(() => phone.engine.stop());
  await phone.launchApp();
  await phone.syncNow();
  await phone.setConnected(false);
  return phone;
}

async function reconnectPhone(phone) {
  await phone.setConnected(true);
  await phone.syncNow();
}

function buildLoad({ van, item }) {
  return {
    command: 'recordVanEvent',
    args: {
      id: randomUUID(),
      vanId: van.id,
      itemId: item.id,
      kind: 'load',
      qty: 1,
    },
  };
}

test('an offline backlog reaches a colleague through PostgreSQL', async context => {
  const firm = await createTestFirm(server.pool);
  const phone = await launchOfflinePhone(context, firm.engineer);
  const otherPhone = await launchOfflinePhone(context, firm.manager);
  await phone.saveChanges(
    ...Array.from({ length: 210 }, () => buildLoad(firm)),
  );

  await reconnectPhone(phone);
  await reconnectPhone(otherPhone);
  for (const { engine } of [phone, otherPhone]) {
    assert.equal(getLevelQuantity(engine.rows, firm.van.id, firm.item.id), 216);
  }
  assert.deepEqual(phone.findStorageKeys('queue/'), []);
});

test('a reload forced by a new role applies the queue once', async context => {
  const firm = await createTestFirm(server.pool);
  const phone = await launchOfflinePhone(context, firm.engineer);
  await phone.saveChanges(buildLoad(firm));
  await writeRows(server.pool, firm.company.id, {
    users: [{ ...firm.engineer, role: 'manager' }],
  });

  await reconnectPhone(phone);
  const { rows } = phone.engine;
  assert.equal(rows.get('users', firm.engineer.id).role, 'manager');
  assert.equal(getLevelQuantity(rows, firm.van.id, firm.item.id), 7);
});

test('a deactivated user’s session expires with the queue kept', async context => {
  const firm = await createTestFirm(server.pool);
  const phone = await launchOfflinePhone(context, firm.engineer);
  await phone.saveChanges(buildLoad(firm));
  await writeRows(server.pool, firm.company.id, {
    users: [{ ...firm.engineer, active: false }],
  });

  await reconnectPhone(phone);
  assert.equal(phone.sessionExpiryCount, 1);
  assert.equal(phone.getStatus().queueCount, 1);
});
