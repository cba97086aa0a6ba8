import { describeItemQuantity } from '@brimful/rules';
import { CardHeader, Dialog, Text } from '../../components/index.js';
import { useRow } from '../../store/index.js';

export function RejectDialog({ request, onConfirm, onClose }) {
  const item = useRow('items', request.itemId);
  const requester = useRow('users', request.userId);
  return (
    <Dialog
      title="Reject this request?"
      confirm={{ label: 'Reject', variant: 'destructive', onPress: onConfirm }}
      onClose={onClose}
    >
      <CardHeader
        title={describeItemQuantity(item, request.qty)}
        subtitle={`Raised by ${requester.displayName}`}
      />
      <Text muted>
        This cannot be undone. If it is still needed, it has to be raised again.
      </Text>
    </Dialog>
  );
}
