import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

const REFUSAL_KEY = 'device/cameraRefused';
const VIBRATION_MS = 40;

function isPermissionRefused(permission, hasRecordedRefusal) {
  if (Platform.OS !== 'android') {
    return permission === 'denied' || permission === 'restricted';
  }
  // Android reports 'not-determined' after one refusal, and 'denied' both before
  // the first request and after a permanent refusal.
  return (
    permission === 'not-determined' ||
    (permission === 'denied' && hasRecordedRefusal)
  );
}

/**
 * Tracks the scanning status: 'unknown', 'offered', 'refused' or 'noCamera'.
 * A refusal is written to `storage` only while `canPersist()` is true.
 */
export function createCamera({
  loadCamera,
  vibration,
  storage,
  appState,
  canPersist,
}) {
  const statusStore = createStore(() => 'unknown');
  let library = null;
  let hasRecordedRefusal = false;
  let isRefusalStored = false;
  let initialization = null;

  function getLibrary() {
    if (!library) {
      library = loadCamera();
      library.Camera.addCameraDevicesChangedListener(updateStatus);
    }
    return library;
  }

  function findDevice() {
    const { Camera, getCameraDevice } = getLibrary();
    return getCameraDevice(Camera.getAvailableCameraDevices(), 'back');
  }

  function persistRefusal() {
    if (hasRecordedRefusal === isRefusalStored || !canPersist()) {
      return;
    }
    isRefusalStored = hasRecordedRefusal;
    const write = hasRecordedRefusal
      ? storage.setMany({ [REFUSAL_KEY]: '1' })
      : storage.removeMany([REFUSAL_KEY]);
    // A lost write costs only one more permission request.
    write.catch(() => {});
  }

  function updateStatus() {
    const permission = getLibrary().Camera.getCameraPermissionStatus();
    hasRecordedRefusal = isPermissionRefused(permission, hasRecordedRefusal);
    persistRefusal();
    if (hasRecordedRefusal) {
      statusStore.setState('refused');
    } else {
      statusStore.setState(findDevice() ? 'offered' : 'noCamera');
    }
  }

  async function readStoredRefusal() {
    const stored = await storage.getMany([REFUSAL_KEY]).catch(() => ({}));
    isRefusalStored = Boolean(stored[REFUSAL_KEY]);
    hasRecordedRefusal = isRefusalStored;
  }

  function initializeOnce() {
    initialization ??= readStoredRefusal();
    return initialization;
  }

  /**
   * Updates the status. On Android, loading the library during launch can cache
   * an empty device list, so `isLaunching` avoids it unless a refusal is recorded.
   */
  async function checkStatus({ isLaunching = false } = {}) {
    await initializeOnce();
    const canDeferLoad =
      isLaunching &&
      Platform.OS === 'android' &&
      !library &&
      !hasRecordedRefusal;
    if (canDeferLoad) {
      statusStore.setState('offered');
    } else {
      updateStatus();
    }
  }

  /** Prompts if necessary. Resolves to whether the scanner can open. */
  async function requestPermission() {
    await initializeOnce();
    const { Camera } = getLibrary();
    if (findDevice() && Camera.getCameraPermissionStatus() !== 'granted') {
      const answer = await Camera.requestCameraPermission();
      hasRecordedRefusal = answer !== 'granted';
    }
    updateStatus();
    return statusStore.getState() === 'offered';
  }

  // The permission may have been changed in Settings.
  appState.subscribe(isForeground => {
    if (isForeground && library) {
      checkStatus();
    }
  });

  return {
    getStatus: statusStore.getState,
    subscribe: statusStore.subscribe,
    checkStatus,
    requestPermission,
    getLibrary,
    hasTorch: () => Boolean(findDevice()?.hasTorch),
    /** Confirms a scan. iOS ignores the duration. */
    vibrate: () => vibration.vibrate(VIBRATION_MS),
  };
}
