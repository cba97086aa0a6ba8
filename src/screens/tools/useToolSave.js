import { showToast } from '../../components/index.js';
import { useSave } from '../../store/index.js';

/**
 * Extends useSave for a dialog about `tool`. On success, `saveAndClose` calls
 * `onClose` and shows `successMessage`. `getDialogError(...fieldNames)` returns
 * the problem's sentence unless one of those fields already shows it.
 */
export function useToolSave(tool, onClose) {
  const { save, problem, ...saveState } = useSave();

  async function saveAndClose(command, args, successMessage) {
    const { isSaved } = await save(command, args);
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
