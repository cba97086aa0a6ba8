import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CardHeader,
  ChoiceRow,
  Dialog,
  SearchField,
  Text,
} from '../../components/index.js';
import { useRows } from '../../store/index.js';
import { selectHandoverRecipients } from '../../store/selectors/tools.js';
import { spacing } from '../../theme/tokens.js';
import { ROLE_LABELS } from '../../utils/roleLabels.js';
import { useToolSave } from './useToolSave.js';

const RECIPIENT_QUESTION = 'Who is taking it?';
const MAX_COUNT_WITHOUT_SEARCH = 8;

export function HandOverDialog({ tool, onClose }) {
  const recipients = useRows(selectHandoverRecipients, tool.holderId);
  const [recipient, setRecipient] = useState(null);
  const [searchText, setSearchText] = useState('');
  const { saveAndClose, createId, clearErrors, getDialogError } = useToolSave(
    tool,
    onClose,
  );
  const searchTerm = searchText.trim().toLowerCase();
  const shownRecipients = recipients.filter(
    ({ id, displayName }) =>
      id === recipient?.id || displayName.toLowerCase().includes(searchTerm),
  );

  function handleSelect(user) {
    clearErrors();
    setRecipient(user);
  }

  function handleConfirm() {
    saveAndClose(
      'updateTool',
      {
        id: tool.id,
        action: 'hand_over',
        loanId: tool.loanId,
        newLoanId: createId(),
        toUserId: recipient?.id,
      },
      `Handed over to ${recipient?.displayName}`,
    );
  }

  return (
    <Dialog
      title="Hand over"
      error={getDialogError()}
      confirm={{ label: 'Hand over', onPress: handleConfirm }}
      onClose={onClose}
    >
      <CardHeader title={tool.name} subtitle={tool.assetTag} />
      <Text variant="label">{RECIPIENT_QUESTION}</Text>
      {recipients.length > MAX_COUNT_WITHOUT_SEARCH && (
        <SearchField
          label="Search by name"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <View
        role="radiogroup"
        aria-label={RECIPIENT_QUESTION}
        style={styles.recipients}
      >
        {shownRecipients.map(user => (
          <ChoiceRow
            key={user.id}
            role="radio"
            title={user.displayName}
            subtitle={ROLE_LABELS[user.role]}
            checked={user.id === recipient?.id}
            onPress={() => handleSelect(user)}
          />
        ))}
      </View>
      {shownRecipients.length === 0 && (
        <Text muted>No other engineer or manager found.</Text>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // Extends through the dialog's padding, as each row has its own.
  recipients: { marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
});
