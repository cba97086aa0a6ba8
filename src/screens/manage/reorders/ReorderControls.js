import { StyleSheet, View } from 'react-native';
import { formatQuantity } from '@brimful/rules';
import { Button, SegmentedSwitch } from '../../../components/index.js';
import { TransferIcon } from '../../../theme/icons.js';
import { spacing } from '../../../theme/tokens.js';

export function StatusSwitch({ toOrderCount, onOrderCount, value, onChange }) {
  const options = [
    { value: 'open', label: `To order (${formatQuantity(toOrderCount)})` },
    { value: 'ordered', label: `On order (${formatQuantity(onOrderCount)})` },
  ];
  return (
    <SegmentedSwitch
      label="Show"
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

/** `selectionAction` is optional Button props. */
export function ListActions({ selectionAction, grouping, onGroupingChange }) {
  const otherGrouping = grouping === 'van' ? 'item' : 'van';
  return (
    <View style={styles.actions}>
      {selectionAction && (
        <Button compact variant="plain" {...selectionAction} />
      )}
      <Button
        compact
        variant="plain"
        icon={TransferIcon}
        label={`Group by ${otherGrouping}`}
        onPress={() => onGroupingChange(otherGrouping)}
        style={styles.grouping}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch targets already leave enough space above and below.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginVertical: -spacing.md,
  },
  grouping: { marginLeft: 'auto' },
});
