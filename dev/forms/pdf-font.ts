import { readFileSync } from 'node:fs';
import path from 'node:path';

/** What `services.loadPdfFont()` returns on a phone, read from the installed package. */
export function readPdfFont(): Uint8Array {
  const packageFile = require.resolve('@expo-google-fonts/plus-jakarta-sans/package.json');
  const fontFile = path.join(path.dirname(packageFile), '500Medium/PlusJakartaSans_500Medium.ttf');
  return new Uint8Array(readFileSync(fontFile));
}
