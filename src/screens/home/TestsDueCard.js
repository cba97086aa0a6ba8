import { getDueStatus, isManager } from '@brimful/rules';
import { Card, ListRow } from '../../components/index.js';
import { useCurrentUser, useToday } from '../../store/index.js';
import { selectToolsDueForTest } from '../../store/selectors/home.js';
import { CalendarIcon } from '../../theme/icons.js';
import { formatCount } from '../../utils/formatText.js';
import { formatDate } from '../../utils/formatTime.js';
import { toManageSection, toTab, useOpenDestination } from './destinations.js';
import { useDeferredRows } from '../shared/useRowsWhileFocused.js';

export function TestsDueCard() {
  const user = useCurrentUser();
  const today = useToday();
  const tools = useDeferredRows(selectToolsDueForTest, user, today) ?? [];
  const openDestination = useOpenDestination();
  if (tools.length === 0) {
    return null;
  }

  const [earliestTool] = tools;
  const isOverdue = getDueStatus(earliestTool, today) === 'overdue';
  const dueDate = formatDate(earliestTool.dueDate, today);
  const destination = isManager(user)
    ? toManageSection('tools')
    : toTab('Tools', { section: 'mine' });
  return (
    <Card flush>
      <ListRow
        icon={CalendarIcon}
        tone={isOverdue ? 'danger' : 'warning'}
        title={`${formatCount(tools.length, 'tool test')} due`}
        subtitle={`${earliestTool.name}\n${isOverdue ? 'Was due' : 'Due'} ${dueDate}`}
        onPress={() => openDestination(destination)}
      />
    </Card>
  );
}
