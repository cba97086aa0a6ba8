import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@brimful/rules';
import { writeRows } from '../../server/test/support/firm.js';
import {
  getButton,
  getTab,
  openTab,
  requestPull,
  tapButton,
  waitForEmptyQueue,
} from '../support/browser/actions.js';
import { expect, test } from '../support/browser/fixtures.js';
import {
  bookToolIn,
  bookToolOut,
  getToolCard,
  handToolOver,
  openToolSection,
} from '../support/browser/toolActions.js';

/** Runs in the page. Records each call that could store data in the browser. */
function recordStorageWrites() {
  window.storageWrites = [];
  const methods = [
    [Storage.prototype, 'setItem'],
    [Storage.prototype, 'removeItem'],
    [Storage.prototype, 'clear'],
    [IDBObjectStore.prototype, 'add'],
    [IDBObjectStore.prototype, 'put'],
    [IDBObjectStore.prototype, 'delete'],
    [IDBObjectStore.prototype, 'clear'],
    [CacheStorage.prototype, 'open'],
    [StorageManager.prototype, 'getDirectory'],
  ];
  for (const [prototype, name] of methods) {
    const method = prototype[name];
    prototype[name] = function recordCall(...args) {
      window.storageWrites.push(`${name} ${args[0]}`);
      return method.apply(this, args);
    };
  }
}

async function listTablesWithRows(pool) {
  const { rows: tables } = await pool.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`,
  );
  const tableNames = [];
  for (const { tablename } of tables) {
    const { rowCount } = await pool.query(`SELECT FROM "${tablename}" LIMIT 1`);
    if (rowCount > 0) {
      tableNames.push(tablename);
    }
  }
  return tableNames;
}

test('Acceptance check 1: Demo mode', async ({ openPhone, backend }) => {
  const initialTables = await listTablesWithRows(backend.pool);
  const page = await openPhone();
  const apiRequestUrls = [];
  page.context().on('request', request => {
    if (!request.url().startsWith(`${backend.previewUrl}/`)) {
      apiRequestUrls.push(request.url());
    }
  });
  // Launches again as a fresh install, so that the launch is observed too.
  await page.evaluate(() => localStorage.clear());
  await page.addInitScript(recordStorageWrites);
  await page.reload();

  await tapButton(page, 'Try the demo');
  await expect(getTab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByText('Demo', { exact: true })).toBeVisible();
  await bookToolOut(page, '18V Combi Drill');
  await openToolSection(page, 'Mine');
  await expect(getToolCard(page, '18V Combi Drill')).toBeVisible();
  await waitForEmptyQueue(page);
  await openTab(page, 'More');
  await tapButton(page, 'Exit demo');
  await expect(getButton(page, 'Try the demo')).toBeVisible();

  expect(apiRequestUrls).toEqual([]);
  expect(await page.evaluate(() => window.storageWrites)).toEqual([]);
  expect(await page.context().cookies()).toEqual([]);
  expect(await listTablesWithRows(backend.pool)).toEqual(initialTables);
});

test('Acceptance check 5: Tool returned faulty', async ({
  openPhone,
  backend,
  firm,
}) => {
  const page = await openPhone(firm.engineer);
  await bookToolOut(page, firm.tool.name);
  await bookToolIn(page, firm.tool.name, 'Chuck slipping');

  await openToolSection(page, 'Out of service');
  await expect(getToolCard(page, firm.tool.name)).toContainText(
    'Chuck slipping',
  );
  await waitForEmptyQueue(page);
  const { rows } = await backend.pool.query(
    'SELECT status, fault FROM tools WHERE id = $1',
    [firm.tool.id],
  );
  expect(rows).toEqual([{ status: 'out_of_service', fault: 'Chuck slipping' }]);
});

test('Acceptance check 6: Double booking', async ({
  openPhone,
  backend,
  firm,
}) => {
  const toolName = firm.tool.name;
  const firstPage = await openPhone(firm.engineer);
  const secondPage = await openPhone(firm.otherEngineer);
  // Otherwise a poll could tell the second phone before it books.
  await secondPage.route('**/sync*', route => route.abort());
  await bookToolOut(firstPage, toolName);
  await waitForEmptyQueue(firstPage);
  await bookToolOut(secondPage, toolName);

  await expect(secondPage.getByRole('dialog')).toContainText(
    'Already booked out',
  );
  expect(await secondPage.getByText('Booked out to you').count()).toBe(0);
  await tapButton(secondPage, 'OK');
  await openToolSection(secondPage, 'Mine');
  await expect(secondPage.getByText('You have no tools out')).toBeVisible();
  const { rows } = await backend.pool.query('SELECT user_id FROM tool_loans');
  expect(rows).toEqual([{ user_id: firm.engineer.id }]);
});

test('a tool that is handed over shows as the colleague’s', async ({
  openPhone,
  firm,
}) => {
  const page = await openPhone(firm.engineer);
  await bookToolOut(page, firm.tool.name);
  await handToolOver(page, firm.tool.name, firm.otherEngineer.displayName);
  await waitForEmptyQueue(page);

  const colleaguePage = await openPhone(firm.otherEngineer);
  await openToolSection(colleaguePage, 'Mine');
  await expect(getToolCard(colleaguePage, firm.tool.name)).toBeVisible();
});

test('a flag added while Clear flag is open is not cleared', async ({
  openPhone,
  backend,
  firm,
}) => {
  const writeFlag = attentionNote =>
    writeRows(backend.pool, firm.company.id, {
      tools: [{ ...firm.tool, attentionNote }],
    });
  await writeFlag('Worn chuck');
  const page = await openPhone(firm.manager);
  await openToolSection(page, 'Available');
  await getToolCard(page, firm.tool.name).click();
  await tapButton(page, /^Clear flag/);
  await writeFlag('Worn chuck\nBare wire');
  await requestPull(page);
  await page.getByText('Bare wire').last().waitFor();

  await tapButton(page, 'Clear flag');
  await expect(page.getByRole('dialog')).toContainText('flagged again');
});

test('a tool’s older history is paged from the server', async ({
  openPhone,
  backend,
  firm,
}) => {
  const toolEvents = Array.from({ length: 51 }, (_, index) => ({
    id: randomUUID(),
    toolId: firm.tool.id,
    kind: 'flag',
    userId: firm.engineer.id,
    at: new Date(Date.now() - (60 + index) * DAY_MS).toISOString(),
    note: `Old flag ${index + 1}`,
    toUserId: null,
  }));
  await writeRows(backend.pool, firm.company.id, { toolEvents });
  const page = await openPhone(firm.engineer);
  await page.setViewportSize({ width: 390, height: 1600 });
  await openToolSection(page, 'Available');
  await getToolCard(page, firm.tool.name).click();
  await expect(page.getByText('Old flag 50')).toBeAttached();

  await tapButton(page, 'Show older entries');
  await expect(page.getByText('Old flag 51')).toBeAttached();
});
