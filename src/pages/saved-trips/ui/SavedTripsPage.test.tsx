import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import {
  createDailyScooter,
  createDemoWaypoints,
  getDemoPlace,
} from '../../../../test/factories/demoTrip';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  restartApp,
} from '../../../../test/support/renderApp';
import { renderSavedTrip, submitTripName } from '../../../../test/support/tripDetail';
import { createDraftEntries } from '../../../../test/support/tripEntries';

describe('the list', () => {
  it('leads to Planner while it is empty', async () => {
    await renderApp({ vehicles: [createDailyScooter()] });
    await openTab('Trips');

    await pressButton('Plan a trip');

    expect(screen.getByRole('tab', { name: 'Planner' })).toBeSelected();
  });

  it('shows the offline banner', async () => {
    await renderSavedTrip({}, { isOnline: false });

    expect(screen.getByText('Offline — planning needs a connection')).toBeOnTheScreen();
  });
});

describe('a card', () => {
  it('shows the ends, the distance and the date of its trip', async () => {
    await renderSavedTrip();

    expect(await screen.findByText('72 km · Today')).toBeOnTheScreen();
    expect(screen.getByText('Verona → Riva del Garda')).toBeOnTheScreen();
  });

  it.each([
    { trip: { autoCharge: true }, expectedStatus: 'OK', expectedText: 'Arrives 62.7 %' },
    { trip: {}, expectedStatus: 'Below reserve', expectedText: 'Arrives 9.9 %' },
    {
      trip: { selectedRouteIndex: 1 },
      expectedStatus: 'Unreachable',
      expectedText: '20.7 % short',
    },
  ])(
    'shows $expectedStatus with "$expectedText"',
    async ({ trip, expectedStatus, expectedText }) => {
      await renderSavedTrip(trip);

      expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    }
  );

  it('shows a breach on the way in place of an arrival above the reserve', async () => {
    const chargingStop = { ...getDemoPlace('Riva del Garda'), chargeTargetPct: 100 };
    const waypoints = createDemoWaypoints(['Verona', 'Lazise', chargingStop, 'Arco']);

    await renderSavedTrip({ waypoints });

    expect(await screen.findByText('Drops to 9.9 %')).toBeOnTheScreen();
  });

  it('is out of date after an edit of the vehicle’s figures', async () => {
    await renderSavedTrip({}, { vehicles: [createDailyScooter({ capacityKwh: 4 })] });

    expect(await screen.findByText('Out of date')).toBeOnTheScreen();
  });

  it('stays up to date after the vehicle is renamed', async () => {
    await renderSavedTrip({}, { vehicles: [createDailyScooter({ name: 'Old scooter' })] });
    await screen.findByText('Arrives 9.9 %');

    expect(screen.queryByText('Out of date')).not.toBeOnTheScreen();
  });

  it('is ready to plan without cached results', async () => {
    await renderSavedTrip({}, { storageEntries: [] });

    expect(await screen.findByText('Ready to plan')).toBeOnTheScreen();
  });

  it('needs another vehicle after its own was deleted', async () => {
    await renderSavedTrip({}, { vehicles: [createDailyScooter({ id: 'vehicle-2' })] });

    expect(await screen.findByText('Needs another vehicle')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('restores the inputs of a pressed trip in Planner', async () => {
    await renderSavedTrip({ startChargePct: 95 });

    await pressButton('Lake day');

    expect(await screen.findByRole('button', { name: 'Stop 1: Lazise' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start charge 95 %' })).toBeOnTheScreen();
  });

  it('shows Planner again when a trip is opened a second time', async () => {
    await renderSavedTrip();
    await pressButton('Lake day');
    await openTab('Trips');

    await pressButton('Lake day');

    expect(await screen.findByRole('tab', { name: 'Planner', selected: true })).toBeOnTheScreen();
  });

  it('renames a trip', async () => {
    await renderSavedTrip();

    await pressButton('Actions for Lake day');
    await pressButton('Rename trip');
    await submitTripName('Sunday ride');

    expect(screen.getByRole('button', { name: 'Sunday ride' })).toBeOnTheScreen();
  });

  it('deletes a trip after confirmation', async () => {
    await renderSavedTrip();
    await pressButton('Actions for Lake day');
    await pressButton('Delete trip');

    await pressButton('Delete');

    expect(await screen.findByText('No saved trips yet')).toBeOnTheScreen();
  });

  it('keeps a trip whose deletion is cancelled', async () => {
    await renderSavedTrip();
    await pressButton('Actions for Lake day');
    await pressButton('Delete trip');

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Lake day' })).toBeOnTheScreen();
  });
});

describe('opening a trip over a draft', () => {
  const unsavedDraft = { waypoints: createDemoWaypoints(['Verona', 'Garda']) };

  async function pressTripOverDraft(draft) {
    await renderSavedTrip({}, { storageEntries: createDraftEntries(draft) });
    await pressButton('Lake day');
  }

  it('keeps unsaved stops after Cancel', async () => {
    await pressTripOverDraft(unsavedDraft);

    await pressButton('Cancel');
    await openTab('Planner');

    expect(await screen.findByRole('button', { name: 'Stop 1: Garda' })).toBeOnTheScreen();
  });

  it('replaces unsaved stops after confirmation', async () => {
    await pressTripOverDraft(unsavedDraft);

    await pressButton('Open trip');

    expect(await screen.findByRole('button', { name: 'Stop 1: Lazise' })).toBeOnTheScreen();
  });

  it('needs no confirmation when only the start charge has changed', async () => {
    await pressTripOverDraft({ tripId: 'trip-1', startChargePct: 55 });

    expect(await screen.findByRole('tab', { name: 'Planner', selected: true })).toBeOnTheScreen();
  });
});

describe('a deletion whose write fails', () => {
  beforeEach(async () => {
    await renderSavedTrip();
    await pressButton('Actions for Lake day');
    await pressButton('Delete trip');
    // The draft's debounced write must not be the one that fails.
    await advanceTime(1000);
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await pressButton('Delete');
    await screen.findByText(/may be lost when the app closes/);
  });

  it('offers Close in place of Cancel', () => {
    expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancel' })).not.toBeOnTheScreen();
  });

  it('is stored by Retry', async () => {
    await pressButton('Retry');

    await restartApp();
    await openTab('Trips');

    expect(screen.getByText('No saved trips yet')).toBeOnTheScreen();
  });
});
