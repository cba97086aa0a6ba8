import {
  chooseOption,
  openTab,
  tapButton,
} from '../../support/browser/actions.js';
import { expect, test } from '../../support/browser/fixtures.js';
import { selectManageSection } from '../../support/browser/manageActions.js';
import { confirmDialog } from '../../support/browser/toolActions.js';
import {
  getBoxRow,
  getHistoryEntry,
  getQuantityInput,
} from '../../support/browser/vanActions.js';
import { ELBOW, TEE } from './itemNames.js';

async function openTeeTransfer(page, actionLabel, quantity) {
  await tapButton(page, `More actions: ${TEE}`);
  await tapButton(page, actionLabel);
  await page.getByRole('textbox', { name: 'Quantity' }).fill(String(quantity));
}

export async function runWednesday({ calendar, engineerPage, managerPage }) {
  await calendar.advanceTime('Wednesday', '07:30');

  await test.step('a check finds 2 of the 3 elbows, and the box is corrected to match', async () => {
    await tapButton(engineerPage, 'Check van');
    await getQuantityInput(engineerPage, ELBOW).fill('2');
    await tapButton(engineerPage, 'Tick the rest');
    await tapButton(engineerPage, 'Submit check');
    await tapButton(engineerPage, 'Correct box to match');
    await confirmDialog(engineerPage, 'Correct box');
  });

  await test.step('three taps from Home refill the van from the shop: shop elbows 46, tees 7', async () => {
    await openTab(engineerPage, 'Home');
    await tapButton(engineerPage, 'Load van');
    await tapButton(engineerPage, 'Load to full');
    await tapButton(engineerPage, 'Save load');
  });

  await test.step('2 tees are returned to the yard and 3 given to another van', async () => {
    await openTab(engineerPage, 'Box');
    await openTeeTransfer(engineerPage, 'Return to stores', 2);
    await tapButton(engineerPage, /^Return to:/);
    await chooseOption(engineerPage, 'Yard');
    await confirmDialog(engineerPage, 'Return');
    await openTeeTransfer(engineerPage, 'Give to another van', 3);
    await tapButton(engineerPage, /^Give to:/);
    await tapButton(engineerPage, /^FG34 HIJ/);
    await confirmDialog(engineerPage, 'Give');
    await expect(getBoxRow(engineerPage, TEE)).toContainText('7 of 12');
  });

  await calendar.advanceTime('Wednesday', '10:00');

  await test.step('the refill has settled the order', async () => {
    await expect(managerPage.getByText('On order (0)')).toBeVisible();
  });

  await test.step('Fleet shows the check and its shortage', async () => {
    await selectManageSection(managerPage, 'Fleet');
    await expect(
      managerPage.getByText('1 of 2 vans checked today'),
    ).toBeVisible();
    await expect(
      managerPage.getByText(`${ELBOW}: 2 of 6 present`),
    ).toBeVisible();
  });

  await test.step('the manager opens the van that was given the tees', async () => {
    await tapButton(managerPage, 'Open van: FG34 HIJ');
    await openTab(managerPage, 'History');
    await expect(
      getHistoryEntry(managerPage, TEE, 'Received 3 from AB12 CDE'),
    ).toBeVisible();
    await tapButton(managerPage, 'Back');
  });
}
