import * as Haptics from 'expo-haptics';

import { useAppStore, useRuntime } from './use-runtime';
import { useAccountId, useRequireAccount } from './use-session';
import { selectSavedList } from '../stores/saved-store';

/** @returns {import('../types/api').components['schemas']['SavedPlace'][]} */
export const useSaves = () => {
  const accountId = useAccountId();
  return useAppStore('saved', (saved) => selectSavedList(saved, accountId).saves);
};

/** Returns the number of saves and unsaves that the server does not have yet. */
export const useUnsentSaveCount = () => {
  const accountId = useAccountId();
  return useAppStore('saved', (saved) => Object.keys(selectSavedList(saved, accountId).unsentChanges).length);
};

/** @returns {import('../services/snapshot-files').Snapshot | undefined} */
export const useSnapshot = (placeId) => useAppStore('saved', (saved) => saved.snapshots[placeId]);

/** Returns whether `place` is saved, and a function that reverses that. A visitor signs in first. */
export const useSaveToggle = (place) => {
  const { stores } = useRuntime();
  const accountId = useAccountId();
  const requireAccount = useRequireAccount();
  const isSaved = useAppStore('saved', (saved) =>
    selectSavedList(saved, accountId).saves.some((save) => save.place.id === place.id),
  );

  const toggleSaved = () =>
    requireAccount(() => {
      stores.saved.getState().setSaved(stores.session.getState().accountId, place, !isSaved);
      Haptics.impactAsync(isSaved ? Haptics.ImpactFeedbackStyle.Light : Haptics.ImpactFeedbackStyle.Medium);
    });
  return { isSaved, toggleSaved };
};
