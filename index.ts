import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/device/deviceServices';
import { startAppRuntime } from './src/stores/appRuntime';

const runtime = startAppRuntime(createDeviceServices());

registerRootComponent(() => createElement(App, { runtime }));
