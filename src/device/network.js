import { createStore } from 'zustand/vanilla';

/**
 * Reports whether a link exists, not whether the server is reachable. An unknown
 * state counts as connected. Listeners receive `isConnected` each time it changes.
 */
export function createNetwork({ netInfo, appState }) {
  const store = createStore(() => true);

  // By default iOS probes a Google host. `configure` drops listeners, so it runs first.
  netInfo.configure({ reachabilityShouldRun: () => false });
  netInfo.addEventListener(state =>
    store.setState(state.isConnected !== false),
  );

  // iOS delivers no network events in the background.
  appState.subscribe(isForeground => {
    if (isForeground) {
      netInfo.refresh();
    }
  });

  return { isConnected: store.getState, subscribe: store.subscribe };
}
