import { expect } from '@playwright/test';

const SAMPLE_INTERVAL_MS = 400;

/** Playwright's own check of two equal frames can pass before an animation has started. */
export async function waitForStableBox(locator) {
  await expect(async () => {
    const initialBox = await locator.boundingBox();
    await locator.page().waitForTimeout(SAMPLE_INTERVAL_MS);
    expect(await locator.boundingBox()).toEqual(initialBox);
  }).toPass();
}
