import { getSheetHeights } from './sheetHeights';

function getOverviewHeights({ statuses = ['ok', 'ok'], ...measurements } = {}) {
  return getSheetHeights(
    { mode: 'overview', results: { routes: statuses.map((status) => ({ status })) } },
    {
      availableHeight: 745,
      contentHeight: 460,
      actionBarHeight: 100,
      fontScale: 1,
      ...measurements,
    }
  );
}

it('makes room for the warning of any route', () => {
  expect(getOverviewHeights({ statuses: ['ok', 'unreachable'] }).collapsedHeight).toBe(572);
});

it('leaves 140 points of map on a small phone', () => {
  expect(getOverviewHeights({ availableHeight: 496 }).collapsedHeight).toBe(356);
});

it('expands to the height of handle, content and action bar', () => {
  expect(getOverviewHeights().expandedHeight).toBe(582);
});

it("leaves 36 points for the map's logo above long content", () => {
  expect(getOverviewHeights({ contentHeight: 900 }).expandedHeight).toBe(709);
});

it('keeps the two heights distinct for short content', () => {
  expect(getOverviewHeights({ contentHeight: 0 })).toEqual({
    collapsedHeight: 504,
    expandedHeight: 508,
  });
});
