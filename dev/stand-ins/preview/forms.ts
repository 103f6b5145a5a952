import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { Asset } from 'expo-asset';
import type { FormServices } from '../../../src/services/device/forms/form-services';

export function createPreviewFormServices(): FormServices {
  return {
    async loadPdfFont() {
      const response = await fetch(Asset.fromModule(PlusJakartaSans_500Medium).uri);
      return new Uint8Array(await response.arrayBuffer());
    },
    async openPdf(uri) {
      window.open(uri, '_blank', 'noopener');
    },
  };
}
