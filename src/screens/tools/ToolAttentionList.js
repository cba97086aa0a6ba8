import { getDueStatus } from '@brimful/rules';
import { memo, useCallback } from 'react';
import { List } from '../../components/index.js';
import { useRows, useToday } from '../../store/index.js';
import { selectToolsNeedingAttention } from '../../store/selectors/tools.js';
import { ToolIcon } from '../../theme/icons.js';
import { DueDateDialog } from './DueDateDialog.js';
import { ClearButtons, ToolButton } from './ToolButtons.js';
import { ToolCard } from './ToolCard.js';
import { useToolDialog } from './useToolDialog.js';

const EMPTY_STATE = {
  icon: ToolIcon,
  tone: 'success',
  title: 'No tools need attention',
  message: 'Faults, flags and tests that are nearly due show here.',
};

function AttentionRow({ tool, today, openDialog }) {
  const actions = (
    <ClearButtons tool={tool} openDialog={openDialog}>
      {getDueStatus(tool, today) && (
        <ToolButton
          tool={tool}
          label="Set next test"
          onPress={() => openDialog(DueDateDialog, tool)}
        />
      )}
    </ClearButtons>
  );
  return <ToolCard showsStatus tool={tool} actions={actions} />;
}

const MemoizedAttentionRow = memo(AttentionRow);

/** A manager's list of faults, flags and due tests. */
export function ToolAttentionList() {
  const today = useToday();
  const tools = useRows(selectToolsNeedingAttention, today);
  const { dialog, openDialog } = useToolDialog();
  const renderTool = useCallback(
    ({ item }) => (
      <MemoizedAttentionRow tool={item} today={today} openDialog={openDialog} />
    ),
    [today, openDialog],
  );
  return (
    <>
      <List data={tools} renderItem={renderTool} empty={EMPTY_STATE} />
      {dialog}
    </>
  );
}
