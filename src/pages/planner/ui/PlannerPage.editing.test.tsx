import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  createDailyScooter,
  createDemoWaypoints,
  getDemoPlace,
  TEN_STOP_TOUR,
} from '../../../../test/factories/demoTrip';
import { moveSlider, queryButton } from '../../../../test/support/controls';
import { choosePlace } from '../../../../test/support/placeSearch';
import { getPlanButton, moveStopRow, renderPlanner } from '../../../../test/support/planner';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  restartApp,
} from '../../../../test/support/renderApp';

const NO_WAYPOINTS = { waypoints: [] };
const ROUND_TRIP = { waypoints: createDemoWaypoints(['Verona', 'Lazise', 'Verona']) };

it('leads from "Add a vehicle" to Garage when the garage is empty', async () => {
  await renderApp();
  await screen.findByText('Add a vehicle');

  await pressButton('Open Garage');

  expect(screen.getByRole('tab', { name: 'Garage' })).toBeSelected();
});

describe('origin', () => {
  it('is the current location when the permission is already granted', async () => {
    await renderPlanner(NO_WAYPOINTS);

    expect(await screen.findByRole('button', { name: 'Start: Verona' })).toHaveTextContent(
      /Current location/
    );
  });

  it('causes no permission prompt at launch', async () => {
    const { location } = await renderPlanner(NO_WAYPOINTS, {
      location: { permission: 'undetermined' },
    });

    expect(location.requestPermission).not.toHaveBeenCalled();
  });

  it('is located once the rider grants the permission', async () => {
    await renderPlanner(NO_WAYPOINTS, { location: { permission: 'undetermined' } });

    await pressButton('Start from my location');

    expect(queryButton('Start: Verona')).toBeOnTheScreen();
  });

  it.each([
    ['Location access is off', { permission: 'denied' }],
    ['Couldn’t find your location', { position: null }],
  ])('says "%s" for %j', async (expectedTitle, location) => {
    await renderPlanner(NO_WAYPOINTS, { location });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('leads to the phone’s settings when the permission is denied', async () => {
    const { location } = await renderPlanner(NO_WAYPOINTS, { location: { permission: 'denied' } });

    await pressButton('Open settings');

    expect(location.openSettings).toHaveBeenCalled();
  });

  it('is located when the app returns to the foreground with the permission', async () => {
    AppState.addEventListener.mockClear();
    const { location } = await renderPlanner(NO_WAYPOINTS, { location: { permission: 'denied' } });
    location.getPermission = async () => 'granted';

    await act(async () => {
      for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
    });

    expect(await screen.findByRole('button', { name: 'Start: Verona' })).toBeOnTheScreen();
  });

  it('keeps a searched place when a position fix arrives later', async () => {
    const { location } = await renderPlanner();
    location.getPosition.mockImplementation(
      () => new Promise((resolve) => setTimeout(() => resolve(getDemoPlace('Trento')), 8000))
    );
    await pressButton('Start from my location');

    await pressButton('Start: Verona');
    await choosePlace('Brescia');
    await advanceTime(8000);

    expect(queryButton('Start: Brescia')).toBeOnTheScreen();
  });

  it('stops being called the current location after 10 minutes', async () => {
    await renderPlanner({ isCurrentLocation: true });
    await screen.findByText('Current location');

    jest.setSystemTime(Date.now() + 600_000);
    await advanceTime(60_000);

    expect(screen.queryByText('Current location')).not.toBeOnTheScreen();
  });
});

describe('stops', () => {
  it.each([
    ['Choose a starting point to plan', []],
    ['Add a stop to plan', ['Verona']],
  ])('disables Plan with the reason "%s"', async (expectedReason, placeNames) => {
    await renderPlanner(
      { waypoints: createDemoWaypoints(placeNames) },
      { location: { permission: 'denied' } }
    );

    expect(getPlanButton()).toBeDisabled();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  it('adds the origin as the last stop with Add return', async () => {
    await renderPlanner();

    await pressButton('Add return');

    expect(queryButton('Stop 3: Verona')).toBeOnTheScreen();
  });

  it('offers no return on a trip that already ends at the origin', async () => {
    await renderPlanner(ROUND_TRIP);

    expect(queryButton('Add return')).not.toBeOnTheScreen();
  });

  it('counts the return towards the limit of 10', async () => {
    await renderPlanner({ waypoints: createDemoWaypoints(TEN_STOP_TOUR.slice(0, -1)) });

    await pressButton('Add return');

    expect(queryButton('Add stop')).not.toBeOnTheScreen();
  });

  it('moves a stop down with its accessibility action', async () => {
    await renderPlanner();

    await moveStopRow('Lazise', 'moveDown');

    expect(queryButton('Stop 2: Lazise')).toBeOnTheScreen();
  });

  it.each([
    ['removal', () => pressButton('Remove Lazise')],
    ['reorder', () => moveStopRow('Verona', 'moveUp')],
  ])('explains a %s that would repeat a place', async (_title, changeStops) => {
    await renderPlanner(ROUND_TRIP);

    await changeStops();

    expect(screen.getByText('The same place can’t come twice in a row.')).toBeOnTheScreen();
  });

  it('keeps a change across a restart', async () => {
    await renderPlanner();
    await pressButton('Remove Lazise');

    await restartApp();

    expect(queryButton('Stop 1: Riva del Garda')).toBeOnTheScreen();
  });
});

describe('a new trip', () => {
  it('clears unsaved stops after confirmation', async () => {
    await renderPlanner();

    await pressButton('New trip');
    await pressButton('Start new');

    expect(queryButton('Stop 1: Lazise')).not.toBeOnTheScreen();
  });

  it('keeps the stops when the rider cancels', async () => {
    await renderPlanner();

    await pressButton('New trip');
    await pressButton('Cancel');

    expect(queryButton('Stop 1: Lazise')).toBeOnTheScreen();
  });

  it('follows the default reserve in Settings while it is untouched', async () => {
    await renderApp({ vehicles: [createDailyScooter()] });

    await openTab('Settings');
    await moveSlider('Default reserve', 30);
    await openTab('Planner');

    expect(queryButton('Reserve 30 %')).toBeOnTheScreen();
  });
});
