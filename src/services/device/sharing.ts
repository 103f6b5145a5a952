import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

export type SharedMimeType = 'application/pdf' | 'image/jpeg';

export interface SharingService {
  shareText(message: string): Promise<void>;
  shareFile(uri: string, mimeType: SharedMimeType): Promise<void>;
  printPdf(uri: string): Promise<void>;
}

const UNIFORM_TYPE_IDENTIFIERS: Record<SharedMimeType, string> = {
  'application/pdf': 'com.adobe.pdf',
  'image/jpeg': 'public.jpeg',
};

/** iOS rejects when the resident closes the print dialog without printing. */
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const deviceSharing: SharingService = {
  async shareText(message) {
    await Share.share({ message });
  },
  shareFile: (uri, mimeType) =>
    Sharing.shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] }),
  async printPdf(uri) {
    try {
      await Print.printAsync({ uri });
    } catch (error) {
      if (!isPrintCancellation(error)) throw error;
    }
  },
};
