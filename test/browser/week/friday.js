import {
  chooseOption,
  getButton,
  getVisibleText,
  tapButton,
} from '../../support/browser/actions.js';
import {
  chooseItem,
  fillLinkDialog,
  getItemSearch,
  openCatalogue,
} from '../../support/browser/catalogueActions.js';
import {
  completeTake,
  enterCount,
  startTake,
} from '../../support/browser/countsActions.js';
import { expect, test } from '../../support/browser/fixtures.js';
import { selectManageSection } from '../../support/browser/manageActions.js';
import {
  getQuantityInput,
  loadItem,
} from '../../support/browser/vanActions.js';
import {
  presentBarcode,
  setSwitches,
  withdrawBarcode,
} from '../../support/previewControls.js';
import { ELBOW, PIPE, TEE } from './itemNames.js';

const BOX_BARCODE = '5099999000016';

export async function runFriday({
  firm,
  calendar,
  engineerPage,
  storesPage,
  managerPage,
}) {
  await calendar.advanceTime('Friday', '08:00');
  await setSwitches(storesPage, { hasSignal: false });

  await test.step('offline, a blind take of the shop hides expected figures', async () => {
    await startTake(storesPage, { locationName: 'Shop', blind: true });
    await enterCount(storesPage, { itemName: PIPE, quantity: 29.75 });
    await enterCount(storesPage, { itemName: TEE, quantity: 7 });
    await expect(storesPage.getByText(/^(Expected|Variance) /)).toHaveCount(0);
  });

  await test.step('an unknown barcode is linked as a box of 20 elbows', async () => {
    await chooseOption(storesPage, 'Scan to count');
    await presentBarcode(storesPage, BOX_BARCODE);
    await tapButton(storesPage, 'Link to an item');
    await presentBarcode(storesPage, BOX_BARCODE);
    await fillLinkDialog(storesPage, { sku: 'ELB-15', packSize: 20 });
    await tapButton(storesPage, 'Link');
    await expect(getVisibleText(storesPage, 'Total 20')).toBeVisible();
  });

  await test.step('two more boxes are scanned, and one scan is undone', async () => {
    for (const total of [40, 60]) {
      await withdrawBarcode(storesPage);
      await presentBarcode(storesPage, BOX_BARCODE);
      await expect(getVisibleText(storesPage, `Total ${total}`)).toBeVisible();
    }
    await tapButton(storesPage, 'Undo');
    await tapButton(storesPage, 'Done');
  });

  await test.step('a keyboard-wedge scanner adds 3 loose elbows', async () => {
    await getItemSearch(storesPage).click();
    await storesPage.keyboard.type(`${firm.item.barcode}\n`.repeat(3));
    await expect(getQuantityInput(storesPage, ELBOW)).toHaveValue('43');
  });

  await calendar.advanceTime('Friday', '10:00', [engineerPage]);

  await test.step('back in their own van, the engineer loads 2.5 m of the counted pipe', async () => {
    await loadItem(engineerPage, { itemName: PIPE, quantity: 2.5 });
  });

  await calendar.advanceTime('Friday', '11:00', [engineerPage]);

  await test.step('the take is reviewed and completed before the phone knows of the load', async () => {
    await tapButton(storesPage, 'Review');
    await expect(getButton(storesPage, /^15mm Elbow/)).toContainText(
      /Expected\s*46\s*Counted\s*43/,
    );
    await completeTake(storesPage);
  });

  await setSwitches(storesPage, { hasSignal: true });
  await calendar.advanceTime('Friday', '15:00');

  await test.step('the manager reads a job’s parts for its invoice', async () => {
    await selectManageSection(managerPage, 'Jobs');
    await expect(getButton(managerPage, /^J-1042/)).toContainText(
      `2 × ${ELBOW}3 × ${TEE}`,
    );
    await tapButton(managerPage, 'Back');
  });

  await test.step('the shop’s level of elbows is explained by its movements', async () => {
    await openCatalogue(managerPage);
    await chooseItem(managerPage, 'ELB-15');
    await tapButton(managerPage, /^Shop/);
    await expect(
      getVisibleText(managerPage, /^(Counted as|Loaded into|Set to) /),
    ).toHaveText([
      'Counted as 43',
      'Loaded into AB12 CDE',
      'Set to 50 from the desk system',
    ]);
  });
}
