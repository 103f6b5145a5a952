import type { RequiredDocument } from '@parvis/contract/procedures/schema';
import { isHosted } from '../shared';
import { HOSTING_STATEMENT_URL } from '../shared-links';

const PHOTOGRAPHERS_URL =
  'https://passeport.ants.gouv.fr/services/geolocaliser-les-photographes-habilites';

export const currentPermit: RequiredDocument = {
  id: 'current-permit',
  label: 'Titre de séjour actuel',
  detail: 'Carte de séjour ou visa de long séjour, en cours de validité.',
  vaultTypes: ['residence_permit'],
};

export const passport: RequiredDocument = {
  id: 'passport',
  label: 'Passeport',
  detail: 'Pages de l’état civil, des dates de validité et des cachets d’entrée.',
  vaultTypes: ['passport'],
};

export const nationalityProof: RequiredDocument = {
  id: 'nationality-proof',
  label: 'Passeport',
  detail:
    'Pages de l’état civil, des dates de validité, des cachets d’entrée et des visas. À défaut, avec photo : carte d’identité, carte ou attestation consulaire, ou certificat de nationalité de moins de 6 mois.',
  vaultTypes: ['passport', 'id_card'],
};

export const birthCertificate: RequiredDocument = {
  id: 'birth-certificate',
  label: 'Votre acte de naissance',
  detail:
    'Copie intégrale à jour, avec la décision de justice ordonnant sa transcription s’il y en a une. Inutile si vous avez déjà une carte de séjour.',
};

export const digitalPhoto: RequiredDocument = {
  id: 'digital-photo',
  label: 'Code e-photo',
  detail: 'Il figure sur la planche de photos d’une cabine ou d’un photographe agréé.',
  url: PHOTOGRAPHERS_URL,
};

export const printedPhotos: RequiredDocument = {
  id: 'printed-photos',
  label: '3 photos d’identité',
  detail: 'De moins de 6 mois. Pour un dépôt en ligne, un code e-photo les remplace.',
  url: PHOTOGRAPHERS_URL,
};

export const hostCertificate: RequiredDocument = {
  id: 'host-certificate',
  label: 'Attestation d’hébergement',
  detail: 'Datée et signée par la personne qui vous héberge.',
  url: HOSTING_STATEMENT_URL,
  when: [isHosted],
};

/** The proof of address for each answer to `permitHousingQuestion`. */
export function createAddressDocuments(maxAgeMonths: number): RequiredDocument[] {
  const maxAge = `De moins de ${maxAgeMonths} mois`;
  return [
    {
      id: 'address-proof',
      label: 'Justificatif de domicile',
      detail: `${maxAge} : bail, quittance de loyer ou facture (électricité, gaz, eau, internet, téléphone fixe).`,
      unless: [{ housing: ['hosted', 'hotel'] }],
    },
    { ...hostCertificate, detail: `${maxAge}, datée et signée par la personne qui vous héberge.` },
    {
      id: 'host-identity',
      label: 'Pièce d’identité de l’hébergeant',
      detail: 'Copie de sa carte d’identité ou de sa carte de séjour.',
      when: [isHosted],
    },
    {
      id: 'host-address-proof',
      label: 'Justificatif de domicile de l’hébergeant',
      detail:
        'Si l’adresse de sa carte n’est plus la bonne : bail, acte de propriété, taxe d’habitation ou facture (électricité, gaz, eau, internet, téléphone fixe).',
      when: [isHosted],
    },
    { id: 'hotel-certificate', label: 'Attestation de l’hôtelier', when: [{ housing: ['hotel'] }] },
    {
      id: 'hotel-invoice',
      label: 'Facture d’hôtel du dernier mois',
      when: [{ housing: ['hotel'] }],
    },
  ];
}

export const republicPledge: RequiredDocument = {
  id: 'republic-pledge',
  label: 'Engagement républicain signé',
  detail: 'Vous vous y engagez à respecter les principes de la République.',
};

export const nonPolygamyStatement: RequiredDocument = {
  id: 'non-polygamy-statement',
  label: 'Déclaration de non-polygamie',
  detail: 'Sur l’honneur, si vous êtes marié et que votre pays autorise la polygamie.',
};

export function createFrenchLevelProof(level: 'A2' | 'B1'): RequiredDocument {
  return {
    id: 'french-level-proof',
    label: `Preuve du niveau ${level} en français`,
    detail:
      'Test TCF ou TEF de moins de 2 ans, diplôme de langue (DELF, DALF…) ou diplôme français (brevet, CAP ou plus). Les diplômes d’une autorité étrangère sont refusés.',
  };
}

export function createCivicExamCertificate(mention: string): RequiredDocument {
  return {
    id: 'civic-exam-certificate',
    label: 'Attestation d’examen civique',
    detail: `Réussite à l’examen mention « ${mention} ». Un certificat médical peut en dispenser si votre santé ou un handicap rend l’épreuve impossible.`,
    url: 'https://www.france-education-international.fr/centres-d-examen/carte?type-centre=examen_civique',
  };
}

/** The documents that a `yes` to `multiYearQuestion` adds. */
export const multiYearDocuments: RequiredDocument[] = [
  { ...createFrenchLevelProof('A2'), when: [{ firstMultiYear: ['yes'] }] },
  {
    ...createCivicExamCertificate('carte de séjour pluriannuelle'),
    when: [{ firstMultiYear: ['yes'] }],
  },
];

export const medicalCertificate: RequiredDocument = {
  id: 'medical-certificate',
  label: 'Certificat médical de l’Ofii',
  detail:
    'Délivré par l’Office français de l’immigration et de l’intégration. À remettre au retrait de la carte.',
};

export const taxStamp: RequiredDocument = {
  id: 'tax-stamp',
  label: 'Timbre fiscal',
  detail: 'À acheter en ligne ou au bureau de tabac, et à présenter au retrait de la carte.',
  url: 'https://timbres.impots.gouv.fr',
};
