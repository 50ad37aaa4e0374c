// Records the help clip "Add a photo to a review" from the app, once for each interface language.
// It needs ffmpeg on PATH, and writes the files that the server embeds.
const { execFileSync } = require('node:child_process');
const { writeFileSync } = require('node:fs');
const path = require('node:path');

const { expect, test } = require('@playwright/test');

const { callApi, createAccount, findPlace } = require('./support/api');
const { getButton, openApp } = require('./support/app');
const { choosePhotos, downloadSamplePhotos } = require('./support/reviews');
const { createTranslator } = require('./support/scenes');

const OUTPUT_DIRECTORY = path.join(__dirname, '../server/internal/clip/bundled');
const SETTLE_DELAY_MS = 700;
const TYPING_FRAME_COUNT = 8;
const REVIEWS = {
  en: { author: 'Demo Member', place: 'Sample Kitfo House', text: 'Fresh injera and very kind service.' },
  am: { author: 'የሙከራ አባል', place: 'Sample Tibs House', text: 'እንጀራው ትኩስ ነው፤ መስተንግዶውም በጣም ጥሩ ነው።' },
};
const CAPTIONS = {
  open: ['1. ቦታውን ከፍተው አስተያየት ይጻፉ', 'Open a place and write a review'],
  write: ['2. ኮከብ ይስጡ፤ ተሞክሮዎን ይጻፉ', 'Choose stars and describe your visit'],
  choose: ['3. ፎቶ ያንሱ ወይም ይምረጡ', 'Take or choose a photo'],
  crop: ['4. ፎቶውን ይከርክሙ', 'Crop the photo'],
  post: ['5. እስከ 5 ፎቶ ጨምረው ይለጥፉ', 'Add up to 5 photos, then post'],
  done: ['ተጠናቀቀ! ፎቶዎ በአስተያየትዎ ላይ ይታያል', 'Done! Your photo is on your review'],
};

/** Renders one frame: a screenshot of the app, a ring around the element to tap, and both captions. */
const drawFrame = ({ screenshot, captions, box }) => {
  const frame = document.createElement('div');
  frame.id = 'frame';
  frame.style.cssText =
    'position: fixed; inset: 0; z-index: 99999; background: #065F46; color: white; text-align: center';
  frame.innerHTML = `
    <div style="padding-top: 10px; font: 19px/30px Ethiopic-bold">${captions[0]}</div>
    <div style="font: 17px/26px Inter-semibold">${captions[1]}</div>
    <div style="position: absolute; top: 76px; left: 0; transform: scale(0.87); transform-origin: top center">
      <img src="data:image/png;base64,${screenshot}" style="display: block; width: 100vw; border-radius: 20px">
      ${box ? `<div style="position: absolute; left: ${box.x - 8}px; top: ${box.y - 8}px; width: ${box.width + 6}px; height: ${box.height + 6}px; border: 5px solid #FBBF24; border-radius: 18px"></div>` : ''}
    </div>`;
  document.body.append(frame);
  return frame.querySelector('img').decode();
};

const createRecorder = (page, testInfo) => {
  const frames = [];
  const captureFrame = async (captionName, durationSec, target) => {
    if (target) await expect(target).toBeEnabled();
    await target?.scrollIntoViewIfNeeded();
    if (durationSec >= 1) await page.waitForTimeout(SETTLE_DELAY_MS);
    const screenshot = (await page.screenshot()).toString('base64');
    await page.evaluate(drawFrame, {
      screenshot,
      captions: CAPTIONS[captionName],
      box: await target?.boundingBox(),
    });
    const file = testInfo.outputPath(`${frames.length}.png`);
    await page.screenshot({ path: file });
    await page.evaluate(() => document.getElementById('frame').remove());
    frames.push({ file, durationSec });
  };
  return { frames, captureFrame };
};

const runFfmpeg = (...options) => execFileSync('ffmpeg', ['-v', 'error', '-y', ...options]);

const encodeVideo = (frames, listPath, durationSec, fileName) => {
  // The concat demuxer ignores the duration of its last entry, so that frame is listed twice.
  const entries = [...frames, frames.at(-1)].map(
    (frame) => `file '${frame.file}'\nduration ${frame.durationSec}\n`,
  );
  writeFileSync(listPath, entries.join(''));
  runFfmpeg(
    ...['-f', 'concat', '-safe', '0', '-i', listPath, '-t', String(durationSec), '-an'],
    ...[
      '-vf',
      'fps=8,format=yuv420p',
      '-c:v',
      'libx264',
      '-profile:v',
      'main',
      '-crf',
      '27',
      '-movflags',
      '+faststart',
    ],
    path.join(OUTPUT_DIRECTORY, fileName),
  );
};

test.use({ viewport: { width: 400, height: 720 }, deviceScaleFactor: 1.5 });

for (const [language, review] of Object.entries(REVIEWS)) {
  test(`record the clip in ${language}`, async ({ page }, testInfo) => {
    test.slow();
    const t = createTranslator(language);
    const { frames, captureFrame } = createRecorder(page, testInfo);
    const tapButton = async (captionName, button) => {
      await captureFrame(captionName, 2.5, button);
      await button.click();
    };
    const [photo] = await downloadSamplePhotos();
    const place = await findPlace(review.place);
    await openApp(page, {
      path: `/place/${place.id}`,
      language,
      account: await createAccount(review.author),
    });

    await tapButton('open', getButton(page, t('review.write')).last());
    await tapButton('write', page.getByRole('radio', { name: t('common.starRating', { rating: 5 }) }));
    for (let step = 1; step <= TYPING_FRAME_COUNT; step += 1) {
      const typed = review.text.slice(0, Math.ceil((review.text.length * step) / TYPING_FRAME_COUNT));
      await page.getByRole('textbox', { name: t('review.text.label') }).fill(typed);
      await captureFrame('write', 0.25);
    }
    await captureFrame('choose', 3, getButton(page, t('review.photo.library')));
    await choosePhotos({ page, t }, [photo]);
    await tapButton('crop', getButton(page, t('review.crop.confirm')));
    await captureFrame('post', 2, page.getByTestId('photo-tile'));
    await tapButton('post', getButton(page, t('review.post')));
    await expect(getButton(page, t('review.edit'))).toBeVisible();
    await page
      .getByTestId('review-card')
      .first()
      .evaluate((card) => card.scrollIntoView({ block: 'center' }));
    await captureFrame('done', 4);

    const [{ durationSec }] = (await callApi('GET', '/clips')).clips;
    expect(frames.reduce((total, frame) => total + frame.durationSec, 0)).toBe(durationSec);
    encodeVideo(frames, testInfo.outputPath('frames.txt'), durationSec, `add-photo-${language}.mp4`);
    if (language === 'en') {
      const posterFrame = frames.at(-4).file;
      runFfmpeg(
        '-i',
        posterFrame,
        '-vf',
        'crop=iw*0.8:iw*0.46:iw*0.1:ih*0.34',
        '-q:v',
        '6',
        path.join(OUTPUT_DIRECTORY, 'add-photo.jpg'),
      );
    }
  });
}
