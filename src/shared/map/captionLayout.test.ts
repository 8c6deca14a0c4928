import { getMarkerCaptions, positionCaptions } from './captionLayout';

const VIEWPORT = { width: 390, getScreenPoint: ({ lat, lng }) => ({ x: lng, y: lat }) };

function createMarker(x, overrides = {}) {
  return { id: `marker-${x}`, kind: 'charge', coordinate: { lat: 0, lng: x }, ...overrides };
}

function getCaptionSides(markers) {
  return positionCaptions(getMarkerCaptions(markers), markers, VIEWPORT).map(({ side }) => side);
}

const LAZISE = createMarker(200, { caption: 'Lazise' });

it('puts a caption on the right of its marker', () => {
  expect(getCaptionSides([LAZISE])).toEqual(['right']);
});

it('moves a caption away from the right edge', () => {
  expect(getCaptionSides([createMarker(370, { caption: 'Lazise' })])).toEqual(['left']);
});

it('moves a caption away from another marker', () => {
  expect(getCaptionSides([LAZISE, createMarker(240)])).toEqual(['left']);
});

it('omits a caption without a free side', () => {
  expect(getCaptionSides([LAZISE, createMarker(160), createMarker(240)])).toEqual([]);
});

it('omits a caption that the left edge would clip', () => {
  expect(getCaptionSides([createMarker(30, { caption: 'Lazise' }), createMarker(70)])).toEqual([]);
});

it('truncates a long caption', () => {
  const [{ text }] = getMarkerCaptions([createMarker(0, { caption: '湖'.repeat(30) })]);

  expect(text).toBe('湖湖湖湖湖湖湖湖湖湖…');
});
