import { getChargerIds, planWithChargers } from '../../../test/factories/roadPlan';
import { createRoadCharger } from '../../../test/factories/straightRoad';
import { createVehicle } from '../../../test/factories/vehicle';

function planWithHouseholdPlug(distanceKm, connectorsByKm) {
  const chargers = Object.entries(connectorsByKm).map(([km, connectors]) =>
    createRoadCharger(Number(km), { connectors })
  );
  const vehicle = createVehicle({ connectors: ['household'] });
  return planWithChargers([0, distanceKm], chargers, { vehicle });
}

describe('connectors', () => {
  it('skips a DC-only charger', async () => {
    const route = await planWithHouseholdPlug(50, { 25: ['type2', 'household'], 33: ['ccs'] });

    expect(getChargerIds(route)).toEqual(['node-25']);
  });

  it('prefers two confirmed chargers to one with unknown connectors', async () => {
    const route = await planWithHouseholdPlug(55, { 20: ['household'], 33: [], 40: ['household'] });

    expect(getChargerIds(route)).toEqual(['node-20', 'node-40']);
  });

  it('uses a charger with unknown connectors when confirmed ones do not suffice', async () => {
    const route = await planWithHouseholdPlug(50, { 10: ['household'], 30: [] });

    expect(route.waypoints[1]).toMatchObject({ chargerId: 'node-30', connectors: [] });
  });

  it('prefers unknown connectors to a confirmed charger below the reserve', async () => {
    const route = await planWithHouseholdPlug(50, { 30: [], 36: ['household'] });

    expect(getChargerIds(route)).toEqual(['node-30']);
  });
});

describe('connectorMismatch', () => {
  it('names the connectors that would help', async () => {
    const route = await planWithHouseholdPlug(50, { 28: ['ccs'], 30: ['type2'], 45: ['type1'] });

    expect(route).toMatchObject({
      status: 'unreachable',
      chargingStatus: 'connectorMismatch',
      nearbyConnectors: ['type2', 'ccs'],
    });
  });

  it('keeps the compatible stops before the gap', async () => {
    const route = await planWithHouseholdPlug(75, { 30: ['household'], 55: ['type2'] });

    expect([route.chargingStatus, getChargerIds(route)]).toEqual([
      'connectorMismatch',
      ['node-30'],
    ]);
  });

  it('is reported when the only compatible charger is reached below the reserve', async () => {
    const route = await planWithHouseholdPlug(50, { 30: ['type2'], 36: ['household'] });

    expect([route.chargingStatus, getChargerIds(route)]).toEqual([
      'connectorMismatch',
      ['node-36'],
    ]);
  });

  it('is not reported when the incompatible chargers are of no use', async () => {
    const route = await planWithHouseholdPlug(50, { 2: ['type2'], 45: ['type2'] });

    expect(route).toMatchObject({ chargingStatus: 'notFound', nearbyConnectors: [] });
  });
});
