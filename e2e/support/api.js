const { randomUUID } = require('node:crypto');

const { expect } = require('@playwright/test');

const { API_URL } = require('./settings');

/** Calls the server directly, as `account` if one is given, and returns the response body. */
const callApi = async (method, path, { account, body } = {}) => {
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(account && { Authorization: `Bearer ${account.token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned status ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
};

const listEmails = (email) => callApi('GET', `/dev/emails?to=${encodeURIComponent(email)}`);

/** Waits until `email` has more than `previousCount` messages, and returns the code in the newest. */
const readSignInCode = async (email, previousCount = 0) => {
  await expect
    .poll(async () => (await listEmails(email)).length, { intervals: [100] })
    .toBeGreaterThan(previousCount);
  const [newest] = await listEmails(email);
  return newest.text.match(/\d{6}/)[0];
};

/** Signs in through the code flow and returns `{ token, user }`. */
const signIn = async (email) => {
  let account;
  // Parallel tests share the demo addresses, and a newer code replaces an older one.
  await expect(async () => {
    const previousCount = (await listEmails(email)).length;
    await callApi('POST', '/auth/code', { body: { email } });
    const code = await readSignInCode(email, previousCount);
    account = await callApi('POST', '/auth/verify', { body: { email, code } });
  }).toPass({ timeout: 30_000 });
  return account;
};

const createEmail = () => `${randomUUID().slice(0, 8)}@sefer.test`;

/** Registers a new member with a complete profile. */
const createAccount = async (displayName = 'Test Member') => {
  const account = await signIn(createEmail());
  await callApi('PATCH', '/me', { account, body: { displayName, acceptsRules: true } });
  return { ...account, user: { ...account.user, displayName, hasAcceptedRules: true } };
};

/** Returns the sample place with this English name. */
const findPlace = async (nameEn) => {
  const { results } = await callApi('GET', `/places?q=${encodeURIComponent(nameEn)}`);
  const place = results.find((result) => result.nameEn === nameEn);
  if (!place) throw new Error(`No place has nameEn "${nameEn}"`);
  return place;
};

module.exports = { callApi, createAccount, createEmail, findPlace, readSignInCode, signIn };
