import { getButton, openTab, tapButton } from '../support/browser/actions.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import { test } from '../support/browser/fixtures.js';
import {
  ELBOW,
  ENGINEER_WITHOUT_VAN,
  PUMP,
  VALVE,
  importVanFirm,
} from '../support/browser/importVanFirm.js';
import {
  getJobRefInput,
  getQuantityInput,
  loadItem,
  openVanSection,
  pickPart,
  searchBox,
  submitFullCheck,
} from '../support/browser/vanActions.js';
import { presentBarcode, setSwitches } from '../support/previewControls.js';

test('the van in the demo', async ({ openPhone }) => {
  const page = await openPhone();
  await tapButton(page, 'Try the demo');
  await openVanSection(page, 'Check');
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'van/check');
  await submitFullCheck(page);
  await captureScreen(page, 'van/check-complete');
  await openTab(page, 'Box');
  await captureScreen(page, 'van/box');
  await searchBox(page, VALVE);
  await tapButton(page, `Use part: ${VALVE}`);
  await captureScreen(page, 'van/use');
  await tapButton(page, 'Back');
  await openTab(page, 'Load');
  await captureScreen(page, 'van/load');
  await tapButton(page, /^Loading from:/);
  await captureScreen(page, 'van/load-source');
  await page.getByRole('radio', { name: 'Mill Lane Shop' }).click();
  await tapButton(page, 'Load to full');
  await captureScreen(page, 'van/load-to-full');
  await page.getByRole('radio', { name: 'Parts used' }).click();
  await captureScreen(page, 'van/load-parts-used');
  await openTab(page, 'History');
  await captureScreen(page, 'van/history');
  await openTab(page, 'Home');
  await tapButton(page, 'Fleet');
  await tapButton(page, 'Open van: FD72 WRN');
  await page.getByRole('searchbox', { name: 'Search the box' }).fill('valve');
  await captureScreen(page, 'van/detail');
});

test.describe('in an imported firm', () => {
  let page;

  test.beforeEach(async ({ backend, openPhone }) => {
    await importVanFirm(backend.pool);
    page = await openPhone(ENGINEER_WITHOUT_VAN);
    await openTab(page, 'Van');
  });

  test('empty states, and a check with shortages', async () => {
    await captureScreen(page, 'van/no-van');
    await tapButton(page, 'Use another van today');
    await captureScreen(page, 'van/van-picker');
    await tapButton(page, /^FG22 HJK/);
    for (const section of ['Check', 'Box', 'Load', 'History']) {
      await openTab(page, section);
      await captureScreen(page, `van/${section.toLowerCase()}-empty`);
    }

    await tapButton(page, 'Change van');
    await tapButton(page, /^AB21 CDE/);
    await openTab(page, 'Check');
    await getQuantityInput(page, VALVE).fill('3');
    await tapButton(page, 'Submit check');
    await captureScreen(page, 'van/check-error');
    await tapButton(page, 'Show all items');
    await tapButton(page, 'Discard this check');
    await captureScreen(page, 'van/check-discard');
    await tapButton(page, 'Keep going');
    await submitFullCheck(page);
    await captureScreen(page, 'van/check-shortages');
    await tapButton(page, 'Correct box to match');
    await captureScreen(page, 'van/check-match');
    await tapButton(page, 'Correct box');
    await captureScreen(page, 'van/check-matched');
    await loadItem(page, { itemName: VALVE, quantity: 1 });
    await openTab(page, 'Check');
    await tapButton(page, 'Check again');
    await captureScreen(page, 'van/check-again');
  });

  test('long names and errors, with no signal', async () => {
    await setSwitches(page, { hasSignal: false });
    await tapButton(page, 'Use another van today');
    await tapButton(page, /^AB21 CDE/);
    await openTab(page, 'Box');
    await tapButton(page, 'Scan a barcode');
    await presentBarcode(page, 'PUMP-HE-15-60-130-UNIONS');
    await getButton(page, 'Load it').waitFor();
    await captureScreen(page, 'van/box-scan-unmatched');
    await tapButton(page, 'Load it');
    await getQuantityInput(page, PUMP).fill('12000');
    await captureScreen(page, 'van/load-part');
    await tapButton(page, 'Save load');
    await getButton(page, `More actions: ${PUMP}`).scrollIntoViewIfNeeded();
    await captureScreen(page, 'van/box-offline');

    await tapButton(page, `More actions: ${PUMP}`);
    await captureScreen(page, 'van/box-menu');
    await tapButton(page, 'Give to another van');
    await tapButton(page, 'Give');
    await captureScreen(page, 'van/box-give-error');
    await tapButton(page, 'Cancel');
    await tapButton(page, `More actions: ${ELBOW}`);
    await tapButton(page, 'Return to stores');
    await captureScreen(page, 'van/box-return');
    await tapButton(page, 'Cancel');

    await tapButton(page, `Use part: ${PUMP}`);
    await tapButton(page, 'Add part');
    await pickPart(page, { itemName: VALVE, quantity: 1.5 });
    await tapButton(page, 'Save');
    await captureScreen(page, 'van/use-errors');
    await tapButton(page, `Remove ${VALVE}`);
    await getJobRefInput(page).fill('WO-2027-000148-RIVERSIDE-COURT');
    await tapButton(page, 'Save');

    await openTab(page, 'History');
    await tapButton(page, /^Correct: .*, Used 1/);
    await captureScreen(page, 'van/history-correct');
    await tapButton(page, 'Increase Quantity');
    await tapButton(page, 'Save');
    await captureScreen(page, 'van/history-corrected');
  });
});
