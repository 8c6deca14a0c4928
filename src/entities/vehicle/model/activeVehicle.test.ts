import { createVehicle } from '../../../../test/factories/vehicle';
import { selectActiveVehicle, selectNextVehicle } from './activeVehicle';

const EARLIER = '2027-01-01T08:00:00Z';
const LATER = '2027-01-01T08:00:00.500Z';

describe('selectActiveVehicle', () => {
  it('prefers isActive to a newer updatedAt', () => {
    const vehicles = [
      createVehicle({ id: 'a', isActive: false, updatedAt: LATER }),
      createVehicle({ id: 'b', isActive: true, updatedAt: EARLIER }),
    ];

    expect(selectActiveVehicle(vehicles).id).toBe('b');
  });

  it.each([true, false])('returns the newest vehicle when every isActive is %s', (isActive) => {
    const vehicles = [
      createVehicle({ id: 'a', isActive, updatedAt: EARLIER }),
      createVehicle({ id: 'b', isActive, updatedAt: LATER }),
    ];

    expect(selectActiveVehicle(vehicles).id).toBe('b');
  });

  it('returns the lowest id on a tie', () => {
    const vehicles = [createVehicle({ id: 'b' }), createVehicle({ id: 'a' })];

    expect(selectActiveVehicle(vehicles).id).toBe('a');
  });

  it('returns null without vehicles', () => {
    expect(selectActiveVehicle([])).toBeNull();
  });
});

describe('selectNextVehicle', () => {
  it.each([
    ['a', 'b'],
    ['b', 'c'],
    ['c', 'a'],
  ])('follows %s with %s', (id, expectedId) => {
    const vehicles = ['a', 'b', 'c'].map((vehicleId) => createVehicle({ id: vehicleId }));

    expect(selectNextVehicle(vehicles, id).id).toBe(expectedId);
  });

  it('returns null for the only vehicle', () => {
    expect(selectNextVehicle([createVehicle({ id: 'a' })], 'a')).toBeNull();
  });
});
