export const toThousandths = quantity => Math.round(quantity * 1000);

/**
 * What is really on the shelves and in the vans, in true time. It shares no
 * code with the rules, and knows nothing of counts, queues or the server.
 */
export class PhysicalStock {
  /** `{ locationId, itemId, thousandths, history }` by location and item. */
  levelsByKey = new Map();
  quantitiesByEventId = new Map();

  constructor(clock) {
    this.clock = clock;
  }

  getLevel(locationId, itemId) {
    const key = `${locationId}:${itemId}`;
    if (!this.levelsByKey.has(key)) {
      const level = { locationId, itemId, thousandths: 0, history: [] };
      this.levelsByKey.set(key, level);
    }
    return this.levelsByKey.get(key);
  }

  getQuantity(locationId, itemId) {
    return this.getLevel(locationId, itemId).thousandths / 1000;
  }

  /** `cause` has the `eventId` that records this, or `isUnrecorded`. */
  addQuantity(locationId, itemId, quantity, cause) {
    const level = this.getLevel(locationId, itemId);
    level.thousandths += toThousandths(quantity);
    const { thousandths } = level;
    level.history.push({ atMs: this.clock.nowMs, thousandths, ...cause });
  }

  /** Moves `quantity`, which differs from `args.qty` if that was mistyped. */
  applyVanEvent(args, quantity) {
    const { id: eventId, itemId, vanId } = args;
    const vanGain = args.kind === 'load' ? quantity : -quantity;
    const otherId = args.fromLocationId ?? args.toLocationId ?? args.toVanId;
    this.quantitiesByEventId.set(eventId, quantity);
    this.addQuantity(vanId, itemId, vanGain, { eventId });
    if (otherId) {
      this.addQuantity(otherId, itemId, -vanGain, { eventId });
    }
  }
}
