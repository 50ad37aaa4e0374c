import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/**
 * Returns a store that is kept in AsyncStorage under `options.name`, and loaded by restoreRuntime.
 * When the stored shape changes, increment `options.version` and add `options.migrate`.
 * @param {import('zustand/middleware').PersistOptions<object> & { version: number }} options
 */
export const createPersistedStore = (options, initializer) =>
  createStore(
    persist(initializer, { storage: createJSONStorage(() => AsyncStorage), skipHydration: true, ...options }),
  );
