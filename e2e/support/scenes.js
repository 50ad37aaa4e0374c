const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const { expect } = require('@playwright/test');
const { I18n } = require('i18n-js');

const { createAccount, signIn } = require('./api');
const { matchApi, openApp } = require('./app');

const SCENES_DIRECTORY = path.join(__dirname, '../scenes');
const LOCALES_DIRECTORY = path.join(__dirname, '../../mobile/locales');
const SERVER_ERRORS = {
  en: 'Something went wrong on our side. Please try again.',
  am: 'በእኛ በኩል ችግር ተፈጥሯል። እባክዎ እንደገና ይሞክሩ።',
};

/**
 * @typedef {object} Scene One state of one screen. The screenshots and the Amharic check visit each.
 * @property {string} name
 * @property {'new' | 'member' | 'owner' | 'moderator'} [account] A new account, or a demo one.
 * @property {string | ((context: object) => Promise<string>)} [path] The deep link to start from.
 * @property {boolean} [hasCompletedOnboarding]
 * @property {(context: object) => Promise<void>} [prepare] Runs before the app opens.
 * @property {(context: object) => Promise<void>} [open] Goes from `path` to the screen.
 * @property {(context: object) => import('@playwright/test').Locator} locate An element of the finished state.
 * @property {RegExp} [request] The API path that the screen loads. It adds loading, error and offline scenes.
 */

const createTranslator = (language) => {
  const directory = path.join(LOCALES_DIRECTORY, language);
  const namespaces = readdirSync(directory)
    .filter((file) => file.endsWith('.json'))
    .map((file) => [
      path.basename(file, '.json'),
      JSON.parse(readFileSync(path.join(directory, file), 'utf8')),
    ]);
  const i18n = new I18n({ [language]: Object.fromEntries(namespaces) }, { locale: language });
  return (key, values) => i18n.t(key, { number: values?.count?.toLocaleString('en'), ...values });
};

const REQUEST_STATES = {
  loading: {
    answer: () => {},
    locate: ({ page }) => page.getByRole('progressbar'),
  },
  error: {
    answer: (route, language) =>
      route.fulfill({
        status: 500,
        headers: { 'Access-Control-Allow-Origin': '*' },
        json: { code: 'internal', message: SERVER_ERRORS[language], fields: {} },
      }),
    locate: ({ page, t }) => page.getByRole('button', { name: t('common.retry') }),
  },
  offline: {
    answer: async (route) => {
      await route
        .request()
        .frame()
        .page()
        .route(matchApi(), (next) => next.abort());
      await route.abort();
    },
    locate: ({ page, t }) => page.getByText(t('common.offline.title')).filter({ visible: true }),
  },
};

const expandScene = (scene) => [
  scene,
  ...Object.entries(scene.request ? REQUEST_STATES : {}).map(([state, { answer, locate }]) => ({
    ...scene,
    name: `${scene.name}-${state}`,
    locate,
    prepare: async (context) => {
      await scene.prepare?.(context);
      await context.page.route(matchApi(scene.request), (route) => answer(route, context.language));
    },
  })),
];

/** @type {Scene[]} */
const SCENES = readdirSync(SCENES_DIRECTORY)
  .flatMap((file) => require(path.join(SCENES_DIRECTORY, file)))
  .flatMap(expandScene);

const getAccount = (kind) => (kind === 'new' ? createAccount() : signIn(`${kind}@sefer.test`));

/** Brings `page` to `scene`. Each of the scene's functions receives `{ page, t, language, account }`. */
const openScene = async (page, scene, language) => {
  const account = scene.account && (await getAccount(scene.account));
  const context = { page, t: createTranslator(language), language, account };
  await scene.prepare?.(context);
  const startPath = typeof scene.path === 'function' ? await scene.path(context) : scene.path;
  await openApp(page, {
    path: startPath,
    language,
    account,
    hasCompletedOnboarding: scene.hasCompletedOnboarding,
  });
  await scene.open?.(context);
  await expect(scene.locate(context).first()).toBeVisible();
};

module.exports = { createTranslator, openScene, SCENES };
