import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { setUserActive } from '../../src/desk/users.js';
import { createUserClient } from '../support/apiClient.js';
import { createDeskFirm } from '../support/deskFirm.js';
import { startTestServer } from '../support/testServer.js';

let server;
let firm;
let phone;

before(async () => {
  server = await startTestServer();
});
after(() => server.stop());
beforeEach(async () => {
  firm = await createDeskFirm(server.pool);
  phone = await createUserClient(server, firm.engineer);
});

function importEngineerValue(heading, value, options) {
  return firm.importFile(
    'users',
    [`Email,${heading}`, `${firm.engineer.email.toUpperCase()},${value}`],
    options,
  );
}

async function fetchProfileStatus() {
  return (await phone.sendRequest({ path: '/me' })).status;
}

test('a new user is named from first and last names', async () => {
  await firm.importFile('users', [
    'E-mail,First Name,Surname,Role,Van',
    'New@Example.test,Nia,Novak,Engineer,ab12cde',
  ]);
  const { role, vanId } = await firm.fetchRow('users', {
    displayName: 'Nia Novak',
  });
  assert.deepEqual({ role, vanId }, { role: 'engineer', vanId: firm.van.id });
});

test("another company's file cannot touch a user", async () => {
  const otherFirm = await createDeskFirm(server.pool);
  const { problems } = await otherFirm.captureRefusal('users', [
    'Email,Active',
    `${firm.engineer.email},no`,
  ]);
  assert.match(problems[0].message, /belongs to another company/);
  assert.equal(await fetchProfileStatus(), 200);
});

test('a changed van reaches the phone', async () => {
  await phone.pullAllPages();
  await importEngineerValue('Van', firm.otherVan.reg);
  await phone.pullAllPages();
  assert.equal(
    phone.rows.get('users', firm.engineer.id).vanId,
    firm.otherVan.id,
  );
});

test('a change to stores reaches the phone, without the van', async () => {
  await phone.pullAllPages();
  await importEngineerValue('Role', 'Stores');
  await phone.pullAllPages();
  const { role, vanId } = phone.rows.get('users', firm.engineer.id);
  assert.deepEqual({ role, vanId }, { role: 'stores', vanId: null });
});

test('a blank van keeps the van', async () => {
  await importEngineerValue('Van', '');
  assert.equal((await phone.fetchBody('/me')).vanId, firm.van.id);
});

test('"none" takes the van away', async () => {
  await importEngineerValue('Van', 'None');
  assert.equal((await phone.fetchBody('/me')).vanId, null);
});

test('a session ended by deactivation stays ended after reactivation', async () => {
  await setUserActive(server.pool, firm.engineer.email, false);
  await setUserActive(server.pool, firm.engineer.email, true);
  assert.equal(await fetchProfileStatus(), 401);
});

test('Active "no" ends sessions as deactivation does', async () => {
  await importEngineerValue('Active', 'no');
  await importEngineerValue('Active', 'yes');
  assert.equal(await fetchProfileStatus(), 401);
});

test('a dry run signs nobody out', async () => {
  await importEngineerValue('Active', 'no', { dryRun: true });
  assert.equal(await fetchProfileStatus(), 200);
});

test('a file with no Active column does not reactivate a leaver', async () => {
  await setUserActive(server.pool, firm.engineer.email, false);
  await importEngineerValue('Name', 'Eve Evans');
  assert.equal(
    (await firm.fetchRow('users', { id: firm.engineer.id })).active,
    false,
  );
});

test("a leaver's history keeps their name", async () => {
  await firm.recordVanEvent('use', 1, { jobRef: 'J-1' });
  await setUserActive(server.pool, firm.engineer.email, false);
  assert.deepEqual(await firm.exportColumns('movements', ['By']), [
    ['Eve Engineer'],
  ]);
});

test('an address pasted from a mail program is stored as sign-in reads it', async () => {
  await firm.importFile('users', [
    'Email,Name,Role',
    'Pat O’Neill <Pat.O’Neill@example.test>,Pat,stores',
  ]);
  const emails = await firm.exportColumns('users', ['Email']);
  assert.ok(emails.flat().includes("pat.o'neill@example.test"));
});
