import { randomUUID } from 'node:crypto';
import { DAY_MS, RowStore, changeLevel } from '@brimful/rules';
import { writeRows } from '../../server/test/support/firm.js';
import {
  getButton,
  tapButton,
  waitForEmptyQueue,
} from '../support/browser/actions.js';
import {
  chooseItem,
  fillLinkDialog,
  getDialog,
  getItemSearch,
  openCatalogue,
  scanFromHome,
  scanWithWedge,
} from '../support/browser/catalogueActions.js';
import { expect, test } from '../support/browser/fixtures.js';

const BOX_BARCODE = '5099999000016';

test('a box of 10 linked with a keyboard-wedge scanner loads 10 on another phone', async ({
  openPhone,
  firm,
}) => {
  const storesPage = await openPhone(firm.stores, {
    cameraPermission: 'refused',
  });
  await openCatalogue(storesPage);
  await scanWithWedge(getItemSearch(storesPage), BOX_BARCODE);
  await tapButton(storesPage, 'Link to an item');
  const secondReadField = storesPage.getByRole('textbox', { name: 'Barcode' });
  await expect(secondReadField).toBeFocused();
  await scanWithWedge(secondReadField, BOX_BARCODE);
  await fillLinkDialog(storesPage, { sku: firm.otherItem.sku, packSize: 10 });
  await tapButton(storesPage, 'Link');
  await storesPage.getByText('Barcode linked').waitFor();
  await waitForEmptyQueue(storesPage);

  const engineerPage = await openPhone(firm.engineer);
  await scanFromHome(engineerPage, BOX_BARCODE);
  await tapButton(getDialog(engineerPage, firm.otherItem.name), 'Load');
  await expect(
    engineerPage.getByRole('textbox', { name: 'Quantity' }),
  ).toHaveValue('10');
});

test('a level’s movements page back to its first desk figure', async ({
  openPhone,
  backend,
  firm,
}) => {
  const importCount = 60;
  const rows = new RowStore();
  for (let index = 0; index < importCount; index += 1) {
    changeLevel(rows, {
      locationId: firm.yard.id,
      itemId: firm.item.id,
      setTo: 101 + index,
      reason: 'import',
      userId: null,
      at: new Date(Date.now() - (importCount - index) * DAY_MS).toISOString(),
      sourceId: randomUUID(),
    });
  }
  await writeRows(backend.pool, firm.company.id, rows.toTables());
  const page = await openPhone(firm.stores);
  await openCatalogue(page);
  await chooseItem(page, firm.item.sku);
  await getButton(page, /^Yard/).click();
  await page.getByText('Set to 160 from the desk system').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(
      await page.getByText('Set to 101 from the desk system').isVisible(),
    ).toBe(true);
  }).toPass({ intervals: [100] });
});
