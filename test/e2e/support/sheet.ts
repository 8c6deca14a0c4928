import { expect } from '@playwright/test';

import { getButton } from './app';
import { waitForStableBox } from './layout';

export async function waitForSheet(page, handleLabel = 'Expand or collapse the panel') {
  const handle = getButton(page, handleLabel);
  await expect(handle).toBeInViewport();
  await waitForStableBox(handle);
}
