import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useEngine } from './WorkspaceProvider.js';
import { createRowSelection } from './createRowSelection.js';

/**
 * Returns `selector(rows, ...args)`, recomputed only when `selector`, an
 * argument, or a table that it read changes. Define `selector` at module level
 * or with useCallback: an inline function is run on every render.
 *
 * @example const van = useRows(selectVan, vanId);
 */
export function useRows(selector, ...args) {
  const engine = useEngine();
  const stableArgs = useShallow(values => values)(args);
  const selectValue = useMemo(
    () =>
      createRowSelection(engine.rows, rows => selector(rows, ...stableArgs)),
    [engine, selector, stableArgs],
  );
  return useStore(engine.store, selectValue);
}

/** Returns the rows for reading in an event handler. It causes no render. */
export function useRowReader() {
  return useEngine().rows;
}

const selectRow = (rows, table, key) => rows.get(table, key);
const selectCompany = rows => rows.select({ table: 'companies' })[0];

/** Returns the row of `table` with the string `key`, or undefined. */
export function useRow(table, key) {
  return useRows(selectRow, table, key);
}

export function useCurrentUser() {
  return useRow('users', useEngine().userId);
}

export function useCompany() {
  return useRows(selectCompany);
}

/** Whether the row shows a change that the server has yet to answer. */
export function useIsUnsent(table, keyOrFields) {
  const engine = useEngine();
  return useStore(engine.store, () => engine.isRowUnsent(table, keyOrFields));
}
