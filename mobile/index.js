import { registerRootComponent } from 'expo';

import { getApiUrl } from './adapters/api-url';
import { createCrashReporter } from './adapters/crash-reporter';
import { fileStore } from './adapters/file-store';
import { createMapAdapter } from './adapters/map';
import { tokenStore } from './adapters/token-store';
import { createApp } from './App';

const { App } = createApp({
  apiUrl: getApiUrl(),
  crashReporter: createCrashReporter(),
  fileStore,
  map: createMapAdapter(),
  tokenStore,
});

registerRootComponent(App);
