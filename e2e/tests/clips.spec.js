const path = require('node:path');

const { expect, test } = require('@playwright/test');

const { callApi, signIn } = require('../support/api');
const { getButton, openApp } = require('../support/app');

const VIDEO_PATH = path.join(__dirname, '../../server/internal/clip/bundled/add-photo-en.mp4');

test('acceptance check 9: the clip waits for a tap and plays muted', async ({ page }) => {
  const videoRequests = [];
  page.on('request', (request) => request.url().endsWith('.mp4') && videoRequests.push(request));
  await openApp(page);
  await getButton(page, /^Help/).click();
  await getButton(page, /^Add a photo to a review/).click();
  await expect(getButton(page, 'Play')).toBeVisible();
  expect(videoRequests).toEqual([]);

  await getButton(page, 'Play').click();

  const video = page.locator('video');
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0);
  await expect(video).toHaveJSProperty('muted', true);
});

test('a moderator adds a clip', async ({ page }) => {
  await openApp(page, { path: '/help', account: await signIn('moderator@sefer.test') });

  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add a clip').click();
  await (await chooser).setFiles(VIDEO_PATH);
  await page.getByLabel('Title in Amharic').fill('የሙከራ ቪዲዮ');
  await page.getByLabel('Title in English').fill('Test clip');
  await getButton(page, 'Save', { exact: true }).click();

  await expect(getButton(page, /^Test clip/)).toBeVisible();
  expect((await callApi('GET', '/clips')).clips.map((clip) => clip.titleEn)).toContain('Test clip');
});
