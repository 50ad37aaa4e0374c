const { randomUUID } = require('node:crypto');

const { expect } = require('@playwright/test');

const { callApi, createAccount, signIn } = require('./api');
const { getButton, getText } = require('./app');
const { downloadSamplePhotos } = require('./reviews');
const { API_URL } = require('./settings');

const SCROLL_STEP = 400;

const signInModerator = () => signIn('moderator@sefer.test');

const approveItem = (moderator, queue, id) =>
  callApi('POST', `/moderation/${queue}/${id}/decision`, {
    account: moderator,
    body: { outcome: 'approve' },
  });

/** Lists a new fuel station in Jimma, which no other test reads, and returns its id and English name. */
const createPlace = async (moderator) => {
  const id = randomUUID();
  const nameEn = `Test Station ${parseInt(id.slice(0, 6), 16)}`;
  const body = { id, name: nameEn, category: 'fuel', lat: 7.675, lng: 36.835 };
  await callApi('POST', '/suggestions', { account: await createAccount(), body });
  await approveItem(moderator, 'suggestions', id);
  return { id, nameEn };
};

/** Lists a new place, removes it as a duplicate, and returns its id and English name. */
const createRemovedPlace = async (moderator) => {
  const place = await createPlace(moderator);
  const body = {
    id: randomUUID(),
    placeId: place.id,
    kind: 'duplicate',
    note: 'The same as the one next door.',
  };
  await callApi('POST', '/corrections', { account: await createAccount(), body });
  await approveItem(moderator, 'corrections', body.id);
  return place;
};

/** Uploads a photo as `account` and returns its media key. */
const uploadSamplePhoto = async (account) => {
  const [{ buffer, name }] = await downloadSamplePhotos();
  const body = new FormData();
  body.append('file', new Blob([buffer]), name);
  const response = await fetch(`${API_URL}/media`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${account.token}` },
    body,
  });
  return (await response.json()).key;
};

/** Lists a new place and makes a new account its owner. */
const createOwnedPlace = async () => {
  const [owner, moderator] = await Promise.all([createAccount(), signInModerator()]);
  const place = await createPlace(moderator);
  const body = {
    placeId: place.id,
    role: 'owner',
    phone: '0911223344',
    docKey: await uploadSamplePhoto(owner),
  };
  const claim = await callApi('POST', '/claims', { account: owner, body });
  await approveItem(moderator, 'claims', claim.id);
  return { owner, moderator, place };
};

/** Goes from the moderator's home to one of its lists. */
const openModerationList = ({ page, t }, list) => getButton(page, t(`moderation.list.${list}.title`)).click();

/** Scrolls the open list until it has rendered the card that contains `text`, and returns that card. */
const findQueueCard = async (page, text) => {
  const cards = page.getByTestId('queue-card');
  const card = cards.filter({ hasText: text });
  await cards.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, SCROLL_STEP);
    await expect(card).toBeVisible({ timeout: 1000 });
  }).toPass({ timeout: 60_000 });
  return card;
};

/** Goes from an hours field to the editor of Monday. */
const openMondayHours = ({ page, t }) => getText(page, t('date.weekdays')[0], { exact: true }).click();

module.exports = {
  createOwnedPlace,
  createPlace,
  createRemovedPlace,
  findQueueCard,
  openModerationList,
  openMondayHours,
  signInModerator,
  uploadSamplePhoto,
};
