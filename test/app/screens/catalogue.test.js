import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { CatalogueScreen } from '../../../src/screens/catalogue/CatalogueScreen.js';
import { ItemDetailScreen } from '../../../src/screens/catalogue/ItemDetailScreen.js';
import { ScanAnythingButton } from '../../../src/screens/scan/ScanAnythingButton.js';
import { ItemPicker } from '../../../src/screens/shared/ItemPicker.js';
import { ItemScanner } from '../../../src/screens/shared/ItemScanner.js';
import { SyncScenario } from '../../support/SyncScenario.js';
import {
  flushUpdates,
  pressLabel,
  pressText,
  renderScreens,
} from '../../support/renderScreens.js';

const SHARED_BARCODE = '5012345678900';
const UNKNOWN_BARCODE = '5099999000016';
const SEARCH_LABEL = 'Name, SKU or barcode';
const ACTION_LABELS = /^(Use|Load|Request)$/;

let firm, phone, libraries, gardenTap, bibTap, onResult;
beforeEach(() => {
  ({ firm } = new SyncScenario());
  bibTap = firm.addItem('Bib Tap', { sku: 'BIB', barcode: SHARED_BARCODE });
  gardenTap = firm.addItem('Garden Tap', { barcode: SHARED_BARCODE });
  firm.addItem('Old Tap', { sku: 'OLD', active: false });
  firm.importLevel(firm.shop, 5, { item: bibTap });
  onResult = jest.fn();
});

async function renderRoot(Root, options) {
  const screens = { Root, ItemDetail: ItemDetailScreen };
  ({ phone, libraries } = await renderScreens(screens, { firm, ...options }));
}

async function presentCode(value) {
  act(() => phone.presentLabels([{ type: 'code-128', value }]));
  await flushUpdates();
}

async function readCodeTwice(value) {
  await presentCode(value);
  await pressText('Link to an item');
  await presentCode(value);
}

async function submitText(label, text) {
  const input = screen.getByLabelText(label);
  fireEvent.changeText(input, text);
  fireEvent(input, 'submitEditing', { nativeEvent: { text } });
  await flushUpdates();
}

describe('Scan anything', () => {
  async function openScanner(options) {
    await renderRoot(ScanAnythingButton, options);
    await pressLabel('Scan anything');
  }

  test('the back button deactivates the camera before unmounting it', async () => {
    await openScanner();
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(phone.isCameraActive()).toBe(false);
    expect(screen.getByTestId('camera')).toBeOnTheScreen();
    await flushUpdates();
    expect(screen.queryByTestId('camera')).toBeNull();
  });

  test('the camera can be restarted after an error', async () => {
    await openScanner({ isCameraInUse: true });
    act(() => phone.updateSettings({ isCameraInUse: false }));
    expect(phone.isCameraActive()).toBe(false);
    await pressText('Try again');
    expect(phone.isCameraActive()).toBe(true);
  });

  test('an item in the box offers an engineer Use, Load and Request', async () => {
    firm.rows.put('users', { ...firm.engineer, vanId: firm.van.id });
    await openScanner({ user: firm.engineer });
    await presentCode(firm.item.sku);
    expect(libraries.vibration.durations).toHaveLength(1);
    expect(await screen.findAllByText(ACTION_LABELS)).toHaveLength(3);
  });

  test('an engineer is told who can link an unknown barcode', async () => {
    await openScanner({ user: firm.engineer });
    await presentCode(UNKNOWN_BARCODE);
    expect(screen.getByText(/ask stores or the office/)).toBeVisible();
    expect(screen.queryByText('Link to an item')).toBeNull();
  });

  test('stores link a barcode after two matching reads, and get only its levels', async () => {
    await openScanner({ user: firm.stores });
    await presentCode(UNKNOWN_BARCODE);
    await pressText('Link to an item');
    expect(screen.queryByText('Choose')).toBeNull();
    await presentCode(UNKNOWN_BARCODE);
    await pressText('Choose');
    await pressText('Bib Tap');
    fireEvent.changeText(screen.getByLabelText('Pack size'), '10');
    await pressText('Link');
    expect(await screen.findByText('BIB · Pack of 10')).toBeVisible();
    expect(screen.queryByText(ACTION_LABELS)).toBeNull();
  });
});

describe('the catalogue', () => {
  async function openBarcodes() {
    await renderRoot(CatalogueScreen);
    await submitText(SEARCH_LABEL, 'BIB');
    await pressText('Barcodes');
  }

  test('two different reads from a keyboard-wedge scanner link nothing', async () => {
    await renderRoot(CatalogueScreen);
    await submitText(SEARCH_LABEL, UNKNOWN_BARCODE);
    await pressText('Link to an item');
    await submitText('Barcode', '5099999000023');
    expect(screen.getByText('The two reads don’t match')).toBeVisible();
  });

  test('a tool’s tag is not offered for linking', async () => {
    await renderRoot(CatalogueScreen);
    await submitText(SEARCH_LABEL, 'T-001');
    expect(screen.getByText(/^T-001 is the tag on Combi Drill/)).toBeVisible();
  });

  test('without the camera, a SKU opens the item and a level opens its movements', async () => {
    await renderRoot(CatalogueScreen, { hasCamera: false });
    expect(screen.queryByLabelText('Scan a barcode')).toBeNull();
    await submitText(SEARCH_LABEL, 'bib');
    await pressText('Shop');
    expect(screen.getByText('Set to 5 from the desk system')).toBeVisible();
  });

  test('a barcode linked from an item needs no choice of item', async () => {
    await openBarcodes();
    await pressText('Link a barcode');
    await readCodeTwice(UNKNOWN_BARCODE);
    await pressText('Link');
    expect(firm.rows.select({ table: 'itemBarcodes' })).toMatchObject([
      { itemId: bibTap.id, packSize: 1 },
    ]);
  });

  test('a manager unlinks a linked barcode', async () => {
    await firm.saveChange('linkBarcode', { barcode: 'BOX', itemId: bibTap.id });
    await openBarcodes();
    await pressLabel('Unlink BOX');
    await pressLabel('Unlink');
    expect(firm.rows.select({ table: 'itemBarcodes' })).toEqual([]);
  });
});

describe('a continuous ItemScanner', () => {
  function ContinuousScanner() {
    return (
      <ItemScanner isContinuous onScanItem={onResult} onClose={() => {}} />
    );
  }

  beforeEach(() => renderRoot(ContinuousScanner));

  test('a shared barcode held in view during the chooser gives one result', async () => {
    await presentCode(SHARED_BARCODE);
    await flushUpdates(5000);
    await pressText('Garden Tap');
    await presentCode(SHARED_BARCODE);
    expect(screen.queryByText('Which item is it?')).toBeNull();
    expect(onResult.mock.calls).toEqual([[{ item: gardenTap, packSize: 1 }]]);
  });

  test('a barcode held in view while it is linked gives one result', async () => {
    await readCodeTwice(UNKNOWN_BARCODE);
    await pressText('Choose');
    await pressText('Bib Tap');
    await pressText('Link');
    await presentCode(UNKNOWN_BARCODE);
    expect(onResult.mock.calls).toEqual([[{ item: bibTap, packSize: 1 }]]);
  });
});

describe('ItemPicker', () => {
  function Picker({ route }) {
    return (
      <ItemPicker onSelect={onResult} onClose={() => {}} {...route.params} />
    );
  }

  async function scanCode(value) {
    await pressLabel('Scan a barcode');
    await presentCode(value);
  }

  test('a scan selects the item', async () => {
    await renderRoot(Picker);
    await scanCode('BIB');
    expect(onResult.mock.calls).toEqual([[bibTap, { packSize: 1 }]]);
  });

  test('a search leaves out retired items', async () => {
    await renderRoot(Picker);
    fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), 'tap');
    expect(screen.getByText('Bib Tap')).toBeVisible();
    expect(screen.queryByText('Old Tap')).toBeNull();
  });

  test('a scanned retired item is refused by name', async () => {
    await renderRoot(Picker);
    await scanCode('OLD');
    expect(screen.getByText('Old Tap is no longer stocked.')).toBeVisible();
    expect(onResult).not.toHaveBeenCalled();
  });

  test('a scanned item outside `ids` is refused by name', async () => {
    await renderRoot(Picker, { params: { ids: [gardenTap.id] } });
    await scanCode('BIB');
    expect(screen.getByText('Bib Tap isn’t in this list.')).toBeVisible();
    expect(onResult).not.toHaveBeenCalled();
  });
});
