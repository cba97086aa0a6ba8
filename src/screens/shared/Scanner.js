import { useCallback } from 'react';
import { FullScreenModal } from '../../components/index.js';
import { useRowReader } from '../../store/index.js';
import { getCodeIdentity } from '../../store/selectors/scanning.js';
import { Viewfinder } from './Viewfinder.js';
import { useCameraShutdown } from './useCameraShutdown.js';

/** Reads one code with the camera, then calls `onClose()` and `onScan(code)`. */
export function Scanner({ hint, onScan, onClose }) {
  const { isActive, closeScanner, closeScannerThen } =
    useCameraShutdown(onClose);
  const rows = useRowReader();
  const identifyCode = useCallback(code => getCodeIdentity(rows, code), [rows]);
  return (
    <FullScreenModal dark title="Scanner" onClose={closeScanner}>
      <Viewfinder
        hint={hint}
        isActive={isActive}
        identifyCode={identifyCode}
        onScan={code => closeScannerThen(() => onScan(code))}
        onClose={closeScanner}
      />
    </FullScreenModal>
  );
}
