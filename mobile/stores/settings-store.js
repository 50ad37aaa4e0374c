import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { createPersistedStore } from './persisted-store';

const MAX_RECENT_SEARCH_COUNT = 6;

const getDeviceLanguage = () => (getLocales()[0].languageCode === 'am' ? 'am' : 'en');

export const createSettingsStore = () =>
  createPersistedStore({ name: 'settings', version: 1 }, (set) => ({
    language: getDeviceLanguage(),
    hasCompletedOnboarding: false,
    recentSearches: [],
    /** Counts a visitor's questions to the guide. Completing onboarding stores it. */
    deviceId: randomUUID(),

    setLanguage: (language) => set({ language }),
    completeOnboarding: () => set({ hasCompletedOnboarding: true }),
    addRecentSearch: (text) =>
      set(({ recentSearches }) => ({
        recentSearches: [...new Set([text, ...recentSearches])].slice(0, MAX_RECENT_SEARCH_COUNT),
      })),
    clearRecentSearches: () => set({ recentSearches: [] }),
    clearAccountData: () => set({ recentSearches: [] }),
  }));
