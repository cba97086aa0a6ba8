import { createStore } from 'zustand/vanilla';

/** The state may be null or 'unknown' during launch, which is in the foreground. */
function isForegroundState(state) {
  return state !== 'background' && state !== 'inactive';
}

/** Listeners receive `isForeground` each time it changes. */
export function createAppState(library) {
  const store = createStore(() => isForegroundState(library.currentState));
  library.addEventListener('change', state =>
    store.setState(isForegroundState(state)),
  );

  return { isForeground: store.getState, subscribe: store.subscribe };
}
