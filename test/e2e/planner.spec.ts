import { expect, test } from '@playwright/test';

import {
  createDailyScooter,
  createDemoWaypoints,
  getDemoPlace,
  TEN_STOP_TOUR,
} from '../factories/demoTrip';
import { createDraftEntries } from '../support/tripEntries';
import { getButton, getVisibleText, openApp, tapButton } from './support/app';
import { choosePlace } from './support/placeSearch';
import { waitForSheet } from './support/sheet';
import { dragByTouch } from './support/touch';

const ROW_HEIGHT = 53;

async function openPlanner(page, placeNames) {
  const storageEntries = createDraftEntries({ waypoints: createDemoWaypoints(placeNames) });
  await openApp(page, { vehicles: [createDailyScooter()], storageEntries });
  await waitForSheet(page);
}

test('plans Verona, Lazise and Riva del Garda from search, with three alternatives', async ({
  page,
}) => {
  await openApp(page, { vehicles: [createDailyScooter()], path: '/?location=denied' });
  await waitForSheet(page);

  await tapButton(page, 'Choose starting point');
  await choosePlace(page, 'Verona');
  await tapButton(page, 'Add stop');
  await choosePlace(page, 'Lazise');
  await tapButton(page, 'Add stop');
  await choosePlace(page, 'Riva del Garda');
  await tapButton(page, 'Plan');

  await expect(page.getByRole('tab', { name: /^Route \d/ })).toHaveCount(3);
  await expect(getVisibleText(page, 'Arrive in Riva del Garda')).toBeVisible();
});

test('check 6: dragging the second stop above the first clears the results and changes the first leg', async ({
  page,
}) => {
  // The run can cross midnight.
  const resultCard = page.getByRole('button', { name: /planned (today|yesterday)/ });
  await openPlanner(page, ['Verona', 'Lazise', 'Garda']);
  await tapButton(page, 'Plan');
  await getButton(page, 'Select route').waitFor();
  await tapButton(page, 'Back');
  await resultCard.waitFor();

  await dragByTouch(getButton(page, 'Reorder Garda'), { deltaY: -ROW_HEIGHT });

  await expect(getButton(page, 'Stop 1: Garda')).toBeVisible();
  await expect(resultCard).toBeHidden();
  const routeRequest = page.waitForRequest((request) => request.url().endsWith('/route'));
  await tapButton(page, 'Plan');
  const { lat, lng } = getDemoPlace('Garda');
  expect((await routeRequest).postDataJSON().waypoints[1]).toEqual({ lat, lng });
});

test('drops a stop last when a fast drag skips the other rows', async ({ page }) => {
  await openPlanner(page, ['Verona', 'Lazise', 'Garda']);

  await dragByTouch(getButton(page, 'Reorder Lazise'), { deltaY: 4 * ROW_HEIGHT, stepCount: 3 });

  await expect(getButton(page, 'Stop 2: Lazise')).toBeVisible();
});

test('puts a dragged stop back when it would follow the same place', async ({ page }) => {
  await openPlanner(page, ['Verona', 'Lazise', 'Verona']);
  const returnStop = getButton(page, 'Stop 2: Verona');
  await returnStop.tap({ trial: true });
  const initialBox = await returnStop.boundingBox();

  await dragByTouch(getButton(page, 'Reorder Verona'), { deltaY: -ROW_HEIGHT });

  await expect(getVisibleText(page, 'The same place can’t come twice in a row.')).toBeVisible();
  await expect.poll(() => returnStop.boundingBox()).toEqual(initialBox);
});

test('scrolls the last of 10 stops clear of the fixed controls', async ({ page }) => {
  await openPlanner(page, TEN_STOP_TOUR);

  await dragByTouch(getButton(page, 'Stop 5: Gargnano'), { deltaY: -6 * ROW_HEIGHT });

  const stopBox = await page.getByRole('button', { name: /^Stop 10:/ }).boundingBox();
  const controlBox = await getButton(page, 'Trip options').boundingBox();
  expect(stopBox.y + stopBox.height).toBeLessThan(controlBox.y);
});

test('reorders the last of 10 stops in a scrolled list', async ({ page }) => {
  await openPlanner(page, TEN_STOP_TOUR);
  await dragByTouch(getButton(page, 'Stop 5: Gargnano'), { deltaY: -6 * ROW_HEIGHT });

  await dragByTouch(getButton(page, "Reorder Sant'Ambrogio di Valpolicella"), {
    deltaY: -2 * ROW_HEIGHT,
  });

  await expect(getButton(page, "Stop 8: Sant'Ambrogio di Valpolicella")).toBeVisible();
});

test('scrolls the list while a dragged stop is held at its edge', async ({ page }) => {
  await openPlanner(page, TEN_STOP_TOUR);

  await dragByTouch(getButton(page, 'Reorder Salò'), {
    deltaY: 2.7 * ROW_HEIGHT,
    beforeRelease: () => expect(getButton(page, 'Stop 2: Sirmione')).not.toBeInViewport(),
  });

  await expect(page.getByRole('button', { name: /^Stop (9|10): Salò/ })).toBeVisible();
});

test('keeps the sheet in place while another screen covers it', async ({ page }) => {
  await openPlanner(page, ['Verona', 'Lazise']);
  const initialBox = await getButton(page, 'Add stop').boundingBox();

  await tapButton(page, 'Add stop');
  await tapButton(page, 'Back');
  await waitForSheet(page);

  expect(await getButton(page, 'Add stop').boundingBox()).toEqual(initialBox);
});

test('replaces the chips with the sliders when the sheet is dragged up', async ({ page }) => {
  await openPlanner(page, ['Verona', 'Lazise']);

  await dragByTouch(getButton(page, 'Expand or collapse the panel'), { deltaY: -320 });

  await expect(getButton(page, 'Trip options')).toBeHidden();
  await expect(page.getByRole('slider', { name: 'Reserve' })).toBeInViewport();
});
