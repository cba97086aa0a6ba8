import { createMutex } from '../utils/concurrency.js';

const DATABASE_NAME = 'brimful';

/**
 * Key-value storage for strings. A named database makes `setMany` one
 * transaction. The library runs calls concurrently, so they are serialised here.
 */
export function createStorage(asyncStorage) {
  const database = asyncStorage.createAsyncStorage(DATABASE_NAME);
  const runExclusive = createMutex();

  return {
    getMany: keys => runExclusive(() => database.getMany(keys)),
    setMany: entries => runExclusive(() => database.setMany(entries)),
    removeMany: keys => runExclusive(() => database.removeMany(keys)),
    getAllKeys: () => runExclusive(() => database.getAllKeys()),
  };
}
