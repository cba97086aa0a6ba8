/** The device's storage interface, over a Map. */
export function createMemoryStorage(valuesByKey = new Map()) {
  return {
    async getMany(keys) {
      return Object.fromEntries(
        keys.map(key => [key, valuesByKey.get(key) ?? null]),
      );
    },
    async setMany(values) {
      Object.entries(values).forEach(([key, value]) =>
        valuesByKey.set(key, value),
      );
    },
    async removeMany(keys) {
      keys.forEach(key => valuesByKey.delete(key));
    },
    async getAllKeys() {
      return Array.from(valuesByKey.keys());
    },
  };
}
