import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { deviceSharing } from '../sharing';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export interface FormServices {
  /** The TrueType font of generated PDFs. It ships with the app, so it loads offline. */
  loadPdfFont(): Promise<Uint8Array>;
  /** Shows the pages of a local PDF. */
  openPdf(uri: string): Promise<void>;
}

async function loadPdfFont(): Promise<Uint8Array> {
  const { localUri } = await Asset.fromModule(PlusJakartaSans_500Medium).downloadAsync();
  if (localUri === null) throw new Error('The PDF font asset has no localUri.');
  return new File(localUri).bytes();
}

/** The print dialog shows the pages on iOS, and on an Android phone that has no PDF viewer. */
async function openPdf(uri: string): Promise<void> {
  if (Platform.OS !== 'android') return deviceSharing.printPdf(uri);
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: new File(uri).contentUri,
      type: 'application/pdf',
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch {
    await deviceSharing.printPdf(uri);
  }
}

export function createDeviceFormServices(): FormServices {
  return { loadPdfFont, openPdf };
}
