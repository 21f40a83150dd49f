import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/app-root';
import { createDeviceServices } from '@/services/device';

const services = createDeviceServices();

registerRootComponent(() => createElement(AppRoot, { services }));
