import { createAppAuthStandIn } from './appAuth.js';
import { createDateTimePickerStandIn } from './dateTimePicker.js';
import { createKeychainStandIn } from './keychain.js';
import { createNetInfoStandIn } from './netInfo.js';
import { createVisionCameraStandIn } from './visionCamera.js';

function createAppStateStandIn(phone) {
  const getState = () =>
    phone.getSettings().isForeground ? 'active' : 'background';
  return {
    get currentState() {
      return getState();
    },
    addEventListener: (_eventName, listener) => ({
      remove: phone.subscribeToSetting('isForeground', () =>
        listener(getState()),
      ),
    }),
  };
}

function createShareStandIn(phone) {
  return {
    dismissedAction: 'dismissedAction',
    async share({ title, message }) {
      const isShared = await phone.showPrompt({
        title,
        message,
        acceptLabel: 'Share',
        declineLabel: 'Cancel',
      });
      // Android cannot tell that the sheet was dismissed.
      const isDismissed = !isShared && phone.platform === 'ios';
      return { action: isDismissed ? 'dismissedAction' : 'sharedAction' };
    },
  };
}

function createLinkingStandIn(phone) {
  return {
    async openSettings() {
      phone.updateSettings({ isForeground: false });
      const isAllowed = await phone.showPrompt({
        title: 'Settings',
        message: 'Allow Brimful to use the camera',
        acceptLabel: 'On',
        declineLabel: 'Off',
      });
      phone.updateSettings({
        cameraPermission: isAllowed ? 'granted' : 'refused',
        isForeground: true,
      });
    },
  };
}

function createVibrationStandIn() {
  const durations = [];
  return { durations, vibrate: duration => durations.push(duration) };
}

/**
 * Returns `createDevice`'s libraries, except `asyncStorage`. `host` is what differs
 * between a browser and Jest: `{ openBrowser, postForm, Viewfinder, Calendar }`.
 */
export function createStandIns(phone, host) {
  return {
    appAuth: createAppAuthStandIn(phone, host),
    appState: createAppStateStandIn(phone),
    dateTimePicker: createDateTimePickerStandIn(phone, host),
    keychain: createKeychainStandIn(phone),
    linking: createLinkingStandIn(phone),
    loadCamera: () => createVisionCameraStandIn(phone, host),
    netInfo: createNetInfoStandIn(phone),
    share: createShareStandIn(phone),
    vibration: createVibrationStandIn(),
  };
}
