import { AppState } from 'react-native';

/** Calls the listeners that are subscribed to the preset's mock of AppState. */
export const changeAppState = (state) => {
  const { calls, results } = AppState.addEventListener.mock;
  calls
    .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
    .forEach(([, listener]) => listener(state));
};
