import { Mutex } from 'async-mutex';
import { chunk } from 'es-toolkit/array';
import * as SecureStore from 'expo-secure-store';
import type { ReactNativeAsyncStorage } from 'firebase/auth';

/** At most 2,000 bytes of UTF-8. Some iOS releases refuse a value above 2,048. */
const CHUNK_CODE_POINT_COUNT = 500;
const SLOTS = ['a', 'b'] as const;
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const mutex = new Mutex();

/** SecureStore accepts only letters, digits, ".", "-" and "_" in a key. */
function encodeKey(key: string): string {
  return key.replace(/[^a-z0-9-]/gi, (character) => `_${character.charCodeAt(0)}_`);
}

function getChunkKey(key: string, slot: string, chunkIndex: number): string {
  return `${encodeKey(key)}.${slot}.${chunkIndex}`;
}

async function readChunks(key: string, slot: string): Promise<string[]> {
  const chunks: string[] = [];
  while (true) {
    const text = await SecureStore.getItemAsync(getChunkKey(key, slot, chunks.length), OPTIONS);
    if (text === null) return chunks;
    chunks.push(text);
  }
}

/** Starts at the last chunk, so that an interruption leaves no gap in the indexes. */
async function clearSlot(key: string, slot: string): Promise<void> {
  const chunks = await readChunks(key, slot);
  for (let chunkIndex = chunks.length - 1; chunkIndex >= 0; chunkIndex -= 1) {
    await SecureStore.deleteItemAsync(getChunkKey(key, slot, chunkIndex), OPTIONS);
  }
}

function readActiveSlot(key: string): Promise<string | null> {
  return SecureStore.getItemAsync(encodeKey(key), OPTIONS);
}

async function readValue(key: string): Promise<string | null> {
  const slot = await readActiveSlot(key);
  return slot === null ? null : (await readChunks(key, slot)).join('');
}

async function writeValue(key: string, value: string): Promise<void> {
  const previousSlot = await readActiveSlot(key);
  const slot = previousSlot === SLOTS[0] ? SLOTS[1] : SLOTS[0];
  await clearSlot(key, slot);
  for (const [chunkIndex, codePoints] of chunk([...value], CHUNK_CODE_POINT_COUNT).entries()) {
    await SecureStore.setItemAsync(
      getChunkKey(key, slot, chunkIndex),
      codePoints.join(''),
      OPTIONS
    );
  }
  await SecureStore.setItemAsync(encodeKey(key), slot, OPTIONS);
  if (previousSlot !== null) await clearSlot(key, previousSlot);
}

async function removeValue(key: string): Promise<void> {
  await SecureStore.deleteItemAsync(encodeKey(key), OPTIONS);
  for (const slot of SLOTS) await clearSlot(key, slot);
}

/**
 * Stores a value of any size as chunks in one of two slots. The entry under the key names the
 * active slot and is written last, so an interrupted write leaves the previous value whole.
 */
export const secureStorage: ReactNativeAsyncStorage = {
  getItem: (key) => mutex.runExclusive(() => readValue(key)),
  setItem: (key, value) => mutex.runExclusive(() => writeValue(key, value)),
  removeItem: (key) => mutex.runExclusive(() => removeValue(key)),
};
