import { AppState } from 'react-native';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

// The jitter keeps the clients of a restarted server from all returning at once.
const getRetryDelay = (failureCount) =>
  Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS) * (0.5 + Math.random() / 2);

/**
 * Keeps the live feed's WebSocket open while the app is in the foreground. Returns the function that stops it.
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {() => void} options.onOpen Runs on every connection. The server does not replay missed events.
 * @param {(event: import('../types/api').components['schemas']['FeedEvent']) => void} options.onEvent
 */
export const startFeedSocket = ({ apiUrl, onOpen, onEvent }) => {
  let socket = null;
  let retryTimeout;
  let failureCount = 0;

  const openSocket = () => {
    clearTimeout(retryTimeout);
    if (socket) return;
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/feed/live`);
    socket.onopen = () => {
      failureCount = 0;
      onOpen();
    };
    socket.onmessage = ({ data }) => onEvent(JSON.parse(data));
    socket.onclose = () => {
      socket = null;
      retryTimeout = setTimeout(openSocket, getRetryDelay(failureCount));
      failureCount += 1;
    };
  };

  const closeSocket = () => {
    clearTimeout(retryTimeout);
    if (!socket) return;
    socket.onclose = null;
    socket.close();
    socket = null;
  };

  const applyAppState = (state) => (state === 'background' ? closeSocket() : openSocket());
  const subscription = AppState.addEventListener('change', applyAppState);
  applyAppState(AppState.currentState);

  return () => {
    subscription.remove();
    closeSocket();
  };
};
