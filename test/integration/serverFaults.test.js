import assert from 'node:assert/strict';
import { after, afterEach, beforeEach, test } from 'node:test';
import { createCompanyKey } from '../../server/src/desk/companyKeys.js';
import { ApiClient } from '../../server/test/support/apiClient.js';
import {
  assertClientInSync,
  holdCompanyLock,
} from '../../server/test/support/companyState.js';
import { readCsvColumns } from '../../server/test/support/deskFirm.js';
import {
  SignInBrowser,
  signInOverHttp,
} from '../../server/test/support/signIn.js';
import { waitUntil } from '../../server/test/support/waitUntil.js';
import { WriteLoad } from '../support/cluster/WriteLoad.js';
import { startCluster } from '../support/cluster/startCluster.js';

const RETRYABLE_FAILURE_KINDS = ['no response', 503];
// More than a server has database connections.
const STALLED_MAIL_COUNT = 12;
const READ_COUNT = 10;

const cluster = await startCluster();
const { sentMail, smtpProxy } = cluster;
after(cluster.stop);

let load;
beforeEach(async () => {
  load = new WriteLoad(cluster);
  await load.start();
});
afterEach(() => load.stop());

async function assertEachWriteSavedOnce() {
  await load.stop();
  assert.deepEqual(await load.fetchStoredTotals(), load.listExpectedTotals());
  assert.deepEqual(
    [...load.failureKinds].filter(
      kind => !RETRYABLE_FAILURE_KINDS.includes(kind),
    ),
    [],
  );
}

for (const statement of ['INSERT', 'COMMIT']) {
  test(`killing a server during ${statement} loses and doubles nothing`, async context => {
    const killedServer = await cluster.interruptWrite(statement, server =>
      server.kill(),
    );
    context.after(() => killedServer.start(cluster.databaseUrl));

    await assertEachWriteSavedOnce();
    assert.ok(load.failureKinds.has('no response'));
  });

  test(`cutting a server's connections during ${statement} loses and doubles nothing`, async () => {
    const { url } = await cluster.interruptWrite(
      statement,
      cluster.terminateConnections,
    );

    await assertEachWriteSavedOnce();
    assert.ok(load.failureKinds.has(503));
    assert.deepEqual(await new ApiClient(url).fetchBody('/health'), {
      status: 'ok',
    });
  });
}

test('writes carry on while the mail server stalls, and its codes then work', async context => {
  const url = cluster.getNextUrl();
  const signIns = load.companies
    .flatMap(({ firm }) => [firm.engineer, firm.stores, firm.manager])
    .map(({ email }) => ({
      email,
      browser: new SignInBrowser({ url, sentMail }),
    }));
  await Promise.all(signIns.map(({ browser }) => browser.openSignIn()));
  // The stall is kept short, because the mailer gives up after its timeout.
  smtpProxy.stallConnections();
  context.after(smtpProxy.resumeConnections);
  await Promise.all(
    signIns.map(({ email, browser }) => browser.submitEmail(email)),
  );
  await waitUntil(() => smtpProxy.getStalledCount() === STALLED_MAIL_COUNT);
  await load.stop();
  smtpProxy.resumeConnections();

  await assertEachWriteSavedOnce();
  for (const { email, browser } of signIns) {
    const { callbackUrl } = await browser.submitCode(
      await browser.waitForCode(email),
    );
    assert.ok(callbackUrl.searchParams.has('code'));
  }
});

test("one company's lock stalls neither the others nor sign-in", async () => {
  const [{ firm }] = load.companies;
  const lock = await holdCompanyLock(cluster.databaseUrl, firm.company.id);
  try {
    await lock.waitForBlockedWriter();
    await load.waitForMoreWrites();
    await signInOverHttp(
      { url: cluster.getNextUrl(), sentMail },
      firm.manager.email,
    );
  } finally {
    await lock.release();
  }
  await assertEachWriteSavedOnce();
});

test('a desk system that follows its cursor during writes reads each movement once', async () => {
  const [{ firm, acknowledgedIds }] = load.companies;
  const { key } = await createCompanyKey(cluster.pool, firm.company.id);
  const sourceIds = [];
  let cursor = 0;
  async function readNewMovements() {
    const { body, headers } = await new ApiClient(
      cluster.getNextUrl(),
      key,
    ).sendRequest({ path: `/desk/exports/movements?after=${cursor}` });
    sourceIds.push(...readCsvColumns(body, ['Source ID']).flat());
    cursor = headers.get('brimful-cursor');
  }

  for (let count = 0; count < READ_COUNT; count += 1) {
    await readNewMovements();
  }
  await load.stop();
  await readNewMovements();
  assert.deepEqual(sourceIds.toSorted(), acknowledgedIds.toSorted());
});

test('a client that pulls from both servers during writes misses no row', async () => {
  const [{ firm, tokens }] = load.companies;
  const client = new ApiClient(cluster.getNextUrl(), tokens[0]);
  for (let count = 0; count < READ_COUNT; count += 1) {
    client.url = cluster.getNextUrl();
    await client.pullPage();
  }
  await load.stop();
  await client.pullAllPages();
  await assertClientInSync(cluster.pool, firm, firm.engineer, client);
});
