import { FullScreenModal } from '../../components/index.js';
import { Viewfinder } from './Viewfinder.js';
import { useCameraShutdown } from './useCameraShutdown.js';

/** Reads one code with the camera, then calls `onClose()` and `onScan(code)`. */
export function Scanner({ hint, onScan, onClose }) {
  const { isActive, closeScanner, closeScannerThen } =
    useCameraShutdown(onClose);
  return (
    <FullScreenModal dark title="Scanner" onClose={closeScanner}>
      <Viewfinder
        hint={hint}
        isActive={isActive}
        onScan={code => closeScannerThen(() => onScan(code))}
        onClose={closeScanner}
      />
    </FullScreenModal>
  );
}
