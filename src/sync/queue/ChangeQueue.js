import { encodeRecord } from '../userStorage.js';
import { decodeQueuedChange } from './queuedChange.js';

const QUEUE_PREFIX = 'queue/';

const getStorageKey = ({ id }) => QUEUE_PREFIX + id;

/** One user's QueuedChanges in order, each stored under its own key. */
export class ChangeQueue {
  changesById = new Map();
  countsByStatus = {
    pending: 0,
    failed: 0,
    acknowledged: 0,
    refused: 0,
    unreadable: 0,
  };
  lastSequence = 0;

  constructor(storage) {
    this.storage = storage;
  }

  /** Rejects if storage cannot be read: that is never an empty queue. */
  async loadFromStorage() {
    const keys = await this.storage.listKeys(QUEUE_PREFIX);
    const texts = await this.storage.getMany(keys);
    const changes = keys
      .map((key, index) =>
        decodeQueuedChange(key.slice(QUEUE_PREFIX.length), texts[index]),
      )
      .sort((a, b) => a.sequence - b.sequence);
    this.putChanges(changes);
    await this.removeSettledKeys(changes);
  }

  getChange(id) {
    return this.changesById.get(id);
  }

  iterateChanges() {
    return this.changesById.values();
  }

  listChanges(predicate) {
    return Array.from(this.changesById.values()).filter(predicate);
  }

  toStorageEntries(changes) {
    return changes.map(change => [getStorageKey(change), encodeRecord(change)]);
  }

  /** Adds or replaces changes in memory. A settled change leaves the queue. */
  putChanges(changes) {
    for (const change of changes) {
      const previous = this.changesById.get(change.id);
      if (previous) {
        this.countsByStatus[previous.status] -= 1;
      }
      if (change.status === 'settled') {
        this.changesById.delete(change.id);
      } else {
        this.changesById.set(change.id, change);
        this.countsByStatus[change.status] += 1;
      }
      this.lastSequence = Math.max(this.lastSequence, change.sequence);
    }
  }

  removeSettledKeys(changes) {
    return this.storage.removeGarbage(
      changes.filter(({ status }) => status === 'settled').map(getStorageKey),
    );
  }

  /** Removes changes from storage and, if that succeeds, from memory. */
  async removeChanges(changes) {
    await this.storage.removeMany(changes.map(getStorageKey));
    this.putChanges(changes.map(change => ({ ...change, status: 'settled' })));
  }
}
