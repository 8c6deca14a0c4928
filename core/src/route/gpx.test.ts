import { XMLParser } from 'fast-xml-parser';

import { planRoadRoute } from '../../../test/factories/roadPlan';
import { createGpx, createGpxFileName } from './gpx';

async function createParsedGpx(name, positions = [0, 10]) {
  const xml = createGpx({ name, route: await planRoadRoute(positions) });
  return new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(xml).gpx;
}

describe('createGpx', () => {
  it('declares GPX 1.1', async () => {
    expect(await createParsedGpx('Lake day')).toMatchObject({
      version: '1.1',
      xmlns: 'http://www.topografix.com/GPX/1/1',
    });
  });

  it('lists the named waypoints in order', async () => {
    const { wpt } = await createParsedGpx('Lake day', [0, 20, 10]);

    expect(wpt.map((waypoint) => waypoint.name)).toEqual(['Km 0', 'Km 20', 'Km 10']);
  });

  it('writes the polyline as a track', async () => {
    const { trk } = await createParsedGpx('Lake day');

    expect(trk.trkseg.trkpt).toEqual([
      { lat: '45.000000', lon: '11.000000' },
      { lat: '45.089830', lon: '11.000000' },
    ]);
  });

  it('writes a small coordinate without an exponent', async () => {
    const { wpt } = await createParsedGpx('Meridian', [
      { km: 0, lng: 1e-7 },
      { km: 10, lng: 0 },
    ]);

    expect(wpt[0].lon).toBe('0.000000');
  });

  it.each(['Bar <Sole> & 湖', `L'"Oasi" &amp; ]]>`, 'Caffè 🛵'])(
    'preserves the name %s',
    async (name) => {
      const { trk, wpt } = await createParsedGpx(name, [0, { km: 10, label: name }]);

      expect([trk.name, wpt[1].name]).toEqual([name, name]);
    }
  );

  it('removes the characters that XML forbids', async () => {
    const name = 'La\u0000k\u001Be\uFFFF d\uD83Day';
    const route = await planRoadRoute([0, { km: 10, label: name }]);

    expect(createGpx({ name, route }).match(/<name>Lake day<\/name>/g)).toHaveLength(3);
  });
});

describe('createGpxFileName', () => {
  it.each([
    ['Lake day', 'Lake-day.gpx'],
    ['Bar <Sole> & 湖', 'Bar-Sole-湖.gpx'],
    ['Müller → Caffè', 'Müller-Caffè.gpx'],
    ['../../trips/a\\b:c?%20#d', 'trips-a-b-c-20-d.gpx'],
    ['.hidden', 'hidden.gpx'],
    [' ❤️ / ', 'route.gpx'],
  ])('converts %s to %s', (name, expected) => {
    expect(createGpxFileName(name)).toBe(expected);
  });

  it('truncates to 60 whole code points', () => {
    expect(createGpxFileName('𠮷'.repeat(100))).toBe(`${'𠮷'.repeat(60)}.gpx`);
  });
});
