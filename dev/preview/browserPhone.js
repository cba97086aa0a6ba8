import { createStore } from 'zustand/vanilla';
import { createPhone, DEFAULT_SETTINGS } from '../stand-ins/phone.js';

const SWITCH_NAMES = [
  'hasSignal',
  'hasCamera',
  'cameraPermission',
  'biometrics',
];
const KEYCHAIN_SETTING_NAMES = ['enrolmentId', 'keychainItems'];

const getStorageKey = name => `preview/${name}`;

function loadSettings(names) {
  return Object.fromEntries(
    names.map(name => [
      name,
      JSON.parse(localStorage.getItem(getStorageKey(name))) ??
        DEFAULT_SETTINGS[name],
    ]),
  );
}

function persistChanges(store, names) {
  store.subscribe((current, previous) => {
    for (const name of names) {
      if (current[name] !== previous[name]) {
        localStorage.setItem(
          getStorageKey(name),
          JSON.stringify(current[name]),
        );
      }
    }
  });
}

/** The API client uses XMLHttpRequest, as it does on a phone. */
function failRequestsWithoutSignal(phone) {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    send(body) {
      if (phone.getSettings().hasSignal) {
        super.send(body);
      } else {
        setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
      }
    }
  };
}

/**
 * Returns an iOS `phone` that persists in localStorage, and the panel's `switches`
 * store that drives it. The phone has signal only while the browser is also online.
 */
export function createBrowserPhone() {
  const switches = createStore(() => loadSettings(SWITCH_NAMES));
  const phone = createPhone({
    platform: 'ios',
    settings: loadSettings(KEYCHAIN_SETTING_NAMES),
  });

  function applySwitches() {
    const values = switches.getState();
    phone.updateSettings({
      ...values,
      hasSignal: values.hasSignal && navigator.onLine,
      isForeground: !document.hidden,
    });
  }

  applySwitches();
  window.addEventListener('online', applySwitches);
  window.addEventListener('offline', applySwitches);
  document.addEventListener('visibilitychange', applySwitches);
  switches.subscribe(({ cameraPermission }) => {
    // A permission is changed in Settings, while the app is in the background.
    if (cameraPermission !== phone.getSettings().cameraPermission) {
      phone.updateSettings({ isForeground: false });
    }
    applySwitches();
  });
  phone.subscribeToSetting('cameraPermission', cameraPermission =>
    switches.setState({ cameraPermission }),
  );

  persistChanges(switches, SWITCH_NAMES);
  persistChanges(phone.settings, KEYCHAIN_SETTING_NAMES);
  failRequestsWithoutSignal(phone);
  return { phone, switches };
}
