const { expect, test } = require('@playwright/test');

const { openApp } = require('../support/app');

test("a desktop browser shows the app at a phone's width", async ({ page }) => {
  await openApp(page);
  await page.setViewportSize({ width: 1280, height: 800 });

  await page.reload();

  const actual = await page.frameLocator('iframe').getByRole('tablist').boundingBox();
  expect(actual.width).toBe(390);
});
