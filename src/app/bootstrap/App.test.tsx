import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createVehicle } from '../../../test/factories/vehicle';
import { selectOption } from '../../../test/support/controls';
import { openTab, pressButton, renderApp } from '../../../test/support/renderApp';

/** React logs each error that a boundary catches. */
function suppressBoundaryLogs() {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => console.error.mockRestore());
}

describe('launch', () => {
  it('opens Planner after onboarding is complete', async () => {
    await renderApp();

    expect(screen.getByRole('tab', { name: 'Planner' })).toBeSelected();
  });

  it('reports an unreadable record in the stored language', async () => {
    await renderApp({
      preferences: { language: 'de' },
      storageEntries: [['vehicles/corrupt', '{']],
    });

    expect(screen.getByText(/^Ein gespeicherter Eintrag ist nicht lesbar/)).toBeOnTheScreen();
  });

  it('keeps the valid records beside an unreadable one', async () => {
    await renderApp({ vehicles: [createVehicle()], storageEntries: [['vehicles/corrupt', '{']] });

    await openTab('Garage');

    expect(await screen.findByText('Daily scooter')).toBeOnTheScreen();
  });
});

describe('a failed read of a collection', () => {
  function launchWithFailedRead(options) {
    AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('database is locked'));
    return renderApp({ vehicles: [createVehicle()], ...options });
  }

  suppressBoundaryLogs();

  it('starts no sync', async () => {
    const { api } = await launchWithFailedRead({ auth: { isSignedIn: true } });

    expect(api.syncRecords).not.toHaveBeenCalled();
  });

  it("is explained in the device's language", async () => {
    await launchWithFailedRead({ languageTag: 'de-DE' });

    expect(screen.getByRole('button', { name: 'Neu starten' })).toBeOnTheScreen();
  });

  it('offers a restart that loads the records', async () => {
    await launchWithFailedRead();

    await pressButton('Restart');
    await openTab('Garage');

    expect(await screen.findByText('Daily scooter')).toBeOnTheScreen();
  });
});

it('shows a failed write', async () => {
  await renderApp();
  await openTab('Settings');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await selectOption('Imperial');

  expect(await screen.findByText(/^Couldn’t save on this phone/)).toBeOnTheScreen();
});

describe('a render error', () => {
  const renderError = new Error('MapView failed to render');

  function createFailingMapView() {
    return jest.fn(() => {
      throw renderError;
    });
  }

  suppressBoundaryLogs();

  it('is reported', async () => {
    const { crashReporter } = await renderApp({ MapView: createFailingMapView() });

    expect(crashReporter.reportError).toHaveBeenCalledWith(renderError);
  });

  it('offers a restart that opens the app again', async () => {
    const MapView = createFailingMapView();
    await renderApp({ MapView });
    MapView.mockImplementation(() => null);

    await pressButton('Restart');

    expect(await screen.findByRole('tab', { name: 'Planner' })).toBeOnTheScreen();
  });
});
