import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

const PROBE_INTERVAL_MS = 5000;

/** Sends one request. The API client records its outcome in the connection store. */
export const probeConnection = (apiClient, signal) => apiClient.get('/healthz', { signal }).catch(() => {});

/** Goes offline when the device loses its network, and probes the server until a request succeeds. */
export const startConnectionMonitor = ({ adapters, apiClient, stores }) => {
  let controller = new AbortController();
  const probeIfOffline = () => {
    if (stores.connection.getState().isOffline) probeConnection(apiClient, controller.signal);
  };
  // A probe from before the connection returned would time out later, and report it as lost again.
  const abortProbes = () => {
    controller.abort();
    controller = new AbortController();
  };

  // Failed requests already show that the server is unreachable, so NetInfo's own probe stays off.
  NetInfo.configure({ reachabilityUrl: `${adapters.apiUrl}/healthz`, reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) stores.connection.getState().setOffline(true);
    else probeIfOffline();
  });
  const stopConnection = stores.connection.subscribe(abortProbes);
  const appState = AppState.addEventListener('change', (state) => state === 'active' && probeIfOffline());
  const interval = setInterval(probeIfOffline, PROBE_INTERVAL_MS);
  return () => {
    stopNetInfo();
    stopConnection();
    appState.remove();
    clearInterval(interval);
  };
};
