import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { createDemoWaypoints, createTrip } from '../factories/demoTrip';
import { getVisibleText, openApp, openTab, tapButton } from './support/app';
import { createSavedTripData, getTripCard, openSavedTripDetail } from './support/savedTrips';

test.describe('offline', () => {
  test.beforeEach(async ({ page, context }) => {
    await openApp(page, await createSavedTripData([createTrip({ autoCharge: true })]));
    await openTab(page, 'Trips');
    await context.setOffline(true);
    await openSavedTripDetail(page, 'Lake day');
  });

  test('a saved trip reopens with its results', async ({ page }) => {
    await expect(getVisibleText(page, 'Offline — planning needs a connection')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Riva del Garda, battery 62.7' })).toBeVisible();
  });

  test('Export route delivers a GPX file with the stops in order', async ({ page }) => {
    const downloadEvent = page.waitForEvent('download');

    await tapButton(page, 'Export route');

    const download = await downloadEvent;
    const stopNames = await page.evaluate(
      (xml) => {
        const gpx = new DOMParser().parseFromString(xml, 'application/xml');
        return [...gpx.querySelectorAll('wpt > name')].map((name) => name.textContent);
      },
      await readFile(await download.path(), 'utf8')
    );
    expect(download.suggestedFilename()).toBe('Lake-day.gpx');
    expect(stopNames).toEqual(['Verona', 'Lazise', 'Funivia, Malcesine', 'Riva del Garda']);
  });
});

test.describe('a list of 60 trips', () => {
  /** "Trip N" starts with N % and uses 22.5 %. The highest N is the newest. */
  function createNumberedTrip(startChargePct) {
    return createTrip({
      id: `trip-${startChargePct}`,
      name: `Trip ${startChargePct}`,
      waypoints: createDemoWaypoints(['Verona', 'Lazise']),
      startChargePct,
      createdAt: new Date(2026, 0, startChargePct).toISOString(),
    });
  }

  function recordStorageReads() {
    const { getItem } = Storage.prototype;
    window.readKeys = [];
    Storage.prototype.getItem = function (key) {
      window.readKeys.push(key);
      return getItem.call(this, key);
    };
  }

  test.beforeEach(async ({ page }) => {
    const trips = Array.from({ length: 60 }, (_, index) => createNumberedTrip(41 + index));
    await page.addInitScript(recordStorageReads);
    await openApp(page, await createSavedTripData(trips));
    await openTab(page, 'Trips');
    await getVisibleText(page, 'Arrives 77.5 %').waitFor();
  });

  test('reads the cached results of the first screen only', async ({ page }) => {
    const readKeys = await page.evaluate(() => window.readKeys);

    expect(readKeys).toContain('results/trip-100');
    expect(readKeys.filter((key) => key.startsWith('results/')).length).toBeLessThanOrEqual(7);
  });

  test('shows each trip’s own results in a recycled card', async ({ page }) => {
    await getTripCard(page, 'Trip 100').hover();

    await page.mouse.wheel(0, 10_000);

    await expect(getTripCard(page, 'Trip 42')).toContainText('Arrives 19.5 %');
  });
});
