import { encodePolyline } from '@arrivolt/core';

import { startStubServer } from '../../../../test/support/stubServer';
import { createOverpassProvider } from '.';

const STRAIGHT_POLYLINE = encodePolyline([60, 60.05, 60.1].map((lat) => ({ lat, lng: 10 })));

async function fetchChargers(reply, polyline = STRAIGHT_POLYLINE) {
  const { url, requests } = await startStubServer(reply);
  const chargers = await createOverpassProvider(url).fetchChargers({ polyline, withinM: 2000 });
  return { chargers, query: new URLSearchParams(requests[0].body).get('data') };
}

function createReply(...elements) {
  return { body: { elements } };
}

it('searches nodes, ways and relations around the simplified route', async () => {
  const { query } = await fetchChargers(createReply());

  expect(query).toContain(
    'nwr.stations(around:2000,60.00000,10.00000,60.10000,10.00000);out center;'
  );
});

it('pads the bounding box by the radius, which spans twice the longitude at 60° north', async () => {
  const { query } = await fetchChargers(createReply());

  const bounds = query.match(/"charging_station"\]\((.+?)\)/)[1].split(',');
  expect(bounds.map((degrees) => Number(degrees).toFixed(3))).toEqual([
    '59.982',
    '9.964',
    '60.118',
    '10.036',
  ]);
});

it('returns a station that is mapped as a node', async () => {
  const tags = { name: 'Porto', 'socket:type2': '2' };

  const { chargers } = await fetchChargers(
    createReply({ type: 'node', id: 7, lat: 60, lon: 10, tags })
  );

  expect(chargers).toEqual([
    { id: 'node-7', label: 'Porto', lat: 60, lng: 10, connectors: ['type2'] },
  ]);
});

it.each(['way', 'relation'])(
  'returns a station that is mapped as a %s at its centre',
  async (type) => {
    const area = { type, id: 7, center: { lat: 60, lon: 10 }, tags: {} };

    const { chargers } = await fetchChargers(createReply(area));

    expect(chargers).toEqual([{ id: `${type}-7`, label: '', lat: 60, lng: 10, connectors: [] }]);
  }
);

it.each([
  [
    'that a rider cannot use',
    { type: 'node', id: 1, lat: 60, lon: 10, tags: { access: 'private' } },
  ],
  ['that has no position', { type: 'relation', id: 1, tags: {} }],
])('omits only the station %s', async (_, element) => {
  const publicStation = { type: 'node', id: 2, lat: 60, lon: 10, tags: {} };

  const { chargers } = await fetchChargers(createReply(element, publicStation));

  expect(chargers.map((charger) => charger.id)).toEqual(['node-2']);
});

it.each([
  [{ elements: [], remark: 'runtime error: Query timed out in "query"' }, 'upstreamTimeout'],
  [{ elements: [], remark: 'runtime error: Query run out of memory' }, 'upstreamError'],
  ['<html><strong>Error</strong>: duplicate_query</html>', 'upstreamError'],
])('does not read HTTP 200 with %j as no chargers', async (body, code) => {
  await expect(fetchChargers({ status: 200, body })).rejects.toMatchObject({ code });
});

it('accepts a long zigzag line without overflowing the stack', async () => {
  const zigzag = Array.from({ length: 20_000 }, (_, index) => ({
    lat: 40 + index * 0.00005,
    lng: 10 + (index % 2) * 0.001,
  }));

  const { chargers } = await fetchChargers(createReply(), encodePolyline(zigzag));

  expect(chargers).toEqual([]);
});

it('rejects a polyline whose coordinates are out of range', async () => {
  const result = fetchChargers(createReply(), encodePolyline([{ lat: 494.49, lng: 86.73 }]));

  await expect(result).rejects.toMatchObject({ code: 'invalidRequest' });
});
