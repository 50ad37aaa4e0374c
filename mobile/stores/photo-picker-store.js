import { getPendingResultAsync } from 'expo-image-picker';

import { createPersistedStore } from './persisted-store';

/** Android can end the app's process while the camera is open. This store outlives that. */
export const createPhotoPickerStore = () =>
  createPersistedStore(
    { name: 'photo-picker', version: 1, partialize: ({ sourceRoute }) => ({ sourceRoute }) },
    (set) => ({
      /** @type {{ name: string, params?: object } | null} The screen that has the picker open. */
      sourceRoute: null,
      /** The photos that were picked for a process that has ended. */
      recoveredUris: [],

      setSourceRoute: (sourceRoute) => set({ sourceRoute }),
      clearRecoveredUris: () => set({ recoveredUris: [] }),
    }),
  );

/** If the previous process ended with the picker open, reopens its screen with the picked photos. */
export const startPhotoRecovery = ({ adapters, navigationRef, stores }) => {
  const recoverPhotos = async () => {
    const { sourceRoute } = stores.photoPicker.getState();
    if (!sourceRoute) return;
    const result = await getPendingResultAsync().catch(adapters.crashReporter.report);
    const recoveredUris = result?.assets?.map((asset) => asset.uri) ?? [];
    stores.photoPicker.setState({ sourceRoute: null, recoveredUris });
    navigationRef.navigate(sourceRoute.name, sourceRoute.params);
  };
  if (navigationRef.isReady()) recoverPhotos();
  return navigationRef.addListener('ready', recoverPhotos);
};
