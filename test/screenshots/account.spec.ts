import { openAccount, submitSignIn } from '../e2e/support/account';
import { getVisibleText, tapButton } from '../e2e/support/app';
import { createAccountUser } from '../emulator/support/users';
import { createVehicle } from '../factories/vehicle';
import { defineScenario } from './support/variants';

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

defineScenario('signed-in account', async ({ page, t, launchApp, captureScreen }) => {
  async function captureSyncState(state) {
    await getVisibleText(page, t(`account.sync.states.${state}`)).waitFor();
    await captureScreen(`account-${state}`);
  }

  await launchApp({ vehicles: [createVehicle()] });
  await openAccount(page, t);
  await submitSignIn(page, await createAccountUser(), t);
  await captureSyncState('synced');

  await page.context().setOffline(true);
  await tapButton(page, t('common.back'));
  await page.getByRole('switch').tap();
  await openAccount(page, t);
  await captureSyncState('offline');

  const syncRoute = new Promise((resolve) => page.route('**/sync', resolve));
  await page.context().setOffline(false);
  await captureSyncState('syncing');
  await page.route('**/sync', (route) => route.abort());
  await (await syncRoute).abort();
  await captureSyncState('failed');
  await page.unroute('**/sync');

  await tapButton(page, t('account.accountDeletion.action'));
  await captureScreen('account-delete');
  await tapButton(page, t('common.cancel'));

  await tapButton(page, t('account.cloudDeletion.action'));
  await captureScreen('account-delete-cloud-data');
  await tapButton(page, t('common.delete'));
  await captureSyncState('paused');

  await page.getByRole('button', { name: t('account.signOut') }).tap();
  await submitSignIn(page, await createAccountUser(), t);
  await getVisibleText(page, t('account.conflict.title')).waitFor();
  await captureScreen('account-conflict');
});
