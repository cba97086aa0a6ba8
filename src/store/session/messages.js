export const SESSION_MESSAGES = {
  offline: 'You need signal to sign in. Try again when you have some.',
  signInFailed: 'Signing in did not finish. Check your signal and try again.',
  storageFailed:
    'Brimful could not use this phone’s storage. Free up some space and try again.',
  unlockNotEnabled: 'Unlock could not be turned on. Try again.',
  expired:
    'You have been signed out. Sign in again: anything not yet sent is still on this phone.',
};

/** By the status of a failed keychain read. A cancelled prompt needs none. */
export const UNLOCK_MESSAGES = {
  cancelled: null,
  lockedOut: 'Too many tries. Wait a moment, or sign in with your email.',
  invalidated:
    'The faces or fingerprints on this phone have changed. Sign in with your email.',
  failed: 'Brimful did not unlock. Try again, or sign in with your email.',
  empty: 'Sign in with your email to carry on.',
};
