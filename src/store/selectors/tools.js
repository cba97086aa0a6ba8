import { canHoldTools, getDueStatus } from '@brimful/rules';
import { compareText } from '../../utils/compareText.js';

const ATTENTION_ORDER = ['fault', 'overdue', 'flag', 'due_soon'];

function compareTools(first, second) {
  return (
    compareText(first.name, second.name) ||
    compareText(first.assetTag, second.assetTag)
  );
}

/** Returns the most urgent member of ATTENTION_ORDER that applies, or null. */
function getAttentionReason(tool, today) {
  if (tool.status === 'out_of_service') {
    return 'fault';
  }
  const dueStatus = getDueStatus(tool, today);
  return tool.attentionNote && dueStatus !== 'overdue' ? 'flag' : dueStatus;
}

/** Includes retired tools, which still have to be booked in. */
export function selectToolsHeld(rows, userId) {
  return rows
    .select({ table: 'tools', where: { holderId: userId } })
    .sort(compareTools);
}

export function selectToolsByStatus(rows, status) {
  return rows
    .select({ table: 'tools', where: { status, active: true } })
    .sort(compareTools);
}

export function selectToolsHeldByOthers(rows, userId) {
  return selectToolsByStatus(rows, 'out').filter(
    tool => tool.holderId !== userId,
  );
}

/** Tools with a fault, a flag or a due date that is near or past, most urgent first. */
export function selectToolsNeedingAttention(rows, today) {
  const getRank = tool =>
    ATTENTION_ORDER.indexOf(getAttentionReason(tool, today));
  return rows
    .select({ table: 'tools', where: { active: true } })
    .filter(tool => getAttentionReason(tool, today) !== null)
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) || compareTools(first, second),
    );
}

export function selectHandoverRecipients(rows, holderId) {
  return rows
    .select({ table: 'users' })
    .filter(user => canHoldTools(user) && user.id !== holderId)
    .sort((first, second) =>
      compareText(first.displayName, second.displayName),
    );
}
