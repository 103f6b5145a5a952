import type { ComponentType } from 'react';
import type { AlertServices } from './device/alerts/alert-services';
import type { CryptoService } from './device/crypto';
import type { MapProps } from './device/DeviceMap';
import type { FileStore } from './device/file-store';
import type { FormServices } from './device/forms/form-services';
import type { LicenceServices } from './device/licence/licence-services';
import type { LinkService } from './device/links';
import type { LocationService } from './device/location';
import type { NetworkService } from './device/network';
import type { NotificationService } from './device/notifications';
import type { PhotoService } from './device/photos';
import type { SecureStorage } from './device/secure-storage';
import type { SharingService } from './device/sharing';
import type { SqlDriver } from './device/sql-driver';
import type { SystemService } from './device/system';
import type { VaultServices } from './device/vault/vault-services';

export interface Addresses {
  /** The `api` function, without a trailing slash. */
  apiUrl: string;
  firebaseApiKey: string;
  /** Where Firebase Authentication is served, if not by Google. */
  authUrl?: string;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface AppServices extends AlertServices, FormServices, LicenceServices, VaultServices {
  addresses: Addresses;
  sqlDriver: SqlDriver;
  documentFiles: FileStore;
  /** The system may empty this store at any time. */
  cacheFiles: FileStore;
  secureStorage: SecureStorage;
  crypto: CryptoService;
  location: LocationService;
  network: NetworkService;
  links: LinkService;
  sharing: SharingService;
  system: SystemService;
  notifications: NotificationService;
  photos: PhotoService;
  Map: ComponentType<MapProps>;
}
