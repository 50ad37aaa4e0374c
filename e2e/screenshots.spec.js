// Captures every scene in both languages, both themes and two phone sizes, into screenshots/.
// A scene fails if the app logs a warning.
const path = require('node:path');

const { expect, test } = require('@playwright/test');

const { openScene, SCENES } = require('./support/scenes');

const OUTPUT_DIRECTORY = path.join(__dirname, '../screenshots');
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const SETTLE_DELAY_MS = 500;

// The browser itself logs each failed request, which the error and offline scenes cause on purpose.
const isAppWarning = (message) =>
  ['warning', 'error'].includes(message.type()) &&
  !/^(Failed to load resource|WebSocket connection)/.test(message.text());

const VARIANTS = ['en', 'am'].flatMap((language) =>
  ['light', 'dark'].flatMap((colorScheme) =>
    VIEWPORTS.map((viewport) => ({ language, colorScheme, viewport })),
  ),
);

// Each variant opens the app anew, as a phone of that size and theme would.
for (const scene of SCENES) {
  for (const { language, colorScheme, viewport } of VARIANTS) {
    const name = `${scene.name}.${language}.${colorScheme}.${viewport.width}`;
    test(name, async ({ page }) => {
      const warnings = [];
      page.on('pageerror', (error) => warnings.push(error.message));
      page.on('console', (message) => isAppWarning(message) && warnings.push(message.text()));
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await openScene(page, scene, language);
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), animations: 'disabled' });
      expect(warnings).toEqual([]);
    });
  }
}
