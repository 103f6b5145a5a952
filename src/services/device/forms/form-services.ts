import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export interface FormServices {
  /** The TrueType font of generated PDFs. It ships with the app, so it loads offline. */
  loadPdfFont(): Promise<Uint8Array>;
}

async function loadPdfFont(): Promise<Uint8Array> {
  const { localUri } = await Asset.fromModule(PlusJakartaSans_500Medium).downloadAsync();
  if (localUri === null) throw new Error('The PDF font asset has no localUri.');
  return new File(localUri).bytes();
}

export function createDeviceFormServices(): FormServices {
  return { loadPdfFont };
}
