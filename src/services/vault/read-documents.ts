import { toByteArray } from 'base64-js';
import type {
  DocumentDetails,
  DocumentProblem,
  StoredImage,
  VaultDocument,
  VaultRecord,
} from '../../domain/vault/document';
import { findRecord, listRecords } from '../../storage/vault/records';
import { decryptJson, type VaultKey } from './keyring';
import type { Vault } from './vault';

export class UnreadableImageError extends Error {
  constructor(readonly problem: DocumentProblem) {
    super(`The vault image cannot be decrypted: ${problem}`);
    this.name = 'UnreadableImageError';
  }
}

async function decryptRecord(record: VaultRecord, key: VaultKey | null): Promise<VaultDocument> {
  const blankDocument = { ...record, label: '', number: null };
  if (key?.id !== record.keyId) return { ...blankDocument, problem: 'key_lost' };
  try {
    const details = await decryptJson<DocumentDetails>(key, toByteArray(record.sealedDetails));
    return { ...record, ...details, problem: null };
  } catch {
    return { ...blankDocument, problem: 'damaged' };
  }
}

/** Decrypts labels and numbers, and no image. */
export async function listDocuments({ database, keyring }: Vault): Promise<VaultDocument[]> {
  const records = await listRecords(database);
  if (records.length === 0) return [];
  const key = await keyring.findKey();
  return Promise.all(records.map((record) => decryptRecord(record, key)));
}

export async function findDocument(vault: Vault, id: string): Promise<VaultDocument | null> {
  const record = await findRecord(vault.database, id);
  return record && decryptRecord(record, await vault.keyring.findKey());
}

/** Rejects with `UnreadableImageError` if the failure is permanent. Any other can be retried. */
export async function readImage(
  { services, keyring }: Vault,
  keyId: string,
  image: StoredImage,
): Promise<Uint8Array> {
  const key = await keyring.findKey();
  if (key?.id !== keyId) throw new UnreadableImageError('key_lost');
  const sealedBytes = await services.documentFiles.read(image.path);
  const bytes = sealedBytes && (await key.decrypt(sealedBytes).catch(() => null));
  if (!bytes || (await services.crypto.computeSha256(bytes)) !== image.sha256) {
    throw new UnreadableImageError('damaged');
  }
  return bytes;
}
