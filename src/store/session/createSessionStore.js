import { createStore } from 'zustand';
import { ApiError } from '../../api/ApiError.js';
import { createHttpApi } from '../../api/httpApi.js';
import { createSyncEngine } from '../../sync/createSyncEngine.js';
import { createCredentials } from './createCredentials.js';
import { SESSION_MESSAGES, UNLOCK_MESSAGES } from './messages.js';
import {
  clearStoredAccount,
  readStoredUserId,
  storeAccount,
} from './storedAccount.js';

const SIGNED_OUT_STATE = {
  phase: 'signedOut',
  engine: null,
  demoRole: null,
  isUnlockOn: false,
  isUnlockOffered: false,
  error: null,
};

/**
 * Who is using the app. `phase` is 'starting', 'signedOut', 'locked' or
 * 'active'; only an active session has an `engine`, and so any company data.
 * `clock` is optional, and is passed to each engine.
 */
export function createSessionStore({ device, createDemo, clock }) {
  const { keychain, serverUrl, storage, network, appState } = device;
  let credentials = null;
  let demo = null;

  return createStore((set, get) => {
    /** Returns `action` guarded against running concurrently with another. */
    function guardAction(action) {
      return async (...args) => {
        if (get().isBusy) {
          return;
        }
        set({ isBusy: true, error: null });
        try {
          await action(...args);
        } catch (error) {
          const isApiError = error instanceof ApiError;
          set({
            error: isApiError
              ? SESSION_MESSAGES.signInFailed
              : SESSION_MESSAGES.storageFailed,
          });
        } finally {
          set({ isBusy: false });
        }
      };
    }

    function startEngine(options, state) {
      const engine = createSyncEngine({
        appState,
        clock,
        serverUrl,
        onSessionExpired: expireSession,
        ...options,
      });
      engine.start();
      set({ phase: 'active', engine, ...state });
    }

    function startAccountEngine(userId, tokens, state) {
      credentials = createCredentials(device, tokens);
      const api = createHttpApi({ serverUrl, credentials });
      startEngine({ api, storage, network, userId }, state);
    }

    async function stopEngine() {
      await get().engine?.stop();
    }

    async function restoreSession() {
      try {
        const keychainState = await keychain.getState();
        const userId = await readStoredUserId(device);
        if (keychainState === 'empty' || !userId) {
          return;
        }
        set({ biometry: await keychain.getBiometry() });
        if (keychainState === 'gated') {
          set({ phase: 'locked', isUnlockOn: true });
        }
        await unlockSession();
      } finally {
        if (get().phase === 'starting') {
          set({ phase: 'signedOut' });
        }
      }
    }

    async function unlockSession() {
      const { status, tokens } = await keychain.loadTokens();
      if (status === 'loaded') {
        startAccountEngine(await readStoredUserId(device), tokens);
      } else {
        set({ error: UNLOCK_MESSAGES[status] });
      }
    }

    async function signIn() {
      if (!network.isConnected()) {
        set({ error: SESSION_MESSAGES.offline });
        return;
      }
      const { status, tokens } = await device.signIn.authorize();
      if (status !== 'authorized') {
        set({
          error: status === 'failed' ? SESSION_MESSAGES.signInFailed : null,
        });
        return;
      }
      const profileApi = createHttpApi({
        serverUrl,
        credentials: createCredentials(device, tokens),
      });
      const { id: userId } = await profileApi.fetchProfile();
      await storeAccount(device, { userId, tokens });
      const biometry = await keychain.getBiometry();
      startAccountEngine(userId, tokens, {
        biometry,
        isUnlockOn: false,
        isUnlockOffered: biometry !== null,
      });
    }

    async function signOut() {
      const engineStopped = stopEngine();
      credentials.revokeTokens();
      set(SIGNED_OUT_STATE);
      await engineStopped;
      await clearStoredAccount(device);
    }

    async function expireSession() {
      // The server has refused these tokens, so a failure to delete them is harmless.
      await signOut().catch(() => {});
      set({ error: SESSION_MESSAGES.expired });
    }

    async function setUnlockOn(isUnlockOn) {
      if (!isUnlockOn) {
        await keychain.disableGate();
        set({ isUnlockOn });
        return;
      }
      const { status } = await keychain.enableGate();
      set(
        status === 'enabled'
          ? { isUnlockOn, isUnlockOffered: false }
          : {
              error:
                status === 'cancelled'
                  ? null
                  : SESSION_MESSAGES.unlockNotEnabled,
            },
      );
    }

    /** Starts the demo, or shows the running one as another role. */
    async function openDemo(demoRole) {
      await stopEngine();
      demo ??= createDemo();
      const userId = demo.users[demoRole];
      startEngine(
        {
          api: demo.createApi(userId),
          storage: demo.storage,
          network: demo.network,
          userId,
        },
        { demoRole },
      );
    }

    async function exitDemo() {
      await stopEngine();
      demo = null;
      set(SIGNED_OUT_STATE);
    }

    return {
      ...SIGNED_OUT_STATE,
      phase: 'starting',
      isBusy: false,
      biometry: null,
      stopEngine,
      restoreSession: guardAction(restoreSession),
      unlockSession: guardAction(unlockSession),
      signIn: guardAction(signIn),
      signOut: guardAction(signOut),
      setUnlockOn: guardAction(setUnlockOn),
      declineUnlock: () => set({ isUnlockOffered: false, error: null }),
      openDemo: guardAction(openDemo),
      exitDemo: guardAction(exitDemo),
    };
  });
}
