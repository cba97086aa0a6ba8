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

/** @typedef {ParsedChange & {userId: string}} AuthoredChange */

/**
 * Authors are read again under the company's lock, because one may have been
 * deactivated or given another role while the request waited.
 */
function listAuthorQueries(authoredChanges) {
  const userId = [...new Set(authoredChanges.map(entry => entry.userId))];
  const id = authoredChanges.flatMap(({ change }) => change?.id ?? []);
  return [
    queryByIds('users', userId),
    { table: 'receipts', where: { userId, id } },
  ];
}

function getReceiptKey(userId, changeId) {
  return `${userId}:${changeId}`;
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
async function* generateAttempts(transaction, authoredChanges) {
  const { company, initialRows } = transaction;
  const [users, receipts] = initialRows;
  if (!users.every(user => user.active)) {
    throw new Refusal(UNAUTHENTICATED_PROBLEM);
  }
  const receiptsByKey = new Map(
    receipts.map(receipt => [
      getReceiptKey(receipt.userId, receipt.id),
      receipt,
    ]),
  );
  for (const [index, authoredChange] of authoredChanges.entries()) {
    const { userId, change, fingerprint, problem } = authoredChange;
    if (problem) {
      yield { outcome: { problem } };
      continue;
    }
    const session = {
      user: users.find(({ id }) => id === userId),
      company,
      now: new Date(Date.parse(transaction.now) + index).toISOString(),
    };
    const receiptKey = getReceiptKey(userId, change.id);
    const { receipt, writeError } = receiptsByKey.has(receiptKey)
      ? { receipt: receiptsByKey.get(receiptKey) }
      : await applyNewChange(transaction, authoredChange, session);
    receiptsByKey.set(receiptKey, receipt);
    const outcome =
      receipt.fingerprint === fingerprint
        ? getReceiptOutcome(receipt)
        : { problem: KEY_REUSED_PROBLEM };
    yield { outcome, writeError };
  }
}

/**
 * Applies AuthoredChanges in one transaction, and resolves to `{ outcomes }`. If
 * that fails, it resolves to the first `error` and the `failedIndex` of its
 * change, which is past the last change if the commit failed.
 */
export async function attemptChanges({ pool, company }, authoredChanges) {
  const attempts = [];
  const transactionError = await captureError(
    runCompanyWrite(
      pool,
      company.id,
      async transaction => {
        for await (const attempt of generateAttempts(
          transaction,
          authoredChanges,
        )) {
          attempts.push(attempt);
        }
      },
      {
        changeCount: authoredChanges.length,
        lockTimeoutMs: LOCK_TIMEOUT_MS,
        initialQueries: listAuthorQueries(authoredChanges),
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
    parsedChanges.map(entry => ({ ...entry, userId: context.user.id })),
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
