import { createRoadApi, planRoadRoute } from '../../../test/factories/roadPlan';
import { createVehicle } from '../../../test/factories/vehicle';
import { calibrateVehicle, getLoggableLegCount } from './calibration';

/** The plan expects 50 % after the first 20 km. */
async function logRide(overrides, api = createRoadApi()) {
  const route = await planRoadRoute([0, 20, 30], {}, api);
  return calibrateVehicle({
    vehicle: createVehicle(),
    plannedVehicle: createVehicle(),
    route,
    startChargePct: 100,
    legIndex: 0,
    ...overrides,
  });
}

describe('calibrateVehicle', () => {
  it('moves consumptionWhKm halfway to the measured value', async () => {
    expect(await logRide({ actualArrivalPct: 40 })).toEqual({
      status: 'calibrated',
      measuredConsumptionWhKm: 30,
      figures: { consumptionWhKm: 27.5, highwayConsumptionWhKm: null },
    });
  });

  it('scales highwayConsumptionWhKm by the same ratio', async () => {
    const vehicle = createVehicle({ highwayConsumptionWhKm: 40 });

    const { figures } = await logRide({ vehicle, actualArrivalPct: 40 });

    expect(figures.highwayConsumptionWhKm).toBe(44);
  });

  it('keeps highwayConsumptionWhKm in its valid range', async () => {
    const vehicle = createVehicle({ highwayConsumptionWhKm: 410 });

    const { figures } = await logRide({ vehicle, actualArrivalPct: 40 });

    expect(figures.highwayConsumptionWhKm).toBe(420);
  });

  it('counts every leg up to legIndex', async () => {
    const result = await logRide({ legIndex: 1, actualArrivalPct: 40 });

    expect(result.measuredConsumptionWhKm).toBe(20);
  });

  it('does not attribute the cold to the vehicle', async () => {
    const api = createRoadApi({ weather: { tempC: -5, windKmh: 0, windDirDeg: 0 } });

    const result = await logRide({ actualArrivalPct: 40 }, api);

    expect(result.measuredConsumptionWhKm).toBe(25);
  });

  it('does not attribute the climb to the vehicle', async () => {
    const api = createRoadApi({ getLegOverrides: () => ({ elevationsM: [0, 170] }) });

    const result = await logRide({ actualArrivalPct: 30 }, api);

    expect(result.measuredConsumptionWhKm).toBe(30.1);
  });

  it('solves a descent on which the energy floor applies', async () => {
    const api = createRoadApi({ getLegOverrides: () => ({ elevationsM: [4000, 0] }) });

    const result = await logRide({ actualArrivalPct: 88 }, api);

    expect(result.measuredConsumptionWhKm).toBe(30);
  });

  it('moves from the current figures when the vehicle changed after planning', async () => {
    const vehicle = createVehicle({ consumptionWhKm: 28 });

    const { figures } = await logRide({
      vehicle,
      plannedVehicle: createVehicle(),
      actualArrivalPct: 40,
    });

    expect(figures.consumptionWhKm).toBe(29);
  });

  it('uses a capacity that was corrected after planning', async () => {
    const vehicle = createVehicle({ capacityKwh: 2 });

    const result = await logRide({
      vehicle,
      plannedVehicle: createVehicle(),
      actualArrivalPct: 70,
    });

    expect(result.measuredConsumptionWhKm).toBe(30);
  });

  it('accepts a ride that used exactly 10 %', async () => {
    const api = createRoadApi({ getLegOverrides: () => ({ distanceM: 4000 }) });

    expect((await logRide({ actualArrivalPct: 90 }, api)).status).toBe('calibrated');
  });

  it.each([
    ['under 10 % was used', { actualArrivalPct: 91 }, 'usageTooLow'],
    ['the charge rose', { startChargePct: 50, actualArrivalPct: 70 }, 'usageTooLow'],
    ['the ride implies 7.5 Wh/km', { actualArrivalPct: 85 }, 'outOfRange'],
  ])('declines when %s', async (_, ride, reason) => {
    expect(await logRide(ride)).toEqual({ status: 'declined', reason });
  });

  it('declines when the ride implies 400 Wh/km', async () => {
    const api = createRoadApi({ getLegOverrides: () => ({ distanceM: 2000 }) });

    expect(await logRide({ actualArrivalPct: 20 }, api)).toEqual({
      status: 'declined',
      reason: 'outOfRange',
    });
  });

  it('throws for a leg after a charge', async () => {
    const route = await planRoadRoute([0, { km: 20, chargeTargetPct: 80 }, 30]);

    await expect(logRide({ route, legIndex: 1, actualArrivalPct: 40 })).rejects.toThrow(RangeError);
  });
});

describe('getLoggableLegCount', () => {
  it('counts all legs of a route without charging', async () => {
    expect(getLoggableLegCount(await planRoadRoute([0, 10, 20, 30]))).toBe(3);
  });

  it('stops at the first waypoint with a charge target', async () => {
    const route = await planRoadRoute([0, 10, { km: 20, chargeTargetPct: 80 }, 30]);

    expect(getLoggableLegCount(route)).toBe(2);
  });
});
