import { getButton, openTab, tapButton } from './actions.js';

/** The pressable body of the card whose title starts with `toolName`. */
export function getToolCard(page, toolName) {
  return getButton(page, new RegExp(`^${toolName}`));
}

/** `section` is 'Mine', 'Available' or 'Out of service'. */
export async function openToolSection(page, section) {
  await openTab(page, 'Tools');
  await openTab(page, new RegExp(`^${section}`));
}

export async function confirmDialog(page, label) {
  const button = getButton(page.getByRole('dialog'), label);
  await button.click();
  await button.waitFor({ state: 'hidden' });
}

export async function bookToolOut(page, toolName) {
  await openToolSection(page, 'Available');
  await tapButton(page, `Book out: ${toolName}`);
  await confirmDialog(page, 'Book out');
}

/** With a `fault`, answers that the tool cannot be used. */
export async function bookToolIn(page, toolName, fault) {
  await openToolSection(page, 'Mine');
  await tapButton(page, `Book in: ${toolName}`);
  await page.getByRole('radio', { name: fault ? 'No' : 'Yes' }).click();
  if (fault) {
    await page.getByRole('textbox', { name: 'Fault' }).fill(fault);
  }
  await confirmDialog(page, 'Book in');
}

export async function handToolOver(page, toolName, recipientName) {
  await openToolSection(page, 'Mine');
  await getToolCard(page, toolName).click();
  await tapButton(page, /^Hand over/);
  await page.getByRole('radio', { name: recipientName }).click();
  await confirmDialog(page, 'Hand over');
  await tapButton(page, 'Back');
}
