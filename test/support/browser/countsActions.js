import { expect } from '@playwright/test';
import { getButton, openTab, tapButton } from './actions.js';
import { getQuantityInput } from './vanActions.js';

/** Opens the start dialog from any tab, and chooses the location. */
export async function openStartDialog(page, { locationName, kind = 'full' }) {
  await openTab(page, 'Counts');
  await tapButton(page, kind === 'spot' ? 'Spot count' : 'New stock take');
  await tapButton(page, /^Location:/);
  await page
    .getByRole('radio', { name: new RegExp(`^${locationName}`) })
    .click();
}

/** Starts a take, and ends on its sheet. */
export async function startTake(page, { blind = false, ...options }) {
  await openStartDialog(page, options);
  if (blind) {
    await page.getByRole('switch', { name: 'Blind count' }).click();
  }
  await tapButton(page, 'Start');
  await getButton(page, 'Review').waitFor();
}

/** Opens the location's first listed take from any tab. */
export async function openTake(page, locationName) {
  await openTab(page, 'Counts');
  await getButton(page, new RegExp(`^${locationName}`))
    .first()
    .click();
}

export async function enterCount(page, { itemName, quantity }) {
  const field = getQuantityInput(page, itemName);
  await field.fill(String(quantity));
  await field.press('Enter');
}

/** Completes the take from its sheet or review, and ends on the locked sheet. */
export async function completeTake(page) {
  await tapButton(page, 'Complete');
  await tapButton(page.getByRole('dialog'), 'Complete');
  await expect(getButton(page, 'Complete')).toHaveCount(0);
}
