import type { DocumentReference } from 'firebase-admin/firestore';
import { readChunks, writeChunks } from '../shared/chunks';

export const PHOTO_PART_COLLECTION = 'photoParts';

/** One commit's share of a photo. The Firestore emulator refuses a commit above 4 MiB. */
const PART_BYTE_COUNT = 3_600_000;

export interface PhotoPart {
  id: string;
  chunkCount: number;
}

function getPartReference(report: DocumentReference, { id }: PhotoPart): DocumentReference {
  return report.collection(PHOTO_PART_COLLECTION).doc(id);
}

/** Writes `photo` under fresh ids. Nothing can read it until a report that lists the parts commits. */
export async function stagePhoto(
  report: DocumentReference,
  photo: Buffer,
  expiresAt: Date,
): Promise<PhotoPart[]> {
  const parts: PhotoPart[] = [];
  for (let offset = 0; offset < photo.length; offset += PART_BYTE_COUNT) {
    const reference = report.collection(PHOTO_PART_COLLECTION).doc();
    const bytes = photo.subarray(offset, offset + PART_BYTE_COUNT);
    const chunkCount = await report.firestore.runTransaction(async (transaction) =>
      writeChunks(transaction, reference, bytes, expiresAt),
    );
    parts.push({ id: reference.id, chunkCount });
  }
  return parts;
}

export async function discardPhoto(report: DocumentReference, parts: PhotoPart[]): Promise<void> {
  for (const part of parts) await report.firestore.recursiveDelete(getPartReference(report, part));
}

/** Null if `parts` is empty. */
export async function readPhoto(
  report: DocumentReference,
  parts: PhotoPart[],
): Promise<Buffer | null> {
  if (parts.length === 0) return null;
  return Buffer.concat(
    await Promise.all(
      parts.map((part) => readChunks(getPartReference(report, part), part.chunkCount)),
    ),
  );
}
