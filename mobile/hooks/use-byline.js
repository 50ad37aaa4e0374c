import { useCurrentTime } from './use-current-time';
import { useTranslation } from './use-translation';
import { formatRelativeTime } from '../utils/format-date';
import { getAuthorName } from '../utils/names';

/** Returns the author's name and the age of a review, a question or an answer, as they are displayed. */
export const useByline = (post) => {
  const { t, language } = useTranslation();
  return {
    authorName: getAuthorName(post.author, t),
    age: formatRelativeTime(post.createdAt, language, useCurrentTime()),
  };
};
