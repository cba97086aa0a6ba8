import { getDueStatus } from '@brimful/rules';
import { CalendarIcon, FlagIcon, WarningIcon } from '../../theme/icons.js';
import { formatDate } from '../../utils/formatTime.js';

export const DUE_DATE_LABEL = 'Test or calibration due';

const STATUS_TAGS = {
  available: { label: 'Available', tone: 'success' },
  out: { label: 'Booked out', tone: 'info' },
  out_of_service: { label: 'Out of service', tone: 'danger' },
};
const RETIRED_TAG = { label: 'Retired', tone: 'neutral' };

/** Returns Tag props. */
export function getToolStatusTag({ active, status }) {
  return active || status === 'out' ? STATUS_TAGS[status] : RETIRED_TAG;
}

function getDueAlert(tool, today) {
  const dueStatus = getDueStatus(tool, today);
  if (!dueStatus) {
    return null;
  }
  const day =
    tool.dueDate === today ? 'Today' : formatDate(tool.dueDate, today);
  const wording =
    dueStatus === 'overdue'
      ? { tone: 'danger', title: 'Test overdue', message: `Was due ${day}` }
      : { tone: 'warning', title: 'Test due soon', message: day };
  return { kind: 'due', icon: CalendarIcon, ...wording };
}

/** Returns `{ kind, tone, icon, title, message }` for a tool's fault, flag and due date. */
export function listToolAlerts(tool, today) {
  const { fault, attentionNote } = tool;
  return [
    fault && {
      kind: 'fault',
      tone: 'danger',
      icon: WarningIcon,
      title: 'Fault',
      message: fault,
    },
    attentionNote && {
      kind: 'flag',
      tone: 'warning',
      icon: FlagIcon,
      title: 'Flagged',
      message: attentionNote,
    },
    getDueAlert(tool, today),
  ].filter(Boolean);
}
