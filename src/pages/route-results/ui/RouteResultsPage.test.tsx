import { screen, within } from '@testing-library/react-native';

import { planResults } from '../../../../test/factories/demoTrip';
import { createRoadCharger } from '../../../../test/factories/straightRoad';
import { FAILURE, TIMEOUT } from '../../../../dev/fakes/faults';
import { advanceTime, pressButton } from '../../../../test/support/renderApp';
import {
  getGauge,
  getRouteTabs,
  planDemoTrip,
  planRoadTrip,
  showResults,
} from '../../../../test/support/routeResults';

const HEADWIND = { tempC: 12, windKmh: 8, windDirDeg: 0 };

describe('figures', () => {
  it.each([
    ['OK', 20, '0.50'],
    ['Below reserve', 36, '0.90'],
    ['Unreachable', 50, '1.25'],
  ])('shows distance, energy, climb and descent with status %s', async (_, km, energyKwh) => {
    await planRoadTrip([0, km]);

    expect(screen.getByLabelText(`Distance: ${km}.0 km`)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Energy: ${energyKwh} kWh`)).toBeOnTheScreen();
    expect(screen.getByLabelText('Climb: 0 m')).toBeOnTheScreen();
    expect(screen.getByLabelText('Descent: 0 m')).toBeOnTheScreen();
  });

  it('shows the total time, and riding and charging time apart', async () => {
    await planRoadTrip([0, 50], { autoCharge: true, chargers: [createRoadCharger(30)] });

    expect(screen.getByText('1 h 26')).toBeOnTheScreen();
    expect(screen.getByText('1 h 15 riding · 11 min charging, 1 stop')).toBeOnTheScreen();
  });

  it("includes the charging time in a tab's total", async () => {
    await planDemoTrip({ autoCharge: true });

    expect(getRouteTabs()[0]).toHaveAccessibleName('Route 1: 3 h 08, 72 km, 62.7 % on arrival, OK');
  });

  it('shows Unreachable in the tab of a route that is out of range', async () => {
    await planDemoTrip();

    expect(within(getRouteTabs()[1]).getByText('Unreachable')).toBeOnTheScreen();
  });

  it('shows no tab for a single route', async () => {
    await planRoadTrip([0, 20]);

    expect(getRouteTabs()).toEqual([]);
    expect(screen.getByText('No alternative route')).toBeOnTheScreen();
  });

  it('shows the temperature and the wind', async () => {
    await planRoadTrip([0, 20], { weather: HEADWIND });

    expect(screen.getByText('12 °C')).toBeOnTheScreen();
    expect(screen.getByText('Headwind 8 km/h')).toBeOnTheScreen();
  });

  it('shows "Weather unavailable" when the weather request fails', async () => {
    await planRoadTrip([0, 20], { weather: HEADWIND, faults: { fetchWeather: FAILURE } });

    expect(screen.getByText('Weather unavailable')).toBeOnTheScreen();
  });

  it.each([
    ['metric', 'Battery runs out at km 40'],
    ['imperial', 'Battery runs out at mile 25'],
  ])('says where the battery runs out, in %s units', async (units, expectedHeadline) => {
    await planRoadTrip([0, 50], { preferences: { units } });

    expect(screen.getByRole('heading', { name: expectedHeadline })).toBeOnTheScreen();
  });

  it('shows 0 % for an unreachable route that charges after the empty point', async () => {
    await planRoadTrip([0, { km: 50, chargeTargetPct: 80 }, 60]);

    expect(getGauge()).toHaveAccessibleName('Battery on arrival 0 %, reserve 15 %');
  });

  it('gives the chart a text summary', async () => {
    await planRoadTrip([0, 20]);

    expect(screen.getByRole('img', { name: /^Chart/ })).toHaveAccessibleName(
      'Chart: over 20.0 km the battery goes from 100.0 % to 50.0 %. Lowest charge 50.0 %, highest point 100 m.'
    );
  });

  it('shows the age of cached results', async () => {
    const plannedAt = new Date(Date.now() - 24 * 3_600_000).toISOString();
    await showResults(await planResults({ plannedAt }));

    expect(screen.getByText(/^Planned yesterday at/)).toBeOnTheScreen();
  });

  it('shows the offline banner with the results', async () => {
    const app = await planRoadTrip([0, 20]);

    await app.setOnline(false);

    expect(screen.getByText('Offline — planning needs a connection')).toBeOnTheScreen();
    expect(getGauge()).toHaveTextContent('50.0%');
  });
});

describe('actions', () => {
  it('selects the tab of a route that is pressed on the map', async () => {
    await planDemoTrip();

    await pressButton('Show route 3');

    expect(getRouteTabs()[2]).toBeSelected();
  });

  it('marks the trip as saved', async () => {
    await planDemoTrip();

    await pressButton('Save trip');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Saved' })).toBeOnTheScreen();
  });
});

describe('a plan from Planner', () => {
  // A plan that is still pending would finish during a later test.
  afterEach(() => advanceTime(3000));

  it.each([
    ['fetchRoutes', 'Finding routes…', '1 of 3'],
    ['fetchWeather', 'Checking hills and weather…', '2 of 3'],
    ['fetchChargers', 'Choosing charging stops…', '3 of 3'],
  ])('names the step while %s is pending', async (method, name, text) => {
    await planRoadTrip([0, 50], { autoCharge: true, faults: { [method]: { delayMs: 3000 } } });

    expect(screen.getByRole('progressbar', { name })).toHaveAccessibilityValue({ text });
  });

  it.each(['Cancel', 'Back'])('aborts the request and returns to Planner on %s', async (name) => {
    const { api } = await planRoadTrip([0, 20], { faults: { fetchRoutes: TIMEOUT } });

    await pressButton(name);

    expect(api.fetchRoutes.mock.lastCall[1].signal.aborted).toBe(true);
    expect(screen.getByRole('button', { name: 'Plan' })).toBeEnabled();
  });

  it('returns to Planner with the error after a timeout, despite earlier results', async () => {
    await planDemoTrip({ results: await planResults(), faults: { fetchRoutes: TIMEOUT } });

    await advanceTime(15_000);

    expect(screen.getByText("Couldn't plan route")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Plan' })).toBeOnTheScreen();
  });
});

describe('a replan', () => {
  async function startSlowReplan() {
    await showResults(await planResults(), { faults: { fetchRoutes: TIMEOUT } });
    await pressButton('Add charging stops');
  }

  it('shows the earlier results again on Cancel', async () => {
    await startSlowReplan();

    await pressButton('Cancel');

    expect(getGauge()).toHaveTextContent('9.9%');
  });

  it('shows the error with the earlier results after a timeout', async () => {
    await startSlowReplan();

    await advanceTime(15_000);

    expect(screen.getByText("Couldn't plan route")).toBeOnTheScreen();
    expect(getGauge()).toHaveTextContent('9.9%');
  });

  it('leaves Trip Detail open when it fails there', async () => {
    await showResults(await planResults(), { faults: { fetchRoutes: TIMEOUT } });
    await pressButton('Select route');
    await pressButton('Add charging stops');

    await advanceTime(15_000);

    expect(screen.getByRole('button', { name: 'Export route' })).toBeOnTheScreen();
  });
});
