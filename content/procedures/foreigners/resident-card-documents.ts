import type { Condition, RequiredDocument } from '@parvis/contract/procedures/schema';
import {
  birthCertificate,
  createAddressDocuments,
  createCivicExamCertificate,
  createFrenchLevelProof,
  currentPermit,
  digitalPhoto,
  medicalCertificate,
  nationalityProof,
  nonPolygamyStatement,
  republicPledge,
  taxStamp,
} from './documents';
import {
  childBirthCertificate,
  childResidenceProof,
  childSupportProof,
  cohabitationProof,
  cohabitationStatement,
  FRENCH_NATIONALITY_DETAIL,
  frenchParentSupportProof,
  joinedRelativePermit,
  marriageCertificate,
  protectionDecision,
  reunificationDecision,
  reunificationVisa,
  spouseNationalityProof,
} from './family-documents';

export const SPOUSE: Condition = { ground: ['spouse'] };
export const PARENT: Condition = { ground: ['parent'] };
export const REUNIFICATION: Condition = { ground: ['reunification'] };
export const CHILD: Condition = { ground: ['child'] };
export const ASCENDANT: Condition = { ground: ['ascendant'] };
export const REFUGEE: Condition = { ground: ['refugee'] };
export const REFUGEE_FAMILY: Condition = { ground: ['refugee_family'] };
export const SUBSIDIARY_PROTECTION: Condition = { ground: ['subsidiary_protection'] };

/** The grounds that require 3 years of residence, the B1 level and the civic exam. */
export const INTEGRATION_GROUNDS: Condition[] = [SPOUSE, PARENT, REUNIFICATION];

const familyDocuments: RequiredDocument[] = [
  {
    id: 'three-year-residence-proof',
    label: 'Preuves de 3 ans de séjour régulier',
    detail: 'Vos cartes de séjour successives et les récépissés ou attestations de renouvellement.',
    when: [SPOUSE, PARENT],
  },
  {
    id: 'continuous-residence-proof',
    label: 'Preuves de 3 ans de séjour sans interruption',
    detail:
      'Cartes de séjour, récépissés de renouvellement, certificats de scolarité, avis d’imposition…',
    when: [REUNIFICATION],
  },
  {
    ...marriageCertificate,
    detail:
      'Copie intégrale à jour. Pour un mariage à l’étranger, sa transcription à l’état civil français.',
    when: [SPOUSE],
  },
  { ...marriageCertificate, detail: 'Un extrait à jour.', when: [{ joinedRelative: ['spouse'] }] },
  { ...spouseNationalityProof, when: [SPOUSE] },
  { ...cohabitationStatement, when: [SPOUSE, { joinedRelative: ['spouse'] }] },
  {
    ...cohabitationProof,
    detail:
      'Par exemple : bail, facture d’électricité ou RIB à vos deux noms. Inutiles si des violences ont mis fin à la vie commune.',
    when: [SPOUSE],
  },
  {
    ...childBirthCertificate,
    detail: 'Copie intégrale ou extrait avec filiation, à jour.',
    when: [PARENT],
  },
  { ...childResidenceProof, when: [PARENT] },
  { ...childSupportProof, when: [PARENT] },
  frenchParentSupportProof,
  { ...reunificationVisa, when: [REUNIFICATION] },
  { ...reunificationDecision, when: [REUNIFICATION] },
  { ...joinedRelativePermit, when: [REUNIFICATION] },
];

const dependantDocuments: RequiredDocument[] = [
  {
    id: 'parent-nationality-proof',
    label: 'Preuve que votre parent est français',
    detail: FRENCH_NATIONALITY_DETAIL,
    when: [CHILD],
  },
  {
    id: 'filiation-proof',
    label: 'Preuve de votre filiation',
    detail:
      'Acte de naissance à jour (copie intégrale ou extrait avec filiation), ou jugement d’adoption.',
    when: [CHILD],
  },
  {
    id: 'relative-nationality-proof',
    label: 'Preuve que votre enfant ou son conjoint est français',
    detail: FRENCH_NATIONALITY_DETAIL,
    when: [ASCENDANT],
  },
  {
    id: 'kinship-proof',
    label: 'Preuve du lien familial',
    detail:
      'Livret de famille, acte de naissance de votre enfant avec filiation et mentions marginales, ou copie intégrale de son acte de mariage avec un Français.',
    when: [ASCENDANT],
  },
  {
    id: 'sponsor-income-proof',
    label: 'Ressources du proche qui vous prend en charge',
    detail:
      'Avis d’imposition, bulletins de salaire, attestation d’hébergement, bail ou acte de propriété… Joignez au besoin celles de son conjoint.',
    when: [ASCENDANT, { over21: ['yes'] }],
  },
  {
    id: 'no-income-proof',
    label: 'Preuve de votre absence de ressources',
    detail:
      'Par exemple un relevé de compte, votre avis d’impôt ou, si une infirmité vous empêche de travailler, un certificat médical.',
    when: [{ over21: ['yes'] }],
  },
  {
    id: 'dependency-proof',
    label: 'Preuve de votre absence de ressources',
    detail:
      'Au moins une pièce : relevés de compte, montant de vos pensions, versements réguliers de votre proche, sa déclaration de revenus vous mentionnant à charge, attestation consulaire d’isolement…',
    when: [ASCENDANT],
  },
];

const protectionDocuments: RequiredDocument[] = [
  { ...protectionDecision, when: [REFUGEE, SUBSIDIARY_PROTECTION] },
  {
    ...protectionDecision,
    detail:
      'Celle qui reconnaît votre proche réfugié, si vous demandez la carte en même temps que lui.',
    when: [REFUGEE_FAMILY],
  },
  {
    id: 'civil-status-certificate',
    label: 'Attestation d’état civil',
    detail: 'L’Ofpra la transmet à la préfecture.',
    when: [REFUGEE, SUBSIDIARY_PROTECTION],
  },
  {
    id: 'refugee-kinship-proof',
    label: 'Preuve du lien avec la personne réfugiée',
    detail: 'Justificatif de mariage, d’union civile ou de filiation.',
    when: [REFUGEE_FAMILY],
  },
  {
    id: 'four-year-residence-proof',
    label: 'Preuves de 4 ans de séjour régulier',
    detail: 'Vos cartes de séjour au titre de la protection subsidiaire.',
    when: [SUBSIDIARY_PROTECTION],
  },
];

export const residentCardDocuments: RequiredDocument[] = [
  { ...currentPermit, unless: [REFUGEE, REFUGEE_FAMILY] },
  { ...nationalityProof, unless: [REFUGEE, SUBSIDIARY_PROTECTION] },
  { ...birthCertificate, when: [REFUGEE_FAMILY] },
  {
    ...birthCertificate,
    detail:
      'Copie intégrale à jour, avec la décision de justice ordonnant sa transcription s’il y en a une.',
    when: [ASCENDANT],
  },
  digitalPhoto,
  ...createAddressDocuments(6),
  ...familyDocuments,
  ...dependantDocuments,
  ...protectionDocuments,
  { ...createFrenchLevelProof('B1'), when: INTEGRATION_GROUNDS, unless: [{ over65: ['yes'] }] },
  {
    ...createCivicExamCertificate('carte de résident'),
    when: INTEGRATION_GROUNDS,
    unless: [{ over65: ['yes'] }],
  },
  nonPolygamyStatement,
  republicPledge,
  { ...medicalCertificate, when: [SPOUSE, ASCENDANT] },
  { ...taxStamp, unless: [REFUGEE, SUBSIDIARY_PROTECTION] },
];
