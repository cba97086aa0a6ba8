import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import withCookies from 'fetch-cookie';
import * as oauth from 'openid-client';
import { createTestFirm } from '../support/firm.js';
import {
  REDIRECT_URI,
  SignInBrowser,
  discoverServer,
  exchangeCode,
  refreshOverHttp,
  signInOverHttp,
} from '../support/signIn.js';
import { startTestServer } from '../support/testServer.js';

let server;
let firm;
let browser;

before(async () => {
  server = await startTestServer();
  firm = await createTestFirm(server.pool);
});
beforeEach(() => {
  browser = new SignInBrowser(server);
});
after(() => server.stop());

async function authorizeUser(user, overrides) {
  const code = await browser.requestCode(user.email, overrides);
  const { callbackUrl } = await browser.submitCode(code);
  return callbackUrl;
}

async function createExchangeFields(user) {
  const callbackUrl = await authorizeUser(user);
  return {
    code: callbackUrl.searchParams.get('code'),
    code_verifier: browser.codeVerifier,
  };
}

test('openid-client signs in, refreshes and revokes', async () => {
  const config = await discoverServer(server.url);
  const state = oauth.randomState();
  const callbackUrl = await authorizeUser(firm.engineer, {
    state,
    prompt: 'login',
  });
  assert.ok(callbackUrl.href.startsWith(`${REDIRECT_URI}?`));

  const tokens = await oauth.authorizationCodeGrant(config, callbackUrl, {
    pkceCodeVerifier: browser.codeVerifier,
    expectedState: state,
  });
  const refreshed = await oauth.refreshTokenGrant(config, tokens.refresh_token);
  const response = await oauth.fetchProtectedResource(
    config,
    refreshed.access_token,
    new URL('/me', server.url),
    'GET',
  );
  assert.equal((await response.json()).id, firm.engineer.id);

  await oauth.tokenRevocation(config, refreshed.refresh_token);
  await assert.rejects(
    oauth.refreshTokenGrant(config, refreshed.refresh_token),
    { error: 'invalid_grant' },
  );
});

test('tokens are short enough for the keychain, and there is no ID token', async () => {
  const { body } = await exchangeCode(
    server.url,
    await createExchangeFields(firm.engineer),
  );
  assert.match(body.access_token, /^[\w-]{43}$/);
  assert.match(body.refresh_token, /^[\w-]{43}$/);
  assert.equal(body.id_token, undefined);
});

const REDIRECTED_ERRORS = [
  [{ code_challenge: null, code_challenge_method: null }, 'invalid_request'],
  [{ code_challenge_method: 'plain' }, 'invalid_request'],
  [{ response_type: 'none' }, 'unsupported_response_type'],
  [{ response_type: 'token' }, 'invalid_request'],
  [{ scope: 'openid stock' }, 'invalid_scope'],
  [{ prompt: 'none' }, 'login_required'],
];
for (const [overrides, expectedError] of REDIRECTED_ERRORS) {
  test(`${JSON.stringify(overrides)} gives ${expectedError}`, async () => {
    const { callbackUrl } = await browser.openSignIn(overrides);
    assert.ok(
      callbackUrl.href.includes(`error=${expectedError}`),
      callbackUrl.href,
    );
  });
}

const UNREGISTERED_PARAMETERS = [
  { client_id: 'another-app' },
  { client_id: '\0' },
  { redirect_uri: `${REDIRECT_URI}/extra` },
  { redirect_uri: `${REDIRECT_URI}?extra=1` },
  { redirect_uri: 'com.brimful.app://signed-in' },
  { redirect_uri: 'http://127.0.0.1:5173/signed-in.html' },
];
for (const overrides of UNREGISTERED_PARAMETERS) {
  test(`${JSON.stringify(overrides)} gives an error page and no redirect`, async () => {
    const page = await browser.openSignIn(overrides);
    assert.equal(page.status, 400);
    assert.equal(page.callbackUrl, null);
    assert.match(page.html, /We can’t sign you in from here/);
  });
}

test('a state that contains NUL is returned unchanged', async () => {
  const callbackUrl = await authorizeUser(firm.engineer, { state: 'a\0b' });
  assert.equal(callbackUrl.searchParams.get('state'), 'a\0b');
});

test('an authorization code needs its own PKCE verifier', async () => {
  const fields = await createExchangeFields(firm.engineer);
  const { body } = await exchangeCode(server.url, {
    ...fields,
    code_verifier: oauth.randomPKCECodeVerifier(),
  });
  assert.equal(body.error, 'invalid_grant');
});

test('replaying an authorization code revokes its tokens', async () => {
  const fields = await createExchangeFields(firm.engineer);
  const first = await exchangeCode(server.url, fields);
  const replay = await exchangeCode(server.url, fields);
  const refresh = await refreshOverHttp(server.url, first.body.refresh_token);
  assert.equal(replay.body.error, 'invalid_grant');
  assert.equal(refresh.body.error, 'invalid_grant');
});

test('a finished sign-in cannot be repeated with its earlier cookies', async () => {
  const mailedCode = await browser.requestCode(firm.engineer.email);
  const earlierCookies = await browser.cookieJar.clone();
  const { callbackUrl } = await browser.submitCode(mailedCode);
  await exchangeCode(server.url, {
    code: callbackUrl.searchParams.get('code'),
    code_verifier: browser.codeVerifier,
  });

  browser.fetch = withCookies(fetch, earlierCookies);
  const page = await browser.submitCode(mailedCode);
  assert.match(page.html, /This page has expired/);
});

test('concurrent exchanges of one code succeed at most once', async () => {
  const fields = await createExchangeFields(firm.engineer);
  const responses = await Promise.all(
    Array.from({ length: 8 }, () => exchangeCode(server.url, fields)),
  );
  const refusals = responses.filter(
    ({ body }) => body.error === 'invalid_grant',
  );
  assert.ok(refusals.length >= 7);
});

test('a shared browser signs in the next user, not the previous one', async () => {
  await authorizeUser(firm.manager);
  const { body } = await exchangeCode(
    server.url,
    await createExchangeFields(firm.stores),
  );
  const response = await fetch(`${server.url}/me`, {
    headers: { authorization: `Bearer ${body.access_token}` },
  });
  assert.equal((await response.json()).id, firm.stores.id);
});

test('the database holds no token in plain text', async () => {
  const tokens = await signInOverHttp(server, firm.engineer.email);
  const { rows } = await server.pool.query('SELECT * FROM oauth_records');
  const storedText = JSON.stringify(rows);
  assert.ok(!storedText.includes(tokens.accessToken));
  assert.ok(!storedText.includes(tokens.refreshToken));
});
