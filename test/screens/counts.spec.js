import { randomUUID } from 'node:crypto';
import { importFile } from '../../server/src/desk/imports/importFile.js';
import { createUserClient } from '../../server/test/support/apiClient.js';
import { writeRows } from '../../server/test/support/firm.js';
import {
  getButton,
  openTab,
  requestPull,
  tapButton,
  waitForEmptyQueue,
} from '../support/browser/actions.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import {
  getItemSearch,
  scanWithWedge,
} from '../support/browser/catalogueActions.js';
import {
  enterCount,
  openStartDialog,
  openTake,
  startTake,
} from '../support/browser/countsActions.js';
import { expect, test } from '../support/browser/fixtures.js';
import { getQuantityInput } from '../support/browser/vanActions.js';
import { presentBarcode, setSwitches } from '../support/previewControls.js';

const LONG_ITEM_NAME =
  '15mm Chrome Plated Thermostatic Radiator Valve and Lockshield Pack, Angled';

test('Counts in the demo', async ({ openPhone }) => {
  const page = await openPhone();
  await tapButton(page, 'Try the demo');
  await openTab(page, 'Counts');
  await captureScreen(page, 'counts/list');
  await openStartDialog(page, { locationName: 'Back Yard' });
  await captureScreen(page, 'counts/start-open-take');
  await tapButton(page, 'Open it');
  await captureScreen(page, 'counts/sheet');
  await page.getByRole('searchbox').fill('isolating');
  await captureScreen(page, 'counts/sheet-catalogue-search');
  await tapButton(page, 'Clear search');
  await tapButton(page, 'Discard this stock take');
  await captureScreen(page, 'counts/discard');
  await tapButton(page, 'Keep it');
  await tapButton(page, 'Scan a barcode');
  await presentBarcode(page, 'CMB-25');
  await expect(getQuantityInput(page, '25kW Combi Boiler')).toBeFocused();
  await captureScreen(page, 'counts/sheet-scanned');
  await tapButton(page, 'Review');
  await captureScreen(page, 'counts/review');
  await tapButton(page, 'Complete');
  await captureScreen(page, 'counts/complete');
  await tapButton(page.getByRole('dialog'), 'Complete');
  await page.getByRole('radio', { name: /^Variances/ }).click();
  await captureScreen(page, 'counts/sheet-completed');
});

test('a blind spot count by scanning, offline', async ({
  openPhone,
  backend,
  firm,
}) => {
  const retiredItem = { ...firm.otherItem, active: false };
  await writeRows(backend.pool, firm.company.id, { items: [retiredItem] });
  const page = await openPhone(firm.stores);
  await openTab(page, 'Counts');
  await captureScreen(page, 'counts/list-empty');
  await tapButton(page, 'Spot count');
  await tapButton(page, 'Start');
  await captureScreen(page, 'counts/start-error');
  await tapButton(page, /^Location:/);
  await captureScreen(page, 'counts/start-location');
  await page.getByRole('radio', { name: /^Yard/ }).click();
  await tapButton(page, 'Cancel');

  await setSwitches(page, { hasSignal: false });
  await startTake(page, { locationName: 'Shop', kind: 'spot', blind: true });
  await captureScreen(page, 'counts/spot-empty-offline');
  await tapButton(page, 'Review');
  await getButton(page, 'Keep counting').waitFor();
  await captureScreen(page, 'counts/review-empty');
  await tapButton(page, 'Keep counting');
  await page.getByRole('radio', { name: 'Scan to count' }).click();
  await presentBarcode(page, firm.item.barcode);
  await captureScreen(page, 'counts/scan-to-count');
  await tapButton(page, 'Done');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await captureScreen(page, 'counts/spot-scanned');
  await tapButton(page, 'Complete');
  await captureScreen(page, 'counts/spot-complete');
  await tapButton(page, 'Cancel');

  await tapButton(page, 'Add item');
  await scanWithWedge(getItemSearch(page.getByRole('dialog')), retiredItem.sku);
  await captureScreen(page, 'counts/add-item-warning');
  await tapButton(page, 'Close');

  await setSwitches(page, { hasSignal: true });
  await waitForEmptyQueue(page);
  const manager = await createUserClient(backend, firm.manager);
  const { rows } = await backend.pool.query(
    'SELECT id FROM stock_takes WHERE company_id = $1',
    [firm.company.id],
  );
  await manager.saveChange('discardStockTake', { id: rows[0].id });
  await requestPull(page);
  await getButton(page, 'Back to Counts').waitFor();
  await captureScreen(page, 'counts/take-gone');
});

test('conflicts and recounts, with long names', async ({
  openPhone,
  backend,
  firm,
}) => {
  const { company, shop, item, otherItem, decimalItem } = firm;
  const shopName = 'Shop and Trade Counter, Northfield Industrial Estate';
  await writeRows(backend.pool, company.id, {
    items: [{ ...item, name: LONG_ITEM_NAME }],
    locations: [{ ...shop, name: shopName }],
    users: [
      { ...firm.manager, displayName: 'Alexandria Featherstonehaugh-Smythe' },
    ],
  });
  const manager = await createUserClient(backend, firm.manager);
  const stockTakeId = randomUUID();
  await manager.saveChange('startStockTake', {
    id: stockTakeId,
    locationId: shop.id,
  });
  for (const { id: itemId } of [item, otherItem]) {
    const args = { id: randomUUID(), stockTakeId, itemId, counted: 1250 };
    await manager.saveChange('saveCount', args);
  }
  await importFile(backend.pool, company.id, {
    kind: 'levels',
    buffer: Buffer.from(`Location,SKU,Quantity\n"${shopName}",TEE-22,17`),
  });

  const page = await openPhone(firm.stores);
  await openTake(page, 'Shop');
  await enterCount(page, { itemName: LONG_ITEM_NAME, quantity: 800 });
  await captureScreen(page, 'counts/sheet-replace-or-add');
  await getButton(page, 'Still 1,250').scrollIntoViewIfNeeded();
  await captureScreen(page, 'counts/sheet-recount');
  await tapButton(page, 'Complete');
  await getButton(page, 'Keep counting').waitFor();
  await captureScreen(page, 'counts/review-conflict');
  await tapButton(page, 'Keep counting');
  await enterCount(page, { itemName: decimalItem.name, quantity: '1,500' });
  await captureScreen(page, 'counts/sheet-conflict-error');

  await tapButton(page, 'Use 800');
  await getQuantityInput(page, decimalItem.name).fill('15');
  await waitForEmptyQueue(page);
  await manager.saveChange('completeStockTake', {
    id: stockTakeId,
    confirmedUncounted: [decimalItem.id],
  });
  await requestPull(page);
  await getButton(page, 'Dismiss').waitFor();
  await captureScreen(page, 'counts/sheet-completed-first');
});
