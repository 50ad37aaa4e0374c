const { getButton, getText, matchApi } = require('../support/app');

const VISITOR_DAILY_LIMIT = 5;

const askSuggestion = ({ page, t }) => getButton(page, t('guide.suggestions.injera')).click();

const openModeratorSheet = (name, buttonKey, textKey) => ({
  name,
  path: '/help',
  account: 'moderator',
  open: ({ page, t }) => getButton(page, t(buttonKey)).first().click(),
  locate: ({ page, t }) => getText(page, t(textKey)),
});

module.exports = [
  {
    name: 'guide',
    path: '/guide',
    request: /^\/guide$/,
    locate: ({ page, t }) => getText(page, t('guide.welcome.title')),
  },
  {
    name: 'guide-answer',
    path: '/guide',
    account: 'new',
    open: askSuggestion,
    locate: ({ page }) => page.getByTestId('guide-answer'),
  },
  {
    name: 'guide-searching',
    path: '/guide',
    open: async (context) => {
      await getText(context.page, context.t('guide.welcome.title')).waitFor();
      await context.page.route(matchApi(/^\/guide$/), () => {});
      await askSuggestion(context);
    },
    locate: ({ page, t }) => getText(page, t('guide.searching')),
  },
  {
    name: 'guide-limit',
    path: '/guide',
    open: async ({ page, language }) => {
      for (let index = 0; index < VISITOR_DAILY_LIMIT; index += 1) {
        await page.getByRole('textbox').fill({ en: 'Hotels in Gode', am: 'ጎዴ ሆቴል' }[language]);
        await page.keyboard.press('Enter');
        await page.getByTestId('guide-answer').nth(index).waitFor();
      }
    },
    locate: ({ page, t }) => getText(page, t('guide.limit.title')),
  },
  { name: 'help', path: '/help', request: /^\/clips$/, locate: ({ page }) => getButton(page, /0:\d\d/) },
  { name: 'help-player', path: '/help/add-photo', locate: ({ page, t }) => getButton(page, t('help.play')) },
  openModeratorSheet('help-retitle', 'help.retitle', 'help.titleAm'),
  openModeratorSheet('help-remove', 'help.remove.action', 'help.remove.title'),
];
