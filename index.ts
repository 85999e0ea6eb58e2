import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { App } from '@/App';
import { createDevicePlatform } from '@/device/createDevicePlatform';

const services = createDevicePlatform();

function DeviceApp(): ReactElement {
  return createElement(App, { services });
}

registerRootComponent(DeviceApp);
