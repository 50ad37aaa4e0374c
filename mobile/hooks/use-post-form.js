import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useDraft } from './use-draft';
import { useTranslation } from './use-translation';
import { getErrorMessage } from '../services/api-error';
import { countCharacters, validateLength } from '../utils/text';

/**
 * The state of a form that posts one text, which stays a draft until `mutation` has stored it.
 * `mutation` receives `{ id, text }`. The id changes only with the text, so a retry creates no duplicate.
 */
export const usePostForm = ({ draftKey, limits, mutation, onPosted }) => {
  const { t } = useTranslation();
  const [draft, setDraft] = useDraft(draftKey);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const text = draft?.text ?? '';
  const lengthError = validateLength(text, limits, t);
  const isLengthErrorShown = hasSubmitted || countCharacters(text) > limits.maxLength;

  const setText = (value) => setDraft(value === '' ? undefined : { id: randomUUID(), text: value });

  const submitPost = () => {
    setHasSubmitted(true);
    if (lengthError) return;
    // mutateAsync settles even after the screen has closed, and mutate's callbacks run only while it is open.
    mutation.mutateAsync(draft, { onSuccess: onPosted }).then(
      () => {
        setHasSubmitted(false);
        setDraft(undefined);
      },
      () => {},
    );
  };

  return {
    text,
    setText,
    submitPost,
    isSubmitting: mutation.isPending,
    error: (isLengthErrorShown && lengthError) || (mutation.error && getErrorMessage(mutation.error, t)),
  };
};
