import { useCurrentTime } from './use-current-time';
import { useTranslation } from './use-translation';
import { formatRelativeTime } from '../utils/format-date';

/** Returns the author's name and the age of a review, a question or an answer, as they are displayed. */
export const useByline = (post) => {
  const { t, language } = useTranslation();
  return {
    authorName: post.author?.displayName ?? t('common.deletedUser'),
    age: formatRelativeTime(post.createdAt, language, useCurrentTime()),
  };
};
