import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { SignInBrowser } from '../support/signIn.js';
import { startTestServer } from '../support/testServer.js';

const EMAIL = 'eve@example.test';

let server;
let browser;
let emailPage;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  browser = new SignInBrowser(server);
  emailPage = await browser.openSignIn();
});
after(() => server.stop());

test('a form without the cookie is refused', async () => {
  const page = await new SignInBrowser(server).loadPage(
    browser.interactionPath,
    { email: EMAIL },
  );
  assert.equal(page.status, 400);
  assert.match(page.html, /This page has expired/);
});

test("a form for another browser's interaction is refused", async () => {
  const otherBrowser = new SignInBrowser(server);
  await otherBrowser.openSignIn();
  const page = await otherBrowser.loadPage(browser.interactionPath, {
    email: EMAIL,
  });
  assert.equal(page.status, 400);
});

for (const origin of ['https://other.example', 'null']) {
  test(`a form with the origin ${origin} is refused`, async () => {
    browser.headers.origin = origin;
    assert.equal((await browser.submitEmail(EMAIL)).status, 403);
  });
}

test("a form with the server's origin is accepted", async () => {
  browser.headers.origin = server.url;
  assert.equal((await browser.submitEmail(EMAIL)).status, 200);
});

test('the page allows no scripts, framing or caching', () => {
  const policy = emailPage.headers.get('content-security-policy');
  assert.match(policy, /default-src 'none'/);
  assert.doesNotMatch(policy, /script-src/);
  assert.match(policy, /frame-ancestors 'none'/);
  assert.equal(emailPage.headers.get('cache-control'), 'no-store');
});

test("form-action allows the redirect to the app's scheme", () => {
  assert.match(
    emailPage.headers.get('content-security-policy'),
    /form-action 'self' com\.brimful\.app:;/,
  );
});

test('the token endpoint refuses an unregistered origin', async () => {
  const response = await fetch(`${server.url}/oauth/token`, {
    method: 'POST',
    headers: { origin: 'https://other.example' },
    body: new URLSearchParams({
      client_id: 'brimful-app',
      grant_type: 'refresh_token',
      refresh_token: 'unknown',
    }),
  });
  assert.equal(response.status, 400);
  assert.equal(response.headers.get('access-control-allow-origin'), null);
});
