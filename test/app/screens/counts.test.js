import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { Sandbox } from '../../../dev/demo/Sandbox.js';
import { createMemoryStorage } from '../../../dev/demo/createMemoryStorage.js';
import {
  TestFirm,
  toMondayTime,
} from '../../../rules/test/support/TestFirm.js';
import { pressControl, renderDemo } from '../../support/renderDemo.js';

let firm;
beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(toMondayTime('12:00')) });
  firm = new TestFirm();
  firm.importLevel(firm.shop, 20);
  firm.importLevel(firm.shop, 7, {
    item: firm.addItem('22mm Tee', { barcode: 'TEE-22' }),
  });
});

/** Opens Counts as the manager, on a sandbox that writes to `firm.rows`. */
async function renderCounts() {
  const getNow = () => new Date().toISOString();
  const sandbox = new Sandbox({ rows: firm.rows, getNow });
  const testDevice = await renderDemo({
    cameraPermission: 'granted',
    createDemo: () => ({
      network: { isConnected: () => true, subscribe: () => () => {} },
      storage: createMemoryStorage(),
      users: { manager: firm.manager.id },
      createApi: userId => sandbox.createApi(userId),
    }),
  });
  await pressControl('tab', 'Counts');
  return testDevice;
}

async function renderSheet() {
  const testDevice = await renderCounts();
  await pressText('Shop');
  return testDevice;
}

function flushUpdates() {
  return act(() => jest.advanceTimersByTimeAsync(250));
}

/** Presses the last match, which is on the topmost screen. */
async function pressText(text, scope = screen) {
  fireEvent.press(scope.getAllByText(text).at(-1));
  await flushUpdates();
}

function confirmCompletion() {
  const dialog = screen.getByLabelText('Complete this stock take?');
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

test('with no takes, the list explains how to start one', async () => {
  await renderCounts();
  expect(screen.getByText('No stock takes')).toBeVisible();
});

test('starting a take offers the location’s open one', async () => {
  await firm.saveCount(await firm.startTake(firm.shop), 18);
  await renderCounts();
  await pressText('New stock take');
  await pressText('Choose');
  await pressControl('radio', /^Shop/);
  await pressText('Open it');
  expect(getElbowInput()).toHaveDisplayValue('18');
});

test('discarding a take moves no level', async () => {
  await firm.saveCount(await firm.startTake(firm.shop), 18);
  await renderSheet();
  fireEvent.press(screen.getByLabelText('Discard this stock take'));
  await pressText('Discard');
  expect(screen.getByText('No stock takes')).toBeVisible();
  expect(firm.getLevel(firm.shop)).toBe(20);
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
  fireEvent.press(screen.getByLabelText('Back'));
  await flushUpdates();
  expect(firm.getLine(take).counted).toBe(18);
});

test('leaving the foreground saves a typed count', async () => {
  const take = await firm.startTake(firm.shop);
  const { phone } = await renderSheet();
  await typeElbowCount('18');
  act(() => phone.updateSettings({ isForeground: false }));
  await flushUpdates();
  expect(firm.getLine(take).counted).toBe(18);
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
  fireEvent.changeText(screen.getByLabelText('Name, SKU or barcode'), 'tee');
  await flushUpdates();
  expect(listItemNames()).toEqual(['22mm Tee']);
  expect(firm.getLine(take).counted).toBe(18);
});

test('the Uncounted filter keeps a counted row until it is chosen again', async () => {
  await firm.startTake(firm.shop);
  await renderSheet();
  await pressText('Uncounted');
  fireEvent.press(screen.getByLabelText('Increase Quantity of 15mm Elbow'));
  await flushUpdates();
  expect(listItemNames()).toEqual(['15mm Elbow', '22mm Tee']);
  await pressText('Uncounted');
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

test('counts that continue the same figure are not offered as a total', async () => {
  const take = await firm.startTake(firm.shop);
  const { id: replaces } = await firm.saveCount(take, 10);
  await firm.saveCount(take, 18, { replaces, user: firm.stores });
  await firm.saveCount(take, 11, { replaces });
  await renderSheet();
  expect(screen.getByText('Use 18')).toBeTruthy();
  expect(screen.queryByText('Add to make 29')).toBeNull();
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
