import { randomUUID } from 'node:crypto';
import { createCompany } from '../../server/src/companies.js';
import {
  createUserClient,
  createVanChange,
} from '../../server/test/support/apiClient.js';
import { writeRows } from '../../server/test/support/firm.js';
import {
  chooseOption,
  getButton,
  openTab,
  requestPull,
  tapButton,
} from '../support/browser/actions.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import { test } from '../support/browser/fixtures.js';
import {
  markSelectionOrdered,
  selectManageSection,
} from '../support/browser/manageActions.js';
import { setSwitches } from '../support/previewControls.js';

const LONG_ITEM_NAME =
  '15mm x 1/2" Chrome-Plated Thermostatic Angled Radiator Valve with Lockshield and Drain-Off';

async function captureHome(page, name) {
  await openTab(page, 'Home');
  await captureScreen(page, `home/${name}`);
  await getButton(page, 'Catalogue').evaluate(element =>
    element.scrollIntoView(),
  );
  await captureScreen(page, `home/${name}-scrolled`);
}

async function createEmptyFirm(pool) {
  const company = await createCompany(pool, {
    name: 'Featherstonehaugh & Daughters Plumbing, Heating and Renewables Ltd',
  });
  const manager = {
    id: randomUUID(),
    email: 'manager@example.test',
    displayName: 'Oluwadamilola-Rose Featherstonehaugh-Cholmondeley',
    role: 'manager',
    vanId: null,
    temporaryVanId: null,
    temporaryVanDate: null,
    active: true,
  };
  await writeRows(pool, company.id, { users: [manager] });
  return manager;
}

function createVanRows(vanCount) {
  const locations = Array.from({ length: vanCount }, (_, index) => ({
    id: randomUUID(),
    name: `YK${index + 10} ZZT`,
    kind: 'van',
    active: true,
  }));
  const vans = locations.map(({ id, name }) => ({
    id,
    reg: name,
    locationId: id,
    loadingEnabled: true,
    active: true,
  }));
  return { locations, vans };
}

test('Home for each role', async ({ openPhone, sampleLogins }) => {
  const page = await openPhone();
  await tapButton(page, 'Try the demo');
  await captureHome(page, 'manager');
  for (const role of ['Engineer', 'Stores']) {
    await openTab(page, 'More');
    await chooseOption(page, new RegExp(`^${role}`));
    await captureHome(page, role.toLowerCase());
  }
  const apprenticePage = await openPhone(sampleLogins.apprentice);
  await setSwitches(apprenticePage, { hasSignal: false });
  await captureScreen(apprenticePage, 'home/no-van-offline');
});

test('Manage in the demo', async ({ openPhone }) => {
  const page = await openPhone();
  await tapButton(page, 'Try the demo');
  await tapButton(page, 'Reorder list');
  await captureScreen(page, 'manage/reorders');
  await tapButton(page, 'Mark all ordered');
  await captureScreen(page, 'manage/reorders-confirm');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Group by item');
  await page.getByRole('checkbox', { name: /^15mm/ }).first().click();
  await captureScreen(page, 'manage/reorders-by-item');
  await selectManageSection(page, 'Jobs');
  await captureScreen(page, 'manage/jobs');
  await getButton(page, /^J-/).first().click();
  await captureScreen(page, 'manage/job-parts');
  await tapButton(page, 'Close');
  await selectManageSection(page, 'Fleet');
  await captureScreen(page, 'manage/fleet');
  await tapButton(page, 'Set up: FD72 WRN');
  await captureScreen(page, 'manage/van-list');
  await openTab(page, 'Drivers and loading');
  await captureScreen(page, 'manage/van-settings');
  await tapButton(page, 'Add a driver');
  await captureScreen(page, 'manage/van-driver');
});

test('a new firm', async ({ openPhone, backend }) => {
  const page = await openPhone(await createEmptyFirm(backend.pool));
  await captureHome(page, 'new-firm');
  await tapButton(page, 'Manage');
  for (const section of ['Reorders', 'Requests', 'Tools', 'Jobs', 'Fleet']) {
    await selectManageSection(page, section);
    await captureScreen(page, `manage/empty-${section.toLowerCase()}`);
  }
});

test('long names with no signal', async ({ openPhone, backend, firm }) => {
  await writeRows(backend.pool, firm.company.id, {
    items: [{ ...firm.item, name: LONG_ITEM_NAME, unit: 'box of 100' }],
    ...createVanRows(8),
  });
  const page = await openPhone(firm.manager);
  const fullLevelInput = page.getByRole('textbox', { name: 'Full level' });

  async function openFullLevel() {
    await selectManageSection(page, 'Fleet');
    await tapButton(page, `Set up: ${firm.van.reg}`);
    await tapButton(page, /^15mm/);
  }

  async function saveFullLevel(text) {
    await fullLevelInput.fill(text);
    await tapButton(page, 'Save');
    await tapButton(page, 'Back');
    await selectManageSection(page, 'Reorders');
  }

  await setSwitches(page, { hasSignal: false });
  await tapButton(page, 'Fleet');
  await page.getByRole('searchbox').fill('ab12c');
  await captureScreen(page, 'manage/fleet-search');
  await openFullLevel();
  await fullLevelInput.fill('1.5');
  await captureScreen(page, 'manage/long-full-level-error');
  await saveFullLevel('12000');
  await markSelectionOrdered(page);
  await openFullLevel();
  await saveFullLevel('99999');
  await captureScreen(page, 'manage/long-to-order');
  await chooseOption(page, /^On order/);
  await captureScreen(page, 'manage/long-on-order');
});

test('a reorder line that changes once ticked, and Jobs without the server', async ({
  openPhone,
  backend,
  firm,
}) => {
  const engineer = await createUserClient(backend, firm.engineer);
  const recordUse = qty =>
    engineer.fetchBody(createVanChange(firm, 'use', qty, { jobRef: 'J-1042' }));
  await recordUse(3);
  const page = await openPhone(firm.manager);
  await tapButton(page, 'Reorder list');
  await tapButton(page, 'Tick all');
  await recordUse(1);
  await requestPull(page);
  await page.getByText('Now 4 to order').waitFor();
  await captureScreen(page, 'manage/reorders-changed');

  await page.route('**/jobs*', route => route.abort());
  await selectManageSection(page, 'Jobs');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'manage/jobs-error');
  await setSwitches(page, { hasSignal: false });
  await page.getByRole('searchbox').fill('J-0007');
  await captureScreen(page, 'manage/jobs-offline');
});
