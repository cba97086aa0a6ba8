import { MAX_BATCH_CHANGE_COUNT } from '../../api/api.js';
import { isUnsent } from './queuedChange.js';

const FIRST_RETRY_DELAY_MS = 5_000;
export const MAX_RETRY_DELAY_MS = 5 * 60_000;
const FAILED_ATTEMPT_COUNT = 10;
// In UTF-16 units, each of which is at most three bytes on the wire.
const MAX_BATCH_LENGTH = 100_000;

/** Returns `change` after an attempt that ended in the ApiError `error`. */
export function recordFailedAttempt(change, error, nowMs) {
  const attempts = change.attempts + 1;
  const backoffMs = FIRST_RETRY_DELAY_MS * 2 ** change.attempts;
  const delayMs = Math.min(
    MAX_RETRY_DELAY_MS,
    Math.max(backoffMs, error.retryAfterMs),
  );
  return {
    ...change,
    status: attempts >= FAILED_ATTEMPT_COUNT ? 'failed' : 'pending',
    attempts,
    lastError: error.detail,
    lastErrorKind: error.kind,
    nextAttemptAtMs: nowMs + delayMs,
  };
}

export function hasBackoffElapsed({ nextAttemptAtMs }, nowMs) {
  const remainingMs = (nextAttemptAtMs ?? nowMs) - nowMs;
  // A wait beyond the maximum means that the clock has been set back.
  return remainingMs <= 0 || remainingMs > 2 * MAX_RETRY_DELAY_MS;
}

/**
 * Chooses the changes to send now.
 *
 * A change that is waiting out a connection problem or a busy server holds back
 * all later ones, which would fare no better. One that has failed, or that the
 * server could not process, holds back only those that share an ordering key.
 *
 * @param {Iterable} changes The queue, in order.
 * @param {Set<string>} releasedIds Changes to send without further waiting.
 * @returns {{batch: object[], retryAtMs: number}} With an empty batch,
 *   `retryAtMs` is when to plan again, or Infinity.
 */
export function planBatch(changes, releasedIds, nowMs) {
  const batch = [];
  const blockedKeys = new Set();
  let batchLength = 0;
  let retryAtMs = Infinity;

  for (const change of changes) {
    if (!isUnsent(change)) {
      continue;
    }
    const isPending = change.status === 'pending';
    const isBlocked = change.orderingKeys.some(key => blockedKeys.has(key));
    const isDue =
      releasedIds.has(change.id) ||
      (isPending && hasBackoffElapsed(change, nowMs));

    if (isDue && !isBlocked) {
      batchLength += JSON.stringify(change.payload).length;
      const isFull =
        batch.length === MAX_BATCH_CHANGE_COUNT ||
        batchLength > MAX_BATCH_LENGTH;
      if (isFull && batch.length > 0) {
        break;
      }
      batch.push(change);
      continue;
    }
    change.orderingKeys.forEach(key => blockedKeys.add(key));
    if (isPending && !isBlocked) {
      retryAtMs = Math.min(retryAtMs, change.nextAttemptAtMs);
      if (change.lastErrorKind !== 'server_error') {
        break;
      }
    }
  }
  return { batch, retryAtMs };
}
