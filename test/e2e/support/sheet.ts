import { expect } from '@playwright/test';

import { getButton } from './app';

const POLL_INTERVAL_MS = 250;

/** Playwright's own check of two equal frames can pass before the sheet has started to rise. */
export async function waitForSheet(page, handleLabel = 'Expand or collapse the panel') {
  const handle = getButton(page, handleLabel);
  await expect(handle).toBeInViewport();
  await expect(async () => {
    const initialBox = await handle.boundingBox();
    await page.waitForTimeout(POLL_INTERVAL_MS);
    expect(await handle.boundingBox()).toEqual(initialBox);
  }).toPass();
}
