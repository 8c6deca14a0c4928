import { screen } from '@testing-library/react-native';

import { FAILURE } from '../../../../dev/fakes/faults';
import { createDailyScooter, planResults } from '../../../../test/factories/demoTrip';
import { createRoadCharger, createRoadChargers } from '../../../../test/factories/straightRoad';
import { createVehicle } from '../../../../test/factories/vehicle';
import { moveSlider, queryButton } from '../../../../test/support/controls';
import { pressButton, user } from '../../../../test/support/renderApp';
import {
  getGauge,
  getRouteTabs,
  planDemoTrip,
  planRoadTrip,
  showResults,
} from '../../../../test/support/routeResults';

const CHARGING_STOP = 'Charging stop on the map: Charger at km 30';

describe('breach', () => {
  it('shows no banner for a route that keeps the reserve', async () => {
    await planRoadTrip([0, 34]);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('names the first stop below the reserve', async () => {
    await planRoadTrip([0, 20, 36, 38]);

    expect(screen.getByRole('alert', { name: 'Km 36' })).toHaveTextContent(/Arrives at 10.0 %/);
  });

  it('names the first stop out of range, with the shortfall', async () => {
    await planRoadTrip([0, 50, 60]);

    expect(screen.getByRole('alert', { name: 'Km 50 is out of range' })).toHaveTextContent(
      /25.0 % short/
    );
  });

  it('also names a stop below the reserve before the one out of range', async () => {
    await planRoadTrip([0, 36, 50]);

    expect(screen.getByRole('alert', { name: 'Km 36' })).toHaveTextContent(/Arrives at 10.0 %/);
  });

  it('warns of an empty battery on a pass that the arrival charge hides', async () => {
    const elevationsM = Array.from({ length: 101 }, (_, index) => 1500 - 30 * Math.abs(index - 50));

    await planRoadTrip([0, 10], {
      vehicle: createVehicle({ consumptionWhKm: 10 }),
      startChargePct: 85,
      getLegOverrides: () => ({ distanceM: 10_000, elevationsM }),
    });

    expect(screen.getByText('Battery may run out on a climb')).toBeOnTheScreen();
  });
});

describe('fixes', () => {
  it('raises the start charge to the lowest that gives OK', async () => {
    await planRoadTrip([0, 30], { startChargePct: 80 });

    await pressButton('Leave with 90 %');

    expect(getGauge()).toHaveTextContent('15.0%');
    expect(screen.getByText('OK')).toBeOnTheScreen();
  });

  it('offers no start charge when 100 % is too little', async () => {
    await planRoadTrip([0, 36], { startChargePct: 95 });

    expect(queryButton(/^Leave with/)).toBeNull();
  });

  it('selects a route that works', async () => {
    await planDemoTrip({ startChargePct: 100 });
    await user.press(getRouteTabs()[2]);

    await pressButton('Show a route that works');

    expect(getRouteTabs()[0]).toBeSelected();
  });

  it('offers no other route when none is OK', async () => {
    await planDemoTrip({ startChargePct: 85 });

    await user.press(getRouteTabs()[2]);

    expect(queryButton('Show a route that works')).toBeNull();
  });

  it('adds charging stops when automatic charging is off', async () => {
    await planRoadTrip([0, 50], { chargers: [createRoadCharger(30)] });

    await pressButton('Add charging stops');

    expect(await screen.findByLabelText(CHARGING_STOP)).toBeOnTheScreen();
  });

  it('updates charging stops that a lower start charge no longer reaches', async () => {
    const chargers = [createRoadCharger(10), createRoadCharger(30)];
    await planRoadTrip([0, 50], { autoCharge: true, chargers });
    await pressButton('Start 100 %');
    await moveSlider('Start charge', 50);
    await pressButton('Done');

    await pressButton('Update charging stops');

    expect(await screen.findByText(/charging, 2 stops$/)).toBeOnTheScreen();
  });

  it('offers no update when the plan itself reaches its charger below the reserve', async () => {
    await planRoadTrip([0, 50], { autoCharge: true, chargers: [createRoadCharger(37)] });

    expect(screen.getByRole('alert', { name: 'Charger at km 37' })).toBeOnTheScreen();
    expect(queryButton('Update charging stops')).toBeNull();
  });

  it('allows an excluded charger again when no other remains', async () => {
    await planRoadTrip([0, 50], {
      autoCharge: true,
      chargers: [createRoadCharger(30)],
      excludedChargerIds: ['node-30'],
    });

    await pressButton('Allow skipped chargers');

    expect(await screen.findByLabelText(CHARGING_STOP)).toBeOnTheScreen();
  });

  it('offers only the fixes without a request while offline', async () => {
    const app = await planRoadTrip([0, 30], { startChargePct: 80 });

    await app.setOnline(false);

    expect(queryButton('Leave with 90 %')).toBeOnTheScreen();
    expect(queryButton('Add charging stops')).toBeNull();
  });
});

describe('charging status', () => {
  function planWithHouseholdPlug(chargerConnectors) {
    return planRoadTrip([0, 50], {
      autoCharge: true,
      vehicle: createVehicle({ connectors: ['household'] }),
      chargers: [createRoadCharger(30, { connectors: chargerConnectors })],
    });
  }

  it('shows "No charging found nearby" for notFound', async () => {
    await planRoadTrip([0, 50], { autoCharge: true });

    expect(screen.getByText('No charging found nearby')).toBeOnTheScreen();
  });

  it('replaces notFound with a new search after the start charge rises', async () => {
    const chargers = [createRoadCharger(30)];
    await planRoadTrip([0, 50], { autoCharge: true, startChargePct: 20, chargers });
    await pressButton('Start 20 %');
    await moveSlider('Start charge', 100);
    await pressButton('Done');

    await pressButton('Add charging stops');

    expect(await screen.findByLabelText(CHARGING_STOP)).toBeOnTheScreen();
  });

  it('names the plugs of nearby chargers for connectorMismatch', async () => {
    await planWithHouseholdPlug(['type2', 'ccs']);

    expect(screen.getByText('Nearby chargers need another plug: Type 2 / CCS')).toBeOnTheScreen();
  });

  it('uses a Type 2 charger once the rider carries an adapter', async () => {
    await planWithHouseholdPlug(['type2']);

    await pressButton('I carry a Type 2 adapter');

    expect(await screen.findByLabelText(CHARGING_STOP)).toBeOnTheScreen();
  });

  it('offers no adapter for a CCS charger', async () => {
    await planWithHouseholdPlug(['ccs']);

    expect(queryButton('I carry a Type 2 adapter')).toBeNull();
  });

  it('names the limit for stopLimitExceeded', async () => {
    const chargers = createRoadChargers(25, 50, 75, 100, 125, 150, 175);

    await planRoadTrip([0, 200], { autoCharge: true, chargers });

    expect(screen.getByText(/^Needs more than 5 charging stops/)).toBeOnTheScreen();
  });

  it('names the failed lookup for requestFailed', async () => {
    await planRoadTrip([0, 50], { autoCharge: true, faults: { fetchChargers: FAILURE } });

    expect(screen.getByText('Couldn’t check for charging stops')).toBeOnTheScreen();
  });

  it('adds the charging stop on Retry after requestFailed', async () => {
    const faults = { fetchChargers: FAILURE };
    await planRoadTrip([0, 50], { autoCharge: true, chargers: [createRoadCharger(30)], faults });
    delete faults.fetchChargers;

    await pressButton('Retry');

    expect(await screen.findByLabelText(CHARGING_STOP)).toBeOnTheScreen();
  });
});

describe('outdated results', () => {
  const vehicles = [createDailyScooter({ capacityKwh: 10 })];

  it('plans again with the edited vehicle', async () => {
    await showResults(await planResults(), { vehicles });

    await pressButton('Plan again');

    expect(await screen.findByText('OK')).toBeOnTheScreen();
    expect(screen.queryByText('These results are out of date')).toBeNull();
  });

  it('shows the banner without Plan again while offline', async () => {
    await showResults(await planResults(), { vehicles, isOnline: false });

    expect(screen.getByText('These results are out of date')).toBeOnTheScreen();
    expect(queryButton('Plan again')).toBeNull();
  });
});
