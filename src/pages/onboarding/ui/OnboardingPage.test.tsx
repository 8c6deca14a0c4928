import { screen } from '@testing-library/react-native';

import { selectOption } from '../../../../test/support/controls';
import { openTab, pressButton, renderApp, restartApp } from '../../../../test/support/renderApp';

function renderOnboarding(options = {}) {
  return renderApp({ isOnboarded: false, location: { permission: 'undetermined' }, ...options });
}

async function openLocationStep(options) {
  const app = await renderOnboarding(options);
  await pressButton('Continue');
  await pressButton('Continue');
  return app;
}

function findEmptyGarage() {
  return screen.findByRole('heading', { name: 'Add your first vehicle' });
}

it.each([
  ['de-CH', 'Deutsch'],
  ['zh-Hans-HK', '简体中文'],
  ['pt-BR', 'English'],
])('on a %s device, preselects %s', async (languageTag, expectedName) => {
  await renderOnboarding({ languageTag });

  expect(screen.getByRole('radio', { name: expectedName })).toBeChecked();
});

it('switches the language at once', async () => {
  await renderOnboarding();

  await selectOption('Italiano');

  expect(screen.getByRole('heading', { name: 'Scegli la lingua' })).toBeOnTheScreen();
});

it('preselects imperial units, with a sample, on a US device', async () => {
  await renderOnboarding({ languageTag: 'en-US' });

  await pressButton('Continue');

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Imperial.*28 mph/);
});

it('goes back one step', async () => {
  await openLocationStep();

  await pressButton('Back');

  expect(screen.getByLabelText('Step 2 of 3')).toBeOnTheScreen();
});

it('opens the empty Garage without a permission request after Not now', async () => {
  const { location } = await openLocationStep();

  await pressButton('Not now');

  expect(await findEmptyGarage()).toBeOnTheScreen();
  expect(location.requestPermission).not.toHaveBeenCalled();
});

it.each(['granted', 'denied'])(
  'opens the empty Garage when location is %s',
  async (promptResult) => {
    const { location } = await openLocationStep({
      location: { permission: 'undetermined', promptResult },
    });

    await pressButton('Use my location');

    expect(await findEmptyGarage()).toBeOnTheScreen();
    expect(await location.getPermission()).toBe(promptResult);
  }
);

it('opens the empty Garage when the permission request fails', async () => {
  const { location } = await openLocationStep();
  location.requestPermission.mockRejectedValue(new Error('No foreground activity'));

  await pressButton('Use my location');

  expect(await findEmptyGarage()).toBeOnTheScreen();
});

it('keeps the chosen units after a restart', async () => {
  await renderOnboarding();
  await pressButton('Continue');
  await selectOption('Imperial');
  await pressButton('Continue');
  await pressButton('Not now');

  await restartApp();
  await openTab('Settings');

  expect(screen.getByRole('radio', { name: 'Imperial' })).toBeChecked();
});
