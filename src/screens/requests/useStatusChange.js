import { useCallback, useState } from 'react';
import { showToast } from '../../components/index.js';
import { useRowReader, useSave } from '../../store/index.js';
import { RejectDialog } from './RejectDialog.js';

/**
 * A manager's status changes. `changeStatus(request, status)` sends the revision
 * of `request` as it was shown, and asks first in `dialog` to reject.
 */
export function useStatusChange() {
  const rows = useRowReader();
  const { save } = useSave();
  const [requestToReject, setRequestToReject] = useState(null);

  const saveStatus = useCallback(
    async ({ id, revision, itemId }, status) => {
      const { isSaved, problem } = await save('updateRequest', {
        id,
        status,
        revision,
      });
      if (isSaved) {
        showToast(`Request ${status}`, {
          detail: rows.get('items', itemId).name,
        });
      } else if (problem) {
        showToast('Not saved', { tone: 'danger', detail: problem.detail });
      }
    },
    [rows, save],
  );

  const changeStatus = useCallback(
    (request, status) =>
      status === 'rejected'
        ? setRequestToReject(request)
        : saveStatus(request, status),
    [saveStatus],
  );

  function handleReject() {
    setRequestToReject(null);
    saveStatus(requestToReject, 'rejected');
  }

  const dialog = requestToReject && (
    <RejectDialog
      request={requestToReject}
      onConfirm={handleReject}
      onClose={() => setRequestToReject(null)}
    />
  );
  return { changeStatus, dialog };
}
