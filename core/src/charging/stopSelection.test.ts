import { getChargerIds, planWithChargers } from '../../../test/factories/roadPlan';
import { createRoadCharger, createRoadChargers } from '../../../test/factories/straightRoad';

describe('stop selection', () => {
  it('adds no stop to a route that keeps the reserve', async () => {
    const route = await planWithChargers([0, 34], createRoadChargers(20));

    expect([route.chargingStatus, getChargerIds(route)]).toEqual(['notNeeded', []]);
  });

  it('inserts a charging waypoint with a target of 80 %', async () => {
    const route = await planWithChargers([0, 50], createRoadChargers(30));

    expect(route).toMatchObject({
      status: 'ok',
      chargingStatus: 'added',
      waypoints: [
        { order: 0, kind: 'origin' },
        {
          order: 1,
          kind: 'charge',
          label: 'Charger at km 30',
          chargeTargetPct: 80,
          connectors: ['household'],
        },
        { order: 2, kind: 'stop' },
      ],
    });
  });

  it('takes the farthest charger that is reached at or above the reserve', async () => {
    const route = await planWithChargers([0, 50], createRoadChargers(35, 20, 34, 30));

    expect(getChargerIds(route)).toEqual(['node-34']);
  });

  it.each([
    [0.4, 'node-30'],
    [0.6, 'node-28'],
  ])(
    'subtracts 4 × an offset of %d km from the progress, and takes %s',
    async (offsetKm, expectedId) => {
      const route = await planWithChargers(
        [0, 50],
        [createRoadCharger(28), createRoadCharger(30, { offsetKm })]
      );

      expect(getChargerIds(route)).toEqual([expectedId]);
    }
  );

  it('counts 2 × the offset before a charger', async () => {
    const route = await planWithChargers(
      [0, 50],
      [createRoadCharger(25), createRoadCharger(33, { offsetKm: 0.6 })]
    );

    expect(getChargerIds(route)).toEqual(['node-25']);
  });

  it('counts 2 × the offset after a charger', async () => {
    const route = await planWithChargers(
      [0, 55],
      [createRoadCharger(30, { offsetKm: 1 }), createRoadCharger(45)]
    );

    expect(getChargerIds(route)).toEqual(['node-30', 'node-45']);
  });

  it('uses a charger on an earlier leg', async () => {
    const route = await planWithChargers([0, 25, 45], createRoadChargers(22));

    expect(route.waypoints.map((waypoint) => waypoint.kind)).toEqual([
      'origin',
      'charge',
      'stop',
      'stop',
    ]);
  });

  it('uses a charger at the position of a stop', async () => {
    const route = await planWithChargers([0, 30, 50], createRoadChargers(30));

    expect([route.status, getChargerIds(route)]).toEqual(['ok', ['node-30']]);
  });

  it('never stops where the battery is at 80 % or more', async () => {
    expect(getChargerIds(await planWithChargers([0, 50], createRoadChargers(4, 8)))).toEqual([]);
  });

  it('gives each visit to the same charger its own waypoint id', async () => {
    const route = await planWithChargers([0, 37, 0], createRoadChargers(25));

    expect(route.waypoints.map((waypoint) => waypoint.id)).toEqual([
      'waypoint-0',
      'charge-0-node-25',
      'waypoint-1',
      'charge-1-node-25',
      'waypoint-2',
    ]);
  });

  it.each([
    [155, 'added'],
    [180, 'stopLimitExceeded'],
  ])('uses five stops for %d km and reports %s', async (distanceKm, chargingStatus) => {
    const route = await planWithChargers(
      [0, distanceKm],
      createRoadChargers(30, 55, 80, 105, 130, 154)
    );

    expect([route.chargingStatus, getChargerIds(route).length]).toEqual([chargingStatus, 5]);
  });
});

describe('charge targets of the rider', () => {
  it('make a charging stop unnecessary', async () => {
    const route = await planWithChargers(
      [0, { km: 30, chargeTargetPct: 100 }, 60],
      createRoadChargers(33)
    );

    expect(route.chargingStatus).toBe('notNeeded');
  });

  it('extend the range to the next charger', async () => {
    const route = await planWithChargers(
      [0, { km: 30, chargeTargetPct: 100 }, 85],
      createRoadChargers(33, 62)
    );

    expect(getChargerIds(route)).toEqual(['node-62']);
  });

  it('rule out an earlier stop that would add nothing', async () => {
    const route = await planWithChargers(
      [0, { km: 30, chargeTargetPct: 100 }, 85],
      createRoadChargers(20)
    );

    expect(getChargerIds(route)).toEqual([]);
  });

  it('allow a stop after a breach that no charger can prevent', async () => {
    const route = await planWithChargers(
      [0, { km: 36, chargeTargetPct: 100 }, 74],
      createRoadChargers(60)
    );

    expect([route.chargingStatus, getChargerIds(route)]).toEqual(['notFound', ['node-60']]);
  });
});

describe('excluded chargers', () => {
  it('exclude every station of the same site', async () => {
    const chargers = createRoadChargers(29.7, 29.95, 30, 30.05);

    const route = await planWithChargers([0, 50], chargers, { excludedChargerIds: ['node-30.05'] });

    expect(getChargerIds(route)).toEqual(['node-29.7']);
  });

  it('give notFound when no other charger remains', async () => {
    const route = await planWithChargers([0, 50], createRoadChargers(30), {
      excludedChargerIds: ['node-30'],
    });

    expect(route.chargingStatus).toBe('notFound');
  });
});
