import { i18n } from '../../../src/shared/i18n';
import { openTab, tapButton } from './app';

const translateToEnglish = i18n.getFixedT('en');

export async function openAccount(page, t = translateToEnglish) {
  await openTab(page, t('common.tabs.Settings'));
  await page.getByRole('button', { name: t('account.title') }).tap();
}

export async function submitSignIn(page, { email, password }, t = translateToEnglish) {
  await page.getByLabel(t('account.email'), { exact: true }).fill(email);
  await page.getByLabel(t('account.password'), { exact: true }).fill(password);
  await tapButton(page, t('account.signIn'));
}
