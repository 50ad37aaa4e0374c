const { expect, test } = require('@playwright/test');

const { getButton, getText, openApp } = require('../support/app');

const askGuide = async (page, question) => {
  const answers = page.getByTestId('guide-answer');
  const field = page.getByRole('textbox', { name: 'Ask about a place' });
  await field.fill(question);
  const previousCount = await answers.count();
  await getButton(page, 'Send').click();
  await expect(answers).toHaveCount(previousCount + 1);
  return answers.last();
};

test('acceptance check 7: the guide cites a place whose card opens it', async ({ page }) => {
  await openApp(page);
  await getButton(page, /^Ask the guide/).click();

  await expect(await askGuide(page, 'good injera in Bole')).toContainText('Sample Injera House');
  await page.getByTestId('place-row').filter({ hasText: 'Sample Injera House' }).click();

  await expect(page.getByRole('heading', { name: 'Sample Injera House' })).toBeVisible();
});

test('acceptance check 8: a town with no places gets the no-results message and no card', async ({
  page,
}) => {
  await openApp(page, { path: '/guide' });

  await expect(await askGuide(page, 'hotels in Gode')).toHaveText("I couldn't find matching places");

  await expect(page.getByTestId('place-row')).toHaveCount(0);
});

test('the history is still there after a restart', async ({ page }) => {
  await openApp(page, { path: '/guide' });
  await askGuide(page, 'museum in Addis Ababa');

  await page.reload();

  await expect(getText(page, 'museum in Addis Ababa')).toBeVisible();
});

test('a visitor is offered sign-in after five questions', async ({ page }) => {
  await openApp(page, { path: '/guide' });

  for (let index = 0; index < 5; index += 1) await askGuide(page, 'hotel in Gondar');

  await expect(getText(page, "You've used today's questions")).toBeVisible();
  await expect(getButton(page, 'Sign in')).toBeVisible();
});
