import { i18n } from '@/shared/i18n';

import { getStopNumber, getWaypointLabel } from './waypointLabel';

it('gives an unnamed charger a translated label', () => {
  expect(getWaypointLabel({ label: '' }, i18n.getFixedT('de'))).toBe('Ladestation');
});

it('numbers a stop without counting the origin or charging stops', () => {
  const waypoints = ['origin', 'stop', 'charge', 'stop'].map((kind) => ({ kind }));

  expect(getStopNumber(waypoints, 3)).toBe(2);
});
