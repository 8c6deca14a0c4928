import { screen } from '@testing-library/react-native';

import { createDailyScooter, createDemoWaypoints } from '../factories/demoTrip';
import { getPlanButton, moveStopRow, queryResultCard, renderPlanner } from '../support/planner';
import { openTab, pressButton, renderApp } from '../support/renderApp';

it('check 1: a fresh install shows the empty Garage', async () => {
  await renderApp();

  await openTab('Garage');

  expect(screen.getByText('Add your first vehicle')).toBeOnTheScreen();
});

it('check 1: a fresh install disables Plan', async () => {
  await renderApp();

  expect(getPlanButton()).toBeDisabled();
});

it('check 3: a 45 km/h vehicle avoids highways with the toggle off', async () => {
  const vehicles = [createDailyScooter({ topSpeedKmh: 45, motorwayAllowed: true })];
  const { api } = await renderPlanner({ avoidMotorways: false }, { vehicles });

  await pressButton('Plan');

  expect(api.fetchRoutes.mock.lastCall[0].avoidHighways).toBe(true);
});

describe('after a plan through Lazise and Garda', () => {
  beforeEach(async () => {
    await renderPlanner({ waypoints: createDemoWaypoints(['Verona', 'Lazise', 'Garda']) });
    await pressButton('Plan');
    await pressButton('Back');
    await screen.findByText('To Garda');
  });

  it('check 6: moving Garda above Lazise clears the results', async () => {
    await moveStopRow('Garda', 'moveUp');

    expect(queryResultCard()).not.toBeOnTheScreen();
  });

  it('check 6: the replanned first leg ends at Garda', async () => {
    await moveStopRow('Garda', 'moveUp');

    await pressButton('Plan');
    await pressButton('Select route');

    expect(screen.getByRole('heading', { name: /^Stop 1: Garda/ })).toBeOnTheScreen();
  });
});
