import { render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayProvider } from '../../src/components/index.js';

export const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

function Providers({ children }) {
  return (
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <OverlayProvider>{children}</OverlayProvider>
    </SafeAreaProvider>
  );
}

/** Renders `element` under the providers that shared components require. */
export function renderComponent(element) {
  return render(element, { wrapper: Providers });
}
