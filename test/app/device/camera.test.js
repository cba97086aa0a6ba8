import { renderHook, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DeviceProvider } from '../../../src/device/DeviceContext.js';
import { useCameraStatus } from '../../../src/device/useCameraStatus.js';
import { createTestDevice } from '../../support/createTestDevice.js';

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

async function readStatus({ camera }, options) {
  await camera.checkStatus(options);
  return camera.getStatus();
}

async function answerPermissionRequest({ device, phone }, isAllowed) {
  const request = device.camera.requestPermission();
  await new Promise(phone.prompts.subscribe);
  phone.answerPrompt(isAllowed);
  return request;
}

test('scanning is offered before the first request, when Android reports denied', async () => {
  expect(await readStatus(createTestDevice().device)).toBe('offered');
});

test.each([true, false])(
  'requestPermission resolves to the answer %s',
  async isAllowed => {
    expect(await answerPermissionRequest(createTestDevice(), isAllowed)).toBe(
      isAllowed,
    );
  },
);

test('a refusal hides scanning', async () => {
  const context = createTestDevice();
  await answerPermissionRequest(context, false);
  expect(context.device.camera.getStatus()).toBe('refused');
});

test('a refusal made before launch hides scanning', async () => {
  const { device } = createTestDevice({ cameraPermission: 'refusedOnce' });
  expect(await readStatus(device)).toBe('refused');
});

test('a permanent refusal is remembered after a relaunch', async () => {
  const { device, relaunch } = createTestDevice({
    cameraPermission: 'refused',
  });
  await device.keychain.saveTokens(TOKENS);
  await device.camera.requestPermission();
  expect(await readStatus(relaunch(), { isLaunching: true })).toBe('refused');
});

test('a refusal without a session, as in the demo, writes no storage', async () => {
  const context = createTestDevice();
  await answerPermissionRequest(context, false);
  expect(await context.device.storage.getAllKeys()).toEqual([]);
});

test('permission granted in Settings applies on return to the foreground', async () => {
  const { device, phone } = createTestDevice({ cameraPermission: 'refused' });
  await device.camera.requestPermission();
  device.openSettings();
  phone.answerPrompt(true);
  expect(await new Promise(device.camera.subscribe)).toBe('offered');
});

test('a phone with no camera hides scanning', async () => {
  const { device } = createTestDevice({ hasCamera: false });
  expect(await readStatus(device)).toBe('noCamera');
});

test('a phone with no camera is not prompted for permission', async () => {
  const { device } = createTestDevice({ hasCamera: false });
  expect(await device.camera.requestPermission()).toBe(false);
});

test('a camera that is listed late enables scanning', async () => {
  const { device, phone } = createTestDevice({ hasCamera: false });
  await device.camera.checkStatus();
  phone.updateSettings({ hasCamera: true });
  expect(device.camera.getStatus()).toBe('offered');
});

test('Android does not load the library during launch', async () => {
  const { libraries, relaunch } = createTestDevice();
  const loadCamera = jest.spyOn(libraries, 'loadCamera');
  expect(await readStatus(relaunch(), { isLaunching: true })).toBe('offered');
  expect(loadCamera).toHaveBeenCalledTimes(
    Platform.select({ ios: 1, android: 0 }),
  );
});

test('useCameraStatus checks the status on mount', async () => {
  const { device } = createTestDevice();
  const { result } = renderHook(useCameraStatus, {
    wrapper: props => <DeviceProvider device={device} {...props} />,
  });
  await waitFor(() => expect(result.current).toBe('offered'));
});

test('a scan vibration is short', () => {
  const { device, libraries } = createTestDevice();
  device.camera.vibrate();
  expect(libraries.vibration.durations).toEqual([40]);
});
