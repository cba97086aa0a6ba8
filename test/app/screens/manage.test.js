import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressControl, renderDemo } from '../../support/renderDemo.js';

async function openTile(label) {
  const testDevice = await renderDemo();
  const tile = await screen.findByRole('button', { name: label });
  await act(async () => fireEvent.press(tile));
  return testDevice;
}

async function openVanSetup() {
  await openTile('Fleet');
  await pressControl('button', 'Set up: FD72 WRN');
}

async function openFullLevelDialog() {
  await openVanSetup();
  fireEvent.changeText(
    await screen.findByLabelText('Search the van list'),
    'ISO-15',
  );
  await pressControl('button', /15mm Isolating Valve/);
}

test('Home tells an engineer that the van check is due', async () => {
  await renderDemo({ role: 'engineer' });
  await pressControl('tab', 'Home');
  expect(screen.getByRole('button', { name: /Not done/ })).toBeVisible();
});

test('an open take on Home opens its count sheet', async () => {
  await renderDemo({ role: 'stores' });
  await pressControl('tab', 'Home');
  await pressControl('button', /Stock take · \d+ of \d+ counted/);
  expect(await screen.findByRole('button', { name: 'Complete' })).toBeVisible();
});

test('marking all lines ordered empties the list', async () => {
  await openTile('Reorder list');
  await pressControl('button', 'Group by item');
  await pressControl('button', 'Mark all ordered');
  await pressControl('button', 'Mark ordered');
  expect(await screen.findByText('Nothing to order')).toBeVisible();
});

test('an ordered line is listed under On order', async () => {
  await openTile('Reorder list');
  await pressControl('radio', /On order/);
  expect(screen.getByText('15mm Isolating Valve')).toBeVisible();
});

test('sharing a selected van leaves the other vans out', async () => {
  const { phone } = await openTile('Reorder list');
  await pressControl('checkbox', /FD72 WRN/);
  await pressControl('button', 'Share');
  expect(phone.getPrompt().message.match(/^F\w{3} \w{3}$/gm)).toEqual([
    'FD72 WRN',
  ]);
});

test('a job found by its reference shares its parts', async () => {
  const { phone } = await openTile('Parts by job');
  fireEvent.changeText(
    await screen.findByLabelText('Search by job reference'),
    'j-1010 ',
  );
  await pressControl('button', /J-1010/);
  await pressControl('button', 'Share');
  expect(phone.getPrompt().message).toMatch(/^Parts used on job J-1010\n\n\d/);
  await act(async () => phone.answerPrompt(true));
});

test('a blank full level is refused beside its field', async () => {
  await openFullLevelDialog();
  fireEvent.changeText(await screen.findByLabelText('Full level'), '');
  await pressControl('button', 'Save');
  expect(await screen.findByText('Enter a quantity.')).toBeVisible();
});

test('an item can be taken off the van list', async () => {
  await openFullLevelDialog();
  await pressControl('button', 'Take off the van list');
  expect(await screen.findByText('Not on this van list')).toBeVisible();
});

test('parts used in Load can be turned off', async () => {
  await openVanSetup();
  await pressControl('tab', 'Drivers and loading');
  await pressControl('switch', 'Parts used in Load');
  expect(await screen.findByRole('switch', { checked: false })).toBeVisible();
});

test('a removed driver can be chosen again', async () => {
  await openVanSetup();
  await pressControl('tab', 'Drivers and loading');
  await pressControl('button', 'Remove driver: Callum Reeve');
  await screen.findByText('No driver');
  await pressControl('button', 'Add a driver');
  expect(
    await screen.findByRole('radio', { name: /Callum Reeve/ }),
  ).toBeVisible();
});
