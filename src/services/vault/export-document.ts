import type { Language } from '@parvis/contract/primitives';
import { vaultShareStrings } from '../../constants/i18n/vault-share';
import type { DocumentSide, VaultRecord } from '../../domain/vault/document';
import { formatNumericDate } from '../../utils/format-date';
import type { SharedMimeType } from '../device/sharing';
import { writeSharedFile } from '../shared-files';
import { readImage } from './read-documents';
import type { Vault } from './vault';

export interface ShareRequest {
  /** One side as a JPEG, or every side in one PDF. */
  content: DocumentSide | 'pdf';
  /** Named in the PDF's watermark. If blank, there is none. */
  recipient: string;
}

interface FileContent {
  name: string;
  mimeType: SharedMimeType;
  bytes: Uint8Array;
}

export function getWatermarkText(request: ShareRequest, language: Language): string | null {
  const recipient = request.recipient.trim();
  if (request.content !== 'pdf' || recipient === '') return null;
  return vaultShareStrings[language].watermark(recipient, formatNumericDate(new Date()));
}

async function createContent(
  vault: Vault,
  record: VaultRecord,
  request: ShareRequest,
  language: Language,
): Promise<FileContent> {
  const strings = vaultShareStrings[language];
  const baseName = strings.fileNames[record.type];
  if (request.content !== 'pdf') {
    const image = record[request.content];
    if (!image) throw new Error(`The document has no ${request.content} image`);
    const name = `${baseName}-${strings.fileNames[request.content]}.jpg`;
    return { name, mimeType: 'image/jpeg', bytes: await readImage(vault, record.keyId, image) };
  }

  const images = record.back ? [record.front, record.back] : [record.front];
  const jpegImages = await Promise.all(images.map((item) => readImage(vault, record.keyId, item)));
  const text = getWatermarkText(request, language);
  const watermark = text ? { text, fontBytes: await vault.services.loadPdfFont() } : null;
  const { createDocumentPdf } = await import('../pdf/pdf-writers');
  const bytes = await createDocumentPdf(jpegImages, watermark);
  return { name: `${baseName}.pdf`, mimeType: 'application/pdf', bytes };
}

/** Writes a decrypted copy for the share sheet. */
export async function exportDocument(
  vault: Vault,
  record: VaultRecord,
  request: ShareRequest,
  language: Language,
): Promise<{ uri: string; mimeType: SharedMimeType }> {
  const { name, mimeType, bytes } = await createContent(vault, record, request, language);
  return { uri: await writeSharedFile(vault.services, record.id, name, bytes), mimeType };
}
