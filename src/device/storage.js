import { createSerialQueue } from './serialQueue.js';

const DATABASE_NAME = 'brimful';

/**
 * Key-value storage for strings. A named database makes `setMany` one
 * transaction. The library runs calls concurrently, so they are serialised here.
 */
export function createStorage(asyncStorage) {
  const database = asyncStorage.createAsyncStorage(DATABASE_NAME);
  const enqueue = createSerialQueue();

  return {
    getMany: keys => enqueue(() => database.getMany(keys)),
    setMany: entries => enqueue(() => database.setMany(entries)),
    removeMany: keys => enqueue(() => database.removeMany(keys)),
    getAllKeys: () => enqueue(() => database.getAllKeys()),
  };
}
