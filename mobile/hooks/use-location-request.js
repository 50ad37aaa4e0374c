import { Linking } from 'react-native';

import { useAppStore } from './use-runtime';

/** Returns whether location is granted, and a function that prompts, or opens Settings once prompting is over. */
export const useLocationRequest = () => {
  const isGranted = useAppStore('location', (location) => location.isGranted);
  const canAskAgain = useAppStore('location', (location) => location.canAskAgain);
  const requestPermission = useAppStore('location', (location) => location.requestPermission);
  return { isGranted, requestLocation: () => (canAskAgain ? requestPermission() : Linking.openSettings()) };
};
