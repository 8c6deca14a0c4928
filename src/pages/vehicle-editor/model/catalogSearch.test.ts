import { searchCatalog } from './catalogSearch';

function searchIds(query, typeFilter = 'all') {
  return searchCatalog(query, typeFilter).flatMap(({ models }) => models.map((model) => model.id));
}

it.each([
  ['seat mo', ['seat-mo-125']],
  ['SEAT MÓ', ['seat-mo-125']],
  ['  nqi   sport ', ['niu-nqi-sport']],
  ['cargo niu', ['niu-nqi-cargo']],
  ['ＢＭＷ\u3000ＣＥ０４', ['bmw-ce-04']],
  ['neo’s', ['yamaha-neos']],
  ['canam', ['can-am-origin', 'can-am-pulse']],
  ['sr-f', ['zero-sr-f-zf14-4', 'zero-sr-f-zf17-3']],
  ['tesla', []],
  ['特斯拉', []],
])('answers "%s" with %j', (query, expectedIds) => {
  expect(searchIds(query)).toEqual(expectedIds);
});

it('returns every model for a blank query', () => {
  expect(searchIds(' ')).toHaveLength(62);
});

it('combines the query with the type filter', () => {
  expect(searchIds('honda', 'motorcycle')).toEqual(['honda-wn7']);
});

it('groups the matches by maker', () => {
  const groups = searchCatalog('livewire', 'all');

  expect(groups.map(({ maker, models }) => [maker, models.length])).toEqual([
    ['Harley-Davidson', 1],
    ['LiveWire', 3],
  ]);
});
