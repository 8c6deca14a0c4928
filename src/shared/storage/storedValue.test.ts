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

it('reports a failed read and leaves the value stored', async () => {
  const storage = createMemoryStorage();
  const count = createStoredCount(storage);
  await count.write(1);
  const onError = jest.fn();
  subscribeToStorageErrors(onError);
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));

  const values = [await count.read(), await count.read()];

  expect(values).toEqual([null, 1]);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'readFailed' }));
});
