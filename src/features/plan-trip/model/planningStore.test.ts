import { ApiError } from '@arrivolt/core';

import { addStop, getResults, moveStop, setAutoCharge, startNewTrip } from '@/entities/trip';
import { saveVehicle } from '@/entities/vehicle';
import { queryClient } from '@/shared/api';

import { fakeProviders } from '../../../../dev/fakes';
import { createDailyScooter, createTrip, getDemoPlace } from '../../../../test/factories/demoTrip';
import { createFakeApi } from '../../../../test/fakes/fakeApi';
import { loadTripStores, planDraft } from '../../../../test/support/draftState';
import { cancelPlanning, runPlanning, usePlanningStore } from './planningStore';
import { openSavedTrip } from './savedTripOpening';

async function startPlan({ fetchRoutes = fakeProviders.fetchRoutes, faults, elapsedMs = 0 } = {}) {
  const dependencies = {
    api: createFakeApi({ fetchRoutes }, faults),
    crashReporter: { reportError: jest.fn() },
  };
  runPlanning(dependencies);
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return dependencies;
}

/** Answers after 5 s, even if the request is aborted. */
async function fetchRoutesLate(request) {
  await new Promise((resolve) => setTimeout(resolve, 5000));
  return fakeProviders.fetchRoutes(request);
}

beforeEach(async () => {
  queryClient.clear();
  await loadTripStores({ trips: [createTrip()] });
  await saveVehicle(createDailyScooter());
});

it('does not replace a newer plan with a late response', async () => {
  await startPlan({ fetchRoutes: fetchRoutesLate });
  addStop(getDemoPlace('Arco'));

  await startPlan({ elapsedMs: 6000 });

  expect(getResults().routes[0].waypoints.at(-1).label).toBe('Arco');
});

it('completes a plan that restarts an identical one', async () => {
  await startPlan({ fetchRoutes: fetchRoutesLate });

  await startPlan();

  expect(getResults().routes).toHaveLength(3);
});

it.each([
  ['Cancel', cancelPlanning],
  ['a reorder', () => moveStop(1, 0)],
  ['a new trip', () => startNewTrip({ reservePct: 15, avoidMotorways: false })],
  ['opening a saved trip', () => openSavedTrip('trip-1')],
])('discards a response that arrives after %s', async (_title, interruptPlan) => {
  await startPlan({ fetchRoutes: fetchRoutesLate });

  await interruptPlan();
  await jest.advanceTimersByTimeAsync(6000);

  expect(getResults()).toBeNull();
  expect(usePlanningStore.getState()).toEqual({ status: 'idle' });
});

it('keeps the earlier results after an error', async () => {
  await planDraft();

  await startPlan({ faults: { fetchRoutes: { errorCode: 'noRoute', legIndex: 0 } } });

  expect(usePlanningStore.getState().error.code).toBe('noRoute');
  expect(getResults().routes).toHaveLength(3);
});

it('reuses the routes of an identical request', async () => {
  await startPlan();

  const { api } = await startPlan();

  expect(api.fetchRoutes).not.toHaveBeenCalled();
});

it('recovers from a transient routing error', async () => {
  const fetchRoutes = jest
    .fn(fakeProviders.fetchRoutes)
    .mockRejectedValueOnce(new ApiError('upstreamError', 'Valhalla returned status 503'));

  await startPlan({ fetchRoutes, elapsedMs: 1000 });

  expect(getResults().routes).toHaveLength(3);
});

it.each([
  ['upstreamError', 3],
  ['noRoadNearby', 1],
  ['rateLimited', 1],
])('after %s, calls the router %i times in all', async (errorCode, expectedCallCount) => {
  const { api } = await startPlan({ faults: { fetchRoutes: { errorCode } }, elapsedMs: 5000 });

  expect(api.fetchRoutes).toHaveBeenCalledTimes(expectedCallCount);
});

it.each([
  [14_999, { status: 'loading' }],
  [15_000, { status: 'error', error: { code: 'timeout' } }],
])(
  'counts retries towards the timeout: after %i ms the state is %j',
  async (elapsedMs, expected) => {
    const faults = { fetchRoutes: { delayMs: 9000, errorCode: 'upstreamError' } };

    await startPlan({ faults, elapsedMs });

    expect(usePlanningStore.getState()).toMatchObject(expected);
  }
);

it('sends a new request for a plan that follows a timeout', async () => {
  const faults = { fetchRoutes: { delayMs: 9000, errorCode: 'upstreamError' } };
  await startPlan({ faults, elapsedMs: 15_000 });

  await startPlan();

  expect(getResults().routes).toHaveLength(3);
});

it('completes the plan when the charger lookup times out', async () => {
  setAutoCharge(true);
  const faults = { fetchChargers: { delayMs: 15_000, errorCode: 'upstreamTimeout' } };

  await startPlan({ faults, elapsedMs: 16_000 });

  expect(getResults().routes[0].chargingStatus).toBe('requestFailed');
});

it('reports an error that is not an ApiError', async () => {
  const error = new TypeError('routes is not iterable');

  const { crashReporter } = await startPlan({ fetchRoutes: () => Promise.reject(error) });

  expect(crashReporter.reportError).toHaveBeenCalledWith(error);
});
