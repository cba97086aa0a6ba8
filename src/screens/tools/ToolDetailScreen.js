import { canBookToolOut, canReturnTool } from '@brimful/rules';
import {
  EmptyState,
  Footer,
  List,
  Screen,
  SectionHeading,
} from '../../components/index.js';
import { useCurrentUser, useHistoryFeed, useRow } from '../../store/index.js';
import { FlagIcon, HistoryIcon, ToolIcon } from '../../theme/icons.js';
import { OlderEntries } from '../shared/OlderEntries.js';
import { BookInDialog } from './BookInDialog.js';
import { BookOutDialog } from './BookOutDialog.js';
import { FlagDialog } from './FlagDialog.js';
import { ToolEventCard } from './ToolEventCard.js';
import { ToolOverview } from './ToolOverview.js';
import { useToolDialog } from './useToolDialog.js';

const NO_HISTORY_STATE = {
  icon: HistoryIcon,
  tone: 'neutral',
  title: 'No history yet',
  message: 'Loans, flags and faults show here.',
};

function renderEvent({ item }) {
  return <ToolEventCard event={item} />;
}

function ToolHistory({ tool, openDialog }) {
  const feed = useHistoryFeed({ feed: 'toolEvents', id: tool.id });
  return (
    <List
      data={feed.rows}
      renderItem={renderEvent}
      header={
        <>
          <ToolOverview tool={tool} openDialog={openDialog} />
          <SectionHeading title="History" />
        </>
      }
      empty={feed.hasMore ? null : NO_HISTORY_STATE}
      footer={<OlderEntries feed={feed} />}
    />
  );
}

function ToolFooter({ tool, openDialog }) {
  const user = useCurrentUser();
  const createAction = (label, Component) => ({
    label,
    onPress: () => openDialog(Component, tool),
  });
  const bookingAction =
    (canBookToolOut(tool) && createAction('Book out', BookOutDialog)) ||
    (canReturnTool(user, tool) && createAction('Book in', BookInDialog));
  return (
    <Footer
      secondary={{ ...createAction('Flag', FlagDialog), icon: FlagIcon }}
      primary={bookingAction}
    />
  );
}

export function ToolDetailScreen({ navigation, route }) {
  const tool = useRow('tools', route.params.toolId);
  const { dialog, openDialog } = useToolDialog();
  return (
    <Screen
      title="Tool"
      scroll={false}
      onBack={navigation.goBack}
      footer={tool && <ToolFooter tool={tool} openDialog={openDialog} />}
    >
      {tool ? (
        <ToolHistory tool={tool} openDialog={openDialog} />
      ) : (
        <EmptyState
          icon={ToolIcon}
          tone="neutral"
          title="Tool not found"
          message="It is no longer on your company’s list."
        />
      )}
      {dialog}
    </Screen>
  );
}
