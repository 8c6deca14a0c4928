import { z } from 'zod';

import { createMemoryStorage } from '../../../test/fakes/memoryStorage';
import { subscribeToStorageErrors } from './storageError';
import { createStoredValue } from './storedValue';
import { createVersionedStorage } from './versionedStorage';

function createStoredCount(storage, version = 1) {
  return createStoredValue({
    key: 'count',
    version,
    schema: z.number(),
    storage: createVersionedStorage(storage),
  });
}

it('reads a value that an earlier version wrote', async () => {
  const storage = createMemoryStorage();

  await createStoredCount(storage, 1).write(0);

  expect(await createStoredCount(storage, 2).read()).toBe(0);
});

it('reads null after remove', async () => {
  const count = createStoredCount(createMemoryStorage());
  await count.write(1);

  await count.remove();

  expect(await count.read()).toBeNull();
});

it('keeps the last value when an earlier write is slower', async () => {
  const storage = createMemoryStorage();
  const count = createStoredCount(storage);
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, text) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    storage.items.set(key, text);
  });

  const writes = Promise.all([count.write(1), count.write(2)]);
  await jest.advanceTimersByTimeAsync(100);
  await writes;

  expect(await count.read()).toBe(2);
});

describe('a failed read', () => {
  let count;

  beforeEach(async () => {
    const storage = createMemoryStorage();
    count = createStoredCount(storage);
    await count.write(1);
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  });

  it('returns null', async () => {
    expect(await count.read()).toBeNull();
  });

  it('leaves the value stored', async () => {
    await count.read();

    expect(await count.read()).toBe(1);
  });

  it('is reported to subscribers', async () => {
    const onError = jest.fn();
    subscribeToStorageErrors(onError);

    await count.read();

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'readFailed' }));
  });
});
