import { test } from '@playwright/test';

import { i18n } from '../../../src/shared/i18n';
import { openApp } from '../../e2e/support/app';

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

const VARIANTS = {
  light: { ...LARGE_PHONE, colorScheme: 'light', language: 'en', locale: 'en-IE' },
  dark: { ...LARGE_PHONE, colorScheme: 'dark', language: 'en', locale: 'en-IE' },
  german: { ...SMALL_PHONE, colorScheme: 'light', language: 'de', locale: 'de-DE' },
  chinese: { ...LARGE_PHONE, colorScheme: 'light', language: 'zh-Hans', locale: 'zh-CN' },
};

const ANIMATION_DURATION_MS = 600;

/** Runs `scenario` once for each variant. `captureScreen` writes screenshots/NAME.VARIANT.png. */
export function defineScenario(title, scenario) {
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    const { viewport, insets, colorScheme, language, locale } = variant;
    test.describe(() => {
      test.use({ viewport, colorScheme, locale });
      test(`${title} @${variantName}`, async ({ page }) => {
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await scenario({
          page,
          t: i18n.getFixedT(language),
          launchApp: (options = {}) =>
            openApp(page, { ...options, preferences: { language, ...options.preferences } }),
          async captureScreen(name) {
            await page.waitForTimeout(ANIMATION_DURATION_MS);
            await page.screenshot({ path: `screenshots/${name}.${variantName}.png` });
          },
        });
      });
    });
  }
}
