import type { VaultDocumentType } from '@parvis/contract/procedures/constants';

export const DOCUMENT_SIDES = ['front', 'back'] as const;
export const DEFAULT_REMIND_DAYS = 60;
export const RESIDENCE_PERMIT_REMIND_DAYS = 120;
export const MAX_REMIND_DAYS = 365;
export const MAX_LABEL_LENGTH = 60;
export const MAX_NUMBER_LENGTH = 40;

export type DocumentSide = (typeof DOCUMENT_SIDES)[number];

/** Why a document or one of its images cannot be decrypted. */
export type DocumentProblem = 'key_lost' | 'damaged';

export interface StoredImage {
  /** Relative to `documentFiles`. */
  path: string;
  /** Of the plaintext JPEG. */
  sha256: string;
}

/** A database row, readable without the key. */
export interface VaultRecord {
  id: string;
  type: VaultDocumentType;
  /** Identifies the key that sealed the details and images. */
  keyId: string;
  /** The encrypted `DocumentDetails`, in base64. */
  sealedDetails: string;
  front: StoredImage;
  thumbnail: StoredImage;
  back: StoredImage | null;
  expiresOn: string | null;
  remindDaysBefore: number;
  notificationId: string | null;
  /** The instant for which the reminder was scheduled. Once past, the reminder has fired. */
  remindAt: string | null;
  createdAt: string;
  updatedAt: string;
}

export interface DocumentDetails {
  /** Empty if the type's name serves as the label. */
  label: string;
  number: string | null;
}

/** A record with its details decrypted. They are blank if `problem` is set. */
export interface VaultDocument extends VaultRecord, DocumentDetails {
  problem: DocumentProblem | null;
}

export function listImagePaths({ front, thumbnail, back }: VaultRecord): string[] {
  return [front.path, thumbnail.path, ...(back ? [back.path] : [])];
}
