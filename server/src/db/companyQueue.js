import { Semaphore, withTimeout } from 'async-mutex';

// One connection holds the company's lock while the next waits to take it.
const CONNECTIONS_PER_COMPANY = 2;
const MAX_QUEUED_WRITE_COUNT = 1000;

const queuesByPool = new WeakMap();

export const COMPANY_BUSY_ERROR = new Error(
  "The company's write queue is full or timed out.",
);

function getQueues(pool) {
  if (!queuesByPool.has(pool)) {
    queuesByPool.set(pool, new Map());
  }
  return queuesByPool.get(pool);
}

/**
 * Runs `work` in the company's turn. Writers wait here, without a connection,
 * so that one locked company cannot exhaust the pool.
 *
 * @throws COMPANY_BUSY_ERROR if the queue is full or `timeoutMs` passes first.
 */
export async function runInCompanyQueue(pool, { companyId, timeoutMs }, work) {
  const queues = getQueues(pool);
  const queue = queues.get(companyId) ?? {
    semaphore: new Semaphore(CONNECTIONS_PER_COMPANY),
    writeCount: 0,
  };
  if (queue.writeCount >= MAX_QUEUED_WRITE_COUNT) {
    throw COMPANY_BUSY_ERROR;
  }
  queues.set(companyId, queue);
  queue.writeCount += 1;
  try {
    const semaphore = timeoutMs
      ? withTimeout(queue.semaphore, timeoutMs, COMPANY_BUSY_ERROR)
      : queue.semaphore;
    return await semaphore.runExclusive(work);
  } finally {
    queue.writeCount -= 1;
    if (queue.writeCount === 0) {
      queues.delete(companyId);
    }
  }
}
