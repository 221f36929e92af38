import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/device/deviceServices';

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
