const { callApi, createAccount } = require('../support/api');
const { getButton, getText } = require('../support/app');
const { createPlace, createRemovedPlace, openModerationList } = require('../support/moderation');
const { postQuestion } = require('../support/questions');
const { postReview } = require('../support/reviews');
const { getPlacePath, locateText, pressButton, stubResponse } = require('../support/scene-steps');

const home = { account: 'moderator', path: '/moderation' };
const justification = { reasonCode: 'advertising' };

const hideNewReview = async ({ account }) => {
  const review = await postReview(
    await createAccount(),
    await createPlace(account),
    'Cheap phones at my shop next door.',
  );
  const body = { targetType: 'review', targetId: review.id, isHidden: true, ...justification };
  await callApi('PUT', '/moderation/visibility', { account, body });
};

const suspendNewAccount = async ({ account }) => {
  const { user } = await createAccount();
  await callApi('PUT', `/moderation/suspensions/${user.id}`, { account, body: justification });
};

const createListScene = (list, overrides) => ({
  name: `moderation-${list}`,
  ...home,
  open: (context) => openModerationList(context, list),
  locate: ({ page }) => page.getByTestId('queue-card'),
  ...overrides,
});

/** Returns the scene of one step of the menu of a review. Without `action` it shows the menu itself. */
const createMenuScene = (account, action) => ({
  name: `content-menu-${action ?? account}`,
  account,
  path: getPlacePath('Sample Injera House'),
  open: async ({ page, t }) => {
    await getButton(page, t('moderation.menu.open')).first().click();
    if (action) await getButton(page, t(`moderation.menu.${action}`), { exact: true }).click();
  },
  locate: ({ page, t }) => getText(page, t(action ? `moderation.${action}.title` : 'moderation.menu.block')),
});

const reportScene = createMenuScene('new', 'report');

module.exports = [
  {
    ...reportScene,
    name: 'content-menu-discard',
    open: async ({ page, t }) => {
      await reportScene.open({ page, t });
      await getText(page, t('moderation.report.reason.other')).click();
      await page.getByLabel(t('moderation.report.note')).fill('123');
      await getButton(page, t('common.close'), { exact: true }).click();
    },
    locate: locateText('common.discard.title'),
  },
  {
    name: 'moderation',
    ...home,
    request: /^\/moderation\/counts$/,
    locate: locateText('moderation.summaryHint'),
  },
  {
    name: 'moderation-member',
    account: 'new',
    path: '/moderation',
    locate: locateText('moderation.gate.title'),
  },
  createListScene('claims', { request: /^\/moderation\/claims$/ }),
  createListScene('reviews'),
  createListScene('reports'),
  createListScene('suggestions'),
  createListScene('corrections'),
  createListScene('hidden', { prepare: hideNewReview }),
  createListScene('removals', { prepare: ({ account }) => createRemovedPlace(account) }),
  createListScene('suspensions', { prepare: suspendNewAccount }),
  createListScene('actions', { locate: ({ page }) => page.getByTestId('action-row') }),
  createListScene('claims', {
    name: 'moderation-empty',
    prepare: async ({ page }) => {
      await stubResponse(page, /^\/moderation\/counts$/, { claims: 0 });
      await stubResponse(page, /^\/moderation\/claims$/, { items: [] });
    },
    locate: locateText('moderation.list.claims.empty'),
  }),
  createListScene('claims', {
    name: 'moderation-reject',
    open: async ({ page, t }) => {
      await openModerationList({ page, t }, 'claims');
      await getButton(page, t('moderation.action.reject')).first().click();
    },
    locate: locateText('moderation.reason.title'),
  }),
  {
    name: 'manage-place',
    account: 'moderator',
    path: getPlacePath('Sample Buna', '/manage'),
    locate: ({ page, t }) => getButton(page, t('moderation.manage.revoke')),
  },
  ...['close', 'revoke'].map((action) => ({
    name: `manage-place-${action}`,
    account: 'moderator',
    path: getPlacePath('Sample Buna', '/manage'),
    open: ({ page, t }) => getButton(page, t(`moderation.manage.${action}`)).click(),
    locate: locateText(`moderation.manage.${action}Message`),
  })),
  createMenuScene('moderator'),
  reportScene,
  createMenuScene('new', 'block'),
  createMenuScene('moderator', 'hide'),
  createMenuScene('moderator', 'suspend'),
  {
    name: 'content-menu-delete',
    account: 'new',
    path: async ({ account }) => `/question/${(await postQuestion(account, 'የት ጥሩ ቡና ይገኛል?')).id}`,
    open: async (context) => {
      await pressButton('moderation.menu.open')(context);
      await pressButton('moderation.menu.delete')(context);
    },
    locate: locateText('moderation.delete.message'),
  },
  {
    name: 'report-place',
    account: 'new',
    path: getPlacePath('Sample Shiro House', '/report'),
    locate: locateText('moderation.correction.hint'),
  },
  {
    name: 'add-place',
    account: 'new',
    path: '/add-place',
    prepare: (context) => {
      context.zonesResponse = context.page.waitForResponse(/\/zones(\?|$)/);
    },
    open: ({ zonesResponse }) => zonesResponse,
    locate: locateText('claim.add.nameHint'),
  },
  {
    name: 'add-place-invalid',
    account: 'new',
    path: '/add-place',
    open: pressButton('moderation.correction.send'),
    locate: locateText('owner.field.categoryRequired'),
  },
  {
    name: 'add-place-duplicate',
    account: 'new',
    path: '/add-place',
    open: async ({ page, t }) => {
      await page.getByRole('textbox', { name: t('claim.add.name') }).fill('ጋርደን ካፌ');
      await getButton(page, t('common.category.cafe')).click();
      await page.getByRole('textbox', { name: t('map.picker.coordinates') }).fill('8.9937, 38.7949');
      await page.getByTestId('place-row').last().scrollIntoViewIfNeeded();
    },
    locate: locateText('claim.add.duplicateTitle'),
  },
  {
    name: 'my-suggestions',
    account: 'member',
    path: '/my-suggestions',
    request: /^\/me\/suggestions$/,
    locate: locateText('claim.status.submitted'),
  },
  {
    name: 'my-suggestions-empty',
    account: 'new',
    path: '/my-suggestions',
    locate: locateText('claim.suggestions.emptyTitle'),
  },
];
