import { createRoutePath } from '@arrivolt/core';
import { sortBy } from 'es-toolkit/array/sortBy';

import { planRoadRoute } from '../../../../test/factories/roadPlan';
import { createSelectedLines } from './routeLines';

it('stacks an earlier unreachable segment above later, better ones', async () => {
  const path = createRoutePath(await planRoadRoute([0, 30]));

  const lines = createSelectedLines(path, [
    { status: 'unreachable', startM: 0, endM: 10_000 },
    { status: 'belowReserve', startM: 10_000, endM: 20_000 },
    { status: 'ok', startM: 20_000, endM: 30_000 },
  ]);

  expect(sortBy(lines, ['zIndex']).map(({ color }) => color)).toEqual([
    'surface',
    'primary',
    'warningGraphic',
    'dangerGraphic',
  ]);
});
