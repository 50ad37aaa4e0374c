import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

const STALE_TIME_MS = 60_000;
const MAX_OFFLINE_RETRY_COUNT = 3;
const SESSION_QUERY_KEYS = [['me'], ['moderation']];

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // The retry waits until the connection returns.
        retry: (failureCount, error) => Boolean(error.isOffline) && failureCount < MAX_OFFLINE_RETRY_COUNT,
        retryDelay: 0,
      },
      // A write fails at once when offline. Only the outbox and the saved places send later.
      mutations: { networkMode: 'always' },
    },
  });

/** Marks stale the queries under each of `queryKeys`, and resolves when the active ones have reloaded. */
export const invalidateKeys = (queryClient, queryKeys) =>
  Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));

/** A reset empties the screens and so unmounts their forms. An invalidated query stays on screen while it reloads. */
const applySessionChange = (queryClient, current, previous) => {
  const hasLeftAccount = previous.accountId !== null && current.accountId !== previous.accountId;
  if (hasLeftAccount) {
    queryClient.resetQueries();
  } else if (current.token !== previous.token) {
    if (!current.token) SESSION_QUERY_KEYS.forEach((queryKey) => queryClient.resetQueries({ queryKey }));
    queryClient.invalidateQueries();
  }
};

/** Tells TanStack Query of the connection and the foreground, and refetches when the session changes. */
export const startQuerySync = ({ queryClient, stores }) => {
  onlineManager.setOnline(!stores.connection.getState().isOffline);
  const stopConnection = stores.connection.subscribe(({ isOffline }) => onlineManager.setOnline(!isOffline));
  const stopSession = stores.session.subscribe((current, previous) =>
    applySessionChange(queryClient, current, previous),
  );
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopConnection();
    stopSession();
    appState.remove();
  };
};
