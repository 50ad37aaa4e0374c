import { useApiClient, useAppStore } from './use-runtime';
import { probeConnection } from '../services/connection-monitor';

export const useIsOffline = () => useAppStore('connection', (connection) => connection.isOffline);

/** Returns a function that checks the connection now, instead of at the next periodic probe. */
export const useConnectionProbe = () => {
  const apiClient = useApiClient();
  return () => probeConnection(apiClient);
};
