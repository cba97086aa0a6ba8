import axios from 'axios';
import { createAppAuthStandIn } from '../../dev/stand-ins/appAuth.js';
import { createKeychainStandIn } from '../../dev/stand-ins/keychain.js';
import { createPhone } from '../../dev/stand-ins/phone.js';
import { createKeychain } from '../../src/device/keychain.js';
import { createSignIn } from '../../src/device/signIn.js';
import { createSessionStore } from '../../src/store/session/createSessionStore.js';
import { flushPromises } from '../support/FakeClock.js';
import { TestPhone } from '../support/TestPhone.js';

/**
 * A TestPhone that runs the app's session store, and through it the real
 * keychain and sign-in adapters, HTTP client and sync engine.
 */
export class SimulatedPhone extends TestPhone {
  /** A key of FAULT_PICKERS. */
  linkQuality = 'good';
  isDiskFull = false;
  /** `{ remainingCallCount, isAfterCall, method? }`, or null. */
  scheduledKill = null;
  /** A killed process's code may still run, but nothing that it does has effect. */
  isKilled = false;
  keychainItems = {};
  /** The user whose stored clock offset is known to be accurate, if any. */
  calibratedUserId = null;

  constructor({ clock, serverUrl, usualUser, faultTally }) {
    super({ clock, serverUrl });
    Object.assign(this, { usualUser, faultTally });
  }

  onStorageCall = method => {
    const kill = this.scheduledKill;
    if (kill && (!kill.method || kill.method === method)) {
      kill.remainingCallCount -= 1;
    }
    const isKillDue = kill?.remainingCallCount === 0;
    if (isKillDue) {
      const timing = kill.isAfterCall ? 'killedAfter' : 'killedBefore';
      this.faultTally.addCount(`${timing} ${method}`);
      this.killApp();
    }
    if (this.isKilled && !(isKillDue && kill.isAfterCall)) {
      throw new Error(`A killed process called storage.${method}`);
    }
    if (this.isDiskFull && method === 'setMany') {
      this.faultTally.addCount('fullDisk');
      throw new Error('The disk is full');
    }
  };

  /** Null while nobody is signed in. */
  get engine() {
    return this.session.getState().engine;
  }

  isReady() {
    return !this.isKilled && this.engine?.getStatus().phase === 'ready';
  }

  async postForm(url, fields) {
    const { status, data } = await axios.post(
      url.slice(this.serverUrl.length),
      new URLSearchParams(fields),
      { baseURL: this.serverUrl, responseType: 'text', validateStatus: null },
    );
    return new Response(data, { status });
  }

  createDevice(adapters) {
    const { serverUrl, operatingSystem } = this;
    const appAuth = {
      ...createAppAuthStandIn(operatingSystem, {
        postForm: (url, fields) => this.postForm(url, fields),
      }),
      authorize: async () => this.authorizedTokens,
    };
    return {
      ...adapters,
      serverUrl,
      signIn: createSignIn({ appAuth, serverUrl }),
      keychain: createKeychain({
        library: createKeychainStandIn(operatingSystem),
        storage: adapters.storage,
      }),
    };
  }

  killApp() {
    if (!this.isKilled) {
      this.keychainItems = this.operatingSystem.getSettings().keychainItems;
    }
    this.isKilled = true;
    this.scheduledKill = null;
  }

  /** Starts a new process. Any earlier one must have been killed. */
  async launchApp({ scheduledKill = null } = {}) {
    await flushPromises();
    // This only frees the killed process's timers and subscriptions.
    await this.session?.getState().stopEngine();
    this.isKilled = false;
    this.scheduledKill = scheduledKill;
    this.operatingSystem = createPhone({
      platform: 'android',
      settings: { biometrics: 'none', keychainItems: this.keychainItems },
    });
    const { clock, ...adapters } = this.createAdapters();
    const device = this.createDevice(adapters);
    this.session = createSessionStore({ device, clock });
    await this.session.getState().restoreSession();
    await flushPromises();
  }

  /** Signs out, then starts a sign-in, which ends when its request is delivered. */
  async startSignIn(tokens) {
    if (this.engine) {
      await this.session.getState().signOut();
    }
    this.authorizedTokens = tokens;
    this.session.getState().signIn();
  }

  clearFaults() {
    this.linkQuality = 'reliable';
    this.isDiskFull = false;
    this.scheduledKill = null;
    this.connection.setState(true);
    this.foreground.setState(true);
  }
}
