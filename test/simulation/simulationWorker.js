import { on } from 'node:events';
import { parentPort } from 'node:worker_threads';
import { startSimulationServer } from './SimulatedBackend.js';
import { runSimulation } from './runSimulation.js';

// Each message is `{ seed, overrides }`, or null to stop.
const messages = on(parentPort, 'message');
const server = await startSimulationServer();
try {
  for await (const [message] of messages) {
    if (message === null) {
      break;
    }
    const { seed, overrides } = message;
    parentPort.postMessage(await runSimulation(server, seed, overrides));
  }
} finally {
  await server.stop();
}
