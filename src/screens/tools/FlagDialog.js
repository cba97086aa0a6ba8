import { CardHeader, Dialog, TextField } from '../../components/index.js';
import { useDraft } from '../../store/index.js';
import { useToolSave } from './useToolSave.js';

export function FlagDialog({ tool, onClose }) {
  const draftKey = `tool-flag/${tool.id}`;
  const [note, setNote] = useDraft(draftKey, '');
  const { saveAndClose, fieldErrors, clearErrors, getDialogError } =
    useToolSave(tool, onClose, draftKey);

  function handleNoteChange(text) {
    clearErrors();
    setNote(text);
  }

  function handleConfirm() {
    saveAndClose(
      'updateTool',
      { id: tool.id, action: 'flag', note },
      'Tool flagged',
    );
  }

  return (
    <Dialog
      title="Flag for attention"
      error={getDialogError('note')}
      confirm={{ label: 'Flag', onPress: handleConfirm }}
      onClose={onClose}
    >
      <CardHeader title={tool.name} subtitle={tool.assetTag} />
      <TextField
        autoFocus
        multiline
        label="What needs attention?"
        hint="Everyone sees this on the tool until a manager clears it."
        value={note}
        error={fieldErrors.note}
        onChangeText={handleNoteChange}
      />
    </Dialog>
  );
}
