import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceProvider } from '../../../src/device/DeviceContext.js';
import { ItemPicker } from '../../../src/screens/shared/ItemPicker.js';
import { ItemScanner } from '../../../src/screens/shared/ItemScanner.js';
import { WorkspaceProvider } from '../../../src/store/index.js';
import { SyncScenario } from '../../support/SyncScenario.js';
import { createTestDevice } from '../../support/createTestDevice.js';
import { renderComponent } from '../../support/renderComponent.js';
import { pressControl } from '../../support/renderDemo.js';

const SHARED_BARCODE = '5012345678900';
const UNKNOWN_BARCODE = '5099999000016';

let engine, phone, device, gardenTap, bibTap, onResult;
beforeEach(async () => {
  const scenario = new SyncScenario();
  const { firm } = scenario;
  bibTap = firm.addItem('Bib Tap', { sku: 'BIB', barcode: SHARED_BARCODE });
  gardenTap = firm.addItem('Garden Tap', { barcode: SHARED_BARCODE });
  const oldTap = firm.addItem('Old Tap', { sku: 'OLD', active: false });
  scenario.server.writeDiff({
    upserts: { items: [bibTap, gardenTap, oldTap] },
  });
  ({ engine } = await scenario.launchOfflinePhone({ user: firm.manager }));
  ({ phone, device } = createTestDevice({ cameraPermission: 'granted' }));
  onResult = jest.fn();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

async function renderInWorkspace(element) {
  renderComponent(
    <DeviceProvider device={device}>
      <WorkspaceProvider engine={engine}>{element}</WorkspaceProvider>
    </DeviceProvider>,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
}

function presentCode(value) {
  act(() => phone.presentLabels([{ type: 'code-128', value }]));
}

describe('a continuous ItemScanner', () => {
  beforeEach(() =>
    renderInWorkspace(
      <ItemScanner isContinuous onScanItem={onResult} onClose={() => {}} />,
    ),
  );

  test('a shared barcode held in view during the chooser gives one result', async () => {
    presentCode(SHARED_BARCODE);
    await act(() => jest.advanceTimersByTimeAsync(5000));
    await pressControl('button', /Garden Tap/);
    presentCode(SHARED_BARCODE);
    expect(screen.queryByText('Which item is it?')).toBeNull();
    expect(onResult.mock.calls).toEqual([[{ item: gardenTap, packSize: 1 }]]);
  });

  test('a barcode held in view while it is linked gives one result', async () => {
    presentCode(UNKNOWN_BARCODE);
    await pressControl('button', 'Link to an item');
    presentCode(UNKNOWN_BARCODE);
    await pressControl('button', 'Item: Choose');
    await pressControl('button', /Bib Tap/);
    await pressControl('button', 'Link');
    presentCode(UNKNOWN_BARCODE);
    expect(onResult.mock.calls).toEqual([[{ item: bibTap, packSize: 1 }]]);
  });
});

describe('ItemPicker', () => {
  const renderPicker = props =>
    renderInWorkspace(
      <ItemPicker onSelect={onResult} onClose={() => {}} {...props} />,
    );

  async function scanCode(value) {
    await pressControl('button', 'Scan a barcode');
    await screen.findByTestId('camera');
    presentCode(value);
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }

  test('a scan selects the item', async () => {
    await renderPicker();
    await scanCode('BIB');
    expect(onResult.mock.calls).toEqual([[bibTap, { packSize: 1 }]]);
  });

  test('a search leaves out retired items', async () => {
    await renderPicker();
    fireEvent.changeText(screen.getByRole('searchbox'), 'tap');
    expect(screen.getByText('Bib Tap')).toBeVisible();
    expect(screen.queryByText('Old Tap')).toBeNull();
  });

  test('a scanned retired item is refused by name', async () => {
    await renderPicker();
    await scanCode('OLD');
    expect(screen.getByText('Old Tap is no longer stocked.')).toBeVisible();
    expect(onResult).not.toHaveBeenCalled();
  });

  test('a scanned item outside `ids` is refused by name', async () => {
    await renderPicker({ ids: [gardenTap.id] });
    await scanCode('BIB');
    expect(screen.getByText('Bib Tap isn’t in this list.')).toBeVisible();
    expect(onResult).not.toHaveBeenCalled();
  });
});
