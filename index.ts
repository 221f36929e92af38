import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/device/deviceServices';
import { installUncaughtErrorHandler } from './src/device/uncaughtErrors';
import { startAppRuntime } from './src/stores/appRuntime';

const runtime = startAppRuntime(createDeviceServices());
installUncaughtErrorHandler(runtime.stores);

registerRootComponent(() => createElement(App, { runtime }));
