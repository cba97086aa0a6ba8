import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { TABLES } from '@brimful/rules';
import {
  findUserByAccessToken,
  revokeUserSessions,
} from '../../src/auth/accessTokens.js';
import { createTestFirm, writeRows } from '../support/firm.js';
import {
  refreshOverHttp,
  revokeOverHttp,
  signInOverHttp,
} from '../support/signIn.js';
import { startTestServer } from '../support/testServer.js';
import { issueAccessToken } from '../support/tokens.js';

let server;
let firm;
let tokens;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  firm = await createTestFirm(server.pool);
  tokens = await signInOverHttp(server, firm.engineer.email);
});
after(() => server.stop());

const findUser = token => findUserByAccessToken(server.pool, token);

async function rotateToken(refreshToken) {
  const { status, body } = await refreshOverHttp(server.url, refreshToken);
  assert.equal(status, 200);
  assert.notEqual(body.refresh_token, refreshToken);
  return body.refresh_token;
}

async function assertRefreshRefused(refreshToken) {
  const { status, body } = await refreshOverHttp(server.url, refreshToken);
  assert.deepEqual([status, body.error], [400, 'invalid_grant']);
}

async function assertSignedOut({ accessToken, refreshToken }) {
  assert.equal(await findUser(accessToken), null);
  await assertRefreshRefused(refreshToken);
}

test('an access token resolves to rows with the fields of TABLES', async () => {
  const { user, company } = await findUser(tokens.accessToken);
  assert.deepEqual([user.id, company.id], [firm.engineer.id, firm.company.id]);
  assert.deepEqual(Object.keys(user), Object.keys(TABLES.users.fields));
  assert.deepEqual(Object.keys(company), Object.keys(TABLES.companies.fields));
});

test('an expired access token resolves to null', async () => {
  const token = await issueAccessToken(server.pool, firm.engineer.id, {
    expiresInSeconds: -1,
  });
  assert.equal(await findUser(token), null);
});

test('access and refresh tokens are not interchangeable', async () => {
  assert.equal(await findUser(tokens.refreshToken), null);
  await assertRefreshRefused(tokens.accessToken);
});

test('a refresh token works again after lost responses', async () => {
  await rotateToken(tokens.refreshToken);
  await rotateToken(tokens.refreshToken);
  const receivedToken = await rotateToken(tokens.refreshToken);
  await rotateToken(receivedToken);
});

test('a delayed duplicate request leaves the received successor valid', async () => {
  const receivedToken = await rotateToken(tokens.refreshToken);
  await rotateToken(tokens.refreshToken);
  await rotateToken(receivedToken);
});

test('reuse after a successor was used revokes the grant', async () => {
  const secondToken = await rotateToken(tokens.refreshToken);
  const thirdToken = await rotateToken(secondToken);
  await assertRefreshRefused(tokens.refreshToken);
  await assertSignedOut({ ...tokens, refreshToken: thirdToken });
});

test('using one successor invalidates its siblings', async () => {
  const siblingToken = await rotateToken(tokens.refreshToken);
  await rotateToken(await rotateToken(tokens.refreshToken));
  await assertRefreshRefused(siblingToken);
});

for (const tokenName of ['accessToken', 'refreshToken']) {
  test(`revoking the ${tokenName} invalidates both tokens`, async () => {
    await revokeOverHttp(server.url, tokens[tokenName]);
    await assertSignedOut(tokens);
  });
}

test('revocation leaves the same user signed in on another phone', async () => {
  const otherTokens = await signInOverHttp(server, firm.engineer.email);
  await revokeOverHttp(server.url, tokens.refreshToken);
  await rotateToken(otherTokens.refreshToken);
});

test('no token survives a revocation concurrent with refreshes', async () => {
  const [, ...refreshes] = await Promise.all([
    revokeOverHttp(server.url, tokens.refreshToken),
    ...Array.from({ length: 8 }, () =>
      refreshOverHttp(server.url, tokens.refreshToken),
    ),
  ]);
  for (const { status, body } of refreshes) {
    if (status === 200) {
      await assertSignedOut({
        accessToken: body.access_token,
        refreshToken: body.refresh_token,
      });
    } else {
      assert.equal(body.error, 'invalid_grant');
    }
  }
});

test('a deactivated user is refused by the API and at refresh', async () => {
  await writeRows(server.pool, firm.company.id, {
    users: [{ ...firm.engineer, active: false }],
  });
  await assertSignedOut(tokens);
});

test('revokeUserSessions signs out that user only', async () => {
  const managerTokens = await signInOverHttp(server, firm.manager.email);
  const { rows } = await server.pool.query(
    'SELECT auth_subject FROM users WHERE id = $1',
    [firm.engineer.id],
  );
  await revokeUserSessions(server.pool, rows[0].auth_subject);
  await assertSignedOut(tokens);
  await rotateToken(managerTokens.refreshToken);
});

test('a database failure at refresh is not a refusal', async context => {
  await server.pool.query('ALTER TABLE oauth_records RENAME TO unavailable');
  context.after(() =>
    server.pool.query('ALTER TABLE unavailable RENAME TO oauth_records'),
  );
  const { status, body } = await refreshOverHttp(
    server.url,
    tokens.refreshToken,
  );
  assert.deepEqual([status, body.error], [500, 'server_error']);
});
