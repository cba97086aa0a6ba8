import { writeRows } from '../../server/test/support/firm.js';
import { tapButton } from '../support/browser/actions.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import { test } from '../support/browser/fixtures.js';
import { openManageSection } from '../support/browser/manageActions.js';
import {
  fillRequestForm,
  getRequestCard,
  openRequestForm,
  openRequests,
} from '../support/browser/requestActions.js';
import { setSwitches } from '../support/previewControls.js';

const LONG_ITEM_NAME =
  'Thermostatic Radiator Valve and Lockshield Twin Pack, Angled, Chrome, 15mm';

test('requests as a manager', async ({ openPhone }) => {
  const page = await openPhone();
  await tapButton(page, 'Try the demo');
  await openManageSection(page, 'Requests');
  await captureScreen(page, 'requests/approvals');
  await tapButton(page, 'Back');
  await openRequests(page);
  await captureScreen(page, 'requests/list');
  await getRequestCard(page, '').first().click();
  await captureScreen(page, 'requests/detail-manager');
  await tapButton(page, /^Reject:/);
  await captureScreen(page, 'requests/reject');
  await tapButton(page, 'Reject');
  await captureScreen(page, 'requests/detail-rejected');
});

test('raising a request with no signal', async ({
  openPhone,
  backend,
  firm,
}) => {
  await writeRows(backend.pool, firm.company.id, {
    items: [{ ...firm.item, name: LONG_ITEM_NAME }],
  });
  const page = await openPhone(firm.engineer);
  await openRequests(page);
  await captureScreen(page, 'requests/empty');
  await setSwitches(page, { hasSignal: false });
  await tapButton(page, 'New request');
  await fillRequestForm(page, { quantity: 100000 });
  await tapButton(page, 'Raise request');
  await captureScreen(page, 'requests/form-errors');
  await fillRequestForm(page, {
    itemName: LONG_ITEM_NAME,
    quantity: 12,
    neededBy: '2099-03-02',
    note: 'For the flats at Mill Lane. Leave them at the trade counter if I am not back by four.',
  });
  await captureScreen(page, 'requests/form');
  await tapButton(page, 'Back');
  await captureScreen(page, 'requests/form-leave');
  await page.reload();
  await openRequestForm(page);
  await captureScreen(page, 'requests/form-restored');
  await tapButton(page, 'Raise request');
  await getRequestCard(page, LONG_ITEM_NAME).waitFor();
  await captureScreen(page, 'requests/list-offline');
  await getRequestCard(page, LONG_ITEM_NAME).click();
  await captureScreen(page, 'requests/detail-unsent');

  // The server refuses a quantity of 0, so the open request is rolled back.
  await page.route(`${backend.url}/requests`, route =>
    route.continue({ postData: { ...route.request().postDataJSON(), qty: 0 } }),
  );
  await setSwitches(page, { hasSignal: true });
  await tapButton(page, 'OK');
  await page.getByText('Request not found').waitFor();
  await captureScreen(page, 'requests/not-found');
});
