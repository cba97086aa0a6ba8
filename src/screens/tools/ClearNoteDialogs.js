import { CardHeader, Dialog, Notice, Text } from '../../components/index.js';
import { FlagIcon, WarningIcon } from '../../theme/icons.js';
import { useToolSave } from './useToolSave.js';

export function ClearFaultDialog({ tool, onClose }) {
  const { saveAndClose, getDialogError } = useToolSave(tool, onClose);

  function handleConfirm() {
    saveAndClose(
      'updateTool',
      { id: tool.id, action: 'clear_fault', seenNote: tool.fault },
      'Back in service',
    );
  }

  return (
    <Dialog
      title="Clear this fault?"
      error={getDialogError()}
      confirm={{ label: 'Clear fault', onPress: handleConfirm }}
      onClose={onClose}
    >
      <CardHeader title={tool.name} subtitle={tool.assetTag} />
      <Notice tone="neutral" icon={WarningIcon} message={tool.fault} />
      <Text muted>The tool becomes available for anyone to book out.</Text>
    </Dialog>
  );
}

export function ClearFlagDialog({ tool, onClose }) {
  const { saveAndClose, getDialogError } = useToolSave(tool, onClose);

  function handleConfirm() {
    saveAndClose(
      'updateTool',
      { id: tool.id, action: 'clear_flag', seenNote: tool.attentionNote },
      'Flag cleared',
    );
  }

  return (
    <Dialog
      title="Clear this flag?"
      error={getDialogError()}
      confirm={{ label: 'Clear flag', onPress: handleConfirm }}
      onClose={onClose}
    >
      <CardHeader title={tool.name} subtitle={tool.assetTag} />
      <Notice tone="neutral" icon={FlagIcon} message={tool.attentionNote} />
      <Text muted>The note stays in the tool’s history.</Text>
    </Dialog>
  );
}
