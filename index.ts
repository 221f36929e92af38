import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/device/deviceServices';
import { installUncaughtErrorHandler } from './src/device/uncaughtErrors';
import { savePendingState, startAppRuntime } from './src/stores/appRuntime';

const runtime = startAppRuntime(createDeviceServices());
installUncaughtErrorHandler(() => savePendingState(runtime.stores));

registerRootComponent(() => createElement(App, { runtime }));
