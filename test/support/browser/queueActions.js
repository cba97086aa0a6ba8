import { expect } from '@playwright/test';
import { getButton } from './actions.js';

/** Drops every attempt to send changes, while the phone still has signal. */
export function blockSending(page, backend) {
  return page.route(`${backend.url}/**`, route =>
    route.request().method() === 'GET' ? route.continue() : route.abort(),
  );
}

/** After blockSending, taps "Retry now" until the queue's changes are marked failed. */
export async function exhaustRetries(page) {
  await expect(async () => {
    // Unlike a click, Enter does not wait for the double-tap guard.
    await getButton(page, 'Retry now').press('Enter');
    expect(await getButton(page, 'Retry').count()).toBeGreaterThan(0);
  }).toPass({ intervals: [0] });
}
