import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useEngine } from './WorkspaceProvider.js';

/**
 * `changes` are the QueuedChanges that are pending, failed or unreadable,
 * oldest first. `discardChange(id)` also removes `listDependants(id)`, and
 * resolves to `{ problem? }`.
 */
export function useQueue() {
  const { store, listQueuedChanges, retryNow, listDependants, discardChange } =
    useEngine();
  const changes = useStore(store, useShallow(listQueuedChanges));
  return { changes, retryNow, listDependants, discardChange };
}

/** `refusals` are QueuedChanges, oldest first, each with its `problem`. */
export function useRefusals() {
  const { store, listRefusals, dismissRefusal } = useEngine();
  const refusals = useStore(store, useShallow(listRefusals));
  return { refusals, dismissRefusal };
}

/** Calls `listener` with an array of the changes that have just been refused. */
export function useRefusalListener(listener) {
  const engine = useEngine();
  useEffect(() => engine.subscribeToRefusals(listener), [engine, listener]);
}
