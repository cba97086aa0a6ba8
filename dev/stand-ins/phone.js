import { createStore } from 'zustand/vanilla';

const PRESENTED_FRAME_COUNT = 5;

export const DEFAULT_SETTINGS = {
  hasSignal: true,
  isForeground: true,
  hasCamera: true,
  hasTorch: true,
  /** Whether another app holds the camera. */
  isCameraInUse: false,
  /** 'unasked', 'granted', 'refusedOnce' (Android prompts again) or 'refused'. */
  cameraPermission: 'unasked',
  /** 'prompt' waits for `answerPrompt`; otherwise 'pass', 'cancel', 'lockedOut' or 'none'. */
  biometrics: 'prompt',
  /** Changes when a face or fingerprint is enrolled. */
  enrolmentId: 1,
  keychainItems: {},
};

export function createNativeError(code, message) {
  return Object.assign(new Error(message), { code });
}

/** The simulated operating system that the stand-ins share. `platform` is 'ios' or 'android'. */
export function createPhone({ platform, settings: initialSettings }) {
  const settings = createStore(() => ({
    ...DEFAULT_SETTINGS,
    ...initialSettings,
  }));
  const prompts = createStore(() => ({ prompt: null }));
  const frameListeners = new Set();

  /** Sends the camera one frame containing `labels`, each `{ type, value }`. */
  function emitFrame(labels) {
    frameListeners.forEach(listener => listener(labels));
  }

  return {
    platform,
    settings,
    prompts,
    getSettings: settings.getState,
    updateSettings: settings.setState,
    subscribeToSetting: (name, listener) =>
      settings.subscribe((current, previous) => {
        if (current[name] !== previous[name]) {
          listener(current[name]);
        }
      }),

    /** Shows `{ title, message, acceptLabel, declineLabel }`; resolves to the answer. */
    showPrompt: prompt =>
      new Promise(resolve =>
        prompts.setState({ prompt: { ...prompt, resolve } }),
      ),
    getPrompt: () => prompts.getState().prompt,
    answerPrompt(answer) {
      const { prompt } = prompts.getState();
      prompts.setState({ prompt: null });
      prompt.resolve(answer);
    },

    emitFrame,
    /** Shows `labels` briefly, which a camera reports in several frames. */
    presentLabels(labels) {
      for (let index = 0; index < PRESENTED_FRAME_COUNT; index += 1) {
        emitFrame(labels);
      }
    },
    isCameraActive: () => frameListeners.size > 0,
    subscribeToFrames(listener) {
      frameListeners.add(listener);
      return () => {
        frameListeners.delete(listener);
      };
    },
  };
}
