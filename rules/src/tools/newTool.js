/** The fields of a tool that has just been added, besides its id, name and tag. */
export const NEW_TOOL_FIELDS = {
  status: 'available',
  holderId: null,
  loanId: null,
  fault: null,
  attentionNote: null,
  dueDate: null,
  active: true,
};
