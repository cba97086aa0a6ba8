import { CardHeader, Dialog, Text } from '../../components/index.js';
import { ToolAlerts } from './ToolAlerts.js';
import { useToolSave } from './useToolSave.js';

export function BookOutDialog({ tool, onClose }) {
  const { saveAndClose, createId, getDialogError } = useToolSave(tool, onClose);

  function handleConfirm() {
    saveAndClose(
      'bookToolOut',
      { id: createId(), toolId: tool.id },
      'Booked out to you',
    );
  }

  return (
    <Dialog
      title="Book out this tool?"
      error={getDialogError()}
      confirm={{ label: 'Book out', onPress: handleConfirm }}
      onClose={onClose}
    >
      <CardHeader title={tool.name} subtitle={tool.assetTag} />
      <ToolAlerts tool={tool} />
      <Text muted>It stays in your name until you book it in.</Text>
    </Dialog>
  );
}
