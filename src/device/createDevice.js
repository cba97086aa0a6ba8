import { createAppState } from './appState.js';
import { createCamera } from './camera.js';
import { createKeychain } from './keychain.js';
import { createNetwork } from './network.js';
import { createShareText } from './share.js';
import { createSignIn } from './signIn.js';
import { createStorage } from './storage.js';

/** Builds every adapter from `libraries`, the modules that index.js imports. */
export function createDevice({ libraries, serverUrl, redirectUrl }) {
  const storage = createStorage(libraries.asyncStorage);
  const appState = createAppState(libraries.appState);
  const keychain = createKeychain({ library: libraries.keychain, storage });

  return {
    serverUrl,
    storage,
    appState,
    keychain,
    network: createNetwork({ netInfo: libraries.netInfo, appState }),
    signIn: createSignIn({
      appAuth: libraries.appAuth,
      serverUrl,
      redirectUrl,
    }),
    camera: createCamera({
      loadCamera: libraries.loadCamera,
      vibration: libraries.vibration,
      storage,
      appState,
      // The demo has no session, and must not write to storage.
      canPersist: keychain.hasSession,
    }),
    datePicker: libraries.dateTimePicker,
    shareText: createShareText(libraries.share),
    openSettings: () => libraries.linking.openSettings(),
  };
}
