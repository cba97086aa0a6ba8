import { requireUnusedId } from '../commands/guards.js';
import { deriveChangeRowId } from '../commands/ids.js';
import { getLaterTime } from '../time.js';

export function getToolOrderingKey(toolId) {
  return `tool:${toolId}`;
}

export function describeTool({ name, assetTag }) {
  return `${name} (${assetTag})`;
}

export function recordToolEvent(
  rows,
  { toolId, kind, note = null, toUserId = null },
  context,
) {
  const id = deriveChangeRowId(context, 'tool-event');
  rows.put('toolEvents', {
    id,
    toolId,
    kind,
    userId: context.user.id,
    at: context.at,
    note,
    toUserId,
  });
}

export function openLoan(rows, { id, toolId, userId, at }) {
  requireUnusedId(rows, 'toolLoans', id);
  const loan = { id, toolId, userId, outAt: at, inAt: null, usable: null };
  rows.put('toolLoans', loan);
  return loan;
}

export function closeLoan(rows, { id, usable, at }) {
  const openedLoan = rows.get('toolLoans', id);
  const loan = {
    ...openedLoan,
    inAt: getLaterTime(openedLoan.outAt, at),
    usable,
  };
  rows.put('toolLoans', loan);
  return loan;
}
