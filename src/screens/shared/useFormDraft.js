import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import { Dialog, Notice } from '../../components/index.js';
import { useDraft } from '../../store/index.js';

/**
 * The `values` of a screen that is one form. Edits are kept in the draft at
 * `draftKey`, so they survive a relaunch or an expired session, and leaving the
 * screen asks before it discards them.
 *
 * Render `restoredNotice` above the fields and `leaveDialog` anywhere. Save with
 * `{ clearDraft: draftKey }`, then call `leaveScreen()`, which does not ask.
 */
export function useFormDraft(draftKey, defaultValues) {
  const navigation = useNavigation();
  const [draft, setDraft, { clearDraft, error }] = useDraft(draftKey);
  const [initialValues] = useState(defaultValues);
  // Separate from the draft, so that the fields do not reset between a save and leaving.
  const [values, setValues] = useState(draft ?? initialValues);
  const [isRestored, setIsRestored] = useState(draft !== null);
  const [blockedAction, setBlockedAction] = useState(null);
  const [isLeaving, setIsLeaving] = useState(false);
  const hasEdits = !shallow(values, initialValues);

  useEffect(() => {
    setDraft(hasEdits && !isLeaving ? values : null);
  }, [hasEdits, isLeaving, values, setDraft]);

  usePreventRemove(hasEdits && !isLeaving, ({ data }) =>
    setBlockedAction(data.action),
  );
  useEffect(() => {
    if (isLeaving) {
      navigation.goBack();
    }
  }, [isLeaving, navigation]);

  function handleStartAgain() {
    setIsRestored(false);
    setValues(initialValues);
  }

  function handleDiscard() {
    setBlockedAction(null);
    clearDraft();
    navigation.dispatch(blockedAction);
  }

  return {
    key: draftKey,
    values,
    setValues,
    hasEdits,
    error,
    leaveScreen: () => setIsLeaving(true),
    restoredNotice: isRestored && (
      <Notice
        message="You started this earlier, and it has not been saved."
        action={{ label: 'Start again', onPress: handleStartAgain }}
      />
    ),
    leaveDialog: blockedAction && (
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
    ),
  };
}
