import fc from 'fast-check';

import {
  createRoadApi,
  getChargerIds,
  planRoadRoute,
  planWithChargers,
} from '../../../test/factories/roadPlan';
import { createRoadCharger } from '../../../test/factories/straightRoad';
import { getDistanceM } from '../geometry/distance';
import { getPrefixSums } from '../math/prefixSums';
import { CONNECTORS } from '../schemas/charger';
import { routeOptionSchema } from '../schemas/routeOption';

const settingsArbitrary = fc.record({
  startChargePct: fc.integer({ min: 5, max: 100 }),
  reservePct: fc.integer({ min: 0, max: 50 }),
});

describe('any planned route', () => {
  const tripArbitrary = fc.record({
    positions: fc.uniqueArray(
      fc.record({
        km: fc.integer({ min: 0, max: 60 }),
        chargeTargetPct: fc.option(fc.integer({ min: 1, max: 100 }), { freq: 2 }),
      }),
      { minLength: 2, maxLength: 5, selector: (position) => position.km }
    ),
    chargers: fc.uniqueArray(
      fc.record({
        km: fc.integer({ min: 0, max: 60 }),
        offsetKm: fc.integer({ min: -20, max: 20 }).map((value) => value / 10),
        connectors: fc.subarray([...CONNECTORS], { maxLength: 2 }),
      }),
      { maxLength: 30, size: 'max', selector: (charger) => charger.km }
    ),
    weather: fc.record({
      tempC: fc.integer({ min: -10, max: 30 }),
      windKmh: fc.integer({ min: 0, max: 30 }),
      windDirDeg: fc.integer({ min: 0, max: 360 }),
    }),
    detourM: fc.integer({ min: 0, max: 3000 }),
    settings: settingsArbitrary,
  });

  function createRouteProperty(predicate) {
    return fc.asyncProperty(
      tripArbitrary,
      async ({ positions, chargers, weather, detourM, settings }) => {
        const api = createRoadApi({
          chargers: chargers.map(({ km, ...overrides }) => createRoadCharger(km, overrides)),
          weather,
          getLegOverrides: (start, end) => ({ distanceM: getDistanceM(start, end) + detourM }),
        });
        predicate(await planRoadRoute(positions, { ...settings, autoCharge: true }, api), settings);
      }
    );
  }

  it('is ok exactly when every arrival is at or above the reserve', async () => {
    const property = createRouteProperty((route, { reservePct }) => {
      expect(route.status === 'ok').toBe(route.legs.every((leg) => leg.arrivalPct >= reservePct));
    });
    await fc.assert(property, { seed: 1 });
  });

  it('has no negative dwell', async () => {
    const property = createRouteProperty((route) => {
      expect(Math.min(...route.legs.map((leg) => leg.dwellS))).toBeGreaterThanOrEqual(0);
    });
    await fc.assert(property, { seed: 2 });
  });

  it('has unique waypoint ids', async () => {
    const property = createRouteProperty(({ waypoints }) => {
      expect(new Set(waypoints.map((waypoint) => waypoint.id)).size).toBe(waypoints.length);
    });
    await fc.assert(property, { seed: 3 });
  });

  it('survives JSON and the schema unchanged', async () => {
    const property = createRouteProperty((route) => {
      expect(routeOptionSchema.parse(JSON.parse(JSON.stringify(route)))).toEqual(route);
    });
    await fc.assert(property, { seed: 4 });
  });
});

describe('with confirmed chargers on the route itself', () => {
  const PCT_PER_KM = 2.5;

  function keepsReserve(stopsKm, destinationKm, { startChargePct, reservePct }) {
    let batteryPct = startChargePct;
    let previousKm = 0;
    for (const km of [...stopsKm, destinationKm]) {
      batteryPct -= (km - previousKm) * PCT_PER_KM;
      if (batteryPct < reservePct) return false;
      batteryPct = Math.max(batteryPct, 80);
      previousKm = km;
    }
    return true;
  }

  /** Tries every subset of at most five chargers. Returns Infinity if none keeps the reserve. */
  function searchMinimumStopCount(chargersKm, destinationKm, settings) {
    const subsets = chargersKm
      .filter((km) => km < destinationKm)
      .sort((first, second) => first - second)
      .reduce((sets, km) => sets.flatMap((set) => [set, [...set, km]]), [[]]);
    const solutions = subsets.filter(
      (stopsKm) => stopsKm.length <= 5 && keepsReserve(stopsKm, destinationKm, settings)
    );
    return Math.min(...solutions.map((stopsKm) => stopsKm.length));
  }

  it('the stop count equals the minimum of an exhaustive search', async () => {
    const gapsArbitrary = fc.array(fc.integer({ min: 1, max: 20 }), { maxLength: 11, size: 'max' });
    const stopsArbitrary = fc.uniqueArray(fc.integer({ min: 1, max: 120 }), {
      minLength: 1,
      maxLength: 3,
    });
    const stopCounts = new Set();

    const property = fc.asyncProperty(
      gapsArbitrary,
      stopsArbitrary,
      settingsArbitrary,
      async (gapsKm, stopsKm, settings) => {
        const positions = [0, ...stopsKm].sort((first, second) => first - second);
        const chargersKm = getPrefixSums(gapsKm);
        const chargers = chargersKm.map((km) => createRoadCharger(km));

        const route = await planWithChargers(positions, chargers, settings);

        const stopCount = route.status === 'ok' ? getChargerIds(route).length : Infinity;
        stopCounts.add(stopCount);
        expect(stopCount).toBe(searchMinimumStopCount(chargersKm, positions.at(-1), settings));
      }
    );
    await fc.assert(property, { seed: 5, numRuns: 400 });

    // Guards against generated trips that are all trivial or all unsolvable.
    expect(stopCounts).toEqual(new Set([0, 1, 2, 3, 4, 5, Infinity]));
  });
});
