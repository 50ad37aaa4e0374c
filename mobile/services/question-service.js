import { ignoreNotFound } from './api-error';

/** @typedef {import('../types/api').components['schemas']} Schemas */

// A new answer comes last, so a thread loads in pages that few threads exceed.
const ANSWER_PAGE_SIZE = 100;

/** @returns {Promise<Schemas['QuestionThread']>} */
export const fetchThread = (client, questionId, { cursor, signal }) =>
  client.get(`/questions/${encodeURIComponent(questionId)}`, {
    params: { cursor, limit: ANSWER_PAGE_SIZE },
    signal,
  });

/** @returns {Promise<Schemas['QuestionPage']>} */
export const fetchPlaceQuestions = (client, placeId, { cursor, signal }) =>
  client.get(`/places/${placeId}/questions`, { params: { cursor }, signal });

/** @param {Schemas['NewQuestion']} question */
export const createQuestion = (client, question) => client.post('/questions', question);

export const deleteQuestion = (client, id) => client.delete(`/questions/${id}`).catch(ignoreNotFound);

/** @param {Schemas['NewAnswer']} answer */
export const createAnswer = (client, answer) => client.post('/answers', answer);

export const deleteAnswer = (client, id) => client.delete(`/answers/${id}`).catch(ignoreNotFound);
