import path from 'node:path';
import { webCrypto } from '../../dev/stand-ins/device/crypto';
import { createLocationStandIn } from '../../dev/stand-ins/device/location';
import { MapStandIn } from '../../dev/stand-ins/device/MapStandIn';
import { createNotificationStandIn } from '../../dev/stand-ins/device/notifications';
import { createSecureStorageStandIn } from '../../dev/stand-ins/device/secure-storage';
import { createTestAlertServices } from './features/alerts';
import { createTestFormServices } from './features/forms';
import { createTestLicenceServices } from './features/licence';
import { createTestVaultServices } from './features/vault';
import { createTestFileStore } from './file-store';
import { createKeyValueStore } from './key-value-store';
import { createTestSqlDriver } from './sql-driver';
import { createTemporaryDirectory } from './temporary-directory';

function createNetwork() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    /** Changes what the phone reports. Requests still reach a server that is running. */
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

/** One phone's services. Its files, database and keychain outlive an app launch. */
export function createTestServices(addresses, { language = 'fr' } = {}) {
  const directory = createTemporaryDirectory();
  const storedValues = new Map();
  const store = createKeyValueStore(storedValues);
  const createAsyncMock = (result?) => jest.fn().mockResolvedValue(result);

  return {
    directory,
    storedValues,
    addresses,
    sqlDriver: createTestSqlDriver(path.join(directory, 'parvis.db')),
    documentFiles: createTestFileStore(path.join(directory, 'documents')),
    cacheFiles: createTestFileStore(path.join(directory, 'cache')),
    secureStorage: createSecureStorageStandIn(store),
    crypto: webCrypto,
    location: createLocationStandIn(store),
    network: createNetwork(),
    links: {
      openUrl: createAsyncMock(),
      openWebPage: createAsyncMock(),
      openSystemSettings: createAsyncMock(),
      copyText: createAsyncMock(),
      getInitialUrl: createAsyncMock(null),
      subscribeToUrls: () => () => undefined,
    },
    sharing: {
      shareText: createAsyncMock(),
      shareFile: createAsyncMock(),
      printPdf: createAsyncMock(),
    },
    system: {
      getLanguage: () => language,
      getFontScale: () => 1,
      setColorScheme: jest.fn(),
      playSuccessHaptic: jest.fn(),
      playSelectionHaptic: jest.fn(),
      hideSplashScreen: jest.fn(),
    },
    notifications: createNotificationStandIn(store),
    photos: {
      pickPhoto: createAsyncMock({ status: 'cancelled' }),
      recoverPendingPhoto: createAsyncMock(null),
    },
    Map: MapStandIn,
    ...createTestAlertServices(),
    ...createTestFormServices(),
    ...createTestLicenceServices(),
    ...createTestVaultServices(),
  };
}
