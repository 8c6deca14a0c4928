import { createRoadApi, planRoadRoute } from '../../../test/factories/roadPlan';
import { createVehicle } from '../../../test/factories/vehicle';

function createSection(distanceKm, speedKmh, isFerry = false) {
  return { distanceM: distanceKm * 1000, durationS: (distanceKm / speedKmh) * 3600, isFerry };
}

async function estimateTenKilometersWh(sections, vehicleOverrides = {}) {
  const vehicle = createVehicle({
    consumptionWhKm: 60,
    highwayConsumptionWhKm: 100,
    topSpeedKmh: 200,
    ...vehicleOverrides,
  });
  const api = createRoadApi({ getLegOverrides: () => ({ sections }) });
  const route = await planRoadRoute([0, 10], { vehicle }, api);
  return route.legs[0].energyWh;
}

describe('fast roads', () => {
  it.each([
    [40, 600],
    [70, 600],
    [90, 800],
    [110, 1000],
    [130, 1200],
  ])('10 km at %d km/h use %d Wh', async (speedKmh, expectedWh) => {
    expect(await estimateTenKilometersWh([createSection(10, speedKmh)])).toBeCloseTo(expectedWh);
  });

  it('weights the sections by distance', async () => {
    const sections = [createSection(2, 30), createSection(8, 110)];

    expect(await estimateTenKilometersWh(sections)).toBeCloseTo(920);
  });

  it('limits the speed to topSpeedKmh', async () => {
    const energyWh = await estimateTenKilometersWh([createSection(10, 130)], { topSpeedKmh: 90 });

    expect(energyWh).toBeCloseTo(800);
  });

  it('ignores speed without highwayConsumptionWhKm', async () => {
    const sections = [createSection(10, 130)];

    expect(await estimateTenKilometersWh(sections, { highwayConsumptionWhKm: null })).toBe(600);
  });

  it('does not extrapolate a low highway figure below 10 Wh/km', async () => {
    const sections = [createSection(10, 150)];

    expect(await estimateTenKilometersWh(sections, { highwayConsumptionWhKm: 10 })).toBeCloseTo(
      100
    );
  });

  it('ignores a section of 0 m in 0 s', async () => {
    const sections = [createSection(0, 50), createSection(10, 50)];

    expect(await estimateTenKilometersWh(sections)).toBe(600);
  });
});

describe('ferries', () => {
  it('uses no energy on a ferry section', async () => {
    const sections = [createSection(4, 50), createSection(6, 20, true)];

    expect(await estimateTenKilometersWh(sections)).toBeCloseTo(240);
  });

  it('gains no energy from a ferry section that is rounded to more than its leg', async () => {
    expect(await estimateTenKilometersWh([createSection(10.001, 20, true)])).toBeCloseTo(0);
  });
});
