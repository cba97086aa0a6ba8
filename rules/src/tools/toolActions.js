import {
  refuseConflict,
  refuseForbidden,
  refuseInvalid,
} from '../commands/Refusal.js';
import { requireManager, requireRow } from '../commands/guards.js';
import { canAccessArea, isOwnerOrManager } from '../roles.js';
import { closeLoan, openLoan } from './toolHistory.js';

// Each action checks its rule and returns the tool's changed fields.

export function canHoldTools(user) {
  return user.active && canAccessArea(user.role, 'tools');
}

export function canBookToolOut(tool) {
  return tool.active && tool.status === 'available';
}

export function canReturnTool(user, tool) {
  return tool.status === 'out' && isOwnerOrManager(user, tool.holderId);
}

function requireCurrentLoan(tool, loanId, user) {
  if (tool.loanId !== loanId) {
    refuseConflict('loan_ended', 'This tool is no longer out on that booking.');
  }
  if (!canReturnTool(user, tool)) {
    refuseForbidden(
      'Only the person who has this tool, or a manager, can do this.',
    );
  }
}

export function bookToolIn(
  rows,
  tool,
  { loanId, usable, fault },
  { user, at },
) {
  requireCurrentLoan(tool, loanId, user);
  closeLoan(rows, { id: loanId, usable, at });
  return {
    status: usable ? 'available' : 'out_of_service',
    holderId: null,
    loanId: null,
    fault: fault ?? null,
  };
}

export function handToolOver(
  rows,
  tool,
  { loanId, newLoanId, toUserId },
  { user, at },
) {
  const recipient = requireRow(rows, 'users', toUserId);
  requireCurrentLoan(tool, loanId, user);
  if (!canHoldTools(recipient) || toUserId === tool.holderId) {
    refuseInvalid('toUserId', 'Choose another engineer or manager.');
  }
  const { inAt } = closeLoan(rows, { id: loanId, usable: true, at });
  openLoan(rows, {
    id: newLoanId,
    toolId: tool.id,
    userId: toUserId,
    at: inAt,
  });
  return { holderId: toUserId, loanId: newLoanId };
}

/** A second flag is added under the first, so that neither is lost. */
export function flagTool(_rows, { attentionNote }, { note }) {
  return { attentionNote: attentionNote ? `${attentionNote}\n${note}` : note };
}

export function clearToolFlag(
  _rows,
  { attentionNote },
  { seenNote },
  { user },
) {
  requireManager(user);
  if (attentionNote === null) {
    refuseConflict('not_flagged', 'This tool has no flag to clear.');
  }
  if (seenNote && seenNote !== attentionNote) {
    refuseConflict(
      'flag_changed',
      'This tool has been flagged again. Read the new note first.',
    );
  }
  return { attentionNote: null };
}

export function clearToolFault(
  _rows,
  { status, fault },
  { seenNote },
  { user },
) {
  requireManager(user);
  if (status !== 'out_of_service') {
    refuseConflict('not_out_of_service', 'This tool has no fault to clear.');
  }
  if (seenNote && seenNote !== fault) {
    refuseConflict(
      'fault_changed',
      'This tool has a new fault. Read it first.',
    );
  }
  return { status: 'available', fault: null };
}

export function setToolDueDate(_rows, _tool, { dueDate }, { user }) {
  requireManager(user);
  return { dueDate };
}
