import { getLevelQuantity } from '@brimful/rules';
import { importFile } from '../../server/src/desk/imports/importFile.js';
import {
  createUserClient,
  createVanChange,
} from '../../server/test/support/apiClient.js';
import {
  getButton,
  getVisibleText,
  requestPull,
  tapButton,
  waitForEmptyQueue,
} from '../support/browser/actions.js';
import {
  completeTake,
  enterCount,
  openTake,
  startTake,
} from '../support/browser/countsActions.js';
import { expect, test } from '../support/browser/fixtures.js';
import { getQuantityInput } from '../support/browser/vanActions.js';
import { presentBarcode, setSwitches } from '../support/previewControls.js';

const ELBOW = '15mm Elbow';
const TEE = '22mm Equal Tee';
const PIPE = '15mm Copper Pipe';

/** Resolves to the server's shop levels of the elbow, the tee and the pipe. */
async function fetchShopLevels(backend, firm) {
  const client = await createUserClient(backend, firm.manager);
  await client.pullAllPages();
  return [firm.item, firm.otherItem, firm.decimalItem].map(item =>
    getLevelQuantity(client.rows, firm.shop.id, item.id),
  );
}

async function typeAndSubmit(page, text) {
  await page.keyboard.type(text);
  await page.keyboard.press('Enter');
}

test('Acceptance check 7: Stock take lock', async ({
  openPhone,
  backend,
  firm,
}) => {
  const page = await openPhone(firm.stores);
  await startTake(page, { locationName: 'Shop' });
  await enterCount(page, { itemName: ELBOW, quantity: 48 });
  await getQuantityInput(page, PIPE).fill('29,5');

  await tapButton(page, 'Complete');
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText(`Its level becomes 0: • ${TEE}`);
  await tapButton(dialog, 'Complete');

  await expect(getVisibleText(page, 'Completed')).toBeVisible();
  await expect(getQuantityInput(page, TEE)).toHaveValue('0');
  for (const itemName of [ELBOW, TEE, PIPE]) {
    await expect(getQuantityInput(page, itemName)).not.toBeEditable();
  }
  await waitForEmptyQueue(page);
  expect(await fetchShopLevels(backend, firm)).toEqual([48, 0, 29.5]);
});

test('Acceptance check 11: Camera refused', async ({ openPhone, firm }) => {
  const page = await openPhone(firm.stores, { cameraPermission: 'refused' });
  await startTake(page, { locationName: 'Shop' });
  await expect(getButton(page, /scan/i)).toHaveCount(0);
  await expect(page.getByRole('radio', { name: /scan/i })).toHaveCount(0);

  await page.getByRole('searchbox').fill('TEE-22');
  await expect(page.getByRole('textbox')).toHaveAccessibleName(
    `Quantity of ${TEE}`,
  );
});

test('two people count one take while stock moves', async ({
  openPhone,
  backend,
  firm,
}) => {
  const engineer = await createUserClient(backend, firm.engineer);
  const loadFromShop = (item, qty) =>
    engineer.fetchBody(
      createVanChange(firm, 'load', qty, {
        itemId: item.id,
        fromLocationId: firm.shop.id,
      }),
    );
  const storesPage = await openPhone(firm.stores);
  await startTake(storesPage, { locationName: 'Shop' });
  await enterCount(storesPage, { itemName: ELBOW, quantity: 48 });
  await expect(getVisibleText(storesPage, '1 of 3 counted')).toBeVisible();
  await waitForEmptyQueue(storesPage);
  await loadFromShop(firm.item, 5);
  await loadFromShop(firm.decimalItem, 10);

  const managerPage = await openPhone(firm.manager);
  await openTake(managerPage, 'Shop');
  await setSwitches(managerPage, { hasSignal: false });
  await enterCount(managerPage, { itemName: TEE, quantity: 8 });
  await enterCount(storesPage, { itemName: TEE, quantity: 10 });
  await enterCount(managerPage, { itemName: PIPE, quantity: 20.5 });
  await loadFromShop(firm.otherItem, 2);
  await setSwitches(managerPage, { hasSignal: true });
  await waitForEmptyQueue(managerPage);

  await requestPull(storesPage);
  await expect(getVisibleText(storesPage, '3 of 3 counted')).toBeVisible();
  await tapButton(storesPage, 'Complete');
  await expect(getButton(storesPage, 'Complete')).toBeDisabled();
  await tapButton(storesPage, 'Add to make 18');
  await completeTake(storesPage);
  await waitForEmptyQueue(storesPage);
  expect(await fetchShopLevels(backend, firm)).toEqual([43, 16, 20.5]);
});

test('the focus follows Enter and each scan', async ({ openPhone, firm }) => {
  const page = await openPhone(firm.stores);
  await startTake(page, { locationName: 'Shop' });

  await test.step('Enter stays on an invalid count', async () => {
    await enterCount(page, { itemName: PIPE, quantity: '1,500' });
    await expect(getQuantityInput(page, PIPE)).toBeFocused();
  });
  await test.step('Enter moves to the next row', async () => {
    await enterCount(page, { itemName: PIPE, quantity: 30 });
    await expect(getQuantityInput(page, ELBOW)).toBeFocused();
  });
  await test.step('the camera jumps to the item', async () => {
    await tapButton(page, 'Scan a barcode');
    await presentBarcode(page, firm.otherItem.sku);
    await expect(getQuantityInput(page, TEE)).toBeFocused();
    await typeAndSubmit(page, '19');
  });
  await test.step('a keyboard-wedge scanner jumps to the item, and back', async () => {
    await page.getByRole('searchbox').click();
    await typeAndSubmit(page, firm.item.barcode);
    await expect(getQuantityInput(page, ELBOW)).toBeFocused();
    await typeAndSubmit(page, '48');
    await expect(page.getByRole('searchbox')).toBeFocused();
  });
  await expect(getVisibleText(page, '3 of 3 counted')).toBeVisible();
});

test('a 2,000-line sheet loses no typed count', async ({
  openPhone,
  backend,
  firm,
}) => {
  const skus = Array.from({ length: 2000 }, (_value, index) => `V${index}`);
  const importLines = (kind, lines) =>
    importFile(backend.pool, firm.company.id, {
      kind,
      buffer: Buffer.from(lines.join('\n')),
    });
  await importLines('items', [
    'SKU,Name',
    ...skus.map(sku => `${sku},Valve ${sku}`),
  ]);
  await importLines('levels', [
    'Location,SKU,Quantity',
    ...skus.map(sku => `Yard,${sku},5`),
  ]);
  const page = await openPhone(firm.stores);
  await startTake(page, { locationName: 'Yard' });

  await test.step('to scrolling', async () => {
    // FlatList never unmounts its first few rows.
    const input = getQuantityInput(page, 'Valve V8');
    await input.click();
    await page.keyboard.type('11');
    await expect(async () => {
      await page.mouse.wheel(0, 3000);
      expect(await input.count()).toBe(0);
    }).toPass();
    await page.mouse.wheel(0, -100_000);
    await expect(input).toHaveValue('11');
  });
  await test.step('to a pull', async () => {
    await getQuantityInput(page, 'Valve V1').fill('12');
    await importLines('items', ['SKU,Name', 'V2,Valve V2 Renamed']);
    await requestPull(page);
    await getQuantityInput(page, 'Valve V2 Renamed').waitFor();
    await expect(getQuantityInput(page, 'Valve V1')).toBeFocused();
    await expect(getQuantityInput(page, 'Valve V1')).toHaveValue('12');
  });
  await test.step('to a relaunch', async () => {
    await page.reload();
    await openTake(page, 'Yard');
    await expect(getQuantityInput(page, 'Valve V1')).toHaveValue('12');
    await expect(getVisibleText(page, '2 of 2,000 counted')).toBeVisible();
  });
});
