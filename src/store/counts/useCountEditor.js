import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useEngine } from '../WorkspaceProvider.js';
import { useRows } from '../useRows.js';
import { getCountEditor, saveCountDrafts } from './countEditors.js';
import { createScanCounter } from './createScanCounter.js';

export function useCountEditor(stockTakeId) {
  return getCountEditor(useEngine(), stockTakeId);
}

/** Returns the item's CountEdit, or undefined while its field shows the saved count. */
export function useCountEdit(editor, itemId) {
  return useStore(editor.store, ({ edits }) => edits[itemId]);
}

export function useFailedItemIds(editor) {
  return useStore(
    editor.store,
    useShallow(() => editor.listFailedItemIds()),
  );
}

export function useScanCounter(editor) {
  return useMemo(() => createScanCounter(editor), [editor]);
}

function selectLine(rows, stockTakeId, itemId) {
  return itemId && rows.get('countLines', { stockTakeId, itemId });
}

/** Returns the `scan` that `undoScan` would undo, its `line`, and any `error`. */
export function useLastScan(editor, scanCounter) {
  const { scans, error, canUndoScan, undoScan } = useStore(scanCounter);
  const scan = scans.at(-1);
  const edit = useCountEdit(editor, scan?.item.id);
  const line = useRows(selectLine, editor.stockTakeId, scan?.item.id);
  return canUndoScan()
    ? { scan, line, undoScan, error: error ?? edit?.error }
    : { error };
}

/**
 * Saves typed counts at launch and when the app leaves the foreground, where a
 * focused field gets no blur event. Calls `onFailure({ item, error })`.
 */
export function useCountDraftSaver(onFailure) {
  const engine = useEngine();
  useEffect(() => {
    async function saveDrafts() {
      const failures = await saveCountDrafts(engine);
      failures.forEach(failure => onFailure(failure));
    }
    saveDrafts();
    return engine.appState.subscribe(isForeground => {
      if (!isForeground) {
        saveDrafts();
      }
    });
  }, [engine, onFailure]);
}
