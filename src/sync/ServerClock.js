import { z } from 'zod';
import { decodeRecord, encodeRecord } from './userStorage.js';

const STORAGE_KEY = 'clock';
const readingSchema = z.object({
  offsetMs: z.number(),
  pulledAtMs: z.number(),
});

/** Estimates the server's time from the phone's clock and the last pull. */
export class ServerClock {
  constructor({ clock, storage }) {
    this.clock = clock;
    this.storage = storage;
    this.applyReading({ offsetMs: 0, pulledAtMs: 0 });
  }

  async loadFromStorage() {
    const [text] = await this.storage.getMany([STORAGE_KEY]);
    this.applyReading(decodeRecord(text, readingSchema) ?? this.reading);
  }

  /**
   * The server read its clock between `sentAtMs` and now, which bounds the
   * offset. Moving it only as far as those bounds require means that a slow
   * response, or one that arrived while the app was suspended, adds no error.
   */
  measureOffset(serverTime, sentAtMs) {
    const pulledAtMs = Date.parse(serverTime);
    const minOffsetMs = pulledAtMs - this.clock.getWallTime();
    const maxOffsetMs = pulledAtMs - sentAtMs;
    return {
      offsetMs: Math.max(
        minOffsetMs,
        Math.min(this.reading.offsetMs, maxOffsetMs),
      ),
      pulledAtMs,
    };
  }

  toStorageEntry(reading) {
    return [STORAGE_KEY, encodeRecord(reading)];
  }

  applyReading(reading) {
    const nowMs = Math.max(
      this.clock.getWallTime() + reading.offsetMs,
      reading.pulledAtMs,
    );
    this.reading = reading;
    this.monotonicOffsetMs = nowMs - this.clock.getMonotonicTime();
  }

  /**
   * The monotonic clock stops while the phone sleeps, so it is only a lower
   * bound. It takes over when the wall clock is set back.
   */
  getTime() {
    return Math.round(
      Math.max(
        this.clock.getWallTime() + this.reading.offsetMs,
        this.clock.getMonotonicTime() + this.monotonicOffsetMs,
      ),
    );
  }

  getLastPullTime() {
    const { pulledAtMs } = this.reading;
    return pulledAtMs === 0 ? null : new Date(pulledAtMs).toISOString();
  }

  /** Returns a time after the last pull and after `previousTime`, if given. */
  getChangeTime(previousTime) {
    const floorMs = Math.max(
      this.reading.pulledAtMs,
      previousTime ? Date.parse(previousTime) : 0,
    );
    return new Date(Math.max(this.getTime(), floorMs + 1)).toISOString();
  }
}
