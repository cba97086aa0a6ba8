import { coalesceRuns } from '../utils/concurrency.js';
import { createPuller } from './createPuller.js';
import { createSender } from './createSender.js';
import { MAX_RETRY_DELAY_MS } from './queue/retryPolicy.js';

const PULL_INTERVAL_MS = 20_000;
const UNEXPECTED_ERROR_DETAIL =
  'The latest stock could not be loaded. Try again.';

/** Decides when to send and when to pull. It makes no request until started. */
export function createScheduler({
  workspace,
  api,
  network,
  appState,
  clock,
  onSessionExpired,
}) {
  let isActive = false;
  let didLastPullSucceed = false;
  let cancelPullTimer = null;
  let pullAfterSend = null;
  let unsubscribeFunctions = [];

  const canCallApi = () => isActive && network.isConnected();
  const pullUntilCaughtUp = createPuller({ workspace, api });
  const requestPull = coalesceRuns(runPull);
  const sender = createSender({
    workspace,
    api,
    clock,
    canCallApi,
    onVerdicts: () => {
      pullAfterSend = requestPull();
    },
    onUnauthorized: expireSession,
  });

  function expireSession() {
    if (isActive) {
      stopSyncing();
      onSessionExpired();
    }
  }

  /** Resolves to the delay before the next pull. */
  async function attemptPull() {
    try {
      await pullUntilCaughtUp();
    } catch (error) {
      didLastPullSucceed = false;
      if (!error.detail) {
        console.error('Pull failed unexpectedly', error);
      }
      workspace.publishState({
        status: { error: error.detail ?? UNEXPECTED_ERROR_DETAIL },
      });
      if (error.kind === 'unauthorized') {
        expireSession();
      }
      const retryAfterMs = Math.min(
        error.retryAfterMs ?? 0,
        MAX_RETRY_DELAY_MS,
      );
      return Math.max(PULL_INTERVAL_MS, retryAfterMs);
    }
    if (!didLastPullSucceed) {
      sender.retryUnreachable();
    }
    didLastPullSucceed = true;
    sender.retryFailed();
    return PULL_INTERVAL_MS;
  }

  async function runPull() {
    cancelPullTimer?.();
    if (!canCallApi()) {
      return;
    }
    const delayMs = await attemptPull();
    if (canCallApi() && appState.isForeground()) {
      cancelPullTimer = clock.setTimer(requestPull, delayMs);
    }
  }

  async function syncNow() {
    await Promise.all([sender.retryUnreachable(), requestPull()]);
    await pullAfterSend;
  }

  function handleNetworkChange() {
    workspace.publishState({ status: { isOffline: !network.isConnected() } });
    syncNow();
  }

  function handleAppStateChange() {
    if (appState.isForeground()) {
      syncNow();
    } else {
      cancelPullTimer?.();
    }
  }

  function startSyncing() {
    isActive = true;
    unsubscribeFunctions = [
      network.subscribe(handleNetworkChange),
      appState.subscribe(handleAppStateChange),
    ];
    workspace.publishState({ status: { isOffline: !network.isConnected() } });
    sender.requestSend();
    requestPull();
  }

  function stopSyncing() {
    isActive = false;
    unsubscribeFunctions.splice(0).forEach(unsubscribe => unsubscribe());
    sender.cancelTimer();
    cancelPullTimer?.();
  }

  return {
    startSyncing,
    stopSyncing,
    syncNow,
    requestPull,
    requestSend: sender.requestSend,
    retryNow: sender.retryNow,
  };
}
