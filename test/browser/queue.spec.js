import { writeRows } from '../../server/test/support/firm.js';
import {
  doubleTap,
  getButton,
  getQueueBadge,
  openTab,
  signIn,
  signOut,
  tapButton,
  waitForEmptyQueue,
} from '../support/browser/actions.js';
import { expect, test } from '../support/browser/fixtures.js';
import {
  blockSending,
  exhaustRetries,
} from '../support/browser/queueActions.js';
import {
  fillRequestForm,
  openRequestForm,
  openRequests,
  raiseRequest,
} from '../support/browser/requestActions.js';
import { bookToolIn, bookToolOut } from '../support/browser/toolActions.js';
import { setSwitches } from '../support/previewControls.js';

async function fetchSavedRequests({ pool }) {
  const { rows } = await pool.query(
    'SELECT user_id AS "userId", qty FROM requests ORDER BY qty',
  );
  return rows;
}

async function raiseRequestsOffline(page, item, quantities) {
  await setSwitches(page, { hasSignal: false });
  for (const quantity of quantities) {
    await raiseRequest(page, { itemName: item.name, quantity });
  }
}

test('an expired session loses neither unsent changes nor a half-typed request', async ({
  openPhone,
  backend,
  firm,
}) => {
  const page = await openPhone(firm.engineer);
  await raiseRequestsOffline(page, firm.item, [4]);
  await openRequestForm(page);
  await fillRequestForm(page, { note: 'For the flats' });
  await backend.pool.query('UPDATE oauth_records SET expires_at = now()');
  await setSwitches(page, { hasSignal: true });
  await expect(page.getByText(/You have been signed out/)).toBeVisible();
  expect(await fetchSavedRequests(backend)).toEqual([]);

  await signIn(page, backend, firm.engineer);
  await waitForEmptyQueue(page);
  expect(await fetchSavedRequests(backend)).toEqual([
    { userId: firm.engineer.id, qty: 4 },
  ]);
  await openRequestForm(page);
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue(
    'For the flats',
  );
});

test('a double tap on Dismiss dismisses one refused change', async ({
  openPhone,
  backend,
  firm,
}) => {
  const page = await openPhone(firm.engineer);
  await page.clock.install();
  // A wide window offsets the phone's frame from the page's corner.
  await page.setViewportSize({ width: 1200, height: 900 });
  await setSwitches(page, { hasSignal: false });
  await bookToolOut(page, firm.tool.name);
  await bookToolIn(page, firm.tool.name);
  await writeRows(backend.pool, firm.company.id, {
    tools: [{ ...firm.tool, active: false }],
  });
  await setSwitches(page, { hasSignal: true });
  await page.getByText('These have been undone').waitFor();
  await tapButton(page, 'OK');
  await getQueueBadge(page).click();

  const dismissButtons = getButton(page, 'Dismiss');
  await doubleTap(dismissButtons.first(), () =>
    expect(dismissButtons).toHaveCount(1),
  );
  await dismissButtons.click({ trial: true });
  await expect(getQueueBadge(page)).toHaveText('1');
});

test('changes left at sign-out wait for the user who made them', async ({
  openPhone,
  backend,
  firm,
}) => {
  const page = await openPhone(firm.engineer);
  await raiseRequestsOffline(page, firm.item, [1, 2, 3]);

  await test.step('signing out warns of the three changes', async () => {
    await openTab(page, 'More');
    await tapButton(page, 'Sign out');
    const dialog = page.getByRole('dialog');
    await expect(dialog).toContainText('3 changes have not been sent');
    await tapButton(dialog, 'Sign out');
    await getButton(page, 'Try the demo').waitFor();
    await setSwitches(page, { hasSignal: true });
  });

  await test.step('the next user sees and sends none of them', async () => {
    await signIn(page, backend, firm.manager);
    await waitForEmptyQueue(page);
    await openRequests(page);
    await expect(page.getByText('No requests yet')).toBeVisible();
    await tapButton(page, 'Back');
    await signOut(page);
    expect(await fetchSavedRequests(backend)).toEqual([]);
  });

  await test.step('all three save as the first user’s on return', async () => {
    await signIn(page, backend, firm.engineer);
    await waitForEmptyQueue(page);
    expect(await fetchSavedRequests(backend)).toEqual(
      [1, 2, 3].map(qty => ({ userId: firm.engineer.id, qty })),
    );
  });
});

test.describe('a change that has failed ten times', () => {
  let page;

  test.beforeEach(async ({ openPhone, backend, firm }) => {
    page = await openPhone(firm.engineer);
    await blockSending(page, backend);
    await raiseRequest(page, { itemName: firm.item.name, quantity: 4 });
    await exhaustRetries(page);
  });

  test('is saved once by Retry', async ({ backend, firm }) => {
    await page.unrouteAll();
    await tapButton(page, 'Retry');
    await waitForEmptyQueue(page);
    expect(await fetchSavedRequests(backend)).toEqual([
      { userId: firm.engineer.id, qty: 4 },
    ]);
  });

  test('is rolled back by Discard', async () => {
    await tapButton(page, 'Discard');
    await tapButton(page.getByRole('dialog'), 'Discard');
    await waitForEmptyQueue(page);
    await openRequests(page);
    await expect(page.getByText('No requests yet')).toBeVisible();
  });
});
