import { act, render, waitFor } from '@testing-library/react-native';

import { createApp } from '../App';
import { restoreRuntime } from '../runtime';
import { createFakeServer } from './fake-server';
import { createMemoryAdapters } from './memory-adapters';

/**
 * Renders the whole app against a fake server, and opens `route`: the arguments of `navigate`.
 * Pass the `server` and `adapters` of an earlier call to simulate a restart.
 */
export const renderApp = async ({
  handlers,
  server = createFakeServer(handlers),
  adapters = createMemoryAdapters(server),
  user,
  language = 'en',
  hasCompletedOnboarding = true,
  route,
} = {}) => {
  const { App, runtime } = createApp(adapters);
  await restoreRuntime(runtime);
  runtime.stores.settings.setState({ language, hasCompletedOnboarding });
  if (user) await runtime.stores.session.getState().startSession({ token: `token-${user.id}`, user });

  render(<App />);
  await waitFor(() => expect(runtime.navigationRef.isReady()).toBe(true));
  if (route) await act(async () => runtime.navigationRef.navigate(...route));
  return { runtime, server, adapters };
};
