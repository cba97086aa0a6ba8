const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A seeded Lehmer generator: the same integer `seed` gives the same data. */
export function createRandom(seed) {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;

  /** Returns an integer from `min` to `max` inclusive. */
  function pickInteger(min, max) {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state % (max - min + 1));
  }

  function pickElement(elements) {
    return elements[pickInteger(0, elements.length - 1)];
  }

  function createHex(digitCount) {
    return pickInteger(0, 16 ** digitCount - 1)
      .toString(16)
      .padStart(digitCount, '0');
  }

  function createUuid() {
    return [
      createHex(4) + createHex(4),
      createHex(4),
      `4${createHex(3)}`,
      `8${createHex(3)}`,
      createHex(6) + createHex(6),
    ].join('-');
  }

  return { pickInteger, pickElement, createUuid };
}
