import { DAY_MS } from '@brimful/rules';
import {
  createUserClient,
  createVanChange,
} from '../../server/test/support/apiClient.js';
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
  getReorderLine,
  markSelectionOrdered,
  openManageSection,
} from '../support/browser/manageActions.js';
import { recordPartUse } from '../support/browser/vanActions.js';

test('Acceptance check 4: Automatic reorder', async ({
  openPhone,
  sampleLogins,
}) => {
  const itemName = '15mm Isolating Valve'; // 4 of 6, with no open reorder.
  const engineerPage = await openPhone(sampleLogins.engineer);
  await recordPartUse(engineerPage, { itemName, jobRef: 'J-1042' });
  await waitForEmptyQueue(engineerPage);

  const managerPage = await openPhone(sampleLogins.manager);
  await tapButton(managerPage, 'Manage');
  await expect(getReorderLine(managerPage, itemName)).toContainText('Needed 3');
});

test('a use after the list is shared is not marked as ordered', async ({
  openPhone,
  firm,
  backend,
}) => {
  const engineer = await createUserClient(backend, firm.engineer);
  const recordUse = qty =>
    engineer.fetchBody(createVanChange(firm, 'use', qty, { jobRef: 'J-1042' }));
  await recordUse(3);

  const managerPage = await openPhone(firm.manager);
  await tapButton(managerPage, 'Reorder list');
  await tapButton(managerPage, 'Share');
  const shareSheet = managerPage.getByRole('dialog');
  await expect(shareSheet).toContainText('3 × 15mm Elbow (ELB-15)');
  await tapButton(shareSheet, 'Share');

  await recordUse(1);
  await requestPull(managerPage);
  const line = getReorderLine(managerPage, firm.item.name);
  await expect(line).toContainText('Needed 4');
  await markSelectionOrdered(managerPage);
  await waitForEmptyQueue(managerPage);

  await expect(line).toContainText('On order 3 · To order 1');
  const { rows } = await backend.pool.query(
    "SELECT qty_ordered FROM reorders WHERE status = 'ordered'",
  );
  expect(rows).toEqual([{ qty_ordered: 3 }]);
});

test('a van that a manager sets up reaches its new driver', async ({
  openPhone,
  firm,
}) => {
  const managerPage = await openPhone(firm.manager);
  await openManageSection(managerPage, 'Fleet');
  await tapButton(managerPage, `Set up: ${firm.otherVan.reg}`);
  await tapButton(managerPage, 'Add item');
  await managerPage.getByText(firm.otherItem.name).click();
  await managerPage.getByRole('textbox', { name: 'Full level' }).fill('4');
  await tapButton(managerPage, 'Save');
  await openTab(managerPage, 'Drivers and loading');
  await tapButton(managerPage, 'Add a driver');
  await managerPage
    .getByRole('radio', { name: firm.engineer.displayName })
    .click();
  await getButton(
    managerPage,
    `Remove driver: ${firm.engineer.displayName}`,
  ).waitFor();
  await waitForEmptyQueue(managerPage);

  const engineerPage = await openPhone(firm.engineer);
  await tapButton(engineerPage, 'Check van');
  await expect(
    engineerPage.getByRole('checkbox', { name: firm.otherItem.name }),
  ).toBeVisible();
});

test('a Home tile opens its section every time', async ({
  openPhone,
  firm,
}) => {
  const page = await openPhone(firm.engineer);
  await tapButton(page, 'Use a part');
  await openTab(page, 'History');
  await openTab(page, 'Home');
  await tapButton(page, 'Use a part');
  await expect(getTab(page, 'Box')).toHaveAttribute('aria-selected', 'true');
});

test('search finds a job that is too old to be on the phone', async ({
  openPhone,
  firm,
  backend,
}) => {
  const oldJob = {
    jobKey: 'MILL 7',
    jobRef: 'Mill 7',
    parts: [{ itemId: firm.decimalItem.id, qty: 2.5 }],
    lastUsedAt: new Date(Date.now() - 200 * DAY_MS).toISOString(),
  };
  await writeRows(backend.pool, firm.company.id, { jobs: [oldJob] });
  const page = await openPhone(firm.manager);
  await tapButton(page, 'Parts by job');
  await page.getByRole('searchbox').fill('mill  7');
  await expect(getButton(page, /^Mill 7/)).toContainText(
    '2.5 m of 15mm Copper Pipe',
  );
});
