import {
  getButton,
  getTab,
  openHostedPage,
  requestPull,
  signIn,
  tapButton,
} from '../support/browser/actions.js';
import { expect, test } from '../support/browser/fixtures.js';
import { setSwitches } from '../support/previewControls.js';

test('Acceptance check 2: Sign-in and unlock', async ({
  openPhone,
  backend,
  firm,
}) => {
  const page = await openPhone(null, { biometrics: 'pass' });
  await signIn(page, backend, firm.engineer);
  await tapButton(page, 'Turn on');
  await getTab(page, 'More').waitFor();

  await setSwitches(page, { biometrics: 'prompt' });
  await page.reload();
  await getButton(page, 'Recognise me').waitFor();
  await expect(page.getByText(/Test Plumbing|Eve/)).toHaveCount(0);
  await tapButton(page, 'Recognise me');
  await expect(page.getByText('Test Plumbing')).toBeVisible();
});

test('closing the hosted page returns to Welcome', async ({ openPhone }) => {
  const page = await openPhone();
  const hostedPage = await openHostedPage(page);
  await hostedPage.close();
  await expect(getButton(page, 'Sign in')).toBeEnabled();
});

test('a deactivated user is sent to sign in', async ({
  openPhone,
  backend,
  firm,
}) => {
  const page = await openPhone(firm.engineer);
  await backend.pool.query('UPDATE users SET active = false WHERE id = $1', [
    firm.engineer.id,
  ]);
  await requestPull(page);
  await expect(page.getByText(/You have been signed out/)).toBeVisible();
});
