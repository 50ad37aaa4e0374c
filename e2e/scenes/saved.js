const { callApi, findPlace } = require('../support/api');
const { disconnect, getButton, getText, matchApi } = require('../support/app');
const { selectArea } = require('../support/map');

const SAVED_NAMES = ['Sample Bole Pharmacy', 'Sample History Museum', 'Sample Injera House'];

const savePlaces = async ({ account }) => {
  for (const name of SAVED_NAMES)
    await callApi('PUT', `/me/saved/${(await findPlace(name)).id}`, { account });
};

const locateLastBadge = ({ page, t }) =>
  getText(page, t('saved.cache.complete'), { exact: true }).nth(SAVED_NAMES.length - 1);

const locateEmptyState = ({ page, t }) => getText(page, t('saved.empty.title'));

const restartOffline = async (context) => {
  await locateLastBadge(context).waitFor();
  await disconnect(context.page);
  await context.page.reload();
  await getText(context.page, context.t('common.offline.banner')).waitFor();
};

const savedScene = { path: '/saved', account: 'new', prepare: savePlaces, locate: locateLastBadge };

module.exports = [
  { name: 'saved-visitor', path: '/saved', locate: locateEmptyState },
  { name: 'saved-empty', path: '/saved', account: 'new', locate: locateEmptyState },
  { ...savedScene, name: 'saved' },
  { ...savedScene, name: 'saved-offline', open: restartOffline },
  {
    ...savedScene,
    name: 'saved-not-downloaded',
    prepare: async (context) => {
      await savePlaces(context);
      await context.page.route(matchApi(/^\/places\/[^/]+$/), () => {});
    },
    locate: ({ page, t }) => getText(page, t('saved.cache.missing')),
  },
  {
    ...savedScene,
    name: 'saved-remove-offline',
    open: async (context) => {
      await restartOffline(context);
      const name = { en: 'Sample Injera House', am: 'ሳምፕል እንጀራ ቤት' }[context.language];
      await getButton(context.page, context.t('saved.unsave', { name })).click();
    },
    locate: ({ page, t }) => getText(page, t('saved.remove.title')),
  },
  {
    ...savedScene,
    name: 'saved-map-offline',
    open: async (context) => {
      const { page, t } = context;
      await locateLastBadge(context).waitFor();
      await page.getByRole('tab', { name: t('common.tabs.Map') }).click();
      await getText(page, t('map.title')).waitFor();
      await disconnect(page);
      await selectArea(page, 'Bole', t('map.list.title'));
      await getText(page, t('map.offline')).waitFor();
    },
    locate: ({ page }) => page.getByTestId('map-marker'),
  },
  {
    ...savedScene,
    name: 'saved-place-offline',
    open: async (context) => {
      await restartOffline(context);
      await context.page.getByTestId('place-row').first().click();
    },
    locate: ({ page, t }) => page.getByRole('tab', { name: t('place.tabs.about') }),
  },
  {
    ...savedScene,
    name: 'saved-search-offline',
    open: async (context) => {
      await restartOffline(context);
      await context.page.getByRole('tab', { name: context.t('common.tabs.Search') }).click();
    },
    locate: ({ page, t }) => getText(page, t('search.offline.note')),
  },
];
