import { splitBySize } from './splitBySize.js';

const FORMAT_VERSION = 1;
// SQLite on older Android versions allows 999 parameters in a statement.
const MAX_KEYS_PER_CALL = 250;
export const CACHE_PREFIX = 'cache/';

/** A storage call that failed. `detail` is a sentence for the user. */
export class StorageError extends Error {
  constructor(operation, cause) {
    super(`Storage ${operation} failed`, { cause });
    this.name = 'StorageError';
    this.detail =
      operation === 'read'
        ? 'Brimful could not read what is saved on this phone. Try again.'
        : 'This could not be saved on the phone. Free up some space and try again.';
  }

  toProblem() {
    return { code: 'storage_failed', detail: this.detail };
  }
}

export function encodeRecord(fields) {
  return JSON.stringify({ version: FORMAT_VERSION, ...fields });
}

/** Returns the record's fields, or null if `text` is missing or unreadable. */
export function decodeRecord(text, schema) {
  try {
    const { version, ...fields } = JSON.parse(text);
    return version === FORMAT_VERSION ? schema.parse(fields) : null;
  } catch {
    return null;
  }
}

/** The part of `storage` that belongs to one user of one server. */
export function createUserStorage({ storage, serverUrl, userId }) {
  const userPrefix = `brimful|${serverUrl}|${userId}|`;
  const addPrefix = key => userPrefix + key;
  let isClosed = false;

  async function runOperation(operation, callStorage) {
    if (isClosed) {
      throw new StorageError(operation, new Error('The storage is closed'));
    }
    try {
      return await callStorage();
    } catch (error) {
      throw new StorageError(operation, error);
    }
  }

  return {
    async listKeys(prefix) {
      const keys = await runOperation('read', () => storage.getAllKeys());
      const fullPrefix = addPrefix(prefix);
      return keys
        .filter(key => key.startsWith(fullPrefix))
        .map(key => key.slice(userPrefix.length));
    },

    /** Resolves to an array with the value of each key, or null. */
    async getMany(keys) {
      const texts = [];
      for (const group of splitBySize(keys.map(addPrefix), MAX_KEYS_PER_CALL)) {
        const values = await runOperation('read', () => storage.getMany(group));
        texts.push(...group.map(key => values[key] ?? null));
      }
      return texts;
    },

    /** Writes all of the `[key, value]` pairs, or none. */
    setMany(entries) {
      const values = Object.fromEntries(
        entries.map(([key, value]) => [addPrefix(key), value]),
      );
      return runOperation('write', () => storage.setMany(values));
    },

    /** Removes the keys in order. A long list is not removed atomically. */
    async removeMany(keys) {
      for (const group of splitBySize(keys.map(addPrefix), MAX_KEYS_PER_CALL)) {
        await runOperation('write', () => storage.removeMany(group));
      }
    },

    /** Removes keys that are no longer read, so a failure only wastes space. */
    async removeGarbage(keys) {
      if (keys.length > 0) {
        await this.removeMany(keys).catch(() => {});
      }
    },

    /** Fails every later call, so that a late response cannot write. */
    close() {
      isClosed = true;
    },
  };
}

/** Removes the company's rows. The user's queue and drafts are kept. */
export async function wipeCache({ storage, serverUrl, userId }) {
  const userStorage = createUserStorage({ storage, serverUrl, userId });
  await userStorage.removeMany(await userStorage.listKeys(CACHE_PREFIX));
}
