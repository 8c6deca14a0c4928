import { estimateLegEnergyWh } from './legEnergy';

const vehicle = { consumptionWhKm: 25, massKg: 180 };
const flatLeg = { distanceM: 10_000, climbM: 0, descentM: 0, tempC: null, headwindKmh: null };

describe('estimateLegEnergyWh', () => {
  it('returns consumption × distance on a flat leg without weather', () => {
    expect(estimateLegEnergyWh(vehicle, flatLeg)).toBe(250);
  });

  it.each([
    [30, 250],
    [15, 250],
    [5, 275],
    [0, 287.5],
    [-15, 325],
    [-40, 325],
  ])('at tempC %d returns %d Wh', (tempC, expectedWh) => {
    expect(estimateLegEnergyWh(vehicle, { ...flatLeg, tempC })).toBeCloseTo(expectedWh);
  });

  it.each([
    [10, 275],
    [20, 300],
    [60, 300],
    [-4, 240],
    [-60, 225],
  ])('at headwindKmh %d returns %d Wh', (headwindKmh, expectedWh) => {
    expect(estimateLegEnergyWh(vehicle, { ...flatLeg, headwindKmh })).toBeCloseTo(expectedWh);
  });

  it('adds the potential energy of the climb at 85 % efficiency', () => {
    expect(estimateLegEnergyWh(vehicle, { ...flatLeg, climbM: 170 })).toBeCloseTo(348.1);
  });

  it('recovers 30 % of the potential energy of the descent', () => {
    expect(estimateLegEnergyWh(vehicle, { ...flatLeg, descentM: 200 })).toBeCloseTo(220.57);
  });

  it('applies the weather factors to the flat energy only', () => {
    const leg = { ...flatLeg, climbM: 170, tempC: 5, headwindKmh: 10 };

    expect(estimateLegEnergyWh(vehicle, leg)).toBeCloseTo(400.6);
  });

  it('never returns less than 0.2 × the flat energy, weather included', () => {
    expect(estimateLegEnergyWh(vehicle, { ...flatLeg, descentM: 2000, tempC: 5 })).toBeCloseTo(55);
  });
});
