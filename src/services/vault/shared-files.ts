import type { Language } from '@parvis/contract/primitives';
import { vaultShareStrings } from '../../constants/i18n/vault-share';
import type { DocumentSide, VaultRecord } from '../../domain/vault/document';
import { formatNumericDate } from '../../utils/format-date';
import type { SharedMimeType } from '../device/sharing';
import { readImage } from './read-documents';
import type { Vault } from './vault';

const SHARED_DIRECTORY = 'shared';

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

/** Each file has its own directory: the receiving app may still be reading an earlier one. */
export async function writeSharedFile(
  vault: Vault,
  record: VaultRecord,
  request: ShareRequest,
  language: Language,
): Promise<{ uri: string; mimeType: SharedMimeType }> {
  const { cacheFiles, crypto } = vault.services;
  const { name, mimeType, bytes } = await createContent(vault, record, request, language);
  const path = `${SHARED_DIRECTORY}/${crypto.createUuid()}/${name}`;
  await cacheFiles.write(path, bytes);
  return { uri: await cacheFiles.getUri(path), mimeType };
}

/** For the launch only: Android reads a shared file after the share sheet has closed. */
export function purgeSharedFiles({ services }: Vault): Promise<void> {
  return services.cacheFiles.removeDirectory(SHARED_DIRECTORY);
}
