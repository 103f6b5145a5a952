import { lazy } from 'react';
import type { Addresses, AppServices } from '../app-services';
import { createDeviceAlertServices } from './alerts/alert-services';
import { deviceCrypto } from './crypto';
import { createDeviceFileStore } from './file-store';
import { createDeviceFormServices } from './forms/form-services';
import { createDeviceLicenceServices } from './licence/licence-services';
import { deviceLinks } from './links';
import { deviceLocation } from './location';
import { deviceNetwork } from './network';
import { createDeviceNotifications } from './notifications';
import { devicePhotos } from './photos';
import { deviceSecureStorage } from './secure-storage';
import { deviceSharing } from './sharing';
import { deviceSqlDriver } from './sql-driver';
import { deviceSystem } from './system';
import { createDeviceVaultServices } from './vault/vault-services';

export function createDeviceServices(addresses: Addresses): AppServices {
  return {
    addresses,
    sqlDriver: deviceSqlDriver,
    documentFiles: createDeviceFileStore('document'),
    cacheFiles: createDeviceFileStore('cache'),
    secureStorage: deviceSecureStorage,
    crypto: deviceCrypto,
    location: deviceLocation,
    network: deviceNetwork,
    links: deviceLinks,
    sharing: deviceSharing,
    system: deviceSystem,
    notifications: createDeviceNotifications(),
    photos: devicePhotos,
    Map: lazy(() => import('./DeviceMap')),
    ...createDeviceAlertServices(),
    ...createDeviceFormServices(),
    ...createDeviceLicenceServices(),
    ...createDeviceVaultServices(),
  };
}
