import { useEffect, useState } from 'react';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { ErrorBoundary, OverlayProvider } from './src/components/index.js';
import { DeviceProvider } from './src/device/DeviceContext.js';
import { SessionGate } from './src/navigation/SessionGate.js';
import { SessionProvider, createSessionStore } from './src/store/index.js';

/** Each entry point passes in its device adapters and the demo. */
export function App({ device, createDemo }) {
  const [sessionStore] = useState(() =>
    createSessionStore({ device, createDemo }),
  );

  useEffect(() => {
    const { restoreSession, stopEngine } = sessionStore.getState();
    restoreSession();
    return () => {
      stopEngine();
    };
  }, [sessionStore]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <DeviceProvider device={device}>
        <SessionProvider store={sessionStore}>
          <OverlayProvider>
            <ErrorBoundary>
              <SessionGate />
            </ErrorBoundary>
          </OverlayProvider>
        </SessionProvider>
      </DeviceProvider>
    </SafeAreaProvider>
  );
}
