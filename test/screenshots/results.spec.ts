import { expect } from '@playwright/test';

import { fakeProviders } from '../../dev/fakes';
import { FAILURE, injectFaults } from '../../dev/fakes/faults';
import { getButton, tapButton } from '../e2e/support/app';
import { waitForSheet } from '../e2e/support/sheet';
import { dragByTouch } from '../e2e/support/touch';
import { createDailyScooter, createDemoWaypoints, planResults } from '../factories/demoTrip';
import { createStraightRoute } from '../factories/straightRoad';
import { createDraftEntries } from '../support/tripEntries';
import { defineScenario } from './support/variants';

async function showResults({ page, t, launchApp }, results, appOptions = {}) {
  const storageEntries = createDraftEntries({ results });
  await launchApp({ vehicles: [results.request.vehicle], storageEntries, ...appOptions });
  const place = results.request.waypoints.at(-1).label;
  const resultCard = page.getByRole('button', { name: t('planner.result.title', { place }) });
  // A tap on a sheet that is still off screen would scroll the whole page.
  await expect(resultCard).toBeInViewport();
  await resultCard.tap();
  await getButton(page, t('results.selectRoute')).waitFor();
  await waitForSheet(page, t('map.resizeSheet'));
}

/** Scrolls by touch on a small phone, where Playwright's own scrolling would displace the sheet. */
async function scrollPastSummary(page) {
  if (page.viewportSize().height >= 700) return;
  await dragByTouch(page.getByRole('heading', { name: 'Riva del Garda' }), { deltaY: -210 });
}

async function tapPlanAgain({ page, t }) {
  await scrollPastSummary(page);
  await tapButton(page, t('routeWarnings.outdated.planAgain'));
}

defineScenario('route results with a charging stop', async (scenario) => {
  const { page, t, captureScreen } = scenario;
  await showResults(scenario, await planResults({ autoCharge: true }));
  await captureScreen('results-ok');

  await scrollPastSummary(page);
  await dragByTouch(page.getByTestId('battery-chart'), {
    deltaX: 20,
    beforeRelease: () => captureScreen('results-scrubbing'),
  });

  await tapButton(page, t('map.resizeSheet'));
  await captureScreen('results-expanded');
});

defineScenario('route results below the reserve', async (scenario) => {
  const { page, t, captureScreen } = scenario;
  await showResults(scenario, await planResults());
  await captureScreen('results-below-reserve');

  await page.getByRole('button', { name: t('results.batteryChip', { charge: '85' }) }).tap();
  await captureScreen('results-recalculation-warning');
  await dragByTouch(page.getByRole('slider', { name: t('planning.reserve') }), { deltaX: -120 });
  await captureScreen('results-recalculation');

  await tapButton(page, t('common.done'));
  await page.getByRole('tab').nth(2).tap();
  await captureScreen('results-unreachable');

  await page.context().setOffline(true);
  await captureScreen('results-offline');
});

defineScenario('route results replanned', async (scenario) => {
  const { page, t, captureScreen } = scenario;
  const api = injectFaults(fakeProviders, { fetchWeather: FAILURE });
  const results = await planResults({ api, startChargePct: 100 });
  await showResults(scenario, results, { vehicles: [createDailyScooter({ capacityKwh: 6 })] });
  await captureScreen('results-outdated-no-weather');

  await page.route('**/api/route', () => undefined);
  await tapPlanAgain(scenario);
  await captureScreen('results-loading');
  await tapButton(page, t('common.cancel'));

  await page.route('**/api/route', (route) => route.abort());
  await tapPlanAgain(scenario);
  await getButton(page, t('common.retry')).waitFor();
  await captureScreen('results-error');
});

defineScenario('route results over a pass, in imperial units', async (scenario) => {
  const elevationsM = Array.from({ length: 221 }, (_, index) => 2300 - 20 * Math.abs(index - 110));
  const fetchRoutes = async ({ waypoints }) => [
    createStraightRoute(waypoints, () => ({ distanceM: 22_000, elevationsM })),
  ];
  const results = await planResults({
    api: { ...fakeProviders, fetchRoutes },
    vehicle: createDailyScooter({ capacityKwh: 2, consumptionWhKm: 18 }),
    waypoints: createDemoWaypoints(['Verona', 'Lazise']),
    reservePct: 0,
  });
  await showResults(scenario, results, { preferences: { units: 'imperial' } });
  await scenario.captureScreen('results-empty-on-climb');
});

const CHARGING_FAILURES = {
  'connector-mismatch': {
    api: {
      ...fakeProviders,
      async fetchChargers(request) {
        const chargers = await fakeProviders.fetchChargers(request);
        return chargers.map((charger) => ({ ...charger, connectors: ['type2'] }));
      },
    },
  },
  'no-charging-found': {
    api: { ...fakeProviders, fetchChargers: async () => [] },
    startChargePct: 95,
    selectedRouteIndex: 2,
  },
  'charging-request-failed': { api: injectFaults(fakeProviders, { fetchChargers: FAILURE }) },
  'stop-limit': {
    vehicle: createDailyScooter({ capacityKwh: 3, connectors: ['household', 'type2'] }),
    waypoints: createDemoWaypoints(Array(3).fill(['Verona', 'Riva del Garda']).flat()),
  },
};

for (const [name, inputs] of Object.entries(CHARGING_FAILURES)) {
  defineScenario(`route results with ${name}`, async (scenario) => {
    await showResults(scenario, await planResults({ autoCharge: true, ...inputs }));
    await scenario.captureScreen(`results-${name}`);
  });
}
