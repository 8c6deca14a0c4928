import { ApiError } from '@arrivolt/core';

import { i18n } from '@/shared/i18n';

import { createDemoWaypoints } from '../../../../test/factories/demoTrip';
import { getPlanErrorMessage } from './planErrorMessage';

const WAYPOINTS = createDemoWaypoints(['Verona', 'Lazise', 'Garda']);

it.each([
  ['noRoute', 1, 'No road that your vehicle may use leads from Lazise to Garda.'],
  ['noRoadNearby', 0, 'Verona or Lazise is too far from a road. Choose a place closer to one.'],
  ['noRoadNearby', 1, 'Garda is too far from a road. Choose a place closer to one.'],
  [
    'routeTooLong',
    0,
    'The trip gets too long between Verona and Lazise. Split it into shorter parts.',
  ],
  ['timeout', undefined, 'The route service took too long to answer.'],
  ['networkError', undefined, 'The route service couldn’t be reached. Check your connection.'],
  ['rateLimited', undefined, 'Too many plans in a short time. Wait a minute and try again.'],
  ['upstreamError', undefined, 'The route service has a problem. Try again in a moment.'],
])('describes %s with legIndex %s', (code, legIndex, expectedMessage) => {
  const error = new ApiError(code, 'Message from the server', { legIndex });

  expect(getPlanErrorMessage(error, WAYPOINTS, i18n.getFixedT('en'))).toBe(expectedMessage);
});
