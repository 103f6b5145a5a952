import { fromByteArray, toByteArray } from 'base64-js';
import { listImagePaths, type StoredImage, type VaultRecord } from '../../domain/vault/document';
import type { DocumentInput } from '../../domain/vault/document-form';
import { deleteRecord, findRecord, listRecords, saveRecord } from '../../storage/vault/records';
import { logError } from '../../utils/log-error';
import { removeSharedFiles } from '../shared-files';
import { encryptJson, type VaultKey } from './keyring';
import type { Vault } from './vault';

const IMAGE_DIRECTORY = 'vault';

type RecordImages = Pick<VaultRecord, 'front' | 'thumbnail' | 'back'>;

async function writeImage(vault: Vault, key: VaultKey, base64: string): Promise<StoredImage> {
  const { crypto, documentFiles } = vault.services;
  const bytes = toByteArray(base64);
  const path = `${IMAGE_DIRECTORY}/${crypto.createUuid()}`;
  await documentFiles.write(path, await key.encrypt(bytes));
  return { path, sha256: await crypto.computeSha256(bytes) };
}

async function writeImages(
  vault: Vault,
  key: VaultKey,
  { front, back }: DocumentInput,
  previous: VaultRecord | null,
): Promise<RecordImages> {
  function getStoredImage(name: keyof RecordImages): StoredImage {
    const image = previous?.keyId === key.id && previous[name];
    if (!image) throw new Error(`The document has no ${name} image sealed under key ${key.id}`);
    return image;
  }

  const resolveImage = async (name: keyof RecordImages, base64?: string): Promise<StoredImage> =>
    base64 === undefined ? getStoredImage(name) : writeImage(vault, key, base64);
  const newFront = front.kind === 'new' ? front : undefined;
  const newBack = back?.kind === 'new' ? back : undefined;
  return {
    front: await resolveImage('front', newFront?.base64),
    thumbnail: await resolveImage('thumbnail', newFront?.thumbnailBase64),
    back: back && (await resolveImage('back', newBack?.base64)),
  };
}

async function removeUnreferencedImages({ services, database }: Vault): Promise<void> {
  const referencedPaths = new Set((await listRecords(database)).flatMap(listImagePaths));
  for (const name of await services.documentFiles.listFiles(IMAGE_DIRECTORY)) {
    const path = `${IMAGE_DIRECTORY}/${name}`;
    if (!referencedPaths.has(path)) await services.documentFiles.remove(path);
  }
}

async function writeDocument(vault: Vault, id: string | null, input: DocumentInput): Promise<void> {
  const { type, label, number, expiresOn, remindDaysBefore } = input;
  const key = await vault.keyring.findOrCreateKey();
  const previous = id === null ? null : await findRecord(vault.database, id);
  const hasSameReminder =
    previous?.expiresOn === expiresOn && previous.remindDaysBefore === remindDaysBefore;
  const updatedAt = new Date().toISOString();
  await saveRecord(vault.database, {
    id: id ?? vault.services.crypto.createUuid(),
    type,
    keyId: key.id,
    sealedDetails: fromByteArray(await encryptJson(key, { label, number })),
    ...(await writeImages(vault, key, input, previous)),
    expiresOn,
    remindDaysBefore,
    notificationId: hasSameReminder ? previous.notificationId : null,
    remindAt: hasSameReminder ? previous.remindAt : null,
    createdAt: previous?.createdAt ?? updatedAt,
    updatedAt,
  });
}

/**
 * Adds a document if `id` is null. New images go to new paths and one statement then replaces the
 * row, so an interruption at any step leaves the previous version whole.
 */
export function saveDocument(vault: Vault, id: string | null, input: DocumentInput): Promise<void> {
  return vault.runExclusive(async () => {
    try {
      await writeDocument(vault, id, input);
    } finally {
      await removeUnreferencedImages(vault).catch(logError);
    }
  });
}

export function deleteDocument(vault: Vault, id: string): Promise<void> {
  return vault.runExclusive(async () => {
    await deleteRecord(vault.database, id);
    await removeSharedFiles(vault.services, id).catch(logError);
    await removeUnreferencedImages(vault).catch(logError);
  });
}

/** Removes the files left by a save or a deletion that a crash interrupted. */
export function removeOrphanedImages(vault: Vault): Promise<void> {
  return vault.runExclusive(() => removeUnreferencedImages(vault));
}
