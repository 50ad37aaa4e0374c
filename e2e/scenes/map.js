const { callApi } = require('../support/api');
const { disconnect, editResponses, getButton, getText, grantLocation, matchApi } = require('../support/app');
const { selectArea, waitForCamera, zoomToPin } = require('../support/map');

const locateMarker = ({ page }) => page.getByTestId('map-marker');

const createAreaScene = (name, nameEn, locate = locateMarker) => ({
  name,
  path: '/map',
  open: ({ page, t }) => selectArea(page, nameEn, t('map.list.title')),
  locate,
});

const createListScene = (name, query, locate) => ({
  name,
  path: '/map',
  open: async ({ page, t }) => {
    await getButton(page, t('map.list.title')).click();
    await page.getByRole('searchbox').filter({ visible: true }).fill(query);
  },
  locate,
});

const createGlobeScene = (name, open, locate) => ({
  name,
  path: '/map',
  open: async (context) => {
    await context.page.getByRole('radio', { name: context.t('map.views.diaspora') }).click();
    await open?.(context);
  },
  locate,
});

const openCommunityList = ({ page, t }) => getButton(page, t('globe.list.title')).click();

const selectLargestCommunity =
  (kind, rank) =>
  async ({ page, t }) => {
    await openCommunityList({ page, t });
    await page.getByRole('radio', { name: t(`globe.list.${kind}`) }).click();
    await page
      .getByTestId('community-row')
      .nth(rank - 1)
      .click();
  };

const locateGlobeLabel = ({ page }) => page.getByTestId('globe-label');

module.exports = [
  { name: 'map', path: '/map', request: /^\/zones$/, locate: ({ page, t }) => getText(page, t('map.title')) },
  createAreaScene('map-zone', 'Central Gondar'),
  createAreaScene('map-addis-ababa', 'Addis Ababa'),
  createAreaScene('map-sub-city', 'Bole'),
  {
    name: 'map-pins',
    path: '/map',
    locate: locateMarker,
    open: async ({ page, t }) => {
      await selectArea(page, 'Central Gondar', t('map.list.title'));
      await zoomToPin(page, / · /);
    },
  },
  {
    ...createAreaScene('map-zone-empty', 'Central Gondar', ({ page, t }) =>
      getText(page, t('map.empty.title')),
    ),
    prepare: async ({ page }) => {
      await editResponses(page, /markers$/, () => ({ markers: [] }));
      await editResponses(page, /^\/zones$/, ({ zones, subCities }) => ({
        subCities,
        zones: zones.map((zone) => (zone.nameEn === 'Central Gondar' ? { ...zone, placeCounts: {} } : zone)),
      }));
    },
  },
  {
    ...createAreaScene('map-pins-error', 'Central Gondar', ({ page, t }) =>
      getButton(page, t('map.retryPins')),
    ),
    prepare: ({ page }) =>
      page.route(matchApi(/markers$/), (route) =>
        route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' }, json: {} }),
      ),
  },
  {
    name: 'map-own-position',
    path: '/map',
    prepare: ({ page }) => grantLocation(page),
    open: async ({ page, t }) => {
      await getButton(page, t('map.locate')).click();
      await waitForCamera(page);
    },
    locate: ({ page }) => getButton(page, / · /).and(page.getByTestId('map-marker')),
  },
  {
    name: 'map-shared-position',
    path: '/map',
    prepare: async ({ page }) => {
      const { results } = await callApi('GET', '/places?city=Gondar&limit=3');
      await editResponses(page, /markers$/, ({ markers }) => ({
        markers: [{ ...markers[0], placeCount: results.length, places: results }],
      }));
    },
    open: async ({ page, t }) => {
      await selectArea(page, 'Central Gondar', t('map.list.title'));
      await getButton(page, t('common.placeCount', { count: 3 }), { exact: true }).click();
    },
    locate: ({ page }) => page.getByTestId('place-row'),
  },
  {
    name: 'map-stored-offline',
    path: '/map',
    open: async ({ page, t }) => {
      await getText(page, t('map.title')).waitFor();
      await disconnect(page);
      await page.reload();
    },
    locate: ({ page, t }) => getText(page, t('map.offline')),
  },
  createListScene('map-list-towns', 'ባሕር', ({ page }) => page.getByTestId('town-row')),
  createListScene('map-list', '', ({ page }) => page.getByTestId('zone-row')),
  createListScene('map-list-empty', '123', ({ page, t }) => getText(page, t('map.list.noMatch'))),
  createGlobeScene('globe', undefined, ({ page, t }) => getText(page, t('globe.title'))),
  createGlobeScene('globe-city', selectLargestCommunity('cities', 1), locateGlobeLabel),
  createGlobeScene('globe-country', selectLargestCommunity('countries', 2), locateGlobeLabel),
  createGlobeScene('globe-list', openCommunityList, ({ page }) => page.getByTestId('community-row')),
];
