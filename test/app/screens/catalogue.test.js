import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { pressControl, renderDemo } from '../../support/renderDemo.js';

const UNKNOWN_BARCODE = '5099999000016';
const SEARCH_LABEL = 'Name, SKU or barcode';

async function openHomeScanner(options) {
  const testDevice = await renderDemo({
    cameraPermission: 'granted',
    ...options,
  });
  await pressControl('button', 'Scan anything');
  await screen.findByTestId('camera');
  return testDevice;
}

async function openCatalogue(options) {
  const testDevice = await renderDemo(options);
  await pressControl('tab', 'More');
  await pressControl('button', 'Catalogue');
  return testDevice;
}

function presentCode(phone, value) {
  act(() => phone.presentLabels([{ type: 'code-128', value }]));
}

function submitText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'submitEditing', {
    nativeEvent: { text },
  });
}

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

describe('the scanner', () => {
  test('the back button deactivates the camera before unmounting it', async () => {
    const { phone } = await openHomeScanner();
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(phone.isCameraActive()).toBe(false);
    expect(screen.getByTestId('camera')).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(screen.queryByTestId('camera')).toBeNull();
  });

  test('the camera can be restarted after an error', async () => {
    const { phone } = await openHomeScanner();
    fireEvent(screen.getByTestId('camera'), 'error', new Error('In use'));
    expect(phone.isCameraActive()).toBe(false);
    await pressControl('button', 'Try again');
    expect(phone.isCameraActive()).toBe(true);
  });

  test('refusing the camera hides scanning until it is allowed in settings', async () => {
    const { phone } = await renderDemo();
    await pressControl('button', 'Scan anything');
    await act(async () => phone.answerPrompt(false));
    expect(queryButton('Scan anything')).toBeNull();

    await pressControl('tab', 'More');
    await pressControl('button', 'Open settings');
    await act(async () => phone.answerPrompt(true));
    await pressControl('tab', 'Home');
    expect(queryButton('Scan anything')).toBeVisible();
  });
});

describe('scanning from Home', () => {
  test('an item in the box offers an engineer Use, Load and Request', async () => {
    const { phone, libraries } = await openHomeScanner({ role: 'engineer' });
    presentCode(phone, 'ISO-15');
    await screen.findByRole('button', { name: 'All levels' });
    expect(libraries.vibration.durations).toHaveLength(1);
    expect(
      screen.getAllByRole('button', { name: /^(Use|Load|Request)$/ }),
    ).toHaveLength(3);
  });

  test('an engineer is told who can link an unknown barcode', async () => {
    const { phone } = await openHomeScanner({ role: 'engineer' });
    presentCode(phone, UNKNOWN_BARCODE);
    expect(screen.getByText(/ask stores or the office/)).toBeVisible();
    expect(queryButton('Link to an item')).toBeNull();
  });

  test('stores link a barcode after two matching reads, and get only its levels', async () => {
    const { phone } = await openHomeScanner({ role: 'stores' });
    presentCode(phone, UNKNOWN_BARCODE);
    await pressControl('button', 'Link to an item');
    expect(queryButton('Item: Choose')).toBeNull();
    presentCode(phone, UNKNOWN_BARCODE);
    await pressControl('button', 'Item: Choose');
    fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), 'ISO-22');
    await pressControl('button', /ISO-22/);
    fireEvent.changeText(screen.getByLabelText('Pack size'), '10');
    await pressControl('button', 'Link');
    expect(await screen.findByText('ISO-22 · Pack of 10')).toBeVisible();
    expect(queryButton(/^(Use|Load|Request)$/)).toBeNull();
  });
});

describe('the catalogue', () => {
  test('two different reads from a keyboard-wedge scanner link nothing', async () => {
    await openCatalogue();
    submitText(SEARCH_LABEL, UNKNOWN_BARCODE);
    await pressControl('button', 'Link to an item');
    await screen.findByText('Scan it again');
    submitText('Barcode', '5099999000023');
    expect(await screen.findByText('The two reads don’t match')).toBeVisible();
  });

  test('without the camera, a SKU opens the item and a level opens its movements', async () => {
    await openCatalogue({ hasCamera: false });
    expect(queryButton('Scan a barcode')).toBeNull();
    submitText(SEARCH_LABEL, 'nip-1');
    await pressControl('button', /^Mill Lane Shop/);
    expect(await screen.findByText(/from the desk system$/)).toBeVisible();
  });

  test('a manager unlinks a linked barcode', async () => {
    await openCatalogue();
    submitText(SEARCH_LABEL, 'ISO-15');
    await pressControl('tab', 'Barcodes');
    await pressControl('button', /^Unlink \d/);
    await screen.findByText('Unlink this barcode?');
    fireEvent.press(screen.getByLabelText('Unlink'));
    await screen.findByText('Barcode unlinked');
    expect(screen.queryByText('Pack of 10')).toBeNull();
  });
});
