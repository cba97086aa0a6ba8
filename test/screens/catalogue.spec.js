import { randomUUID } from 'node:crypto';
import { writeRows } from '../../server/test/support/firm.js';
import { getButton, openTab, tapButton } from '../support/browser/actions.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import {
  chooseItem,
  fillLinkDialog,
  getDialog,
  getItemSearch,
  openCatalogue,
  scanWithWedge,
} from '../support/browser/catalogueActions.js';
import { test } from '../support/browser/fixtures.js';
import { presentBarcode, setSwitches } from '../support/previewControls.js';

const UNKNOWN_BARCODE = '5099999000016';

test('the catalogue', async ({ openPhone, sampleLogins }) => {
  const page = await openPhone(sampleLogins.manager);
  await openCatalogue(page);
  await captureScreen(page, 'catalogue/list');
  await getItemSearch(page).fill('22 tee');
  await captureScreen(page, 'catalogue/search');
  await getItemSearch(page).fill('zzzz');
  await captureScreen(page, 'catalogue/search-empty');
  await tapButton(page, 'Clear search');
  await scanWithWedge(getItemSearch(page), 'WR-105');
  await captureScreen(page, 'scan/tool-tag');
  await tapButton(page, 'Close');
  await chooseItem(page, 'CEL-15');
  await captureScreen(page, 'catalogue/item-levels');
  await openTab(page, 'Movements');
  await captureScreen(page, 'catalogue/item-movements');
  await tapButton(page, /^Location:/);
  await captureScreen(page, 'catalogue/item-movements-filter');
  await page.route('**/movements*', route => route.abort());
  await page.getByRole('radio', { name: 'Mill Lane Shop' }).click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'catalogue/item-movements-error');
  await setSwitches(page, { hasSignal: false });
  await captureScreen(page, 'catalogue/item-movements-offline');
  await openTab(page, 'Barcodes');
  await captureScreen(page, 'catalogue/item-barcodes');
  await tapButton(page, /^Unlink \d/);
  await captureScreen(page, 'catalogue/unlink');
});

test('scanning and linking, with long names', async ({
  openPhone,
  backend,
  firm,
}) => {
  const longItem = {
    ...firm.item,
    id: randomUUID(),
    sku: 'TRV-ANG-CHR-15-LOCKSHIELD-TWIN',
    name: '15mm x 1/2" Angled Chrome Thermostatic Radiator Valve with Matching Lockshield and Drain Off, Twin Pack',
  };
  await writeRows(backend.pool, firm.company.id, { items: [longItem] });
  const page = await openPhone(firm.stores);
  await openCatalogue(page);
  await setSwitches(page, { hasSignal: false });
  await captureScreen(page, 'scan/catalogue-offline');

  await scanWithWedge(getItemSearch(page), UNKNOWN_BARCODE);
  await tapButton(page, 'Link to an item');
  await captureScreen(page, 'scan/second-read-wedge');
  await scanWithWedge(page.getByRole('textbox', { name: 'Barcode' }), '5099');
  await captureScreen(page, 'scan/mismatch');
  await tapButton(page, 'Close');

  await tapButton(page, 'Scan a barcode');
  await presentBarcode(page, firm.item.barcode);
  await captureScreen(page, 'scan/shared-code');
  await tapButton(page, 'Cancel');
  await presentBarcode(page, UNKNOWN_BARCODE);
  await captureScreen(page, 'scan/unknown-code');
  await tapButton(page, 'Link to an item');
  await captureScreen(page, 'scan/second-read');
  await presentBarcode(page, UNKNOWN_BARCODE);
  await tapButton(page, 'Link');
  await captureScreen(page, 'scan/link-error');
  await tapButton(page, 'Item: Choose');
  await captureScreen(page, 'scan/link-picker');
  await tapButton(page, 'Close');
  await fillLinkDialog(page, { sku: longItem.sku, packSize: 10 });
  await captureScreen(page, 'scan/link');
  await tapButton(page, 'Link');
  await page.getByText('None in stock').waitFor();
  await captureScreen(page, 'scan/linked-item');
});

test('scanning from Home in the demo', async ({ openPhone }) => {
  const page = await openPhone();
  await tapButton(page, 'Try the demo');
  await tapButton(page, 'Scan anything');
  await tapButton(page, 'Turn torch on');
  await captureScreen(page, 'scan/home-scanner');
  await setSwitches(page, { isCameraInUse: true });
  await captureScreen(page, 'scan/camera-error');
  await setSwitches(page, { isCameraInUse: false });
  await tapButton(page, 'Try again');
  await presentBarcode(page, 'ISO-15');
  await getDialog(page, '15mm Isolating Valve').waitFor();
  await captureScreen(page, 'scan/home-item');
  await tapButton(page, 'All levels');
  await tapButton(page, 'Back');
  await setSwitches(page, { cameraPermission: 'refused' });
  await openTab(page, 'More');
  await getButton(page, 'Open settings').waitFor();
  await captureScreen(page, 'scan/home-camera-refused');
});
