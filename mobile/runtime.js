import { createNavigationContainerRef } from '@react-navigation/native';

import { createApiClient } from './services/api-client';
import { startConnectionMonitor } from './services/connection-monitor';
import { startLocaleSync } from './services/locale-sync';
import { startLocationRefresh } from './services/location-refresh';
import { startOutbox } from './services/outbox';
import { startPhotoRecovery } from './services/photo-recovery';
import { createQueryClient, startQuerySync } from './services/query-client';
import { loadSnapshots, startSavedSync } from './services/saved-sync';
import { startZonePrefetch } from './services/zone-prefetch';
import { createConnectionStore } from './stores/connection-store';
import { createDraftStore } from './stores/draft-store';
import { createLocationStore } from './stores/location-store';
import { createOutboxProgressStore, createOutboxStore } from './stores/outbox-store';
import { createPhotoPickerStore } from './stores/photo-picker-store';
import { createSavedStore } from './stores/saved-store';
import { createSessionStore } from './stores/session-store';
import { createSettingsStore } from './stores/settings-store';
import { createToastStore } from './stores/toast-store';
import { createTranslationStore } from './stores/translation-store';

/**
 * @typedef {object} Adapters What differs between the phone, the browser preview and the tests.
 * @property {string} apiUrl
 * @property {import('./adapters/token-store').tokenStore} tokenStore
 * @property {import('./adapters/file-store').fileStore} fileStore
 * @property {ReturnType<import('./adapters/map').createMapAdapter>} map
 * @property {{ report: (error: Error) => void }} crashReporter
 * @property {import('axios').AxiosAdapter} [httpAdapter] Replaces axios's transport.
 */

/** Each function receives the runtime, starts a background task, and returns the function that stops it. */
const BACKGROUND_TASKS = [
  startConnectionMonitor,
  startQuerySync,
  startLocationRefresh,
  startLocaleSync,
  startSavedSync,
  startOutbox,
  startPhotoRecovery,
  startZonePrefetch,
];

/**
 * Builds everything that lives outside the component tree.
 * @param {Adapters} adapters
 */
export const createRuntime = (adapters) => {
  const stores = {
    connection: createConnectionStore(),
    drafts: createDraftStore(),
    location: createLocationStore(),
    session: createSessionStore(adapters.tokenStore),
    settings: createSettingsStore(),
    toast: createToastStore(),
    saved: createSavedStore(),
    outbox: createOutboxStore(adapters),
    outboxProgress: createOutboxProgressStore(),
    photoPicker: createPhotoPickerStore(),
    translations: createTranslationStore(),
  };
  return {
    adapters,
    stores,
    apiClient: createApiClient(adapters, stores),
    queryClient: createQueryClient(),
    navigationRef: createNavigationContainerRef(),
  };
};

/** Loads the persisted stores and the saved places' snapshots. A store that cannot be read starts empty. */
export const restoreRuntime = async ({ adapters, stores }) => {
  await Promise.all(Object.values(stores).map((store) => store.persist?.rehydrate()));
  await Promise.all([stores.session.getState().restoreToken(), loadSnapshots({ adapters, stores })]);
};

/** Starts the background tasks and returns the function that stops them. */
export const startRuntime = (runtime) => {
  const stopFunctions = BACKGROUND_TASKS.map((startTask) => startTask(runtime));
  return () => stopFunctions.forEach((stopTask) => stopTask());
};
