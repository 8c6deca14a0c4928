/** Returns the vehicle of acceptance checks 4 and 5: 1 kWh at 25 Wh/km, so 2.5 % a kilometre. */
export function createVehicle(overrides = {}) {
  return {
    id: 'vehicle-1',
    type: 'scooter',
    catalogModelId: null,
    name: 'Daily scooter',
    capacityKwh: 1,
    consumptionWhKm: 25,
    highwayConsumptionWhKm: null,
    topSpeedKmh: 45,
    massKg: 180,
    motorwayAllowed: false,
    chargerPowerKw: 3,
    connectors: ['household', 'type1', 'type2', 'type3a'],
    isActive: true,
    updatedAt: '2027-01-01T08:00:00.000Z',
    deleted: false,
    ...overrides,
  };
}
