import { vehicleSchema } from '@arrivolt/core';

import { createVehicle } from '../../../test/factories/vehicle';
import { createMemoryStorage } from '../../../test/fakes/memoryStorage';
import { createStorageEntries } from '../../../test/support/storageEntries';
import { createRecordCollection } from './recordCollection';
import { subscribeToStorageErrors } from './storageError';
import { createVersionedStorage } from './versionedStorage';

const NOW = '2027-03-01T12:00:00.000Z';

const onError = jest.fn();
subscribeToStorageErrors(onError);
beforeEach(() => onError.mockClear());

function createSeededStorage() {
  const vehicles = [createVehicle({ id: 'a' }), createVehicle({ id: 'b' })];
  return createMemoryStorage(createStorageEntries({ vehicles }));
}

async function loadCollection(storage, now = NOW) {
  const collection = createRecordCollection({
    name: 'vehicles',
    version: 1,
    schema: vehicleSchema,
    storage: createVersionedStorage(storage),
    getNowMs: () => Date.parse(now),
  });
  await collection.load();
  return collection;
}

function listIds(collection) {
  return collection.store.getState().records.map(({ id }) => id);
}

function serializeEntry(version, overrides) {
  const record = createVehicle({ id: 'c', ...overrides });
  return JSON.stringify({ version, data: { record, syncStatus: 'synced' } });
}

describe('an edit', () => {
  it('is stamped and queued in one write', async () => {
    const storage = createMemoryStorage();
    const collection = await loadCollection(storage);

    await collection.saveRecord(createVehicle({ id: 'a' }));

    expect(JSON.parse(storage.items.get('vehicles/a'))).toEqual({
      version: 1,
      data: { record: createVehicle({ id: 'a', updatedAt: NOW }), syncStatus: 'queued' },
    });
  });

  it('is stamped 1 ms after the previous version when the clock is behind', async () => {
    const collection = await loadCollection(createSeededStorage(), '2020-01-01T00:00:00.000Z');

    await collection.saveRecord(createVehicle({ id: 'a', name: 'Renamed' }));

    expect(collection.getRecord('a').updatedAt).toBe('2027-01-01T08:00:00.001Z');
  });

  it('throws when the record fails the schema', async () => {
    const collection = await loadCollection(createMemoryStorage());

    expect(() => collection.saveRecord(createVehicle({ capacityKwh: 0 }))).toThrow('capacityKwh');
  });
});

it('replaces a deleted record with a tombstone that keeps no other field', async () => {
  const storage = createSeededStorage();
  const collection = await loadCollection(storage);

  await collection.deleteRecord('a');

  const { record } = JSON.parse(storage.items.get('vehicles/a')).data;
  expect(record).toEqual({ id: 'a', updatedAt: NOW, deleted: true });
});

it('omits a deleted record from the list', async () => {
  const collection = await loadCollection(createSeededStorage());

  await collection.deleteRecord('a');

  expect(listIds(collection)).toEqual(['b']);
});

it('keeps the identity of a record when only its sync status changes', async () => {
  const collection = await loadCollection(createSeededStorage());
  const record = collection.getRecord('a');

  await collection.putEntries([{ record: { ...record }, syncStatus: 'synced' }]);

  expect(collection.getRecord('a')).toBe(record);
});

describe.each([
  ['truncated JSON', '{"version":1,"data":{"rec'],
  ['an invalid field', serializeEntry(1, { capacityKwh: 'large' })],
  ['a newer version', serializeEntry(2)],
])('a stored record with %s', (_description, text) => {
  function createCorruptStorage() {
    const storage = createSeededStorage();
    storage.items.set('vehicles/c', text);
    return storage;
  }

  it('leaves the other records readable', async () => {
    expect(listIds(await loadCollection(createCorruptStorage()))).toEqual(['a', 'b']);
  });

  it('survives under a backup key when its id is saved again', async () => {
    const storage = createCorruptStorage();
    const collection = await loadCollection(storage);

    await collection.saveRecord(createVehicle({ id: 'c' }));

    expect(storage.items.get('unreadable/vehicles/c')).toBe(text);
  });

  it('stays under its key when the backup fails', async () => {
    const storage = createCorruptStorage();
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

    await loadCollection(storage);

    expect(storage.items.get('vehicles/c')).toBe(text);
  });

  it('is reported on the first load only', async () => {
    const storage = createCorruptStorage();

    await loadCollection(storage);
    await loadCollection(storage);

    expect(onError.mock.calls.map(([error]) => error.kind)).toEqual(['unreadableValue']);
  });
});

describe('a failed write', () => {
  async function failToSaveRecord() {
    const storage = createSeededStorage();
    const collection = await loadCollection(storage);
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    const isSaved = await collection.saveRecord(createVehicle({ id: 'c' }));
    return { storage, collection, isSaved };
  }

  it('is reported to the caller', async () => {
    const { isSaved } = await failToSaveRecord();

    expect(isSaved).toBe(false);
  });

  it('is reported to subscribers', async () => {
    await failToSaveRecord();

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'writeFailed' }));
  });

  it('loses no other stored record', async () => {
    const { storage } = await failToSaveRecord();

    expect(listIds(await loadCollection(storage))).toEqual(['a', 'b']);
  });

  it('is retried with the next write', async () => {
    const { storage, collection } = await failToSaveRecord();

    await collection.saveRecord(createVehicle({ id: 'd' }));

    expect(listIds(await loadCollection(storage))).toEqual(['a', 'b', 'c', 'd']);
  });
});
