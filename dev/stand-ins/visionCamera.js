import { useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { createNativeError } from './phone.js';

const PERMISSION_STATUSES = {
  android: {
    unasked: 'denied',
    granted: 'granted',
    refusedOnce: 'not-determined',
    refused: 'denied',
  },
  ios: {
    unasked: 'not-determined',
    granted: 'granted',
    refusedOnce: 'denied',
    refused: 'denied',
  },
};

const IOS_ONLY_CODE_TYPE = /^(itf-14|gs1-)/;

/** Imitates react-native-vision-camera 4. `Viewfinder` is drawn while the camera is active. */
export function createVisionCameraStandIn(phone, { Viewfinder }) {
  const isAndroid = phone.platform === 'android';

  function getAvailableCameraDevices() {
    const { hasCamera, hasTorch } = phone.getSettings();
    return hasCamera ? [{ id: '0', position: 'back', hasTorch }] : [];
  }

  function getCameraDevice(devices, position) {
    return devices.find(device => device.position === position);
  }

  function useCameraDevice(position) {
    useStore(phone.settings, settings => settings.hasCamera);
    return getCameraDevice(getAvailableCameraDevices(), position);
  }

  function convertLabel({ type, value }) {
    return !isAndroid && type === 'upc-a'
      ? { type: 'ean-13', value: `0${value}` }
      : { type, value };
  }

  function validateProps({ device, torch, codeScanner }) {
    if (torch === 'on' && !device.hasTorch) {
      throw new Error("torch is 'on', but device.hasTorch is false");
    }
    const iosOnlyType = codeScanner.codeTypes.find(type =>
      IOS_ONLY_CODE_TYPE.test(type),
    );
    if (isAndroid && iosOnlyType) {
      throw new Error(`Android does not support the code type ${iosOnlyType}`);
    }
  }

  function Camera(props) {
    const { isActive, codeScanner, torch, style } = props;
    validateProps(props);
    const permission = useStore(
      phone.settings,
      settings => settings.cameraPermission,
    );
    const isInUse = useStore(
      phone.settings,
      settings => settings.isCameraInUse,
    );
    const isRunning = isActive && permission === 'granted' && !isInUse;

    const { onError } = props;
    useEffect(() => {
      if (isActive && isInUse) {
        onError?.(
          createNativeError(
            'device/camera-already-in-use',
            'The camera is already in use.',
          ),
        );
      }
    }, [isActive, isInUse, onError]);

    useEffect(() => {
      if (!isRunning) {
        return undefined;
      }
      return phone.subscribeToFrames(labels => {
        const codes = labels.filter(({ type }) =>
          codeScanner.codeTypes.includes(type),
        );
        codeScanner.onCodeScanned(codes.map(convertLabel));
      });
    }, [isRunning, codeScanner]);

    return (
      <View style={style} testID="camera">
        {isRunning && Viewfinder && (
          <Viewfinder phone={phone} isTorchOn={torch === 'on'} />
        )}
      </View>
    );
  }

  Camera.getAvailableCameraDevices = getAvailableCameraDevices;

  Camera.addCameraDevicesChangedListener = listener => ({
    remove: phone.subscribeToSetting('hasCamera', () =>
      listener(getAvailableCameraDevices()),
    ),
  });

  Camera.getCameraPermissionStatus = () =>
    PERMISSION_STATUSES[phone.platform][phone.getSettings().cameraPermission];

  Camera.requestCameraPermission = async () => {
    const { cameraPermission } = phone.getSettings();
    const isFirstRequest = cameraPermission === 'unasked';
    if (isFirstRequest || (isAndroid && cameraPermission === 'refusedOnce')) {
      const isAllowed = await phone.showPrompt({
        title: 'Allow Brimful to use the camera?',
        message: 'Brimful uses the camera to scan barcodes.',
        acceptLabel: 'Allow',
        declineLabel: 'Don’t allow',
      });
      const refusal = isAndroid && isFirstRequest ? 'refusedOnce' : 'refused';
      phone.updateSettings({
        cameraPermission: isAllowed ? 'granted' : refusal,
      });
    }
    return phone.getSettings().cameraPermission === 'granted'
      ? 'granted'
      : 'denied';
  };

  return {
    Camera,
    getCameraDevice,
    useCameraDevice,
    useCodeScanner: codeScanner => codeScanner,
  };
}
