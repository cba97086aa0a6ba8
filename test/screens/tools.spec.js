import { randomUUID } from 'node:crypto';
import { writeRows } from '../../server/test/support/firm.js';
import { getButton, openTab, tapButton } from '../support/browser/actions.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import { test } from '../support/browser/fixtures.js';
import { openManageSection } from '../support/browser/manageActions.js';
import {
  bookToolOut,
  getToolCard,
  openToolSection,
} from '../support/browser/toolActions.js';
import { presentBarcode, setSwitches } from '../support/previewControls.js';

const LONG_TOOL_NAME =
  'Cordless Hydraulic Press Gun with 15mm, 22mm, 28mm and 35mm M-Profile Jaws';

test('the tool lists and their dialogs', async ({ openPhone }) => {
  const page = await openPhone();
  await tapButton(page, 'Try the demo');
  await openToolSection(page, 'Mine');
  await captureScreen(page, 'tools/mine');
  await tapButton(page, 'Book in: Thermal Imaging Camera');
  await captureScreen(page, 'tools/book-in');
  await page.getByRole('radio', { name: 'No' }).click();
  await tapButton(page, 'Book in');
  await captureScreen(page, 'tools/book-in-fault');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Flag: Thermal Imaging Camera');
  await captureScreen(page, 'tools/flag');
  await tapButton(page, 'Cancel');

  await openToolSection(page, 'Available');
  await captureScreen(page, 'tools/available');
  await tapButton(page, 'Book out: Digital Manometer');
  await captureScreen(page, 'tools/book-out');
  await tapButton(page, 'Cancel');
  await tapButton(page, /out with others$/);
  await getToolCard(page, 'Flue Gas Analyser').scrollIntoViewIfNeeded();
  await captureScreen(page, 'tools/out-with-others');

  await openToolSection(page, 'Out of service');
  await captureScreen(page, 'tools/out-of-service');
  await tapButton(page, 'Clear fault: Reciprocating Saw');
  await captureScreen(page, 'tools/clear-fault');
  await tapButton(page, 'Cancel');

  await page.getByRole('searchbox').fill('drill');
  await captureScreen(page, 'tools/search');

  await openTab(page, 'More');
  await page.getByRole('radio', { name: 'Engineer' }).click();
  await getButton(page, 'Exit demo').waitFor({ state: 'hidden' });
  await openTab(page, 'Tools');
  await page.getByRole('searchbox').fill('zzzz');
  await captureScreen(page, 'tools/search-empty');
  await tapButton(page, 'Scan a barcode');
  await presentBarcode(page, 'WR-105');
  await page.getByText('Already booked out').waitFor();
  await captureScreen(page, 'tools/already-booked-out');
});

test('a manager’s tool detail and attention list', async ({ openPhone }) => {
  const page = await openPhone();
  await tapButton(page, 'Try the demo');
  await openToolSection(page, 'Mine');
  await getToolCard(page, 'Drain Inspection Camera').click();
  await captureScreen(page, 'tools/detail');
  await tapButton(page, /^Hand over/);
  await page.getByRole('radio', { name: 'Priya Nandra' }).click();
  await captureScreen(page, 'tools/hand-over');
  await tapButton(page, 'Cancel');
  await tapButton(page, /^Clear flag/);
  await captureScreen(page, 'tools/clear-flag');
  await tapButton(page, 'Cancel');
  await tapButton(page, /^Test or calibration due/);
  await captureScreen(page, 'tools/due-date');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Back');
  await openManageSection(page, 'Tools');
  await captureScreen(page, 'tools/attention');
});

test('tools when empty, offline or long-named', async ({
  openPhone,
  backend,
  firm,
}) => {
  const tool = {
    ...firm.tool,
    name: LONG_TOOL_NAME,
    attentionNote:
      'The 22mm jaw is worn and leaves a burr\nOne battery is missing',
    dueDate: '2020-03-02',
  };
  const users = Array.from({ length: 8 }, (_, index) => ({
    ...firm.otherEngineer,
    id: randomUUID(),
    email: `fitter-${index}@example.test`,
    displayName: `Fitter ${index + 1}`,
  }));
  await writeRows(backend.pool, firm.company.id, { tools: [tool], users });
  const page = await openPhone(firm.engineer);
  await openToolSection(page, 'Mine');
  await captureScreen(page, 'tools/mine-empty');

  await page.route('**/tools/*/events*', route => route.abort());
  await openToolSection(page, 'Available');
  await getToolCard(page, LONG_TOOL_NAME).click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'tools/detail-error');
  await tapButton(page, 'Back');

  await setSwitches(page, { hasSignal: false });
  await captureScreen(page, 'tools/available-offline');
  await bookToolOut(page, LONG_TOOL_NAME);
  await openToolSection(page, 'Mine');
  await captureScreen(page, 'tools/mine-unsent');
  await openToolSection(page, 'Out of service');
  await captureScreen(page, 'tools/out-of-service-empty');
  await openToolSection(page, 'Mine');
  await getToolCard(page, LONG_TOOL_NAME).click();
  await tapButton(page, /^Hand over/);
  await page.getByRole('searchbox', { name: 'Search by name' }).fill('owen');
  await captureScreen(page, 'tools/hand-over-search');
});
