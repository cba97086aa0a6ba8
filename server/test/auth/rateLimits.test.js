import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import {
  RATE_LIMITS,
  RateLimitError,
  countCodeRequest,
  uncountCodeRequest,
} from '../../src/auth/rateLimits.js';
import { createTestFirm } from '../support/firm.js';
import { SignInBrowser, signInOverHttp } from '../support/signIn.js';
import { startTestServer } from '../support/testServer.js';

const OFFICE_IP = '192.0.2.1';
const OTHER_IP = '192.0.2.2';

let server;
let firm;

before(async () => {
  server = await startTestServer({ trustProxy: 'loopback' });
  firm = await createTestFirm(server.pool);
});
beforeEach(() => server.pool.query('DELETE FROM rate_limits'));
after(() => server.stop());

/** Requests `count` codes as a client at `ip`, and returns the last page. */
async function requestCodes(ip, count, email = firm.engineer.email) {
  const browser = new SignInBrowser(server, { 'x-forwarded-for': ip });
  let page = await browser.openSignIn();
  for (let index = 0; index < count; index += 1) {
    page = await browser.submitEmail(email);
  }
  return page;
}

function setHitCount(name, hitCount) {
  return server.pool.query(
    'UPDATE rate_limits SET hit_count = $2 WHERE name = $1',
    [name, hitCount],
  );
}

test('the sixth unused code is refused, with the time to wait', async () => {
  assert.equal((await requestCodes(OFFICE_IP, 5)).status, 200);
  const page = await requestCodes(OFFICE_IP, 1);
  assert.equal(page.status, 429);
  assert.match(page.html, /Try again in \d+ minutes/);
  assert.ok(Number(page.headers.get('retry-after')) > 0);
});

test('the limit ends after 15 minutes', async () => {
  await requestCodes(OFFICE_IP, 6);
  await server.pool.query(
    "UPDATE rate_limits SET expires_at = expires_at - interval '15 minutes'",
  );
  assert.equal((await requestCodes(OFFICE_IP, 5)).status, 200);
});

test('one network cannot lock a user out on another', async () => {
  await requestCodes(OTHER_IP, RATE_LIMITS.codesPerEmail + 1);
  assert.equal((await requestCodes(OFFICE_IP, 1)).status, 200);
});

test('a limited user does not limit a colleague on the same network', async () => {
  await requestCodes(OFFICE_IP, 6);
  assert.equal(
    (await requestCodes(OFFICE_IP, 1, firm.stores.email)).status,
    200,
  );
});

test('codes for one email address are limited across networks', async () => {
  for (const host of [10, 11, 12, 13]) {
    assert.equal((await requestCodes(`192.0.2.${host}`, 5)).status, 200);
  }
  assert.equal((await requestCodes(OTHER_IP, 1)).status, 429);
});

test('an IPv6 /64 is one network', async () => {
  await requestCodes('2001:db8:0:1::1', 5);
  assert.equal((await requestCodes('2001:db8:0:1:ffff::2', 1)).status, 429);
  assert.equal((await requestCodes('2001:db8:0:2::1', 1)).status, 200);
});

test('an IPv4-mapped address is its IPv4 network', async () => {
  await requestCodes(`::ffff:${OFFICE_IP}`, 5);
  assert.equal((await requestCodes(OFFICE_IP, 1)).status, 429);
  assert.equal((await requestCodes(`::ffff:${OTHER_IP}`, 1)).status, 200);
});

test('successful sign-ins are not limited', async () => {
  for (let count = 0; count < 7; count += 1) {
    await assert.doesNotReject(signInOverHttp(server, firm.manager.email));
  }
});

test('only unused codes count towards the limit of a network', async () => {
  const [first, second, third] = [firm.engineer, firm.stores, firm.manager].map(
    ({ email }) => ({ email, ip: OFFICE_IP }),
  );
  await countCodeRequest(server.pool, first);
  await setHitCount('codesPerNetwork', RATE_LIMITS.codesPerNetwork);
  await uncountCodeRequest(server.pool, first);
  await countCodeRequest(server.pool, second);
  await assert.rejects(countCodeRequest(server.pool, third), RateLimitError);
});

test('authorization requests are limited per network', async () => {
  const browser = new SignInBrowser(server);
  await browser.openSignIn();
  await setHitCount(
    'authorizationsPerNetwork',
    RATE_LIMITS.authorizationsPerNetwork,
  );
  const page = await browser.openSignIn();
  assert.equal(page.status, 429);
  assert.match(page.html, /Too many sign-ins/);
});
