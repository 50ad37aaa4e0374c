// The browser preview's entry point. It hands stand-ins to the same createApp that the phone calls.
import { registerRootComponent } from 'expo';

import { createApp } from '../App';
import { browserFileStore } from './browser-file-store';
import { browserTokenStore } from './browser-token-store';
import { previewMap } from './map';
import { isWiderThanPhone, showPhoneFrame } from './phone-frame';

const DEFAULT_API_PORT = '8080';

// `?apiPort=` selects another server. Navigation rewrites the URL, so the tab remembers the value.
const requestedPort = new URLSearchParams(window.location.search).get('apiPort');
if (requestedPort) sessionStorage.setItem('apiPort', requestedPort);
const apiPort = sessionStorage.getItem('apiPort') ?? DEFAULT_API_PORT;

// A phone draws no focus ring around a text field.
const style = document.createElement('style');
style.textContent = 'input, textarea { outline: none; }';
document.head.append(style);

if (isWiderThanPhone()) {
  showPhoneFrame();
} else {
  const { App } = createApp({
    apiUrl: `http://${window.location.hostname}:${apiPort}`,
    crashReporter: { report: console.error },
    fileStore: browserFileStore,
    map: previewMap,
    tokenStore: browserTokenStore,
  });
  registerRootComponent(App);
}
