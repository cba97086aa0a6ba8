import { DAY_MS } from '@brimful/rules';
import { createDeskFirm } from '../../server/test/support/deskFirm.js';
import {
  getButton,
  getQueueBadge,
  openTab,
  requestPull,
  tapButton,
  waitForEmptyQueue,
} from '../support/browser/actions.js';
import { expect, test } from '../support/browser/fixtures.js';
import {
  ELBOW,
  ENGINEER,
  ENGINEER_WITHOUT_LOADING,
  MANAGER,
  VALVE,
  importVanFirm,
} from '../support/browser/importVanFirm.js';
import {
  markLineOrdered,
  openManageSection,
} from '../support/browser/manageActions.js';
import {
  getBoxRow,
  getHistoryEntry,
  getJobRefInput,
  getQuantityInput,
  loadItem,
  openVanSection,
  recordPartUse,
  searchBox,
  submitFullCheck,
} from '../support/browser/vanActions.js';
import { setSwitches } from '../support/previewControls.js';

test('Acceptance check 3: Job reference required', async ({
  openPhone,
  sampleLogins,
}) => {
  // In the sample firm this item is at 4 of 6, with no open reorder.
  const page = await openPhone(sampleLogins.engineer);
  await searchBox(page, VALVE);
  await expect(getBoxRow(page, VALVE)).toContainText('4 of 6');

  await tapButton(page, `Use part: ${VALVE}`);
  await tapButton(page, 'Save');
  await expect(page.getByText('Enter the job reference.')).toBeVisible();

  await getJobRefInput(page).fill('J-1042');
  await getButton(page, 'Save').dblclick();
  await openVanSection(page, 'Box');
  await waitForEmptyQueue(page);
  await expect(getBoxRow(page, VALVE)).toContainText('3 of 6');
});

test.describe('in an imported firm', () => {
  test.beforeEach(({ backend }) => importVanFirm(backend.pool));

  test('Acceptance check 9: Van without loading', async ({ openPhone }) => {
    const page = await openPhone(ENGINEER_WITHOUT_LOADING);
    await openVanSection(page, 'Load');
    await expect(getButton(page, 'Add item')).toBeVisible();
    await expect(page.getByRole('radio', { name: 'Parts used' })).toBeHidden();
    await expect(getJobRefInput(page)).toBeHidden();
  });

  test('Acceptance check 10: Load history', async ({ openPhone }) => {
    const page = await openPhone(ENGINEER);
    await loadItem(page, { itemName: ELBOW, quantity: 5 });
    await waitForEmptyQueue(page);
    await openTab(page, 'History');
    await expect(getHistoryEntry(page, ELBOW, 'Loaded 5')).toContainText(
      /Sam Carter\s*Today \d\d:\d\d/,
    );
  });

  test('a van’s day reaches the office through lost signal and a relaunch', async ({
    openPhone,
    backend,
  }) => {
    const page = await openPhone(ENGINEER);
    await submitFullCheck(page);
    await loadItem(page, {
      itemName: ELBOW,
      quantity: 5,
      sourceName: 'Trade Counter',
    });
    await waitForEmptyQueue(page);

    await setSwitches(page, { hasSignal: false });
    await recordPartUse(page, { itemName: VALVE, jobRef: 'J-1042' });
    await page.reload();
    await openVanSection(page, 'Box');
    await expect(getBoxRow(page, VALVE)).toContainText('3 of 6');
    await expect(getQueueBadge(page)).toHaveText('1');
    await setSwitches(page, { hasSignal: true });
    await waitForEmptyQueue(page);

    const managerPage = await openPhone(MANAGER);
    await openManageSection(managerPage, 'Reorders');
    await markLineOrdered(managerPage, VALVE);
    await waitForEmptyQueue(managerPage);

    await requestPull(page);
    await expect(getBoxRow(page, VALVE)).toContainText('3 on order');
    const { rows: events } = await backend.pool.query(
      'SELECT kind, qty, job_ref FROM van_events ORDER BY at',
    );
    expect(events).toEqual([
      { kind: 'load', qty: 5, job_ref: null },
      { kind: 'use', qty: 1, job_ref: 'J-1042' },
    ]);
  });

  test('a half-done check and load survive a relaunch', async ({
    openPhone,
  }) => {
    const page = await openPhone(ENGINEER);
    await openVanSection(page, 'Check');
    await getQuantityInput(page, VALVE).fill('3');
    await openTab(page, 'Load');
    await tapButton(page, 'Load to full');
    await openTab(page, 'Home');

    await page.reload();
    await openVanSection(page, 'Check');
    await expect(getQuantityInput(page, VALVE)).toHaveValue('3');
    await openTab(page, 'Load');
    await expect(getQuantityInput(page, ELBOW)).toHaveValue('5');
  });

  test('a section keeps its state while the Van tab is hidden', async ({
    openPhone,
  }) => {
    const page = await openPhone(ENGINEER);
    await searchBox(page, 'valve');
    await openTab(page, 'Load');
    await openTab(page, 'Home');
    await tapButton(page, 'Use a part');
    await expect(page.getByRole('searchbox')).toHaveValue('valve');
  });

  test('yesterday’s half-done check is not today’s', async ({ openPhone }) => {
    const page = await openPhone(ENGINEER);
    await openVanSection(page, 'Check');
    await getQuantityInput(page, VALVE).fill('3');

    // With signal, the server's time would correct the phone's clock.
    await setSwitches(page, { hasSignal: false });
    await page.clock.setSystemTime(Date.now() + 1.5 * DAY_MS);
    await page.reload();
    await openVanSection(page, 'Check');
    await expect(getQuantityInput(page, VALVE)).toHaveValue('');
  });
});

test('History loads entries older than the phone keeps', async ({
  openPhone,
  backend,
}) => {
  const firm = await createDeskFirm(backend.pool);
  const startMs = Date.now() - 100 * DAY_MS;
  // One more than a page of the server's feed.
  for (let quantity = 1; quantity <= 51; quantity += 1) {
    const at = new Date(startMs + quantity * DAY_MS).toISOString();
    await firm.recordVanEvent('load', quantity, { at });
  }
  const page = await openPhone(firm.engineer);
  await openVanSection(page, 'History');
  await getHistoryEntry(page, firm.item.name, 'Loaded 51').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText('Loaded 1', { exact: true })).toBeVisible({
      timeout: 200,
    });
  }).toPass({ intervals: [0] });
});
