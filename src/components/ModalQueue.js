import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';
import { Platform } from 'react-native';

// iOS drops a Modal presented while another is showing or being dismissed, and
// an unmounted Modal never calls onDismiss, so the next one waits this long.
const IOS_DISMISSAL_MS = 150;

const ModalQueueContext = createContext(null);

/** Presents the modals beneath it one at a time, in the order they opened. */
export function ModalQueueProvider({ children }) {
  const [entries, setEntries] = useState([]);

  const enqueueModal = useCallback(modalId => {
    const entry = { modalId };
    const removeEntry = () =>
      setEntries(current => current.filter(other => other !== entry));
    setEntries(current => [...current, entry]);
    return function dequeueModal() {
      if (Platform.OS === 'ios') {
        setTimeout(removeEntry, IOS_DISMISSAL_MS);
      } else {
        removeEntry();
      }
    };
  }, []);

  const activeModalId = entries[0]?.modalId;
  const queue = useMemo(
    () => ({ activeModalId, enqueueModal }),
    [activeModalId, enqueueModal],
  );
  return <ModalQueueContext value={queue}>{children}</ModalQueueContext>;
}

/** Queues the caller while it is mounted. Returns whether it may be presented. */
export function useIsActiveModal() {
  const modalId = useId();
  const queue = useContext(ModalQueueContext);
  if (!queue) {
    throw new Error(
      'Dialog and FullScreenModal require an OverlayProvider ancestor.',
    );
  }
  const { activeModalId, enqueueModal } = queue;
  useEffect(() => enqueueModal(modalId), [enqueueModal, modalId]);
  return activeModalId === modalId;
}
