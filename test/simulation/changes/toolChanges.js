function pickTool({ rows, firm, random }) {
  return rows.get('tools', random.pickElement(firm.tools).id);
}

function buildToolAction(tool, action, fields) {
  return [{ command: 'updateTool', args: { id: tool.id, action, ...fields } }];
}

/** Returns the action that moves a tool on from its status. */
export function buildToolTransition(context) {
  const { firm, random, createId } = context;
  const tool = pickTool(context);
  const { status, loanId } = tool;
  if (status === 'available') {
    const args = { id: createId(), toolId: tool.id };
    return [{ command: 'bookToolOut', args }];
  }
  if (status === 'out_of_service') {
    return buildToolAction(tool, 'clear_fault', { seenNote: tool.fault });
  }
  if (random.isOneIn(3)) {
    return buildToolAction(tool, 'hand_over', {
      loanId,
      newLoanId: createId(),
      toUserId: random.pickElement(firm.users).id,
    });
  }
  const condition = random.isOneIn(3)
    ? { usable: false, fault: `Fault ${createId()}` }
    : { usable: true };
  return buildToolAction(tool, 'book_in', { loanId, ...condition });
}

/** Each note is unique, so a flag that is applied twice shows as a repeated line. */
export function buildToolFlag(context) {
  const note = context.createId().slice(0, 13);
  return buildToolAction(pickTool(context), 'flag', { note });
}

export function buildFlagClearance(context) {
  const tool = pickTool(context);
  return buildToolAction(tool, 'clear_flag', { seenNote: tool.attentionNote });
}

export function buildDueDateEdit(context) {
  const dueDate = context.random.pickElement([
    '2090-06-01',
    '2091-01-31',
    null,
  ]);
  return buildToolAction(pickTool(context), 'set_due_date', { dueDate });
}
