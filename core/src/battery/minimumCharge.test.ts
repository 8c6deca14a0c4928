import fc from 'fast-check';

import { createBatterySettings, planRoadRoute } from '../../../test/factories/roadPlan';
import { createVehicle } from '../../../test/factories/vehicle';
import { findMinimumChargeTargetPct, findMinimumStartChargePct } from './minimumCharge';
import { applyChargeTarget, recalculateRoute } from './recalculation';

const settings = createBatterySettings();

describe('findMinimumStartChargePct', () => {
  it('rounds up to a whole percentage', async () => {
    expect(findMinimumStartChargePct(await planRoadRoute([0, 30.1]), settings)).toBe(91);
  });

  it('only has to reach a stop whose target covers the rest', async () => {
    const route = await planRoadRoute([0, { km: 10, chargeTargetPct: 100 }, 40]);

    expect(findMinimumStartChargePct(route, settings)).toBe(40);
  });

  it('is never below the lowest start charge of 5 %', async () => {
    const route = await planRoadRoute([0, 0.4]);

    expect(findMinimumStartChargePct(route, createBatterySettings({ reservePct: 0 }))).toBe(5);
  });

  it('returns null when 100 % is not enough', async () => {
    expect(findMinimumStartChargePct(await planRoadRoute([0, 36]), settings)).toBeNull();
  });

  it('gives ok while one point less does not, for any route', () => {
    const legArbitrary = fc.record({
      energyWh: fc.integer({ min: 0, max: 30_000 }).map((value) => value / 100),
      chargeTargetPct: fc.option(fc.integer({ min: 1, max: 100 }), { freq: 2 }),
    });
    const legsArbitrary = fc.array(legArbitrary, { minLength: 1, maxLength: 15 });

    const property = fc.property(
      legsArbitrary,
      fc.integer({ min: 5, max: 50 }),
      (legs, reservePct) => {
        const getStatus = (startChargePct) =>
          recalculateRoute({ legs }, createBatterySettings({ startChargePct, reservePct })).status;

        const minimumPct = findMinimumStartChargePct(
          { legs },
          createBatterySettings({ reservePct })
        );

        fc.pre(minimumPct !== null);
        expect(getStatus(minimumPct)).toBe('ok');
        expect(getStatus(minimumPct - 1)).not.toBe('ok');
      }
    );
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('findMinimumChargeTargetPct', () => {
  async function findTargetAtFirstStop(positions) {
    return findMinimumChargeTargetPct(await planRoadRoute(positions), 'waypoint-1', settings);
  }

  it('keeps the reserve until the destination, past stops without charging', async () => {
    expect(await findTargetAtFirstStop([0, { km: 30, chargeTargetPct: 80 }, 35, 40])).toBe(40);
  });

  it('keeps the reserve only until the next charge', async () => {
    const positions = [0, { km: 30, chargeTargetPct: 80 }, { km: 44, chargeTargetPct: 80 }, 70];

    expect(await findTargetAtFirstStop(positions)).toBe(50);
  });

  it('covers what a low target at the next charge does not', async () => {
    const positions = [0, { km: 30, chargeTargetPct: 80 }, { km: 34, chargeTargetPct: 20 }, 50];

    expect(await findTargetAtFirstStop(positions)).toBe(65);
  });

  it('ignores an existing breach after the next charge', async () => {
    const positions = [0, { km: 30, chargeTargetPct: 80 }, { km: 44, chargeTargetPct: 80 }, 90];

    expect(await findTargetAtFirstStop(positions)).toBe(50);
  });

  it('exceeds 80 % when the next leg needs it', async () => {
    expect(await findTargetAtFirstStop([0, { km: 30, chargeTargetPct: 80 }, 60])).toBe(90);
  });

  it('returns null when 100 % is not enough', async () => {
    expect(await findTargetAtFirstStop([0, 30, 70])).toBeNull();
  });

  it('returns null at the destination', async () => {
    expect(await findTargetAtFirstStop([0, 30])).toBeNull();
  });

  it('shortens the dwell from 26.5 % with 5 kWh at 1.5 kW from 107 min to 13 min', async () => {
    const vehicle = createVehicle({ capacityKwh: 5, consumptionWhKm: 50, chargerPowerKw: 1.5 });
    const slowSettings = createBatterySettings({ vehicle });
    const route = await planRoadRoute([0, { km: 73.5, chargeTargetPct: 80 }, 90.8], slowSettings);

    const targetPct = findMinimumChargeTargetPct(route, 'waypoint-1', slowSettings);
    const shortenedRoute = applyChargeTarget(route, 'waypoint-1', targetPct, slowSettings);

    expect([route.legs[0], shortenedRoute.legs[0]]).toMatchObject([
      { arrivalPct: 26.5, chargeTargetPct: 80, dwellS: 6420 },
      { arrivalPct: 26.5, chargeTargetPct: 33, dwellS: 780 },
    ]);
  });
});
