import { fakeProviders } from '../../dev/fakes';
import { FAILURE, injectFaults } from '../../dev/fakes/faults';
import { getButton, tapButton } from '../e2e/support/app';
import { dragByTouch } from '../e2e/support/touch';
import { createDailyScooter, createDemoWaypoints, planResults } from '../factories/demoTrip';
import { createDraftEntries } from '../support/tripEntries';
import { defineScenario } from './support/variants';

async function showResults({ page, t, launchApp }, results, vehicle = results.request.vehicle) {
  await launchApp({ vehicles: [vehicle], storageEntries: createDraftEntries({ results }) });
  const place = results.request.waypoints.at(-1).label;
  await page.getByRole('button', { name: t('planner.result.title', { place }) }).tap();
}

defineScenario('route results with a charging stop', async (scenario) => {
  const { page, t, captureScreen } = scenario;
  await showResults(scenario, await planResults({ autoCharge: true }));
  await captureScreen('results-ok');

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

  await tapButton(page, t('results.batteryChip', { charge: '85 %' }));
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
  await showResults(scenario, results, createDailyScooter({ capacityKwh: 6 }));
  await captureScreen('results-outdated-no-weather');

  await page.route('**/api/route', () => undefined);
  await tapButton(page, t('routeWarnings.outdated.planAgain'));
  await captureScreen('results-loading');
  await tapButton(page, t('common.cancel'));

  await page.route('**/api/route', (route) => route.abort());
  await tapButton(page, t('routeWarnings.outdated.planAgain'));
  await getButton(page, t('common.retry')).waitFor();
  await captureScreen('results-error');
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
