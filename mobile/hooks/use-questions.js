import { useMutation } from '@tanstack/react-query';

import { usePagedQuery } from './use-paged-query';
import { useApiClient, useRuntime } from './use-runtime';
import { invalidatePostQueries } from '../services/place-cache';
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

const invalidateThread = (runtime, question) => {
  invalidatePostQueries(runtime, question.placeId);
  return runtime.queryClient.invalidateQueries({ queryKey: ['question', question.id] });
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
  const runtime = useRuntime();
  return useMutation({
    mutationFn: ({ id, text }) => createQuestion(runtime.apiClient, { id, text, placeId }),
    onSuccess: (question) => invalidatePostQueries(runtime, question.placeId),
  });
};

export const useDeleteQuestion = (question) => {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: () => deleteQuestion(runtime.apiClient, question.id),
    onSuccess: () => {
      runtime.stores.translations.getState().deleteTranslations(question.id);
      invalidatePostQueries(runtime, question.placeId);
    },
  });
};

export const useCreateAnswer = (question) => {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: ({ id, text }) => createAnswer(runtime.apiClient, { id, text, questionId: question.id }),
    onSuccess: () => invalidateThread(runtime, question),
  });
};

export const useDeleteAnswer = (question) => {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: (answerId) => deleteAnswer(runtime.apiClient, answerId),
    onSuccess: (_, answerId) => {
      runtime.stores.translations.getState().deleteTranslations(answerId);
      invalidateThread(runtime, question);
    },
  });
};
