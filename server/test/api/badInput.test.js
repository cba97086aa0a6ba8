import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { encodeCursor } from '../../src/http/cursors.js';
import { createChange, createVanChange } from '../support/apiClient.js';
import {
  EDGE_VALUES,
  listEdgeVariants,
  urlTextArbitrary,
  valueArbitrary,
} from '../support/badValues.js';
import {
  createActiveFirm,
  getExamplePath,
  listExampleChanges,
  listValuePaths,
  replaceValueAtPath,
} from '../support/exampleRequests.js';
import {
  isPublicRoute,
  listReadRoutes,
  startServerWithRouteTable,
} from '../support/routeTable.js';

const SEED = 7;
const QUERY_PARAMETERS = [
  'after',
  'cursor',
  'itemId',
  'limit',
  'locationId',
  'search',
  'status',
  'vanId',
];

const server = await startServerWithRouteTable();
after(server.stop);

const activeFirm = await createActiveFirm(server);
const { firm, manager } = activeFirm;
const examples = listExampleChanges(activeFirm);
const readRoutes = listReadRoutes(server.routes);

function assertHandled({ status, body }, request) {
  const description = `${status} for ${JSON.stringify(request).slice(0, 500)}`;
  assert.ok(status < 500, description);
  if (status !== 200) {
    assert.match(body.code, /^[a-z_]+$/, description);
    assert.match(body.detail, /^[A-Z\d]/, description);
  }
}

async function assertRequestHandled(request) {
  const response = await manager.sendRequest(request);
  assertHandled(response, request);
  assert.equal(response.headers.get('brimful-api'), '1');
  response.body.results?.forEach(result => assertHandled(result, request));
}

function checkRequests(arbitraries, createRequest) {
  return fc.assert(
    fc.asyncProperty(...arbitraries, (...values) =>
      assertRequestHandled(createRequest(...values)),
    ),
    { seed: SEED, numRuns: 200 },
  );
}

function decodeUnchecked(cursor) {
  return JSON.parse(Buffer.from(cursor, 'base64url'));
}

for (const [index, { command, role, args }] of examples.entries()) {
  test(`example ${index}, ${command}, handles any value in any field`, async () => {
    const exampleFirm = await createActiveFirm(server);
    const values = [
      ...EDGE_VALUES,
      ...fc.sample(valueArbitrary, { seed: SEED + index, numRuns: 8 }),
    ];
    for (const path of [...listValuePaths(args), ['at']]) {
      const changes = values.map(value => {
        // Built anew, so that each change has unused ids.
        const validArgs = listExampleChanges(exampleFirm)[index].args;
        const isPathField = !(
          path[0] in createChange(command, { ...args, at: null }).body
        );
        const replacement = isPathField ? JSON.stringify(value) : value;
        return createChange(
          command,
          replaceValueAtPath(validArgs, path, replacement),
        );
      });
      const results = await exampleFirm[role].sendBatch(changes);
      results.forEach((result, resultIndex) =>
        assertHandled(result, changes[resultIndex]),
      );
    }
  });
}

test('every write handles any JSON as its body', () => {
  const requests = [
    ...examples.map(({ command, args }) => createChange(command, args)),
    { method: 'POST', path: '/batch' },
    { method: 'POST', path: '/sync/receipts' },
  ];
  return checkRequests(
    [fc.constantFrom(...requests), fc.uuid(), valueArbitrary],
    (request, key, body) => ({ ...request, key, body }),
  );
});

test('/batch handles any value in its envelope', async () => {
  const change = { ...createVanChange(firm, 'load', 1), body: {} };
  for (const body of listEdgeVariants({ changes: [change] })) {
    await assertRequestHandled({ method: 'POST', path: '/batch', body });
  }
});

test('/sync/receipts handles any value in any field', async () => {
  const { cursor } = await manager.pullPage();
  for (const body of listEdgeVariants({ cursor, ids: [firm.item.id] })) {
    await assertRequestHandled({
      method: 'POST',
      path: '/sync/receipts',
      body,
    });
  }
});

test('/sync handles any value in any field of its cursor', async () => {
  const cursor = decodeUnchecked((await manager.pullPage()).cursor);
  const scan = {
    fromVersion: 1,
    table: 'jobs',
    after: [1, 'J'],
    laterTables: ['vans'],
  };
  for (const variant of listEdgeVariants({ ...cursor, scan })) {
    await assertRequestHandled({
      path: `/sync?cursor=${encodeCursor(variant)}`,
    });
  }
});

test('a history page handles any value in any field of its cursor', async () => {
  const path = `/catalogue/${firm.item.id}/movements`;
  const { next } = await manager.fetchBody(`${path}?limit=1`);
  for (const variant of listEdgeVariants(decodeUnchecked(next))) {
    await assertRequestHandled({
      path: `${path}?after=${encodeCursor(variant)}`,
    });
  }
});

test('every read handles any query string', () => {
  const parameterArbitrary = fc
    .tuple(fc.constantFrom(...QUERY_PARAMETERS), urlTextArbitrary)
    .map(pair => pair.join('='));
  return checkRequests(
    [
      fc.constantFrom(...readRoutes),
      fc.array(parameterArbitrary, { minLength: 1, maxLength: 3 }),
    ],
    ({ url }, parameters) => ({
      path: `${getExamplePath(url, activeFirm)}?${parameters.join('&')}`,
    }),
  );
});

test('every route handles any text in its path', () => {
  const routes = server.routes.filter(
    route =>
      route.url.includes(':') &&
      route.method !== 'HEAD' &&
      !isPublicRoute(route),
  );
  return checkRequests(
    [fc.constantFrom(...routes), fc.uuid(), urlTextArbitrary],
    ({ method, url }, key, text) => ({
      method,
      key,
      path: url.replace(/:\w+/g, () => text),
    }),
  );
});

test('a write handles any text in its headers', () => {
  const names = [
    'accept',
    'accept-encoding',
    'authorization',
    'content-encoding',
    'content-type',
    'idempotency-key',
    'origin',
  ];
  return checkRequests(
    [fc.constantFrom(...names), fc.string()],
    (name, text) => ({
      ...createVanChange(firm, 'load', 1),
      headers: { [name]: text },
    }),
  );
});

const NESTING_DEPTH = 200_000;
const UNREADABLE_BODIES = [
  { name: 'truncated JSON', text: '{"qty":', expectedStatus: 400 },
  {
    name: 'a number beyond a double',
    text: '{"qty":1e999}',
    expectedStatus: 422,
  },
  {
    name: 'deep nesting',
    text: `{"qty":${'['.repeat(NESTING_DEPTH)}${']'.repeat(NESTING_DEPTH)}}`,
    expectedStatus: 422,
  },
  {
    name: 'a 1 MB string',
    text: JSON.stringify({ jobRef: 'x'.repeat(1e6) }),
    expectedStatus: 422,
  },
];

for (const { name, text, expectedStatus } of UNREADABLE_BODIES) {
  test(`a body with ${name} gets ${expectedStatus}`, async () => {
    const { body } = await manager.sendRequest({
      ...createVanChange(firm, 'use', 1),
      text,
    });
    assert.equal(body.status, expectedStatus);
  });
}

test('a body past the size limit gets 413 before it is uploaded', async context => {
  const request = createHttpRequest(`${server.url}/batch`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${manager.token}`,
      'content-type': 'application/json',
      'content-length': 17 * 1024 * 1024,
    },
  });
  context.after(() => request.destroy());
  request.flushHeaders();
  const [response] = await once(request, 'response');
  assert.equal(response.statusCode, 413);
});

test('a write with no Idempotency-Key gets 422', async () => {
  const { body } = await manager.sendRequest({
    ...createVanChange(firm, 'use', 1),
    key: undefined,
  });
  assert.equal(body.detail, 'The Idempotency-Key must be a UUID.');
});

test('markup, SQL and formulas are stored as text', async () => {
  for (const jobRef of [
    '<B>X</B>',
    "'; DROP TABLE JOBS; --",
    '=1+1',
    '{"A",\\}',
  ]) {
    await manager.sendBatch([
      createVanChange(firm, 'load', 1),
      createVanChange(firm, 'use', 1, { jobRef }),
    ]);
    const { rows } = await manager.fetchBody(
      `/jobs?search=${encodeURIComponent(jobRef)}`,
    );
    assert.deepEqual(
      rows.map(job => job.jobRef),
      [jobRef],
    );
  }
});
