import { refuseConflict } from '@brimful/rules';
import { getReceiptOutcome } from '../changes/applyChanges.js';
import { fetchCompanyRows } from '../db/fetchRows.js';
import { decodeSyncCursor, fetchHead } from './syncCursor.js';

export function toPulledReceipt(receipt) {
  return { id: receipt.id, problem: getReceiptOutcome(receipt).problem };
}

/** Resolves to the user's receipts among `ids` that a caught-up cursor covers. */
export async function fetchSettledReceipts(pool, { user, company }, request) {
  const cursor = decodeSyncCursor(request.cursor, user);
  const { isCursorKnown } = await fetchHead(pool, company.id, cursor);
  if (!isCursorKnown || cursor.scan) {
    refuseConflict(
      'stale_cursor',
      'This phone needs to sync again first.',
      'cursor',
    );
  }
  const [receipts] = await fetchCompanyRows(pool, company.id, [
    {
      table: 'receipts',
      where: { userId: user.id, id: request.ids },
      buildConditions: parameters => [
        `version <= ${parameters.add(cursor.version, 'bigint')}`,
      ],
    },
  ]);
  return receipts.map(toPulledReceipt);
}
