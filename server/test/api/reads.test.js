import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  ApiClient,
  createFirmClients,
  createVanChange,
} from '../support/apiClient.js';
import { createActiveFirm } from '../support/exampleRequests.js';
import {
  isDeskRoute,
  isPublicRoute,
  startServerWithRouteTable,
} from '../support/routeTable.js';

const ALLOWED_ORIGIN = 'http://127.0.0.1:5173';

const server = await startServerWithRouteTable({
  corsOrigins: [ALLOWED_ORIGIN],
});
after(server.stop);

const anonymous = new ApiClient(server.url);

async function fetchAllRows(client, path, limit) {
  const rows = [];
  let next = '';
  while (next !== null) {
    const page = await client.fetchBody(`${path}?limit=${limit}&after=${next}`);
    assert.ok(page.rows.length <= limit);
    rows.push(...page.rows);
    next = page.next;
  }
  return rows;
}

test('/me returns the user and the company', async () => {
  const { firm, engineer } = await createFirmClients(server);
  const { id, role, vanId, company } = await engineer.fetchBody('/me');
  assert.deepEqual(
    [id, role, vanId, company],
    [firm.engineer.id, 'engineer', firm.van.id, firm.company],
  );
});

test('paging a list returns each row once', async () => {
  const { stores } = await createFirmClients(server);
  const levels = await fetchAllRows(stores, '/stock-levels', 1);
  assert.deepEqual(
    levels.map(level => level.quantity).sort((a, b) => a - b),
    [6, 20, 30.5, 50],
  );
});

test('a list is filtered by status', async () => {
  const { firm, engineer } = await createActiveFirm(server);
  const { rows } = await engineer.fetchBody('/tools?status=available');
  assert.deepEqual(rows, [firm.otherTool]);
});

test('a request is listed for its author and managers only', async () => {
  const { engineer, otherEngineer, manager, records } =
    await createActiveFirm(server);
  const lists = await Promise.all(
    [engineer, manager, otherEngineer].map(client =>
      client.fetchBody('/requests'),
    ),
  );
  assert.deepEqual(
    lists.map(list => list.rows),
    [[records.request], [records.request], []],
  );
});

test('an open reorder shows what is on order and left to order', async () => {
  const { firm, manager, records } = await createActiveFirm(server);
  await manager.saveChange('markReorderOrdered', {
    id: records.reorder.id,
    status: 'ordered',
  });
  await manager.fetchBody(createVanChange(firm, 'use', 1));
  const { rows } = await manager.fetchBody('/reorders?status=open');
  assert.deepEqual(
    rows.map(row => [row.qtyNeeded, row.onOrder, row.toOrder]),
    [[3, 2, 1]],
  );
});

test('a van comes with its list, levels and checks', async () => {
  const { firm, engineer, records } = await createActiveFirm(server);
  const { list, levels, checks, ...van } = await engineer.fetchBody(
    `/vans/${firm.van.id}`,
  );
  assert.deepEqual(
    [van, list[0].fullQty, levels[0].quantity, checks],
    [firm.van, 6, 4, [records.check]],
  );
});

test('a stock take comes with its lines', async () => {
  const { stores, records } = await createActiveFirm(server);
  const { lines, ...take } = await stores.fetchBody(
    `/stock-takes/${records.take.id}`,
  );
  assert.deepEqual(take, records.take);
  assert.deepEqual(
    lines.map(line => [line.counted, line.expected]),
    [[48, 50]],
  );
});

test('history is ordered by when changes were made, newest first', async () => {
  const { firm, engineer } = await createFirmClients(server);
  for (const minutesAgo of [2, 1, 3]) {
    const at = new Date(Date.now() - minutesAgo * 60_000).toISOString();
    await engineer.fetchBody(createVanChange(firm, 'load', minutesAgo, { at }));
  }
  const events = await fetchAllRows(engineer, `/vans/${firm.van.id}/events`, 2);
  assert.deepEqual(
    events.map(event => event.qty),
    [1, 2, 3],
  );
});

test('history pages skip no row that shares its time with another', async () => {
  const { firm, engineer } = await createFirmClients(server);
  const at = new Date(Date.now() - 60_000).toISOString();
  await engineer.sendBatch(
    [1, 2, 3].map(qty => createVanChange(firm, 'load', qty, { at })),
  );
  const movements = await fetchAllRows(
    engineer,
    `/catalogue/${firm.item.id}/movements`,
    2,
  );
  assert.deepEqual(
    movements
      .filter(({ reason }) => reason === 'load')
      .map(({ delta }) => delta),
    [3, 2, 1],
  );
});

test('a job search ignores case and has no wildcards', async () => {
  const { firm, manager } = await createFirmClients(server);
  await manager.sendBatch(
    ['J_10%', 'J-100'].map(jobRef =>
      createVanChange(firm, 'use', 1, { jobRef }),
    ),
  );
  const { rows } = await manager.fetchBody('/jobs?search=j_10%25');
  assert.deepEqual(
    rows.map(job => job.jobRef),
    ['J_10%'],
  );
});

test('/health needs no sign-in', async () => {
  assert.deepEqual(await anonymous.fetchBody('/health'), { status: 'ok' });
});

test('/openapi.json describes every route of the app', async () => {
  const { paths } = await anonymous.fetchBody('/openapi.json');
  const undocumentedRoutes = server.routes
    .filter(route => route.method !== 'HEAD' && route.method !== 'OPTIONS')
    .filter(route => !isPublicRoute(route) && !isDeskRoute(route))
    .filter(
      ({ method, url }) =>
        !paths[url.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()],
    );
  assert.deepEqual(undocumentedRoutes, []);
});

test('a documented body has `at` and no path field', async () => {
  const { paths } = await anonymous.fetchBody('/openapi.json');
  const { content } = paths['/reorders/{id}'].patch.requestBody;
  assert.deepEqual(Object.keys(content['application/json'].schema.properties), [
    'status',
    'qtyOrdered',
    'at',
  ]);
});

test('an allowed origin can read Brimful-Api on a 401', async () => {
  const { headers } = await anonymous.sendRequest({
    path: '/me',
    headers: { origin: ALLOWED_ORIGIN },
  });
  assert.equal(headers.get('access-control-allow-origin'), ALLOWED_ORIGIN);
  assert.match(headers.get('access-control-expose-headers'), /Brimful-Api/);
});

test('a preflight allows PATCH without sign-in', async () => {
  const { status, headers } = await anonymous.sendRequest({
    method: 'OPTIONS',
    path: '/me/van',
    headers: {
      origin: ALLOWED_ORIGIN,
      'access-control-request-method': 'PATCH',
    },
  });
  assert.equal(status, 204);
  assert.match(headers.get('access-control-allow-methods'), /PATCH/);
});

test('any other origin is not allowed', async () => {
  const { headers } = await anonymous.sendRequest({
    path: '/health',
    headers: { origin: 'https://other.example' },
  });
  assert.equal(headers.get('access-control-allow-origin'), null);
});
