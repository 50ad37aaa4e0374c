const { randomInt } = require('node:crypto');

const { expect, test } = require('@playwright/test');

const { callApi, createAccount } = require('../support/api');
const { getButton, getText, openApp } = require('../support/app');
const {
  createOwnedPlace,
  createPlace,
  createRemovedPlace,
  findQueueCard,
  openModerationList,
  signInModerator,
} = require('../support/moderation');
const { postReview } = require('../support/reviews');
const { createTranslator } = require('../support/scenes');

const t = createTranslator('en');
const REVIEW_TEXT = 'The pumps were empty both times I came.';

const fetchPlace = (place) => callApi('GET', `/places/${place.id}`);

/** In a page of its own, presses the button `label` on the card of `list` that contains `text`. */
const decideItem = async (browser, { moderator, list, text, label }) => {
  const page = await browser.newPage();
  await openApp(page, { account: moderator, path: '/moderation' });
  await openModerationList({ page, t }, list);
  const card = await findQueueCard(page, text);
  await getButton(card, label).click();
  await expect(card).toHaveCount(0);
  await page.close();
};

const reportReview = async (review) => {
  const body = { targetType: 'review', targetId: review.id, reason: 'inaccurate' };
  await callApi('POST', '/reports', { account: await createAccount(), body });
};

test('the third report hides a review until a moderator restores it', async ({ page, browser }) => {
  const moderator = await signInModerator();
  const place = await createPlace(moderator);
  const review = await postReview(await createAccount(), place, REVIEW_TEXT);
  await Promise.all([reportReview(review), reportReview(review)]);
  await openApp(page, { account: await createAccount(), path: `/place/${place.id}` });

  await getButton(page.getByTestId('review-card'), t('moderation.menu.open')).click();
  await getButton(page, t('moderation.menu.report'), { exact: true }).click();
  await page.getByRole('radio', { name: t('moderation.report.reason.advertising') }).click();
  await getButton(page, t('moderation.report.send')).click();
  await expect(getText(page, REVIEW_TEXT)).toHaveCount(0);

  await decideItem(browser, {
    moderator,
    list: 'reports',
    text: place.nameEn,
    label: t('moderation.action.restore'),
  });
  expect((await fetchPlace(place)).reviewCount).toBe(1);
});

test("a member's phone correction reaches the place after approval", async ({ page, browser }) => {
  const moderator = await signInModerator();
  const place = await createPlace(moderator);
  await openApp(page, { account: await createAccount(), path: `/place/${place.id}/report` });

  await page.getByRole('textbox', { name: t('owner.field.phone') }).fill('011 650 0061');
  await getButton(page, t('moderation.correction.send')).click();
  await expect(getText(page, t('moderation.report.sent'))).toBeVisible();

  await decideItem(browser, {
    moderator,
    list: 'corrections',
    text: place.nameEn,
    label: t('moderation.correction.approve.wrong'),
  });
  expect((await fetchPlace(place)).phones).toEqual(['+251116500061']);
});

test('an added place is listed after approval', async ({ page, browser }) => {
  const name = `Test Depot ${randomInt(1_000_000)}`;
  await openApp(page, { account: await createAccount(), path: '/add-place' });

  await page.getByRole('textbox', { name: t('claim.add.name') }).fill(name);
  await getButton(page, t('common.category.fuel')).click();
  await page.getByRole('textbox', { name: t('map.picker.coordinates') }).fill('7.69, 36.85');
  await getButton(page, t('moderation.correction.send')).click();
  await expect(getText(page, t('claim.status.submitted'))).toBeVisible();

  await decideItem(browser, {
    moderator: await signInModerator(),
    list: 'suggestions',
    text: name,
    label: t('moderation.action.approve'),
  });
  const { results } = await callApi('GET', `/places?q=${encodeURIComponent(name)}`);
  expect(results[0].nameEn).toBe(name);
});

test('a moderator restores a removed place', async ({ browser }) => {
  const moderator = await signInModerator();
  const place = await createRemovedPlace(moderator);

  await decideItem(browser, {
    moderator,
    list: 'removals',
    text: place.nameEn,
    label: t('moderation.action.restorePlace'),
  });

  expect(await fetchPlace(place)).toMatchObject({ status: 'active' });
});

test('a moderator revokes an ownership from the place, with a reason that the owner sees', async ({
  page,
}) => {
  const { owner, moderator, place } = await createOwnedPlace();
  await openApp(page, { account: moderator, path: `/place/${place.id}` });

  await getButton(page, t('moderation.manage.title')).click();
  await getButton(page, t('moderation.manage.revoke')).click();
  await page.getByRole('radio', { name: t('moderation.reasonCode.document_mismatch') }).click();
  await getButton(page.getByRole('dialog'), t('moderation.manage.revoke')).click();

  await expect(getText(page, t('moderation.manage.noOwner'))).toBeVisible();
  const { items } = await callApi('GET', '/me/claims', { account: owner });
  expect(items[0]).toMatchObject({ status: 'rejected', reason: 'The document does not match this place.' });
});
