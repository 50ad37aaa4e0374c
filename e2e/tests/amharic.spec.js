const { expect, test } = require('@playwright/test');

const { findPlace } = require('../support/api');
const { getText, openApp } = require('../support/app');
const { listLatinText } = require('../support/latin-text');
const { openScene, SCENES } = require('../support/scenes');

test('acceptance check 12: switching to Amharic in Profile changes labels and place names', async ({
  page,
}) => {
  const place = await findPlace('Sample Injera House');
  await openApp(page, { path: '/search' });
  await page.getByRole('searchbox').fill(place.nameEn);
  await expect(page.getByTestId('place-name').first()).toHaveText(place.nameEn);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('radio', { name: 'አማርኛ' }).click();
  await page.getByRole('tab', { name: 'ፍለጋ' }).click();

  await expect(page.getByTestId('place-name').first()).toHaveText(place.nameAm);
  expect(await listLatinText(page)).toEqual([]);
});

test('the Latin text check finds English labels', async ({ page }) => {
  await openApp(page, { path: '/saved' });
  await expect(getText(page, 'Keep places in your pocket')).toBeVisible();

  expect(await listLatinText(page)).toContain('Keep places in your pocket');
});

for (const scene of SCENES) {
  test(`acceptance check 12: ${scene.name} has no Latin text in Amharic`, async ({ page }) => {
    await openScene(page, scene, 'am');

    expect(await listLatinText(page)).toEqual([]);
  });
}
