import { createDailyScooter, planResults } from '../../../../test/factories/demoTrip';
import { createRoadApi } from '../../../../test/factories/roadPlan';
import { loadTripStores, planDraft } from '../../../../test/support/draftState';
import { setChargeTarget, setReservePct, setStartChargePct } from './draftBattery';
import { getResults } from './draftStore';

function getChargingStop(routeIndex = 0) {
  return getResults().routes[routeIndex].waypoints.find((waypoint) => waypoint.kind === 'charge');
}

describe('with results that arrive at 62.5 % and 9.9 %', () => {
  beforeEach(async () => loadTripStores({ results: await planResults() }));

  it('recalculates the arrivals for a new start charge', () => {
    setStartChargePct(95);

    expect(getResults().routes[0].legs).toMatchObject([{ arrivalPct: 72.5 }, { arrivalPct: 19.9 }]);
  });

  it('recalculates the status for a new reserve', () => {
    setReservePct(9);

    expect(getResults().routes[0].status).toBe('ok');
  });

  it("applies a target at the rider's stop to every route", () => {
    setChargeTarget('waypoint-1', 100);

    expect(getResults().routes.map((route) => route.legs[0].dwellS)).toEqual([4500, 4500, 4500]);
  });

  it('restores the arrival when the target is removed', () => {
    setChargeTarget('waypoint-1', 100);

    setChargeTarget('waypoint-1', null);

    expect(getResults().routes[0].legs[1].arrivalPct).toBe(9.9);
  });

  it('applies a start charge that changed while the plan was in flight', async () => {
    const planning = planDraft();

    setStartChargePct(95);
    await planning;

    expect(getResults().routes[0].legs[0].arrivalPct).toBe(72.5);
  });
});

describe('with a target of 33 % at a charging stop', () => {
  beforeEach(async () => {
    await loadTripStores({ results: await planResults({ autoCharge: true }) });
    setChargeTarget(getChargingStop().id, 33);
  });

  it('recalculates the arrival', () => {
    expect(getResults().routes[0].legs[2].arrivalPct).toBe(15.7);
  });

  it('keeps the target in a new plan', async () => {
    await planDraft();

    expect(getChargingStop().chargeTargetPct).toBe(33);
  });

  it('raises the target when a new plan needs more to keep the reserve', async () => {
    await planDraft(createDailyScooter({ consumptionWhKm: 52 }));

    expect(getChargingStop().chargeTargetPct).toBe(34);
  });
});

it('leaves the same charging stop of another route at 80 %', async () => {
  const results = await planResults({ autoCharge: true });
  const routes = [results.routes[0], { ...results.routes[0], index: 1 }];
  await loadTripStores({ results: { ...results, routes } });

  setChargeTarget(getChargingStop().id, 33);

  expect(getChargingStop(1).chargeTargetPct).toBe(80);
});

it.each([
  [86, 'notNeeded'],
  [84, 'notFound'],
])('after notFound at 85 %%, a start charge of %i gives %s', async (startChargePct, expected) => {
  const results = await planResults({ autoCharge: true, reservePct: 50, api: createRoadApi() });
  await loadTripStores({ results });

  setStartChargePct(startChargePct);

  expect(getResults().routes[0].chargingStatus).toBe(expected);
});
