import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { usePagedQuery } from './use-paged-query';
import { useApiClient, useAppStore, useRuntime } from './use-runtime';
import { useUser } from './use-session';
import { CONTENT_QUERY_KEYS } from './use-write';
import { fetchOwnPosts, fetchProfile, updateProfile } from '../services/account-service';
import { invalidateKeys } from '../services/query-client';

export const PROFILE_KEY = ['me', 'profile'];
const UNREAD_POLL_INTERVAL_MS = 60_000;

/** Loads the profile, and keeps the session's user up to date with a new role or a suspension. */
export const useProfile = (options) => {
  const { apiClient, stores } = useRuntime();
  return useQuery({
    queryKey: PROFILE_KEY,
    queryFn: async ({ signal }) => {
      const profile = await fetchProfile(apiClient, signal);
      stores.session.getState().setUser(profile.user);
      return profile;
    },
    enabled: Boolean(useUser()),
    ...options,
  });
};

/** Reloads the user's own data whenever the screen comes to the front, since a moderator can change it. */
export const useProfileRefreshOnFocus = () => {
  const { queryClient } = useRuntime();
  useFocusEffect(
    useCallback(() => {
      queryClient.invalidateQueries({ queryKey: ['me'] }, { cancelRefetch: false });
    }, [queryClient]),
  );
};

export const useUnreadCount = () =>
  useProfile({ refetchInterval: UNREAD_POLL_INTERVAL_MS }).data?.unreadCount ?? 0;

/** `mutate` takes the body of PATCH /me. */
export const useUpdateProfile = () => {
  const { apiClient, queryClient, stores } = useRuntime();
  return useMutation({
    mutationFn: (changes) => updateProfile(apiClient, changes),
    onSuccess: async (user) => {
      // A response that left the server before the change must not overwrite it.
      await queryClient.cancelQueries({ queryKey: PROFILE_KEY });
      stores.session.getState().setUser(user);
      invalidateKeys(queryClient, CONTENT_QUERY_KEYS);
    },
  });
};

/** Returns a function that switches the interface at once. services/locale-sync.js tells the server. */
export const useChangeLanguage = () => useAppStore('settings', (settings) => settings.setLanguage);

/** @param {'reviews' | 'questions' | 'answers'} postType */
export const useOwnPosts = (postType) => {
  const client = useApiClient();
  return usePagedQuery({
    queryKey: ['me', postType],
    fetchPage: (options) => fetchOwnPosts(client, postType, options),
    staleTime: 0,
  });
};
