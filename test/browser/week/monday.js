import {
  chooseOption,
  openTab,
  tapButton,
} from '../../support/browser/actions.js';
import {
  chooseItem,
  scanFromHome,
} from '../../support/browser/catalogueActions.js';
import { expect, test } from '../../support/browser/fixtures.js';
import {
  confirmDialog,
  getToolCard,
  openToolSection,
} from '../../support/browser/toolActions.js';
import { getQuantityInput } from '../../support/browser/vanActions.js';
import { TEE } from './itemNames.js';

export async function runMonday({ calendar, engineerPage, managerPage }) {
  await calendar.advanceTime('Monday', '07:30');

  await test.step('the manager adds 12 tees to a van list in Fleet', async () => {
    await tapButton(managerPage, 'Fleet');
    await tapButton(managerPage, 'Set up: AB12 CDE');
    await tapButton(managerPage, 'Add item');
    await chooseItem(managerPage.getByRole('dialog'), 'TEE-22');
    await managerPage.getByRole('textbox', { name: 'Full level' }).fill('12');
    await confirmDialog(managerPage, 'Save');
    await tapButton(managerPage, 'Back');
    await tapButton(managerPage, 'Back');
  });

  await test.step('the manager sets a tool’s test date', async () => {
    await openToolSection(managerPage, 'Available');
    await getToolCard(managerPage, 'Press Gun').click();
    await tapButton(managerPage, /^Test or calibration due/);
    await managerPage
      .getByLabel('Calendar')
      .fill(calendar.getDate('Wednesday'));
    await tapButton(managerPage, 'Set date');
    await tapButton(managerPage, 'Back');
  });

  await calendar.advanceTime('Monday', '08:00');

  await test.step('the engineer loads to full from the shop: tees 12, shop 8', async () => {
    await tapButton(engineerPage, 'Load van');
    await tapButton(engineerPage, /^Loading from:/);
    await chooseOption(engineerPage, 'Shop');
    await tapButton(engineerPage, 'Load to full');
    await expect(getQuantityInput(engineerPage, TEE)).toHaveValue('12');
    await tapButton(engineerPage, 'Save load');
  });

  await test.step('a scanned tool is booked out in two taps from Home', async () => {
    await openTab(engineerPage, 'Home');
    await scanFromHome(engineerPage, 'T-002');
    await expect(engineerPage.getByRole('dialog')).toContainText(
      'Test due soon',
    );
    await confirmDialog(engineerPage, 'Book out');
    await expect(engineerPage.getByText('1 tool test due')).toBeVisible();
  });
}
