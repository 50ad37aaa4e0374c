const { getText } = require('../support/app');

module.exports = [
  { name: 'saved-visitor', path: '/saved', locate: ({ page, t }) => getText(page, t('common.tabs.Saved')) },
];
