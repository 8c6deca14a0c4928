import { screen } from '@testing-library/react-native';

import { createDailyScooter } from '../factories/demoTrip';
import { createRoadApi } from '../factories/roadPlan';
import { createRoadWaypoints } from '../factories/straightRoad';
import { createVehicle } from '../factories/vehicle';
import { advanceTime, pressButton, renderApp } from './renderApp';
import { createDraftEntries } from './tripEntries';

/** Presses Plan for the demo trip. `inputs` are those of `createDraftEntries`. */
export async function planDemoTrip({
  vehicle = createDailyScooter(),
  api,
  faults,
  preferences,
  ...inputs
} = {}) {
  const storageEntries = createDraftEntries(inputs);
  const app = await renderApp({ vehicles: [vehicle], storageEntries, api, faults, preferences });
  await pressButton('Plan');
  await advanceTime(0);
  return app;
}

/** Presses Plan for `positions` on the straight road: from 100 %, at 2.5 % a kilometre. */
export function planRoadTrip(positions, { chargers, weather, getLegOverrides, ...options } = {}) {
  return planDemoTrip({
    vehicle: createVehicle(),
    api: createRoadApi({ chargers, weather, getLegOverrides }),
    waypoints: createRoadWaypoints(positions),
    startChargePct: 100,
    ...options,
  });
}

/** Launches the app with stored `results` of the demo trip, and opens them from Planner. */
export async function showResults(results, appOptions = {}) {
  const storageEntries = createDraftEntries({ results });
  await renderApp({ vehicles: [createDailyScooter()], storageEntries, ...appOptions });
  await pressButton(/To Riva del Garda/);
}

export function getGauge() {
  return screen.getByRole('img', { name: /^Battery on arrival/ });
}

export function getRouteTabs() {
  return screen.queryAllByRole('tab', { name: /^Route \d/ });
}
