import { getButton, getVisibleText, openTab, tapButton } from '../e2e/support/app';
import { waitForSheet } from '../e2e/support/sheet';
import {
  createDailyScooter,
  createDemoWaypoints,
  createTrip,
  planResults,
  TEN_STOP_TOUR,
} from '../factories/demoTrip';
import { createCachedResultsEntries, createDraftEntries } from '../support/tripEntries';
import { defineScenario } from './support/variants';

const DAY_MS = 86_400_000;
const VEHICLES = [
  createDailyScooter(),
  createDailyScooter({
    id: 'vehicle-2',
    type: 'motorcycle',
    name: 'Zero SR/F',
    capacityKwh: 12.6,
    consumptionWhKm: 65,
    isActive: false,
  }),
];

async function tapRow(page, name) {
  await page.getByRole('button', { name }).last().tap();
}

defineScenario('Planner with an empty garage', async ({ page, t, launchApp, captureScreen }) => {
  await launchApp();
  await waitForSheet(page, t('map.resizeSheet'));
  await captureScreen('planner-empty-garage');
});

defineScenario('Planner and its pickers', async ({ page, t, launchApp, captureScreen }) => {
  const storageEntries = createDraftEntries({ autoCharge: true, isCurrentLocation: true });
  await launchApp({ vehicles: VEHICLES, storageEntries });
  await waitForSheet(page, t('map.resizeSheet'));
  await captureScreen('planner-ready');

  await tapButton(page, t('planner.vehicle.change', { name: 'Daily scooter' }));
  await captureScreen('planner-vehicle-picker');
  await tapButton(page, t('common.close'));

  await page.getByRole('button', { name: t('planner.chips.reserve', { value: '15' }) }).tap();
  await captureScreen('planner-expanded');

  await tapRow(page, t('planner.departure.title'));
  await tapRow(page, t('common.day.tomorrow'));
  await captureScreen('planner-departure-picker');
  await page.getByRole('radio').nth(9).tap();

  await tapRow(page, t('planner.stopCharging.title'));
  await captureScreen('planner-stop-charging');
  await tapRow(page, 'Lazise');
  await tapButton(page, t('common.done'));
  await tapButton(page, t('planner.stop.addReturn'));
  await tapButton(page, t('map.resizeSheet'));
  await captureScreen('planner-commute');

  await tapButton(page, t('planner.newTrip.action'));
  await captureScreen('planner-new-trip');
  await tapButton(page, t('planner.newTrip.confirm'));
  await getVisibleText(page, t('planner.needsStop')).waitFor();
  await captureScreen('planner-no-stop');
});

defineScenario('Planner without a location', async ({ page, t, launchApp, captureScreen }) => {
  await launchApp({ vehicles: VEHICLES, path: '/?location=denied' });
  await waitForSheet(page, t('map.resizeSheet'));
  await captureScreen('planner-location-denied');

  await tapButton(page, t('common.close'));
  await captureScreen('planner-no-origin');
});

defineScenario('Planner with 10 stops', async ({ page, t, launchApp, captureScreen }) => {
  const storageEntries = createDraftEntries({
    waypoints: createDemoWaypoints(TEN_STOP_TOUR),
    autoCharge: true,
    excludedChargerIds: ['node-1'],
  });
  await launchApp({ vehicles: VEHICLES, storageEntries });
  await waitForSheet(page, t('map.resizeSheet'));
  await captureScreen('planner-ten-stops');

  await page.getByRole('button', { name: t('planner.chips.reserve', { value: '15' }) }).tap();
  await captureScreen('planner-ten-stops-options');
});

defineScenario('Planner with a saved trip', async ({ page, t, launchApp, captureScreen }) => {
  const trip = createTrip({ autoCharge: true });
  const orphanedTrip = createTrip({ id: 'trip-2', name: 'Old commute', vehicleId: 'vehicle-3' });
  const results = await planResults({
    ...trip,
    plannedAt: new Date(Date.now() - DAY_MS).toISOString(),
  });
  await launchApp({
    vehicles: VEHICLES,
    trips: [trip, orphanedTrip],
    storageEntries: [
      ...createDraftEntries({ tripId: trip.id, results }),
      ...createCachedResultsEntries(trip.id, results),
    ],
  });
  await waitForSheet(page, t('map.resizeSheet'));
  await captureScreen('planner-result');

  await page.context().setOffline(true);
  await getVisibleText(page, t('common.offline')).waitFor();
  await captureScreen('planner-offline');
  await page.context().setOffline(false);

  await tapButton(page, t('planner.stop.remove', { place: 'Lazise' }));
  await captureScreen('planner-outdated');

  await page.route('**/api/route', (route) =>
    route.fulfill({ status: 504, json: { error: { code: 'upstreamTimeout', message: '' } } })
  );
  await tapButton(page, t('planner.plan'));
  await getButton(page, t('planner.result.showEarlier')).waitFor();
  await captureScreen('planner-error');

  await openTab(page, t('common.tabs.Trips'));
  await getVisibleText(page, 'Old commute').tap();
  await tapButton(page, t('savedTrips.replaceDraft.confirm'));
  await getVisibleText(page, t('planner.vehicle.deletedTitle')).waitFor();
  await captureScreen('planner-deleted-vehicle');

  await page.getByRole('radio', { name: 'Zero SR/F' }).tap();
  await captureScreen('planner-not-planned');
});
