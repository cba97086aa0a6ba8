import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  FilterChips,
  List,
  SegmentedSwitch,
} from '../../../components/index.js';
import { usePreference, useRows } from '../../../store/index.js';
import {
  selectLinesOnOrder,
  selectLinesToOrder,
  selectReorderGroups,
} from '../../../store/selectors/reorders.js';
import { ReorderIcon, SuccessIcon } from '../../../theme/icons.js';
import { spacing } from '../../../theme/tokens.js';
import { ReorderFooter } from './ReorderFooter.js';
import { GroupHeader, LineOnOrder, LineToOrder } from './ReorderRows.js';
import { useLineSelection } from './useLineSelection.js';

const GROUPING_OPTIONS = [
  { value: 'van', label: 'By van' },
  { value: 'item', label: 'By item' },
];
const EMPTY_STATES = {
  open: {
    icon: SuccessIcon,
    tone: 'success',
    title: 'Nothing to order',
    message:
      'A part is listed here as soon as a van box falls below its full level.',
  },
  ordered: {
    icon: ReorderIcon,
    title: 'Nothing on order',
    message: 'Parts that you mark as ordered stay here until they are loaded.',
  },
};

/** Flattens `groups` into list rows: a `group` header, then each `line`. */
function toListRows(groups) {
  return groups.flatMap(group => [
    { id: group.id, group },
    ...group.lines.map((line, index) => ({
      id: line.entry.id,
      line,
      isLast: index === group.lines.length - 1,
    })),
  ]);
}

export function ReorderList() {
  const [status, setStatus] = useState('open');
  const [grouping, setGrouping] = usePreference('reorderGrouping', 'van');
  const { selectedQuantities, setLinesSelected } = useLineSelection();
  const linesToOrder = useRows(selectLinesToOrder);
  const linesOnOrder = useRows(selectLinesOnOrder);
  const isOpen = status === 'open';
  const groups = useRows(
    selectReorderGroups,
    isOpen ? linesToOrder : linesOnOrder,
    grouping,
  );
  const listRows = useMemo(() => toListRows(groups), [groups]);
  const statusOptions = [
    { value: 'open', label: 'To order', count: linesToOrder.length },
    { value: 'ordered', label: 'On order', count: linesOnOrder.length },
  ];

  function renderRow({ item: { id, group, line, isLast } }) {
    if (group) {
      return (
        <GroupHeader
          group={group}
          grouping={grouping}
          isSelected={group.lines.every(({ entry }) =>
            selectedQuantities.has(entry.id),
          )}
          onSelect={isOpen ? setLinesSelected : undefined}
        />
      );
    }
    const lineProps = { line, grouping, isLast };
    return isOpen ? (
      <LineToOrder
        selectedQuantity={selectedQuantities.get(id)}
        onSelect={setLinesSelected}
        {...lineProps}
      />
    ) : (
      <LineOnOrder {...lineProps} />
    );
  }

  return (
    <>
      <List
        data={listRows}
        renderItem={renderRow}
        ItemSeparatorComponent={null}
        empty={EMPTY_STATES[status]}
        header={
          <View style={styles.controls}>
            <FilterChips
              label="Show"
              options={statusOptions}
              value={status}
              onChange={setStatus}
            />
            {groups.length > 0 && (
              <SegmentedSwitch
                label="Group"
                options={GROUPING_OPTIONS}
                value={grouping}
                onChange={setGrouping}
              />
            )}
          </View>
        }
      />
      {isOpen && (
        <ReorderFooter
          groups={groups}
          grouping={grouping}
          selectedQuantities={selectedQuantities}
          onSelect={setLinesSelected}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs },
});
