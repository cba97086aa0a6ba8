import {
  getButton,
  getTab,
  openHostedPage,
  openTab,
  signIn,
  tapButton,
} from '../support/browser/actions.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import { test } from '../support/browser/fixtures.js';
import { setSwitches } from '../support/previewControls.js';

test('Welcome', async ({ openPhone }) => {
  const page = await openPhone(null, { hasSignal: false });
  await getButton(page, 'Sign in').waitFor();
  await captureScreen(page, 'session/welcome');
  await tapButton(page, 'Sign in');
  await captureScreen(page, 'session/welcome-offline');
});

test('the hosted page and its mail', async ({ openPhone, backend, firm }) => {
  const page = await openHostedPage(await openPhone());
  await page.getByLabel('Work email').waitFor();
  await captureScreen(page, 'session/hosted-email');
  await page.getByLabel('Work email').fill(firm.engineer.email);
  await tapButton(page, 'Send code');
  const { html } = await backend.mailbox.waitForMail(firm.engineer.email);
  await captureScreen(page, 'session/hosted-code');
  await page.getByLabel('8-digit code').fill('123');
  await tapButton(page, 'Sign in');
  await page.waitForLoadState();
  await captureScreen(page, 'session/hosted-code-error');
  await page.goto('about:blank');
  await page.setContent(html);
  await captureScreen(page, 'session/mail');
});

test('first download, unlock and sign-out', async ({
  openPhone,
  backend,
  sampleLogins,
}) => {
  const page = await openPhone(null, { biometrics: 'pass' });
  await page.route('**/sync*', route => route.abort());
  await signIn(page, backend, sampleLogins.engineer);
  await getButton(page, 'Turn on').waitFor();
  await captureScreen(page, 'session/unlock-offer');
  await tapButton(page, 'Turn on');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'session/download-error');

  await page.unrouteAll();
  await setSwitches(page, { biometrics: 'lockedOut' });
  await page.reload();
  await getButton(page, 'Unlock').waitFor();
  await captureScreen(page, 'session/unlock');

  await setSwitches(page, { biometrics: 'pass' });
  await tapButton(page, 'Unlock');
  await openTab(page, 'More');
  await captureScreen(page, 'more/engineer');
  await tapButton(page, 'Sign out');
  await captureScreen(page, 'more/sign-out');
});

test('More in the demo', async ({ openPhone }) => {
  const page = await openPhone();
  await tapButton(page, 'Try the demo');
  await getTab(page, 'More').click();
  await captureScreen(page, 'more/demo');
  await tapButton(page, /^Sync queue:/);
  await captureScreen(page, 'more/queue-empty');
});
