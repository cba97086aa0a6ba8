import { z } from 'zod';
import {
  createIdSchema,
  createTextSchema,
  dateSchema,
  idSchema,
} from '../commands/fields.js';
import { requireRow } from '../commands/guards.js';
import { AREA_ROLES } from '../roles.js';
import { queryByIds } from '../rows/queries.js';
import {
  bookToolIn,
  clearToolFault,
  clearToolFlag,
  flagTool,
  handToolOver,
  setToolDueDate,
} from './toolActions.js';
import {
  describeTool,
  getToolOrderingKey,
  recordToolEvent,
} from './toolHistory.js';

const MIN_FAULT_LENGTH = 5;
const MAX_TOOL_NOTE_LENGTH = 200;

const ACTIONS = {
  book_in: { label: 'Book in', applyAction: bookToolIn },
  hand_over: { label: 'Hand over', applyAction: handToolOver },
  flag: { label: 'Flag', applyAction: flagTool },
  clear_flag: { label: 'Clear the flag on', applyAction: clearToolFlag },
  clear_fault: { label: 'Clear the fault on', applyAction: clearToolFault },
  set_due_date: {
    label: 'Change the test date of',
    applyAction: setToolDueDate,
  },
};

const faultSchema = createTextSchema({
  min: MIN_FAULT_LENGTH,
  max: MAX_TOOL_NOTE_LENGTH,
  label: 'The fault',
  missingMessage: `Describe the fault in at least ${MIN_FAULT_LENGTH} characters.`,
});

const flagNoteSchema = createTextSchema({
  min: 1,
  max: MAX_TOOL_NOTE_LENGTH,
  label: 'The note',
  missingMessage: 'Say what needs attention.',
});

const seenNoteSchema = z
  .string('The note must be text.')
  .optional()
  .describe(
    'The flag or fault that the manager saw. A newer one is not cleared.',
  );

function createActionSchema(action, fields) {
  return z.object({ id: idSchema, action: z.literal(action), ...fields });
}

export const updateTool = {
  route: { method: 'PATCH', path: '/tools/:id' },
  table: 'tools',
  roles: AREA_ROLES.tools,
  schema: z.discriminatedUnion(
    'action',
    [
      z.discriminatedUnion(
        'usable',
        [
          createActionSchema('book_in', {
            loanId: idSchema,
            usable: z.literal(true),
          }),
          createActionSchema('book_in', {
            loanId: idSchema,
            usable: z.literal(false),
            fault: faultSchema,
          }),
        ],
        'Say whether the tool can still be used.',
      ),
      createActionSchema('hand_over', {
        loanId: idSchema,
        newLoanId: idSchema,
        toUserId: createIdSchema('Choose who is taking the tool.'),
      }),
      createActionSchema('flag', { note: flagNoteSchema }),
      createActionSchema('clear_flag', { seenNote: seenNoteSchema }),
      createActionSchema('clear_fault', { seenNote: seenNoteSchema }),
      createActionSchema('set_due_date', { dueDate: dateSchema.nullable() }),
    ],
    `The action must be one of ${Object.keys(ACTIONS).join(', ')}.`,
  ),

  listQueries(_rows, { id, loanId, newLoanId, toUserId }) {
    return [
      queryByIds('tools', id),
      queryByIds('toolLoans', loanId, newLoanId),
      queryByIds('users', toUserId),
    ];
  },

  applyRule(rows, args, context) {
    const { id, action, toUserId } = args;
    const storedTool = requireRow(rows, 'tools', id);
    const tool = {
      ...storedTool,
      ...ACTIONS[action].applyAction(rows, storedTool, args, context),
    };
    rows.put('tools', tool);
    const note = args.fault ?? args.note ?? args.dueDate;
    recordToolEvent(
      rows,
      { toolId: id, kind: action, note, toUserId },
      context,
    );
    return tool;
  },

  listOrderingKeys(_rows, { id }) {
    return [getToolOrderingKey(id)];
  },

  describeChange(rows, { id, action, fault, note, toUserId }) {
    const summary = `${ACTIONS[action].label} ${describeTool(rows.get('tools', id))}`;
    if (toUserId) {
      return `${summary} to ${rows.get('users', toUserId).displayName}`;
    }
    return fault || note ? `${summary}: ${fault ?? note}` : summary;
  },
};
