import { createStore } from 'zustand/vanilla';

export const createToastStore = () =>
  createStore((set) => ({
    toast: null,
    /** @param {'success' | 'error'} tone */
    showToast: (message, tone = 'success') => set({ toast: { message, tone } }),
    hideToast: () => set({ toast: null }),
  }));
