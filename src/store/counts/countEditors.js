import { CountEditor } from './CountEditor.js';
import { listCountDrafts } from './countEdits.js';

const editorsByEngine = new WeakMap();

/** Returns the take's only editor: a second would save the same drafts again. */
export function getCountEditor(engine, stockTakeId) {
  if (!editorsByEngine.has(engine)) {
    editorsByEngine.set(engine, new Map());
  }
  const editorsByTakeId = editorsByEngine.get(engine);
  if (!editorsByTakeId.has(stockTakeId)) {
    editorsByTakeId.set(stockTakeId, new CountEditor(engine, stockTakeId));
  }
  return editorsByTakeId.get(stockTakeId);
}

/** Saves the drafts of every take. Resolves to those that failed for the first time. */
export async function saveCountDrafts(engine) {
  const failures = [];
  for (const { stockTakeId, itemId, edit } of listCountDrafts(engine)) {
    const editor = getCountEditor(engine, stockTakeId);
    await editor.saveLine(itemId);
    const error = editor.getEdit(itemId)?.error;
    if (error && !edit.error) {
      failures.push({ item: engine.rows.get('items', itemId), error });
    }
  }
  return failures;
}
