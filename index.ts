import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { readAddresses } from './src/services/device/addresses';
import { createDeviceServices } from './src/services/device/create-device-services';

void preventAutoHideAsync();
const services = createDeviceServices(readAddresses());
registerRootComponent(() => createElement(App, { services }));
