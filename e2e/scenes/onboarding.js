const { getButton, getText } = require('../support/app');

module.exports = [
  {
    name: 'onboarding-language',
    hasCompletedOnboarding: false,
    locate: ({ page, t }) => getText(page, t('onboarding.language.title')),
  },
  {
    name: 'onboarding-location',
    hasCompletedOnboarding: false,
    open: ({ page, t }) => getButton(page, t('onboarding.continue')).click(),
    locate: ({ page, t }) => getText(page, t('onboarding.location.title')),
  },
];
