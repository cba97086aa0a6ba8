import { presentBarcode } from '../previewControls.js';
import { openTab, tapButton } from './actions.js';

export function getItemSearch(scope) {
  return scope.getByRole('searchbox', { name: 'Name, SKU or barcode' });
}

export function getDialog(page, name) {
  return page.getByRole('dialog', { name, exact: true });
}

export async function openCatalogue(page) {
  await openTab(page, 'More');
  await tapButton(page, 'Catalogue');
}

/** Searches for `sku` in the catalogue or a picker, and taps the best match. */
export async function chooseItem(scope, sku) {
  await getItemSearch(scope).fill(sku);
  await scope.getByRole('button', { name: sku }).first().click();
}

/** Sends `code` and Enter to `field`, as a keyboard-wedge scanner does. */
export async function scanWithWedge(field, code) {
  await field.pressSequentially(code);
  await field.press('Enter');
}

export async function scanFromHome(page, code) {
  await tapButton(page, 'Scan anything');
  await presentBarcode(page, code);
}

/** Fills in the Link barcode dialog, without confirming it. */
export async function fillLinkDialog(page, { sku, packSize }) {
  await tapButton(page, 'Item: Choose');
  await chooseItem(getDialog(page, 'Choose the item'), sku);
  await page.getByRole('textbox', { name: 'Pack size' }).fill(String(packSize));
}
