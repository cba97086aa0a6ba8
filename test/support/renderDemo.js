/* global jest */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App.js';
import { createDemo as createSampleDemo } from '../../dev/demo/createDemo.js';
import { ROLE_LABELS } from '../../src/utils/roleLabels.js';
import { createTestDevice } from './createTestDevice.js';
import { PHONE_METRICS } from './renderComponent.js';

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  // An asynchronous act() also covers the promises that the press starts.
  await act(async () => {
    fireEvent.press(control);
  });
}

/** Renders the whole App on stand-ins. `createDemo` replaces the sample firm; other `settings` go to createTestDevice. */
export function renderApp({ createDemo = createSampleDemo, ...settings } = {}) {
  // React Navigation updates state from timers, which must run inside act().
  jest.useFakeTimers();
  const testDevice = createTestDevice(settings);
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App device={testDevice.device} createDemo={createDemo} />
    </SafeAreaProvider>,
  );
  return testDevice;
}

/** Renders the App and opens the demo as `role`. */
export async function renderDemo({ role = 'manager', ...settings } = {}) {
  const testDevice = renderApp(settings);
  await pressControl('button', 'Try the demo');
  if (role !== 'manager') {
    await pressControl('tab', 'More');
    await pressControl('radio', ROLE_LABELS[role]);
  }
  await screen.findByRole('tab', { name: 'More' });
  return testDevice;
}
