const { expect, test } = require('@playwright/test');

const { getButton, getText, openApp } = require('../support/app');

const skipOnboarding = async (page) => {
  await getButton(page, 'Continue').click();
  await getButton(page, 'Not now').click();
};

for (const [locale, expected] of [
  ['am-ET', 'አማርኛ'],
  ['fr-FR', 'English'],
]) {
  test.describe(`on a device in ${locale}`, () => {
    test.use({ locale });

    test(`onboarding preselects ${expected}`, async ({ page }) => {
      await page.goto('/');

      await expect(page.getByRole('radio', { name: expected })).toBeChecked();
    });
  });
}

test('onboarding does not return after a restart', async ({ page }) => {
  await openApp(page, { hasCompletedOnboarding: false });
  await skipOnboarding(page);
  await expect(getText(page, 'Saved', { exact: true }).first()).toBeVisible();

  await page.reload();

  await expect(getText(page, 'Saved', { exact: true }).first()).toBeVisible();
});

test('a link that starts the app for the first time opens after onboarding', async ({ page }) => {
  await openApp(page, { path: '/saved', hasCompletedOnboarding: false });

  await skipOnboarding(page);

  await expect(page.getByRole('heading', { name: 'Saved', exact: true })).toBeVisible();
});
