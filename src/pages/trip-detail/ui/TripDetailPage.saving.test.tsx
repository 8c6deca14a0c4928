import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createDemoWaypoints, planResults } from '../../../../test/factories/demoTrip';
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
  renderSavedTripDetail,
  renderTripDetail,
  submitTripName,
} from '../../../../test/support/tripDetail';
import { createDraftEntries } from '../../../../test/support/tripEntries';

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
