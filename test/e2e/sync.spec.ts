import { expect, test } from '@playwright/test';

import { createAccountUser } from '../emulator/support/users';
import { openAccount, submitSignIn } from './support/account';
import { getVisibleText, openApp, openTab, tapButton } from './support/app';

async function openSignedInDevice(browser, credentials) {
  const page = await (await browser.newContext()).newPage();
  await openApp(page);
  await openAccount(page);
  await submitSignIn(page, credentials);
  await getVisibleText(page, 'Everything is synced').waitFor();
  return page;
}

async function openGarageFromAccount(page) {
  await tapButton(page, 'Back');
  await openTab(page, 'Garage');
}

async function addVehicle(page, name) {
  await tapButton(page, 'Add vehicle');
  const values = {
    Name: name,
    'Usable capacity': '1,74',
    Consumption: '30',
    'Top speed': '45',
    'Total mass': '175',
  };
  for (const [label, value] of Object.entries(values)) {
    await page.getByRole('textbox', { name: label, exact: true }).fill(value);
  }
  await tapButton(page, 'Save');
}

test('check 11: a vehicle added on one device appears on the other', async ({ browser }) => {
  const credentials = await createAccountUser();
  const firstDevice = await openSignedInDevice(browser, credentials);
  const secondDevice = await openSignedInDevice(browser, credentials);
  await openGarageFromAccount(firstDevice);

  await Promise.all([
    firstDevice.waitForResponse('**/sync'),
    addVehicle(firstDevice, 'City runabout'),
  ]);
  await tapButton(secondDevice, 'Sync now');
  await openGarageFromAccount(secondDevice);

  await expect(secondDevice.getByText('City runabout').last()).toBeVisible();
});
