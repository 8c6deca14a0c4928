import { i18n } from '@/shared/i18n';

import { createRoadWaypoints } from '../../../../test/factories/straightRoad';
import { suggestTripName } from './tripName';

const t = i18n.getFixedT('en');

describe('suggestTripName', () => {
  it('names a one-way trip after its origin and its last stop', () => {
    expect(suggestTripName(createRoadWaypoints([0, 30, 20]), t)).toBe('Km 0 to Km 20');
  });

  it('names a round trip after its farthest stop', () => {
    expect(suggestTripName(createRoadWaypoints([0, 10, 30, 20, 0]), t)).toBe('Km 30 and back');
  });

  it('omits the origin when both labels exceed 60 characters together', () => {
    const waypoints = createRoadWaypoints([{ km: 0, label: 'a'.repeat(55) }, 20]);

    expect(suggestTripName(waypoints, t)).toBe('Km 20');
  });

  it('truncates a long destination without splitting a surrogate pair', () => {
    const waypoints = createRoadWaypoints([0, { km: 20, label: `${'a'.repeat(59)}🛵` }]);

    expect(suggestTripName(waypoints, t)).toBe('a'.repeat(59));
  });
});
