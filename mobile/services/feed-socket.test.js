import { AppState } from 'react-native';

import { startFeedSocket } from './feed-socket';
import { FakeWebSocket } from '../test/fake-web-socket';

const startSocket = () =>
  startFeedSocket({ apiUrl: 'https://sefer.test', onOpen: () => {}, onEvent: () => {} });
const getLatestSocket = () => FakeWebSocket.instances.at(-1);
const changeAppState = (state) => AppState.addEventListener.mock.lastCall[1](state);

/** Drops the connection and returns the milliseconds until the next attempt. */
const measureRetryDelay = () => {
  const startTime = Date.now();
  getLatestSocket().close();
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
};

beforeEach(() => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => Math.random.mockRestore());

describe('the feed socket', () => {
  it('uses wss for an https server', () => {
    startSocket();

    expect(getLatestSocket().url).toBe('wss://sefer.test/feed/live');
  });

  it('doubles the retry delay up to 30 s', () => {
    startSocket();

    const actual = Array.from({ length: 7 }, measureRetryDelay);

    expect(actual).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
  });

  it('resets the retry delay after a connection opens', () => {
    startSocket();
    measureRetryDelay();

    getLatestSocket().onopen();

    expect(measureRetryDelay()).toBe(1000);
  });

  it('closes in the background and does not retry', () => {
    startSocket();

    changeAppState('background');
    jest.runAllTimers();

    expect(FakeWebSocket.instances).toMatchObject([{ isClosed: true }]);
  });

  it('reopens in the foreground', () => {
    startSocket();
    changeAppState('background');

    changeAppState('active');

    expect(FakeWebSocket.instances).toMatchObject([{ isClosed: true }, { isClosed: false }]);
  });

  it('cancels a pending retry when it is stopped', () => {
    const stopSocket = startSocket();
    getLatestSocket().close();

    stopSocket();
    jest.runAllTimers();

    expect(FakeWebSocket.instances).toHaveLength(1);
  });
});
