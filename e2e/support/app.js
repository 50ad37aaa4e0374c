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

/** Gives the app a position in Bole. */
const grantLocation = async (page) => {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 8.995, longitude: 38.788 });
};

/** Matches the server's URLs whose path matches `pathPattern`, for `page.route`. */
const matchApi =
  (pathPattern = /./) =>
  (url) =>
    url.origin === API_URL && pathPattern.test(url.pathname);

/** Changes the JSON body of each response to `pathPattern`. */
const editResponses = (page, pathPattern, edit) =>
  page.route(matchApi(pathPattern), async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: edit(await response.json()) });
  });

const isApiUrl = matchApi();

/** Makes the server unreachable, also across a reload. The preview itself still loads. */
const disconnect = (page) => page.route(isApiUrl, (route) => route.abort('internetdisconnected'));

const reconnect = (page) => page.unroute(isApiUrl);

/** Finds text on the screen in front. The screens behind it stay in the document. */
const getText = (page, text, options) => page.getByText(text, options).filter({ visible: true });

const getButton = (page, name, options) => page.getByRole('button', { name, ...options });

module.exports = {
  disconnect,
  editResponses,
  getButton,
  getText,
  grantLocation,
  matchApi,
  openApp,
  reconnect,
};
