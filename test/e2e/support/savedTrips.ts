import { i18n } from '../../../src/shared/i18n';
import { createDailyScooter, planResults } from '../../factories/demoTrip';
import { createCachedResultsEntries } from '../../support/tripEntries';
import { getVisibleText, openTab, tapButton } from './app';
import { waitForStableBox } from './layout';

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

/** Goes from Planner to the details of the results that it shows under `name`. */
export async function openTripDetail(page, name, t) {
  await page.getByRole('tab', { name: t('common.tabs.Planner'), selected: true }).waitFor();
  await waitForStableBox(getTripCard(page, name));
  await getTripCard(page, name).tap();
  await tapButton(page, t('results.selectRoute'));
}

export async function openSavedTripDetail(page, name, t = i18n.getFixedT('en')) {
  await openTab(page, t('common.tabs.Trips'));
  await getTripCard(page, name).tap();
  await openTripDetail(page, name, t);
}
