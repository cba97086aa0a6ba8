import { createRandom } from '../../dev/demo/sample/random.js';

/** Returns the source of every choice that one step makes. */
export function createStepRandom(seed) {
  const { pickInteger, pickElement } = createRandom(seed);
  return {
    pickInteger,
    /** Returns undefined for an empty array. */
    pickElement,
    isOneIn: count => pickInteger(1, count) === 1,

    /** Returns a quantity above 0 and up to `max` that fits the item's unit. */
    pickQuantity: (item, max) =>
      item.unit === 'each'
        ? pickInteger(1, max)
        : pickInteger(1, Math.round(max * 1000)) / 1000,

    /** Sorts by `field` first, because `select` returns rows in no set order. */
    pickRow: (rows, field = 'id') =>
      pickElement(rows.sort((a, b) => (a[field] < b[field] ? -1 : 1))),
  };
}
