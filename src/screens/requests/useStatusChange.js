import { useCallback, useEffect, useState } from 'react';
import { showToast } from '../../components/index.js';
import { useRowReader, useSave } from '../../store/index.js';
import { RejectDialog } from './RejectDialog.js';

const COOLDOWN_MS = 600;

/**
 * A manager's status changes. `changeStatus(request, status)` sends the revision
 * of `request` as it was shown, and asks first in `dialog` to reject.
 *
 * A change puts another button where the tapped one was: the next step's, or the
 * next request's. `isLocked` is true until a double tap can no longer reach it.
 */
export function useStatusChange() {
  const rows = useRowReader();
  const { save, isSaving } = useSave();
  const [isLocked, setIsLocked] = useState(false);
  const [requestToReject, setRequestToReject] = useState(null);

  useEffect(() => {
    if (isLocked && !isSaving) {
      const timer = setTimeout(() => setIsLocked(false), COOLDOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [isLocked, isSaving]);

  const saveStatus = useCallback(
    async ({ id, revision, itemId }, status) => {
      setIsLocked(true);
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
  return { changeStatus, isLocked, dialog };
}
