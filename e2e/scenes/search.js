const { getButton, getText } = require('../support/app');

const BOLE_POSITION = { latitude: 8.995, longitude: 38.788 };

const grantLocation = async ({ page }) => {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(BOLE_POSITION);
};

const typeQuery =
  (queries) =>
  ({ page, language }) =>
    page.getByRole('searchbox').fill(queries[language]);

const createSheetScene = (name, filterName) => ({
  name,
  path: '/search',
  open: ({ page, t }) => getButton(page, t(`search.filter.${filterName}`), { exact: true }).click(),
  locate: ({ page }) => page.getByRole('radio').nth(2),
});

module.exports = [
  {
    name: 'search-landing',
    path: '/search',
    prepare: grantLocation,
    locate: ({ page }) => page.getByTestId('nearby-places'),
  },
  {
    name: 'search-results',
    path: '/search',
    request: /^\/places$/,
    open: typeQuery({ en: 'hotel', am: 'ሆቴል' }),
    locate: ({ page }) => page.getByTestId('place-row'),
  },
  {
    name: 'search-nearby',
    path: '/search',
    prepare: grantLocation,
    open: typeQuery({ en: 'restaurant in Addis Ababa', am: 'አዲስ አበባ ምግብ ቤት' }),
    locate: ({ page, t }) => getText(page, t('search.understoodAs')),
  },
  {
    name: 'search-empty',
    path: '/search',
    open: typeQuery({ en: 'zzqxwv', am: 'ዥጵዥጵዥ' }),
    locate: ({ page, t }) => getText(page, t('search.noMatches')),
  },
  createSheetScene('search-city-sheet', 'city'),
  createSheetScene('search-region-sheet', 'region'),
  createSheetScene('search-category-sheet', 'category'),
  createSheetScene('search-sort-sheet', 'sort'),
];
