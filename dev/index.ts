import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from '../src/App';
import type { AppServices } from '../src/services/app-services';
import { getEmulatorAddresses } from './addresses';
import { LOOPBACK_HOST } from './ports';
import { createDevAlertServices } from './stand-ins/device/alerts';

/** `npm run dev -- --lan` sets this to the computer's network address. */
const host = process.env.EXPO_PUBLIC_DEV_HOST ?? LOOPBACK_HOST;

function createPlatformServices(): Omit<AppServices, 'pushChannel'> {
  const addresses = getEmulatorAddresses(host);
  if (Platform.OS === 'web') {
    const preview: typeof import('./stand-ins/preview/create-preview-services') = require('./stand-ins/preview/create-preview-services');
    return preview.createPreviewServices(addresses);
  }
  const device: typeof import('../src/services/device/create-device-services') = require('../src/services/device/create-device-services');
  return device.createDeviceServices(addresses);
}

const services = { ...createPlatformServices(), ...createDevAlertServices(host) };
registerRootComponent(() => createElement(App, { services }));
