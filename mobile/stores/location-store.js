import * as Location from 'expo-location';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

// Four decimals are about 11 m. Finer digits are noise that would change every search's cache key.
const roundCoordinate = (degrees) => Number(degrees.toFixed(4));

export const createLocationStore = () =>
  createStore((set) => {
    const setPosition = (location) => {
      if (!location) return;
      const { latitude, longitude } = location.coords;
      set({ position: { lat: roundCoordinate(latitude), lng: roundCoordinate(longitude) } });
    };

    const readPosition = async () => {
      setPosition(await Location.getLastKnownPositionAsync());
      setPosition(
        await Location.getCurrentPositionAsync({
          accuracy: Location.Accuracy.Balanced,
          mayShowUserSettingsDialog: false,
        }),
      );
    };

    const applyPermission = ({ granted, canAskAgain }) => {
      set({ isGranted: granted, canAskAgain, ...(!granted && { position: null }) });
      // With location services off there is no position, and the app works without one.
      if (granted) readPosition().catch(() => {});
      return granted;
    };

    return {
      isGranted: false,
      canAskAgain: true,
      /** @type {{ lat: number, lng: number } | null} */
      position: null,

      refreshPosition: async () => applyPermission(await Location.getForegroundPermissionsAsync()),
      /** Shows the system's prompt and resolves with whether the user agreed. */
      requestPermission: async () => applyPermission(await Location.requestForegroundPermissionsAsync()),
    };
  });

/** Reads the position at start and on each return to the foreground. It never prompts. */
export const startLocationRefresh = ({ stores }) => {
  const { refreshPosition } = stores.location.getState();
  refreshPosition();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') refreshPosition();
  });
  return () => subscription.remove();
};
