import { getSheetGeometry } from './sheetGeometry';

const MEASUREMENTS = {
  availableHeight: 744,
  handleHeight: 20,
  planBarHeight: 170,
  itineraryHeight: 100,
  chipsHeight: 50,
  optionsHeight: 360,
};

it('fits the collapsed sheet to its content', () => {
  expect(getSheetGeometry(MEASUREMENTS).collapsedHeight).toBe(340);
});

it('leaves part of the map visible above a long itinerary', () => {
  expect(getSheetGeometry({ ...MEASUREMENTS, itineraryHeight: 640 }).collapsedHeight).toBe(588);
});

it('hides what is below the screen or behind the fixed controls', () => {
  expect(getSheetGeometry(MEASUREMENTS).hiddenHeights).toEqual([580, 170]);
});

it.each([
  ['does not scroll when everything fits', {}, 0],
  ['keeps the origin in view when only one row overflows', { itineraryHeight: 205 }, 0],
  ['scrolls to the end under a long itinerary', { itineraryHeight: 640 }, 490],
  ['scrolls to the first option when the options overflow', { optionsHeight: 700 }, 100],
])('%s', (_title, overrides, expectedOffset) => {
  expect(getSheetGeometry({ ...MEASUREMENTS, ...overrides }).optionsOffset).toBe(expectedOffset);
});
