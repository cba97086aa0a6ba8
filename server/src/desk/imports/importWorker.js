import { parentPort, workerData } from 'node:worker_threads';
import { Refusal } from '@brimful/rules';
import { createPool } from '../../db/pool.js';
import { importFile } from './importFile.js';

const { databaseUrl, companyId, request } = workerData;
// A Buffer crosses threads as a plain Uint8Array.
const { buffer: memory, byteOffset, byteLength } = request.buffer;
const buffer = Buffer.from(memory, byteOffset, byteLength);

const pool = createPool(databaseUrl);
try {
  const summary = await importFile(pool, companyId, { ...request, buffer });
  parentPort.postMessage({ summary });
} catch (error) {
  if (!(error instanceof Refusal)) {
    throw error;
  }
  parentPort.postMessage({ problem: error.toProblem() });
} finally {
  await pool.end();
}
