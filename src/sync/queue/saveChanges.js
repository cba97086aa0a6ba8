import { summarizeChange } from '@brimful/rules';
import { Replay } from '../Replay.js';
import { createQueuedChange } from './queuedChange.js';

const NOT_READY_PROBLEM = {
  code: 'not_ready',
  detail: 'Your company’s stock is still loading. Try again in a moment.',
};

/** JSON would turn NaN into null, which some arguments accept as "clear". */
function keepNonFiniteInvalid(_key, value) {
  return typeof value === 'number' && !Number.isFinite(value)
    ? String(value)
    : value;
}

/**
 * Returns `saveChanges(requests, { clearDraft })`. Each request is
 * `{ id?, command, args }`, and sees the effect of those before it. All are
 * stored in one write, which also clears the draft with the key `clearDraft`.
 * It resolves to `{ results }`, or to `{ problem, index }` with nothing stored.
 */
export function createChangeSaver({ workspace, createId }) {
  const { queue, drafts, resultsByCallerId, serverClock, storage } = workspace;

  /** Returns the outcome of an earlier change with this id, if there is one. */
  function findEarlierOutcome(id, trial) {
    const queuedChange = queue.getChange(id);
    if (queuedChange?.status === 'refused') {
      return { problem: queuedChange.problem };
    }
    const results = [
      trial.resultsByChangeId,
      workspace.view.resultsByChangeId,
      resultsByCallerId,
    ].find(resultsById => resultsById.has(id));
    return results || queuedChange ? { result: results?.get(id) } : null;
  }

  function validateRequests(requests) {
    const trial = new Replay(workspace.rows, workspace.userId);
    const accepted = [];
    const results = [];
    for (const [
      index,
      { id = createId(), command, args },
    ] of requests.entries()) {
      const change = {
        id,
        command,
        // The rule has to see exactly what will be stored and sent.
        args: JSON.parse(JSON.stringify(args, keepNonFiniteInvalid)),
        at: serverClock.getChangeTime(
          trial.lastChangeTime ?? workspace.view.lastChangeTime,
        ),
      };
      const outcome = findEarlierOutcome(id, trial) ?? trial.runChange(change);
      if (outcome.problem) {
        return { problem: outcome.problem, index };
      }
      if (outcome.diff) {
        accepted.push({
          change,
          outcome,
          summary: summarizeChange(trial.rows, change),
        });
        trial.applyOutcome(change, outcome);
      }
      results.push(outcome.result);
    }
    return { accepted, results };
  }

  async function storeRequests(requests, clearDraft) {
    const validation = workspace.hasRows() && validateRequests(requests);
    // Validation reads rows, and so can itself find that the cache is damaged.
    if (!workspace.hasRows()) {
      return { problem: NOT_READY_PROBLEM, index: 0 };
    }
    if (validation.problem) {
      return validation;
    }
    const { accepted, results } = validation;
    const queuedChanges = accepted.map(({ change, summary }, index) =>
      createQueuedChange(change, summary, queue.lastSequence + index + 1),
    );
    try {
      await storage.setMany([
        ...queue.toStorageEntries(queuedChanges),
        ...(clearDraft ? [drafts.toStorageEntry(clearDraft, null)] : []),
      ]);
    } catch (error) {
      return { problem: error.toProblem(), index: 0 };
    }

    queue.putChanges(queuedChanges);
    accepted.forEach(({ change, outcome }) =>
      workspace.view.applyOutcome(change, outcome),
    );
    requests.forEach(({ id }, index) => {
      if (id) {
        resultsByCallerId.set(id, results[index]);
      }
    });
    if (clearDraft) {
      drafts.setValue(clearDraft, null);
    }
    workspace.publishState({
      changedTables: accepted.flatMap(({ outcome: { diff } }) =>
        Object.keys({ ...diff.upserts, ...diff.deletes }),
      ),
    });
    return { results };
  }

  return function saveChanges(requests, { clearDraft } = {}) {
    return workspace.runExclusive(() => storeRequests(requests, clearDraft));
  };
}
