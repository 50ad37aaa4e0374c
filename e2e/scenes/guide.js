const { getButton, getText, matchApi } = require('../support/app');
const { locateText, pressButton, stubResponse, stubServerError } = require('../support/scene-steps');

const VISITOR_DAILY_LIMIT = 5;

const askSuggestion = ({ page, t }) => getButton(page, t('guide.suggestions.injera')).click();

const openModeratorSheet = (name, buttonKey, textKey) => ({
  name,
  path: '/help',
  account: 'moderator',
  open: ({ page, t }) => getButton(page, t(buttonKey)).first().click(),
  locate: locateText(textKey),
});

module.exports = [
  {
    name: 'guide',
    path: '/guide',
    request: /^\/guide$/,
    locate: locateText('guide.welcome.title'),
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
    locate: locateText('guide.searching'),
  },
  {
    name: 'guide-failed',
    path: '/guide',
    open: async (context) => {
      await getText(context.page, context.t('guide.welcome.title')).waitFor();
      await stubServerError(context, /^\/guide$/);
      await askSuggestion(context);
    },
    locate: ({ page }) => page.getByRole('alert'),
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
    locate: locateText('guide.limit.title'),
  },
  { name: 'help', path: '/help', request: /^\/clips$/, locate: ({ page }) => getButton(page, /0:\d\d/) },
  { name: 'help-player', path: '/help/add-photo', locate: ({ page, t }) => getButton(page, t('help.play')) },
  {
    name: 'help-empty',
    path: '/help',
    prepare: ({ page }) => stubResponse(page, /^\/clips$/, { clips: [] }),
    locate: locateText('help.empty.title'),
  },
  {
    name: 'help-playing',
    path: '/help/add-photo',
    open: pressButton('help.play'),
    locate: ({ page, t }) => getButton(page, t('help.pause')),
  },
  openModeratorSheet('help-retitle', 'help.retitle', 'help.titleAm'),
  openModeratorSheet('help-remove', 'help.remove.action', 'help.remove.title'),
];
