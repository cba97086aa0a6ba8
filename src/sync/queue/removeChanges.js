import { isReplayed, isUnsent } from './queuedChange.js';

/** Whether the change belongs in the queue that the user sees. */
export function isListed(change) {
  return isUnsent(change) || change.status === 'unreadable';
}

/** Returns the unsent changes that the rules accept only after the change `id`. */
export function listDependants(workspace, id) {
  const otherChanges = workspace.queue.listChanges(
    change => isReplayed(change) && change.id !== id,
  );
  const replay = workspace.replayChanges(otherChanges);
  return otherChanges.filter(
    change =>
      isUnsent(change) &&
      workspace.view.isApplied(change.id) &&
      !replay.isApplied(change.id),
  );
}

/** Resolves to `{}`, or to `{ problem }` if storage failed. */
async function removeChanges(workspace, changes) {
  try {
    await workspace.queue.removeChanges(changes);
  } catch (error) {
    return { problem: error.toProblem() };
  }
  changes.forEach(({ id }) => workspace.resultsByCallerId.delete(id));
  workspace.publishState({
    changedTables: changes.some(isReplayed) ? workspace.rebuildView() : [],
  });
  return {};
}

/** Removes a change and its dependants, unless the server has since answered it. */
export function discardChange(workspace, id) {
  return workspace.runExclusive(() => {
    const change = workspace.queue.getChange(id);
    // Latest first, so that an interrupted removal leaves a valid queue.
    return change && isListed(change)
      ? removeChanges(
          workspace,
          [change, ...listDependants(workspace, id)].reverse(),
        )
      : {};
  });
}

export function dismissRefusal(workspace, id) {
  return workspace.runExclusive(() => {
    const change = workspace.queue.getChange(id);
    return change?.status === 'refused'
      ? removeChanges(workspace, [change])
      : {};
  });
}
