import { TextInput } from 'react-native';
import type { Addresses, AppServices } from '../../../src/services/app-services';
import type { AlertServices } from '../../../src/services/device/alerts/alert-services';
import { deviceSqlDriver } from '../../../src/services/device/sql-driver';
import { webCrypto } from '../device/crypto';
import { createLocationStandIn } from '../device/location';
import { MapStandIn } from '../device/MapStandIn';
import { createNotificationStandIn } from '../device/notifications';
import { createSecureStorageStandIn } from '../device/secure-storage';
import { createPreviewFileStore } from './file-store';
import { createPreviewFormServices } from './forms';
import { createPreviewLicenceServices } from './licence';
import { previewPhotos } from './photos';
import { PREVIEW_STORAGE_KEYS } from './preview-storage-keys';
import { createPreviewVaultServices } from './vault';

// BottomSheetTextInput calls this on blur, and react-native-web has only its older name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

async function openInNewTab(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}

function copyText(text: string): Promise<void> {
  return navigator.clipboard.writeText(text);
}

function subscribeToNetwork(listener: (isOnline: boolean) => void): () => void {
  const notifyListener = (): void => listener(navigator.onLine);
  const abortController = new AbortController();
  window.addEventListener('online', notifyListener, { signal: abortController.signal });
  window.addEventListener('offline', notifyListener, { signal: abortController.signal });
  notifyListener();
  return () => abortController.abort();
}

function doNothing(): void {}

/** What a browser offers in place of the phone's modules. */
export function createPreviewServices(
  addresses: Addresses,
): Omit<AppServices, keyof AlertServices> {
  return {
    addresses,
    sqlDriver: deviceSqlDriver,
    documentFiles: createPreviewFileStore('documents'),
    cacheFiles: createPreviewFileStore('cache'),
    secureStorage: createSecureStorageStandIn(localStorage),
    crypto: webCrypto,
    location: createLocationStandIn(localStorage),
    network: { subscribe: subscribeToNetwork },
    links: {
      openUrl: openInNewTab,
      openWebPage: openInNewTab,
      openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
      copyText,
      getInitialUrl: async () => null,
      subscribeToUrls: () => doNothing,
    },
    sharing: { shareText: copyText, shareFile: openInNewTab, printPdf: openInNewTab },
    system: {
      getLanguage: () => (navigator.language.startsWith('fr') ? 'fr' : 'en'),
      getFontScale: () => Number(localStorage.getItem(PREVIEW_STORAGE_KEYS.fontScale) ?? 1),
      setColorScheme: doNothing,
      playSuccessHaptic: doNothing,
      playSelectionHaptic: doNothing,
      hideSplashScreen: doNothing,
    },
    notifications: createNotificationStandIn(localStorage),
    photos: previewPhotos,
    Map: MapStandIn,
    ...createPreviewFormServices(),
    ...createPreviewLicenceServices(),
    ...createPreviewVaultServices(),
  };
}
