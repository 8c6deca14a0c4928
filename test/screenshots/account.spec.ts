import { randomInt } from 'node:crypto';

import { openAccount, submitSignIn } from '../e2e/support/account';
import { getVisibleText, tapButton } from '../e2e/support/app';
import { createAccountUser } from '../emulator/support/users';
import { createTrip } from '../factories/demoTrip';
import { createVehicle } from '../factories/vehicle';
import { defineScenario } from './support/variants';

/** The number keeps the address unique across variants and runs. */
function createRider(name) {
  return createAccountUser(`${name}${randomInt(1000, 10_000)}@example.com`);
}

async function signInOnLaunch({ page, t, launchApp }, name) {
  await launchApp({ vehicles: [createVehicle()], trips: [createTrip()] });
  await openAccount(page, t);
  await submitSignIn(page, await createRider(name), t);
  await getVisibleText(page, t('account.sync.states.synced')).waitFor();
}

async function captureSyncState({ page, t, captureScreen }, state) {
  await getVisibleText(page, t(`account.sync.states.${state}`)).waitFor();
  await captureScreen(`account-${state}`);
}

async function waitUntilToastHides(page, message) {
  await getVisibleText(page, message).waitFor();
  await getVisibleText(page, message).waitFor({ state: 'hidden' });
}

async function rejectPreferences(route) {
  const response = await route.fetch();
  const rejectedRecords = [{ collection: 'prefs', id: 'default', reason: 'invalidRecord' }];
  await route.fulfill({ response, json: { ...(await response.json()), rejectedRecords } });
}

defineScenario('guest account', async ({ page, t, launchApp, captureScreen }) => {
  await launchApp();
  await openAccount(page, t);
  await captureScreen('account-sign-in');

  await submitSignIn(page, { email: 'rider@example.com', password: 'wrong-password' }, t);
  await getVisibleText(page, t('account.errors.wrongCredentials')).waitFor();
  await captureScreen('account-sign-in-refused');

  await tapButton(page, t('account.reset.link'));
  await captureScreen('account-reset');
  await tapButton(page, t('account.reset.send'));
  await getVisibleText(page, t('account.reset.sentTitle')).waitFor();
  await captureScreen('account-reset-sent');

  await tapButton(page, t('account.reset.backToSignIn'));
  await page.getByRole('radio', { name: t('account.createAccount') }).tap();
  await captureScreen('account-create');
});

defineScenario('sync states', async (scenario) => {
  const { page, t } = scenario;
  await page.clock.install();
  await signInOnLaunch(scenario, 'giulia');
  await captureSyncState(scenario, 'synced');

  // The paused clock delays the sync that follows an edit by 2 s.
  await tapButton(page, t('common.back'));
  await page.clock.pauseAt(Date.now() + 10_000);
  await page.getByRole('switch').tap();
  await openAccount(page, t);
  await captureSyncState(scenario, 'pending');

  await page.context().setOffline(true);
  await captureSyncState(scenario, 'offline');
  await page.clock.resume();

  const syncRoute = new Promise((resolve) => page.route('**/sync', resolve));
  await page.context().setOffline(false);
  await captureSyncState(scenario, 'syncing');
  await (await syncRoute).abort();
  await captureSyncState(scenario, 'failed');

  await page.route('**/sync', rejectPreferences);
  await tapButton(page, t('account.sync.syncNow'));
  await captureSyncState(scenario, 'partial');
});

defineScenario('deletion and account change', async (scenario) => {
  const { page, t, captureScreen } = scenario;
  await signInOnLaunch(scenario, 'lena');

  await tapButton(page, t('account.accountDeletion.action'));
  await captureScreen('account-delete');
  await tapButton(page, t('common.cancel'));

  await tapButton(page, t('account.cloudDeletion.action'));
  await captureScreen('account-delete-cloud-data');
  await tapButton(page, t('common.delete'));
  await waitUntilToastHides(page, t('account.cloudDeletion.done'));
  await captureSyncState(scenario, 'paused');

  await tapButton(page, t('account.sync.syncNow'));
  await captureScreen('account-resume');
  await tapButton(page, t('common.cancel'));

  await page.getByRole('button', { name: t('account.signOut') }).tap();
  await waitUntilToastHides(page, t('account.signedOut'));
  await submitSignIn(page, await createRider('marco'), t);
  await getVisibleText(page, t('account.conflict.title')).waitFor();
  await captureScreen('account-conflict');

  await tapButton(page, t('account.conflict.replace'));
  await captureScreen('account-replace');
});

defineScenario('expired session', async ({ page, t, launchApp, captureScreen }) => {
  await launchApp({ storageEntries: [['isSignedIn', JSON.stringify({ version: 1, data: true })]] });
  await getVisibleText(page, t('account.sessionExpiry.message')).waitFor();
  await captureScreen('app-session-expired');

  await waitUntilToastHides(page, t('account.sessionExpiry.message'));
  await openAccount(page, t);
  await captureScreen('account-session-expired');
});

defineScenario('crash fallback', async ({ page, t, launchApp, captureScreen }) => {
  await page.addInitScript(() => {
    Storage.prototype.key = () => {
      throw new Error('The test made storage unreadable');
    };
  });
  await launchApp();
  await getVisibleText(page, t('common.crash.title')).waitFor();
  await captureScreen('app-crash');
});
