import { getTab, openTab, tapButton } from './actions.js';

/** A section's tab is named by its label and, if any, its count. */
export function selectManageSection(page, sectionLabel) {
  return openTab(page, new RegExp(`^${sectionLabel}(,|$)`));
}

/** Starts from any tab. */
export async function openManageSection(page, sectionLabel) {
  await openTab(page, 'More');
  await tapButton(page, 'Manage');
  await getTab(page, 'Jobs').waitFor();
  await selectManageSection(page, sectionLabel);
}

export function getReorderLine(page, itemName) {
  return page
    .getByRole('checkbox')
    .filter({ has: page.getByText(itemName, { exact: true }) });
}

export async function markSelectionOrdered(page) {
  await tapButton(page, /^Mark .+ ordered$/);
  await tapButton(page, 'Mark ordered');
  await page.getByText(/marked as ordered$/).waitFor();
}

export async function markLineOrdered(page, itemName) {
  await getReorderLine(page, itemName).click();
  await markSelectionOrdered(page);
}
