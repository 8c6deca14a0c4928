import { mergeRecentMatches, prependRecentPlace } from './placeLists';

const SALO = { label: 'Salò', lat: 45.6, lng: 10.52 };
const GARDA = { label: 'Garda', lat: 45.58, lng: 10.71 };

describe('prependRecentPlace', () => {
  it('moves a place that is already in the list to the front', () => {
    expect(prependRecentPlace([SALO, GARDA], { ...GARDA })).toEqual([GARDA, SALO]);
  });

  it('keeps a place of the same name at another position', () => {
    expect(prependRecentPlace([GARDA], { ...GARDA, lat: 57.3 })).toHaveLength(2);
  });

  it('drops the oldest of 10 places', () => {
    const places = [...'abcdefghij'].map((label) => ({ ...SALO, label }));

    expect(prependRecentPlace(places, GARDA).at(-1).label).toBe('i');
  });
});

describe('mergeRecentMatches', () => {
  it('puts a recent match first, ignoring case and accents', () => {
    expect(mergeRecentMatches([GARDA], [SALO], 'SALO')).toEqual([SALO, GARDA]);
  });

  it('omits a recent place that does not match', () => {
    expect(mergeRecentMatches([GARDA], [SALO], 'garda')).toEqual([GARDA]);
  });

  it('lists a recent result once', () => {
    expect(mergeRecentMatches([{ ...GARDA }], [GARDA], 'garda')).toEqual([GARDA]);
  });
});
