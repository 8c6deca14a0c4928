import { getButton, getVisibleText, tapButton } from '../e2e/support/app';
import { choosePlace } from '../e2e/support/placeSearch';
import { waitForSheet } from '../e2e/support/sheet';
import { dragByTouch } from '../e2e/support/touch';
import { createDailyScooter, createDemoWaypoints } from '../factories/demoTrip';
import { createDraftEntries } from '../support/tripEntries';
import { defineScenario } from './support/variants';

const LAUNCH_OPTIONS = {
  path: '/?location=denied',
  vehicles: [createDailyScooter()],
  storageEntries: createDraftEntries({ waypoints: createDemoWaypoints(['Verona']) }),
};

defineScenario('place search', async ({ page, t, launchApp, captureScreen }) => {
  const searchBox = page.getByRole('searchbox');

  async function captureSearch(name, text, expectedText) {
    await searchBox.fill(text);
    await getVisibleText(page, expectedText).waitFor();
    await captureScreen(`search-${name}`);
  }

  await launchApp(LAUNCH_OPTIONS);
  await waitForSheet(page, t('map.resizeSheet'));
  await tapButton(page, t('planner.stop.add'));
  await captureScreen('search-first-use');
  await page.context().setOffline(true);
  await captureScreen('search-offline');
  await page.context().setOffline(false);

  for (const name of ['Riva del Garda', "Sant'Ambrogio di Valpolicella", 'Lazise']) {
    await choosePlace(page, name);
    await tapButton(page, t('planner.stop.add'));
  }
  await captureScreen('search-recent');
  await getButton(page, /^Lazise,/).tap();
  await captureScreen('search-repeated-waypoint');
  await tapButton(page, t('planning.currentLocation'));
  await captureScreen('search-location-denied');

  await captureSearch('results', 'garda', 'Limone sul Garda');
  await captureSearch('no-match', 'xyzzy', t('placeSearch.noMatch.title'));
  await captureSearch('coordinates', '45.7640, 10.8101', 'Malcesine');
  await captureSearch('out-of-range', '145.76, 10.81', t('placeSearch.outOfRange.title'));
  await page.route('**/geocode', (route) => route.abort());
  await captureSearch('error', 'trento', t('placeSearch.error.title'));
  await page.route('**/geocode', () => undefined);
  await tapButton(page, t('common.retry'));
  await captureScreen('search-loading');

  await searchBox.clear();
  await tapButton(page, t('placeSearch.recent.clear'));
  await captureScreen('search-clear-recent');
});

defineScenario('map picker', async ({ page, t, launchApp, captureScreen }) => {
  const map = page.getByTestId('map').filter({ visible: true });
  await launchApp({ ...LAUNCH_OPTIONS, storageEntries: [] });
  await waitForSheet(page, t('map.resizeSheet'));
  await tapButton(page, t('planner.origin.choose'));
  await tapButton(page, t('placeSearch.chooseOnMap'));
  await captureScreen('picker-empty');

  await tapButton(page, t('common.back'));
  await choosePlace(page, 'Lazise');
  await tapButton(page, t('planner.stop.add'));
  await tapButton(page, t('placeSearch.chooseOnMap'));
  await tapButton(page, t('placeSearch.picker.confirm'));
  await captureScreen('picker-repeated-waypoint');

  await dragByTouch(map, { deltaX: 20, deltaY: 130 });
  await getVisibleText(page, /^45\.\d+, 10\.\d+$/).waitFor();
  await captureScreen('picker-named');

  await page.route('**/reverseGeocode', (route) => route.abort());
  await dragByTouch(map, { deltaX: -90, deltaY: 100 });
  await getVisibleText(page, t('placeSearch.unnamedPoint')).waitFor();
  await captureScreen('picker-unnamed');
});
