import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from './DeviceContext.js';

// Android throws for 'itf-14' and the 'gs1-*' types; 'itf' reads ITF-14.
const CODE_TYPES = [
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
  'code-128',
  'code-39',
  'itf',
  'qr',
  'data-matrix',
];

/** iOS reports UPC-A as EAN-13 with a leading zero that the label does not show. */
function getPrintedValue({ type, value }) {
  return type === 'ean-13' && /^0\d{12}$/.test(value) ? value.slice(1) : value;
}

/**
 * Fills its parent with the back camera, and calls `onCodes(strings)` for every
 * frame that contains a barcode. Mount it after `camera.requestPermission()`.
 * Set `isActive` to false before unmounting: iOS can hang on an active teardown.
 */
export function CameraView({
  isActive = true,
  isTorchOn = false,
  onCodes,
  onError,
}) {
  const { camera, appState } = useDevice();
  const { Camera, useCameraDevice, useCodeScanner } = camera.getLibrary();
  const cameraDevice = useCameraDevice('back');
  const isForeground = useSyncExternalStore(
    appState.subscribe,
    appState.isForeground,
  );
  const isRunning = isActive && isForeground;

  const codeScanner = useCodeScanner({
    codeTypes: CODE_TYPES,
    onCodeScanned(codes) {
      const values = codes.filter(code => code.value).map(getPrintedValue);
      // Frames already in the native pipeline arrive after deactivation.
      if (isRunning && values.length > 0) {
        onCodes(values);
      }
    },
  });

  if (!cameraDevice) {
    return null;
  }
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={cameraDevice}
      isActive={isRunning}
      torch={isRunning && isTorchOn && cameraDevice.hasTorch ? 'on' : 'off'}
      codeScanner={codeScanner}
      onError={onError}
    />
  );
}
