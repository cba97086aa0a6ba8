import { useCallback, useEffect, useEffectEvent, useState } from 'react';

// iOS can hang if the camera unmounts before its native view has been deactivated.
const DEACTIVATION_DELAY_MS = 100;

/**
 * `closeScanner()` turns `isActive` off, then calls `onClose`. `closeScannerThen`
 * also calls its callback afterwards. Only the first request counts.
 */
export function useCameraShutdown(onClose) {
  const [request, setRequest] = useState(null);

  const finishShutdown = useEffectEvent(() => {
    onClose();
    request.callback?.();
  });
  useEffect(() => {
    if (request) {
      const timerId = setTimeout(() => finishShutdown(), DEACTIVATION_DELAY_MS);
      return () => clearTimeout(timerId);
    }
  }, [request]);

  const closeScannerThen = useCallback(
    callback => setRequest(current => current ?? { callback }),
    [],
  );
  const closeScanner = useCallback(
    () => closeScannerThen(),
    [closeScannerThen],
  );

  return { isActive: request === null, closeScanner, closeScannerThen };
}
