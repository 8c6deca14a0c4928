import { findCatalogModel } from '@/entities/vehicle';

import { applyCatalogModel, NEW_VEHICLE_VALUES } from './vehicleFormValues';

const MOPED = findCatalogModel('niu-nqi-sport');
const MOTORCYCLE = findCatalogModel('zero-sr-f-zf14-4');

it('keeps a name that the rider typed', () => {
  expect(applyCatalogModel({ ...NEW_VEHICLE_VALUES, name: 'Sparky' }, MOPED).name).toBe('Sparky');
});

it('allows motorways for a model that is fast enough', () => {
  expect(applyCatalogModel(NEW_VEHICLE_VALUES, MOTORCYCLE).motorwayAllowed).toBe(true);
});

it('replaces every value of the previous model', () => {
  const previousValues = applyCatalogModel(NEW_VEHICLE_VALUES, MOTORCYCLE);

  expect(applyCatalogModel(previousValues, MOPED)).toEqual({
    type: 'scooter',
    catalogModelId: 'niu-nqi-sport',
    name: 'NIU NQi Sport',
    capacityKwh: 1.53,
    consumptionWhKm: 30,
    highwayConsumptionWhKm: '',
    topSpeedKmh: 45,
    massKg: 175,
    motorwayAllowed: false,
    chargerPowerKw: 0.26,
    connectors: ['household'],
  });
});
