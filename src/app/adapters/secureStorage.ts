import { Mutex } from 'async-mutex';
import { chunk } from 'es-toolkit/array/chunk';
import { range } from 'es-toolkit/math/range';
import * as SecureStore from 'expo-secure-store';
import type { ReactNativeAsyncStorage } from 'firebase/auth';
import { z } from 'zod';

/** At most 2,000 bytes of UTF-8. Some iOS releases refuse a value above 2,048. */
const CHUNK_CODE_POINT_COUNT = 500;
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const manifestSchema = z.object({ slot: z.enum(['a', 'b']), chunkCount: z.int() });

type Manifest = z.infer<typeof manifestSchema>;

const mutex = new Mutex();

/** SecureStore accepts only letters, digits, ".", "-" and "_" in a key. */
function encodeKey(key: string): string {
  return key.replace(/[^a-z0-9-]/gi, (character) => `_${character.charCodeAt(0)}_`);
}

function getChunkKey(key: string, slot: string, chunkIndex: number): string {
  return `${encodeKey(key)}.${slot}.${chunkIndex}`;
}

function listChunkKeys(key: string, { slot, chunkCount }: Manifest): string[] {
  return range(chunkCount).map((chunkIndex) => getChunkKey(key, slot, chunkIndex));
}

async function readManifest(key: string): Promise<Manifest | null> {
  const text = await SecureStore.getItemAsync(encodeKey(key), OPTIONS);
  return text === null ? null : manifestSchema.parse(JSON.parse(text));
}

async function deleteChunks(key: string, manifest: Manifest): Promise<void> {
  for (const chunkKey of listChunkKeys(key, manifest)) {
    await SecureStore.deleteItemAsync(chunkKey, OPTIONS);
  }
}

async function readValue(key: string): Promise<string | null> {
  const manifest = await readManifest(key);
  if (manifest === null) return null;
  const chunks = await Promise.all(
    listChunkKeys(key, manifest).map((chunkKey) => SecureStore.getItemAsync(chunkKey, OPTIONS))
  );
  return chunks.includes(null) ? null : chunks.join('');
}

async function writeValue(key: string, value: string): Promise<void> {
  const previousManifest = await readManifest(key);
  const slot = previousManifest?.slot === 'a' ? 'b' : 'a';
  const chunks = chunk([...value], CHUNK_CODE_POINT_COUNT).map((codePoints) => codePoints.join(''));
  for (const [chunkIndex, text] of chunks.entries()) {
    await SecureStore.setItemAsync(getChunkKey(key, slot, chunkIndex), text, OPTIONS);
  }
  const manifest: Manifest = { slot, chunkCount: chunks.length };
  await SecureStore.setItemAsync(encodeKey(key), JSON.stringify(manifest), OPTIONS);
  if (previousManifest) await deleteChunks(key, previousManifest);
}

async function removeValue(key: string): Promise<void> {
  try {
    const manifest = await readManifest(key);
    if (manifest) await deleteChunks(key, manifest);
  } finally {
    // Android throws on each read of an undecryptable entry, which would block every later write.
    await SecureStore.deleteItemAsync(encodeKey(key), OPTIONS);
  }
}

/**
 * Stores a value of any size as chunks in one of two slots. The manifest under the key names the
 * slot and is written last, so an interrupted write leaves the previous value whole.
 */
export const secureStorage: ReactNativeAsyncStorage = {
  getItem: (key) => mutex.runExclusive(() => readValue(key)),
  setItem: (key, value) => mutex.runExclusive(() => writeValue(key, value)),
  removeItem: (key) => mutex.runExclusive(() => removeValue(key)),
};
