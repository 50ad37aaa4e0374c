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
