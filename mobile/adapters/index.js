import { getApiUrl } from './api-url';
import { createCrashReporter } from './crash-reporter';
import { fileStore } from './file-store';
import { createMapAdapter } from './map';
import { tokenStore } from './token-store';

/** @returns {import('../runtime').Adapters} */
export const createPhoneAdapters = () => ({
  apiUrl: getApiUrl(),
  crashReporter: createCrashReporter(),
  fileStore,
  map: createMapAdapter(),
  tokenStore,
});
