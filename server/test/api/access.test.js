import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { COMMANDS, ROLES } from '@brimful/rules';
import { createCompanyKey } from '../../src/desk/companyKeys.js';
import {
  ApiClient,
  createChange,
  createUserClient,
} from '../support/apiClient.js';
import { fetchCompanyState } from '../support/companyState.js';
import {
  createActiveFirm,
  getExamplePath,
  getValueAtPath,
  listExampleChanges,
  listValuePaths,
  replaceValueAtPath,
} from '../support/exampleRequests.js';
import { writeRows } from '../support/firm.js';
import {
  isDeskRoute,
  isPublicRoute,
  listReadRoutes,
  startServerWithRouteTable,
} from '../support/routeTable.js';

// Stated apart from the rules, so that widening a route there fails here.
const EXPECTED_ACCESS = [
  {
    roles: ['engineer', 'stores', 'manager'],
    routes: `GET /me, GET /sync, POST /sync/receipts, POST /batch, GET /catalogue,
      GET /catalogue/:id/movements, GET /locations, GET /stock-levels`,
  },
  {
    roles: ['engineer', 'manager'],
    routes: `GET /vans, GET /vans/:id, GET /vans/:id/events, GET /reorders,
      POST /van-events, POST /van-events/:eventId/corrections, POST /van-checks,
      POST /van-checks/:id/match, PATCH /me/van, GET /tools, GET /tools/:id/events,
      POST /tool-loans, PATCH /tools/:id, GET /requests, POST /requests,
      PATCH /requests/:id`,
  },
  {
    roles: ['stores', 'manager'],
    routes: `GET /stock-takes, GET /stock-takes/:id, POST /stock-takes,
      POST /count-lines, POST /stock-takes/:id/complete,
      POST /stock-takes/:id/discard, POST /barcodes, POST /barcodes/unlink`,
  },
  {
    roles: ['manager'],
    routes: `GET /jobs, PATCH /reorders/:id, PATCH /vans/:id, PATCH /users/:id,
      PATCH /vans/:vanId/list/:itemId`,
  },
];
const EXPECTED_ROLES = new Map(
  EXPECTED_ACCESS.flatMap(({ roles, routes }) =>
    routes.split(/,\s+/).map(name => [name, roles]),
  ),
);

// These ids are compared with stored state, not looked up.
const COMPARED_ID_FIELDS = ['confirmedUncounted', 'loanId'];

const server = await startServerWithRouteTable();
after(server.stop);

const protectedRoutes = server.routes.filter(
  route => !isPublicRoute(route) && route.method !== 'HEAD',
);
const appRoutes = protectedRoutes.filter(route => !isDeskRoute(route));
const ownFirm = await createActiveFirm(server);
const foreignFirm = await createActiveFirm(server);

function createEmptyRequest({ method, url }) {
  return {
    key: randomUUID(),
    method,
    path: url.replace(/:\w+/g, () => randomUUID()),
    body: method === 'GET' ? undefined : {},
  };
}

function isCommandRoute({ method, url }) {
  return Object.values(COMMANDS).some(
    ({ route }) => route.method === method && route.path === url,
  );
}

/** Resolves to the statuses of a change sent alone and in a batch. */
async function sendAloneAndBatched(client, change) {
  const response = await client.sendRequest(change);
  const [result] = await client.sendBatch([{ ...change, key: randomUUID() }]);
  return [response.status, result.status];
}

async function assertUnauthenticated(client, routes) {
  assert.notEqual(routes.length, 0);
  for (const route of routes) {
    const { status, headers } = await client.sendRequest(
      createEmptyRequest(route),
    );
    assert.equal(status, 401, route.name);
    assert.equal(headers.get('brimful-api'), '1', route.name);
  }
}

async function fetchRowIds({ firm }) {
  const state = await fetchCompanyState(server.pool, firm.company.id);
  return Array.from(state.values(), ({ row }) => row.id).filter(Boolean);
}

test('every route has its expected roles listed here', () => {
  assert.deepEqual(
    new Set(appRoutes.map(route => route.name)),
    new Set(EXPECTED_ROLES.keys()),
  );
});

test('every route refuses a request with no token', async () => {
  await assertUnauthenticated(new ApiClient(server.url), protectedRoutes);
});

test('every route refuses an unknown token', async () => {
  await assertUnauthenticated(
    new ApiClient(server.url, randomUUID()),
    protectedRoutes,
  );
});

test('every route refuses an expired token', async () => {
  const client = await createUserClient(server, ownFirm.firm.manager, {
    expiresInSeconds: -1,
  });
  await assertUnauthenticated(client, protectedRoutes);
});

test('every route refuses a deactivated user', async () => {
  const { firm, manager } = await createActiveFirm(server);
  await writeRows(server.pool, firm.company.id, {
    users: [{ ...firm.manager, active: false }],
  });
  await assertUnauthenticated(manager, protectedRoutes);
});

test('every app route refuses a desk key', async () => {
  const { key } = await createCompanyKey(server.pool, ownFirm.firm.company.id);
  await assertUnauthenticated(new ApiClient(server.url, key), appRoutes);
});

test("every desk route refuses a manager's token", async () => {
  await assertUnauthenticated(
    ownFirm.manager,
    protectedRoutes.filter(isDeskRoute),
  );
});

for (const role of ROLES) {
  test(`the ${role} role gets 403 from exactly the routes outside it`, async () => {
    const client = ownFirm[role];
    for (const route of appRoutes) {
      const request = createEmptyRequest(route);
      const statuses = isCommandRoute(route)
        ? await sendAloneAndBatched(client, request)
        : [(await client.sendRequest(request)).status];
      const expectedStatuses = EXPECTED_ROLES.get(route.name).includes(role)
        ? [200, 404, 422]
        : [403];
      for (const status of statuses) {
        assert.ok(
          expectedStatuses.includes(status),
          `${route.name}: ${status}`,
        );
      }
    }
  });
}

test("a change that names another company's row is refused", async () => {
  const fetchStates = () =>
    Promise.all(
      [ownFirm, foreignFirm].map(({ firm }) =>
        fetchCompanyState(server.pool, firm.company.id),
      ),
    );
  const statesBefore = await fetchStates();
  const foreignIds = await fetchRowIds(foreignFirm);
  const foreignExamples = listExampleChanges(foreignFirm);

  for (const [index, { command, args, role }] of listExampleChanges(
    ownFirm,
  ).entries()) {
    for (const path of listValuePaths(args)) {
      const foreignValue = getValueAtPath(foreignExamples[index].args, path);
      if (foreignIds.includes(foreignValue)) {
        const change = createChange(
          command,
          replaceValueAtPath(args, path, foreignValue),
        );
        const expectedStatus = COMPARED_ID_FIELDS.includes(path[0]) ? 409 : 404;
        assert.deepEqual(
          await sendAloneAndBatched(ownFirm[role], change),
          [expectedStatus, expectedStatus],
          `${command} ${path}`,
        );
      }
    }
  }
  assert.deepEqual(await fetchStates(), statesBefore);
});

test("a read of another company's row gets 404", async () => {
  for (const { url } of listReadRoutes(server.routes)) {
    if (url.includes(':')) {
      const path = getExamplePath(url, foreignFirm);
      assert.equal(
        (await ownFirm.manager.sendRequest({ path })).status,
        404,
        url,
      );
    }
  }
});

test("a filter on another company's id matches nothing", async () => {
  const { shop, item, van } = foreignFirm.firm;
  for (const path of [
    `/stock-levels?locationId=${shop.id}`,
    `/stock-levels?itemId=${item.id}`,
    `/reorders?vanId=${van.id}`,
  ]) {
    assert.deepEqual((await ownFirm.manager.fetchBody(path)).rows, []);
  }
});

test("no read contains another company's ids or an email address", async () => {
  const forbiddenText = new RegExp(
    [...(await fetchRowIds(foreignFirm)), '@'].join('|'),
  );
  for (const { url } of listReadRoutes(server.routes)) {
    const body = await ownFirm.manager.fetchBody(getExamplePath(url, ownFirm));
    assert.doesNotMatch(JSON.stringify(body), forbiddenText, url);
  }
});

test("reusing another company's row id leaves that row unchanged", async () => {
  const { firm, manager } = await createActiveFirm(server);
  const { request } = foreignFirm.records;
  await manager.saveChange('raiseRequest', {
    id: request.id,
    itemId: firm.item.id,
    qty: 99,
  });
  assert.deepEqual((await foreignFirm.manager.fetchBody('/requests')).rows, [
    request,
  ]);
});
