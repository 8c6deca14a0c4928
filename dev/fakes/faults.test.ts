import { fakeProviders } from '.';
import { FAILURE, injectFaults, TIMEOUT } from './faults';

const REQUEST = { query: 'Lazise' };

jest.useFakeTimers();

/** Returns an object whose `outcome` is `pending`, `resolved` or the error code. */
function startSearch(providers) {
  const search = { outcome: 'pending' };
  providers.searchPlaces(REQUEST).then(
    () => (search.outcome = 'resolved'),
    (error) => (search.outcome = error.code)
  );
  return search;
}

it.each([
  [{ delayMs: 500 }, 499, 'pending'],
  [{ delayMs: 500 }, 500, 'resolved'],
  [FAILURE, 0, 'upstreamError'],
  [TIMEOUT, 14_999, 'pending'],
  [TIMEOUT, 15_000, 'upstreamTimeout'],
])('with the fault %j, the outcome after %d ms is %s', async (fault, elapsedMs, expected) => {
  const search = startSearch(injectFaults(fakeProviders, { searchPlaces: fault }));

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(search.outcome).toBe(expected);
});

it('does not affect a call without a fault', async () => {
  const providers = injectFaults(fakeProviders, { fetchRoutes: FAILURE });

  expect(await providers.searchPlaces(REQUEST)).toHaveLength(1);
});

it('succeeds once the fault is removed', async () => {
  const faults = { searchPlaces: FAILURE };
  const providers = injectFaults(fakeProviders, faults);

  faults.searchPlaces = undefined;

  expect(await providers.searchPlaces(REQUEST)).toHaveLength(1);
});

it('ends a delay when the signal aborts', async () => {
  const controller = new AbortController();
  const providers = injectFaults(fakeProviders, { searchPlaces: TIMEOUT });
  const places = providers.searchPlaces(REQUEST, { signal: controller.signal });

  controller.abort();

  await expect(places).rejects.toMatchObject({ code: 'networkError' });
});
