import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const RuntimeContext = createContext(null);

/** @returns {ReturnType<import('../runtime').createRuntime>} */
export const useRuntime = () => useContext(RuntimeContext);

export const useApiClient = () => useRuntime().apiClient;

/** Subscribes to the part of the store `name` that `selector` returns. */
export const useAppStore = (name, selector) => useStore(useRuntime().stores[name], selector);
