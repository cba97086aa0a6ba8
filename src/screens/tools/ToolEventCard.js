import { Card, ListRow, Text, UnsentMark } from '../../components/index.js';
import {
  useCompany,
  useGetNow,
  useIsUnsent,
  useRow,
} from '../../store/index.js';
import {
  CalendarIcon,
  CheckIcon,
  FlagIcon,
  ToolIcon,
  TransferIcon,
  UndoIcon,
  WarningIcon,
} from '../../theme/icons.js';
import { formatDate, formatDateTime } from '../../utils/formatTime.js';

/** Returns `{ title, icon, tone, note? }` for a toolEvents row. */
function describeEvent({ kind, note }, recipient) {
  switch (kind) {
    case 'book_out':
      return { title: 'Booked out', icon: ToolIcon, tone: 'info' };
    case 'book_in':
      return note
        ? {
            title: 'Booked in with a fault',
            icon: WarningIcon,
            tone: 'danger',
            note,
          }
        : { title: 'Booked in', icon: UndoIcon, tone: 'success' };
    case 'hand_over':
      return {
        title: `Handed over to ${recipient?.displayName ?? 'a colleague'}`,
        icon: TransferIcon,
        tone: 'info',
      };
    case 'flag':
      return { title: 'Flagged', icon: FlagIcon, tone: 'warning', note };
    case 'clear_flag':
      return { title: 'Flag cleared', icon: CheckIcon, tone: 'success' };
    case 'clear_fault':
      return { title: 'Fault cleared', icon: CheckIcon, tone: 'success' };
    case 'set_due_date':
      return {
        title: note
          ? `Test date set to ${formatDate(note)}`
          : 'Test date removed',
        icon: CalendarIcon,
        tone: 'neutral',
      };
    default:
      // A newer server may record kinds that this release does not know.
      return { title: 'Updated', icon: ToolIcon, tone: 'neutral' };
  }
}

export function ToolEventCard({ event }) {
  const { timeZone } = useCompany();
  const getNow = useGetNow();
  const author = useRow('users', event.userId);
  const recipient = useRow('users', event.toUserId);
  const isUnsent = useIsUnsent('toolEvents', event.id);
  const { note, ...rowProps } = describeEvent(event, recipient);
  const time = formatDateTime(event.at, timeZone, getNow());
  return (
    <Card flush>
      <ListRow
        {...rowProps}
        subtitle={author ? `${author.displayName} · ${time}` : time}
      >
        {note && <Text>{note}</Text>}
        {isUnsent && <UnsentMark />}
      </ListRow>
    </Card>
  );
}
