import { Refusal, loadAndRunChange, queryByIds } from '@brimful/rules';
import { runCompanyWrite } from '../db/companyWrite.js';
import { isTransientDatabaseError } from '../db/errors.js';
import { INTERNAL_PROBLEM, UNAUTHENTICATED_PROBLEM } from '../http/problems.js';

const LOCK_TIMEOUT_MS = 5000;

const KEY_REUSED_PROBLEM = {
  status: 422,
  code: 'idempotency_key_reused',
  detail: 'This Idempotency-Key has already been used for a different change.',
};

/** Returns the `{ result }` or `{ problem }` that a receipt stores. */
export function getReceiptOutcome({ status, body }) {
  return status < 400 ? { result: body } : { problem: body };
}

/**
 * The author is read again under the company's lock, because they may have been
 * deactivated or given another role while the request waited.
 */
async function fetchAuthorAndReceipts({ fetchRows }, userId, parsedChanges) {
  const ids = parsedChanges.flatMap(({ change }) => change?.id ?? []);
  const [[user], receipts] = await fetchRows([
    queryByIds('users', userId),
    { table: 'receipts', where: { userId, id: ids } },
  ]);
  if (!user.active) {
    throw new Refusal(UNAUTHENTICATED_PROBLEM);
  }
  return {
    user,
    receiptsById: new Map(receipts.map(receipt => [receipt.id, receipt])),
  };
}

async function applyNewChange(transaction, { change, fingerprint }, session) {
  const { result, diff, problem } = await loadAndRunChange(
    transaction.fetchRows,
    change,
    session,
  );
  const receipt = {
    id: change.id,
    userId: session.user.id,
    fingerprint,
    status: problem?.status ?? 200,
    body: problem ?? result,
  };
  await transaction.writeDiff({
    upserts: { ...diff?.upserts, receipts: [receipt] },
    deletes: diff?.deletes,
  });
  return receipt;
}

/** Yields the outcome of each change, applying those that have no receipt. */
async function* generateOutcomes(transaction, userId, parsedChanges) {
  const { company } = transaction;
  const { user, receiptsById } = await fetchAuthorAndReceipts(
    transaction,
    userId,
    parsedChanges,
  );
  for (const [index, parsedChange] of parsedChanges.entries()) {
    const { change, fingerprint, problem } = parsedChange;
    if (problem) {
      yield { problem };
      continue;
    }
    const now = new Date(Date.parse(transaction.now) + index).toISOString();
    const receipt =
      receiptsById.get(change.id) ??
      (await applyNewChange(transaction, parsedChange, { user, company, now }));
    receiptsById.set(change.id, receipt);
    yield receipt.fingerprint === fingerprint
      ? getReceiptOutcome(receipt)
      : { problem: KEY_REUSED_PROBLEM };
  }
}

/**
 * Applies ParsedChanges in order, in one transaction, and resolves to a
 * `{ result }` or `{ problem }` for each.
 *
 * If a change throws, the ones before it are still committed, its outcome is a
 * 500 problem, and the later ones have none. A transient database error or a
 * deactivated author rejects.
 */
export async function applyChanges(context, parsedChanges) {
  if (parsedChanges.every(({ problem }) => problem)) {
    return parsedChanges;
  }
  const { pool, user, company, log } = context;
  const outcomes = [];
  try {
    await runCompanyWrite(
      pool,
      company.id,
      async transaction => {
        for await (const outcome of generateOutcomes(
          transaction,
          user.id,
          parsedChanges,
        )) {
          outcomes.push(outcome);
        }
      },
      { changeCount: parsedChanges.length, lockTimeoutMs: LOCK_TIMEOUT_MS },
    );
    return outcomes;
  } catch (error) {
    const failedIndex = outcomes.length;
    if (
      error instanceof Refusal ||
      isTransientDatabaseError(error) ||
      failedIndex === parsedChanges.length
    ) {
      throw error;
    }
    log.error(error, `Change at index ${failedIndex} failed`);
    // The rollback undid the earlier changes too, so apply those again.
    const earlierOutcomes = await applyChanges(
      context,
      parsedChanges.slice(0, failedIndex),
    );
    return earlierOutcomes.at(-1)?.problem === INTERNAL_PROBLEM
      ? earlierOutcomes
      : [...earlierOutcomes, { problem: INTERNAL_PROBLEM }];
  }
}
