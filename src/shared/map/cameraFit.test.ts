import { fitCamera, getBounds } from './cameraFit';

const VERONA = { lat: 45.4384, lng: 10.9916 };
/** 256 × 256 points inside the padding. */
const AREA = { width: 344, height: 316 };

it('fits 1/256 of the equator into 256 points at zoom 8', () => {
  const camera = fitCamera({ north: 0, south: 0, west: 0, east: 1.40625 }, [], AREA);

  expect(camera.zoom).toBeCloseTo(8);
  expect(camera.center.lng).toBeCloseTo(0.703125);
});

it('zooms out by one level at 60° north, where the projection doubles a height', () => {
  const camera = fitCamera({ north: 60.703125, south: 59.296875, west: 0, east: 0 }, [], AREA);

  expect(camera.zoom).toBeCloseTo(7);
});

it('shows the surroundings of a single point', () => {
  expect(fitCamera(getBounds([VERONA]), [], AREA).zoom).toBe(10);
});

it('limits the zoom for points 20 m apart', () => {
  expect(fitCamera(getBounds([VERONA, { ...VERONA, lat: 45.4386 }]), [], AREA).zoom).toBe(16);
});

it('returns null when the sheet leaves too little of the map', () => {
  expect(fitCamera(getBounds([VERONA]), [], { width: 390, height: 60 })).toBeNull();
});

describe('with a gap in the toolbar', () => {
  /** 256 points high at zoom 8, and 182 wide. */
  const BOUNDS = { north: 0.703125, south: -0.703125, west: 0, east: 1 };
  const TOOLBAR_AREA = { width: 390, height: 286, toolbarWidths: { left: 60, right: 160 } };

  function getZoomWithTopPin(lng) {
    const pin = { kind: 'stop', coordinate: { lat: BOUNDS.north, lng } };
    return fitCamera(BOUNDS, [pin], TOOLBAR_AREA).zoom;
  }

  it('lets a pin rise between the controls', () => {
    expect(getZoomWithTopPin(0.5)).toBeCloseTo(8);
  });

  it('keeps a pin below the toolbar when a control would cover it', () => {
    expect(getZoomWithTopPin(1)).toBeCloseTo(7.82);
  });
});
