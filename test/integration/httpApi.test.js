import assert from 'node:assert/strict';
import { test } from 'node:test';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { createHttpApi } from '../../src/api/httpApi.js';

const AT = '2027-01-04T09:00:00.000Z';
const FLAG = {
  id: 'change-1',
  command: 'updateTool',
  args: { id: 'tool-1', action: 'flag', note: 'Loose' },
  at: AT,
};
const BOOK_OUT = {
  id: 'change-2',
  command: 'bookToolOut',
  args: { id: 'loan-1', toolId: 'tool-1' },
  at: AT,
};
const NO_RESPONSE = null;

function createApiResponse(status, body = {}, headers = {}) {
  return {
    status,
    body: JSON.stringify(body),
    headers: { 'Brimful-Api': '1', ...headers },
  };
}

/** Starts a loopback server that gives `responses` in order, and a client of it. */
async function startClient(
  context,
  responses,
  { refreshOutcome = 'refreshed', timeoutMs } = {},
) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await readText(request) });
    const scripted = responses.shift();
    if (scripted !== NO_RESPONSE) {
      response.writeHead(scripted.status, scripted.headers).end(scripted.body);
    }
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  context.after(() => server.close().closeAllConnections());

  const credentials = {
    refreshCount: 0,
    getAccessToken: () => `token-${credentials.refreshCount}`,
    async refreshAccessToken() {
      credentials.refreshCount += 1;
      return refreshOutcome;
    },
  };
  const serverUrl = `http://127.0.0.1:${server.address().port}`;
  return {
    api: createHttpApi({ serverUrl, credentials, timeoutMs }),
    credentials,
    requests,
  };
}

test('one change goes to its own route, keyed by its id', async context => {
  const { api, requests } = await startClient(context, [
    createApiResponse(200),
  ]);
  await api.sendChanges([FLAG]);
  const [{ method, url, headers, body }] = requests;
  assert.deepEqual(
    [method, url, headers['idempotency-key']],
    ['PATCH', '/tools/tool-1', 'change-1'],
  );
  assert.deepEqual(JSON.parse(body), { action: 'flag', note: 'Loose', at: AT });
});

for (const status of [200, 302, 401, 403, 429, 502]) {
  test(`a ${status} without our header is no verdict and refreshes nothing`, async context => {
    const { api, credentials } = await startClient(context, [
      { status, body: '{}' },
    ]);
    await assert.rejects(api.sendChanges([FLAG]), { kind: 'unreachable' });
    assert.equal(credentials.refreshCount, 0);
  });
}

test('a truncated body is no verdict', async context => {
  const { api } = await startClient(context, [
    { ...createApiResponse(409), body: '{"code":' },
  ]);
  await assert.rejects(api.sendChanges([FLAG]), { kind: 'unreachable' });
});

test('a request without a response times out', async context => {
  const { api } = await startClient(context, [NO_RESPONSE], { timeoutMs: 20 });
  await assert.rejects(api.pullChanges(null), { kind: 'unreachable' });
});

test('a 401 is retried with a refreshed token', async context => {
  const { api, requests } = await startClient(context, [
    createApiResponse(401),
    createApiResponse(200, { id: 'user-1' }),
  ]);
  assert.deepEqual(await api.fetchProfile(), { id: 'user-1' });
  assert.deepEqual(
    requests.map(({ headers }) => headers.authorization),
    ['Bearer token-0', 'Bearer token-1'],
  );
});

test('a second 401 ends the session after one refresh', async context => {
  const { api, credentials } = await startClient(context, [
    createApiResponse(401),
    createApiResponse(401),
  ]);
  await assert.rejects(api.sendChanges([FLAG]), { kind: 'unauthorized' });
  assert.equal(credentials.refreshCount, 1);
});

for (const [refreshOutcome, kind] of [
  ['refused', 'unauthorized'],
  ['unreachable', 'unreachable'],
]) {
  test(`a refresh that is ${refreshOutcome} gives an error of kind ${kind}`, async context => {
    const { api } = await startClient(context, [createApiResponse(401)], {
      refreshOutcome,
    });
    await assert.rejects(api.sendChanges([FLAG]), { kind });
  });
}

test('a 503 carries its Retry-After', async context => {
  const { api } = await startClient(context, [
    createApiResponse(503, {}, { 'Retry-After': '30' }),
  ]);
  await assert.rejects(api.sendChanges([FLAG, BOOK_OUT]), {
    kind: 'busy',
    retryAfterMs: 30_000,
  });
});

test('a 500 inside a batch is an error for that change alone', async context => {
  const results = [
    { key: FLAG.id, status: 200, body: {} },
    { key: BOOK_OUT.id, status: 500, body: {} },
  ];
  const { api } = await startClient(context, [
    createApiResponse(200, { results }),
  ]);
  const [first, second] = await api.sendChanges([FLAG, BOOK_OUT]);
  assert.deepEqual(first, { id: FLAG.id, result: {} });
  assert.equal(second.error.kind, 'server_error');
});

test('a 4xx for a whole batch refuses no change, and the first is sent alone', async context => {
  const { api, requests } = await startClient(context, [
    createApiResponse(413),
    createApiResponse(200),
  ]);
  assert.deepEqual(await api.sendChanges([FLAG, BOOK_OUT]), [
    { id: FLAG.id, result: {} },
  ]);
  assert.deepEqual(
    requests.map(({ url }) => url),
    ['/batch', '/tools/tool-1'],
  );
});
