import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useAppStore, useRuntime } from './use-runtime';
import { useRequireAccount } from './use-session';
import { useTranslation } from './use-translation';
import { translatePost } from '../services/translation-service';
import { findTranslation } from '../stores/translation-store';

/**
 * Translates a post into the interface language on demand, from the device's cache if possible.
 * @param {import('../types/api').components['schemas']['TranslationSourceType']} sourceType
 * @param {{ id: string, text: string, lang: string, status: string }} source
 */
export const usePostTranslation = (sourceType, source) => {
  const { apiClient, stores } = useRuntime();
  const { language } = useTranslation();
  const requireAccount = useRequireAccount();
  const cachedText = useAppStore('translations', (store) => findTranslation(store, source, language));
  // A list reuses this hook's state for other posts, so the state names what it was requested for.
  const [requestedKey, setRequestedKey] = useState(null);
  const key = [source.id, language, source.text].join(':');
  const isRequested = requestedKey === key;

  const mutation = useMutation({
    mutationFn: async ({ post, targetLang }) => {
      const { text } = await translatePost(apiClient, { sourceType, sourceId: post.id, targetLang });
      stores.translations.getState().addTranslation(post, targetLang, text);
    },
  });

  const fetchTranslation = () => {
    setRequestedKey(key);
    mutation.mutate({ post: source, targetLang: language });
  };
  const isMissing = isRequested && cachedText === undefined;

  return {
    canTranslate: source.lang !== language && source.status === 'visible',
    translatedText: isRequested ? cachedText : undefined,
    isTranslating: isMissing && mutation.isPending,
    hasFailed: isMissing && mutation.isError,
    showTranslation: () =>
      cachedText === undefined ? requireAccount(fetchTranslation) : setRequestedKey(key),
    showOriginal: () => setRequestedKey(null),
  };
};
