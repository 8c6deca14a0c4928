type StorageErrorKind = 'readFailed' | 'writeFailed' | 'unreadableValue';

/** Names the key but never its value, so it is safe in a crash report. */
export class StorageError extends Error {
  readonly kind: StorageErrorKind;

  constructor(kind: StorageErrorKind, key: string, cause?: unknown) {
    super(`${kind} for storage key ${key}`, { cause });
    this.name = 'StorageError';
    this.kind = kind;
  }
}

type StorageErrorListener = (error: StorageError) => void;

const listeners = new Set<StorageErrorListener>();

/** Returns the function that unsubscribes `listener`. */
export function subscribeToStorageErrors(listener: StorageErrorListener): () => void {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

export function reportStorageError(error: StorageError): void {
  for (const listener of listeners) listener(error);
}
