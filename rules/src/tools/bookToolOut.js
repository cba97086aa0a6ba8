import { z } from 'zod';
import { refuseConflict } from '../commands/Refusal.js';
import { createIdSchema, idSchema } from '../commands/fields.js';
import { requireRow } from '../commands/guards.js';
import { AREA_ROLES } from '../roles.js';
import { queryByIds } from '../rows/queries.js';
import { canBookToolOut } from './toolActions.js';
import {
  describeTool,
  getToolOrderingKey,
  openLoan,
  recordToolEvent,
} from './toolHistory.js';

function requireAvailable(tool) {
  if (tool.status === 'out') {
    refuseConflict('already_booked_out', 'Already booked out');
  }
  if (tool.status === 'out_of_service') {
    refuseConflict('out_of_service', 'This tool is out of service.');
  }
  if (!canBookToolOut(tool)) {
    refuseConflict('tool_retired', 'This tool has been retired.');
  }
}

export const bookToolOut = {
  route: { method: 'POST', path: '/tool-loans' },
  table: 'toolLoans',
  roles: AREA_ROLES.tools,
  schema: z.object({ id: idSchema, toolId: createIdSchema('Choose a tool.') }),

  listQueries(_rows, { id, toolId }) {
    return [queryByIds('tools', toolId), queryByIds('toolLoans', id)];
  },

  applyRule(rows, { id, toolId }, context) {
    const { user, at } = context;
    const tool = requireRow(rows, 'tools', toolId);
    requireAvailable(tool);
    const loan = openLoan(rows, { id, toolId, userId: user.id, at });
    rows.put('tools', {
      ...tool,
      status: 'out',
      holderId: user.id,
      loanId: id,
    });
    recordToolEvent(rows, { toolId, kind: 'book_out' }, context);
    return loan;
  },

  listOrderingKeys(_rows, { toolId }) {
    return [getToolOrderingKey(toolId)];
  },

  describeChange(rows, { toolId }) {
    return `Book out ${describeTool(rows.get('tools', toolId))}`;
  },
};
