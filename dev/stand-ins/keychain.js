import { createNativeError } from './phone.js';

const MAX_RSA_BYTE_COUNT = 245;

const STORAGE_TYPE = {
  AES_GCM: 'KeystoreAESGCM',
  AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth',
  RSA: 'KeystoreRSAECB',
};

/** Imitates react-native-keychain 11. */
export function createKeychainStandIn(phone) {
  const isAndroid = phone.platform === 'android';
  const getItem = service => phone.getSettings().keychainItems[service];

  function setItem(service, item) {
    const { keychainItems } = phone.getSettings();
    if (item !== keychainItems[service]) {
      phone.updateSettings({
        keychainItems: { ...keychainItems, [service]: item },
      });
    }
  }

  function assertEnrolled() {
    if (phone.getSettings().biometrics === 'none') {
      throw createNativeError('E_BIOMETRIC_NOT_ENROLLED', 'Not enrolled');
    }
  }

  async function authenticateUser({ authenticationPrompt }) {
    assertEnrolled();
    const { biometrics } = phone.getSettings();
    if (biometrics === 'lockedOut') {
      // An iOS read never yields the lockout codes.
      const code = isAndroid ? 'E_BIOMETRIC_LOCKOUT' : 'E_AUTH_ERROR';
      throw createNativeError(code, 'Too many attempts');
    }
    const isRecognised =
      biometrics === 'prompt'
        ? await phone.showPrompt({
            title: isAndroid ? 'Fingerprint' : 'Face ID',
            message: authenticationPrompt?.title,
            acceptLabel: 'Recognise me',
            declineLabel: 'Cancel',
          })
        : biometrics === 'pass';
    if (!isRecognised) {
      throw createNativeError('E_AUTH_CANCELED', 'User canceled');
    }
  }

  async function setGenericPassword(username, password, options) {
    const { service, storage, accessControl } = options;
    if (isAndroid && !(username && password)) {
      throw createNativeError(
        'E_INVALID_PARAMETERS',
        'Empty username or password',
      );
    }
    if (!isAndroid) {
      // iOS deletes before it adds, so a failed write loses the item.
      setItem(service, undefined);
    }
    // Android gates by cipher, and iOS by access control.
    const isGated = isAndroid
      ? storage !== STORAGE_TYPE.AES_GCM_NO_AUTH
      : Boolean(accessControl);
    if (isGated) {
      assertEnrolled();
    }
    if (isAndroid && storage === STORAGE_TYPE.RSA) {
      if (Math.max(username.length, password.length) > MAX_RSA_BYTE_COUNT) {
        throw createNativeError('E_INTERNAL_ERROR', 'Too much data for RSA');
      }
    } else if (isAndroid && isGated) {
      await authenticateUser(options);
    }
    const { enrolmentId } = phone.getSettings();
    setItem(service, { username, password, isGated, enrolmentId });
    return { service, storage };
  }

  async function getGenericPassword(options) {
    const item = getItem(options.service);
    if (!item) {
      return false;
    }
    if (item.isGated) {
      // A new enrolment invalidates the item on iOS only.
      if (!isAndroid && item.enrolmentId !== phone.getSettings().enrolmentId) {
        return false;
      }
      await authenticateUser(options);
    }
    return { username: item.username, password: item.password };
  }

  return {
    ACCESS_CONTROL: { BIOMETRY_CURRENT_SET: 'BiometryCurrentSet' },
    ACCESSIBLE: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
        'AccessibleAfterFirstUnlockThisDeviceOnly',
      WHEN_PASSCODE_SET_THIS_DEVICE_ONLY:
        'AccessibleWhenPasscodeSetThisDeviceOnly',
    },
    STORAGE_TYPE,
    setGenericPassword,
    getGenericPassword,
    hasGenericPassword: async ({ service }) => Boolean(getItem(service)),
    async resetGenericPassword({ service }) {
      setItem(service, undefined);
      return true;
    },
    async getSupportedBiometryType() {
      if (phone.getSettings().biometrics === 'none') {
        return null;
      }
      return isAndroid ? 'Fingerprint' : 'FaceID';
    },
  };
}
