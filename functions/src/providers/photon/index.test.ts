import { startStubServer } from '../../../../test/support/stubServer';
import { createPhotonProvider } from '.';

async function startPhoton(featureProperties = []) {
  const features = featureProperties.map((properties) => ({
    geometry: { type: 'Point', coordinates: [10.99, 45.44] },
    properties,
  }));
  const { url, requests } = await startStubServer({ body: { features } });
  return { provider: createPhotonProvider(url), requests };
}

async function searchPlaces(featureProperties) {
  const { provider } = await startPhoton(featureProperties);
  return provider.searchPlaces({ query: 'arena', language: 'en' });
}

describe('searchPlaces', () => {
  it('sends the query as text, with the location bias', async () => {
    const { provider, requests } = await startPhoton();
    const locationBias = { lat: 45.4384, lng: 10.9916 };

    await provider.searchPlaces({ query: 'B&B #1 + 湖?limit=50', language: 'en', locationBias });

    expect(requests[0].query).toEqual({
      q: 'B&B #1 + 湖?limit=50',
      limit: '10',
      lat: '45.43840',
      lon: '10.99160',
    });
  });

  it('sends the language as a header, because Photon rejects an unknown lang', async () => {
    const { provider, requests } = await startPhoton();

    await provider.searchPlaces({ query: 'Roma', language: 'zh-Hans' });

    expect(requests[0].headers['accept-language']).toBe('zh-Hans');
    expect(requests[0].query).not.toHaveProperty('lang');
  });

  it('reads the coordinates in GeoJSON order', async () => {
    expect(await searchPlaces([{ name: 'Arena' }])).toEqual([
      { label: 'Arena', lat: 45.44, lng: 10.99 },
    ]);
  });

  it.each([
    [
      { name: 'Arena', street: 'Piazza Bra', housenumber: '1', city: 'Verona' },
      'Arena',
      'Piazza Bra 1, Verona',
    ],
    [
      { street: 'Via Roma', housenumber: '10', city: 'Verona', countrycode: 'IT' },
      'Via Roma 10',
      'Verona',
    ],
    [
      { street: 'Rue Haute', housenumber: '10', city: 'Metz', countrycode: 'FR' },
      '10 Rue Haute',
      'Metz',
    ],
    [
      { name: 'Lazise', county: 'Verona', state: 'Veneto', country: 'Italia' },
      'Lazise',
      'Verona, Veneto, Italia',
    ],
    [{ name: 'Berlin', city: 'Berlin', state: 'Berlin', country: 'Germany' }, 'Berlin', 'Germany'],
  ])('labels %j as "%s" above "%s"', async (properties, label, secondaryLabel) => {
    expect(await searchPlaces([properties])).toMatchObject([{ label, secondaryLabel }]);
  });

  it('drops a result whose two labels repeat an earlier one', async () => {
    const states = ['Île-de-France', 'Île-de-France', 'Texas'];

    const places = await searchPlaces(states.map((state) => ({ name: 'Paris', state })));

    expect(places.map((place) => place.secondaryLabel)).toEqual(['Île-de-France', 'Texas']);
  });

  it('drops a result that has no text', async () => {
    expect(await searchPlaces([{ osm_id: 1 }])).toEqual([]);
  });

  it('shortens a label to the 200 characters of the contract', async () => {
    const [place] = await searchPlaces([{ name: 'a'.repeat(255) }]);

    expect(place.label).toHaveLength(200);
  });
});

describe('fetchNearestPlace', () => {
  const request = { lat: 45.4384, lng: 10.9916, language: 'it' };

  it('sends the position to /reverse', async () => {
    const { provider, requests } = await startPhoton();

    await provider.fetchNearestPlace(request);

    expect(requests[0]).toMatchObject({
      path: '/reverse',
      query: { lat: '45.43840', lon: '10.99160' },
    });
  });

  it('returns the place that Photon finds', async () => {
    const { provider } = await startPhoton([{ name: 'Arena' }]);

    expect(await provider.fetchNearestPlace(request)).toMatchObject({ label: 'Arena' });
  });

  it('returns null when nothing is nearby', async () => {
    const { provider } = await startPhoton([]);

    expect(await provider.fetchNearestPlace(request)).toBeNull();
  });
});
