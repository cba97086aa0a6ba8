import { getButton, openTab, tapButton } from './actions.js';

/** The pressable body of each card whose title starts with `itemName`. */
export function getRequestCard(page, itemName) {
  return getButton(page, new RegExp(`^${itemName}.*Quantity`));
}

export async function openRequests(page) {
  await openTab(page, 'More');
  await tapButton(page, 'Requests');
}

export async function openRequestForm(page) {
  await openRequests(page);
  await tapButton(page, 'New request');
}

export async function fillRequestForm(
  page,
  { itemName, quantity, neededBy, note },
) {
  if (itemName) {
    await tapButton(page, /^Item:/);
    const picker = page.getByRole('dialog');
    await picker.getByRole('searchbox').fill(itemName);
    await picker.getByRole('button', { name: itemName }).first().click();
  }
  if (quantity) {
    await page
      .getByRole('textbox', { name: 'Quantity' })
      .fill(String(quantity));
  }
  if (neededBy) {
    await tapButton(page, /^Needed by:/);
    await page.getByLabel('Calendar').fill(neededBy);
    await tapButton(page, 'Set date');
  }
  if (note) {
    await page.getByRole('textbox', { name: 'Note' }).fill(note);
  }
}

/** Starts and ends on the tabs. `fields` go to fillRequestForm. */
export async function raiseRequest(page, fields) {
  await openRequestForm(page);
  await fillRequestForm(page, fields);
  await tapButton(page, 'Raise request');
  await getButton(page, 'New request').waitFor();
  await tapButton(page, 'Back');
}
