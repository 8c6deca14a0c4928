import { createRoadApi, createRoadRequest } from '../../../test/factories/roadPlan';
import { createRoadCharger } from '../../../test/factories/straightRoad';
import { ApiError } from '../api/apiError';
import { planTrip } from './planTrip';

const chargingRequest = createRoadRequest([0, 50], { autoCharge: true });

function createPendingPromise() {
  return new Promise(() => undefined);
}

/** Starts a plan that needs a charging stop, and cancels it while `callName` is pending. */
async function cancelPlanDuring(callName) {
  const api = createRoadApi({ chargers: [createRoadCharger(30)] });
  const respond = api[callName].getMockImplementation();
  api[callName].mockImplementation(
    (request) => new Promise((resolve) => setTimeout(resolve, 1000, respond(request)))
  );
  const controller = new AbortController();
  const pendingError = planTrip(chargingRequest, api, { signal: controller.signal }).catch(
    (error) => error
  );

  await jest.advanceTimersByTimeAsync(500);
  controller.abort();
  return { api, error: await pendingError };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('steps', () => {
  it.each([
    [50, ['routing', 'conditions', 'charging']],
    [10, ['routing', 'conditions']],
  ])('of a %d km trip are %j', async (distanceKm, expected) => {
    const onStep = jest.fn();

    await planTrip(createRoadRequest([0, distanceKm], { autoCharge: true }), createRoadApi(), {
      onStep,
    });

    expect(onStep.mock.calls.flat()).toEqual(expected);
  });

  it('requests chargers while the weather is still pending', async () => {
    const { api } = await cancelPlanDuring('fetchWeather');

    expect(api.fetchChargers).toHaveBeenCalledTimes(1);
  });

  it('does not wait for chargers that no route needs', async () => {
    const api = { ...createRoadApi(), fetchChargers: createPendingPromise };

    const [route] = await planTrip(createRoadRequest([0, 10], { autoCharge: true }), api);

    expect(route.chargingStatus).toBe('notNeeded');
  });
});

describe.each(['fetchRoutes', 'fetchWeather', 'fetchChargers'])(
  'cancellation during %s',
  (callName) => {
    it('rejects without waiting for the response', async () => {
      expect((await cancelPlanDuring(callName)).error.name).toBe('AbortError');
    });

    it('aborts the pending request', async () => {
      const { api } = await cancelPlanDuring(callName);

      expect(api[callName].mock.calls[0][1].signal.aborted).toBe(true);
    });

    it('does not route again when the response still arrives', async () => {
      const { api } = await cancelPlanDuring(callName);

      await jest.runAllTimersAsync();

      expect(api.fetchRoutes).toHaveBeenCalledTimes(1);
    });
  }
);

describe('a signal that is already aborted', () => {
  it('prevents every request', async () => {
    const api = createRoadApi();

    await planTrip(chargingRequest, api, { signal: AbortSignal.abort() }).catch(() => undefined);

    expect(api.fetchRoutes).not.toHaveBeenCalled();
  });
});

describe('the weather timer', () => {
  it('is cleared when the plan succeeds', async () => {
    await planTrip(chargingRequest, createRoadApi());

    expect(jest.getTimerCount()).toBe(0);
  });

  it('is cleared when the plan fails first', async () => {
    const api = createRoadApi({ getLegOverrides: () => ({ elevationsM: null }) });
    api.fetchWeather.mockImplementation(createPendingPromise);
    api.fetchElevations.mockRejectedValue(new ApiError('upstreamError', 'Status 500'));

    await planTrip(chargingRequest, api).catch(() => undefined);

    expect(jest.getTimerCount()).toBe(0);
  });
});
