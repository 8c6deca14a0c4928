import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { tripCollection } from '@/entities/trip';

import { createDemoWaypoints, createTrip, planResults } from '../../../../test/factories/demoTrip';
import { selectOption } from '../../../../test/support/controls';
import {
  advanceTime,
  openTab,
  pressButton,
  restartApp,
  user,
} from '../../../../test/support/renderApp';
import {
  getHeading,
  openSavedTripDetail,
  renderSavedTrip,
  renderTripDetail,
  submitTripName,
} from '../../../../test/support/tripDetail';
import { createDraftEntries } from '../../../../test/support/tripEntries';

async function renderSavedTripDetail(tripOverrides) {
  const app = await renderSavedTrip({ autoCharge: true, ...tripOverrides });
  await openSavedTripDetail(tripOverrides?.name ?? 'Lake day');
  return app;
}

/** Lowers the saved trip's arrival from 62.7 % to 15.7 % first. */
async function openSaveChangesDialog() {
  await renderSavedTripDetail();
  await selectOption(/^Just enough/);
  await pressButton('Save changes');
}

/** Returns the menu button of each trip that a cold start finds. */
async function findStoredTrips() {
  await restartApp();
  await openTab('Trips');
  return screen.findAllByRole('button', { name: /^Actions for/ });
}

describe('overview', () => {
  it('includes the dwell in the total time', async () => {
    await renderTripDetail({ autoCharge: true });

    expect(screen.getByLabelText('Total time: 3 h 08')).toBeOnTheScreen();
  });

  it('warns of a reserve breach', async () => {
    await renderTripDetail();

    expect(screen.getByText('Arrives at 9.9 %, reserve 15 %')).toBeOnTheScreen();
  });

  it('shows both statements of the disclaimer', async () => {
    await renderTripDetail();

    expect(screen.getByText(/^Estimates are indicative/)).toHaveTextContent(
      /Check range, road access and charging options before leaving/
    );
  });

  it('shows the age of the results', async () => {
    jest.setSystemTime(new Date(2027, 4, 10, 9));

    await renderTripDetail({ plannedAt: new Date(2027, 4, 9, 11, 30).toISOString() });

    expect(screen.getByText(/^Planned yesterday at 11:30/)).toBeOnTheScreen();
  });

  it('shows the offline banner', async () => {
    await renderTripDetail({}, { isOnline: false });

    expect(screen.getByText('Offline — planning needs a connection')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('suggests a name', async () => {
    await renderTripDetail();

    await pressButton('Save trip');

    expect(screen.getByLabelText('Trip name')).toHaveDisplayValue('Verona to Riva del Garda');
  });

  it('promises no offline results after the stops have changed', async () => {
    const waypoints = createDemoWaypoints(['Verona', 'Garda']);
    const storageEntries = createDraftEntries({ results: await planResults(), waypoints });
    await renderTripDetail({}, { storageEntries });

    await pressButton('Save trip');

    expect(screen.getByText(/Plan it again to have its estimates offline/)).toBeOnTheScreen();
  });

  it.each([
    { name: '   ', expectedError: 'Give the trip a name' },
    { name: 'a'.repeat(61), expectedError: 'Use 60 characters or fewer' },
  ])('rejects a name with "$expectedError"', async ({ name, expectedError }) => {
    await renderTripDetail();
    await pressButton('Save trip');

    await submitTripName(name);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it('keeps the selected route and the charge targets through a cold start', async () => {
    await renderTripDetail({ autoCharge: true, selectedRouteIndex: 1 });
    await selectOption(/^Just enough: 58 %/);
    await pressButton('Charge here: Riva del Garda');
    await pressButton('Done');

    await pressButton('Save trip');
    await submitTripName('West shore');
    await restartApp();
    await openSavedTripDetail('West shore');

    expect(getHeading(/^Charging stop: Lungolago, Salò/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Just enough: 58 %/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: /^Charge to 100 %/ })).toBeChecked();
  });

  it('updates the trip that the draft came from', async () => {
    await openSaveChangesDialog();

    await pressButton('Save');

    expect(await findStoredTrips()).toHaveLength(1);
    expect(await screen.findByText('Arrives 15.7 %')).toBeOnTheScreen();
  });

  it('suggests another name for a new trip that is made from a saved one', async () => {
    await openSaveChangesDialog();

    await selectOption('Save as a new trip');

    expect(screen.getByLabelText('Trip name')).toHaveDisplayValue('Verona to Riva del Garda');
  });

  it('keeps a typed name when the rider switches to a new trip', async () => {
    await openSaveChangesDialog();
    await user.paste(screen.getByLabelText('Trip name'), 'Short stop');

    await selectOption('Save as a new trip');

    expect(screen.getByLabelText('Trip name')).toHaveDisplayValue('Short stop');
  });

  it('leaves the original unchanged when the draft is saved as a new trip', async () => {
    await openSaveChangesDialog();

    await selectOption('Save as a new trip');
    await submitTripName('Short stop');

    expect(await findStoredTrips()).toHaveLength(2);
    expect(await screen.findByText('Arrives 62.7 %')).toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  async function failSave() {
    await renderTripDetail();
    await pressButton('Save trip');
    await advanceTime(1000);
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await submitTripName('Lake day');
  }

  it('shows the cause and no success', async () => {
    await failSave();

    expect(await screen.findByRole('alert', { name: /^Couldn’t save/ })).toBeOnTheScreen();
    expect(screen.queryByText(/^(Trip saved|Saved)$/)).not.toBeOnTheScreen();
  });

  it('stores one trip after a retry', async () => {
    await failSave();

    await pressButton('Retry');

    expect(await screen.findByText('Trip saved')).toBeOnTheScreen();
    expect(await findStoredTrips()).toHaveLength(1);
  });
});

describe('a saved trip', () => {
  it('takes a new name', async () => {
    await renderSavedTripDetail();

    await pressButton('Rename trip');
    await submitTripName(' Sunday ride ');

    expect(getHeading('Sunday ride')).toBeOnTheScreen();
  });

  it('returns to the Trips tab after its deletion', async () => {
    await renderSavedTripDetail();

    await pressButton('Delete trip');
    await pressButton('Delete');

    expect(await screen.findByText('No saved trips yet')).toBeOnTheScreen();
  });
});

describe('Export route', () => {
  it('shares a GPX file named after the trip while offline', async () => {
    const { shareFile, setOnline } = await renderSavedTripDetail({ name: 'Bar <Sole> & 湖' });
    await setOnline(false);

    await pressButton('Export route');

    expect(shareFile).toHaveBeenCalledWith({
      name: 'Bar-Sole-湖.gpx',
      content: expect.stringContaining('<name>Bar &lt;Sole&gt; &amp; 湖</name>'),
      mimeType: 'application/gpx+xml',
      uti: 'com.topografix.gpx',
    });
  });

  it('ignores a second press while the share sheet is open', async () => {
    const { shareFile } = await renderTripDetail();
    shareFile.mockReturnValue(new Promise(() => undefined));

    await pressButton('Export route');
    await pressButton('Export route');

    expect(shareFile).toHaveBeenCalledTimes(1);
  });

  it('shows a failure', async () => {
    const { shareFile } = await renderTripDetail();
    shareFile.mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Export route');

    expect(await screen.findByText('Couldn’t export the route. Try again.')).toBeOnTheScreen();
  });
});

it('returns to Planner with the new stops when a synced edit arrives', async () => {
  await renderSavedTripDetail();
  const record = createTrip({ waypoints: createDemoWaypoints(['Verona', 'Garda']) });

  await act(() => tripCollection.putEntries([{ record, syncStatus: 'synced' }]));

  expect(await screen.findByRole('button', { name: 'Stop 1: Garda' })).toBeOnTheScreen();
});
