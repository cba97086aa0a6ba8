import { writeRows } from '../../server/test/support/firm.js';
import {
  getButton,
  getQueueBadge,
  requestPull,
  tapButton,
} from '../support/browser/actions.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import { test } from '../support/browser/fixtures.js';
import {
  blockSending,
  exhaustRetries,
} from '../support/browser/queueActions.js';
import { raiseRequest } from '../support/browser/requestActions.js';
import { bookToolIn, bookToolOut } from '../support/browser/toolActions.js';
import { setSwitches } from '../support/previewControls.js';

test('changes that wait, fail and are refused', async ({
  openPhone,
  backend,
  firm,
}) => {
  const page = await openPhone(firm.engineer);
  await setSwitches(page, { hasSignal: false });
  await bookToolOut(page, firm.tool.name);
  await bookToolIn(page, firm.tool.name, 'Chuck slipping');
  await raiseRequest(page, { itemName: firm.decimalItem.name, quantity: 2.5 });
  await page.getByText('Request raised').waitFor({ state: 'hidden' });
  await captureScreen(page, 'queue/more-waiting');
  await tapButton(page, 'Sign out');
  await captureScreen(page, 'queue/sign-out-warning');
  await tapButton(page, 'Cancel');
  await getQueueBadge(page).click();
  await captureScreen(page, 'queue/waiting');

  await blockSending(page, backend);
  await setSwitches(page, { hasSignal: true });
  await exhaustRetries(page);
  await captureScreen(page, 'queue/failed');
  await getButton(page, 'Discard').first().click();
  await captureScreen(page, 'queue/discard');
  await tapButton(page, 'Keep it');

  await writeRows(backend.pool, firm.company.id, {
    tools: [{ ...firm.tool, active: false }],
  });
  await page.unrouteAll();
  await tapButton(page, 'Retry now');
  await getButton(page, 'OK').waitFor();
  await captureScreen(page, 'queue/refused-dialog');
  await tapButton(page, 'OK');
  await captureScreen(page, 'queue/refused');

  await backend.pool.query('UPDATE oauth_records SET expires_at = now()');
  await requestPull(page);
  await getButton(page, 'Sign in').waitFor();
  await captureScreen(page, 'queue/session-expired');
});
