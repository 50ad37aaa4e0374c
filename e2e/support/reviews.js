const { randomUUID } = require('node:crypto');

const { expect } = require('@playwright/test');

const { callApi, findPlace } = require('./api');
const { getButton } = require('./app');
const { API_URL } = require('./settings');

/** Returns the JPEG files of a sample review that has at least two photos, as a file chooser takes them. */
const downloadSamplePhotos = async () => {
  const place = await findPlace('Sample Injera House');
  const { items } = await callApi('GET', `/places/${place.id}/reviews?limit=100`);
  const { photoKeys } = items.findLast((review) => review.photoKeys.length >= 2);
  return Promise.all(
    photoKeys.slice(0, 2).map(async (key) => ({
      name: `${key}.jpg`,
      mimeType: 'image/jpeg',
      buffer: Buffer.from(await (await fetch(`${API_URL}/media/${key}`)).arrayBuffer()),
    })),
  );
};

/** Chooses `files` from the photo library, which opens the crop step. */
const choosePhotos = async ({ page, t }, files) => {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('review.photo.library')).click();
  await (await fileChooser).setFiles(files);
};

/** Chooses `files` and accepts the crop of each. */
const addPhotos = async ({ page, t }, files) => {
  await choosePhotos({ page, t }, files);
  for (let photoCount = 1; photoCount <= files.length; photoCount += 1) {
    await getButton(page, t('review.crop.confirm')).click();
    await expect(page.getByTestId('photo-tile')).toHaveCount(photoCount);
  }
};

const fillReview = async ({ page, t }, { rating, text }) => {
  await page.getByRole('radio', { name: t('common.starRating', { rating }) }).click();
  await page.getByRole('textbox', { name: t('review.text.label') }).fill(text);
};

const postReview = (account, place, text) =>
  callApi('POST', '/reviews', { account, body: { id: randomUUID(), placeId: place.id, rating: 4, text } });

module.exports = { addPhotos, choosePhotos, downloadSamplePhotos, fillReview, postReview };
