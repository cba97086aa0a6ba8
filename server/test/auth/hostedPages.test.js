import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import withCookies from 'fetch-cookie';
import { createTestFirm, writeRows } from '../support/firm.js';
import { SignInBrowser, getIncorrectCode } from '../support/signIn.js';
import { startTestServer } from '../support/testServer.js';

let server;
let firm;
let email;
let browser;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  firm = await createTestFirm(server.pool);
  email = firm.engineer.email;
  browser = new SignInBrowser(server);
});
after(() => server.stop());

function assertAuthorized(page) {
  assert.ok(page.callbackUrl?.searchParams.has('code'), page.html);
}

function deactivateUser(user) {
  return writeRows(server.pool, firm.company.id, {
    users: [{ ...user, active: false }],
  });
}

/** Returns every response for `address`, without the parts that always vary. */
async function recordResponses(address) {
  const visitor = new SignInBrowser(server);
  await visitor.openSignIn();
  const pages = [await visitor.submitEmail(address)];
  for (let attempt = 0; attempt < 6; attempt += 1) {
    pages.push(await visitor.submitCode('00000000'));
  }
  for (let attempt = 0; attempt < 5; attempt += 1) {
    pages.push(await visitor.resendCode());
  }
  return pages.map(({ status, headers, html }) => ({
    status,
    headerNames: [...headers.keys()],
    html: html.replaceAll(address, '').replaceAll(visitor.interactionPath, ''),
  }));
}

test('the mail has the code in its subject, text and HTML', async () => {
  const code = await browser.requestCode(email);
  const { subject, text, html } = server.sentMail.find(
    ({ to }) => to === email,
  );
  for (const part of [subject, text, html]) {
    assert.ok(part.includes(code));
  }
});

test('a pasted email address and code sign in', async () => {
  await browser.openSignIn();
  await browser.submitEmail(` Eve <${email.toUpperCase()}> `);
  const code = await browser.waitForCode(email);
  assertAuthorized(
    await browser.submitCode(`${code.slice(0, 4)} ${code.slice(4)}\n`),
  );
});

test('known, unknown and deactivated addresses get the same responses', async () => {
  await deactivateUser(firm.stores);
  const expected = await recordResponses(email);
  assert.deepEqual(await recordResponses('unknown@example.test'), expected);
  assert.deepEqual(await recordResponses(firm.stores.email), expected);
});

test('unknown and deactivated addresses get no mail', async () => {
  await deactivateUser(firm.stores);
  const addresses = ['stranger@example.test', firm.stores.email];
  for (const address of addresses) {
    await recordResponses(address);
  }
  await browser.requestCode(email);
  assert.deepEqual(
    server.sentMail.filter(({ to }) => addresses.includes(to)),
    [],
  );
});

test('the fifth attempt can succeed', async () => {
  const code = await browser.requestCode(email);
  for (let attempt = 0; attempt < 4; attempt += 1) {
    const page = await browser.submitCode(getIncorrectCode(code));
    assert.match(page.html, /That code isn’t right/);
  }
  assertAuthorized(await browser.submitCode(code));
});

test('a malformed code uses no attempt', async () => {
  const code = await browser.requestCode(email);
  for (const malformed of ['', '1234567', '123456789', 'abcdefgh', '\0']) {
    const page = await browser.submitCode(malformed);
    assert.match(page.html, /Enter the 8 digits/);
  }
  assertAuthorized(await browser.submitCode(code));
});

test('a code expires after 10 minutes', async () => {
  const code = await browser.requestCode(email);
  await server.pool.query(
    "UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'",
  );
  assert.match((await browser.submitCode(code)).html, /That code has expired/);
});

test('a code works once', async () => {
  const code = await browser.requestCode(email);
  assertAuthorized(await browser.submitCode(code));
  assert.match((await browser.submitCode(code)).html, /This page has expired/);
});

test('a second submission succeeds when the first redirect was lost', async () => {
  const code = await browser.requestCode(email);
  // Another jar takes the first response, so `browser` never sees it.
  const firstTap = new SignInBrowser(server);
  firstTap.fetch = withCookies(fetch, await browser.cookieJar.clone());
  await firstTap.loadPage(`${browser.interactionPath}/code`, { code });
  assertAuthorized(await browser.submitCode(code));
});

test('a code works only in the browser that requested it', async () => {
  const code = await browser.requestCode(email);
  const otherBrowser = new SignInBrowser(server);
  await otherBrowser.requestCode(email);
  assert.equal((await otherBrowser.submitCode(code)).status, 422);
  assertAuthorized(await browser.submitCode(code));
});

test('a resent code replaces the previous one', async () => {
  const previousCode = await browser.requestCode(email);
  assert.match((await browser.resendCode()).html, /a new code is on its way/);
  const code = await browser.waitForCode(email);
  assert.equal((await browser.submitCode(previousCode)).status, 422);
  assertAuthorized(await browser.submitCode(code));
});

test('a code stops working when the email address is changed', async () => {
  const code = await browser.requestCode(email);
  await browser.submitEmail(firm.manager.email);
  assert.equal((await browser.submitCode(code)).status, 422);
});

test('a user deactivated after the mail was sent is denied', async () => {
  const code = await browser.requestCode(email);
  await deactivateUser(firm.engineer);
  const { callbackUrl } = await browser.submitCode(code);
  assert.equal(callbackUrl.searchParams.get('error'), 'access_denied');
});

test('an invalid email address is kept, escaped, beside its error', async () => {
  await browser.openSignIn();
  const page = await browser.submitEmail('"><b>eve');
  assert.equal(page.status, 422);
  assert.match(page.html, /value="&quot;&gt;&lt;b&gt;eve"/);
  assert.match(page.html, /Enter your work email address/);
});

test('an oversized form is refused', async () => {
  await browser.openSignIn();
  assert.equal((await browser.submitEmail('a'.repeat(10_000))).status, 413);
});

test('the code form redirects to the email form until a code is requested', async () => {
  await browser.openSignIn();
  assert.match((await browser.submitCode('12345678')).html, /name="email"/);
});
