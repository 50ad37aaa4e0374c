import { registerRootComponent } from 'expo';

import { createPhoneAdapters } from './adapters';
import { createApp } from './App';

const { App } = createApp(createPhoneAdapters());

registerRootComponent(App);
