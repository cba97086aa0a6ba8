import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Dialog } from '../../components/index.js';

/**
 * While `hasUnsavedInput`, leaving the screen asks first in `dialog`, which the
 * caller renders. `leaveScreen()` goes back without asking, as after a save.
 */
export function useLeaveGuard(hasUnsavedInput) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const [isLeaving, setIsLeaving] = useState(false);

  usePreventRemove(hasUnsavedInput && !isLeaving, ({ data }) =>
    setBlockedAction(data.action),
  );
  useEffect(() => {
    if (isLeaving) {
      navigation.goBack();
    }
  }, [isLeaving, navigation]);

  function handleDiscard() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  const dialog = blockedAction && (
    <Dialog
      title="Leave without saving?"
      message="What you have entered here will be lost."
      cancelLabel="Keep editing"
      confirm={{
        label: 'Discard',
        variant: 'destructive',
        onPress: handleDiscard,
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
  return { dialog, leaveScreen: () => setIsLeaving(true) };
}
