import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { createDeviceServices } from './src/adapters/createDeviceServices';
import { App } from './src/App';

// The splash screen stays until the owner's theme is known, so the wrong one never flashes.
void preventAutoHideAsync();

const services = createDeviceServices();
registerRootComponent(() => createElement(App, { services }));
