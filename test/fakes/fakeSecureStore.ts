const MAX_VALUE_BYTE_COUNT = 2048;

const items = new Map();

/** Stands in for the native module of expo-secure-store, whose own key validation still runs. */
export default {
  items,
  getValueWithKeyAsync: async (key) => items.get(key) ?? null,
  async setValueWithKeyAsync(value, key) {
    const byteCount = Buffer.byteLength(value);
    if (byteCount > MAX_VALUE_BYTE_COUNT) {
      throw new RangeError(
        `value must have at most ${MAX_VALUE_BYTE_COUNT} bytes, received ${byteCount}`
      );
    }
    items.set(key, value);
  },
  async deleteValueWithKeyAsync(key) {
    items.delete(key);
  },
};
