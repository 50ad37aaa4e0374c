const { randomUUID } = require('node:crypto');

const { API_URL, SERVER_PORT } = require('./settings');

const seedStorage = ({ apiPort, settings, account }) => {
  sessionStorage.setItem('apiPort', apiPort);
  // A reload keeps what the app has stored since.
  if (localStorage.getItem('settings')) return;
  localStorage.setItem('settings', JSON.stringify({ version: 1, state: settings }));
  if (!account) return;
  localStorage.setItem('session-token', account.token);
  localStorage.setItem(
    'session',
    JSON.stringify({ version: 1, state: { user: account.user, accountId: account.user.id } }),
  );
};

/** Opens the preview at a deep-link `path`, signed in to `account` if one is given. */
const openApp = async (
  page,
  { path = '/', language = 'en', account, hasCompletedOnboarding = true } = {},
) => {
  await page.addInitScript(seedStorage, {
    apiPort: SERVER_PORT,
    settings: { language, hasCompletedOnboarding, deviceId: randomUUID() },
    account,
  });
  await page.goto(path);
};

/** Matches the server's URLs whose path matches `pathPattern`, for `page.route`. */
const matchApi =
  (pathPattern = /./) =>
  (url) =>
    url.origin === API_URL && pathPattern.test(url.pathname);

const isApiUrl = matchApi();

/** Makes the server unreachable, also across a reload. The preview itself still loads. */
const disconnect = (page) => page.route(isApiUrl, (route) => route.abort('internetdisconnected'));

const reconnect = (page) => page.unroute(isApiUrl);

/** Finds text on the screen in front. The screens behind it stay in the document. */
const getText = (page, text, options) => page.getByText(text, options).filter({ visible: true });

const getButton = (page, name, options) => page.getByRole('button', { name, ...options });

module.exports = { disconnect, getButton, getText, matchApi, openApp, reconnect };
