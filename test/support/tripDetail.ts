import { screen } from '@testing-library/react-native';

import { createDailyScooter, createTrip, planResults } from '../factories/demoTrip';
import { createRoadApi } from '../factories/roadPlan';
import { createRoadWaypoints } from '../factories/straightRoad';
import { createVehicle } from '../factories/vehicle';
import { advanceTime, openTab, pressButton, renderApp, user } from './renderApp';
import { createCachedResultsEntries, createDraftEntries } from './tripEntries';

/** Goes from Planner to the details of the results that it shows. */
export async function openTripDetail() {
  await pressButton(/ · planned /);
  await pressButton('Select route');
}

/** Launches the app on the details of an unsaved trip. `inputs` are those of `planResults`. */
export async function renderTripDetail(inputs = {}, appOptions = {}) {
  const results = await planResults(inputs);
  const app = await renderApp({
    vehicles: [results.request.vehicle],
    storageEntries: createDraftEntries({ results }),
    ...appOptions,
  });
  await openTripDetail();
  return app;
}

/** Starts from 100 % on the straight road, which takes 2.5 % and 1.5 min a kilometre. */
export function renderRoadTripDetail(positions, { chargers, ...inputs } = {}) {
  return renderTripDetail({
    vehicle: createVehicle(),
    api: createRoadApi({ chargers }),
    waypoints: createRoadWaypoints(positions),
    startChargePct: 100,
    ...inputs,
  });
}

/** Launches the app on the Trips tab, which lists "Lake day" with its cached results. */
export async function renderSavedTrip(tripOverrides = {}, appOptions = {}) {
  const trip = createTrip(tripOverrides);
  const app = await renderApp({
    vehicles: [createDailyScooter()],
    trips: [trip],
    storageEntries: createCachedResultsEntries(trip.id, await planResults(trip)),
    ...appOptions,
  });
  await openTab('Trips');
  await advanceTime(0);
  return app;
}

export async function openSavedTripDetail(name) {
  await openTab('Trips');
  await pressButton(name);
  await openTripDetail();
}

export async function renderSavedTripDetail(tripOverrides) {
  const app = await renderSavedTrip({ autoCharge: true, ...tripOverrides });
  await openSavedTripDetail(tripOverrides?.name ?? 'Lake day');
  return app;
}

export async function submitTripName(name) {
  await user.paste(screen.getByLabelText('Trip name'), name);
  await pressButton('Save');
  await advanceTime(0);
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}
