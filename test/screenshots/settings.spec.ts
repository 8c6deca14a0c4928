import { openAccount, submitSignIn } from '../e2e/support/account';
import { openTab, tapButton } from '../e2e/support/app';
import { createAccountUser } from '../emulator/support/users';
import { defineScenario } from './support/variants';

defineScenario('onboarding and settings', async ({ page, t, launchApp, captureScreen }) => {
  await launchApp({ isOnboarded: false });
  await page.getByText(t('onboarding.language.title')).waitFor();
  await captureScreen('onboarding-language');
  await tapButton(page, t('onboarding.continue'));
  await captureScreen('onboarding-units');
  await tapButton(page, t('onboarding.continue'));
  await captureScreen('onboarding-location');
  await tapButton(page, t('onboarding.location.skip'));

  await openTab(page, t('common.tabs.Settings'));
  await captureScreen('settings-guest');
  await page.getByText(t('settings.language'), { exact: true }).tap();
  await captureScreen('settings-language');
  await tapButton(page, t('common.close'));

  await tapButton(page, t('about.estimates.title'));
  await captureScreen('about-estimates');
  await page.getByText(t('about.estimates.calibration.message')).scrollIntoViewIfNeeded();
  await captureScreen('about-estimates-end');
  await tapButton(page, t('common.back'));
  await tapButton(page, t('about.sources.title'));
  await captureScreen('about-sources');
});

defineScenario('signed-in settings', async ({ page, t, launchApp, captureScreen }) => {
  await launchApp();
  await openAccount(page, t);
  await submitSignIn(page, await createAccountUser(), t);
  await page.getByText(t('account.signOut'), { exact: true }).waitFor();
  await tapButton(page, t('common.back'));
  await captureScreen('settings-signed-in');
});
