import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useEngine } from './WorkspaceProvider.js';

function useLocalValue(localValues, key, defaultValue) {
  const stableDefault = useShallow(value => value)(defaultValue);
  const storedValue = useStore(localValues.store, ({ values }) => values[key]);
  const setValue = useCallback(
    valueOrUpdater => {
      localValues.setValue(
        key,
        typeof valueOrUpdater === 'function'
          ? valueOrUpdater(localValues.getValue(key) ?? stableDefault)
          : valueOrUpdater,
      );
    },
    [localValues, key, stableDefault],
  );
  return [storedValue ?? stableDefault, setValue];
}

/**
 * Like useState for unfinished input, as JSON that survives a relaunch and
 * belongs to the signed-in user. Returns `[value, setValue, { clearDraft,
 * error }]`, where `error` is a sentence while drafts cannot be stored.
 */
export function useDraft(key, defaultValue = null) {
  const { drafts } = useEngine();
  const [value, setValue] = useLocalValue(drafts, key, defaultValue);
  const error = useStore(drafts.store, state => state.error);
  const clearDraft = useCallback(() => setValue(null), [setValue]);
  return [value, setValue, { clearDraft, error }];
}

/** Like useState for a choice that this phone remembers for the user. */
export function usePreference(key, defaultValue = null) {
  return useLocalValue(useEngine().preferences, key, defaultValue);
}
