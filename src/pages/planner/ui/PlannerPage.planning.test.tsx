import { screen } from '@testing-library/react-native';

import { createDailyScooter, createTrip, planResults } from '../../../../test/factories/demoTrip';
import { moveSlider, selectOption, toggleSwitch } from '../../../../test/support/controls';
import { getPlanButton, queryResultCard, renderPlanner } from '../../../../test/support/planner';
import { advanceTime, openTab, pressButton, user } from '../../../../test/support/renderApp';
import { getRouteTabs } from '../../../../test/support/routeResults';

const MOTORCYCLE = createDailyScooter({
  id: 'vehicle-2',
  name: 'Tourer',
  topSpeedKmh: 160,
  motorwayAllowed: true,
  isActive: false,
});
const VEHICLES = [createDailyScooter(), MOTORCYCLE];

async function chooseMotorcycle() {
  await pressButton('Change vehicle: Daily scooter');
  await selectOption(/Tourer/);
}

describe('the request', () => {
  it('uses the vehicle chosen in the picker', async () => {
    const { api } = await renderPlanner({}, { vehicles: VEHICLES });

    await chooseMotorcycle();
    await pressButton('Plan');

    expect(api.fetchRoutes.mock.lastCall[0]).toMatchObject({
      topSpeedKmh: 160,
      avoidHighways: false,
    });
  });

  it('avoids highways when the toggle is on', async () => {
    const { api } = await renderPlanner({}, { vehicles: [MOTORCYCLE] });

    await toggleSwitch('Avoid motorways');
    await pressButton('Plan');

    expect(api.fetchRoutes.mock.lastCall[0].avoidHighways).toBe(true);
  });

  it('asks for the forecast of the chosen departure hour', async () => {
    jest.setSystemTime(new Date('2027-01-08T09:41'));
    const { api } = await renderPlanner();

    await pressButton(/Leave/);
    await pressButton('Tomorrow');
    await selectOption(/^0?8:00(\sAM)?$/i);
    await pressButton('Plan');

    const [{ forecastAt }] = api.fetchWeather.mock.lastCall[0].points;
    expect(new Date(forecastAt).toString()).toMatch('Jan 09 2027 08:');
  });
});

describe('the result card', () => {
  beforeEach(async () => {
    const plannedAt = new Date(Date.now() - 86_400_000).toISOString();
    await renderPlanner({ results: await planResults({ plannedAt }) }, { vehicles: VEHICLES });
  });

  it('shows the age of the results', () => {
    expect(queryResultCard()).toHaveTextContent(/71\.9 km · planned yesterday/);
  });

  it('opens the results with one tap', async () => {
    await user.press(queryResultCard());

    expect(getRouteTabs()).toHaveLength(3);
  });

  it('follows the start charge slider', async () => {
    await moveSlider('Start charge', 95);

    expect(queryResultCard()).toHaveTextContent(/19\.9 %.*OK/);
  });

  it('follows a charge target at a stop', async () => {
    await pressButton(/Charge at my stop/);
    await user.press(screen.getAllByRole('button', { name: /^Lazise/ }).at(-1));
    await pressButton('Done');

    expect(queryResultCard()).toHaveTextContent(/47\.4 %.*OK/);
  });

  it.each([
    ['a stop is removed', () => pressButton('Remove Lazise')],
    ['the vehicle changes', chooseMotorcycle],
    ['charging stops are switched on', () => toggleSwitch('Add charging stops')],
  ])('is marked out of date when %s', async (_title, changeTrip) => {
    await changeTrip();

    expect(queryResultCard()).toHaveTextContent(/Out of date/);
  });
});

describe('when the router does not answer within 15 s', () => {
  let app;

  beforeEach(async () => {
    const faults = { fetchRoutes: { delayMs: 60_000 } };
    app = await renderPlanner({ results: await planResults() }, { faults });
    await pressButton('Add return');
    await pressButton('Plan');
    await advanceTime(15_000);
  });

  it('names the cause', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(
      /Couldn't plan route.*The route service took too long to answer/
    );
  });

  it('offers the earlier results', async () => {
    await pressButton('Show earlier results');

    expect(screen.getByText('Arrive in Riva del Garda')).toBeOnTheScreen();
  });

  it('plans again on Retry', async () => {
    delete app.faults.fetchRoutes;

    await pressButton('Retry');
    await pressButton('Back');

    expect(queryResultCard()).toHaveTextContent(/To Verona/);
  });
});

it('disables Plan, with the offline banner, when the connection drops', async () => {
  const { setOnline } = await renderPlanner();

  await setOnline(false);

  expect(getPlanButton()).toBeDisabled();
  expect(screen.getByText('Offline — planning needs a connection')).toBeOnTheScreen();
});

it('allows the skipped chargers again with Reset', async () => {
  await renderPlanner({ excludedChargerIds: ['node-1', 'node-2'] });
  await screen.findByText('2 chargers skipped');

  await pressButton('Reset');

  expect(screen.queryByText('2 chargers skipped')).not.toBeOnTheScreen();
});

it('marks an open saved trip as edited after a change', async () => {
  await renderPlanner({ tripId: 'trip-1' }, { trips: [createTrip()] });

  await pressButton('Add return');

  expect(screen.getByText('Lake day (edited)')).toBeOnTheScreen();
});

it('prompts for another vehicle when that of a saved trip was deleted', async () => {
  const trips = [createTrip({ vehicleId: 'vehicle-3' })];
  await renderPlanner({ waypoints: [] }, { vehicles: VEHICLES, trips });
  await openTab('Trips');
  await user.press(await screen.findByText('Lake day'));
  await screen.findByText('This trip’s vehicle was deleted');

  await selectOption(/Tourer/);

  expect(screen.getByRole('button', { name: 'Change vehicle: Tourer' })).toBeOnTheScreen();
});
