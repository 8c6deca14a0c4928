import { ApiError } from '@arrivolt/core';

import { i18n } from '@/shared/i18n';

import { createDemoWaypoints } from '../../../../test/factories/demoTrip';
import { getPlanErrorMessage } from './planErrorMessage';

const WAYPOINTS = createDemoWaypoints(['Verona', 'Lazise', 'Garda']);

it.each([
  ['noRoute', { legIndex: 1 }, 'No road that your vehicle may use leads from Lazise to Garda.'],
  [
    'noRoadNearby',
    { waypointIndex: 0 },
    'Verona is too far from a road. Choose a place closer to one.',
  ],
  [
    'noRoadNearby',
    { waypointIndex: 1 },
    'Lazise is too far from a road. Choose a place closer to one.',
  ],
  [
    'routeTooLong',
    { legIndex: 0 },
    'The trip gets too long between Verona and Lazise. Split it into shorter parts.',
  ],
  ['timeout', {}, 'The route service took too long to answer.'],
  ['networkError', {}, 'The route service couldn’t be reached. Check your connection.'],
  ['rateLimited', {}, 'Too many plans in a short time. Wait a minute and try again.'],
  ['upstreamError', {}, 'The route service has a problem. Try again in a moment.'],
])('describes %s with %j', (code, indexes, expectedMessage) => {
  const error = new ApiError(code, 'Message from the server', indexes);

  expect(getPlanErrorMessage(error, WAYPOINTS, i18n.getFixedT('en'))).toBe(expectedMessage);
});
