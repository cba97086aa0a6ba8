import { REQUEST_TRANSITIONS } from '@brimful/rules';
import { StyleSheet } from 'react-native';
import { Button, ButtonRow } from '../../components/index.js';
import { useRow } from '../../store/index.js';

/** In display order. */
const BUTTONS = [
  { status: 'rejected', label: 'Reject', variant: 'destructiveOutlined' },
  { status: 'approved', label: 'Approve' },
  { status: 'picked', label: 'Mark picked' },
  { status: 'fulfilled', label: 'Mark fulfilled' },
];

/** The next statuses of `request`. `changeStatus` and `isLocked` come from useStatusChange. */
export function StatusButtons({ request, changeStatus, isLocked, compact }) {
  const item = useRow('items', request.itemId);
  const nextStatuses = REQUEST_TRANSITIONS[request.status];
  return (
    <ButtonRow style={isLocked && styles.locked}>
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

const styles = StyleSheet.create({
  // Unlike `disabled`, this does not make every button in a list flash grey.
  locked: { pointerEvents: 'none' },
});
