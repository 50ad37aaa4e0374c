import { createTranslationStore, findTranslation, MAX_TRANSLATION_COUNT } from './translation-store';
import { buildQuestion, buildReview } from '../test/factories';

const createStoreWith = (...sources) => {
  const store = createTranslationStore();
  sources.forEach((source) => store.getState().addTranslation(source, 'am', 'ትርጉም'));
  return store;
};

describe('the translation store', () => {
  it('keeps a translation across a restart', async () => {
    const review = buildReview();
    createStoreWith(review);
    const restarted = createTranslationStore();

    await restarted.persist.rehydrate();

    expect(findTranslation(restarted.getState(), review, 'am')).toBe('ትርጉም');
  });

  it('has no translation of an edited text', () => {
    const review = buildReview();
    const store = createStoreWith(review);

    const actual = findTranslation(store.getState(), { ...review, text: 'An edited text.' }, 'am');

    expect(actual).toBeUndefined();
  });

  it("deletes the translations of a question's answers with it", () => {
    const [question, unrelated] = [buildQuestion(), buildQuestion()];
    const store = createStoreWith(
      question,
      { id: 'answer', questionId: question.id, text: 'Yes.' },
      unrelated,
    );

    store.getState().deleteTranslations(question.id);

    expect(store.getState().entries).toMatchObject([{ sourceId: unrelated.id }]);
  });

  it('evicts the oldest translation beyond MAX_TRANSLATION_COUNT', () => {
    const [oldest, ...expected] = Array.from({ length: MAX_TRANSLATION_COUNT + 1 }, () => buildReview());
    const store = createStoreWith(oldest, ...expected);

    const actual = [oldest, ...expected].filter((review) => findTranslation(store.getState(), review, 'am'));

    expect(actual).toEqual(expected);
  });
});
