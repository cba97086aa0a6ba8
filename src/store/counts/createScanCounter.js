import { addQuantities, needsRecount } from '@brimful/rules';
import { createStore } from 'zustand/vanilla';

/**
 * A zustand store for scan to count. Scans add to the user's own figure, never
 * to a colleague's: two phones adding to one figure would each include it.
 *
 * `scans` is the undo stack of `{ item, packSize, total, previousFigure }`.
 */
export function createScanCounter(editor) {
  const { engine, stockTakeId } = editor;

  /** A figure that the sheet asks to be recounted starts again from 0. */
  function getBaseQuantity(itemId, { quantity, countedAt }) {
    const take = engine.rows.get('stockTakes', stockTakeId);
    return quantity === null ||
      needsRecount(engine.rows, take, { itemId, countedAt })
      ? 0
      : quantity;
  }

  return createStore((set, get) => ({
    scans: [],
    error: null,

    async countScan({ item, packSize }) {
      const previousFigure = editor.getOwnFigure(item.id);
      const total = addQuantities(
        getBaseQuantity(item.id, previousFigure),
        packSize,
      );
      const { error } = editor.parseText(item.id, String(total));
      if (error) {
        set({ error: `${item.name} was not added. ${error}` });
        return;
      }
      const scan = { item, packSize, total, previousFigure };
      set({ scans: [...get().scans, scan], error: null });
      await editor.setOwnFigure(item.id, { quantity: total });
    },

    /** A scan cannot be undone once its total has been changed in another way. */
    canUndoScan() {
      const scan = get().scans.at(-1);
      return (
        Boolean(scan) &&
        editor.getOwnFigure(scan.item.id).quantity === scan.total
      );
    },

    async undoScan() {
      const { scans, canUndoScan } = get();
      if (canUndoScan()) {
        const { item, previousFigure } = scans.at(-1);
        set({ scans: scans.slice(0, -1), error: null });
        await editor.setOwnFigure(item.id, previousFigure);
      }
    },
  }));
}
