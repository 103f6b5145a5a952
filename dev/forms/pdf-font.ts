import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PDF_FONT_FILE = path.join(
  path.dirname(require.resolve('@expo-google-fonts/plus-jakarta-sans/package.json')),
  '500Medium/PlusJakartaSans_500Medium.ttf',
);

/** What `services.loadPdfFont()` returns on a phone, read from the installed package. */
export function readPdfFont(): Uint8Array {
  return new Uint8Array(readFileSync(PDF_FONT_FILE));
}
