import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, before, beforeEach, test } from 'node:test';
import {
  createCompanyKey,
  revokeCompanyKey,
} from '../../src/desk/companyKeys.js';
import { MAX_FILE_BYTES } from '../../src/desk/files/limits.js';
import {
  ApiClient,
  createUserClient,
  createVanChange,
} from '../support/apiClient.js';
import { holdCompanyLock } from '../support/companyState.js';
import {
  createDeskFirm,
  listCellPositions,
  readCsvColumns,
} from '../support/deskFirm.js';
import { startTestServer } from '../support/testServer.js';

const NEW_ITEM_CSV = 'SKU,Name\nNEW-1,Drain Cock';
const ROUTES = [
  { method: 'POST', path: '/desk/imports/items', text: NEW_ITEM_CSV },
  { method: 'GET', path: '/desk/exports/items' },
  { method: 'POST', path: '/desk/posted', body: { cursor: 0 } },
];

let server;
let firm;
let companyKey;
let desk;

before(async () => {
  server = await startTestServer();
});
after(() => server.stop());
beforeEach(async () => {
  firm = await createDeskFirm(server.pool);
  companyKey = await createCompanyKey(server.pool, firm.company.id);
  desk = new ApiClient(server.url, companyKey.key);
});

function uploadFile(kindAndQuery, text, contentType = 'text/csv') {
  return desk.sendRequest({
    method: 'POST',
    path: `/desk/imports/${kindAndQuery}`,
    text,
    headers: { 'content-type': contentType },
  });
}

async function listRouteStatuses(client) {
  const responses = await Promise.all(
    ROUTES.map(route => client.sendRequest(route)),
  );
  return responses.map(response => response.status);
}

test('every desk route needs a key', async () => {
  assert.deepEqual(
    await listRouteStatuses(new ApiClient(server.url)),
    [401, 401, 401],
  );
});

test("a manager's access token is not a key", async () => {
  const manager = await createUserClient(server, firm.manager);
  assert.deepEqual(await listRouteStatuses(manager), [401, 401, 401]);
});

test('a key is not an access token', async () => {
  assert.equal((await desk.sendRequest({ path: '/catalogue' })).status, 401);
});

test('a revoked key is refused', async () => {
  await revokeCompanyKey(server.pool, firm.company.id, companyKey.id);
  assert.deepEqual(await listRouteStatuses(desk), [401, 401, 401]);
});

test("a company cannot revoke another's key", async () => {
  const otherFirm = await createDeskFirm(server.pool);
  await assert.rejects(
    revokeCompanyKey(server.pool, otherFirm.company.id, companyKey.id),
    { status: 404 },
  );
});

test("a key's secret is not stored", async () => {
  const { rows } = await server.pool.query(
    'SELECT company_keys::text FROM company_keys',
  );
  assert.doesNotMatch(
    JSON.stringify(rows),
    new RegExp(companyKey.key.split('_')[2]),
  );
});

test('an upload reaches a phone by its ordinary pull', async () => {
  const engineer = await createUserClient(server, firm.engineer);
  await engineer.pullAllPages();

  const { body } = await uploadFile('items', NEW_ITEM_CSV);

  assert.equal(body.added, 1);
  const { upserts } = await engineer.pullPage();
  assert.deepEqual(
    upserts.items.map(item => item.sku),
    ['NEW-1'],
  );
});

test('import options come from the query string', async () => {
  const { body } = await uploadFile(
    'levels?dryRun=true&location=Shop&column=sku=Ref&column=quantity=Held',
    'Ref,Held\nELB-15,7',
  );
  assert.equal(body.changed, 1);
  assert.equal(await firm.fetchLevel(firm.shop), 50);
});

test('a misspelt option is refused', async () => {
  const { status } = await uploadFile('items?dry_run=true', NEW_ITEM_CSV);
  assert.equal(status, 422);
  assert.equal(await firm.fetchItem('NEW-1'), undefined);
});

test('a refused upload lists its problems', async () => {
  const { status, body } = await uploadFile(
    'levels',
    'Location,SKU,Quantity\nShop,ELB-15,lots',
  );
  assert.equal(status, 422);
  assert.deepEqual(listCellPositions(body.problems), [[2, 'Quantity']]);
});

test('a multipart upload is refused', async () => {
  const { status } = await uploadFile(
    'items',
    NEW_ITEM_CSV,
    'multipart/form-data; boundary=x',
  );
  assert.equal(status, 415);
});

test('an upload over the size limit is refused before its body is sent', async () => {
  const request = createHttpRequest(`${server.url}/desk/imports/items`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${companyKey.key}`,
      'content-length': MAX_FILE_BYTES + 1,
    },
  });
  request.flushHeaders();
  const [response] = await once(request, 'response');
  const { status, detail } = await json(response);
  request.destroy();
  assert.equal(status, 413);
  assert.match(detail, /50 MB/);
});

test('an unknown kind is not found', async () => {
  const { status } = await desk.sendRequest({
    path: '/desk/exports/constructor',
  });
  assert.equal(status, 404);
});

test('a downloaded workbook uploads unchanged', async () => {
  const response = await fetch(`${server.url}/desk/exports/items?format=xlsx`, {
    headers: { authorization: `Bearer ${companyKey.key}` },
  });
  const { body } = await uploadFile(
    'items',
    await response.arrayBuffer(),
    response.headers.get('content-type'),
  );
  assert.deepEqual([body.added, body.changed, body.unchanged], [0, 0, 3]);
});

test('a desk system reads each movement once by posting its cursor', async () => {
  const path = '/desk/exports/movements?after=posted';
  await firm.loadFromShop(5);
  const first = await desk.sendRequest({ path });
  await firm.recordVanEvent('use', 1, { jobRef: 'J-1' });

  const posted = await desk.fetchBody({
    method: 'POST',
    path: '/desk/posted',
    body: { cursor: first.headers.get('brimful-cursor') },
  });

  assert.equal(posted.unpostedCount, 1);
  assert.deepEqual(readCsvColumns(first.body, ['Change']), [['-5'], ['5']]);
  assert.deepEqual(readCsvColumns(await desk.fetchBody(path), ['Change']), [
    ['-1'],
  ]);
});

test("a phone's writes during an upload all arrive", async () => {
  const engineer = await createUserClient(server, firm.engineer);
  const lines = Array.from({ length: 6000 }, (_, index) => `S-${index},Item`);
  let isUploading = true;
  const upload = uploadFile('items', ['SKU,Name', ...lines].join('\n')).finally(
    () => {
      isUploading = false;
    },
  );

  let loadCount = 0;
  while (isUploading) {
    await engineer.fetchBody(createVanChange(firm, 'load', 1));
    loadCount += 1;
  }

  assert.equal((await upload).body.added, 6000);
  assert.equal(await firm.fetchLevel(firm.van), 6 + loadCount);
});

test("uploads waiting for one company's lock do not delay another's", async () => {
  const otherFirm = await createDeskFirm(server.pool);
  const { key } = await createCompanyKey(server.pool, otherFirm.company.id);
  const lock = await holdCompanyLock(server.databaseUrl, firm.company.id);
  const waitingUploads = [1, 2].map(() => uploadFile('items', NEW_ITEM_CSV));
  await lock.waitForBlockedWriter();

  const { status } = await new ApiClient(server.url, key)
    .sendRequest({
      method: 'POST',
      path: '/desk/imports/items',
      text: NEW_ITEM_CSV,
    })
    .finally(lock.release);

  await Promise.all(waitingUploads);
  assert.equal(status, 200);
});

test('a workbook of movements has the same cursor as the CSV', async () => {
  await firm.loadFromShop(5);
  const { cursor } = await firm.exportFile('movements');
  const { headers } = await desk.sendRequest({
    path: '/desk/exports/movements?format=xlsx',
  });
  assert.equal(Number(headers.get('brimful-cursor')), cursor);
});

test('a refused workbook export is a problem, not a file', async () => {
  const { status, body } = await desk.sendRequest({
    path: '/desk/exports/items?format=xlsx&after=0',
  });
  assert.deepEqual([status, body.field], [422, 'after']);
});

test('an upload whose database connection is cut gets 503', async () => {
  const lock = await holdCompanyLock(server.databaseUrl, firm.company.id);
  const upload = uploadFile('items', NEW_ITEM_CSV);
  await lock.client.query('SELECT pg_terminate_backend($1)', [
    await lock.waitForBlockedWriter(),
  ]);
  assert.equal((await upload.finally(lock.release)).status, 503);
});
