import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useEngine } from './WorkspaceProvider.js';

/** The QueuedChanges that the server has not saved: refused ones, then the queue. */
export function useUnsavedChanges() {
  const { store, listRefusals, listQueuedChanges } = useEngine();
  return useStore(
    store,
    useShallow(() => [...listRefusals(), ...listQueuedChanges()]),
  );
}

/** `discardChange(id)` also removes `listDependants(id)`, and resolves to `{ problem? }`. */
export function useQueueActions() {
  const { retryNow, listDependants, discardChange, dismissRefusal } =
    useEngine();
  return { retryNow, listDependants, discardChange, dismissRefusal };
}

/** Calls `listener` with an array of the changes that have just been refused. */
export function useRefusalListener(listener) {
  const engine = useEngine();
  useEffect(() => engine.subscribeToRefusals(listener), [engine, listener]);
}
