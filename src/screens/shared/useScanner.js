import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { showToast } from '../../components/index.js';
import { useDevice } from '../../device/DeviceContext.js';
import { useCameraStatus } from '../../device/useCameraStatus.js';

/**
 * Show a scan button only while `isOffered`, and a scanner while `isOpen`.
 * `openScanner` asks for the camera first. `options` go to useCameraStatus.
 */
export function useScanner(options) {
  const { camera } = useDevice();
  const isOffered = useCameraStatus(options) === 'offered';
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen && !isOffered) {
    setIsOpen(false);
  }

  const openScanner = useCallback(async () => {
    Keyboard.dismiss();
    if (await camera.requestPermission()) {
      setIsOpen(true);
    } else {
      showToast('Scanning is off', {
        tone: 'info',
        detail: 'You can still search by name or code.',
      });
    }
  }, [camera]);
  const closeScanner = useCallback(() => setIsOpen(false), []);

  return { isOffered, isOpen, openScanner, closeScanner };
}
