const { getButton, getText, grantLocation } = require('../support/app');

const typeQuery =
  (queries) =>
  ({ page, language }) =>
    page.getByRole('searchbox').fill(queries[language]);

const openFilter = ({ page, t }, filterName) =>
  getButton(page, t(`search.filter.${filterName}`), { exact: true }).click();

const chooseAddisAbaba = async (context) => {
  await openFilter(context, 'city');
  await context.page.getByRole('radio', { name: /^(Addis Ababa|አዲስ አበባ)/ }).click();
};

const chooseNearestPharmacies = async (context) => {
  const { page, t } = context;
  await getButton(page, t('common.categories.pharmacy')).click();
  await openFilter(context, 'sort');
  await page.getByRole('radio', { name: t('search.sort.distance') }).click();
};

const createSheetScene = (name, filterName) => ({
  name,
  path: '/search',
  open: (context) => openFilter(context, filterName),
  locate: ({ page }) => page.getByRole('radio').nth(2),
});

module.exports = [
  {
    name: 'search-landing',
    path: '/search',
    request: /^\/places$/,
    prepare: ({ page }) => grantLocation(page),
    locate: ({ page }) => page.getByTestId('nearby-places'),
  },
  {
    name: 'search-recent',
    path: '/search',
    open: async (context) => {
      const { page, t } = context;
      await typeQuery({ en: 'injera', am: 'እንጀራ' })(context);
      await getButton(page, t('search.clearSearch')).waitFor();
      await page.getByRole('searchbox').press('Enter');
      await getButton(page, t('search.clearSearch')).click();
    },
    locate: ({ page, t }) => getText(page, t('search.recent')),
  },
  {
    name: 'search-results',
    path: '/search',
    request: /^\/places$/,
    open: typeQuery({ en: 'hotel', am: 'ሆቴል' }),
    locate: ({ page }) => page.getByTestId('place-row'),
  },
  {
    name: 'search-approximate',
    path: '/search',
    open: typeQuery({ en: 'Sample Injera Palazzo', am: 'ሳምፕል እንጀራ ፓላዞ' }),
    locate: ({ page, t }) => getText(page, t('search.approximateNote')),
  },
  {
    name: 'search-nearby',
    path: '/search',
    prepare: ({ page }) => grantLocation(page),
    open: typeQuery({ en: 'restaurant in Addis Ababa', am: 'አዲስ አበባ ምግብ ቤት' }),
    locate: ({ page, t }) => getText(page, t('search.understoodAs')),
  },
  {
    name: 'search-filtered',
    path: '/search',
    open: async (context) => {
      await chooseAddisAbaba(context);
      await getButton(context.page, context.t('search.filter.openNow')).click();
    },
    locate: ({ page, t }) => getText(page, t('search.openNowNote')),
  },
  {
    name: 'search-by-distance',
    path: '/search',
    prepare: ({ page }) => grantLocation(page),
    open: chooseNearestPharmacies,
    locate: ({ page, t }) => page.getByTestId('search-results').getByText(t('search.sort.distance')),
  },
  {
    name: 'search-location-denied',
    path: '/search',
    open: chooseNearestPharmacies,
    locate: ({ page, t }) => getText(page, t('search.location.denied')),
  },
  {
    name: 'search-empty',
    path: '/search',
    open: typeQuery({ en: 'zzqxwv', am: 'ዥጵዥጵዥ' }),
    locate: ({ page, t }) => getText(page, t('search.noMatches')),
  },
  { ...createSheetScene('search-city-sheet', 'city'), request: /^\/areas$/ },
  {
    name: 'search-city-sheet-empty',
    path: '/search',
    open: async (context) => {
      await openFilter(context, 'city');
      await context.page.getByRole('dialog').getByRole('searchbox').fill('123');
    },
    locate: ({ page, t }) => getText(page, t('search.noAreas.title')),
  },
  {
    ...createSheetScene('search-sub-city-sheet'),
    open: async (context) => {
      await chooseAddisAbaba(context);
      await openFilter(context, 'subCity');
    },
  },
  createSheetScene('search-region-sheet', 'region'),
  createSheetScene('search-category-sheet', 'category'),
  createSheetScene('search-sort-sheet', 'sort'),
];
