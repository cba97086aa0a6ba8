import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Refusal } from '@brimful/rules';
import { ImportRefusal } from '../files/ImportRefusal.js';

const WORKER_URL = new URL('./worker.js', import.meta.url);
const MAX_HEAP_MEGABYTES = 1024;

const OUT_OF_MEMORY_PROBLEM = {
  status: 413,
  code: 'file_too_large',
  detail: 'The file has too many cells. Split it into smaller files.',
};

/**
 * Runs a task of worker.js on a thread with its own connection and heap, so
 * that a large file neither blocks this thread's requests nor exhausts its memory.
 *
 * @param {'importBytes' | 'exportBytes'} taskName
 */
export async function runTaskInWorker(taskName, { pool, companyId, request }) {
  const worker = new Worker(WORKER_URL, {
    workerData: {
      taskName,
      databaseUrl: pool.options.connectionString,
      companyId,
      request,
    },
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
  });
  let outcome;
  worker.once('message', message => {
    outcome = message;
  });
  try {
    await once(worker, 'exit');
  } catch (error) {
    throw error.code === 'ERR_WORKER_OUT_OF_MEMORY'
      ? new Refusal(OUT_OF_MEMORY_PROBLEM)
      : error;
  }
  const { result, problem } = outcome;
  if (problem) {
    throw problem.problems ? new ImportRefusal(problem) : new Refusal(problem);
  }
  return result;
}
