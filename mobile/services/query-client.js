import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

const STALE_TIME_MS = 60_000;
const MAX_OFFLINE_RETRY_COUNT = 3;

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

/** Tells TanStack Query of the connection and the foreground, and refetches when the session changes. */
export const startQuerySync = ({ queryClient, stores }) => {
  onlineManager.setOnline(!stores.connection.getState().isOffline);
  const stopConnection = stores.connection.subscribe(({ isOffline }) => onlineManager.setOnline(!isOffline));
  const stopSession = stores.session.subscribe((current, previous) => {
    if (current.token === previous.token) return;
    // A visitor's data stays on screen while it reloads. An account's data must not.
    if (previous.token) queryClient.resetQueries();
    else queryClient.invalidateQueries();
  });
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopConnection();
    stopSession();
    appState.remove();
  };
};
