import {
  createDemoWaypoints,
  getDemoPlace,
  planResults,
  TEN_STOP_TOUR,
} from '../../../../test/factories/demoTrip';
import { loadTripStores } from '../../../../test/support/draftState';
import { getDraft, getResults } from './draftStore';
import { addStop, moveStop, removeStop, replaceStop, setOrigin } from './draftWaypoints';

const ROUND_TRIP = createDemoWaypoints(['Verona', 'Lazise', 'Verona']);

describe.each([
  ['adding a stop', () => addStop(getDemoPlace('Verona'))],
  ['replacing a stop', () => replaceStop('waypoint-2', getDemoPlace('Lazise'))],
  ['setting the origin', () => setOrigin(getDemoPlace('Lazise'))],
  ['removing a stop', () => removeStop('waypoint-1')],
  ['moving a stop', () => moveStop(1, 0)],
])('when %s would repeat a waypoint', (_title, changeWaypoints) => {
  beforeEach(() => loadTripStores({ waypoints: ROUND_TRIP }));

  it('returns repeatedWaypoint', () => {
    expect(changeWaypoints()).toBe('repeatedWaypoint');
  });

  it('leaves the waypoints unchanged', () => {
    changeWaypoints();

    expect([getDraft().origin, ...getDraft().stops]).toEqual(ROUND_TRIP);
  });
});

it('returns tooManyStops for an 11th stop', async () => {
  await loadTripStores({ waypoints: createDemoWaypoints(TEN_STOP_TOUR) });

  expect(addStop(getDemoPlace('Verona'))).toBe('tooManyStops');
});

it('renumbers the stops after a move', async () => {
  await loadTripStores();

  moveStop(1, 0);

  expect(getDraft().stops).toMatchObject([
    { label: 'Riva del Garda', order: 1 },
    { label: 'Lazise', order: 2 },
  ]);
});

it('gives a stop that copies the origin its own id and kind', async () => {
  await loadTripStores();

  addStop(getDraft().origin);

  expect(getDraft().stops[2]).toMatchObject({
    id: expect.not.stringMatching('waypoint-0'),
    kind: 'stop',
  });
});

it('clears the results after a move', async () => {
  await loadTripStores({ results: await planResults() });

  moveStop(1, 0);

  expect(getResults()).toBeNull();
});

it.each([
  ['a stop is dropped at its own index', () => moveStop(1, 1)],
  ['a stop is added', () => addStop(getDemoPlace('Arco'))],
  ['a stop is removed', () => removeStop('waypoint-1')],
])('keeps the results when %s', async (_title, changeWaypoints) => {
  await loadTripStores({ results: await planResults() });

  changeWaypoints();

  expect(getResults().routes).toHaveLength(3);
});
