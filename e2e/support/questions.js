const { randomUUID } = require('node:crypto');

const { callApi } = require('./api');

/** The texts of one demo thread, from server/dev/sampledata/questions.go. */
const DEMO_THREAD = {
  question: 'Do they serve fasting food every day?',
  amharicAnswer: 'አዎ፣ በያይነቱ በየቀኑ አለ። ረቡዕና ዓርብ ደግሞ ምርጫው ይሰፋል።',
  translatedAnswer: 'Yes, there is beyaynetu every day. On Wednesdays and Fridays the choice is wider.',
};

/** Returns the deep link of the question with `text`. */
const findThreadPath = async (text, cursor = '') => {
  const { items, nextCursor } = await callApi('GET', `/feed?limit=100&cursor=${cursor}`);
  const item = items.find(({ question }) => question?.text === text);
  if (item) return `/question/${item.question.id}`;
  if (!nextCursor) throw new Error(`No question has text "${text}"`);
  return findThreadPath(text, nextCursor);
};

const postQuestion = (account, text) =>
  callApi('POST', '/questions', { account, body: { id: randomUUID(), text } });

module.exports = { DEMO_THREAD, findThreadPath, postQuestion };
