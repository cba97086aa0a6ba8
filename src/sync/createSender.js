import { ApiError } from '../api/ApiError.js';
import { coalesceRuns } from '../utils/concurrency.js';
import { isUnsent, markRefused, toChange } from './queue/queuedChange.js';
import {
  hasBackoffElapsed,
  planBatch,
  recordFailedAttempt,
} from './queue/retryPolicy.js';

/**
 * Sends the queue, one request at a time.
 *
 * @param {object} options
 * @param {() => boolean} options.canCallApi
 * @param {() => void} options.onVerdicts Called after the server answered changes.
 * @param {() => void} options.onUnauthorized
 */
export function createSender({
  workspace,
  api,
  clock,
  canCallApi,
  onVerdicts,
  onUnauthorized,
}) {
  const { queue, serverClock, storage } = workspace;
  const releasedIds = new Set();
  const requestSend = coalesceRuns(sendDueChanges);
  let inFlightIds = new Set();
  let cancelRetryTimer = null;

  function releaseChanges(predicate) {
    queue
      .listChanges(
        change => isUnsent(change) && change.attempts > 0 && predicate(change),
      )
      .forEach(({ id }) => releasedIds.add(id));
  }

  function releaseUnreachableChanges() {
    releaseChanges(change => change.lastErrorKind === 'unreachable');
  }

  async function fetchOutcomes(batch) {
    try {
      return await api.sendChanges(batch.map(toChange));
    } catch (thrown) {
      const error =
        thrown instanceof ApiError ? thrown : new ApiError('server_error');
      if (error.kind === 'unauthorized') {
        onUnauthorized();
      }
      // An attempt that lost the connection or the session is not counted.
      return canCallApi() ? batch.map(({ id }) => ({ id, error })) : [];
    }
  }

  function applyOutcome(change, { problem, error }) {
    if (error) {
      return recordFailedAttempt(change, error, serverClock.getTime());
    }
    return problem
      ? markRefused(change, problem)
      : { ...change, status: 'acknowledged' };
  }

  async function recordOutcomes(outcomes) {
    // A pull can settle a change, or the user discard it, while it is in flight.
    const updatedChanges = outcomes.flatMap(outcome => {
      const change = queue.getChange(outcome.id);
      return change && isUnsent(change) ? [applyOutcome(change, outcome)] : [];
    });
    if (updatedChanges.length === 0) {
      return;
    }
    // If this write fails, the next launch resends and gets the same verdicts.
    await storage
      .setMany(queue.toStorageEntries(updatedChanges))
      .catch(() => {});
    queue.putChanges(updatedChanges);
    const hasRefusals = updatedChanges.some(({ problem }) => problem);
    workspace.publishState({
      changedTables: hasRefusals ? workspace.rebuildView() : [],
    });
    workspace.announceRefusals(updatedChanges);
  }

  /** Returns the changes that are due. With none, it sets the retry timer. */
  function takeNextBatch() {
    cancelRetryTimer?.();
    if (!canCallApi()) {
      return [];
    }
    const nowMs = serverClock.getTime();
    const { batch, retryAtMs } = planBatch(
      queue.iterateChanges(),
      releasedIds,
      nowMs,
    );
    batch.forEach(({ id }) => releasedIds.delete(id));
    if (batch.length === 0 && retryAtMs !== Infinity) {
      cancelRetryTimer = clock.setTimer(requestSend, retryAtMs - nowMs);
    }
    return batch;
  }

  async function sendDueChanges() {
    let batch = takeNextBatch();
    if (batch.length === 0) {
      return;
    }
    let hasVerdicts = false;
    workspace.publishState({ status: { isSending: true } });
    while (batch.length > 0) {
      inFlightIds = new Set(batch.map(({ id }) => id));
      const outcomes = await fetchOutcomes(batch);
      await workspace.runExclusive(() => recordOutcomes(outcomes));
      inFlightIds.clear();
      if (outcomes.some(({ error }) => !error)) {
        hasVerdicts = true;
        releaseUnreachableChanges();
      }
      batch = takeNextBatch();
    }
    workspace.publishState({ status: { isSending: false } });
    if (hasVerdicts) {
      onVerdicts();
    }
  }

  return {
    requestSend,

    /** Sends the changes whose last attempt did not reach the server. */
    retryUnreachable() {
      releaseUnreachableChanges();
      return requestSend();
    },

    /** A failed change has no timer: it is retried when the server is known to be up. */
    retryFailed() {
      const nowMs = serverClock.getTime();
      releaseChanges(
        change =>
          change.status === 'failed' &&
          !inFlightIds.has(change.id) &&
          hasBackoffElapsed(change, nowMs),
      );
      return requestSend();
    },

    /** Sends the change `id` and all before it, or without an id, every change. */
    retryNow(id) {
      const lastSequence = queue.getChange(id)?.sequence ?? Infinity;
      releaseChanges(change => change.sequence <= lastSequence);
      return requestSend();
    },

    cancelTimer: () => cancelRetryTimer?.(),
  };
}
