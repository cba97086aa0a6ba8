import { PassThrough } from 'node:stream';
import { buffer as readToBuffer } from 'node:stream/consumers';
import { parentPort, workerData } from 'node:worker_threads';
import { Refusal } from '@brimful/rules';
import { createPool } from '../../db/pool.js';
import { exportFile } from '../exports/exportFile.js';
import { importFile } from '../imports/importFile.js';

// `bytes` is a Uint8Array, which is how a Buffer crosses threads.
const TASKS = {
  importBytes(pool, companyId, { bytes, ...request }) {
    const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    return importFile(pool, companyId, { ...request, buffer });
  },

  async exportBytes(pool, companyId, request) {
    const output = new PassThrough();
    const [bytes, { cursor }] = await Promise.all([
      readToBuffer(output),
      exportFile(pool, companyId, { ...request, openOutput: () => output }),
    ]);
    return { bytes, cursor };
  },
};

async function runTask({ taskName, databaseUrl, companyId, request }) {
  const pool = createPool(databaseUrl);
  try {
    return { result: await TASKS[taskName](pool, companyId, request) };
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    return { problem: error.toProblem() };
  } finally {
    await pool.end();
  }
}

parentPort.postMessage(await runTask(workerData));
