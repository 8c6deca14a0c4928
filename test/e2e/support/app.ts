import { setTimeout } from 'node:timers/promises';

import { createStorageEntries } from '../../support/storageEntries';

/** The app takes two taps at one position within this interval for a double tap. */
const DOUBLE_TAP_INTERVAL_MS = 300;

/** Opens the preview on a phone that holds only the given data. A reload keeps later changes. */
export async function openApp(page, { path = '/', storageEntries = [], ...storedData } = {}) {
  // A Metro dev server would reload the page whenever a source file changes.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  await page.addInitScript(
    (entries) => {
      if (localStorage.length > 0) return;
      for (const [key, value] of entries) localStorage.setItem(key, value);
    },
    [...createStorageEntries(storedData), ...storageEntries]
  );
  await page.goto(path);
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Skips the screens that the navigator keeps mounted under the current one. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function tapButton(page, name) {
  await setTimeout(DOUBLE_TAP_INTERVAL_MS);
  await getButton(page, name).tap();
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name, exact: true }).tap();
}
