/** Returns `enqueue(task)`, which starts `task` once every earlier task has settled. */
export function createSerialQueue() {
  let lastTask = Promise.resolve();

  return task => {
    const result = lastTask.then(task);
    // The caller handles a rejection through `result`.
    lastTask = result.catch(() => {});
    return result;
  };
}
