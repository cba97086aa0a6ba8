import { createMutex } from '../utils/concurrency.js';

/** Uninstalling deletes storage but not iOS keychain items; this key detects that. */
const INSTALL_MARKER_KEY = 'device/installed';

const BIOMETRY_TYPES = {
  FaceID: { kind: 'face', name: 'Face ID' },
  TouchID: { kind: 'fingerprint', name: 'Touch ID' },
  OpticID: { kind: 'face', name: 'Optic ID' },
  Face: { kind: 'face', name: 'face unlock' },
  Fingerprint: { kind: 'fingerprint', name: 'fingerprint unlock' },
  Iris: { kind: 'face', name: 'iris unlock' },
};

const STATUSES_BY_ERROR_CODE = {
  E_AUTH_CANCELED: 'cancelled',
  E_AUTH_INVALIDATED: 'invalidated',
  E_BIOMETRIC_LOCKOUT: 'lockedOut',
  E_BIOMETRIC_LOCKOUT_PERMANENT: 'lockedOut',
  E_BIOMETRIC_NOT_ENROLLED: 'invalidated',
};

function describeFailure(error) {
  return { status: STATUSES_BY_ERROR_CODE[error.code] ?? 'failed' };
}

/** Each item has its own service: on Android, a change of cipher deletes the key. */
function createItemOptions({ ACCESSIBLE, ACCESS_CONTROL, STORAGE_TYPE }) {
  return {
    ungatedItem: {
      service: 'com.brimful.app.tokens',
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    },
    gatedItem: {
      service: 'com.brimful.app.gated-tokens',
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
      // RSA encrypts without a prompt, unlike AES_GCM. It fits 245 bytes per field.
      storage: STORAGE_TYPE.RSA,
      authenticationPrompt: { title: 'Unlock Brimful', cancel: 'Cancel' },
    },
  };
}

/**
 * Stores `{ accessToken, refreshToken }`, optionally gated by biometrics.
 * Calls are serialised. Only `loadTokens` and `enableGate` can prompt.
 */
export function createKeychain({ library, storage }) {
  const { ungatedItem, gatedItem } = createItemOptions(library);
  const runExclusive = createMutex();
  /** `{ item, tokens }` from the last load or save; null when signed out or locked. */
  let session = null;

  const hasItem = ({ service }) => library.hasGenericPassword({ service });
  const deleteItem = ({ service }) => library.resetGenericPassword({ service });
  const writeItem = (item, { accessToken, refreshToken }) =>
    library.setGenericPassword(accessToken, refreshToken, item);

  async function findItem() {
    const stored = await storage.getMany([INSTALL_MARKER_KEY]);
    if (!stored[INSTALL_MARKER_KEY]) {
      await clearTokens();
      return null;
    }
    // Both exist only after an interrupted switch, when the gated one is unverified.
    if (await hasItem(ungatedItem)) {
      return ungatedItem;
    }
    return (await hasItem(gatedItem)) ? gatedItem : null;
  }

  /** Resolves to 'empty', 'ungated' or 'gated'. */
  async function getState() {
    const item = session?.item ?? (await findItem());
    if (!item) {
      return 'empty';
    }
    return item === gatedItem ? 'gated' : 'ungated';
  }

  /** Resolves to `{ kind: 'face' | 'fingerprint', name }`, or null if unavailable. */
  async function getBiometry() {
    const type = await library.getSupportedBiometryType().catch(() => null);
    return BIOMETRY_TYPES[type] ?? null;
  }

  /**
   * Resolves to `{ status: 'loaded', tokens }`, or status 'empty', 'cancelled',
   * 'lockedOut', 'invalidated' (the enrolled biometrics changed) or 'failed'.
   */
  async function loadTokens() {
    const item = await findItem();
    const credentials = item && (await library.getGenericPassword(item));
    if (!credentials) {
      return { status: item === gatedItem ? 'invalidated' : 'empty' };
    }
    const tokens = {
      accessToken: credentials.username,
      refreshToken: credentials.password,
    };
    session = { item, tokens };
    return { status: 'loaded', tokens };
  }

  /** Stores a new sign-in's tokens, ungated, in place of any others. */
  async function saveTokens(tokens) {
    await writeItem(ungatedItem, tokens);
    session = { item: ungatedItem, tokens };
    await deleteItem(gatedItem);
    await storage.setMany({ [INSTALL_MARKER_KEY]: '1' });
  }

  /** Stores refreshed tokens behind the same gate. Does nothing after `clearTokens`. */
  async function rotateTokens(tokens) {
    if (session) {
      session = { ...session, tokens };
      await writeItem(session.item, tokens);
    }
  }

  /**
   * Prompts once, and deletes the ungated item only after reading the gated one.
   * Resolves to `{ status: 'enabled' }`, or a failure status of `loadTokens`.
   */
  async function enableGate() {
    if (session.item === gatedItem) {
      return { status: 'enabled' };
    }
    try {
      await writeItem(gatedItem, session.tokens);
      if (!(await library.getGenericPassword(gatedItem))) {
        throw new Error(`Keychain item ${gatedItem.service} is unreadable`);
      }
    } catch (error) {
      await deleteItem(gatedItem);
      throw error;
    }
    await deleteItem(ungatedItem);
    session = { ...session, item: gatedItem };
    return { status: 'enabled' };
  }

  async function clearTokens() {
    session = null;
    await deleteItem(ungatedItem);
    await deleteItem(gatedItem);
  }

  return {
    getBiometry,
    /** Whether tokens have been loaded or saved since launch, and not cleared. */
    hasSession: () => session !== null,
    getState: () => runExclusive(getState),
    loadTokens: () => runExclusive(loadTokens).catch(describeFailure),
    saveTokens: tokens => runExclusive(() => saveTokens(tokens)),
    rotateTokens: tokens => runExclusive(() => rotateTokens(tokens)),
    enableGate: () => runExclusive(enableGate).catch(describeFailure),
    disableGate: () => runExclusive(() => saveTokens(session.tokens)),
    clearTokens: () => runExclusive(clearTokens),
  };
}
