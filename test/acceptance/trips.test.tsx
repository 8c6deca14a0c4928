import { screen } from '@testing-library/react-native';

import { selectOption } from '../support/controls';
import { openTab, pressButton, restartApp } from '../support/renderApp';
import { planDemoTrip, planRoadTrip } from '../support/routeResults';
import { getHeading, openTripDetail, submitTripName } from '../support/tripDetail';

const OFFLINE_MESSAGE = 'Offline — planning needs a connection';

describe.each([
  { situation: 'in the same session', goOffline: (app) => app.setOnline(false) },
  { situation: 'after a cold start', goOffline: () => restartApp({ isOnline: false }) },
])('a saved trip that is reopened offline $situation', ({ goOffline }) => {
  async function reopenTripOffline() {
    const app = await planDemoTrip();
    await pressButton('Save trip');
    await submitTripName('Lake day');
    await pressButton('Back');
    await pressButton('New trip');
    await goOffline(app);
    await openTab('Trips');
    await pressButton('Lake day');
  }

  it('check 8: shows the offline banner with Plan disabled', async () => {
    await reopenTripOffline();

    expect(await screen.findByRole('button', { name: 'Plan' })).toBeDisabled();
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  it('check 8: displays its results', async () => {
    await reopenTripOffline();

    await openTripDetail();

    expect(getHeading('Stop 2: Riva del Garda, battery 9.9 %')).toBeOnTheScreen();
  });
});

it('check 9: shows a 10 km leg as 6.2 mi after a switch to imperial units', async () => {
  await planRoadTrip([0, 10, 30]);
  await pressButton('Back');

  await openTab('Settings');
  await selectOption('Imperial');
  await openTab('Planner');
  await openTripDetail();

  expect(screen.getByText('6.2 mi')).toBeOnTheScreen();
});
