import { expect, test } from '@playwright/test';

import { createAccountUser } from '../emulator/support/users';
import { createTrip } from '../factories/demoTrip';
import { openAccount, submitSignIn } from './support/account';
import { getVisibleText, openApp, openTab, tapButton } from './support/app';
import { createSavedTripData, getTripCard } from './support/savedTrips';

async function openSignedInDevice(browser, credentials, storedData) {
  const page = await (await browser.newContext()).newPage();
  await openApp(page, storedData);
  await openAccount(page);
  await submitSignIn(page, credentials);
  await getVisibleText(page, 'Everything is synced').waitFor();
  return page;
}

async function openTabFromAccount(page, tabName) {
  await tapButton(page, 'Back');
  await openTab(page, tabName);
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

function waitForUpload(page, recordName) {
  return page.waitForResponse(
    (response) =>
      response.url().endsWith('/sync') && response.request().postData()?.includes(recordName)
  );
}

test.afterEach(({ browser }) => Promise.all(browser.contexts().map((context) => context.close())));

test('check 11: a vehicle added on one device appears on the other', async ({ browser }) => {
  const credentials = await createAccountUser();
  const firstDevice = await openSignedInDevice(browser, credentials);
  const secondDevice = await openSignedInDevice(browser, credentials);
  await openTabFromAccount(firstDevice, 'Garage');

  await Promise.all([
    waitForUpload(firstDevice, 'City runabout'),
    addVehicle(firstDevice, 'City runabout'),
  ]);
  await tapButton(secondDevice, 'Sync now');
  await openTabFromAccount(secondDevice, 'Garage');

  await expect(secondDevice.getByText('City runabout').last()).toBeVisible();
});

test("a synced edit of a trip's inputs drops its cached results", async ({ browser }) => {
  const credentials = await createAccountUser();
  const editedTrip = createTrip({ startChargePct: 60, updatedAt: '2020-01-02T08:00:00.000Z' });
  const storedData = await createSavedTripData([
    createTrip({ updatedAt: '2020-01-01T08:00:00.000Z' }),
  ]);
  const firstDevice = await openSignedInDevice(browser, credentials, storedData);
  await openTabFromAccount(firstDevice, 'Trips');
  await getVisibleText(firstDevice, /^Arrives/).waitFor();

  await openSignedInDevice(browser, credentials, { trips: [editedTrip] });
  await openAccount(firstDevice);
  await tapButton(firstDevice, 'Sync now');
  await openTabFromAccount(firstDevice, 'Trips');

  await expect(getTripCard(firstDevice, 'Lake day')).toContainText('Ready to plan');
});
