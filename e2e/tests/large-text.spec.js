const { expect, test } = require('@playwright/test');

const { openScene, SCENES } = require('../support/scenes');
const { findClippedTexts, scaleText } = require('../support/text-layout');

const FONT_SCALE = 1.5;
// The loading, error and offline states of all screens are the same few components.
const REQUEST_STATE_PATTERN = /-(loading|error|offline)$/;

test.use({ viewport: { width: 320, height: 568 } });

test('findClippedTexts reports a text that is taller than its clipping parent', async ({ page }) => {
  await page.setContent('<div style="height: 8px; overflow: hidden"><div dir="auto">ሰፈር</div></div>');

  expect(await page.evaluate(findClippedTexts)).toEqual(['ሰፈር']);
});

// Amharic has the taller lines.
for (const scene of SCENES.filter(({ name }) => !REQUEST_STATE_PATTERN.test(name))) {
  test(`${scene.name} clips no text at 320 points and font scale ${FONT_SCALE}`, async ({ page }) => {
    await openScene(page, scene, 'am');

    await page.evaluate(scaleText, FONT_SCALE);

    await expect.poll(() => page.evaluate(findClippedTexts), { timeout: 5000 }).toEqual([]);
  });
}
