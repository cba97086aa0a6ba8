/** The engine's only source of time. All values are in milliseconds. */
export const systemClock = {
  getWallTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),

  /** Returns a function that cancels the timer. */
  setTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
