import type { Conditional, RequiredDocument } from '@parvis/contract/procedures/schema';
import { getSupportingDocumentType, isFirstIdCard } from './application';
import type { Application, DocumentType } from './application';
import { FOREIGN_BIRTH_CERTIFICATE_URL, FRENCH_BIRTH_CERTIFICATE_URL } from './links';
import {
  createLongExpiredCondition,
  createNoRecentDocumentCondition,
  createRecentDocumentCondition,
} from './questions';

const HELD_DOCUMENTS: Record<Application['audience'], Record<DocumentType, RequiredDocument>> = {
  adult: {
    passport: { id: 'passport', label: 'Passeport actuel', vaultTypes: ['passport'] },
    id_card: { id: 'id-card', label: 'Carte d’identité actuelle', vaultTypes: ['id_card'] },
  },
  minor: {
    passport: { id: 'child-passport', label: 'Passeport de l’enfant' },
    id_card: { id: 'child-id-card', label: 'Carte d’identité de l’enfant' },
  },
};

const SUPPORTING_DOCUMENT_DETAILS = {
  passport: 'Valide ou périmé depuis moins de 5 ans. À défaut, un acte de naissance',
  id_card: 'Valide ou périmée depuis moins de 5 ans. À défaut, un acte de naissance',
};

const frenchBirthCertificate: RequiredDocument = {
  id: 'birth-certificate',
  label: 'Acte de naissance',
  detail:
    'De moins de 3 mois, en copie intégrale ou extrait avec filiation. Inutile si la commune de naissance a dématérialisé son état civil',
  url: FRENCH_BIRTH_CERTIFICATE_URL,
};

const foreignBirthCertificate: RequiredDocument = {
  ...frenchBirthCertificate,
  detail:
    'De moins de 3 mois, en copie intégrale ou extrait avec filiation. Inutile si le lieu de naissance transmet ses actes par voie électronique',
  url: FOREIGN_BIRTH_CERTIFICATE_URL,
  when: [{ birthplace: ['abroad'] }],
};

const nationalityProofs: RequiredDocument[] = [
  {
    id: 'nationality-proof',
    label: 'Preuve de nationalité française',
    detail:
      'Déclaration enregistrée, décret de naturalisation ou certificat de nationalité. Inutile si l’acte de naissance la mentionne en marge',
    when: [{ birthplace: ['france_parents_abroad'] }],
  },
  {
    id: 'nationality-proof',
    label: 'Preuve de nationalité française',
    detail:
      'Déclaration enregistrée, décret de naturalisation ou certificat de nationalité. Un acte de naissance du service central de Nantes ou d’un consulat français peut suffire',
    when: [{ birthplace: ['abroad'] }],
  },
];

interface ProofConditions {
  supportingDocument: Conditional;
  birthCertificate: Conditional;
}

/** The two proofs are mutually exclusive. The usual one is listed until the resident answers. */
function createProofConditions(application: Application): ProofConditions {
  const hasRecentDocument = createRecentDocumentCondition(application);
  const hasNoRecentDocument = createNoRecentDocumentCondition(application);
  const isBornAbroad = { birthplace: ['abroad'] };

  if (isFirstIdCard(application)) {
    return {
      supportingDocument: { when: [hasRecentDocument] },
      birthCertificate: { unless: [hasRecentDocument, isBornAbroad] },
    };
  }
  return {
    supportingDocument: {
      when:
        application.reason === 'renewal' ? [createLongExpiredCondition(application)] : undefined,
      unless: [hasNoRecentDocument],
    },
    birthCertificate: { when: [hasNoRecentDocument], unless: [isBornAbroad] },
  };
}

/** The documents that prove the identity and French nationality of the future holder. */
export function listIdentityProofs(application: Application): RequiredDocument[] {
  const heldDocuments = HELD_DOCUMENTS[application.audience];
  const supportingType = getSupportingDocumentType(application);
  const conditions = createProofConditions(application);
  return [
    ...(application.reason === 'renewal' ? [heldDocuments[application.documentType]] : []),
    {
      ...heldDocuments[supportingType],
      detail: SUPPORTING_DOCUMENT_DETAILS[supportingType],
      ...conditions.supportingDocument,
    },
    { ...frenchBirthCertificate, ...conditions.birthCertificate },
    foreignBirthCertificate,
    ...nationalityProofs,
  ];
}
