import { i18n } from '@/shared/i18n';

import { createDemoWaypoints, getDemoPlace } from '../../../../test/factories/demoTrip';
import { createWaypointMarkers } from './waypointMarkers';

function createMarkers(places) {
  return createWaypointMarkers(createDemoWaypoints(places), i18n.t);
}

it('does not count a charging stop in the pin numbers', () => {
  const markers = createMarkers([
    'Verona',
    'Lazise',
    { ...getDemoPlace('Garda'), kind: 'charge' },
    'Arco',
  ]);

  expect(markers.map(({ pinText }) => pinText)).toEqual([undefined, '1', undefined, '2']);
});

it('gives a return stop a pin but no second caption', () => {
  const markers = createMarkers(['Verona', 'Lazise', 'Verona']);

  expect(markers[2]).toMatchObject({ pinText: '2', caption: undefined });
});

it('gives two visits of one place a shared pin', () => {
  const markers = createMarkers(['Verona', 'Lazise', 'Garda', 'Lazise']);

  expect(markers.map(({ pinText }) => pinText)).toEqual([undefined, '1·3', '2']);
});
