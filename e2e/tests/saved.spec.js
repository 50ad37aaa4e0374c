const { expect, test } = require('@playwright/test');

const { callApi, createAccount, findPlace } = require('../support/api');
const { disconnect, getButton, getText, openApp, reconnect } = require('../support/app');

const PLACE_NAME = 'Sample Injera House';

const listServerSaves = async (account) =>
  (await callApi('GET', '/me/saved', { account })).savedPlaces.map((save) => save.place.nameEn);

/** Saves the place through the app and waits on the Saved tab until it is on the device. */
const saveThroughApp = async (page) => {
  const account = await createAccount();
  const place = await findPlace(PLACE_NAME);
  await openApp(page, { path: `/place/${place.id}`, account });
  await getButton(page, `Save ${PLACE_NAME}`).click();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Saved' }).click();
  await expect(getText(page, 'Available offline', { exact: true })).toBeVisible();
  return { account, place };
};

test('acceptance check 6: a saved place opens offline, and writing is disabled', async ({ page }) => {
  const { place } = await saveThroughApp(page);
  const { reviews, addressEn } = await callApi('GET', `/places/${place.id}`);

  await disconnect(page);
  await page.reload();
  await page.getByTestId('place-row').click();

  await expect(getText(page, addressEn)).toBeVisible();
  await expect(getText(page, reviews.items[0].text)).toBeVisible();
  await expect(getButton(page, "You're offline").last()).toBeDisabled();
});

test("a saved place's thumbnails show offline", async ({ page }) => {
  await saveThroughApp(page);

  await disconnect(page);
  await page.reload();

  await expect(page.getByTestId('place-row').locator('img')).toHaveAttribute('src', /^blob:/);
});

test('airplane mode makes Search look in the saved places', async ({ page, context }) => {
  await saveThroughApp(page);

  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('እንጀራ');

  await expect(getText(page, 'search looks only in your saved places')).toBeVisible();
  await expect(page.getByRole('button', { name: new RegExp(`^${PLACE_NAME}`) })).toBeVisible();
});

test('an unsave made offline reaches the server when the connection returns', async ({ page }) => {
  const { account } = await saveThroughApp(page);
  await disconnect(page);
  await page.reload();
  await expect(page.getByRole('status')).toContainText("You're offline");
  await getButton(page, `Remove ${PLACE_NAME} from saved`).click();
  await getButton(page, 'Remove', { exact: true }).click();

  await reconnect(page);

  await expect.poll(() => listServerSaves(account)).toEqual([]);
});
