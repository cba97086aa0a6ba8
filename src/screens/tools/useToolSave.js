import { showToast } from '../../components/index.js';
import { useSave } from '../../store/index.js';

/**
 * Extends useSave for a dialog about `tool`. On success, `saveAndClose` clears
 * the draft at the optional `draftKey`, calls `onClose` and shows a toast.
 * `getDialogError(...fieldNames)` returns the problem's sentence unless one of
 * those fields already shows it.
 */
export function useToolSave(tool, onClose, draftKey) {
  const { save, problem, ...saveState } = useSave();

  async function saveAndClose(command, args, successMessage) {
    const { isSaved } = await save(command, args, { clearDraft: draftKey });
    if (isSaved) {
      onClose();
      showToast(successMessage, { detail: tool.name });
    }
  }

  function getDialogError(...fieldNames) {
    return fieldNames.includes(problem?.field) ? null : problem?.detail;
  }

  return { ...saveState, saveAndClose, getDialogError };
}
