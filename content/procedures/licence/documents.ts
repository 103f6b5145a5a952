import type { RequiredDocument } from '@parvis/contract/procedures/schema';
import { isHosted } from '../shared';
import { HOSTING_STATEMENT_URL } from '../shared-links';
import { medicalOpinionForm } from './forms';
import { isAbroad, isEuropean, isNonEuropean } from './questions';

export const frenchIdentity: RequiredDocument = {
  id: 'french-identity',
  label: 'Pièce d’identité',
  detail: 'Carte d’identité ou passeport français, valide ou périmé depuis moins de 5 ans.',
  vaultTypes: ['id_card', 'passport'],
};

export const europeanIdentity: RequiredDocument = {
  id: 'european-identity',
  label: 'Pièce d’identité',
  detail: 'Carte d’identité ou passeport en cours de validité. Pour Andorre, le passeport.',
  vaultTypes: ['id_card', 'passport'],
};

export const nonEuropeanIdentity: RequiredDocument = {
  id: 'non-european-identity',
  label: 'Pièce d’identité',
  detail:
    'Passeport ou titre de séjour français, en cours de validité. Pour un mineur, le document de circulation (DCEM) convient aussi.',
  vaultTypes: ['passport', 'residence_permit'],
};

export const identityDocuments: RequiredDocument[] = [
  { ...frenchIdentity, unless: [isEuropean, isNonEuropean] },
  { ...europeanIdentity, when: [isEuropean] },
  { ...nonEuropeanIdentity, when: [isNonEuropean] },
];

export const addressProof: RequiredDocument = {
  id: 'address-proof',
  label: 'Justificatif de domicile',
  detail:
    'De moins de 6 mois : facture d’énergie, d’eau ou de téléphone, avis d’imposition, quittance de loyer non manuscrite…',
  unless: [isHosted],
};

export const hostDocuments: RequiredDocument[] = [
  {
    id: 'hosting-statement',
    label: 'Attestation d’hébergement',
    detail: 'Datée, signée par vous et par la personne qui vous héberge.',
    url: HOSTING_STATEMENT_URL,
    when: [isHosted],
  },
  { id: 'host-identity', label: 'Pièce d’identité de l’hébergeant', when: [isHosted] },
  {
    id: 'host-address-proof',
    label: 'Justificatif de domicile de l’hébergeant',
    detail:
      'À son nom, de moins de 6 mois : facture d’énergie, d’eau ou de téléphone, avis d’imposition…',
    when: [isHosted],
  },
];

export const photoSignature: RequiredDocument = {
  id: 'photo-signature',
  label: 'Photo-signature numérique',
  detail:
    'Ou e-photo, faite chez un photographe ou en cabine habilités. À défaut, un formulaire à envoyer par courrier vous est proposé pendant la demande.',
  url: 'https://permisdeconduire.ants.gouv.fr/services/geolocaliser-les-photographes-habilites',
};

export const residenceProof: RequiredDocument = {
  id: 'residence-proof',
  label: 'Preuve de résidence en France',
  detail:
    'Par exemple un contrat de travail, un avis d’imposition ou une attestation de sécurité sociale.',
};

export const residencePermit: RequiredDocument = {
  id: 'residence-permit',
  label: 'Titre de séjour',
  detail: 'Ou la vignette de l’Ofii sur votre passeport.',
  vaultTypes: ['residence_permit'],
};

export const residenceDocuments: RequiredDocument[] = [
  { ...residenceProof, when: [isEuropean] },
  { ...residencePermit, when: [isNonEuropean] },
];

export const stayAbroadDocuments: RequiredDocument[] = [
  {
    id: 'foreign-stay-proof',
    label: 'Preuve du droit au séjour à l’étranger',
    detail: 'Pour le pays où vous vous trouvez.',
    when: [isAbroad],
  },
  {
    id: 'continued-residence-proof',
    label: 'Preuve que vous résidez toujours en France',
    detail:
      'Attestation d’études, de formation, de stage ou de mission temporaire sur place. Ou preuve d’au moins 185 jours en France sur l’année écoulée : bail, quittances, factures d’énergie.',
    when: [isAbroad],
  },
];

export const medicalOpinion: RequiredDocument = {
  id: 'medical-opinion',
  label: 'Avis médical',
  detail: 'Cerfa 14880, complété par un médecin agréé.',
  url: medicalOpinionForm.url,
};

export const defenceDayCertificate: RequiredDocument = {
  id: 'defence-day-certificate',
  label: 'Certificat de la journée défense (JDC)',
  detail:
    'Pour les Français de 17 à 24 ans. Ou une attestation d’exemption, de situation provisoire ou, en cas de perte, de situation administrative.',
};

export function createTaxStamp(amountEur: number): RequiredDocument {
  return {
    id: 'tax-stamp',
    label: `Timbre fiscal de ${amountEur} €`,
    detail: 'À payer pendant la demande, ou à acheter en ligne ou dans un bureau de tabac agréé.',
    url: 'https://timbres.impots.gouv.fr',
  };
}
