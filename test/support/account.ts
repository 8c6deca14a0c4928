import { screen } from '@testing-library/react-native';

import { createVehicle } from '../factories/vehicle';
import { RIDER_CREDENTIALS } from '../fakes/fakeAuthService';
import { openTab, pressButton, renderApp, user } from './renderApp';

export async function openAccount(options = {}) {
  const app = await renderApp({ vehicles: [createVehicle()], ...options });
  await openTab('Settings');
  await pressButton(/^Account/);
  return app;
}

export function openSignedInAccount(options = {}) {
  return openAccount({ auth: { isSignedIn: true }, ...options });
}

export async function submitCredentials({ email, password }, buttonName = 'Sign in') {
  await user.paste(await screen.findByLabelText('Email'), email);
  await user.paste(screen.getByLabelText('Password'), password);
  await pressButton(buttonName);
}

export async function confirmAccountDeletion(password) {
  await pressButton('Delete account');
  await user.paste(screen.getByLabelText('Password'), password);
  await pressButton('Delete');
}

export async function signInToOtherAccount(options) {
  await openSignedInAccount(options);
  await pressButton(/^Sign out/);
  await submitCredentials({ ...RIDER_CREDENTIALS, email: 'other@example.com' });
}
