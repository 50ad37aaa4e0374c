const { findPlace } = require('../support/api');
const { editResponses, getButton, getText, grantLocation } = require('../support/app');

const getPlacePath = (nameEn) => async () => `/place/${(await findPlace(nameEn)).id}`;

const locateAboutTab = ({ page, t }) => page.getByRole('tab', { name: t('place.tabs.about') });

module.exports = [
  {
    name: 'place',
    path: getPlacePath('Sample Injera House'),
    request: /^\/places\/[^/]+$/,
    locate: locateAboutTab,
  },
  { name: 'place-bare', path: getPlacePath('Sample Shiro House'), locate: locateAboutTab },
  {
    name: 'place-landmark',
    path: getPlacePath('Sample History Museum'),
    prepare: ({ page }) => grantLocation(page),
    locate: ({ page, t }) => getText(page, t('place.claimInstitution')),
  },
  {
    name: 'place-closed',
    path: getPlacePath('Sample Shiro House'),
    prepare: ({ page }) =>
      editResponses(page, /^\/places\/[^/]+$/, (place) => ({ ...place, status: 'closed' })),
    locate: ({ page, t }) => getText(page, t('place.closedForGood')),
  },
  {
    name: 'place-nearby',
    path: getPlacePath('Sample Shiro House'),
    open: ({ page }) => page.getByTestId('nearby-places').scrollIntoViewIfNeeded(),
    locate: ({ page, t }) => getText(page, t('place.nearby')),
  },
  {
    name: 'place-hours',
    path: getPlacePath('Sample Injera House'),
    open: ({ page }) =>
      getButton(page, undefined, { expanded: false }).and(page.locator('[aria-expanded]')).click(),
    locate: ({ page, t }) => getText(page, t('place.hours.timeZone')),
  },
  {
    name: 'place-about',
    path: getPlacePath('Sample Buna'),
    open: async (context) => {
      await locateAboutTab(context).click();
      await getButton(context.page, context.t('place.suggestEdit')).scrollIntoViewIfNeeded();
    },
    locate: ({ page, t }) => getText(page, t('place.sourceTitle')),
  },
  {
    name: 'place-removed',
    path: '/place/00000000-0000-4000-8000-000000000000',
    locate: ({ page, t }) => getText(page, t('common.error.notFound')),
  },
];
