import {
  getButton,
  getTab,
  openHostedPage,
  openTab,
  requestPull,
  signIn,
  signOut,
  tapButton,
} from '../support/browser/actions.js';
import { expect, test } from '../support/browser/fixtures.js';
import { setSwitches } from '../support/previewControls.js';

test.describe('with unlock turned on', () => {
  let page;

  test.beforeEach(async ({ openPhone, backend, firm }) => {
    page = await openPhone(null, { biometrics: 'pass' });
    await signIn(page, backend, firm.engineer);
    await tapButton(page, 'Turn on');
    await getTab(page, 'More').waitFor();
  });

  async function relaunchApp(switches) {
    await setSwitches(page, switches);
    await page.reload();
  }

  test('Acceptance check 2: Sign-in and unlock', async () => {
    await relaunchApp({ biometrics: 'prompt' });
    await tapButton(page, 'Recognise me');
    await expect(page.getByText('Test Plumbing')).toBeVisible();
  });

  test('unlocking works with no signal', async () => {
    await relaunchApp({ hasSignal: false });
    await expect(page.getByText('Test Plumbing')).toBeVisible();
  });

  test('nothing of the company shows until the check passes', async () => {
    await relaunchApp({ biometrics: 'cancel' });
    await expect(getButton(page, 'Unlock')).toBeVisible();
    await expect(page.getByText(/Test Plumbing|Eve/)).toHaveCount(0);
  });

  test('a locked-out user can fall back to the full sign-in', async ({
    backend,
    firm,
  }) => {
    await relaunchApp({ biometrics: 'lockedOut' });
    await signIn(page, backend, firm.engineer);
    await tapButton(page, 'Not now');
    await expect(page.getByText('Test Plumbing')).toBeVisible();
  });

  test('turning it off in More removes the check', async () => {
    await openTab(page, 'More');
    await page.getByRole('switch').click();
    await expect(page.getByRole('switch')).not.toBeChecked();
    await relaunchApp({ biometrics: 'cancel' });
    await expect(page.getByText('Test Plumbing')).toBeVisible();
  });
});

test('closing the hosted page returns to Welcome', async ({ openPhone }) => {
  const page = await openPhone();
  const hostedPage = await openHostedPage(page);
  await hostedPage.close();
  await expect(getButton(page, 'Sign in')).toBeEnabled();
});

test('a signed-out user is still signed out after a relaunch', async ({
  openPhone,
  firm,
}) => {
  const page = await openPhone(firm.engineer);
  await signOut(page);
  await expect(getButton(page, 'Sign in')).toBeEnabled();
  await page.reload();
  await expect(getButton(page, 'Try the demo')).toBeVisible();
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
