import { createStore } from 'zustand/vanilla';
import { createMemoryStorage } from '../../dev/demo/createMemoryStorage.js';
import { createSyncEngine } from '../../src/sync/createSyncEngine.js';
import { wipeCache } from '../../src/sync/userStorage.js';
import { flushPromises } from './FakeClock.js';

/** Runs the real sync engine on a storage, network and clock that a test controls. */
export class TestPhone {
  connection = createStore(() => true);
  foreground = createStore(() => true);
  /** How far the phone's wall clock is ahead of the true time. */
  clockSkewMs = 0;
  sessionExpiryCount = 0;
  announcedRefusals = [];
  /** Called with `(method, argument)` before each storage call. Throw to fail it. */
  onStorageCall = () => {};

  constructor({
    api,
    userId,
    clock,
    storedValues = new Map(),
    serverUrl = 'https://stock.example.com',
  }) {
    Object.assign(this, { api, userId, clock, storedValues, serverUrl });
  }

  createStorage() {
    const storage = createMemoryStorage(this.storedValues);
    return Object.fromEntries(
      Object.keys(storage).map(method => [
        method,
        async argument => {
          this.onStorageCall(method, argument);
          return storage[method](argument);
        },
      ]),
    );
  }

  /** Returns the engine's `storage`, `network`, `appState` and `clock`. */
  createAdapters() {
    const { clock, connection, foreground } = this;
    return {
      storage: this.createStorage(),
      network: {
        isConnected: connection.getState,
        subscribe: connection.subscribe,
      },
      appState: {
        isForeground: foreground.getState,
        subscribe: foreground.subscribe,
      },
      clock: {
        getWallTime: () => clock.getWallTime() + this.clockSkewMs,
        getMonotonicTime: clock.getMonotonicTime,
        setTimer: clock.setTimer,
      },
    };
  }

  /** Starts a new engine on the same storage, stopping any earlier one. */
  async launchApp() {
    const { api, serverUrl, userId } = this;
    await this.engine?.stop();
    this.engine = createSyncEngine({
      ...this.createAdapters(),
      api,
      serverUrl,
      userId,
      onSessionExpired: () => {
        this.sessionExpiryCount += 1;
      },
    });
    this.engine.subscribeToRefusals(refusals =>
      this.announcedRefusals.push(...refusals),
    );
    await this.engine.start();
    await flushPromises();
  }

  /** The engine and storage steps of the session store's sign-out. */
  async stopAndWipeCache() {
    const { serverUrl, userId } = this;
    await this.engine.stop();
    await wipeCache({ storage: this.createStorage(), serverUrl, userId });
  }

  async setConnected(isConnected) {
    this.connection.setState(isConnected);
    await flushPromises();
  }

  async setForeground(isForeground) {
    this.foreground.setState(isForeground);
    await flushPromises();
  }

  /** Saves the requests together, and lets the engine send them if it can. */
  async saveChanges(...requests) {
    const outcome = await this.engine.saveChanges(requests);
    await flushPromises();
    return outcome;
  }

  async syncNow() {
    await this.engine.refresh();
    await flushPromises();
  }

  getStatus() {
    return this.engine.getStatus();
  }

  findStorageKeys(part) {
    return [...this.storedValues.keys()].filter(key => key.includes(part));
  }

  /** Fails the storage calls that `predicate` accepts, until the returned function is called. */
  failStorage(predicate) {
    this.onStorageCall = (method, argument) => {
      if (predicate(method, argument)) {
        throw new Error(`Injected failure of storage.${method}`);
      }
    };
    return () => {
      this.onStorageCall = () => {};
    };
  }
}
