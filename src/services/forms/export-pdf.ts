import type { AppServices } from '../app-services';
import type { PdfFile } from './pdf-files';

export type PdfAction = 'open' | 'print' | 'share';

/** Hands `file` to another app, from the directory that is emptied at each launch. */
export async function exportPdf(
  services: AppServices,
  action: PdfAction,
  file: PdfFile,
): Promise<void> {
  // A directory for each export: the receiving app may still be reading an earlier one.
  const path = `shared/${services.crypto.createUuid()}/${file.filename}`;
  await services.cacheFiles.write(path, file.bytes);
  const uri = await services.cacheFiles.getUri(path);
  if (action === 'open') return services.openPdf(uri);
  if (action === 'print') return services.sharing.printPdf(uri);
  return services.sharing.shareFile(uri, 'application/pdf');
}
