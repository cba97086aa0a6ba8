import { describeItemQuantity, parseTypedQuantity } from '@brimful/rules';
import { Keyboard } from 'react-native';
import { Card, Footer, Screen, showToast } from '../../components/index.js';
import { useRow, useSave } from '../../store/index.js';
import { useFormDraft } from '../shared/useFormDraft.js';
import { RequestFields } from './RequestFields.js';

const RAISE_MODE = {
  command: 'raiseRequest',
  title: 'New request',
  submitLabel: 'Raise request',
  successMessage: 'Request raised',
};
const EDIT_MODE = {
  command: 'updateRequest',
  title: 'Edit request',
  submitLabel: 'Save changes',
  successMessage: 'Request updated',
};

function getInitialValues(request, itemId) {
  return {
    itemId: request?.itemId ?? itemId ?? null,
    quantityText: String(request?.qty ?? 1),
    neededBy: request?.neededBy ?? null,
    note: request?.note ?? '',
  };
}

export function RequestFormScreen({ navigation, route }) {
  const { requestId, itemId } = route.params ?? {};
  const mode = requestId ? EDIT_MODE : RAISE_MODE;
  const request = useRow('requests', requestId);
  const draft = useFormDraft(
    `request/${requestId ?? itemId ?? 'new'}`,
    getInitialValues(request, itemId),
  );
  const { values, setValues, hasEdits, leaveScreen } = draft;
  const item = useRow('items', values.itemId);
  const { save, createId, problem, fieldErrors, clearErrors } = useSave();

  function handleChange(edits) {
    clearErrors();
    setValues(current => ({ ...current, ...edits }));
  }

  async function handleSubmit() {
    // A new revision would make the server refuse an approval that is on its way.
    if (requestId && !hasEdits) {
      leaveScreen();
      return;
    }
    // With the keyboard up, a field's error can be out of view.
    Keyboard.dismiss();
    const { quantityText, ...fields } = values;
    const qty = parseTypedQuantity(quantityText, item?.unit ?? '').quantity;
    const id = requestId ?? createId();
    const { isSaved } = await save(
      mode.command,
      { id, qty, ...fields },
      { clearDraft: draft.key },
    );
    if (isSaved) {
      leaveScreen();
      showToast(mode.successMessage, {
        detail: describeItemQuantity(item, qty),
      });
    }
  }

  return (
    <Screen
      title={mode.title}
      onBack={navigation.goBack}
      footer={
        <Footer
          error={problem?.field ? null : (problem?.detail ?? draft.error)}
          secondary={{ label: 'Cancel', onPress: navigation.goBack }}
          primary={{ label: mode.submitLabel, onPress: handleSubmit }}
        />
      }
    >
      {draft.restoredNotice}
      <Card>
        <RequestFields
          item={item}
          values={values}
          fieldErrors={fieldErrors}
          onChange={handleChange}
        />
      </Card>
      {draft.leaveDialog}
    </Screen>
  );
}
