import { expect } from '@playwright/test';
import { getButton, openTab, tapButton } from './actions.js';

export async function openVanSection(page, sectionLabel) {
  await openTab(page, 'Van');
  await openTab(page, sectionLabel);
}

export function getQuantityInput(page, itemName) {
  return page.getByRole('textbox', {
    name: `Quantity of ${itemName}`,
    exact: true,
  });
}

export function getJobRefInput(page) {
  return page.getByRole('textbox', { name: 'Job reference' });
}

export function getBoxRow(page, itemName) {
  return page.getByRole('group', { name: itemName, exact: true });
}

/** `action` is the start of the entry's sentence, such as "Loaded 5". */
export function getHistoryEntry(page, itemName, action) {
  return page.getByRole('group', { name: `${itemName}: ${action}` });
}

export async function searchBox(page, text) {
  await openVanSection(page, 'Box');
  await page.getByRole('searchbox', { name: 'Search the box' }).fill(text);
}

/** Picks an item in the open item picker, and enters its quantity. */
export async function pickPart(page, { itemName, quantity = 1 }) {
  const picker = page.getByRole('dialog');
  await picker.getByRole('searchbox').fill(itemName);
  await picker.getByText(itemName, { exact: true }).click();
  await getQuantityInput(page, itemName).fill(String(quantity));
}

export async function submitFullCheck(page) {
  await openVanSection(page, 'Check');
  await tapButton(page, 'Tick the rest');
  await tapButton(page, 'Submit check');
  await getButton(page, 'Check again').waitFor();
}

/** Without `sourceName`, the load comes from the remembered source. */
export async function loadItem(page, { itemName, quantity, sourceName }) {
  await openVanSection(page, 'Load');
  if (sourceName) {
    await tapButton(page, /^Loading from:/);
    await page.getByRole('radio', { name: sourceName }).click();
  }
  await tapButton(page, 'Add item');
  await pickPart(page, { itemName, quantity });
  await tapButton(page, 'Save load');
  await expect(getQuantityInput(page, itemName)).toBeHidden();
}

export async function recordPartUse(page, { itemName, quantity = 1, jobRef }) {
  await searchBox(page, itemName);
  await tapButton(page, `Use part: ${itemName}`);
  await getJobRefInput(page).fill(jobRef);
  await getQuantityInput(page, itemName).fill(String(quantity));
  await tapButton(page, 'Save');
  await expect(getJobRefInput(page)).toBeHidden();
}
