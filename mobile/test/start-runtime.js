import { createRuntime, restoreRuntime, startRuntime } from '../runtime';

const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

/** Starts the stores and background tasks without any screen, signed in as `user` if one is given. */
export const startTestRuntime = async (adapters, user) => {
  const runtime = createRuntime(adapters);
  await restoreRuntime(runtime);
  if (user) await runtime.stores.session.getState().startSession({ token: `token-${user.id}`, user });
  const stop = startRuntime(runtime);
  stopFunctions.push(stop);
  return { ...runtime, stop };
};
