import { expect, test } from '@playwright/test';

import { createDailyScooter } from '../factories/demoTrip';
import { createDraftEntries } from '../support/tripEntries';
import { getVisibleText, openApp, tapButton } from './support/app';
import { dragByTouch } from './support/touch';

function getChart(page) {
  return page.getByRole('img', { name: /^Chart/ });
}

function getMapCursor(page) {
  return page.getByRole('img', { name: /^Position after/ });
}

function getStartChargeSlider(page) {
  return page.getByRole('slider', { name: 'Start charge' });
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { vehicles: [createDailyScooter()], storageEntries: createDraftEntries() });
  await tapButton(page, 'Plan');
  await getChart(page).waitFor();
});

test('a slider drag recalculates before release, without a request', async ({ page }) => {
  await tapButton(page, 'Start 85 %');
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await dragByTouch(getStartChargeSlider(page), {
    deltaX: 185,
    beforeRelease: () =>
      expect(page.getByRole('tab').first()).toHaveAccessibleName(/24.9\s% on arrival, OK/),
  });

  expect(requestUrls).toEqual([]);
});

test('a slider keeps its position when the status changes', async ({ page }) => {
  await tapButton(page, 'Start 85 %');
  const slider = getStartChargeSlider(page);
  const initialBox = await slider.boundingBox();

  await dragByTouch(slider, { deltaX: 185 });

  await expect(getVisibleText(page, 'OK')).toBeVisible();
  expect(await slider.boundingBox()).toEqual(initialBox);
});

test('scrubbing shows distance, elevation and battery', async ({ page }) => {
  const chart = getChart(page);

  await dragByTouch(chart, {
    deltaX: 170,
    beforeRelease: () => expect(chart).toHaveText(/71.9\skm.70\sm.9.9\s%$/u),
  });
});

test('scrubbing shows a cursor on the map until release', async ({ page }) => {
  await dragByTouch(getChart(page), {
    deltaX: -19,
    beforeRelease: () => expect(getMapCursor(page)).toHaveAccessibleName('Position after 36.0 km'),
  });

  await expect(getMapCursor(page)).toBeHidden();
});

test('a vertical drag on the chart scrolls the sheet instead of scrubbing', async ({ page }) => {
  await dragByTouch(getChart(page), {
    deltaY: -200,
    beforeRelease: () => expect(getMapCursor(page)).toBeHidden(),
  });

  await expect(page.getByRole('link', { name: /OpenStreetMap/ })).toBeInViewport();
});
