import { test } from '@playwright/test';

import { fakeProviders } from '../../dev/fakes';
import { FAILURE, injectFaults } from '../../dev/fakes/faults';
import { getVisibleText, openTab, tapButton } from '../e2e/support/app';
import {
  createSavedTripData,
  getTripCard,
  openSavedTripDetail,
  openTripDetail,
} from '../e2e/support/savedTrips';
import {
  createDailyScooter,
  createDemoWaypoints,
  createTrip,
  getDemoPlace,
  planResults,
} from '../factories/demoTrip';
import { createDraftEntries } from '../support/tripEntries';
import { defineScenario } from './support/variants';

const NOW = '2027-05-14T07:45:00.000Z';
const DAY_MS = 86_400_000;
const LONG_TRIP_NAME = 'Up the Adige valley to the Christmas market';

function createPastTrip(ageDays, name, places, overrides = {}) {
  const timestamp = new Date(Date.parse(NOW) - ageDays * DAY_MS).toISOString();
  return createTrip({
    id: `trip-${ageDays}`,
    name,
    waypoints: createDemoWaypoints(places),
    createdAt: timestamp,
    updatedAt: timestamp,
    plannedAt: timestamp,
    ...overrides,
  });
}

async function scrollToEnd(page) {
  await page.mouse.move(160, 250);
  await page.mouse.wheel(0, 3000);
}

function failStorageWrites(page) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('QuotaExceededError');
    };
  });
}

test.beforeEach(({ page }) => page.clock.setSystemTime(NOW));

defineScenario('saved trips', async ({ page, t, launchApp, captureScreen }) => {
  const deletedVehicle = createDailyScooter({ id: 'vehicle-2' });
  const data = await createSavedTripData([
    createPastTrip(0, 'Lake day', ['Verona', 'Lazise', 'Riva del Garda'], { autoCharge: true }),
    createPastTrip(1, 'To the office', ['Verona', 'Peschiera del Garda', 'Verona']),
    createPastTrip(4, 'Monte Baldo', ['Garda', 'Brentonico'], { startChargePct: 75 }),
    createPastTrip(20, 'Three lakes', ['Salò', 'Ledro'], {
      vehicle: createDailyScooter({ massKg: 200 }),
    }),
    createPastTrip(40, LONG_TRIP_NAME, ['Verona', 'Trento'], {
      vehicle: deletedVehicle,
      vehicleId: deletedVehicle.id,
      api: injectFaults(fakeProviders, { fetchWeather: FAILURE }),
      startChargePct: 60,
    }),
  ]);
  const syncedTrip = createPastTrip(9, 'Sirmione', ['Verona', 'Valeggio sul Mincio', 'Sirmione']);
  await launchApp({
    ...data,
    trips: [...data.trips, syncedTrip],
    storageEntries: [...data.storageEntries, ...createDraftEntries()],
  });
  await openTab(page, t('common.tabs.Trips'));
  await captureScreen('saved-trips-list');

  await tapButton(page, t('savedTrips.actions', { name: 'Lake day' }));
  await captureScreen('saved-trips-menu');
  await tapButton(page, t('common.close'));

  await page.context().setOffline(true);
  await scrollToEnd(page);
  await captureScreen('saved-trips-offline');
  await page.context().setOffline(false);

  await getTripCard(page, LONG_TRIP_NAME).tap();
  await captureScreen('saved-trips-replace-draft');
  await tapButton(page, t('savedTrips.replaceDraft.confirm'));
  await page.getByRole('radio', { name: 'Daily scooter' }).tap();
  await openTripDetail(page, LONG_TRIP_NAME, t);
  await captureScreen('trip-detail-outdated');
  await scrollToEnd(page);
  await captureScreen('trip-detail-unreachable-no-weather');
  await tapButton(page, t('logRide.title'));
  await captureScreen('log-ride-vehicle-deleted');
});

defineScenario('trip with a charging stop', async ({ page, t, launchApp, captureScreen }) => {
  await launchApp(await createSavedTripData([createTrip({ autoCharge: true, plannedAt: NOW })]));
  await openSavedTripDetail(page, 'Lake day', t);
  await captureScreen('trip-detail-ok');

  await page.getByRole('radio', { checked: false }).tap();
  await page.context().setOffline(true);
  await captureScreen('trip-detail-just-enough-offline');
  await page.context().setOffline(false);

  await tapButton(page, t('tripDetail.saveChanges'));
  await captureScreen('trip-detail-save-changes');
  await tapButton(page, t('common.cancel'));

  const pendingRoute = new Promise((resolve) => page.route('**/api/route', resolve));
  await tapButton(page, t('tripDetail.charging.useAnother'));
  await captureScreen('trip-detail-replanning');
  const route = await pendingRoute;
  await page.route('**/api/route', (retryRoute) => retryRoute.abort());
  await route.abort();
  await getVisibleText(page, t('planning.error.title')).waitFor();
  await captureScreen('trip-detail-replan-failed');
  await tapButton(page, t('tripDetail.keepRoute'));

  await tapButton(page, t('tripActions.rename.title'));
  await page.getByLabel(t('tripActions.name.label')).fill('');
  await tapButton(page.getByRole('dialog'), t('common.save'));
  await captureScreen('trip-detail-rename-invalid');
  await tapButton(page, t('common.cancel'));

  await tapButton(page, t('tripActions.delete.action'));
  await captureScreen('trip-detail-delete');
  await tapButton(page, t('common.delete'));
  await captureScreen('saved-trips-deleted');
  await getVisibleText(page, t('tripActions.delete.deleted')).waitFor({ state: 'hidden' });
  await captureScreen('saved-trips-empty');
});

defineScenario('unsaved trip below the reserve', async ({ page, t, launchApp, captureScreen }) => {
  async function submitArrival(text) {
    await page.getByLabel(t('logRide.fields.actualArrivalPct'), { exact: true }).fill(text);
    await tapButton(page, t('logRide.compare'));
  }

  const results = await planResults({
    vehicle: createDailyScooter({ highwayConsumptionWhKm: 67 }),
    plannedAt: NOW,
  });
  await launchApp({
    vehicles: [results.request.vehicle],
    storageEntries: createDraftEntries({ results }),
  });
  await openTripDetail(page, t('planner.result.title', { place: 'Riva del Garda' }), t);
  await captureScreen('trip-detail-below-reserve');

  await tapButton(page, t('logRide.title'));
  await captureScreen('log-ride-form');
  await submitArrival('120');
  await captureScreen('log-ride-invalid');
  await submitArrival('80');
  await captureScreen('log-ride-too-short');
  await tapButton(page, t('logRide.understood'));
  await submitArrival('74');
  await captureScreen('log-ride-out-of-range');
  await tapButton(page, t('logRide.understood'));
  await submitArrival('9.9');
  await captureScreen('log-ride-accurate');
  await tapButton(page, t('logRide.understood'));
  await submitArrival('22');
  await captureScreen('log-ride-proposal');
  await tapButton(page, t('logRide.proposal.confirm'));
  await captureScreen('log-ride-updated');
  await getVisibleText(page, t('logRide.proposal.updated', { vehicle: 'Daily scooter' })).waitFor({
    state: 'hidden',
  });

  await tapButton(page, `${t('tripDetail.charging.chargeHere')}: Lazise`);
  await captureScreen('trip-detail-charge-target');
  await tapButton(page, t('common.done'));
  await scrollToEnd(page);
  await captureScreen('trip-detail-own-charge');

  await tapButton(page, t('results.saveTrip'));
  await captureScreen('trip-detail-save');
  await failStorageWrites(page);
  await tapButton(page.getByRole('dialog'), t('common.save'));
  await captureScreen('trip-detail-save-failed');
});

defineScenario(
  'trip tomorrow with an unknown plug',
  async ({ page, t, launchApp, captureScreen }) => {
    const unnamedCharger = {
      ...getDemoPlace('Malcesine'),
      id: 'node-1',
      label: '',
      connectors: [],
    };
    const trip = createPastTrip(0, 'Lake day', ['Verona', 'Riva del Garda'], {
      autoCharge: true,
      departureAt: '2027-05-15T07:00:00.000Z',
      api: { ...fakeProviders, fetchChargers: async () => [unnamedCharger] },
    });
    await launchApp(await createSavedTripData([trip]));
    await openSavedTripDetail(page, 'Lake day', t);
    await captureScreen('trip-detail-unknown-plug');

    await page.evaluate(() => {
      URL.createObjectURL = () => {
        throw new Error('NotSupportedError');
      };
    });
    await tapButton(page, t('tripDetail.export.action'));
    await captureScreen('trip-detail-export-failed');
  }
);
