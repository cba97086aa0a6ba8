import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY_MS, ROLES } from '@brimful/rules';
import { createPool } from '../../src/db/pool.js';
import { encodeCursor } from '../../src/http/cursors.js';
import { createFirmClients, createVanChange } from '../support/apiClient.js';
import { assertClientInSync } from '../support/companyState.js';
import { createActiveFirm } from '../support/exampleRequests.js';
import { writeRows } from '../support/firm.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { pool } = server;
after(server.stop);

function createItems(itemCount) {
  return Array.from({ length: itemCount }, () => {
    const id = randomUUID();
    return {
      id,
      sku: id,
      barcode: null,
      name: 'Washer',
      unit: 'each',
      active: true,
    };
  });
}

function countUpserts(page) {
  return Object.values(page.upserts).flat().length;
}

function requestReceipts(client, ids) {
  const body = { cursor: client.cursor, ids };
  return client.sendRequest({ method: 'POST', path: '/sync/receipts', body });
}

for (const name of [...ROLES, 'otherEngineer']) {
  test(`a full reload gives ${name} exactly the rows of their role`, async () => {
    const { firm, [name]: client } = await createActiveFirm(server);
    const page = await client.pullPage();
    assert.deepEqual(
      [page.reset, page.hasMore, page.totalRowCount],
      [true, false, countUpserts(page)],
    );
    await assertClientInSync(pool, firm, firm[name], client);
  });
}

test('a pull with nothing new is under 1 kB and keeps its cursor', async () => {
  const { manager } = await createActiveFirm(server);
  const { cursor } = await manager.pullPage();
  const page = await manager.pullPage();
  assert.deepEqual([page.cursor, page.upserts], [cursor, {}]);
  assert.ok(JSON.stringify(page).length < 500);
});

test('a page is compressed', async () => {
  const { manager } = await createFirmClients(server);
  const { headers } = await manager.sendRequest({
    path: '/sync',
    headers: { 'accept-encoding': 'gzip' },
  });
  assert.equal(headers.get('content-encoding'), 'gzip');
});

test("a pull carries the caller's receipts and nobody else's", async () => {
  const { firm, engineer, manager } = await createFirmClients(server);
  await engineer.pullPage();
  const accepted = createVanChange(firm, 'use', 1);
  const refused = createVanChange(firm, 'use', 9);
  await engineer.sendRequest(accepted);
  await engineer.sendRequest(refused);
  await manager.fetchBody(createVanChange(firm, 'use', 1));
  const { receipts } = await engineer.pullPage();
  assert.deepEqual(
    receipts.map(({ id, problem }) => [id, problem?.detail]),
    [
      [accepted.key, undefined],
      [refused.key, 'Only 5 left in the box.'],
    ],
  );
});

test('a row deleted and recreated is only in upserts', async () => {
  const { firm, manager } = await createFirmClients(server);
  await manager.pullPage();
  for (const fullQty of [0, 5]) {
    await manager.saveChange('setVanListItem', {
      vanId: firm.van.id,
      itemId: firm.item.id,
      fullQty,
    });
  }
  const { upserts, deletes } = await manager.pullPage();
  assert.deepEqual([upserts.vanListItems[0].fullQty, deletes], [5, {}]);
});

test("a pull omits deletions from tables outside the caller's role", async () => {
  const { engineer, stores, records } = await createActiveFirm(server);
  await engineer.pullPage();
  await stores.saveChange('discardStockTake', { id: records.take.id });
  assert.deepEqual((await engineer.pullPage()).deletes, {});
});

test('one version spans pages without a repeated or skipped row', async () => {
  const { firm, stores } = await createFirmClients(server);
  await stores.pullPage();
  await writeRows(pool, firm.company.id, { items: createItems(10_001) });
  const pages = await stores.pullAllPages();
  assert.deepEqual(pages.map(countUpserts), [5000, 5000, 1]);
  await assertClientInSync(pool, firm, firm.stores, stores);
});

test('changes made between the pages of a full reload are included', async () => {
  const { firm, manager } = await createActiveFirm(server);
  const items = createItems(5100).sort((a, b) => a.id.localeCompare(b.id));
  await writeRows(pool, firm.company.id, { items });
  assert.equal((await manager.pullPage()).hasMore, true);

  const renamedItems = [items[0], items.at(-1)].map(item => ({
    ...item,
    name: 'Olive',
  }));
  await writeRows(pool, firm.company.id, { items: renamedItems });
  const load = createVanChange(firm, 'load', 2);
  await manager.fetchBody(load);
  const pages = await manager.pullAllPages();
  assert.deepEqual(
    pages.flatMap(page => page.receipts),
    [{ id: load.key }],
  );
  await assertClientInSync(pool, firm, firm.manager, manager);
});

test('no row is skipped under twelve concurrent writers', async context => {
  const { firm, stores } = await createFirmClients(server);
  // Each pool has its own write queue, as a separate process would.
  const pools = Array.from({ length: 4 }, () => createPool(server.databaseUrl));
  context.after(() => Promise.all(pools.map(writerPool => writerPool.end())));
  let activeWriterCount = 12;
  const writers = Array.from(
    { length: activeWriterCount },
    async (_, index) => {
      try {
        for (const item of createItems(25)) {
          await writeRows(pools[index % pools.length], firm.company.id, {
            items: [item],
          });
        }
      } finally {
        activeWriterCount -= 1;
      }
    },
  );
  while (activeWriterCount > 0) {
    await stores.pullPage();
  }
  await Promise.all(writers);
  await stores.pullAllPages();
  await assertClientInSync(pool, firm, firm.stores, stores);
});

test('a full reload omits rows past their retention', async () => {
  const { firm, engineer } = await createFirmClients(server);
  const at = new Date(Date.now() - 31 * DAY_MS).toISOString();
  await engineer.fetchBody(createVanChange(firm, 'load', 1, { at }));
  const recentEvent = await engineer.fetchBody(
    createVanChange(firm, 'load', 1),
  );
  assert.deepEqual((await engineer.pullPage()).upserts.vanEvents, [
    recentEvent,
  ]);
});

test('a changed role forces a full reload', async () => {
  const { firm, engineer } = await createActiveFirm(server);
  await engineer.pullPage();
  const user = { ...firm.engineer, role: 'stores' };
  await writeRows(pool, firm.company.id, { users: [user] });
  assert.equal((await engineer.pullPage()).reset, true);
  await assertClientInSync(pool, firm, user, engineer);
});

test('a version reused after a restore forces a full reload', async () => {
  const { firm, engineer } = await createFirmClients(server);
  await writeRows(pool, firm.company.id, {});
  await engineer.pullPage();
  await pool.query(
    `WITH restored AS (
       UPDATE companies SET last_version = last_version - 1 WHERE id = $1 RETURNING last_version
     )
     DELETE FROM company_versions USING restored
     WHERE company_id = $1 AND version > last_version`,
    [firm.company.id],
  );
  await engineer.fetchBody(createVanChange(firm, 'use', 1));
  assert.equal((await engineer.pullPage()).reset, true);
});

test("another company's cursor starts a reload of the caller's own rows", async () => {
  const { firm, manager } = await createFirmClients(server);
  const foreign = await createActiveFirm(server);
  manager.cursor = (await foreign.manager.pullPage()).cursor;
  assert.equal((await manager.pullPage()).reset, true);
  await assertClientInSync(pool, firm, firm.manager, manager);
});

test("an edited cursor cannot read a table outside the caller's role", async () => {
  const { engineer } = await createActiveFirm(server);
  const cursor = JSON.parse(
    Buffer.from((await engineer.pullPage()).cursor, 'base64url'),
  );
  for (const [table, ...laterTables] of [['jobs'], ['items', 'jobs']]) {
    engineer.cursor = encodeCursor({
      ...cursor,
      scan: { fromVersion: 0, table, laterTables },
    });
    assert.equal((await engineer.pullPage()).upserts.jobs, undefined);
  }
});

test("/sync/receipts returns the caller's changes up to the cursor", async () => {
  const { firm, engineer, manager } = await createFirmClients(server);
  const changes = Array.from({ length: 4 }, () =>
    createVanChange(firm, 'use', 1),
  );
  const [included, colleagueChange, later] = changes;
  await engineer.fetchBody(included);
  await manager.fetchBody(colleagueChange);
  await engineer.pullPage();
  await engineer.fetchBody(later);
  const { body } = await requestReceipts(
    engineer,
    changes.map(({ key }) => key),
  );
  assert.deepEqual(body, { receipts: [{ id: included.key }] });
});

test("/sync/receipts refuses another user's cursor", async () => {
  const { engineer, otherEngineer } = await createFirmClients(server);
  engineer.cursor = (await otherEngineer.pullPage()).cursor;
  const { status, body } = await requestReceipts(engineer, [randomUUID()]);
  assert.deepEqual([status, body.code], [409, 'stale_cursor']);
});
