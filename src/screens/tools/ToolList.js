import { canBookToolOut, isManager } from '@brimful/rules';
import { memo, useCallback } from 'react';
import { List } from '../../components/index.js';
import { useCurrentUser } from '../../store/index.js';
import { BookOutButton, ClearButtons, HolderButtons } from './ToolButtons.js';
import { CompactToolCard, ToolCard } from './ToolCard.js';
import { useToolDialog } from './useToolDialog.js';

function ToolRow({ tool, showsStatus, openDialog }) {
  const user = useCurrentUser();
  const buttonProps = { tool, openDialog };
  if (canBookToolOut(tool)) {
    return (
      <CompactToolCard
        tool={tool}
        button={<BookOutButton {...buttonProps} />}
      />
    );
  }
  const canClearFault = tool.fault !== null && isManager(user);
  const actions =
    tool.holderId === user.id ? (
      <HolderButtons {...buttonProps} />
    ) : (
      canClearFault && <ClearButtons {...buttonProps} />
    );
  return <ToolCard tool={tool} showsStatus={showsStatus} actions={actions} />;
}

const MemoizedToolRow = memo(ToolRow);

/** Lists `tools`, each with the user's next action. Other props go to List. */
export function ToolList({ tools, showsStatus = false, ...listProps }) {
  const { dialog, openDialog } = useToolDialog();
  const renderTool = useCallback(
    ({ item }) => (
      <MemoizedToolRow
        tool={item}
        showsStatus={showsStatus}
        openDialog={openDialog}
      />
    ),
    [showsStatus, openDialog],
  );
  return (
    <>
      <List data={tools} renderItem={renderTool} {...listProps} />
      {dialog}
    </>
  );
}
