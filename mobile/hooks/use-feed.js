import { useEffect, useEffectEvent, useState } from 'react';

import { useBlockedUsers } from './use-blocks';
import { useIsOffline } from './use-connection';
import { usePagedQuery } from './use-paged-query';
import { useApiClient, useRuntime } from './use-runtime';
import { useUser } from './use-session';
import { fetchFeed } from '../services/feed-service';
import { startFeedSocket } from '../services/feed-socket';
import { getPost } from '../utils/feed-item';

const FEED_KEY = ['feed'];

const selectFeed = ({ pages }) => ({
  items: pages.flatMap((page) => page.items),
  requestedAt: pages[0].requestedAt,
});

const keepFirstPage = ({ pages, pageParams }) => ({
  pages: pages.slice(0, 1),
  pageParams: pageParams.slice(0, 1),
});

/** `data` is `{ items, requestedAt }`. It never goes stale, so the list moves only when the user acts. */
export const useFeed = () => {
  const apiClient = useApiClient();
  return usePagedQuery({
    queryKey: FEED_KEY,
    fetchPage: async (options) => ({ requestedAt: Date.now(), ...(await fetchFeed(apiClient, options)) }),
    select: selectFeed,
    staleTime: Infinity,
  });
};

/** Returns `{ id, authorId, receivedAt }` for each post that the server has announced since the hook mounted. */
const useAnnouncements = (shownItems) => {
  const { adapters, apiClient } = useRuntime();
  const isOffline = useIsOffline();
  const [announcementsById, setAnnouncementsById] = useState({});

  const addAnnouncement = useEffectEvent(({ id, authorId }) => {
    const announcement = { id, authorId, receivedAt: Date.now() };
    setAnnouncementsById((previous) => ({ ...previous, [id]: announcement }));
  });

  const findMissedPosts = useEffectEvent(async () => {
    if (!shownItems) return;
    const newestShownTime = new Date(shownItems.length > 0 ? getPost(shownItems[0]).createdAt : 0);
    // After a failure the user can still pull to refresh.
    const { items } = await fetchFeed(apiClient).catch(() => ({ items: [] }));
    items
      .map(getPost)
      .filter((post) => new Date(post.createdAt) > newestShownTime)
      .forEach((post) => addAnnouncement({ id: post.id, authorId: post.author?.id }));
  });

  useEffect(() => {
    if (isOffline) return undefined;
    return startFeedSocket({
      apiUrl: adapters.apiUrl,
      onOpen: () => findMissedPosts(),
      onEvent: (event) => addAnnouncement(event),
    });
  }, [adapters, isOffline]);

  return Object.values(announcementsById);
};

/** Counts the posts that are newer than `feed`, the result of useFeed, except the user's own and blocked authors'. */
export const useNewPosts = (feed) => {
  const { queryClient } = useRuntime();
  const user = useUser();
  const { data: blockedUsers = [] } = useBlockedUsers();
  const announcements = useAnnouncements(feed.data?.items);

  const ignoredAuthorIds = [user, ...blockedUsers].filter(Boolean).map(({ id }) => id);
  const isNew = ({ id, authorId, receivedAt }) =>
    receivedAt > feed.data.requestedAt &&
    !ignoredAuthorIds.includes(authorId) &&
    !feed.data.items.some((item) => getPost(item).id === id);

  return {
    newPostCount: feed.data ? announcements.filter(isNew).length : 0,
    loadNewPosts: () => {
      queryClient.setQueryData(FEED_KEY, keepFirstPage);
      return feed.refetch();
    },
  };
};
