import { randomBytes } from 'node:crypto';
import { PDFDocument } from 'pdf-lib';

/** A valid, unique PDF with `paddingByteCount` incompressible bytes. */
export async function createPaddedPdf(paddingByteCount = 16): Promise<Buffer> {
  const document = await PDFDocument.create();
  document.addPage();
  await document.attach(randomBytes(paddingByteCount), 'padding.bin');
  return Buffer.from(await document.save());
}
