/* global jest */
import { act, screen } from '@testing-library/react-native';
import axios from 'axios';
import { SyncScenario } from './SyncScenario.js';
import { createTestDevice } from './createTestDevice.js';
import { pressControl, renderApp } from './renderDemo.js';

/** An axios adapter that answers reads from `api`, and writes with `writeResponse`. */
function createAdapter(api, writeResponse) {
  const readersByUrl = {
    '/me': () => api.fetchProfile(),
    '/sync': ({ params }) => api.pullChanges(params.cursor),
    '/sync/receipts': ({ data }) => api.fetchReceipts(JSON.parse(data)),
  };
  return async config => {
    const readData = readersByUrl[config.url];
    const response = readData
      ? { status: 200, data: await readData(config) }
      : writeResponse;
    return { ...response, headers: { 'brimful-api': '1' } };
  };
}

/**
 * Renders the App and signs in as the SyncScenario's user with `role`, who drives
 * its van. The server saves no change: it answers each with `writeResponse`.
 * Other `settings` go to createTestDevice.
 */
export async function renderSignedIn({
  role = 'engineer',
  writeResponse = { status: 500, data: {} },
  ...settings
} = {}) {
  const scenario = new SyncScenario();
  const { [role]: user, van } = scenario.firm;
  scenario.server.writeDiff({
    upserts: { users: [{ ...user, vanId: van.id }] },
  });
  const api = scenario.server.createApi(user.id);
  axios.defaults.adapter = createAdapter(api, writeResponse);
  const { device, phone, relaunch } = createTestDevice({
    biometrics: 'none',
    ...settings,
  });
  renderApp(device);
  await pressControl('button', 'Sign in');

  async function relaunchApp(nextSettings = {}) {
    await screen.unmountAsync();
    phone.updateSettings(nextSettings);
    renderApp(relaunch());
    await advanceTime(0);
  }
  return { scenario, relaunchApp };
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
