import { Platform } from 'react-native';
import { createStandIns } from '../../dev/stand-ins/createStandIns.js';
import { createPhone } from '../../dev/stand-ins/phone.js';
import { OAUTH_REDIRECT_URL } from '../../src/config/oauth.js';
import { createDevice } from '../../src/device/createDevice.js';

function createAsyncStorageStandIn(values) {
  const database = {
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
  return { createAsyncStorage: () => database };
}

/** Approves every request. A test replaces `openBrowser` or `createResponse` to change that. */
function createOAuthServer() {
  let tokenCount = 0;
  return {
    requests: [],
    async openBrowser(url) {
      const state = new URL(url).searchParams.get('state');
      return `${OAUTH_REDIRECT_URL}?code=code&state=${state}`;
    },
    async createResponse() {
      tokenCount += 1;
      return Response.json({
        access_token: `access-${tokenCount}`,
        refresh_token: `refresh-${tokenCount}`,
      });
    },
  };
}

/**
 * Builds the real adapters on stand-ins for the current Jest project's platform.
 * `settings` overrides the phone's DEFAULT_SETTINGS; biometrics pass unless set.
 * `relaunch()` and `reinstall()` return a new device on the same phone.
 */
export function createTestDevice({
  serverUrl = 'https://stock.example.com',
  ...settings
} = {}) {
  const phone = createPhone({
    platform: Platform.OS,
    settings: { biometrics: 'pass', ...settings },
  });
  const oauthServer = createOAuthServer();
  const storedValues = new Map();
  const libraries = {
    asyncStorage: createAsyncStorageStandIn(storedValues),
    ...createStandIns(phone, {
      openBrowser: url => oauthServer.openBrowser(url),
      postForm(url, fields) {
        oauthServer.requests.push({ url, fields });
        return oauthServer.createResponse(url, fields);
      },
    }),
  };

  const relaunch = () =>
    createDevice({ libraries, serverUrl, redirectUrl: OAUTH_REDIRECT_URL });

  function reinstall() {
    storedValues.clear();
    // iOS keeps keychain items after an uninstall.
    if (phone.platform === 'android') {
      phone.updateSettings({ keychainItems: {} });
    }
    return relaunch();
  }

  return {
    device: relaunch(),
    phone,
    libraries,
    oauthServer,
    storedValues,
    relaunch,
    reinstall,
  };
}
