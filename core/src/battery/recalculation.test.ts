import { createBatterySettings, planRoadRoute } from '../../../test/factories/roadPlan';
import { createVehicle } from '../../../test/factories/vehicle';
import { applyChargeTarget, recalculateRoute } from './recalculation';

const ROUND_TRIP = [0, { km: 20, chargeTargetPct: 80 }, 0];

describe('recalculateRoute', () => {
  it('updates the arrivals and the dwell for a new start charge', async () => {
    const route = await planRoadRoute(ROUND_TRIP);

    const { legs } = recalculateRoute(route, createBatterySettings({ startChargePct: 75 }));

    expect(legs).toMatchObject([
      { arrivalPct: 25, dwellS: 660 },
      { arrivalPct: 30, dwellS: 0 },
    ]);
  });

  it('equals a new plan with the same settings', async () => {
    const overrides = { startChargePct: 75, reservePct: 20 };
    const route = await planRoadRoute(ROUND_TRIP);

    const recalculatedRoute = recalculateRoute(route, createBatterySettings(overrides));

    expect(recalculatedRoute).toEqual(await planRoadRoute(ROUND_TRIP, overrides));
  });

  it.each([
    [65, 15, 'ok'],
    [65, 16, 'belowReserve'],
    [50, 15, 'belowReserve'],
    [50, 0, 'ok'],
    [49, 0, 'unreachable'],
  ])(
    'gives 20 km from %d %% with reserve %d %% the status %s',
    async (startChargePct, reservePct, status) => {
      const route = await planRoadRoute([0, 20]);
      const settings = createBatterySettings({ startChargePct, reservePct });

      expect(recalculateRoute(route, settings).status).toBe(status);
    }
  );

  it('keeps plannedStatus when it causes a breach', async () => {
    const route = await planRoadRoute([0, 20]);

    const recalculatedRoute = recalculateRoute(
      route,
      createBatterySettings({ startChargePct: 60 })
    );

    expect(recalculatedRoute).toMatchObject({ status: 'belowReserve', plannedStatus: 'ok' });
  });

  it('stays unreachable when a charge follows an empty battery', async () => {
    const route = await planRoadRoute(ROUND_TRIP);

    const { status } = recalculateRoute(route, createBatterySettings({ startChargePct: 40 }));

    expect(status).toBe('unreachable');
  });

  it('counts dwell from 0 % when arrivalPct is negative', async () => {
    const route = await planRoadRoute(ROUND_TRIP);

    const { legs } = recalculateRoute(route, createBatterySettings({ startChargePct: 40 }));

    expect(legs[0].dwellS).toBe(960);
  });
});

describe('applyChargeTarget', () => {
  async function applyTargetAtFirstStop(targetPct, settings = createBatterySettings()) {
    return applyChargeTarget(await planRoadRoute(ROUND_TRIP), 'waypoint-1', targetPct, settings);
  }

  it('starts the next leg from the target', async () => {
    expect((await applyTargetAtFirstStop(100)).legs[1].arrivalPct).toBe(50);
  });

  it('stores the target on the waypoint', async () => {
    expect((await applyTargetAtFirstStop(100)).waypoints[1].chargeTargetPct).toBe(100);
  });

  it.each([
    [3, 360],
    [0.5, 2160],
  ])('charges from 50 %% to 80 %% at %d kW in %d s', async (chargerPowerKw, expectedS) => {
    const settings = createBatterySettings({ vehicle: createVehicle({ chargerPowerKw }) });

    expect((await applyTargetAtFirstStop(80, settings)).legs[0].dwellS).toBe(expectedS);
  });

  it.each([40, null])(
    'adds no charge and no time for target %p after arriving with 50 %%',
    async (targetPct) => {
      expect((await applyTargetAtFirstStop(targetPct)).legs).toMatchObject([
        { dwellS: 0 },
        { arrivalPct: 0 },
      ]);
    }
  );

  it('changes nothing for a waypoint of another route', async () => {
    const route = await planRoadRoute(ROUND_TRIP);

    expect(applyChargeTarget(route, 'other', 100, createBatterySettings())).toEqual(route);
  });
});
