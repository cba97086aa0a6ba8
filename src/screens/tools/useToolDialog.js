import { useCallback, useState } from 'react';

/**
 * `openDialog(Component, tool)` opens a tool dialog, which the caller renders as
 * `dialog` outside its list, so that it outlives the row. The dialog keeps
 * `tool` as it was shown, so the rules refuse a stale loan, fault or flag.
 */
export function useToolDialog() {
  const [opened, setOpened] = useState(null);
  const openDialog = useCallback(
    (Component, tool) => setOpened({ Component, tool }),
    [],
  );
  const dialog = opened && (
    <opened.Component tool={opened.tool} onClose={() => setOpened(null)} />
  );
  return { dialog, openDialog };
}
