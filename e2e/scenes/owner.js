const { getButton } = require('../support/app');
const { createOwnedPlace, createPlace, openMondayHours, signInModerator } = require('../support/moderation');
const { postReview } = require('../support/reviews');
const { getPlacePath, locateText } = require('../support/scene-steps');

const dashboard = { account: 'owner', path: '/owner' };
const openHours = ({ page, t }) => getButton(page, t('owner.editHours')).click();
const openListing = ({ page, t }) => getButton(page, t('owner.editListing')).click();
const openAnswered = ({ page, t }) =>
  page.getByRole('tab', { name: t('owner.tab.answered'), exact: true }).click();

module.exports = [
  {
    name: 'claim',
    account: 'new',
    path: getPlacePath('Sample Injera House', '/claim'),
    request: /^\/places\/[^/]+$/,
    locate: ({ page, t }) => getButton(page, t('claim.send')),
  },
  {
    name: 'claim-invalid',
    account: 'new',
    path: getPlacePath('Sample Injera House', '/claim'),
    open: ({ page, t }) => getButton(page, t('claim.send')).click(),
    locate: locateText('claim.documentRequired'),
  },
  {
    name: 'claim-reviewed',
    account: 'new',
    path: async ({ account }) => {
      const place = await createPlace(await signInModerator());
      await postReview(account, place, 'The queue moved quickly this morning.');
      return `/place/${place.id}/claim`;
    },
    locate: locateText('claim.ownReview'),
  },
  ...[
    ['submitted', 'member', 'Sample Piassa Pastry'],
    ['taken', 'member', 'Sample Buna'],
    ['owned', 'owner', 'Sample Buna'],
  ].map(([outcome, account, placeName]) => ({
    name: `claim-${outcome}`,
    account,
    path: getPlacePath(placeName, '/claim'),
    locate: locateText(`claim.outcome.${outcome}.title`),
  })),
  {
    name: 'owner-dashboard',
    ...dashboard,
    request: /^\/me\/places$/,
    locate: ({ page }) => page.getByTestId('review-card'),
  },
  {
    name: 'owner-no-places',
    account: 'new',
    path: '/owner',
    locate: locateText('owner.empty.noPlaces.title'),
  },
  {
    name: 'owner-no-reviews',
    account: 'new',
    path: '/owner',
    prepare: async ({ account }) => Object.assign(account, (await createOwnedPlace()).owner),
    locate: locateText('owner.empty.noReviews.title'),
  },
  {
    name: 'owner-answered',
    ...dashboard,
    open: async ({ page, t }) => {
      await openAnswered({ page, t });
      await getButton(page, t('owner.reply.remove')).first().scrollIntoViewIfNeeded();
    },
    locate: ({ page, t }) => getButton(page, t('owner.reply.remove')),
  },
  {
    name: 'owner-reply',
    ...dashboard,
    open: ({ page, t }) => getButton(page, t('owner.reply.write')).first().click(),
    locate: ({ page, t }) => getButton(page, t('owner.reply.send')),
  },
  {
    name: 'owner-reply-posted',
    account: 'owner',
    path: getPlacePath('Sample Buna', '/reviews'),
    open: (context) => locateText('review.ownerReply')(context).scrollIntoViewIfNeeded(),
    locate: locateText('review.ownerReply'),
  },
  {
    name: 'owner-listing',
    ...dashboard,
    open: openListing,
    locate: locateText('owner.field.nameEn'),
  },
  {
    name: 'owner-listing-photos',
    ...dashboard,
    open: async ({ page, t }) => {
      await openListing({ page, t });
      await page.getByRole('radio').last().scrollIntoViewIfNeeded();
    },
    locate: locateText('owner.field.cover'),
  },
  {
    name: 'owner-discard',
    ...dashboard,
    open: async ({ page, t }) => {
      await openListing({ page, t });
      await page.getByRole('textbox', { name: t('owner.field.description') }).fill('');
      await getButton(page, t('common.back')).click();
    },
    locate: locateText('common.discard.title'),
  },
  {
    name: 'owner-hours',
    ...dashboard,
    open: openHours,
    locate: locateText('owner.hours.hint'),
  },
  {
    name: 'owner-hours-day',
    ...dashboard,
    open: async ({ page, t }) => {
      await openHours({ page, t });
      await openMondayHours({ page, t });
      await getButton(page, t('owner.hours.addShift')).click();
    },
    locate: locateText('owner.hours.closesNextDay'),
  },
  {
    name: 'owner-hours-time',
    ...dashboard,
    open: async ({ page, t }) => {
      await openHours({ page, t });
      await openMondayHours({ page, t });
      await getButton(page, t('owner.hours.opens')).click();
    },
    locate: locateText('owner.hours.minutes'),
  },
];
