export type DocumentType = 'passport' | 'id_card';

/** The three axes that distinguish the 16 identity procedures. */
export interface Application {
  documentType: DocumentType;
  audience: 'adult' | 'minor';
  reason: 'first' | 'renewal' | 'lost' | 'stolen';
}

/** A passport proves identity in an identity card application, and vice versa. */
export function getSupportingDocumentType({ documentType }: Application): DocumentType {
  return documentType === 'passport' ? 'id_card' : 'passport';
}

export function isFirstIdCard({ documentType, reason }: Application): boolean {
  return documentType === 'id_card' && reason === 'first';
}

export function isPassportRenewal({ documentType, reason }: Application): boolean {
  return documentType === 'passport' && reason === 'renewal';
}
