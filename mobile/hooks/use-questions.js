import { useMutation } from '@tanstack/react-query';

import { usePagedQuery } from './use-paged-query';
import { useApiClient, useRuntime } from './use-runtime';
import { invalidateKeys } from '../services/query-client';
import {
  createAnswer,
  createQuestion,
  deleteAnswer,
  deleteQuestion,
  fetchPlaceQuestions,
  fetchThread,
} from '../services/question-service';

const selectThread = ({ pages }) => ({
  question: pages[0].question,
  answers: pages.flatMap((page) => page.items),
});

/** Refetches the lists that show a question or its answer count. */
const invalidateLists = (queryClient, { placeId }) => {
  invalidateKeys(queryClient, [['feed'], ['me'], ['place', placeId]]);
};

const invalidateThread = (queryClient, question) => {
  invalidateLists(queryClient, question);
  return queryClient.invalidateQueries({ queryKey: ['question', question.id] });
};

/** `data` is `{ question, answers }`. It is refetched each time a screen opens it. */
export const useThread = (questionId) => {
  const apiClient = useApiClient();
  return usePagedQuery({
    queryKey: ['question', questionId],
    fetchPage: (options) => fetchThread(apiClient, questionId, options),
    select: selectThread,
    staleTime: 0,
  });
};

/** Reads the questions that follow the page in `place.questions`, once `isRequested` is true. */
export const useMorePlaceQuestions = (place, isRequested) => {
  const apiClient = useApiClient();
  const { nextCursor } = place.questions;
  return usePagedQuery({
    queryKey: ['place', place.id, 'questions', nextCursor],
    fetchPage: (options) => fetchPlaceQuestions(apiClient, place.id, options),
    initialPageParam: nextCursor,
    enabled: isRequested && nextCursor !== undefined,
  });
};

/** `placeId` is undefined for a general question. */
export const useCreateQuestion = (placeId) => {
  const { apiClient, queryClient } = useRuntime();
  return useMutation({
    mutationFn: ({ id, text }) => createQuestion(apiClient, { id, text, placeId }),
    onSuccess: (question) => invalidateLists(queryClient, question),
  });
};

export const useDeleteQuestion = (question) => {
  const { apiClient, queryClient, stores } = useRuntime();
  return useMutation({
    mutationFn: () => deleteQuestion(apiClient, question.id),
    onSuccess: () => {
      stores.translations.getState().deleteTranslations(question.id);
      invalidateLists(queryClient, question);
    },
  });
};

export const useCreateAnswer = (question) => {
  const { apiClient, queryClient } = useRuntime();
  return useMutation({
    mutationFn: ({ id, text }) => createAnswer(apiClient, { id, text, questionId: question.id }),
    onSuccess: () => invalidateThread(queryClient, question),
  });
};

export const useDeleteAnswer = (question) => {
  const { apiClient, queryClient, stores } = useRuntime();
  return useMutation({
    mutationFn: (answerId) => deleteAnswer(apiClient, answerId),
    onSuccess: (_, answerId) => {
      stores.translations.getState().deleteTranslations(answerId);
      invalidateThread(queryClient, question);
    },
  });
};
