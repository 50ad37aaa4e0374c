const { expect, test } = require('@playwright/test');

const { callApi, createAccount } = require('../support/api');
const { getButton, getText, openApp } = require('../support/app');
const {
  createOwnedPlace,
  createPlace,
  findQueueCard,
  openModerationList,
  openMondayHours,
  signInModerator,
  uploadSamplePhoto,
} = require('../support/moderation');
const { addPhotos, downloadSamplePhotos, postReview } = require('../support/reviews');
const { createTranslator } = require('../support/scenes');

const t = createTranslator('en');

const fetchPlace = (place) => callApi('GET', `/places/${place.id}`);

test('acceptance check 10: an approved claim makes an owner who edits hours, and removes the Claim button', async ({
  page,
  context,
}) => {
  test.slow();
  const [member, otherMember, moderator] = await Promise.all([
    createAccount(),
    createAccount(),
    signInModerator(),
  ]);
  const place = await createPlace(moderator);
  const openPageAs = async (account, path) => {
    const otherPage = await (await context.browser().newContext()).newPage();
    await openApp(otherPage, { account, path });
    return otherPage;
  };

  await test.step('the member submits a claim', async () => {
    await openApp(page, { account: member, path: `/place/${place.id}` });
    await getButton(page, t('place.claim')).click();
    await page.getByRole('textbox', { name: t('owner.field.phone') }).fill('0911 22 33 44');
    await addPhotos({ page, t }, (await downloadSamplePhotos()).slice(0, 1));
    await getButton(page, t('claim.send')).click();
    await getButton(page, t('claim.done')).click();
    await expect(getText(page, t('place.claimSubmitted'))).toBeVisible();
  });

  await test.step('a moderator approves it', async () => {
    const moderatorPage = await openPageAs(moderator, '/moderation');
    await openModerationList({ page: moderatorPage, t }, 'claims');
    const card = await findQueueCard(moderatorPage, place.nameEn);
    await getButton(card, t('moderation.action.approve')).click();
    await expect(card).toHaveCount(0);
    await moderatorPage.context().close();
  });

  await test.step("the member's role is owner", async () => {
    const actual = await callApi('GET', '/me', { account: member });
    expect(actual.user.role).toBe('owner');
  });

  await test.step('the owner edits the hours on the dashboard', async () => {
    await page.goto('/profile');
    await getButton(page, t('profile.ownerDashboard')).click();
    await getButton(page, t('owner.editHours')).click();
    await openMondayHours({ page, t });
    await getButton(page, t('owner.hours.closes')).click();
    await page.getByRole('radio', { name: '2:00 AM', exact: true }).click();
    await page.getByRole('checkbox', { name: t('owner.hours.copyToAll') }).click();
    await getButton(page, t('owner.hours.done')).click();
    await getButton(page, t('owner.save')).click();
    await expect(getButton(page, t('owner.editHours'))).toContainText(/Open now|Closed now/);

    const expected = [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: 8 * 60, close: 26 * 60 }));
    expect((await fetchPlace(place)).hours).toEqual(expected);
  });

  await test.step('another member has no Claim button', async () => {
    const otherPage = await openPageAs(otherMember, `/place/${place.id}`);
    await expect(getText(otherPage, t('place.claimed'))).toBeVisible();
    await expect(getButton(otherPage, t('place.claim'))).toHaveCount(0);
    await otherPage.context().close();
  });
});

test('an owner replies to a review, and removes the reply', async ({ page }) => {
  const { owner, place } = await createOwnedPlace();
  await postReview(await createAccount(), place, 'The queue moved quickly this morning.');
  await openApp(page, { account: owner, path: '/owner' });

  await getButton(page, t('owner.reply.write')).click();
  await page.getByRole('textbox', { name: t('owner.reply.label') }).fill('Thank you for coming.');
  await getButton(page, t('owner.reply.send')).click();
  await expect(getText(page, t('owner.empty.unanswered.title'))).toBeVisible();
  await page.getByRole('tab', { name: t('owner.tab.answered'), exact: true }).click();
  await expect(getText(page, 'Thank you for coming.')).toBeVisible();
  await getButton(page, t('owner.reply.remove')).click();
  await getButton(page.getByRole('dialog'), t('owner.reply.remove')).click();

  await expect(getText(page, t('owner.empty.answered.title'))).toBeVisible();
});

test('an owner makes the second photo the cover', async ({ page }) => {
  const { owner, place } = await createOwnedPlace();
  const photoKeys = [await uploadSamplePhoto(owner), await uploadSamplePhoto(owner)];
  await callApi('PATCH', `/places/${place.id}/listing`, { account: owner, body: { photoKeys } });
  await openApp(page, { account: owner, path: '/owner' });

  await getButton(page, t('owner.editListing')).click();
  await page.getByRole('radio', { name: t('owner.field.coverOption', { position: 2 }) }).click();
  await getButton(page, t('owner.save')).click();

  await expect(getText(page, t('owner.saved'))).toBeVisible();
  expect((await fetchPlace(place)).coverKey).toBe(photoKeys[1]);
});

test('leaving an edited listing asks first, and discarding saves nothing', async ({ page }) => {
  const { owner, place } = await createOwnedPlace();
  await openApp(page, { account: owner, path: '/owner' });
  await getButton(page, t('owner.editListing')).click();
  await page.getByRole('textbox', { name: t('owner.field.description') }).fill('Diesel and petrol.');

  await getButton(page, t('common.back')).click();
  await getButton(page, t('common.discard.confirm')).click();

  await expect(getButton(page, t('owner.editHours'))).toBeVisible();
  expect(await fetchPlace(place)).not.toHaveProperty('description');
});
