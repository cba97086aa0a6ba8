import { StatusBar } from 'react-native';
import { DoubleTapGuard } from './DoubleTapGuard.js';
import { ModalQueueProvider } from './ModalQueue.js';
import { ToastHost } from './Toast.js';

/** Hosts dialogs and toasts. Render it once, inside the SafeAreaProvider. */
export function OverlayProvider({ children }) {
  return (
    <ModalQueueProvider>
      <StatusBar barStyle="light-content" />
      <DoubleTapGuard>
        {children}
        <ToastHost />
      </DoubleTapGuard>
    </ModalQueueProvider>
  );
}
