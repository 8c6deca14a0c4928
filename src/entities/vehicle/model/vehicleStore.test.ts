import AsyncStorage from '@react-native-async-storage/async-storage';

import { createVehicle } from '../../../../test/factories/vehicle';
import { createStorageEntries } from '../../../../test/support/storageEntries';
import {
  activateVehicle,
  createVehicleId,
  deleteVehicle,
  getActiveVehicle,
  loadVehicles,
  saveVehicle,
  vehicleCollection,
} from './vehicleStore';

async function loadGarage(isActiveById) {
  const vehicles = Object.entries(isActiveById).map(([id, isActive]) =>
    createVehicle({ id, isActive })
  );
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(createStorageEntries({ vehicles }));
  await loadVehicles();
}

describe('saveVehicle', () => {
  it('activates the first vehicle', async () => {
    await loadGarage({});

    await saveVehicle(createVehicle({ id: 'a', isActive: false }));

    expect(getActiveVehicle()).toMatchObject({ id: 'a', isActive: true });
  });

  it.each([
    ['adds a vehicle', { a: true }],
    ['edits an inactive vehicle', { a: true, b: false }],
    ['edits one of two flagged vehicles', { a: true, b: true }],
    ['edits a vehicle while none is flagged', { a: false, b: false }],
  ])('keeps the active vehicle when it %s', async (_title, isActiveById) => {
    await loadGarage(isActiveById);

    await saveVehicle(createVehicle({ id: 'b' }));

    expect(getActiveVehicle().id).toBe('a');
  });

  it('keeps creation order after an edit', async () => {
    await loadGarage({});
    for (const name of ['Zero', 'NIU', 'Vespa', 'Askoll']) {
      await saveVehicle(createVehicle({ id: createVehicleId(), name }));
      jest.advanceTimersByTime(1000);
    }

    await saveVehicle({ ...getActiveVehicle(), name: 'Renamed' });

    const names = vehicleCollection.store.getState().records.map((vehicle) => vehicle.name);
    expect(names).toEqual(['Renamed', 'NIU', 'Vespa', 'Askoll']);
  });
});

describe('activateVehicle', () => {
  it('leaves one vehicle flagged', async () => {
    await loadGarage({ a: true, b: true, c: false });

    activateVehicle('c');

    const flags = vehicleCollection.store.getState().records.map((vehicle) => vehicle.isActive);
    expect(flags).toEqual([false, false, true]);
  });

  it('ignores an unknown id', async () => {
    await loadGarage({ a: false, b: true });

    activateVehicle('deleted');

    expect(getActiveVehicle()).toMatchObject({ id: 'b', isActive: true });
  });
});

describe('deleteVehicle', () => {
  it('activates the next vehicle when it deletes the active one', async () => {
    await loadGarage({ a: false, b: true, c: false });

    await deleteVehicle('b');

    expect(getActiveVehicle().id).toBe('c');
  });

  it('keeps the active vehicle when it deletes another', async () => {
    await loadGarage({ a: true, b: false, c: false });

    await deleteVehicle('b');

    expect(getActiveVehicle().id).toBe('a');
  });
});
