import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createVehicle } from '../../../../test/factories/vehicle';
import { moveSlider, selectOption, toggleSwitch } from '../../../../test/support/controls';
import {
  openTab,
  pressButton,
  renderApp,
  restartApp,
  user,
} from '../../../../test/support/renderApp';

async function openSettings(options = {}) {
  await renderApp(options);
  await openTab('Settings');
}

it.each([
  [false, 'Sign in to sync. It’s optional.'],
  [true, 'rider@example.com'],
])('when isSignedIn is %s, the account row shows "%s"', async (isSignedIn, expectedText) => {
  await openSettings({ auth: { isSignedIn } });

  expect(screen.getByRole('button', { name: expectedText })).toBeOnTheScreen();
});

it('switches the language at once', async () => {
  await openSettings();

  await pressButton('Language');
  await selectOption('Français');

  expect(screen.getByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
});

it('switches the units of a screen that is already open', async () => {
  await renderApp({ vehicles: [createVehicle()] });
  await openTab('Garage');
  await openTab('Settings');

  await selectOption('Imperial');
  await openTab('Garage');

  expect(screen.getByLabelText('Typical range: 25 mi')).toBeOnTheScreen();
});

it('keeps the default reserve after a restart', async () => {
  await openSettings();
  await moveSlider('Default reserve', 25);

  await restartApp();
  await openTab('Settings');

  expect(screen.getByLabelText('Default reserve')).toHaveAccessibilityValue({ now: 25 });
});

it('keeps the default motorway avoidance after a restart', async () => {
  await openSettings();
  await toggleSwitch('Avoid motorways');

  await restartApp();
  await openTab('Settings');

  expect(screen.getByRole('switch', { name: 'Avoid motorways' })).toBeChecked();
});

it('explains the estimates in the chosen units', async () => {
  await openSettings({ preferences: { units: 'imperial' } });

  await pressButton('How estimates work');

  expect(screen.getByText(/^Below 59 °F/)).toBeOnTheScreen();
  expect(screen.getByText(/^Above 43 mph.*68 mph/)).toBeOnTheScreen();
});

it('states the limits of the weather factors as percentages', async () => {
  await openSettings();

  await pressButton('How estimates work');

  expect(screen.getByText(/by up to 30 %/)).toBeOnTheScreen();
  expect(screen.getByText(/adds up to 20 %.*saves up to 10 %/)).toBeOnTheScreen();
});

it.each([
  ['openstreetmap.org/copyright', 'https://openstreetmap.org/copyright'],
  ['open-meteo.com', 'https://open-meteo.com'],
])('links the data source %s', async (name, expectedUrl) => {
  Linking.openURL.mockResolvedValueOnce(undefined);
  await openSettings();
  await pressButton('Data sources');

  await user.press(screen.getByRole('link', { name }));

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('says when a link cannot be opened', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity handles the intent'));
  await openSettings();
  await pressButton('Data sources');

  await user.press(screen.getByRole('link', { name: 'open-meteo.com' }));

  expect(await screen.findByText('Couldn’t open the link')).toBeOnTheScreen();
});
