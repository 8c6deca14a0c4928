import { deviceStorage } from './deviceStorage';
import type { StorageFormat } from './envelope';
import type { VersionedStorage } from './versionedStorage';

interface StoredValueOptions<Value, Input> extends StorageFormat<Value, Input> {
  key: string;
  storage?: VersionedStorage;
}

export interface StoredValue<Value, Input = Value> {
  /** Resolves to null when the value is absent or unreadable. */
  read: () => Promise<Value | null>;
  /** Resolves to false after reporting a failure, like `remove`. */
  write: (value: Input) => Promise<boolean>;
  remove: () => Promise<boolean>;
}

export function createStoredValue<Value, Input>({
  key,
  storage = deviceStorage,
  ...format
}: StoredValueOptions<Value, Input>): StoredValue<Value, Input> {
  return {
    read: () => storage.readValue(key, format),
    write: (value) => storage.writeValue(key, format.version, value),
    remove: () => storage.removeValue(key),
  };
}
