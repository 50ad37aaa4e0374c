import * as Location from 'expo-location';
import { createStore } from 'zustand/vanilla';

import { getDistanceMeters } from '../utils/distance';

// The accuracy of a balanced fix. Each new position starts a new search, which drops the pages that were loaded.
const MIN_MOVE_METERS = 100;

// Four decimals are about 11 m.
const roundCoordinate = (degrees) => Number(degrees.toFixed(4));

export const createLocationStore = () =>
  createStore((set, get) => {
    const setPosition = (location) => {
      if (!location) return;
      const { latitude, longitude } = location.coords;
      const position = { lat: roundCoordinate(latitude), lng: roundCoordinate(longitude) };
      const previous = get().position;
      if (!previous || getDistanceMeters(previous, position) >= MIN_MOVE_METERS) set({ position });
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
