import { once } from 'node:events';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { PROJECT_ROOT } from '../../scripts/projectRoot.js';

/** Starts a thread with its own server and database, on the source in `rootDirectory`. */
export function startSimulationWorker(rootDirectory = PROJECT_ROOT) {
  const worker = new Worker(
    join(rootDirectory, 'test/simulation/simulationWorker.js'),
  );
  return {
    /** Resolves as runSimulation does. If it rejects, the worker has stopped. */
    async runSeed(seed, overrides) {
      worker.postMessage({ seed, overrides });
      const [result] = await once(worker, 'message');
      return result;
    },

    async stop() {
      worker.postMessage(null);
      await once(worker, 'exit');
    },
  };
}
