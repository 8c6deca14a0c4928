import { ApiError } from '@arrivolt/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { TimeoutError } from 'p-timeout';

import { createTrip, getDemoPlace, planResults } from '../../../../test/factories/demoTrip';
import { RIDER_CREDENTIALS } from '../../../../test/fakes/fakeAuthService';
import {
  confirmAccountDeletion,
  openAccount,
  openSignedInAccount,
  signInToOtherAccount,
  submitCredentials,
} from '../../../../test/support/account';
import { selectOption } from '../../../../test/support/controls';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  user,
} from '../../../../test/support/renderApp';
import {
  createCachedResultsEntries,
  createDraftEntries,
} from '../../../../test/support/tripEntries';

async function rejectWithNetworkError() {
  throw new ApiError('networkError', 'POST received no response');
}

describe('a guest', () => {
  it('signs in with an address typed with spaces and capitals', async () => {
    await openAccount();

    await submitCredentials({ ...RIDER_CREDENTIALS, email: ' Rider@Example.com ' });

    expect(await screen.findByText('rider@example.com')).toBeOnTheScreen();
  });

  it('sees the cause of a refused sign-in', async () => {
    await openAccount();

    await submitCredentials({ ...RIDER_CREDENTIALS, password: 'wrong-password' });

    expect(await screen.findByText('Wrong email or password')).toBeOnTheScreen();
  });

  it('keeps the local data after a sign-in times out', async () => {
    const { auth } = await openAccount();
    auth.signIn.mockRejectedValue(new TimeoutError());

    await submitCredentials(RIDER_CREDENTIALS);
    await screen.findByText('That took too long. Try again');
    await pressButton('Back');
    await openTab('Garage');

    expect(await screen.findByText('Daily scooter')).toBeOnTheScreen();
  });

  it.each([
    ['rider.example.com', 'long-password', 'Enter an email like name@example.com'],
    ['new@example.com', 'short', 'At least 8 characters'],
    ['rider@example.com', 'long-password', /This email already has an account/],
  ])('cannot create an account with %s and %s', async (email, password, expectedMessage) => {
    await openAccount();
    await selectOption('Create account');

    await submitCredentials({ email, password }, 'Create account');

    expect(await screen.findByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  });

  it('requests a password reset for the address already typed', async () => {
    await openAccount();
    await user.paste(screen.getByLabelText('Email'), 'rider@example.com');

    await pressButton('Forgot password?');
    await pressButton('Send link');

    expect(await screen.findByText(/^If rider@example.com has an account/)).toBeOnTheScreen();
  });
});

describe('sync status', () => {
  it('counts the pending changes while offline', async () => {
    await openSignedInAccount({ isOnline: false });

    expect(screen.getByText('1 change is waiting on this phone.')).toBeOnTheScreen();
  });

  it('syncs on reconnect', async () => {
    const { setOnline } = await openSignedInAccount({ isOnline: false });

    await setOnline(true);

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  it('shows a failed sync', async () => {
    await openSignedInAccount({ api: { syncRecords: rejectWithNetworkError } });

    expect(screen.getByText('Couldn’t sync')).toBeOnTheScreen();
  });
});

describe('a revoked session', () => {
  it('asks the rider to sign in again', async () => {
    const { auth } = await renderApp({ auth: { isSignedIn: true } });

    await act(auth.signOut);

    expect(await screen.findByText('Sign in again to keep syncing.')).toBeOnTheScreen();
  });

  it('is explained on the sign-in form when it ended while the app was closed', async () => {
    await renderApp({ auth: { isSignedIn: true } });

    await restartApp({ auth: { isSignedIn: false } });
    await openTab('Settings');
    await pressButton(/^Account/);

    expect(await screen.findByText('You’ve been signed out')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('does not count as a revoked session', async () => {
    await openSignedInAccount();

    await pressButton(/^Sign out/);
    await screen.findByText('Signed out');

    expect(screen.getByText('Your garage on every phone')).toBeOnTheScreen();
  });

  it('keeps the local data', async () => {
    await openSignedInAccount();

    await pressButton(/^Sign out/);
    await pressButton('Back');
    await openTab('Garage');

    expect(await screen.findByText('Daily scooter')).toBeOnTheScreen();
  });

  it('asks what to do with the local data when another account signs in', async () => {
    await signInToOtherAccount();

    expect(await screen.findByText('This phone has another account’s data')).toBeOnTheScreen();
  });

  it('replaces the local data after a confirmation', async () => {
    await signInToOtherAccount();

    await pressButton('Replace them with this account’s');
    await pressButton('Replace');

    expect(await screen.findByText('0 vehicles · 0 trips')).toBeOnTheScreen();
  });

  it("keeps none of the other account's places after a replacement", async () => {
    const recentPlaces = JSON.stringify({ version: 1, data: [getDemoPlace('Lazise')] });
    const results = await planResults();
    await signInToOtherAccount({
      trips: [createTrip()],
      storageEntries: [
        ...createDraftEntries({ results }),
        ...createCachedResultsEntries('trip-1', results),
        ['recentPlaces', recentPlaces],
      ],
    });

    await pressButton('Replace them with this account’s');
    await pressButton('Replace');
    await advanceTime(1000);

    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(storedEntries.filter(([, text]) => text.includes('Lazise'))).toEqual([]);
  });
});

describe('deleting cloud data', () => {
  it('pauses sync', async () => {
    await openSignedInAccount();

    await pressButton('Delete cloud data');
    await pressButton('Delete');

    expect(await screen.findByText('Sync is paused')).toBeOnTheScreen();
  });

  it('asks before Sync now uploads again', async () => {
    await openSignedInAccount();
    await pressButton('Delete cloud data');
    await pressButton('Delete');
    await advanceTime(0);

    await pressButton('Sync now');

    expect(screen.getByText('Start syncing again?')).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  it('returns to the sign-in form', async () => {
    await openSignedInAccount();

    await confirmAccountDeletion(RIDER_CREDENTIALS.password);

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('deletes no cloud data after a wrong password', async () => {
    const { api } = await openSignedInAccount();

    await confirmAccountDeletion('wrong-password');
    await screen.findByText('Wrong password');

    expect(api.deleteCloudData).not.toHaveBeenCalled();
  });

  it('keeps the user when the cloud data cannot be deleted', async () => {
    const { auth } = await openSignedInAccount({
      api: { deleteCloudData: rejectWithNetworkError },
    });

    await confirmAccountDeletion(RIDER_CREDENTIALS.password);
    await screen.findByText('No connection. Check it and try again');

    expect(auth.deleteAccount).not.toHaveBeenCalled();
  });
});
