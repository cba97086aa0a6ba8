/** Returns `runExclusive(task)`, which runs tasks one at a time, in order. */
export function createMutex() {
  let lastTask = Promise.resolve();
  return function runExclusive(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}

/**
 * Returns a function that runs `task`, never concurrently. Calls made during a
 * run share one further run, so each caller awaits a run that began after it.
 */
export function coalesceRuns(task) {
  const runExclusive = createMutex();
  let nextRun = null;
  return function requestRun() {
    nextRun ??= runExclusive(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
