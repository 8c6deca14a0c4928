import { omitCoveredMarkers } from './coveredMarkers';

const VIEWPORT = { width: 390, getScreenPoint: ({ lat, lng }) => ({ x: lng, y: lat }) };

/** `yByKind` maps the kind of each marker to its y on the screen. */
function getVisibleKinds(yByKind) {
  const markers = Object.entries(yByKind).map(([kind, y]) => ({
    kind,
    coordinate: { lat: y, lng: 0 },
  }));
  return omitCoveredMarkers(markers, VIEWPORT).map(({ kind }) => kind);
}

it('omits the reserve marker under the empty marker', () => {
  expect(getVisibleKinds({ reserve: 100, empty: 110 })).toEqual(['empty']);
});

it('omits the reserve marker behind the head of a pin', () => {
  expect(getVisibleKinds({ reserve: 80, stop: 100 })).toEqual(['stop']);
});

it('keeps the reserve marker below the tip of a pin', () => {
  expect(getVisibleKinds({ reserve: 105, stop: 100 })).toEqual(['reserve', 'stop']);
});

it('keeps the reserve marker under the cursor', () => {
  expect(getVisibleKinds({ reserve: 100, cursor: 100 })).toEqual(['reserve', 'cursor']);
});

it('keeps the empty marker beside a charging stop', () => {
  expect(getVisibleKinds({ empty: 100, charge: 105 })).toEqual(['empty', 'charge']);
});
