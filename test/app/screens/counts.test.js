import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import {
  TestFirm,
  toMondayTime,
} from '../../../rules/test/support/TestFirm.js';
import { CountReviewScreen } from '../../../src/screens/counts/CountReviewScreen.js';
import { CountSheetScreen } from '../../../src/screens/counts/CountSheetScreen.js';
import { CountsScreen } from '../../../src/screens/counts/CountsScreen.js';
import {
  flushUpdates,
  pressLabel,
  pressText,
  renderScreens,
} from '../../support/renderScreens.js';

const SCREENS = {
  Tabs: CountsScreen,
  CountSheet: CountSheetScreen,
  CountReview: CountReviewScreen,
};

let firm, tee;
beforeEach(() => {
  firm = new TestFirm();
  firm.importLevel(firm.shop, 20);
  tee = firm.addItem('22mm Tee', { barcode: 'TEE-22' });
  firm.importLevel(firm.shop, 7, { item: tee });
});

async function renderSheet() {
  const workspace = await renderScreens(SCREENS, { firm });
  await pressText('Shop');
  return workspace;
}

async function searchSheet(text) {
  fireEvent.changeText(screen.getByLabelText('Name, SKU or barcode'), text);
  await flushUpdates();
}

function confirmCompletion() {
  const dialog = screen.getByLabelText(/^Complete this /);
  return pressText('Complete', within(dialog));
}

function getElbowInput() {
  return screen.getByLabelText('Quantity of 15mm Elbow');
}

function listInputs() {
  return screen.queryAllByLabelText(/^Quantity of /);
}

function listItemNames() {
  return listInputs().map(input =>
    input.props['aria-label'].replace('Quantity of ', ''),
  );
}

/** Leaves the field focused, as tapping a button does on a phone. */
async function typeElbowCount(text) {
  fireEvent(getElbowInput(), 'focus');
  fireEvent.changeText(getElbowInput(), text);
  await flushUpdates();
}

test('starting a take offers the location’s open one', async () => {
  await firm.saveCount(await firm.startTake(firm.shop), 18);
  await renderScreens(SCREENS, { firm });
  await pressText('New stock take');
  await pressText('Choose');
  await pressText('Shop');
  await pressText('Open it');
  expect(getElbowInput()).toHaveDisplayValue('18');
});

test('discarding a take moves no level', async () => {
  await firm.saveCount(await firm.startTake(firm.shop), 18);
  await renderSheet();
  await pressLabel('Discard this stock take');
  await pressText('Discard');
  expect(screen.getByText('No stock takes')).toBeVisible();
  expect(firm.getLevel(firm.shop)).toBe(20);
});

test('a take that a colleague discards leads back to Counts', async () => {
  const take = await firm.startTake(firm.shop);
  const { sandbox, engine } = await renderSheet();
  sandbox.writeDiff({ deletes: { stockTakes: [take] } });
  await act(() => engine.refresh());
  expect(screen.getByText('This stock take has gone')).toBeVisible();
  await pressText('Back to Counts');
  expect(screen.getByText('No stock takes')).toBeVisible();
});

test('Complete includes the count in a field that still has the focus', async () => {
  await firm.startTake(firm.shop);
  await renderSheet();
  await typeElbowCount('18');
  await pressText('Complete');
  expect(screen.getByText('1 item not counted')).toBeVisible();
  await confirmCompletion();
  expect(firm.getLevel(firm.shop)).toBe(18);
});

test('Complete stops at an invalid count', async () => {
  await firm.startTake(firm.shop);
  await renderSheet();
  await typeElbowCount('1.5');
  await pressText('Complete');
  expect(screen.getByText('1 count not saved')).toBeVisible();
  expect(screen.queryByText('Complete this stock take?')).toBeNull();
});

test('leaving the sheet saves a typed count', async () => {
  const take = await firm.startTake(firm.shop);
  await renderSheet();
  await typeElbowCount('18');
  await pressLabel('Back');
  expect(firm.getLine(take).counted).toBe(18);
});

test('the keyboard replaces Complete with Done', async () => {
  await firm.startTake(firm.shop);
  await renderSheet();
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
  expect(screen.queryByText('Complete')).toBeNull();
  expect(screen.getByText('Done')).toBeVisible();
  act(() => DeviceEventEmitter.emit('keyboardDidHide'));
  expect(screen.getByText('Complete')).toBeVisible();
});

test('hiding the keyboard saves a typed count', async () => {
  const take = await firm.startTake(firm.shop);
  await renderSheet();
  await typeElbowCount('18');
  act(() => DeviceEventEmitter.emit('keyboardDidHide'));
  await flushUpdates();
  expect(firm.getLine(take).counted).toBe(18);
});

test('a search that hides a row saves its typed count', async () => {
  const take = await firm.startTake(firm.shop);
  await renderSheet();
  await typeElbowCount('18');
  await searchSheet('tee');
  expect(listItemNames()).toEqual(['22mm Tee']);
  expect(firm.getLine(take).counted).toBe(18);
});

test('the Uncounted filter keeps a counted row until it is chosen again', async () => {
  await firm.startTake(firm.shop);
  await renderSheet();
  await pressText('Uncounted');
  await pressLabel('Increase Quantity of 15mm Elbow');
  expect(listItemNames()).toEqual(['15mm Elbow', '22mm Tee']);
  await pressText('Uncounted');
  expect(listItemNames()).toEqual(['22mm Tee']);
});

test('the Uncounted filter outlasts a search', async () => {
  await firm.saveCount(await firm.startTake(firm.shop), 18);
  await renderSheet();
  await pressText('Uncounted');
  await searchSheet('elbow');
  expect(listItemNames()).toEqual(['15mm Elbow']);
  await searchSheet('');
  expect(listItemNames()).toEqual(['22mm Tee']);
});

test('Add item puts a catalogue item first on the sheet', async () => {
  firm.addItem('Boiler Pump', { sku: 'PUMP' });
  await firm.startTake(firm.shop);
  await renderSheet();
  await pressText('Add item');
  await pressText('Boiler Pump');
  expect(listItemNames()).toEqual(['Boiler Pump', '15mm Elbow', '22mm Tee']);
});

test.each([
  ['Replace with 8', 8],
  ['Add to make 18', 18],
])('recounting a colleague’s 10 offers %s', async (label, counted) => {
  const take = await firm.startTake(firm.shop);
  await firm.saveCount(take, 10, { user: firm.stores });
  await renderSheet();
  await typeElbowCount('8');
  await pressText(label);
  expect(firm.getLine(take).counts).toMatchObject([{ counted }]);
});

test('a conflict is settled in the review, at the chosen count’s time', async () => {
  const take = await firm.startTake(firm.shop);
  const { countedAt } = await firm.saveCount(take, 10, { user: firm.stores });
  await firm.saveCount(take, 8);
  await renderSheet();
  await pressText('Complete');
  expect(screen.getByText('Keep counting')).toBeVisible();
  await pressText('Use 10');
  expect(firm.getLine(take).counts).toMatchObject([{ counted: 10, countedAt }]);
});

test('counts that continue the same figure are not offered as a total', async () => {
  const take = await firm.startTake(firm.shop);
  const { id: replaces } = await firm.saveCount(take, 10);
  await firm.saveCount(take, 18, { replaces, user: firm.stores });
  await firm.saveCount(take, 11, { replaces });
  await renderSheet();
  expect(screen.getByText('Use 18')).toBeTruthy();
  expect(screen.queryByText('Add to make 29')).toBeNull();
});

test('a recount after a desk figure sets the level', async () => {
  await firm.saveCount(await firm.startTake(firm.shop), 18);
  firm.importLevel(firm.shop, 30, { at: toMondayTime('11:00') });
  await renderSheet();
  await pressText('Still 18');
  await pressText('Complete');
  await confirmCompletion();
  expect(firm.getLevel(firm.shop)).toBe(18);
});

test('a blind count hides expected figures until the review', async () => {
  await firm.saveCount(await firm.startTake(firm.shop, { blind: true }), 18);
  await renderSheet();
  expect(screen.queryByText(/Expected|Variance|\b20\b/)).toBeNull();
  await pressText('Review');
  expect(screen.getByText('−2')).toBeVisible();
});

test('the review of a blind count hides what an uncounted item should be', async () => {
  await firm.startTake(firm.shop, { blind: true });
  await renderSheet();
  await pressText('Review');
  expect(screen.getByText('15mm Elbow')).toBeVisible();
  expect(screen.queryByText('20')).toBeNull();
});

test('an item in the review opens on the sheet', async () => {
  await firm.startTake(firm.shop);
  await renderSheet();
  await pressText('Review');
  await pressText('22mm Tee');
  expect(listItemNames()).toEqual(['22mm Tee', '15mm Elbow']);
});

test('a label held in view counts once', async () => {
  await firm.startTake(firm.shop, { kind: 'spot' });
  const { phone } = await renderSheet();
  await pressText('Scan to count');
  for (let frameIndex = 0; frameIndex < 8; frameIndex += 1) {
    act(() => phone.emitFrame([{ type: 'code-128', value: 'TEE-22' }]));
    await flushUpdates();
  }
  expect(screen.getByText('Total 1')).toBeVisible();
});

test('a pack’s barcode asks for the total, not the number of packs', async () => {
  const link = { barcode: 'BOX', itemId: tee.id, packSize: 10 };
  await firm.saveChange('linkBarcode', link);
  await firm.startTake(firm.shop);
  await renderSheet();
  fireEvent(screen.getByLabelText('Name, SKU or barcode'), 'submitEditing', {
    nativeEvent: { text: 'BOX' },
  });
  expect(screen.getByText(/^Pack of 10 scanned/)).toBeVisible();
});

test('a spot count sets only the level that was counted', async () => {
  await firm.startTake(firm.shop, { kind: 'spot' });
  await renderSheet();
  await searchSheet('tee');
  await pressLabel('Increase Quantity of 22mm Tee');
  await pressText('Complete');
  await confirmCompletion();
  expect([firm.getLevel(firm.shop, tee), firm.getLevel(firm.shop)]).toEqual([
    1, 20,
  ]);
});

test('counting on a 2,000-line sheet redraws only the edited row', async () => {
  for (let index = 2; index < 2000; index += 1) {
    firm.importLevel(firm.shop, 1, { item: firm.addItem(`Valve ${index}`) });
  }
  await firm.startTake(firm.shop);
  await renderSheet();
  // A row creates new handlers each time it renders.
  const listHandlers = () => listInputs().map(input => input.props.onFocus);
  const previousHandlers = listHandlers();
  await typeElbowCount('18');
  fireEvent(getElbowInput(), 'blur');
  await flushUpdates();

  expect(screen.getByText('1 of 2,000 counted')).toBeVisible();
  expect(
    listHandlers().filter(handler => !previousHandlers.includes(handler)),
  ).toHaveLength(1);
});
