import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

/** Below Firestore's 1 MiB document limit. */
const CHUNK_BYTE_COUNT = 900_000;

export const CHUNK_COLLECTION = 'chunks';

function getChunkReference(parent: DocumentReference, index: number): DocumentReference {
  return parent.collection(CHUNK_COLLECTION).doc(String(index));
}

/**
 * Writes `bytes` under `parent` and returns the chunk count, which the caller stores on `parent`.
 * TTL does not delete subcollections, so each chunk carries its own `expiresAt`.
 */
export function writeChunks(
  transaction: Transaction,
  parent: DocumentReference,
  bytes: Buffer,
  expiresAt: Date | null = null,
): number {
  const chunkCount = Math.ceil(bytes.length / CHUNK_BYTE_COUNT);
  for (let index = 0; index < chunkCount; index += 1) {
    const data = bytes.subarray(index * CHUNK_BYTE_COUNT, (index + 1) * CHUNK_BYTE_COUNT);
    transaction.set(getChunkReference(parent, index), { data, expiresAt });
  }
  return chunkCount;
}

export async function readChunks(parent: DocumentReference, chunkCount: number): Promise<Buffer> {
  const references = Array.from({ length: chunkCount }, (_, index) =>
    getChunkReference(parent, index),
  );
  const snapshots = await parent.firestore.getAll(...references);
  return Buffer.concat(
    snapshots.map((snapshot) => {
      if (!snapshot.exists) throw new Error(`Chunk ${snapshot.ref.path} does not exist`);
      return snapshot.get('data') as Buffer;
    }),
  );
}
