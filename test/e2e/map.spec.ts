import { expect, test } from '@playwright/test';

import { createDailyScooter } from '../factories/demoTrip';
import { createDraftEntries } from '../support/tripEntries';
import { getButton, openApp, tapButton } from './support/app';
import { waitForStableBox } from './support/layout';
import { waitForSheet } from './support/sheet';
import { dragByTouch } from './support/touch';

const HANDLE_LABEL = 'Expand or collapse the panel';

async function getMarkerY(page, name) {
  return (await page.getByRole('img', { name }).boundingBox()).y;
}

function getOriginY(page) {
  return getMarkerY(page, 'Start on the map');
}

async function getStopSpacing(page) {
  return (
    (await getMarkerY(page, 'Stop 1 on the map')) - (await getMarkerY(page, 'Stop 2 on the map'))
  );
}

async function getHandleY(page) {
  return (await getButton(page, HANDLE_LABEL).boundingBox()).y;
}

/** Moves a touch from each of `startPoints` to the point at the same index of `endPoints`. */
async function moveTouchPoints(page, startPoints, endPoints) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: startPoints });
  await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: endPoints });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { vehicles: [createDailyScooter()], storageEntries: createDraftEntries() });
  await expect(getButton(page, 'Add stop')).toBeInViewport();
  await waitForSheet(page);
  // The camera fits the trip again after the sheet has moved.
  await waitForStableBox(page.getByRole('img', { name: 'Start on the map' }));
});

test('a drag pans the map', async ({ page }) => {
  const fittedY = await getOriginY(page);

  await moveTouchPoints(page, [{ x: 80, y: 300 }], [{ x: 80, y: 200 }]);

  await expect.poll(() => getOriginY(page)).toBeCloseTo(fittedY - 100, 0);
});

test('a pinch zooms the map', async ({ page }) => {
  const fittedSpacing = await getStopSpacing(page);
  const createPoints = (xPositions) => xPositions.map((x) => ({ x, y: 250 }));

  await moveTouchPoints(page, createPoints([150, 250]), createPoints([100, 300]));

  await expect.poll(() => getStopSpacing(page)).toBeCloseTo(2 * fittedSpacing, 0);
});

test('a tap on the handle expands the sheet', async ({ page }) => {
  await tapButton(page, HANDLE_LABEL);

  await expect.poll(() => getHandleY(page)).toBeLessThan(200);
});

test('a drag of the handle expands the sheet', async ({ page }) => {
  const handle = getButton(page, HANDLE_LABEL);

  await dragByTouch(handle, { deltaY: -250 });
  await handle.tap({ trial: true });

  await expect.poll(() => getHandleY(page)).toBeLessThan(200);
});

test.describe('on a small phone, where the snap points never change', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the sheet of Route Results appears', async ({ page }) => {
    await tapButton(page, 'Plan');

    await expect(page.getByRole('tab', { name: /^Route 1/ })).toBeInViewport();
  });
});
