import { useMemo, useState } from 'react';
import { List } from '../../../components/index.js';
import { usePreference, useRows } from '../../../store/index.js';
import {
  selectLinesOnOrder,
  selectLinesToOrder,
  selectReorderGroups,
} from '../../../store/selectors/reorders.js';
import { ReorderIcon, SuccessIcon } from '../../../theme/icons.js';
import { ListActions, StatusSwitch } from './ReorderControls.js';
import { ReorderFooter } from './ReorderFooter.js';
import { GroupHeader, LineOnOrder, LineToOrder } from './ReorderRows.js';
import { useLineSelection } from './useLineSelection.js';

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
  const hasSelection = linesToOrder.some(isLineSelected);
  const selectionAction = {
    label: hasSelection ? 'Untick all' : 'Tick all',
    onPress: () => setLinesSelected(linesToOrder, !hasSelection),
  };

  function isLineSelected({ entry }) {
    return selectedQuantities.has(entry.id);
  }

  function renderRow({ item: { id, group, line, isLast } }) {
    if (group) {
      return (
        <GroupHeader
          group={group}
          grouping={grouping}
          isSelected={group.lines.every(isLineSelected)}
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
          <>
            <StatusSwitch
              toOrderCount={linesToOrder.length}
              onOrderCount={linesOnOrder.length}
              value={status}
              onChange={setStatus}
            />
            {groups.length > 0 && (
              <ListActions
                selectionAction={isOpen && selectionAction}
                grouping={grouping}
                onGroupingChange={setGrouping}
              />
            )}
          </>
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
