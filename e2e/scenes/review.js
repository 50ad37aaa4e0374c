const { findPlace } = require('../support/api');
const { disconnect, getButton, getText, matchApi } = require('../support/app');
const {
  addPhotos,
  choosePhotos,
  downloadSamplePhotos,
  fillReview,
  postReview,
} = require('../support/reviews');
const { getPlacePath, locateText, pressButton, stubResponse } = require('../support/scene-steps');

const TEXTS = {
  en: 'The tej comes in a proper berele flask, and the azmari plays after eight.',
  am: 'ጠጁ በብርሌ ይቀርባል፤ ማታ ላይ ደግሞ አዝማሪ ይጫወታል። በጣም ደስ ይላል።',
};
const REFUSALS = { en: "Your account is suspended, so you can't post.", am: 'መለያዎ ስለታገደ መለጠፍ አይችሉም።' };

const composer = { account: 'new', path: getPlacePath('Sample Tej House', '/review') };

const pressPost = pressButton('review.post');

const writeText = (context) => fillReview(context, { rating: 4, text: TEXTS[context.language] });

const writeWithPhotos = async (context) => {
  await writeText(context);
  await addPhotos(context, await downloadSamplePhotos());
};

module.exports = [
  {
    ...composer,
    name: 'composer',
    request: /^\/places\/[^/]+$/,
    locate: locateText('review.rating.caption.0'),
  },
  { name: 'composer-visitor', path: composer.path, locate: locateText('review.signIn.title') },
  {
    ...composer,
    name: 'composer-invalid',
    open: pressPost,
    locate: locateText('review.rating.required'),
  },
  {
    ...composer,
    name: 'composer-filled',
    open: writeWithPhotos,
    locate: ({ page }) => page.getByTestId('photo-tile'),
  },
  {
    ...composer,
    name: 'composer-crop',
    open: async (context) => {
      await choosePhotos(context, await downloadSamplePhotos());
      await context.page.getByRole('radio', { name: context.t('review.crop.shape.square') }).click();
    },
    locate: ({ page }) => page.getByTestId('crop-stage').locator('img'),
  },
  {
    ...composer,
    name: 'composer-crop-unreadable',
    open: (context) =>
      choosePhotos(context, [{ name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') }]),
    locate: locateText('review.crop.failed'),
  },
  {
    ...composer,
    name: 'composer-uploading',
    open: async (context) => {
      await writeWithPhotos(context);
      let uploadCount = 0;
      await context.page.route(
        matchApi(/^\/media$/),
        (route) => (uploadCount += 1) === 1 && route.fallback(),
      );
      await pressPost(context);
    },
    locate: ({ page, t }) => page.getByRole('progressbar', { name: t('review.photo.uploading') }),
  },
  {
    ...composer,
    name: 'composer-refused',
    open: async (context) => {
      await writeText(context);
      const refusal = { code: 'account_suspended', message: REFUSALS[context.language], fields: {} };
      await stubResponse(context.page, /^\/reviews$/, refusal, 403);
      await pressPost(context);
    },
    locate: ({ page, language }) => getText(page, REFUSALS[language]),
  },
  {
    ...composer,
    name: 'composer-discard',
    open: async (context) => {
      await writeText(context);
      await pressButton('review.discard.open')(context);
    },
    locate: locateText('review.discard.title'),
  },
  {
    ...composer,
    name: 'outbox-draft',
    path: getPlacePath('Sample Tej House'),
    open: async (context) => {
      await pressButton('review.write')(context);
      await writeText(context);
      await pressButton('common.back')(context);
    },
    locate: locateText('review.outbox.message.draft'),
  },
  {
    ...composer,
    name: 'outbox-waiting',
    path: getPlacePath('Sample Tej House'),
    open: async (context) => {
      await pressButton('review.write')(context);
      await writeText(context);
      await disconnect(context.page);
      await pressPost(context);
    },
    locate: locateText('review.outbox.message.offline'),
  },
  {
    name: 'review-pending',
    account: 'new',
    path: async ({ account, language }) => {
      const place = await findPlace('Sample Tej House');
      await postReview(account, place, `${TEXTS[language]} 0911223344`);
      return `/place/${place.id}`;
    },
    open: ({ page }) => page.getByTestId('review-card').first().scrollIntoViewIfNeeded(),
    locate: locateText('review.status.pending'),
  },
  {
    name: 'reviews',
    path: getPlacePath('Sample Injera House', '/reviews'),
    request: /\/reviews$/,
    locate: ({ page }) => page.getByTestId('rating-summary'),
  },
  {
    name: 'reviews-empty',
    path: getPlacePath('Sample Mesob', '/reviews'),
    locate: locateText('review.empty.title'),
  },
  {
    name: 'photo-viewer',
    path: getPlacePath('Sample Lakeside Lodge', '/reviews'),
    open: ({ page, t }) => getButton(page, t('review.photo.position', { position: 2, total: 3 })).click(),
    locate: ({ page, t }) => getButton(page, t('review.photo.next')),
  },
];
