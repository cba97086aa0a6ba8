import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { ImportRefusal } from '../files/ImportRefusal.js';

const WORKER_URL = new URL('./importWorker.js', import.meta.url);
const MAX_HEAP_MEGABYTES = 1024;

function convertWorkerError(error) {
  return error.code === 'ERR_WORKER_OUT_OF_MEMORY'
    ? new ImportRefusal({
        status: 413,
        code: 'file_too_large',
        detail: 'The file has too many cells. Split it into smaller files.',
      })
    : error;
}

/**
 * As importFile, on a thread with its own connection and heap, so that a large
 * file neither blocks this thread's requests nor exhausts its memory.
 */
export async function importFileInWorker(pool, companyId, request) {
  const worker = new Worker(WORKER_URL, {
    workerData: {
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
    throw convertWorkerError(error);
  }
  if (outcome.problem) {
    throw new ImportRefusal(outcome.problem);
  }
  return outcome.summary;
}
