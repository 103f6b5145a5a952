import path from 'node:path';
import { readPdfFont } from '../../dev/forms/pdf-font';
import { createWebCipher } from '../../dev/stand-ins/device/cipher';
import { webCrypto } from '../../dev/stand-ins/device/crypto';
import { createNotificationStandIn } from '../../dev/stand-ins/device/notifications';
import { createSecureStorageStandIn } from '../../dev/stand-ins/device/secure-storage';
import { createVault } from '../../src/services/vault/vault';
import { openDatabase } from '../../src/storage/database';
import { createTestFileStore } from './file-store';
import { createKeyValueStore } from './key-value-store';
import { createTestSqlDriver } from './sql-driver';
import { createTemporaryDirectory } from './temporary-directory';

/** A vault on real files and SQLite, without React Native. Notifications are allowed. */
export async function createVaultFixture() {
  const directory = createTemporaryDirectory();
  const store = createKeyValueStore();
  const services = {
    documentFiles: createTestFileStore(path.join(directory, 'documents')),
    cacheFiles: createTestFileStore(path.join(directory, 'cache')),
    secureStorage: createSecureStorageStandIn(store),
    notifications: createNotificationStandIn(store),
    photos: { pickPhoto: jest.fn(), recoverPendingPhoto: jest.fn() },
    crypto: webCrypto,
    createCipher: createWebCipher,
    loadPdfFont: async () => readPdfFont(),
  };
  services.notifications.setPermission('granted');
  const database = await openDatabase(createTestSqlDriver(path.join(directory, 'parvis.db')));
  return { ...createVault({ services, database }), directory };
}
