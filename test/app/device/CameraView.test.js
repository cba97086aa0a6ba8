import { act, render, screen } from '@testing-library/react-native';
import { CameraView } from '../../../src/device/CameraView.js';
import { DeviceProvider } from '../../../src/device/DeviceContext.js';
import { createTestDevice } from '../../support/createTestDevice.js';

function renderCamera(props, settings) {
  const { device, phone } = createTestDevice({
    cameraPermission: 'granted',
    ...settings,
  });
  const onCodes = jest.fn();
  render(
    <DeviceProvider device={device}>
      <CameraView onCodes={onCodes} {...props} />
    </DeviceProvider>,
  );
  return { device, phone, onCodes };
}

test.each([
  ['ean-13', '5012345678900'],
  ['upc-a', '036000291452'],
  ['code-128', '0123456789012'],
])('reports %s as printed', (type, value) => {
  const { phone, onCodes } = renderCamera();
  phone.emitFrame([{ type, value }]);
  expect(onCodes).toHaveBeenCalledWith([value]);
});

test('ignores a code that has no value', () => {
  const { phone, onCodes } = renderCamera();
  phone.emitFrame([{ type: 'qr' }]);
  expect(onCodes).not.toHaveBeenCalled();
});

test('does not run while isActive is false', () => {
  const { phone } = renderCamera({ isActive: false });
  expect(phone.isCameraActive()).toBe(false);
});

test.each([true, false])(
  'follows isForeground changing to %s',
  isForeground => {
    const { phone } = renderCamera({}, { isForeground: !isForeground });
    act(() => phone.updateSettings({ isForeground }));
    expect(phone.isCameraActive()).toBe(isForeground);
  },
);

test.each([
  [true, 'on'],
  [false, 'off'],
])('with hasTorch %s, isTorchOn sets the torch %s', (hasTorch, expected) => {
  const { device } = renderCamera({ isTorchOn: true }, { hasTorch });
  const { Camera } = device.camera.getLibrary();
  expect(screen.UNSAFE_getByType(Camera).props.torch).toBe(expected);
});

test('renders nothing without a camera', () => {
  renderCamera({}, { hasCamera: false });
  expect(screen.queryByTestId('camera')).toBeNull();
});
