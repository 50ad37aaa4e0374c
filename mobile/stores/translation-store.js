import { createPersistedStore } from './persisted-store';

export const MAX_TRANSLATION_COUNT = 300;

const isTranslationOf = (entry, source, targetLang) =>
  entry.sourceId === source.id && entry.targetLang === targetLang;

/** Returns the cached translation of `source`. One of a text that has since been edited does not count. */
export const findTranslation = ({ entries }, source, targetLang) =>
  entries.find((entry) => isTranslationOf(entry, source, targetLang) && entry.sourceText === source.text)
    ?.text;

/** The newest translations of reviews, questions and answers, for use offline. */
export const createTranslationStore = () =>
  createPersistedStore({ name: 'translations', version: 1 }, (set) => ({
    entries: [],
    addTranslation: (source, targetLang, text) =>
      set(({ entries }) => ({
        entries: [
          { sourceId: source.id, questionId: source.questionId, sourceText: source.text, targetLang, text },
          ...entries.filter((entry) => !isTranslationOf(entry, source, targetLang)),
        ].slice(0, MAX_TRANSLATION_COUNT),
      })),
    /** Deletes the translations of a post and, for a question, of its answers. */
    deleteTranslations: (sourceId) =>
      set(({ entries }) => ({
        entries: entries.filter((entry) => entry.sourceId !== sourceId && entry.questionId !== sourceId),
      })),
    clearAccountData: () => set({ entries: [] }),
  }));
