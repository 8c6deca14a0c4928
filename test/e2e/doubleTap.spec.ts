import { expect, test } from '@playwright/test';

import { createDailyScooter, createDemoWaypoints } from '../factories/demoTrip';
import { createDraftEntries } from '../support/tripEntries';
import { getButton, getVisibleText, openApp, openTab, tapButton } from './support/app';
import { waitForSheet } from './support/sheet';
import { doubleTap } from './support/touch';

test('a double tap on Continue advances one onboarding step', async ({ page }) => {
  await openApp(page, { isOnboarded: false });

  await doubleTap(getButton(page, 'Continue'));

  await expect(getVisibleText(page, 'Choose your units')).toBeVisible();
});

test('a double tap on Remove removes one stop', async ({ page }) => {
  const waypoints = createDemoWaypoints([
    'Verona',
    'Lazise',
    'Garda',
    'Malcesine',
    'Trento',
    'Brescia',
    'Salò',
  ]);
  await openApp(page, {
    vehicles: [createDailyScooter()],
    storageEntries: createDraftEntries({ waypoints }),
  });
  await waitForSheet(page);

  await doubleTap(getButton(page, 'Remove Lazise'));

  await expect(getButton(page, 'Stop 1: Garda')).toBeVisible();
});

test('a double tap in a dialog does not reach the screen under it', async ({ page }) => {
  const vehicles = ['A', 'B', 'C', 'D'].map((name) => createDailyScooter({ id: name, name }));
  await openApp(page, { vehicles });
  await openTab(page, 'Garage');
  await tapButton(page, 'Actions for A');
  await tapButton(page, 'Delete');

  await doubleTap(getButton(page, 'Delete'));

  await expect(page.getByRole('heading', { name: 'Garage' })).toBeVisible();
});
