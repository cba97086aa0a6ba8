import { MINUTE_MS, getLocalDate } from '@brimful/rules';
import { useCallback, useSyncExternalStore } from 'react';
import { useEngine } from './WorkspaceProvider.js';
import { useCompany } from './useRows.js';

/** Calls `listener` each minute, on resume, and when a pull may have moved the clock. */
function subscribeToTime(engine, listener) {
  let cancelTimer;
  function scheduleTick() {
    const delayMs = MINUTE_MS - (Date.parse(engine.getNow()) % MINUTE_MS);
    cancelTimer = engine.clock.setTimer(() => {
      scheduleTick();
      listener();
    }, delayMs);
  }
  scheduleTick();
  const unsubscribeFromAppState = engine.appState.subscribe(listener);
  const unsubscribeFromStore = engine.store.subscribe(
    (state, previousState) => {
      if (state.status.lastPullAt !== previousState.status.lastPullAt) {
        listener();
      }
    },
  );
  return () => {
    cancelTimer();
    unsubscribeFromAppState();
    unsubscribeFromStore();
  };
}

/** Returns today's YYYY-MM-DD date in the company's time zone. */
export function useToday() {
  const engine = useEngine();
  const { timeZone } = useCompany();
  const subscribe = useCallback(
    listener => subscribeToTime(engine, listener),
    [engine],
  );
  return useSyncExternalStore(subscribe, () =>
    getLocalDate(engine.getNow(), timeZone),
  );
}

/** Returns `getNow()`: the time in ISO 8601 form, corrected by the server's. */
export function useGetNow() {
  return useEngine().getNow;
}
