import { createTestDevice } from '../../support/createTestDevice.js';

test('a launch with no signal is disconnected', () => {
  const { device } = createTestDevice({ hasSignal: false });
  expect(device.network.isConnected()).toBe(false);
});

test('listeners are called once per change', async () => {
  const { device, phone, libraries } = createTestDevice();
  const states = [];
  device.network.subscribe(isConnected => states.push(isConnected));
  phone.updateSettings({ hasSignal: false });
  await libraries.netInfo.refresh();
  phone.updateSettings({ hasSignal: true });
  expect(states).toEqual([false, true]);
});

test('signal regained in the background is detected in the foreground', () => {
  const { device, phone } = createTestDevice({
    hasSignal: false,
    isForeground: false,
  });
  phone.updateSettings({ hasSignal: true });
  phone.updateSettings({ isForeground: true });
  expect(device.network.isConnected()).toBe(true);
});

test('no reachability probe is sent', () => {
  expect(createTestDevice().libraries.netInfo.probedUrls).toEqual([]);
});
