import { fromByteArray } from 'base64-js';
import type { DocumentSide } from '../../domain/vault/document';
import type { DocumentFormValues, ImageInput } from '../../domain/vault/document-form';
import { logError } from '../../utils/log-error';
import type { Photo, PhotoResult, PhotoSource } from '../device/photos';
import { decryptJson, encryptJson } from './keyring';
import type { Vault } from './vault';

const DRAFT_DIRECTORY = 'vault-drafts';
const NEW_DOCUMENT_FILE_NAME = 'new';
const PICKER_TARGET_PATH = 'vault-picker-target';

/** The form field that an open picker fills. `documentId` is null for a new document. */
interface PickerTarget {
  documentId: string | null;
  side: DocumentSide;
}

function getDraftPath(documentId: string | null): string {
  return `${DRAFT_DIRECTORY}/${documentId ?? NEW_DOCUMENT_FILE_NAME}`;
}

async function readDraftFile(vault: Vault, path: string): Promise<DocumentFormValues | null> {
  const sealedBytes = await vault.services.documentFiles.read(path);
  if (!sealedBytes) return null;
  const key = await vault.keyring.findKey();
  return key && decryptJson<DocumentFormValues>(key, sealedBytes).catch(() => null);
}

async function writeDraftFile(
  vault: Vault,
  path: string,
  values: DocumentFormValues,
): Promise<void> {
  const key = await vault.keyring.findOrCreateKey();
  await vault.services.documentFiles.write(path, await encryptJson(key, values));
}

export function createImageInput({ bytes, thumbnailBytes }: Photo): ImageInput {
  return {
    kind: 'new',
    base64: fromByteArray(bytes),
    thumbnailBase64: fromByteArray(thumbnailBytes),
  };
}

/** The document id of each draft, or null for the draft of a new document. */
export async function listDraftDocumentIds(vault: Vault): Promise<(string | null)[]> {
  const names = await vault.services.documentFiles.listFiles(DRAFT_DIRECTORY);
  return names.map((name) => (name === NEW_DOCUMENT_FILE_NAME ? null : name));
}

/** Null if there is no draft, or if it cannot be decrypted. */
export function readDraft(
  vault: Vault,
  documentId: string | null,
): Promise<DocumentFormValues | null> {
  return vault.runExclusive(() => readDraftFile(vault, getDraftPath(documentId)));
}

export function saveDraft(
  vault: Vault,
  documentId: string | null,
  values: DocumentFormValues,
): Promise<void> {
  return vault.runExclusive(() => writeDraftFile(vault, getDraftPath(documentId), values));
}

export function removeDraft(vault: Vault, documentId: string | null): Promise<void> {
  return vault.runExclusive(() => vault.services.documentFiles.remove(getDraftPath(documentId)));
}

/** Records `values` and `target` first, because Android may end the app behind the picker. */
export async function pickDraftPhoto(
  vault: Vault,
  source: PhotoSource,
  target: PickerTarget,
  values: DocumentFormValues,
): Promise<PhotoResult> {
  const { documentFiles, photos } = vault.services;
  const targetBytes = new TextEncoder().encode(JSON.stringify(target));
  await saveDraft(vault, target.documentId, values)
    .then(() => documentFiles.write(PICKER_TARGET_PATH, targetBytes))
    .catch(logError);
  try {
    return await photos.pickPhoto(source);
  } finally {
    await documentFiles.remove(PICKER_TARGET_PATH).catch(logError);
  }
}

/** Without a recorded target, the pending photo belongs to another feature and is not consumed. */
export function recoverDraftPhoto(vault: Vault): Promise<void> {
  const { documentFiles, photos } = vault.services;
  return vault.runExclusive(async () => {
    const targetBytes = await documentFiles.read(PICKER_TARGET_PATH);
    if (!targetBytes) return;
    await documentFiles.remove(PICKER_TARGET_PATH);
    const { documentId, side }: PickerTarget = JSON.parse(new TextDecoder().decode(targetBytes));
    const path = getDraftPath(documentId);
    const photo = await photos.recoverPendingPhoto();
    const values = await readDraftFile(vault, path);
    if (!photo || !values) return;
    await writeDraftFile(vault, path, { ...values, [side]: createImageInput(photo) });
  });
}
