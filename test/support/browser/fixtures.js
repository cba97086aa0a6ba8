import { expect, test as baseTest } from '@playwright/test';
import { startDevBackend } from '../../../dev/backend.js';
import { servePreviewBuild } from '../../../dev/preview/server.js';
import { seedDevDatabase } from '../../../dev/seed.js';
import { TEST_LOGINS } from '../../../dev/testLogins.js';
import { createTestDatabase } from '../../../server/test/support/database.js';
import { createTestFirm } from '../../../server/test/support/firm.js';
import { setSwitches } from '../previewControls.js';
import { getTab, signIn } from './actions.js';
import { PREVIEW_BUILD_DIRECTORY } from './globalSetup.js';

export { expect };

/** One statement, so that foreign keys are checked only when every table is empty. */
async function deleteAllRows(pool) {
  const { rows } = await pool.query(
    `SELECT tablename FROM pg_tables
     WHERE schemaname = 'public' AND tablename <> 'migrations'`,
  );
  const deletions = rows.map(
    ({ tablename }) => `"deleted_${tablename}" AS (DELETE FROM "${tablename}")`,
  );
  await pool.query(`WITH ${deletions.join(', ')} SELECT`);
}

export const test = baseTest.extend({
  /** Creating and migrating a database is slow, so a worker's tests share one. */
  database: [
    async ({}, provide) => {
      const database = await createTestDatabase();
      await provide(database);
      await database.drop();
    },
    { scope: 'worker' },
  ],

  /** This test's own server, mailbox and preview, on an empty database. */
  async backend({ database: { databaseUrl, pool } }, provide) {
    await deleteAllRows(pool);
    const preview = await servePreviewBuild({
      outputDirectory: PREVIEW_BUILD_DIRECTORY,
      serverUrl: () => backend.url,
      getLatestMail: () => backend.mailbox.getLatestMail(),
    });
    const backend = await startDevBackend({
      databaseUrl,
      previewOrigins: [preview.url],
    });
    await provide({ ...backend, databaseUrl, previewUrl: preview.url });
    await preview.stop();
    await backend.stop();
  },

  /** A small company with known figures: see createTestFirm. */
  async firm({ backend }, provide) {
    await provide(
      await createTestFirm(backend.pool, { name: 'Test Plumbing' }),
    );
  },

  /** Seeds the sample firm. Its logins are keyed by the part before the @. */
  async sampleLogins({ backend }, provide) {
    await seedDevDatabase(backend.pool);
    await provide(
      Object.fromEntries(
        TEST_LOGINS.map(login => [login.email.split('@')[0], login]),
      ),
    );
  },

  /**
   * `openPhone(user?, switches?)` resolves to the page of a new device, signed in
   * as `user` if one is given. An uncaught error on any page fails the test.
   */
  async openPhone({ browser, backend }, provide) {
    const contexts = [];
    const pageErrors = [];
    await provide(async (user, switches) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error));
      await page.goto(backend.previewUrl);
      await setSwitches(page, {
        biometrics: 'none',
        cameraPermission: 'granted',
        ...switches,
      });
      if (user) {
        await signIn(page, backend, user);
        await getTab(page, 'More').waitFor();
      }
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
