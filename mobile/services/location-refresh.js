import { AppState } from 'react-native';

/** Reads the position at start and on each return to the foreground. It never prompts. */
export const startLocationRefresh = ({ stores }) => {
  const { refreshPosition } = stores.location.getState();
  refreshPosition();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') refreshPosition();
  });
  return () => subscription.remove();
};
