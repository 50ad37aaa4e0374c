const { expect, test } = require('@playwright/test');

const { callApi, createAccount, findPlace } = require('../support/api');
const { getButton, getText, openApp } = require('../support/app');
const {
  addPhotos,
  choosePhotos,
  downloadSamplePhotos,
  fillReview,
  postReview,
} = require('../support/reviews');
const { createTranslator } = require('../support/scenes');
const { API_URL } = require('../support/settings');

const t = createTranslator('en');

const openComposer = async (page, place, account) => {
  await openApp(page, { path: `/place/${place.id}`, account: account ?? (await createAccount()) });
  await getButton(page, 'Write a review').click();
};

const submitReview = async (page) => {
  await getButton(page, 'Post review').click();
  await expect(getButton(page, 'Edit your review')).toBeVisible();
};

const getOwnReview = async (account, place) =>
  (await callApi('GET', `/places/${place.id}`, { account })).viewer.review;

test('acceptance check 4: a photo review is a full card, a text review a compact row, and the rating updates', async ({
  page,
  browser,
}) => {
  const place = await findPlace('Sample Adama Resort');
  const photoText = 'The pool is clean and the garden is full of birds.';
  const plainText = 'Quiet rooms, but breakfast took a long time.';
  await openComposer(page, place);
  await fillReview({ page, t }, { rating: 5, text: photoText });
  await addPhotos({ page, t }, await downloadSamplePhotos());
  await submitReview(page);
  await expect(page.getByTestId('rating-summary')).toContainText('5.0');

  const secondPage = await browser.newPage();
  await openComposer(secondPage, place);
  await fillReview({ page: secondPage, t }, { rating: 2, text: plainText });
  await submitReview(secondPage);
  await expect(secondPage.getByTestId('rating-summary')).toContainText('3.5');
  await secondPage.close();

  await page.goto('/');
  const card = page.getByTestId('feed-photo-card').filter({ hasText: photoText });
  await expect(card.locator('img[src*="size=thumbnail"]')).toHaveCount(2);
  await expect(page.getByTestId('feed-text-row').filter({ hasText: plainText })).toBeVisible();
});

test('acceptance check 5: a text of 10 characters is blocked with a minimum-length message', async ({
  page,
}) => {
  const [account, place] = [await createAccount(), await findPlace('Sample Tej House')];
  await openComposer(page, place, account);
  await fillReview({ page, t }, { rating: 4, text: 'Very tasty' });

  await getButton(page, 'Post review').click();

  await expect(getText(page, 'Write at least 20 characters.')).toBeVisible();
  expect(await getOwnReview(account, place)).toBeUndefined();
});

test('a draft with a photo survives a restart', async ({ page }) => {
  const expected = 'Half a thought about the tej';
  await openComposer(page, await findPlace('Sample Tej House'));
  await fillReview({ page, t }, { rating: 3, text: expected });
  await addPhotos({ page, t }, (await downloadSamplePhotos()).slice(0, 1));

  await page.reload();

  await expect(page.getByRole('textbox', { name: 'Your experience' })).toHaveValue(expected);
  await expect(page.getByTestId('photo-tile').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});

/** Returns a 3,000 × 1,500 PNG named .jpg, white on its left half and black on its right. */
const drawMisnamedPng = async (page) => {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 1500 });
    const context = canvas.getContext('2d');
    context.fillRect(0, 0, 3000, 1500);
    context.fillStyle = 'white';
    context.fillRect(0, 0, 1500, 1500);
    return canvas.toDataURL('image/png');
  });
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
};

/** Posts a review with the PNG, after `adjustCrop` has run in the crop step, and describes the served photo. */
const postMisnamedPng = async (page, adjustCrop) => {
  const [account, place] = [await createAccount(), await findPlace('Sample Tej House')];
  await openComposer(page, place, account);
  await fillReview({ page, t }, { rating: 4, text: 'The tej comes in a proper berele flask.' });
  await choosePhotos({ page, t }, [await drawMisnamedPng(page)]);
  await adjustCrop?.();
  await getButton(page, 'Use photo').click();
  await expect(page.getByTestId('photo-tile')).toBeVisible();
  await submitReview(page);

  const [key] = (await getOwnReview(account, place)).photoKeys;
  return page.evaluate(async (url) => {
    const file = await (await fetch(url)).blob();
    const bitmap = await createImageBitmap(file);
    const context = new OffscreenCanvas(10, 10).getContext('2d');
    context.drawImage(bitmap, 0, 0, 10, 10);
    const isLowerRightWhite = context.getImageData(8, 8, 1, 1).data[0] > 127;
    return { type: file.type, width: bitmap.width, height: bitmap.height, isLowerRightWhite };
  }, `${API_URL}/media/${key}`);
};

test('a large PNG named .jpg is posted as a JPEG within the size limit', async ({ page }) => {
  const actual = await postMisnamedPng(page);

  expect(actual).toEqual({ type: 'image/jpeg', width: 1600, height: 800, isLowerRightWhite: false });
});

test('the posted photo is the part that was rotated and dragged into the crop frame', async ({ page }) => {
  const actual = await postMisnamedPng(page, async () => {
    await getButton(page, 'Rotate').click();
    await expect(getButton(page, 'Use photo')).toBeEnabled();
    await page.getByRole('radio', { name: 'Square' }).click();
    await page.mouse.move(195, 120);
    await page.mouse.down();
    await page.mouse.move(195, 560, { steps: 8 });
    await page.mouse.up();
  });

  expect(actual).toMatchObject({ width: 1500, height: 1500, isLowerRightWhite: true });
});

test('the author sees why a review is pending, and publishes it by an edit', async ({ page }) => {
  const [account, place] = [await createAccount(), await findPlace('Sample Tej House')];
  await postReview(account, place, 'They deliver too, call 09 11 22 33 44');
  await openApp(page, { path: `/place/${place.id}`, account });
  await expect(getText(page, 'It contains a phone number.')).toBeVisible();

  await getButton(page, 'Edit your review').click();
  await page.getByRole('textbox', { name: 'Your experience' }).fill('They deliver too, and it arrives hot.');
  await getButton(page, 'Save changes').click();

  await expect(page.getByTestId('review-card').first()).toContainText('it arrives hot');
  await expect(getText(page, 'Waiting for a moderator')).toBeHidden();
});

test('the author deletes a review', async ({ page }) => {
  const [account, place] = [await createAccount(), await findPlace('Sample Tej House')];
  await postReview(account, place, 'A review that I will come to regret.');
  await openApp(page, { path: `/place/${place.id}`, account });

  await page
    .getByTestId('review-card')
    .first()
    .getByRole('button', { name: t('moderation.menu.open') })
    .click();
  await getButton(page, 'Delete', { exact: true }).click();
  await getButton(page, 'Delete', { exact: true }).click();

  await expect(getButton(page, 'Write a review')).toBeVisible();
  await expect(getText(page, 'come to regret')).toBeHidden();
});

test("the photo viewer opens at the tapped photo and pages through a review's photos", async ({ page }) => {
  await openApp(page, { path: `/place/${(await findPlace('Sample Lakeside Lodge')).id}/reviews` });

  await getButton(page, 'Photo 2 of 3').click();
  await getButton(page, 'Next photo').click();

  await expect(page.getByRole('heading', { name: 'Photo 3 of 3' })).toBeVisible();
});
