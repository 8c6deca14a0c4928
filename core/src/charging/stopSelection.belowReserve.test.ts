import { getChargerIds, planWithChargers } from '../../../test/factories/roadPlan';
import { createRoadCharger, createRoadChargers } from '../../../test/factories/straightRoad';

describe('without a charger before the reserve point', () => {
  it('reports notFound and stays flagged', async () => {
    expect(await planWithChargers([0, 50], [])).toMatchObject({
      status: 'unreachable',
      chargingStatus: 'notFound',
    });
  });

  it('ignores a charger more than 2 km from the route', async () => {
    const route = await planWithChargers([0, 40], [createRoadCharger(25, { offsetKm: 2.1 })]);

    expect(route.chargingStatus).toBe('notFound');
  });

  it('keeps the stops found so far', async () => {
    const route = await planWithChargers([0, 100], createRoadChargers(30));

    expect([route.chargingStatus, getChargerIds(route)]).toEqual(['notFound', ['node-30']]);
  });

  it('does not stop twice at one site', async () => {
    const chargers = [createRoadCharger(30), createRoadCharger(30.14, { offsetKm: 0.04 })];

    expect(getChargerIds(await planWithChargers([0, 100], chargers))).toEqual(['node-30']);
  });

  it('takes the first charger above 0 % if the route is otherwise unreachable', async () => {
    const route = await planWithChargers([0, 50], createRoadChargers(38, 36));

    expect([route.status, route.chargingStatus, getChargerIds(route)]).toEqual([
      'belowReserve',
      'added',
      ['node-36'],
    ]);
  });

  it('counts the detour when deciding which charger is first', async () => {
    const chargers = [createRoadCharger(0, { offsetKm: 1.8 }), createRoadCharger(1)];

    const route = await planWithChargers([0, 20], chargers, { startChargePct: 10 });

    expect(getChargerIds(route)).toEqual(['node-1']);
  });

  it('takes no charger below the reserve if the destination is reachable', async () => {
    const route = await planWithChargers([0, 39], createRoadChargers(36));

    expect([route.chargingStatus, getChargerIds(route)]).toEqual(['notFound', []]);
  });

  it('takes no charger that is reached with 0 %', async () => {
    expect(getChargerIds(await planWithChargers([0, 50], createRoadChargers(40)))).toEqual([]);
  });
});

describe('with startChargePct at or below reservePct', () => {
  it.each([15, 14])('takes the first charger from %d %%', async (startChargePct) => {
    const route = await planWithChargers([0, 5], createRoadChargers(3, 1), { startChargePct });

    expect([route.chargingStatus, getChargerIds(route)]).toEqual(['added', ['node-1']]);
  });

  it('takes a first charger that lies past the first stop', async () => {
    const route = await planWithChargers([0, 1, 5], createRoadChargers(2), { startChargePct: 15 });

    expect([route.chargingStatus, getChargerIds(route)]).toEqual(['added', ['node-2']]);
  });

  it('takes the first charger as well as one after a charge target', async () => {
    const positions = [0, { km: 5, chargeTargetPct: 100 }, 50];

    const route = await planWithChargers(positions, createRoadChargers(1, 35), {
      startChargePct: 15,
    });

    expect(getChargerIds(route)).toEqual(['node-1', 'node-35']);
  });

  it('takes no charger that is reached with less charge than the destination', async () => {
    const chargers = [createRoadCharger(0.5, { offsetKm: 1 })];

    const route = await planWithChargers([0, 2], chargers, { startChargePct: 15 });

    expect(getChargerIds(route)).toEqual([]);
  });

  it('takes no second charger below the reserve', async () => {
    const route = await planWithChargers([0, 32], createRoadChargers(1, 29), {
      startChargePct: 15,
    });

    expect([route.chargingStatus, getChargerIds(route)]).toEqual(['notFound', ['node-1']]);
  });
});
