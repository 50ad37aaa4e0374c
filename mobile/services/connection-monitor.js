import NetInfo from '@react-native-community/netinfo';

const PROBE_INTERVAL_MS = 5000;

/** Sends one request. The API client records its outcome in the connection store. */
export const probeConnection = (apiClient) => apiClient.get('/healthz').catch(() => {});

/** Goes offline when the device loses its network, and probes the server until a request succeeds. */
export const startConnectionMonitor = ({ adapters, apiClient, stores }) => {
  const probeIfOffline = () => {
    if (stores.connection.getState().isOffline) probeConnection(apiClient);
  };
  // Failed requests already show that the server is unreachable, so NetInfo's own probe stays off.
  NetInfo.configure({ reachabilityUrl: `${adapters.apiUrl}/healthz`, reachabilityShouldRun: () => false });
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) stores.connection.getState().setOffline(true);
    else probeIfOffline();
  });
  const interval = setInterval(probeIfOffline, PROBE_INTERVAL_MS);
  return () => {
    unsubscribe();
    clearInterval(interval);
  };
};
