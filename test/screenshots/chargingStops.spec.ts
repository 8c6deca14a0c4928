import { getButton, tapButton } from '../e2e/support/app';
import { createSavedTripData, openSavedTripDetail } from '../e2e/support/savedTrips';
import { createTrip } from '../factories/demoTrip';
import { defineScenario } from './support/variants';

defineScenario('old trip with only one charger', async ({ page, t, launchApp, captureScreen }) => {
  await page.clock.setSystemTime('2027-05-14T07:45:00.000Z');
  const trip = createTrip({ autoCharge: true, plannedAt: '2027-05-13T15:20:00.000Z' });
  await launchApp(await createSavedTripData([trip]));
  await openSavedTripDetail(page, trip.name, t);
  await captureScreen('trip-detail-past-departure');

  await page.route('**/api/chargers', (route) => route.fulfill({ json: [] }));
  await tapButton(page, t('tripDetail.charging.useAnother'));
  await getButton(page, t('routeWarnings.fixes.allowExcludedChargers')).waitFor();
  await captureScreen('trip-detail-no-other-charger');
});
