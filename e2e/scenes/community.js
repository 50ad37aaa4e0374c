const { randomUUID } = require('node:crypto');

const { getButton, getText } = require('../support/app');
const { DEMO_THREAD, findThreadPath } = require('../support/questions');
const {
  getPlacePath,
  locateText,
  pressButton,
  stubResponse,
  stubServerError,
} = require('../support/scene-steps');

const FEED_PATH = /^\/feed$/;

const locatePost = ({ page }) => page.getByTestId(/^(feed-photo-card|feed-text-row|question-row)$/);
const locateAnswer = ({ page }) => page.getByTestId('answer');
const findDemoThreadPath = () => findThreadPath(DEMO_THREAD.question);

const openQuestionsTab = ({ page, t }) => page.getByRole('tab', { name: t('place.tabs.questions') }).click();

module.exports = [
  { name: 'home', account: 'member', locate: locatePost, request: FEED_PATH },
  {
    name: 'home-scrolled',
    open: async (context) => {
      await locatePost(context).first().hover();
      await context.page.mouse.wheel(0, 640);
    },
    locate: locatePost,
  },
  {
    name: 'home-empty',
    prepare: ({ page }) => stubResponse(page, FEED_PATH, { items: [] }),
    locate: locateText('feed.empty.title'),
  },
  {
    name: 'home-new-posts',
    prepare: (context) =>
      context.page.routeWebSocket(/\/feed\/live$/, (socket) => {
        context.feedSocket = socket;
      }),
    open: async (context) => {
      await locatePost(context).first().waitFor();
      context.feedSocket.send(
        JSON.stringify({ type: 'review.created', id: randomUUID(), authorId: randomUUID() }),
      );
    },
    locate: ({ page, t }) => getButton(page, t('feed.newPosts', { count: 1 })),
  },
  { name: 'question', path: findDemoThreadPath, locate: locateAnswer, request: /^\/questions\// },
  {
    name: 'question-owner-answer',
    account: 'member',
    path: () => findThreadPath('Is there a shuttle from the airport at night?'),
    locate: ({ page, t }) => getText(page, t('question.owner'), { exact: true }),
  },
  {
    name: 'question-unanswered',
    account: 'member',
    path: () => findThreadPath('ተሽከርካሪ ወንበር የሚጠቀም ሰው በቀላሉ መግባት ይችላል?'),
    locate: locateText('question.noAnswersMessage'),
  },
  {
    name: 'question-translated',
    account: 'member',
    path: findDemoThreadPath,
    open: ({ page, t }) => getButton(page, t('translation.translate')).first().click(),
    locate: ({ page, t }) => getButton(page, t('translation.showOriginal')),
  },
  {
    name: 'question-translation-failed',
    account: 'member',
    path: findDemoThreadPath,
    prepare: (context) => stubServerError(context, /^\/translate$/),
    open: pressButton('translation.translate'),
    locate: locateText('translation.unavailable'),
  },
  {
    name: 'question-missing',
    path: `/question/${randomUUID()}`,
    locate: locateText('common.error.notFound'),
  },
  {
    name: 'question-answer-form',
    account: 'member',
    path: () => findThreadPath('What is the best area of Gondar to stay in for Timket?'),
    open: async ({ page, t }) => {
      await getButton(page, t('question.answer.write')).click();
      await getButton(page, t('question.answer.submit')).click();
    },
    locate: ({ page }) => page.getByRole('alert'),
  },
  {
    name: 'ask-general',
    account: 'member',
    open: ({ page, t }) => getButton(page, t('feed.ask'), { exact: true }).click(),
    locate: ({ page, t }) => page.getByLabel(t('question.ask.label')),
  },
  {
    name: 'ask-place',
    account: 'member',
    path: getPlacePath('Sample Injera House'),
    open: async (context) => {
      await openQuestionsTab(context);
      await getButton(context.page, context.t('question.ask.title')).click();
    },
    locate: ({ page, t }) => page.getByLabel(t('question.ask.label')),
  },
  {
    name: 'place-questions',
    path: getPlacePath('Sample Injera House'),
    open: openQuestionsTab,
    locate: ({ page }) => page.getByTestId('question-row').filter({ visible: true }),
  },
  {
    name: 'place-questions-empty',
    path: getPlacePath('Sample Buna'),
    open: openQuestionsTab,
    locate: locateText('question.empty.title'),
  },
];
