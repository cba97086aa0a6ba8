import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { coalesceRuns } from '../utils/concurrency.js';
import { decodeRecord, encodeRecord } from './userStorage.js';

const recordSchema = z.object({ value: z.unknown() });

/**
 * JSON values that stay on the phone: drafts, or preferences. A value is in
 * `store` at once and in storage shortly after. Null means no value.
 */
export class LocalValues {
  store = createStore(() => ({ values: {}, error: null }));
  unsavedKeys = new Set();

  constructor({ prefix, storage, runExclusive }) {
    this.prefix = prefix;
    this.storage = storage;
    this.requestWrite = coalesceRuns(() =>
      runExclusive(() => this.writeUnsavedValues()),
    );
  }

  async loadFromStorage() {
    const storageKeys = await this.storage.listKeys(this.prefix);
    const texts = await this.storage.getMany(storageKeys);
    const entries = storageKeys.map((storageKey, index) => [
      storageKey.slice(this.prefix.length),
      decodeRecord(texts[index], recordSchema)?.value ?? null,
    ]);
    this.store.setState({ values: Object.fromEntries(entries) });
  }

  getValue(key) {
    return this.store.getState().values[key] ?? null;
  }

  /** Never rejects. After a failed write, `error` is set until a later one succeeds. */
  setValue(key, value) {
    const values = { ...this.store.getState().values, [key]: value };
    // Cleared keys would otherwise accumulate, and be copied on each keystroke.
    if (value === null) {
      delete values[key];
    }
    this.store.setState({ values });
    this.unsavedKeys.add(key);
    return this.requestWrite();
  }

  toStorageEntry(key, value) {
    return [this.prefix + key, encodeRecord({ value })];
  }

  async writeUnsavedValues() {
    const keys = Array.from(this.unsavedKeys);
    if (keys.length === 0) {
      return;
    }
    const clearedKeys = keys.filter(key => this.getValue(key) === null);
    this.unsavedKeys.clear();
    try {
      await this.storage.setMany(
        keys.map(key => this.toStorageEntry(key, this.getValue(key))),
      );
      await this.storage.removeGarbage(
        clearedKeys.map(key => this.prefix + key),
      );
      this.store.setState({ error: null });
    } catch (error) {
      keys.forEach(key => this.unsavedKeys.add(key));
      this.store.setState({ error: error.detail });
    }
  }
}
