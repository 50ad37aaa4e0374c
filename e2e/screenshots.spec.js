// Captures every scene in both languages, both themes and two phone sizes, into screenshots/.
const path = require('node:path');

const { test } = require('@playwright/test');

const { openScene, SCENES } = require('./support/scenes');

const OUTPUT_DIRECTORY = path.join(__dirname, '../screenshots');
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const SETTLE_DELAY_MS = 500;

for (const scene of SCENES) {
  for (const language of ['en', 'am']) {
    test(`${scene.name} ${language}`, async ({ page }) => {
      await openScene(page, scene, language);
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        for (const colorScheme of ['light', 'dark']) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(SETTLE_DELAY_MS);
          const fileName = `${scene.name}.${language}.${colorScheme}.${viewport.width}.png`;
          await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
        }
      }
    });
  }
}
