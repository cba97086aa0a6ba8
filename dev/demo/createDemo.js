import { Sandbox } from './Sandbox.js';
import { createMemoryStorage } from './createMemoryStorage.js';
import { buildSampleFirm } from './sampleFirm.js';

const getNow = () => new Date().toISOString();

/**
 * Returns what a sync engine needs to run on a sample firm in memory. Nothing
 * here reaches the network or the phone's storage, so dropping it clears it.
 */
export function createDemo(
  { rows, users } = buildSampleFirm({ now: getNow() }),
) {
  const sandbox = new Sandbox({ rows, getNow });
  return {
    network: { isConnected: () => true, subscribe: () => () => {} },
    storage: createMemoryStorage(),
    users: {
      manager: users.manager.id,
      engineer: users.engineer.id,
      stores: users.stores.id,
    },
    createApi: userId => sandbox.createApi(userId),
  };
}
