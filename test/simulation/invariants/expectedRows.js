import { isDeepStrictEqual } from 'node:util';
import { RowStore, deriveChangeRowId } from '@brimful/rules';

/** The server may hold no row of these tables that the journal does not explain. */
const COMPLETE_TABLES = [
  'itemBarcodes',
  'requests',
  'stockTakes',
  'toolEvents',
  'toolLoans',
  'vanChecks',
];

function mergeFields(rows, table, fields) {
  rows.put(table, { ...rows.get(table, fields), ...fields });
}

function expectToolEvent(rows, { id: changeId, userId }, fields) {
  const context = { user: { id: userId }, changeId };
  const id = deriveChangeRowId(context, 'tool-event');
  rows.put('toolEvents', { id, userId, ...fields });
}

function expectLoan(rows, { id, toolId, userId }) {
  rows.put('toolLoans', { id, toolId, userId, usable: null });
  return { status: 'out', holderId: userId, loanId: id };
}

/** Each returns the tool's changed fields. */
const TOOL_EFFECTS = {
  book_in(rows, { loanId, usable, fault = null }) {
    mergeFields(rows, 'toolLoans', { id: loanId, usable });
    const status = usable ? 'available' : 'out_of_service';
    return { status, holderId: null, loanId: null, fault };
  },
  hand_over(rows, { id, loanId, newLoanId, toUserId }) {
    mergeFields(rows, 'toolLoans', { id: loanId, usable: true });
    return expectLoan(rows, { id: newLoanId, toolId: id, userId: toUserId });
  },
  flag(rows, { id, note }) {
    const notes = [rows.get('tools', id)?.attentionNote, note];
    return { attentionNote: notes.filter(Boolean).join('\n') };
  },
  clear_flag: () => ({ attentionNote: null }),
  clear_fault: () => ({ status: 'available', fault: null }),
  set_due_date: (_rows, { dueDate }) => ({ dueDate }),
};

/** What one application of each command leaves, written without the rules. */
const EFFECTS = {
  recordVanEvent(rows, { args, userId }) {
    const { id, vanId, itemId, kind, qty, jobRef = null } = args;
    const event = { id, vanId, itemId, kind, qty, jobRef, userId };
    rows.put('vanEvents', { ...event, correctedQty: null });
  },
  correctVanEvent(rows, { args, userId }) {
    const original = rows.get('vanEvents', args.eventId);
    const previousQty = original.correctedQty ?? original.qty;
    rows.put('vanEvents', { id: args.id, qty: args.qty, previousQty, userId });
    rows.put('vanEvents', {
      ...original,
      correctedQty: args.qty,
      correctedJobRef: args.jobRef ?? null,
    });
  },
  submitVanCheck(rows, { receipt }) {
    const { id, vanId, date, lines } = receipt.body;
    rows.put('vanChecks', { id, vanId, date, lines });
  },
  matchBoxToCheck(rows, { receipt }) {
    const { vanId, date, matchedAt } = receipt.body;
    mergeFields(rows, 'vanChecks', { vanId, date, matchedAt });
  },
  markReorderOrdered(rows, { args, userId }) {
    rows.put('reorders', { ...args, orderedBy: userId });
  },
  setVanListItem(rows, { args }) {
    rows.put('vanListItems', { ...args, isAbsent: args.fullQty === 0 });
  },
  updateVan: (rows, { args }) => mergeFields(rows, 'vans', args),
  assignVan: (rows, { args }) => mergeFields(rows, 'users', args),
  chooseVanForToday(rows, { args, userId }) {
    mergeFields(rows, 'users', { id: userId, temporaryVanId: args.vanId });
  },
  startStockTake(rows, { args, userId }) {
    rows.put('stockTakes', { ...args, status: 'open', startedBy: userId });
  },
  // findIncorrectCounts checks these.
  saveCount() {},
  completeStockTake(rows, { args: { id }, userId }) {
    const fields = { id, status: 'completed', completedBy: userId };
    mergeFields(rows, 'stockTakes', fields);
  },
  discardStockTake: (rows, { args }) => rows.remove('stockTakes', args.id),
  bookToolOut(rows, entry) {
    const { toolId } = entry.args;
    const fields = expectLoan(rows, { ...entry.args, userId: entry.userId });
    mergeFields(rows, 'tools', { id: toolId, ...fields });
    expectToolEvent(rows, entry, { toolId, kind: 'book_out' });
  },
  updateTool(rows, entry) {
    const { id, action } = entry.args;
    const fields = TOOL_EFFECTS[action](rows, entry.args);
    mergeFields(rows, 'tools', { id, ...fields });
    expectToolEvent(rows, entry, { toolId: id, kind: action });
  },
  raiseRequest(rows, { args, userId }) {
    rows.put('requests', { ...args, userId, status: 'raised', revision: 1 });
  },
  updateRequest(rows, { args }) {
    const { revision } = rows.get('requests', args.id);
    const editCount = args.status ? 0 : 1;
    mergeFields(rows, 'requests', { ...args, revision: revision + editCount });
  },
  linkBarcode: (rows, { args }) => rows.put('itemBarcodes', args),
  unlinkBarcode: (rows, { args }) => rows.remove('itemBarcodes', args.barcode),
};

function doesRowMatch(row, { isAbsent, ...fields }) {
  if (isAbsent || !row) {
    return isAbsent && !row;
  }
  return Object.entries(fields).every(
    ([field, value]) =>
      value === undefined ||
      isDeepStrictEqual(
        row[field],
        typeof value === 'string' ? value.trim() : value,
      ),
  );
}

/** The server's rows are what applying each accepted change once gives. */
export function findUnexpectedRows({ simulation, acceptedEntries, rows }) {
  const expectedRows = new RowStore();
  acceptedEntries.forEach(entry => EFFECTS[entry.command](expectedRows, entry));
  // The import that changes this user's role can also take their van away.
  expectedRows.remove('users', simulation.firm.otherEngineer.id);
  const mismatches = Object.entries(expectedRows.toTables()).flatMap(
    ([table, tableRows]) =>
      tableRows
        .filter(expected => !doesRowMatch(rows.get(table, expected), expected))
        .map(
          expected =>
            `${table} has ${JSON.stringify(rows.get(table, expected))}, expected ${JSON.stringify(expected)}`,
        ),
  );
  const extras = COMPLETE_TABLES.flatMap(table =>
    rows
      .select({ table })
      .filter(row => !expectedRows.get(table, row))
      .map(row => `${table} has ${JSON.stringify(row)}, expected no such row`),
  );
  return [...mismatches, ...extras];
}
