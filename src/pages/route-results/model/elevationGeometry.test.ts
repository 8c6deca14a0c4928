import { getElevationArea } from './elevationGeometry';

/** Makes x the kilometre and y the percentage of the plot's height. */
const scale = { getX: (distanceM) => distanceM / 1000, getY: (pct) => pct };

function createProfile(elevationsM) {
  return elevationsM.map((elevationM, index) => ({ distanceM: index * 1000, elevationM }));
}

describe('getElevationArea', () => {
  it('closes the area at the bottom of the plot', () => {
    const { pathData } = getElevationArea(createProfile([100, 1100, 600]), scale);

    expect(pathData).toBe('M0.0 98.0L0.0 8.0L1.0 76.0L2.0 42.0L2.0 98.0');
  });

  it('returns the highest point as the peak', () => {
    const { peak } = getElevationArea(createProfile([100, 1100, 600]), scale);

    expect(peak).toEqual({ x: 1, y: 76, elevationM: 1100 });
  });

  it('keeps a 25 m hill low', () => {
    expect(getElevationArea(createProfile([100, 125, 100]), scale).peak.y).toBeCloseTo(14.8);
  });

  it('draws a flat route below sea level at the base height', () => {
    expect(getElevationArea(createProfile([-4, -4]), scale).peak.y).toBe(8);
  });
});
