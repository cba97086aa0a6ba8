/**
 * Imitates @react-native-community/netinfo 12. `probedUrls` lists the
 * reachability requests that the library would have sent; none is sent.
 */
export function createNetInfoStandIn(phone) {
  const isIos = phone.platform === 'ios';
  const listeners = new Set();
  const probedUrls = [];
  let configuration = {
    reachabilityUrl: 'https://clients3.google.com/generate_204',
    reachabilityShouldRun: () => true,
  };

  async function refresh() {
    const state = { isConnected: phone.getSettings().hasSignal };
    if (isIos && state.isConnected && configuration.reachabilityShouldRun()) {
      probedUrls.push(configuration.reachabilityUrl);
    }
    listeners.forEach(listener => listener(state));
    return state;
  }

  phone.subscribeToSetting('hasSignal', () => {
    // iOS delivers no network events in the background.
    if (!isIos || phone.getSettings().isForeground) {
      refresh();
    }
  });

  return {
    probedUrls,
    refresh,
    configure(options) {
      configuration = { ...configuration, ...options };
      listeners.clear();
    },
    addEventListener(listener) {
      listeners.add(listener);
      refresh();
      return () => listeners.delete(listener);
    },
  };
}
