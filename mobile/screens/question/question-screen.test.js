import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildQuestion, buildUser } from '../../test/factories';
import { Refusal } from '../../test/fake-server';
import { renderApp } from '../../test/render-app';

const MEMBER = buildUser();
const AMHARIC_QUESTION = buildQuestion({ text: 'መኪና ማቆሚያ አለ?', lang: 'am' });
const ANSWER_TEXT = 'Yes, behind the building.';

const refuseRequest = () => Promise.reject(new Refusal(503, { message: 'Try later.' }));

const renderThread = ({ handlers, ...options } = {}) =>
  renderApp({
    user: MEMBER,
    route: ['Question', { questionId: AMHARIC_QUESTION.id }],
    handlers: { 'GET /questions/:id': { question: AMHARIC_QUESTION, items: [] }, ...handlers },
    ...options,
  });

const typeAnswer = async (text) => {
  fireEvent.press(await screen.findByText('Write an answer'));
  fireEvent.changeText(screen.getByLabelText('Your answer'), text);
};

const submitAnswer = () => fireEvent.press(screen.getByRole('button', { name: 'Post answer' }));

describe('answering', () => {
  it('sends no answer of fewer than 5 characters', async () => {
    const { server } = await renderThread();
    await typeAnswer(' አዎ ');

    submitAnswer();

    expect(screen.getByText('Write at least 5 characters.')).toBeOnTheScreen();
    expect(server.getRequests('POST /answers')).toEqual([]);
  });

  it('tells the asker where answers will appear', async () => {
    await renderThread({ user: buildUser(AMHARIC_QUESTION.author) });

    expect(await screen.findByText(/When someone answers/)).toBeOnTheScreen();
  });

  it('retries a failed answer with the same id and text', async () => {
    const { server } = await renderThread({ handlers: { 'POST /answers': refuseRequest } });
    await typeAnswer(ANSWER_TEXT);
    submitAnswer();
    await screen.findByText('Try later.');

    submitAnswer();

    await waitFor(() => expect(server.getRequests('POST /answers')).toHaveLength(2));
    const [expected, actual] = server.getRequests('POST /answers').map(({ body }) => body);
    expect(actual).toEqual(expected);
    await screen.findByText('Try later.');
  });

  it('restores the draft after a restart', async () => {
    const { server, adapters } = await renderThread();
    await typeAnswer(ANSWER_TEXT);
    screen.unmount();

    await renderThread({ server, adapters });

    expect(await screen.findByDisplayValue(ANSWER_TEXT)).toBeOnTheScreen();
  });

  it('deletes the draft once the answer is posted', async () => {
    await renderThread({ handlers: { 'POST /answers': {} } });
    await typeAnswer(ANSWER_TEXT);

    submitAnswer();

    expect(await screen.findByText('Write an answer')).toBeOnTheScreen();
  });
});

describe('translating', () => {
  it('is not offered for a post in the interface language', async () => {
    await renderThread({ language: 'am' });

    await screen.findByText(AMHARIC_QUESTION.text);

    expect(screen.queryByText('ተርጉም')).toBeNull();
  });

  it('keeps the original and says so when it fails', async () => {
    await renderThread({ handlers: { 'POST /translate': refuseRequest } });

    fireEvent.press(await screen.findByText('Translate'));

    expect(await screen.findByText('Translation unavailable')).toBeOnTheScreen();
    expect(screen.getByText(AMHARIC_QUESTION.text)).toBeOnTheScreen();
  });

  it('leads a visitor to sign in', async () => {
    const { runtime } = await renderThread({ user: null });

    fireEvent.press(await screen.findByText('Translate'));

    await waitFor(() => expect(runtime.navigationRef.getCurrentRoute().name).toBe('SignIn'));
  });
});
