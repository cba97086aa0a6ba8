import { useEffect, useSyncExternalStore } from 'react';
import { useDevice } from './DeviceContext.js';

/**
 * Returns 'unknown', 'offered', 'refused' or 'noCamera'. Show a scan button only
 * for 'offered'. The first screen after launch passes `isLaunching: true`.
 */
export function useCameraStatus({ isLaunching = false } = {}) {
  const { camera } = useDevice();

  useEffect(() => {
    camera.checkStatus({ isLaunching });
  }, [camera, isLaunching]);

  return useSyncExternalStore(camera.subscribe, camera.getStatus);
}
