const { callApi, createAccount, signIn } = require('../support/api');
const { getButton, getText } = require('../support/app');
const { signInModerator } = require('../support/moderation');
const { locateText, pressButton, stubServerError } = require('../support/scene-steps');

/** Replaces `account` with the session of the sample reviewer `number`. */
const signInAsReviewer =
  (number) =>
  async ({ account }) => {
    Object.assign(account, await signIn(`reviewer${number}@sefer.test`));
  };
const signInAsAsker = signInAsReviewer(5);
const signInAsAnswerer = signInAsReviewer(2);

const suspendAccount = async ({ account }) =>
  callApi('PUT', `/moderation/suspensions/${account.user.id}`, {
    account: await signInModerator(),
    body: { reasonCode: 'advertising' },
  });

const blockUsers = async ({ account }) => {
  for (const name of ['Test Advertiser', 'ናሙና ተጠቃሚ']) {
    const { user } = await createAccount(name);
    await callApi('PUT', `/me/blocks/${user.id}`, { account });
  }
};

const ACTIVITY_SCENES = [
  {
    name: 'activity-reviews',
    path: '/activity',
    prepare: signInAsAsker,
    locate: ({ page }) => page.getByRole('img', { name: /5/ }).filter({ visible: true }),
  },
  ...['questions', 'answers'].map((postType) => ({
    name: `activity-${postType}`,
    path: `/activity?postType=${postType}`,
    prepare: postType === 'questions' ? signInAsAsker : signInAsAnswerer,
    locate: locateText('profile.activity.visible'),
  })),
  ...['reviews', 'questions', 'answers'].map((postType) => ({
    name: `activity-${postType}-empty`,
    path: `/activity?postType=${postType}`,
    locate: locateText(`profile.activity.${postType}.emptyTitle`),
    request: postType === 'reviews' ? /^\/me\/reviews$/ : undefined,
  })),
];

const MEMBER_SCENES = [
  {
    name: 'my-claims-empty',
    path: '/my-claims',
    locate: locateText('profile.claims.emptyTitle'),
    request: /^\/me\/claims$/,
  },
  {
    name: 'profile-member',
    path: '/profile',
    prepare: signInAsAsker,
    locate: ({ page }) => getButton(page, /^\d/),
  },
  {
    name: 'profile-error',
    path: '/profile',
    prepare: (context) => stubServerError(context, /^\/me$/),
    locate: locateText('profile.loadFailed'),
  },
  {
    name: 'profile-suspended',
    path: '/profile',
    prepare: suspendAccount,
    locate: locateText('profile.suspended.title'),
  },
  {
    name: 'profile-expired',
    path: '/profile',
    prepare: ({ account }) => callApi('DELETE', '/auth/session', { account }),
    locate: locateText('profile.visitor.expired.title'),
  },
  {
    name: 'profile-name',
    path: '/profile',
    open: pressButton('profile.name.title'),
    locate: locateText('account.name.hint'),
  },
  {
    name: 'profile-sign-out',
    path: '/profile',
    open: pressButton('profile.signOut.action'),
    locate: locateText('profile.signOut.title'),
  },
  {
    name: 'notifications',
    path: '/notifications',
    prepare: signInAsAsker,
    locate: locateText('profile.notifications.kinds.answer'),
  },
  {
    name: 'notifications-empty',
    path: '/notifications',
    locate: locateText('profile.notifications.emptyTitle'),
    request: /^\/me\/notifications$/,
  },
  {
    name: 'blocked-users',
    path: '/blocked-users',
    prepare: blockUsers,
    locate: locateText('profile.blocks.explanation'),
  },
  {
    name: 'blocked-users-empty',
    path: '/blocked-users',
    locate: locateText('profile.blocks.emptyTitle'),
    request: /^\/me\/blocks$/,
  },
];

module.exports = [
  { name: 'profile-visitor', path: '/profile', locate: locateText('profile.visitor.new.title') },
  { name: 'profile-owner', account: 'owner', path: '/profile', locate: locateText('profile.claims.title') },
  {
    name: 'profile-moderator',
    account: 'moderator',
    path: '/profile',
    locate: locateText('profile.moderation'),
  },
  {
    name: 'my-claims',
    account: 'owner',
    path: '/my-claims',
    locate: ({ page }) => getButton(page, /Sample|ሳምፕል/),
  },
  { name: 'about', path: '/about', locate: locateText('profile.about.collectedTitle') },
  {
    name: 'about-credits',
    path: '/about',
    open: ({ page, t }) => getText(page, t('profile.about.credits.design')).scrollIntoViewIfNeeded(),
    locate: locateText('profile.about.creditsTitle'),
  },
  ...[...MEMBER_SCENES, ...ACTIVITY_SCENES].map((scene) => ({ ...scene, account: 'new' })),
];
