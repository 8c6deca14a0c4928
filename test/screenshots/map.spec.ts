import { tapButton } from '../e2e/support/app';
import { createDailyScooter, createDemoWaypoints } from '../factories/demoTrip';
import { createDraftEntries } from '../support/tripEntries';
import { defineScenario } from './support/variants';

function createLaunchOptions(places) {
  return {
    vehicles: [createDailyScooter()],
    storageEntries: createDraftEntries({ waypoints: createDemoWaypoints(places) }),
  };
}

defineScenario('map of a return trip', async ({ page, t, launchApp, captureScreen }) => {
  await launchApp(createLaunchOptions(['Verona', 'Lazise', 'Riva del Garda', 'Lazise', 'Verona']));
  await tapButton(page, t('planner.plan'));
  await page.getByText(t('map.empty.caption')).filter({ visible: true }).first().waitFor();
  await captureScreen('map-return-trip');

  await page.mouse.move(160, 150);
  await page.mouse.wheel(0, -1200);
  await captureScreen('map-zoomed');
});

defineScenario('map outside the demo region', async ({ page, launchApp, captureScreen }) => {
  await launchApp(
    createLaunchOptions([
      { label: 'Dossenheim', lat: 49.4492, lng: 8.6732 },
      { label: 'Schwetzingen', lat: 49.3847, lng: 8.583 },
    ])
  );
  await page.getByTestId('map').waitFor();
  await captureScreen('map-outside-region');
});
