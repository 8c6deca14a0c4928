import { fireEvent, screen } from '@testing-library/react-native';

import { FAILURE } from '../../../../dev/fakes/faults';
import { createDailyScooter, createDemoWaypoints } from '../../../../test/factories/demoTrip';
import { choosePlace, enterSearchText } from '../../../../test/support/placeSearch';
import {
  advanceTime,
  pressButton,
  renderApp,
  restartApp,
  user,
} from '../../../../test/support/renderApp';
import { createDraftEntries } from '../../../../test/support/tripEntries';

/** Opens the search for the first stop of a trip from Lazise. */
async function openSearch(options = {}) {
  const app = await renderApp({
    vehicles: [createDailyScooter()],
    storageEntries: createDraftEntries({ waypoints: createDemoWaypoints(['Lazise']) }),
    ...options,
  });
  await pressButton('Add stop');
  return app;
}

function findButton(name) {
  return screen.findByRole('button', { name });
}

describe('searching', () => {
  it('sends one request for a typed word, biased to the origin', async () => {
    const { api } = await openSearch();

    await user.type(screen.getByRole('searchbox'), ' riva ');
    await advanceTime(400);

    expect(api.searchPlaces.mock.calls.map(([request]) => request)).toEqual([
      {
        query: 'riva',
        language: 'en',
        locationBias: { lat: expect.closeTo(45.505), lng: expect.closeTo(10.739) },
      },
    ]);
  });

  it('shows the region of a result and its distance from the origin', async () => {
    await openSearch();

    await enterSearchText('verona');

    expect(await findButton('Verona, Veneto, 21 km')).toBeOnTheScreen();
  });

  it('ignores a late response to an earlier query', async () => {
    const { faults } = await openSearch({ faults: { searchPlaces: { delayMs: 5000 } } });
    await enterSearchText('verona');
    delete faults.searchPlaces;

    await enterSearchText('trento');
    await advanceTime(5000);

    expect(screen.getByText('Trento')).toBeOnTheScreen();
    expect(screen.queryByText('Verona')).not.toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await openSearch();

    await enterSearchText('xyzzy');

    expect(screen.getByText('No places found')).toBeOnTheScreen();
  });

  it('repeats a failed search on Retry', async () => {
    const { faults } = await openSearch({ faults: { searchPlaces: FAILURE } });
    await enterSearchText('trento');
    delete faults.searchPlaces;

    await pressButton('Retry');

    expect(await screen.findByText('Trento')).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    const { setOnline } = await openSearch();

    await setOnline(false);

    expect(screen.getByRole('searchbox')).toBeDisabled();
    expect(screen.getByText('Offline — planning needs a connection')).toBeOnTheScreen();
  });
});

describe('choosing a place', () => {
  it('adds only the first of two quickly tapped results', async () => {
    await openSearch();
    await enterSearchText('garda');
    const rows = [await findButton(/^Riva del Garda/), await findButton(/^Limone/)];

    rows.forEach((row) => fireEvent.press(row));

    expect(await findButton(/^Stop 1: Riva del Garda/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Stop 2/ })).not.toBeOnTheScreen();
  });

  it('replaces the stop that was tapped', async () => {
    await openSearch();
    await choosePlace('Garda');

    await pressButton(/^Stop 1: Garda/);
    await choosePlace('Trento');

    expect(await findButton(/^Stop 1: Trento/)).toBeOnTheScreen();
  });

  it('rejects the place of the previous waypoint', async () => {
    await openSearch();

    await choosePlace('Lazise');

    expect(screen.getByText('The same place can’t come twice in a row.')).toBeOnTheScreen();
  });

  it('adds the current location by its name', async () => {
    await openSearch();

    await pressButton('Current location');

    expect(await findButton(/^Stop 1: Verona/)).toBeOnTheScreen();
  });

  it('ignores a location that arrives after the rider has gone back', async () => {
    await openSearch({ faults: { fetchNearestPlace: { delayMs: 3000 } } });
    await pressButton('Current location');

    await pressButton('Back');
    await advanceTime(3000);

    expect(screen.queryByRole('button', { name: /^Stop 1/ })).not.toBeOnTheScreen();
  });

  it('explains a denied location permission', async () => {
    await openSearch({ location: { permission: 'denied' } });

    await pressButton('Current location');

    expect(await screen.findByText('Location access is off')).toBeOnTheScreen();
  });
});

describe('pasted coordinates', () => {
  it('are offered with the nearest name', async () => {
    await openSearch();

    await enterSearchText('45,7640; 10,8101');

    expect(await findButton(/^Malcesine, 45.7640, 10.8101/)).toBeOnTheScreen();
  });

  it('are rejected outside the valid range', async () => {
    await openSearch();

    await enterSearchText('145.76, 10.81');

    expect(screen.getByText('These coordinates don’t exist')).toBeOnTheScreen();
  });
});

describe('recent places', () => {
  it('survive a restart', async () => {
    await openSearch();
    await choosePlace('Trento');

    await restartApp();
    await pressButton('Add stop');

    expect(await findButton(/^Trento, Trentino/)).toBeOnTheScreen();
  });

  it('can be cleared', async () => {
    await openSearch();
    await choosePlace('Trento');
    await pressButton('Add stop');

    await pressButton('Clear recent places');
    await pressButton('Clear all');

    expect(await screen.findByText('Find a place')).toBeOnTheScreen();
  });
});

describe('Choose on map', () => {
  async function confirmPoint(center) {
    await pressButton('Choose on map');
    fireEvent(screen.getByTestId('map'), 'gestureEnd', center);
    await advanceTime(100);
    await pressButton('Use this place');
  }

  it('adds the point under the pin by its nearest name', async () => {
    await openSearch();

    await confirmPoint({ lat: 45.77, lng: 10.82 });

    expect(await findButton(/^Stop 1: Malcesine/)).toBeOnTheScreen();
  });

  it('plans to the exact point, not to the named place', async () => {
    const { api } = await openSearch();
    await confirmPoint({ lat: 45.77, lng: 10.82 });

    await pressButton('Plan');

    const [{ waypoints }] = api.fetchRoutes.mock.calls[0];
    expect(waypoints[1]).toEqual({ lat: 45.77, lng: 10.82 });
  });

  it('adds the point by its coordinates when the name lookup fails', async () => {
    await openSearch({ faults: { fetchNearestPlace: FAILURE } });

    await confirmPoint({ lat: 45.77, lng: 10.82 });

    expect(await findButton(/^Stop 1: 45.7700, 10.8200/)).toBeOnTheScreen();
  });
});
