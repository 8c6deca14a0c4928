import { Mutex } from 'async-mutex';

import { parseEnvelope, serializeEnvelope, type StorageFormat } from './envelope';
import { reportStorageError, StorageError } from './storageError';

const UNREADABLE_KEY_PREFIX = 'unreadable/';

/** The part of AsyncStorage that the app uses. */
interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  setItem: (key: string, text: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

interface ReadResult<Value> {
  values: Value[];
  /** The keys whose unreadable value was moved to a backup key. */
  movedKeys: string[];
}

/** Operations run in call order. All but `readValues` report a failure instead of rejecting. */
export interface VersionedStorage {
  /** Resolves to null when the value is absent or unreadable. */
  readValue: <Value>(key: string, format: StorageFormat<Value>) => Promise<Value | null>;
  /** Rejects when the read fails: after an empty result, a write could replace an unread value. */
  readValues: <Value>(
    keyPrefix: string,
    format: StorageFormat<Value>
  ) => Promise<ReadResult<Value>>;
  /** Resolves to false on failure, like `removeValue`. */
  writeValue: (key: string, version: number, data: unknown) => Promise<boolean>;
  removeValue: (key: string) => Promise<boolean>;
}

export function createVersionedStorage(storage: KeyValueStorage): VersionedStorage {
  const mutex = new Mutex();

  async function tryRead(key: string): Promise<string | null> {
    try {
      return await storage.getItem(key);
    } catch (error) {
      reportStorageError(new StorageError('readFailed', key, error));
      return null;
    }
  }

  async function tryWrite(key: string, write: () => Promise<void>): Promise<boolean> {
    try {
      await write();
      return true;
    } catch (error) {
      reportStorageError(new StorageError('writeFailed', key, error));
      return false;
    }
  }

  /** Moves unreadable `text` to a backup key, where no later write to `key` can destroy it. */
  function moveUnreadableValue(key: string, text: string): Promise<boolean> {
    reportStorageError(new StorageError('unreadableValue', key));
    return tryWrite(key, async () => {
      await storage.setItem(UNREADABLE_KEY_PREFIX + key, text);
      await storage.removeItem(key);
    });
  }

  async function readValue<Value>(
    key: string,
    format: StorageFormat<Value>
  ): Promise<Value | null> {
    const text = await tryRead(key);
    if (text === null) return null;
    const value = parseEnvelope(text, format);
    if (value === null) await moveUnreadableValue(key, text);
    return value;
  }

  async function readValues<Value>(
    keyPrefix: string,
    format: StorageFormat<Value>
  ): Promise<ReadResult<Value>> {
    const keys = await storage.getAllKeys();
    const pairs = await storage.multiGet(keys.filter((key) => key.startsWith(keyPrefix)));
    const result: ReadResult<Value> = { values: [], movedKeys: [] };
    for (const [key, text] of pairs) {
      if (text === null) continue;
      const value = parseEnvelope(text, format);
      if (value !== null) result.values.push(value);
      else if (await moveUnreadableValue(key, text)) result.movedKeys.push(key);
    }
    return result;
  }

  return {
    readValue: (key, format) => mutex.runExclusive(() => readValue(key, format)),
    readValues: (keyPrefix, format) => mutex.runExclusive(() => readValues(keyPrefix, format)),
    writeValue: (key, version, data) =>
      mutex.runExclusive(() =>
        tryWrite(key, () => storage.setItem(key, serializeEnvelope(version, data)))
      ),
    removeValue: (key) => mutex.runExclusive(() => tryWrite(key, () => storage.removeItem(key))),
  };
}
