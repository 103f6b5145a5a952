import type { Condition, Fee, RequiredDocument, Step } from '@parvis/contract/procedures/schema';
import { createTaxStamp, medicalOpinion } from './documents';
import { hasHeavyCategory } from './questions';
import { deliveryStep, onlineApplicationStep } from './steps';

const EXCHANGE_FEE_EUR = 40;

export const exchangeFee: Fee = {
  amountEur: EXCHANGE_FEE_EUR,
  detail: 'En timbre fiscal électronique.',
};

export const exchangeTaxStamp = createTaxStamp(EXCHANGE_FEE_EUR);

export const foreignLicence: RequiredDocument = {
  id: 'foreign-licence',
  label: 'Permis de conduire étranger',
  detail: 'Image en couleur de l’original, recto et verso.',
  vaultTypes: ['driving_licence'],
};

export const drivingRightsCertificate: RequiredDocument = {
  id: 'driving-rights-certificate',
  label: 'Attestation de droits à conduire',
  detail:
    'De moins de 6 mois, établie par le pays du permis. Elle montre qu’il n’est ni suspendu, ni retiré, ni annulé.',
};

export const drivingRightsTranslation: RequiredDocument = {
  id: 'driving-rights-translation',
  label: 'Traduction de l’attestation',
  detail: 'Si elle n’est pas en français, par un traducteur habilité en France.',
};

export const formerResidenceProof: RequiredDocument = {
  id: 'former-residence-proof',
  label: 'Preuve de résidence dans le pays du permis',
  detail:
    'À la date où il a été délivré : inscription et radiation consulaires, contrat de travail, fiches de paie…',
};

export const heavyCategoryOpinion: RequiredDocument = {
  ...medicalOpinion,
  id: 'heavy-category-opinion',
  label: 'Avis médical pour le permis lourd',
  detail: 'Ou une déclaration par laquelle vous renoncez à ces catégories.',
  when: [hasHeavyCategory],
};

export function createSanctionDocuments(isSanctioned: Condition): RequiredDocument[] {
  return [
    {
      id: 'sanction-decision',
      label: 'Décision de suspension ou d’annulation',
      when: [isSanctioned],
    },
    {
      id: 'prefecture-letter',
      label: 'Courrier de la préfecture',
      detail: 'Celui qui vous impose d’échanger votre permis.',
      when: [isSanctioned],
    },
    {
      ...medicalOpinion,
      detail: 'Exigé après une suspension ou une annulation.',
      when: [isSanctioned],
    },
  ];
}

/** The original licence is not requested if one of `surrenderExemptions` holds. */
export function createExchangeSteps(surrenderExemptions: Condition[]): Step[] {
  return [
    onlineApplicationStep,
    {
      title: 'Envoyez l’original quand il est demandé',
      detail:
        'Vous gardez votre permis pendant l’examen du dossier. À la fin, un SMS et un e-mail vous expliquent comment l’envoyer en recommandé.',
      unless: surrenderExemptions,
    },
    {
      title: 'Téléchargez l’attestation de dépôt',
      detail:
        'Disponible sur France Titres dès que votre permis est reçu, elle permet de conduire 4 mois en France, tant que votre permis étranger y est reconnu.',
      unless: surrenderExemptions,
    },
    deliveryStep,
  ];
}
