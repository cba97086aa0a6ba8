import { REQUEST_TRANSITIONS } from '@brimful/rules';
import { Button, ButtonRow } from '../../components/index.js';
import { useRow } from '../../store/index.js';

/** In display order. */
const BUTTONS = [
  { status: 'rejected', label: 'Reject', variant: 'destructiveOutlined' },
  { status: 'approved', label: 'Approve' },
  { status: 'picked', label: 'Mark picked' },
  { status: 'fulfilled', label: 'Mark fulfilled' },
];

/** The next statuses of `request`. `changeStatus` comes from useStatusChange. */
export function StatusButtons({ request, changeStatus, compact }) {
  const item = useRow('items', request.itemId);
  const nextStatuses = REQUEST_TRANSITIONS[request.status];
  return (
    <ButtonRow>
      {BUTTONS.filter(({ status }) => nextStatuses.includes(status)).map(
        ({ status, label, variant }) => (
          <Button
            key={status}
            compact={compact}
            variant={variant}
            label={label}
            accessibilityLabel={`${label}: ${item.name}`}
            onPress={() => changeStatus(request, status)}
          />
        ),
      )}
    </ButtonRow>
  );
}
