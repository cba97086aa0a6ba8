import { expect } from '@playwright/test';
import { setSwitches } from '../previewControls.js';

const CLOCK_PAUSE_LEAD_MS = 60_000;

// `scope` is a page or a locator. A string `name` must match exactly.

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getTab(scope, name) {
  return scope.getByRole('tab', { name, exact: true });
}

export function tapButton(scope, name) {
  return getButton(scope, name).click();
}

/**
 * Taps the centre of `locator`, awaits `waitForChange()`, and taps there again.
 * The page's clock is paused, so no time passes between the taps on a slow machine.
 * Call `page.clock.install()` before earlier taps: their timers could not be paused.
 */
export async function doubleTap(locator, waitForChange) {
  const page = locator.page();
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  await page.clock.pauseAt(Date.now() + CLOCK_PAUSE_LEAD_MS);
  await page.mouse.click(x + width / 2, y + height / 2);
  await waitForChange();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.resume();
}

export function openTab(page, name) {
  return getTab(page, name).click();
}

export function chooseOption(scope, name) {
  return scope.getByRole('radio', { name, exact: true }).click();
}

/** Screens beneath the top one stay mounted, with their text hidden. */
export function getVisibleText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getQueueBadge(page) {
  return getButton(page, /^Sync queue:/);
}

export function waitForEmptyQueue(page) {
  return expect(getQueueBadge(page)).toHaveAccessibleName(
    'Sync queue: All changes sent',
  );
}

/** Reconnecting starts a pull, without waiting for the next poll. */
export async function requestPull(page) {
  await setSwitches(page, { hasSignal: false });
  await setSwitches(page, { hasSignal: true });
}

export async function openHostedPage(page) {
  const popupOpened = page.waitForEvent('popup');
  await tapButton(page, /^Sign in/);
  return popupOpened;
}

/** Signs in on the hosted page with the mailed code. */
export async function signIn(page, { mailbox }, { email }) {
  const hostedPage = await openHostedPage(page);
  await hostedPage.getByLabel('Work email').fill(email);
  await tapButton(hostedPage, 'Send code');
  const { code } = await mailbox.waitForMail(email);
  await hostedPage.getByLabel('8-digit code').fill(code);
  await getButton(hostedPage, 'Sign in').click({ noWaitAfter: true });
}

export async function signOut(page) {
  await openTab(page, 'More');
  await tapButton(page, 'Sign out');
  await tapButton(page.getByRole('dialog'), 'Sign out');
}
