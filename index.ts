import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createNativeServices } from './src/platform/native/createNativeServices';

const platformServices = createNativeServices();

registerRootComponent(() => createElement(App, { platformServices }));
