import { expect } from '@playwright/test';

import { i18n } from '../../../src/shared/i18n';
import { createDailyScooter, planResults } from '../../factories/demoTrip';
import { createCachedResultsEntries } from '../../support/tripEntries';
import { getVisibleText, openTab, tapButton } from './app';

const SETTLE_INTERVAL_MS = 400;

/** Returns the options of `openApp` for a phone with `trips` and their cached results. */
export async function createSavedTripData(trips) {
  const entryLists = await Promise.all(
    trips.map(async (trip) => createCachedResultsEntries(trip.id, await planResults(trip)))
  );
  return { vehicles: [createDailyScooter()], trips, storageEntries: entryLists.flat() };
}

export function getTripCard(page, name) {
  return page.getByRole('button').filter({ has: getVisibleText(page, name) });
}

/** Planner's sheet starts to move some frames after it appears, which Playwright does not await. */
async function waitUntilSettled(locator) {
  await expect(async () => {
    const earlierBox = await locator.boundingBox();
    await locator.page().waitForTimeout(SETTLE_INTERVAL_MS);
    expect(await locator.boundingBox()).toEqual(earlierBox);
  }).toPass();
}

/** Goes from Planner to the details of the results that it shows under `name`. */
export async function openTripDetail(page, name, t) {
  await page.getByRole('tab', { name: t('common.tabs.Planner'), selected: true }).waitFor();
  await waitUntilSettled(getTripCard(page, name));
  await getTripCard(page, name).tap();
  await tapButton(page, t('results.selectRoute'));
}

export async function openSavedTripDetail(page, name, t = i18n.getFixedT('en')) {
  await openTab(page, t('common.tabs.Trips'));
  await getTripCard(page, name).tap();
  await openTripDetail(page, name, t);
}
