import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import {
  RowStore,
  TABLES,
  applyDiff,
  listReadableTables,
} from '@brimful/rules';

function createChange(command, args) {
  return { id: randomUUID(), command, args, at: new Date().toISOString() };
}

async function pullAllPages(api, startCursor = null) {
  const pages = [await api.pullChanges(startCursor)];
  while (pages.at(-1).hasMore) {
    pages.push(await api.pullChanges(pages.at(-1).cursor));
  }
  const rows = new RowStore();
  pages.forEach(page => applyDiff(rows, page));
  const receipts = pages.flatMap(page => page.receipts);
  return { firstPage: pages[0], rows, receipts, cursor: pages.at(-1).cursor };
}

/**
 * Defines the tests that every implementation of the API interface must pass.
 * `startBackend` resolves to `{ users, createApi, stop? }` over the sample firm,
 * where `users` holds the id of a manager, an engineer and a stores user.
 */
export function describeApiContract(name, startBackend) {
  describe(name, () => {
    let backend, managerApi, engineerApi, storesApi, initialRows, vanId, itemId;

    const createRequest = fields =>
      createChange('raiseRequest', {
        id: randomUUID(),
        itemId,
        qty: 1,
        ...fields,
      });
    const createVanEvent = fields =>
      createChange('recordVanEvent', {
        id: randomUUID(),
        vanId,
        itemId,
        kind: 'load',
        qty: 1,
        ...fields,
      });

    before(async () => {
      backend = await startBackend();
      managerApi = await backend.createApi(backend.users.manager);
      engineerApi = await backend.createApi(backend.users.engineer);
      storesApi = await backend.createApi(backend.users.stores);
      initialRows = (await pullAllPages(managerApi)).rows;
      vanId = initialRows.get('users', backend.users.engineer).vanId;
      itemId = initialRows.select({
        table: 'items',
        where: { unit: 'each' },
      })[0].id;
    });
    after(() => backend.stop?.());

    test('the profile is the user’s row and the company', async () => {
      const { id, role, company } = await engineerApi.fetchProfile();
      assert.deepEqual([id, role], [backend.users.engineer, 'engineer']);
      assert.deepEqual([company], initialRows.select({ table: 'companies' }));
    });

    test('a pull without a cursor is a reload with a row count', async () => {
      const { firstPage, rows } = await pullAllPages(engineerApi);
      assert.equal(firstPage.reset, true);
      assert.equal(
        firstPage.totalRowCount,
        Object.values(rows.toTables()).flat().length,
      );
    });

    test('an unknown cursor starts a reload', async () => {
      assert.equal((await engineerApi.pullChanges('unknown')).reset, true);
    });

    test('pulled rows have exactly the fields of their table', () => {
      for (const [table, [row]] of Object.entries(initialRows.toTables())) {
        assert.deepEqual(
          Object.keys(row).sort(),
          Object.keys(TABLES[table].fields).sort(),
        );
      }
    });

    test('a role pulls only the tables that it may read', async () => {
      const tables = Object.keys(
        (await pullAllPages(storesApi)).rows.toTables(),
      );
      assert.ok(tables.includes('stockTakes'));
      assert.deepEqual(
        tables.filter(table => !listReadableTables('stores').includes(table)),
        [],
      );
    });

    test('a pull with nothing new is empty', async () => {
      const { cursor } = await pullAllPages(engineerApi);
      const { firstPage, rows, receipts } = await pullAllPages(
        engineerApi,
        cursor,
      );
      assert.deepEqual(
        [firstPage.reset, rows.toTables(), receipts],
        [false, {}, []],
      );
    });

    test('the next pull carries a change’s rows and its receipt', async () => {
      const { cursor } = await pullAllPages(engineerApi);
      const [{ id, result }] = await engineerApi.sendChanges([createRequest()]);
      const { rows, receipts } = await pullAllPages(engineerApi, cursor);
      assert.deepEqual(rows.toTables(), { requests: [result] });
      assert.deepEqual(receipts, [{ id }]);
    });

    test('a pull carries no other user’s requests or receipts', async () => {
      const { cursor } = await pullAllPages(engineerApi);
      await managerApi.sendChanges([createRequest()]);
      const { rows, receipts } = await pullAllPages(engineerApi, cursor);
      assert.deepEqual([rows.toTables(), receipts], [{}, []]);
    });

    test('a pull carries the key of a deleted row', async () => {
      const setFullQty = fullQty =>
        managerApi.sendChanges([
          createChange('setVanListItem', { vanId, itemId, fullQty }),
        ]);
      await setFullQty(3);
      const { cursor } = await pullAllPages(engineerApi);
      await setFullQty(0);
      const { deletes } = await engineerApi.pullChanges(cursor);
      assert.deepEqual(deletes.vanListItems, [{ vanId, itemId }]);
    });

    test('a repeated change gets the same outcome and changes nothing', async () => {
      const change = createVanEvent();
      const outcomes = await engineerApi.sendChanges([change]);
      const { cursor } = await pullAllPages(engineerApi);
      assert.deepEqual(await engineerApi.sendChanges([change]), outcomes);
      assert.deepEqual(
        (await pullAllPages(engineerApi, cursor)).rows.toTables(),
        {},
      );
    });

    test('a change id with another body gets 422', async () => {
      const [{ id }] = await engineerApi.sendChanges([createRequest()]);
      const [{ problem }] = await engineerApi.sendChanges([
        { ...createRequest(), id },
      ]);
      assert.equal(problem.status, 422);
    });

    test('a second booking gets 409, in its outcome and in its receipt', async () => {
      const [tool] = initialRows.select({
        table: 'tools',
        where: { status: 'available' },
      });
      const createBooking = () =>
        createChange('bookToolOut', { id: randomUUID(), toolId: tool.id });
      await managerApi.sendChanges([createBooking()]);
      const { cursor } = await pullAllPages(engineerApi);
      const outcomes = await engineerApi.sendChanges([createBooking()]);
      assert.deepEqual(outcomes[0].problem, {
        status: 409,
        code: 'already_booked_out',
        detail: 'Already booked out',
      });
      assert.deepEqual(
        (await pullAllPages(engineerApi, cursor)).receipts,
        outcomes,
      );
    });

    test('a change outside the user’s role gets 403', async () => {
      const [{ problem }] = await storesApi.sendChanges([createVanEvent()]);
      assert.equal(problem.status, 403);
    });

    test('a batch is applied in order, and continues after a refusal', async () => {
      const request = createRequest();
      const [first, second, third] = await engineerApi.sendChanges([
        request,
        createRequest({ qty: 1.5 }),
        createChange('updateRequest', { id: request.args.id, qty: 7 }),
      ]);
      assert.deepEqual(
        [first.result.qty, second.problem.field, third.result.qty],
        [1, 'qty', 7],
      );
    });

    test('a time in the future is capped at the server’s', async () => {
      const [{ result }] = await engineerApi.sendChanges([
        { ...createVanEvent(), at: '2090-01-01T00:00:00.000Z' },
      ]);
      assert.ok(result.at <= (await engineerApi.pullChanges(null)).serverTime);
    });

    test('fetchReceipts covers only the changes up to the cursor', async () => {
      const [earlier] = await engineerApi.sendChanges([createRequest()]);
      const { cursor } = await pullAllPages(engineerApi);
      const [later] = await engineerApi.sendChanges([createRequest()]);
      assert.deepEqual(
        await engineerApi.fetchReceipts({
          cursor,
          ids: [earlier.id, later.id, randomUUID()],
        }),
        { receipts: [{ id: earlier.id }] },
      );
    });

    test('fetchReceipts rejects an unknown cursor', async () => {
      await assert.rejects(
        engineerApi.fetchReceipts({ cursor: 'unknown', ids: [] }),
        { kind: 'rejected' },
      );
    });

    test('history pages run newest first, with no gap or repeat', async () => {
      await engineerApi.sendChanges(
        Array.from({ length: 60 }, () => createVanEvent()),
      );
      const query = { feed: 'vanEvents', id: vanId };
      const pages = [await engineerApi.fetchHistory(query)];
      while (pages.at(-1).next !== null) {
        pages.push(
          await engineerApi.fetchHistory({
            ...query,
            after: pages.at(-1).next,
          }),
        );
      }
      const events = pages.flatMap(page => page.rows);
      const times = events.map(({ at }) => at);
      const expectedEvents = (await pullAllPages(engineerApi)).rows.select({
        table: 'vanEvents',
        where: { vanId },
      });
      assert.ok(pages.length > 1);
      assert.deepEqual(times, [...times].sort().reverse());
      assert.deepEqual(
        events.map(({ id }) => id).sort(),
        expectedEvents.map(({ id }) => id).sort(),
      );
    });

    test('an item’s movements can be limited to one location', async () => {
      const [{ id: shopId }] = initialRows.select({
        table: 'locations',
        where: { kind: 'shop' },
      });
      await engineerApi.sendChanges([createVanEvent()]);
      const { rows } = await storesApi.fetchHistory({
        feed: 'itemMovements',
        id: itemId,
        filterId: shopId,
      });
      assert.deepEqual(
        new Set(rows.map(row => row.locationId)),
        new Set([shopId]),
      );
    });

    test('a history search matches part of a job reference in any case', async () => {
      await engineerApi.sendChanges([
        createVanEvent(),
        createVanEvent({ kind: 'use', jobRef: 'Zebra-77' }),
      ]);
      const { rows } = await managerApi.fetchHistory({
        feed: 'jobs',
        search: 'bra-7',
      });
      assert.deepEqual(
        rows.map(({ jobRef }) => jobRef),
        ['Zebra-77'],
      );
    });

    test('history outside the user’s role is rejected', async () => {
      await assert.rejects(engineerApi.fetchHistory({ feed: 'jobs' }), {
        kind: 'rejected',
      });
    });

    test('history of an unknown row is rejected', async () => {
      await assert.rejects(
        engineerApi.fetchHistory({ feed: 'vanEvents', id: randomUUID() }),
        {
          detail: 'That van could not be found.',
        },
      );
    });
  });
}
