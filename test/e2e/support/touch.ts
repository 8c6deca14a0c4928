const STEP_INTERVAL_MS = 25;
const HOLD_DURATION_MS = 200;

/** Drags a finger from the centre of `locator`. `beforeRelease` runs while it is still down. */
export async function dragByTouch(
  locator,
  { deltaX = 0, deltaY = 0, stepCount = 16, beforeRelease }
) {
  const page = locator.page();
  // A trial tap waits until the element has stopped moving.
  await locator.tap({ trial: true });
  const box = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);

  async function dispatchTouch(type, progress) {
    const x = box.x + box.width / 2 + deltaX * progress;
    const y = box.y + box.height / 2 + deltaY * progress;
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }

  await dispatchTouch('touchStart', 0);
  await page.waitForTimeout(HOLD_DURATION_MS);
  for (let step = 1; step <= stepCount; step += 1) {
    await dispatchTouch('touchMove', step / stepCount);
    await page.waitForTimeout(STEP_INTERVAL_MS);
  }
  await page.waitForTimeout(HOLD_DURATION_MS);
  await beforeRelease?.();
  await dispatchTouch('touchEnd', 1);
}

/** Stamps the taps 150 ms apart, however long the app takes to respond to the first. */
export async function doubleTap(locator) {
  const page = locator.page();
  await locator.tap({ trial: true });
  const box = await locator.boundingBox();
  const touchPoints = [{ x: box.x + box.width / 2, y: box.y + box.height / 2 }];
  const session = await page.context().newCDPSession(page);
  const startS = Date.now() / 1000;

  for (const timestamp of [startS, startS + 0.15]) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints, timestamp });
    await page.waitForTimeout(HOLD_DURATION_MS);
  }
}
