const { randomUUID } = require('node:crypto');

const { callApi, createAccount, signIn } = require('./api');
const { getButton, getText } = require('./app');

const signInModerator = () => signIn('moderator@sefer.test');

/** Lists a new fuel station in Jimma, which no other test reads, and returns its id and English name. */
const createPlace = async (moderator) => {
  const id = randomUUID();
  const nameEn = `Test Station ${parseInt(id.slice(0, 6), 16)}`;
  const body = { id, name: nameEn, category: 'fuel', lat: 7.675, lng: 36.835 };
  await callApi('POST', '/suggestions', { account: await createAccount(), body });
  await callApi('POST', `/moderation/suggestions/${id}/decision`, {
    account: moderator,
    body: { outcome: 'approve' },
  });
  return { id, nameEn };
};

/** Goes from the moderator's home to one of its lists. */
const openModerationList = ({ page, t }, list) => getButton(page, t(`moderation.list.${list}.title`)).click();

const getQueueCard = (page, text) => page.getByTestId('queue-card').filter({ hasText: text });

/** Goes from an hours field to the editor of Monday. */
const openMondayHours = ({ page, t }) => getText(page, t('date.weekdays')[0]).click();

module.exports = { createPlace, getQueueCard, openModerationList, openMondayHours, signInModerator };
