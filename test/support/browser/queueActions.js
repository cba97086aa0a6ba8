import { expect } from '@playwright/test';
import { getButton } from './actions.js';

const FAILED_ATTEMPT_COUNT = 10;

/** Drops every attempt to send changes, while the phone still has signal. */
export function blockSending(page, backend) {
  return page.route(`${backend.url}/**`, route =>
    route.request().method() === 'GET' ? route.continue() : route.abort(),
  );
}

/** After blockSending, taps "Retry now" until the queue's changes are marked failed. */
export async function exhaustRetries(page) {
  for (let attempt = 1; attempt < FAILED_ATTEMPT_COUNT; attempt += 1) {
    await Promise.all([
      page.waitForEvent('requestfailed'),
      getButton(page, 'Retry now').click(),
    ]);
  }
  await expect(getButton(page, 'Retry').first()).toBeVisible();
}
