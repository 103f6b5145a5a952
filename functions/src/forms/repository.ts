import type { ServerContext } from '../context';
import { CHUNK_COLLECTION, readChunks, writeChunks } from '../shared/chunks';
import { computeSha256 } from '../shared/hash';

export const FORM_COLLECTION = 'forms';

export interface BlankForm {
  code: string;
  version: string;
  sha256: string;
  bytes: Buffer;
}

/** Replaces the stored PDF of `code` atomically. */
export async function saveBlankForm(
  context: ServerContext,
  { code, version, bytes }: Omit<BlankForm, 'sha256'>,
): Promise<BlankForm> {
  const reference = context.firestore.collection(FORM_COLLECTION).doc(code);
  const sha256 = computeSha256(bytes);
  await context.firestore.runTransaction(async (transaction) => {
    const oldChunks = await transaction.get(reference.collection(CHUNK_COLLECTION).select());
    const chunkCount = writeChunks(transaction, reference, bytes);
    for (const { id, ref } of oldChunks.docs) {
      if (Number(id) >= chunkCount) transaction.delete(ref);
    }
    transaction.set(reference, { version, sha256, chunkCount, importedAt: context.getNow() });
  });
  return { code, version, sha256, bytes };
}

export type BlankFormReader = (code: string) => Promise<BlankForm | null>;

/** Reads the metadata on every call, and the bytes only when their SHA-256 has changed. */
export function createBlankFormReader({ firestore }: ServerContext): BlankFormReader {
  const cachedFiles = new Map<string, Pick<BlankForm, 'sha256' | 'bytes'>>();

  return async (code) => {
    const snapshot = await firestore.collection(FORM_COLLECTION).doc(code).get();
    if (!snapshot.exists) return null;
    const version: string = snapshot.get('version');
    const sha256: string = snapshot.get('sha256');
    const cachedFile = cachedFiles.get(code);
    if (cachedFile?.sha256 === sha256) return { code, version, ...cachedFile };

    const bytes = await readChunks(snapshot.ref, snapshot.get('chunkCount'));
    // An import between the two reads would pair new bytes with the old version.
    if (computeSha256(bytes) !== sha256) {
      throw new Error(`The chunks of form ${code} do not match its SHA-256`);
    }
    cachedFiles.set(code, { sha256, bytes });
    return { code, version, sha256, bytes };
  };
}
