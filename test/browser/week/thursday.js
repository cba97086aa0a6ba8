import { getVisibleText, tapButton } from '../../support/browser/actions.js';
import { getItemSearch } from '../../support/browser/catalogueActions.js';
import {
  completeTake,
  enterCount,
  startTake,
} from '../../support/browser/countsActions.js';
import { expect, test } from '../../support/browser/fixtures.js';
import { selectManageSection } from '../../support/browser/manageActions.js';
import {
  getToolCard,
  handToolOver,
} from '../../support/browser/toolActions.js';
import { recordPartUse } from '../../support/browser/vanActions.js';
import { setSwitches } from '../../support/previewControls.js';
import { ELBOW, TEE } from './itemNames.js';

export async function runThursday({
  calendar,
  engineerPage,
  storesPage,
  managerPage,
}) {
  await calendar.advanceTime('Thursday', '08:00');
  await setSwitches(engineerPage, { hasSignal: false });

  await test.step('offline, a use keeps its van when the engineer changes van', async () => {
    await recordPartUse(engineerPage, { itemName: ELBOW, jobRef: 'J-1043' });
    await tapButton(engineerPage, 'Change van');
    await tapButton(engineerPage, /^FG34 HIJ/);
    await recordPartUse(engineerPage, {
      itemName: TEE,
      quantity: 2,
      jobRef: 'j-1042 ',
    });
  });

  await test.step('offline, the tool is handed over', async () => {
    await handToolOver(engineerPage, 'Press Gun', 'Owen Engineer');
  });

  await calendar.advanceTime('Thursday', '15:00', [storesPage, managerPage]);

  await test.step('a spot count finds 1 tee in that van, before the use of 2 has synced', async () => {
    await startTake(storesPage, { locationName: 'FG34 HIJ', kind: 'spot' });
    await getItemSearch(storesPage).fill('tee 22');
    await enterCount(storesPage, { itemName: TEE, quantity: 1 });
    await expect(getVisibleText(storesPage, 'Variance −2')).toBeVisible();
    await completeTake(storesPage);
    await tapButton(storesPage, 'Back');
  });

  await calendar.advanceTime('Thursday', '16:00', [storesPage]);
  await setSwitches(engineerPage, { hasSignal: true });
  await calendar.advanceTime('Thursday', '17:00');

  await test.step('Manage shows the tool as overdue, and its handover', async () => {
    await selectManageSection(managerPage, 'Tools');
    const toolCard = getToolCard(managerPage, 'Press Gun');
    await expect(toolCard).toContainText('Test overdue');
    await toolCard.click();
    await expect(
      managerPage.getByText(/Handed .*to Owen Engineer/),
    ).toBeVisible();
    await tapButton(managerPage, 'Back');
  });
}
