import { screen, within } from '@testing-library/react-native';

import { createRoadCharger } from '../../../../../test/factories/straightRoad';
import { moveSlider, selectOption } from '../../../../../test/support/controls';
import { advanceTime, pressButton } from '../../../../../test/support/renderApp';
import {
  getHeading,
  renderRoadTripDetail,
  renderTripDetail,
} from '../../../../../test/support/tripDetail';

const OUTDATED_TITLE = 'These results are out of date';

function getTimeline() {
  return within(screen.getByLabelText('Timeline'));
}

beforeEach(() => {
  jest.setSystemTime(new Date(2027, 4, 10, 9, 45));
});

describe('legs and arrivals', () => {
  it('lists the battery at each waypoint, and numbers only the rider’s stops', async () => {
    await renderTripDetail({ autoCharge: true });

    expect(getTimeline().getAllByRole('heading')).toEqual([
      getHeading('Start: Verona, battery 85 %'),
      getHeading('Stop 1: Lazise, battery 62.5 %'),
      getHeading('Charging stop: Funivia, Malcesine, battery 27.0 %'),
      getHeading('Stop 2: Riva del Garda, battery 62.7 %'),
    ]);
  });

  it('shows the distance, time, energy, climb and weather of a leg', async () => {
    await renderTripDetail();

    expect(screen.getByLabelText(/^Ride 21.1 km/)).toHaveTextContent(
      /21.1 km.*26 min.*1.12 kWh.*68 m.*12 °C.*Headwind 4 km\/h/
    );
  });

  it('says that a leg has no weather', async () => {
    await renderRoadTripDetail([0, 20]);

    expect(getTimeline().getByText('Weather unavailable')).toBeOnTheScreen();
  });

  it('names the status of an arrival below the reserve', async () => {
    await renderRoadTripDetail([0, 20, 36]);

    expect(getTimeline().getByText('Below reserve')).toBeOnTheScreen();
  });

  it('shows an arrival past empty as 0 % with its shortfall', async () => {
    await renderRoadTripDetail([0, 50]);

    expect(getHeading('Stop 1: Km 50, battery 0 %')).toBeOnTheScreen();
    expect(getTimeline().getByText('25.0 % short')).toBeOnTheScreen();
  });
});

describe('clock times', () => {
  it('includes the dwell in later times', async () => {
    await renderRoadTripDetail([0, { km: 20, chargeTargetPct: 100 }, 40]);

    expect(screen.getByText(/^Arrive 10:15/)).toBeOnTheScreen();
    expect(screen.getByText(/^Leave 10:25/)).toBeOnTheScreen();
    expect(screen.getByText(/^Arrive 10:55/)).toBeOnTheScreen();
  });

  it('names the day of a time that is not today', async () => {
    await renderRoadTripDetail([0, 20], { departureAt: new Date(2027, 4, 11, 10).toISOString() });

    expect(screen.getByText(/^Arrive tomorrow, 10:30/)).toBeOnTheScreen();
  });
});

describe('a past departure', () => {
  const PAST_DEPARTURE_TITLE = 'Times and weather are out of date';
  const plannedAt = new Date(2027, 4, 10, 8).toISOString();

  it('is named above the clock times', async () => {
    await renderTripDetail({ plannedAt });

    expect(screen.getByText(/^They are for leaving today at 8:00/)).toBeOnTheScreen();
  });

  it('is flagged while the screen stays open', async () => {
    await renderTripDetail();

    await advanceTime(16 * 60_000);

    expect(screen.getByText(PAST_DEPARTURE_TITLE)).toBeOnTheScreen();
  });

  it('is not flagged when an old plan has a future departureAt', async () => {
    await renderTripDetail({ plannedAt, departureAt: new Date(2027, 4, 10, 10).toISOString() });

    expect(screen.queryByText(PAST_DEPARTURE_TITLE)).not.toBeOnTheScreen();
  });

  it('moves to now on Plan again', async () => {
    await renderTripDetail({ plannedAt });

    await pressButton('Plan again');

    expect(await screen.findByText(/^Leave 9:45/)).toBeOnTheScreen();
  });
});

describe('a charging stop', () => {
  it.each([
    { connectors: ['household', 'type2'], expectedText: 'Household plug / Type 2' },
    { connectors: [], expectedText: 'Plug unknown' },
  ])('shows "$expectedText" for connectors $connectors', async ({ connectors, expectedText }) => {
    const chargers = [createRoadCharger(30, { connectors })];

    await renderRoadTripDetail([0, 50], { autoCharge: true, chargers });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows its target and dwell', async () => {
    await renderTripDetail({ autoCharge: true });

    expect(screen.getByRole('radio', { name: 'Charge to 80 %, 1 h 46' })).toBeChecked();
  });

  it('recalculates offline when the rider chooses Just enough', async () => {
    await renderTripDetail({ autoCharge: true }, { isOnline: false });

    await selectOption('Just enough: 33 %, 12 min');

    expect(getHeading('Stop 2: Riva del Garda, battery 15.7 %')).toBeOnTheScreen();
  });
});

describe('Use another charger', () => {
  async function replaceCharger(fetchRoutesFault) {
    const faults = { fetchRoutes: fetchRoutesFault };
    const app = await renderTripDetail({ autoCharge: true }, { faults });
    await pressButton('Use another charger');
    await advanceTime(0);
    return app;
  }

  it('plans again without that site', async () => {
    await replaceCharger();

    expect(getHeading(/^Charging stop: Porto, Brenzone/)).toBeOnTheScreen();
  });

  it('names the running step', async () => {
    await replaceCharger({ delayMs: 5000 });

    expect(screen.getByText('Finding routes…')).toBeOnTheScreen();
  });

  it('keeps the charger after Cancel', async () => {
    await replaceCharger({ delayMs: 5000 });

    await pressButton('Cancel');
    await advanceTime(15_000);

    expect(getHeading(/^Charging stop: Funivia, Malcesine/)).toBeOnTheScreen();
  });

  it.each([
    { buttonName: 'Cancel', fault: { delayMs: 5000 } },
    { buttonName: 'Back', fault: { delayMs: 5000 } },
    { buttonName: 'Keep this route', fault: { errorCode: 'rateLimited' } },
  ])('leaves the results up to date after $buttonName', async ({ buttonName, fault }) => {
    await replaceCharger(fault);

    await pressButton(buttonName);

    expect(screen.getByRole('button', { name: 'Save trip' })).toBeOnTheScreen();
    expect(screen.queryByText(OUTDATED_TITLE)).not.toBeOnTheScreen();
  });

  it('replaces the charger on Retry after a failure', async () => {
    const { faults } = await replaceCharger({ errorCode: 'rateLimited' });
    delete faults.fetchRoutes;

    await pressButton('Retry');

    expect(await screen.findByText('Porto, Brenzone')).toBeOnTheScreen();
  });

  it('is disabled offline, with the reason', async () => {
    await renderTripDetail({ autoCharge: true }, { isOnline: false });

    expect(screen.getByRole('button', { name: 'Go online to change charger' })).toBeDisabled();
  });
});

describe('Charge at my stop', () => {
  it('previews the dwell of the slider’s target', async () => {
    await renderRoadTripDetail([0, 20, 50]);
    await pressButton('Charge here: Km 20');

    await moveSlider('Charge to', 90);

    expect(screen.getByLabelText('Charging time: 8 min')).toBeOnTheScreen();
  });

  it('adds a target', async () => {
    await renderRoadTripDetail([0, 20, 50]);

    await pressButton('Charge here: Km 20');
    await pressButton('Done');

    expect(getHeading('Stop 2: Km 50, battery 25.0 %')).toBeOnTheScreen();
  });

  it('changes a target', async () => {
    await renderRoadTripDetail([0, { km: 20, chargeTargetPct: 100 }, 30]);

    await pressButton('Change or remove');
    await moveSlider('Charge to', 70);
    await pressButton('Done');

    expect(getHeading('Stop 2: Km 30, battery 45.0 %')).toBeOnTheScreen();
  });

  it('removes a target', async () => {
    await renderRoadTripDetail([0, { km: 20, chargeTargetPct: 100 }, 30]);

    await pressButton('Change or remove');
    await pressButton('Don’t charge here');

    expect(getHeading('Stop 2: Km 30, battery 25.0 %')).toBeOnTheScreen();
  });
});
