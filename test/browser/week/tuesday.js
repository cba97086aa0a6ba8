import { openTab, tapButton } from '../../support/browser/actions.js';
import { scanFromHome } from '../../support/browser/catalogueActions.js';
import { expect, test } from '../../support/browser/fixtures.js';
import {
  markSelectionOrdered,
  openManageSection,
} from '../../support/browser/manageActions.js';
import { confirmDialog } from '../../support/browser/toolActions.js';
import {
  getHistoryEntry,
  getJobRefInput,
  getQuantityInput,
  pickPart,
  recordPartUse,
} from '../../support/browser/vanActions.js';
import { setSwitches } from '../../support/previewControls.js';
import { ELBOW, TEE } from './itemNames.js';

export async function runTuesday({
  firm,
  calendar,
  engineerPage,
  managerPage,
}) {
  await calendar.advanceTime('Tuesday', '08:00');
  await setSwitches(engineerPage, { hasSignal: false });

  await test.step('offline, 2 scanned elbows and 10 tees go on one job', async () => {
    await scanFromHome(engineerPage, firm.item.barcode);
    await confirmDialog(engineerPage, 'Use');
    await getJobRefInput(engineerPage).fill('J-1042');
    await getQuantityInput(engineerPage, ELBOW).fill('2');
    await tapButton(engineerPage, 'Add part');
    await pickPart(engineerPage, { itemName: TEE, quantity: 10 });
    await tapButton(engineerPage, 'Save');
  });

  await test.step('a mistyped job reference is corrected: elbows 3', async () => {
    await recordPartUse(engineerPage, { itemName: ELBOW, jobRef: 'J-1034' });
    await openTab(engineerPage, 'History');
    await tapButton(engineerPage, /^Correct: .* on job J-1034$/);
    await getJobRefInput(engineerPage).fill('J-1043');
    await confirmDialog(engineerPage, 'Save');
  });

  await test.step('the 10 tees are corrected to 1: tees 11', async () => {
    await tapButton(engineerPage, /^Correct: .* Used 10 /);
    await engineerPage.getByRole('textbox', { name: 'Quantity' }).fill('1');
    await confirmDialog(engineerPage, 'Save');
    await expect(getHistoryEntry(engineerPage, TEE, 'Used 10')).toContainText(
      'Now 1 on job J-1042',
    );
  });

  await engineerPage.reload();
  await setSwitches(engineerPage, { hasSignal: true });
  await calendar.advanceTime('Tuesday', '16:00');

  await test.step('the manager shares the reorder list by item, and marks it ordered', async () => {
    await openManageSection(managerPage, 'Reorders');
    await tapButton(managerPage, 'Group by item');
    await tapButton(managerPage, 'Share');
    await expect(managerPage.getByRole('dialog')).toContainText(
      `3 × ${ELBOW} (ELB-15) 1 × ${TEE} (TEE-22)`,
    );
    await confirmDialog(managerPage, 'Share');
    await markSelectionOrdered(managerPage);
    await expect(managerPage.getByText('On order (2)')).toBeVisible();
  });
}
