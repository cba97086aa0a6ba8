import {
  doubleTap,
  getButton,
  getQueueBadge,
  requestPull,
  tapButton,
  waitForEmptyQueue,
} from '../support/browser/actions.js';
import { expect, test } from '../support/browser/fixtures.js';
import {
  fillRequestForm,
  getRequestCard,
  openRequests,
  raiseRequest,
} from '../support/browser/requestActions.js';
import { setSwitches } from '../support/previewControls.js';

// Sending and the other device's poll each get half of the check's minute.
const HALF_MINUTE_MS = 30_000;

test('Acceptance check 8: Offline saving', async ({ openPhone, firm }) => {
  const page = await openPhone(firm.engineer);
  const managerPage = await openPhone(firm.manager);
  await openRequests(managerPage);
  // The pull restarts the manager's poll timer on the installed clock.
  await managerPage.clock.install();
  await requestPull(managerPage);

  await page.context().setOffline(true);
  await raiseRequest(page, { itemName: firm.item.name, quantity: 4 });
  await expect(getQueueBadge(page)).toHaveText('1');

  await page.context().setOffline(false);
  await expect(getQueueBadge(page)).toHaveText('', { timeout: HALF_MINUTE_MS });
  await managerPage.clock.fastForward(HALF_MINUTE_MS);
  await expect(getRequestCard(managerPage, firm.item.name)).toContainText(
    '4 each',
  );
});

test('a double tap on Approve moves a request one step', async ({
  openPhone,
  backend,
  firm,
}) => {
  const page = await openPhone(firm.manager);
  await page.clock.install();
  await raiseRequest(page, { itemName: firm.item.name });
  await openRequests(page);
  await getRequestCard(page, firm.item.name).click();
  await doubleTap(getButton(page, /^Approve/), () =>
    getButton(page, /^Mark picked/).waitFor(),
  );

  await getButton(page, /^Mark/).click({ trial: true });
  await waitForEmptyQueue(page);
  const { rows } = await backend.pool.query('SELECT status FROM requests');
  expect(rows).toEqual([{ status: 'approved' }]);
});

test('approving a quantity that has since been edited is refused', async ({
  openPhone,
  firm,
}) => {
  const itemName = firm.item.name;
  const page = await openPhone(firm.engineer);
  await raiseRequest(page, { itemName, quantity: 2 });
  await waitForEmptyQueue(page);
  const managerPage = await openPhone(firm.manager);
  await setSwitches(managerPage, { hasSignal: false });
  await openRequests(managerPage);
  await getRequestCard(managerPage, itemName).click();
  await tapButton(managerPage, /^Approve/);

  await openRequests(page);
  await getRequestCard(page, itemName).click();
  await tapButton(page, 'Edit request');
  await fillRequestForm(page, { quantity: 20 });
  await tapButton(page, 'Save changes');
  await getButton(page, 'Edit request').waitFor();
  await waitForEmptyQueue(page);

  await setSwitches(managerPage, { hasSignal: true });
  await expect(managerPage.getByRole('dialog')).toContainText(
    'edited since you saw it',
  );
  await tapButton(managerPage, 'OK');
  await expect(getButton(managerPage, /^Approve/)).toBeVisible();
  await expect(managerPage.getByText('20 each').last()).toBeVisible();
});
