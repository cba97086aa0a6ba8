import { showToast } from '../../components/index.js';
import { useSave } from '../../store/index.js';
import { formatDate } from '../../utils/formatTime.js';

/** Returns `saveDueDate(dueDate)`, which reports in a toast. Null removes the date. */
export function useSaveDueDate(tool) {
  const { save } = useSave();
  return async function saveDueDate(dueDate) {
    if (dueDate === tool.dueDate) {
      return;
    }
    const { isSaved, problem } = await save('updateTool', {
      id: tool.id,
      action: 'set_due_date',
      dueDate,
    });
    if (isSaved) {
      showToast(
        dueDate ? `Test due ${formatDate(dueDate)}` : 'Test date removed',
        { detail: tool.name },
      );
    } else if (problem) {
      showToast('Not saved', { tone: 'danger', detail: problem.detail });
    }
  };
}
