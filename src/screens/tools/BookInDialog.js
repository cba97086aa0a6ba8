import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CardHeader,
  ChoiceRow,
  Dialog,
  Field,
  TextField,
} from '../../components/index.js';
import { useCurrentUser, useDraft, useRow } from '../../store/index.js';
import { colors, radii, spacing } from '../../theme/tokens.js';
import { useToolSave } from './useToolSave.js';

const USABLE_QUESTION = 'Can it still be used?';
const USABLE_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

export function BookInDialog({ tool, onClose }) {
  const user = useCurrentUser();
  const holder = useRow('users', tool.holderId);
  const [usable, setUsable] = useState(null);
  const draftKey = `tool-fault/${tool.loanId}`;
  const [fault, setFault] = useDraft(draftKey, '');
  const { saveAndClose, fieldErrors, clearErrors, getDialogError } =
    useToolSave(tool, onClose, draftKey);

  function handleUsableChange(value) {
    clearErrors();
    setUsable(value);
  }

  function handleFaultChange(text) {
    clearErrors();
    setFault(text);
  }

  function handleConfirm() {
    const args = {
      id: tool.id,
      action: 'book_in',
      loanId: tool.loanId,
      usable,
    };
    saveAndClose(
      'updateTool',
      usable ? args : { ...args, fault },
      usable ? 'Booked in' : 'Booked in as out of service',
    );
  }

  return (
    <Dialog
      title="Book in"
      error={getDialogError('usable', 'fault')}
      confirm={{ label: 'Book in', onPress: handleConfirm }}
      onClose={onClose}
    >
      <CardHeader
        title={tool.name}
        subtitle={
          holder.id === user.id
            ? tool.assetTag
            : `${tool.assetTag} · With ${holder.displayName}`
        }
      />
      <Field label={USABLE_QUESTION} error={fieldErrors.usable}>
        <View
          role="radiogroup"
          aria-label={USABLE_QUESTION}
          style={styles.options}
        >
          {USABLE_OPTIONS.map(({ value, label }) => (
            <View key={label} style={styles.option}>
              <ChoiceRow
                role="radio"
                title={label}
                checked={value === usable}
                onPress={() => handleUsableChange(value)}
              />
            </View>
          ))}
        </View>
      </Field>
      {usable === false && (
        <TextField
          autoFocus
          multiline
          label="Fault"
          placeholder="What is wrong with it?"
          hint="It stays out of service until a manager clears this."
          value={fault}
          error={fieldErrors.fault}
          onChangeText={handleFaultChange}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceTint,
    overflow: 'hidden',
  },
});
