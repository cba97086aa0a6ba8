import { renderHook } from '@testing-library/react-native';
import { WorkspaceProvider } from '../../src/store/index.js';

/** Renders a hook under the engine of a launched TestPhone. */
export function renderStoreHook({ engine }, useHook, initialProps) {
  function Wrapper({ children }) {
    return <WorkspaceProvider engine={engine}>{children}</WorkspaceProvider>;
  }
  return renderHook(useHook, { wrapper: Wrapper, initialProps });
}
