import { createStore } from 'zustand/vanilla';

/** Offline means that the last request got no response, or that the device has no network. */
export const createConnectionStore = () =>
  createStore((set, get) => ({
    isOffline: false,
    setOffline: (isOffline) => {
      if (isOffline !== get().isOffline) set({ isOffline });
    },
  }));
