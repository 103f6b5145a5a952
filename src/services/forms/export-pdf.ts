import type { AppServices } from '../app-services';
import { writeSharedFile } from '../shared-files';
import type { PdfFile } from './pdf-files';

export type PdfAction = 'open' | 'print' | 'share';

export async function exportPdf(
  services: AppServices,
  action: PdfAction,
  file: PdfFile,
): Promise<void> {
  const uri = await writeSharedFile(services, 'forms', file.filename, file.bytes);
  if (action === 'open') return services.openPdf(uri);
  if (action === 'print') return services.sharing.printPdf(uri);
  return services.sharing.shareFile(uri, 'application/pdf');
}
