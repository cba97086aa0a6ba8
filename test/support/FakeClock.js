import { setImmediate } from 'node:timers/promises';

/** Resolves once every promise chain that needs no timer or I/O has finished. */
export function flushPromises() {
  return setImmediate();
}

/** The sync engine's clock interface. Time passes only in `advanceTime`. */
export class FakeClock {
  timers = new Set();

  constructor(startTime) {
    this.nowMs = Date.parse(startTime);
  }

  getNow = () => new Date(this.nowMs).toISOString();
  getWallTime = () => this.nowMs;
  getMonotonicTime = () => this.nowMs;

  setTimer = (callback, delayMs) => {
    const timer = { callback, dueAtMs: this.nowMs + delayMs };
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  };

  /** Runs each timer that falls due, and the promises that it starts. */
  async advanceTime(durationMs) {
    const endMs = this.nowMs + durationMs;
    while (true) {
      await flushPromises();
      const [timer] = [...this.timers].sort((a, b) => a.dueAtMs - b.dueAtMs);
      if (!timer || timer.dueAtMs > endMs) {
        break;
      }
      this.timers.delete(timer);
      this.nowMs = timer.dueAtMs;
      timer.callback();
    }
    this.nowMs = endMs;
  }
}
