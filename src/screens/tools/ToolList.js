import { canBookToolOut, isManager } from '@brimful/rules';
import { memo, useCallback } from 'react';
import { List } from '../../components/index.js';
import { useCurrentUser } from '../../store/index.js';
import { BookOutButton, ClearButtons, HolderButtons } from './ToolButtons.js';
import { ToolCard } from './ToolCard.js';
import { useToolDialog } from './useToolDialog.js';

function getButtonsComponent(tool, user) {
  if (tool.holderId === user.id) {
    return HolderButtons;
  }
  if (canBookToolOut(tool)) {
    return BookOutButton;
  }
  return tool.fault && isManager(user) ? ClearButtons : null;
}

function ToolRow({ tool, showsStatus, openDialog }) {
  const Buttons = getButtonsComponent(tool, useCurrentUser());
  return (
    <ToolCard
      tool={tool}
      showsStatus={showsStatus}
      actions={Buttons && <Buttons tool={tool} openDialog={openDialog} />}
    />
  );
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
