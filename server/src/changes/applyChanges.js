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
function listAuthorQueries(userId, parsedChanges) {
  const ids = parsedChanges.flatMap(({ change }) => change?.id ?? []);
  return [
    queryByIds('users', userId),
    { table: 'receipts', where: { userId, id: ids } },
  ];
}

/** Resolves to the error that `promise` rejects with, or to null. */
function captureError(promise) {
  return promise.then(
    () => null,
    error => error,
  );
}

/**
 * Does not wait for the write, so that it shares a round trip with the next
 * statement. `writeError` resolves to its error, or to null.
 */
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
  const write = transaction.writeDiff({
    upserts: { ...diff?.upserts, receipts: [receipt] },
    deletes: diff?.deletes,
  });
  return { receipt, writeError: captureError(write) };
}

/** Yields `{ outcome, writeError? }` for each change, applying those that have no receipt. */
async function* generateAttempts(transaction, parsedChanges) {
  const { company, initialRows } = transaction;
  const [[user], receipts] = initialRows;
  if (!user.active) {
    throw new Refusal(UNAUTHENTICATED_PROBLEM);
  }
  const receiptsById = new Map(receipts.map(receipt => [receipt.id, receipt]));
  for (const [index, parsedChange] of parsedChanges.entries()) {
    const { change, fingerprint, problem } = parsedChange;
    if (problem) {
      yield { outcome: { problem } };
      continue;
    }
    const now = new Date(Date.parse(transaction.now) + index).toISOString();
    const { receipt, writeError } = receiptsById.has(change.id)
      ? { receipt: receiptsById.get(change.id) }
      : await applyNewChange(transaction, parsedChange, { user, company, now });
    receiptsById.set(change.id, receipt);
    const outcome =
      receipt.fingerprint === fingerprint
        ? getReceiptOutcome(receipt)
        : { problem: KEY_REUSED_PROBLEM };
    yield { outcome, writeError };
  }
}

/**
 * Resolves to `{ outcomes }` once committed. Otherwise resolves to the first
 * `error` and the `failedIndex` of its change, which for the commit is past the last.
 */
async function attemptChanges({ pool, user, company }, parsedChanges) {
  const attempts = [];
  const transactionError = await captureError(
    runCompanyWrite(
      pool,
      company.id,
      async transaction => {
        for await (const attempt of generateAttempts(
          transaction,
          parsedChanges,
        )) {
          attempts.push(attempt);
        }
      },
      {
        changeCount: parsedChanges.length,
        lockTimeoutMs: LOCK_TIMEOUT_MS,
        initialQueries: listAuthorQueries(user.id, parsedChanges),
      },
    ),
  );
  const writeErrors = await Promise.all(
    attempts.map(({ writeError }) => writeError),
  );
  const errors = [...writeErrors, transactionError];
  const failedIndex = errors.findIndex(Boolean);
  return failedIndex === -1
    ? { outcomes: attempts.map(({ outcome }) => outcome) }
    : { error: errors[failedIndex], failedIndex };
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
  const { outcomes, error, failedIndex } = await attemptChanges(
    context,
    parsedChanges,
  );
  if (outcomes) {
    return outcomes;
  }
  if (
    error instanceof Refusal ||
    isTransientDatabaseError(error) ||
    failedIndex === parsedChanges.length
  ) {
    throw error;
  }
  context.log.error(error, `Change at index ${failedIndex} failed`);
  // The rollback undid the earlier changes too, so apply those again.
  const earlierOutcomes = await applyChanges(
    context,
    parsedChanges.slice(0, failedIndex),
  );
  return earlierOutcomes.at(-1)?.problem === INTERNAL_PROBLEM
    ? earlierOutcomes
    : [...earlierOutcomes, { problem: INTERNAL_PROBLEM }];
}
