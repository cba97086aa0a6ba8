/* global expect, jest */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App.js';
import { createDemo as createDemoOfFirm } from '../../dev/demo/createDemo.js';
import { buildSampleFirm } from '../../dev/demo/sampleFirm.js';
import { copyRows } from './InMemoryServer.js';
import { createTestDevice } from './createTestDevice.js';
import { PHONE_METRICS } from './renderComponent.js';

let sampleFirm;

/** Builds the sample firm once per test file, and gives each demo its own copy. */
function createSampleDemo() {
  sampleFirm ??= buildSampleFirm({ now: new Date().toISOString() });
  return createDemoOfFirm({ ...sampleFirm, rows: copyRows(sampleFirm.rows) });
}

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  // An asynchronous act() also covers the promises that the press starts.
  await act(async () => {
    fireEvent.press(control);
  });
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

/** Renders the whole App on `device`, from createTestDevice. */
export function renderApp(device, createDemo = createSampleDemo) {
  // React Navigation updates state from timers, which must run inside act().
  jest.useFakeTimers();
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App device={device} createDemo={createDemo} />
    </SafeAreaProvider>,
  );
}

/**
 * Renders the App and opens the demo as the user with `role`. `createDemo`
 * replaces the sample firm; other `settings` go to createTestDevice.
 */
export async function renderDemo({
  role = 'manager',
  createDemo = createSampleDemo,
  ...settings
} = {}) {
  const testDevice = createTestDevice(settings);
  renderApp(testDevice.device, () => {
    const demo = createDemo();
    // The demo opens as `users.manager`; switching in More would render the app twice.
    return { ...demo, users: { ...demo.users, manager: demo.users[role] } };
  });
  await pressControl('button', 'Try the demo');
  await screen.findByRole('tab', { name: 'More' });
  return testDevice;
}
