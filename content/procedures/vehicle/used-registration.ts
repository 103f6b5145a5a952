import type { Procedure } from '@parvis/contract/procedures/schema';
import { housingQuestion } from '../shared';
import { trackingLink } from '../shared-links';
import {
  addressProof,
  conformityProof,
  customsCertificate,
  drivingLicence,
  foreignRegistration,
  hostDocuments,
  identityDocument,
  inspectionReport,
  insuranceCertificate,
  mandate,
  paymentCard,
  registrationApplication,
  taxClearance,
  transferCertificate,
} from './documents';
import { registrationFee } from './fees';
import { mandateForm, registrationForm, transferForm } from './forms';
import {
  costSimulatorLink,
  firstRegistrationLink,
  professionalDirectoryLink,
  simplimmatLink,
} from './links';
import { coOwnerAddressNotice, foreignInspectionNotice, noCounterNotice } from './notices';
import {
  filerQuestion,
  inspectionQuestion,
  isDelegated,
  isFiledByProfessional,
  isFromEu,
  isImported,
  isInspectionExempt,
  originQuestion,
} from './questions';
import {
  archiveStep,
  customsStep,
  deliveryStep,
  onlineApplicationStep,
  professionalStep,
  provisionalCertificateStep,
  taxClearanceStep,
} from './steps';

export const usedRegistration: Procedure = {
  id: 'vehicle-registration-used',
  category: 'vehicle',
  title: 'Carte grise d’une occasion',
  summary: 'Mettez à votre nom la carte grise d’un véhicule d’occasion acheté ou reçu.',
  icon: 'directions-car',
  keywords: [
    'certificat d’immatriculation',
    'changement de titulaire',
    'changement de propriétaire',
    'acheter une voiture',
    'achat',
    'moto',
    'scooter',
    'ANTS',
    'used car',
    'car registration',
  ],
  channel: 'online',
  highlights: ['En ligne', 'Sous 1 mois'],
  timing: 'Vous avez 1 mois après l’achat pour faire la demande.',
  fees: [registrationFee],
  questions: [
    { ...originQuestion, help: 'Choisissez le pays où il était immatriculé jusqu’ici.' },
    inspectionQuestion,
    housingQuestion,
    filerQuestion,
  ],
  requiredDocs: [
    {
      id: 'previous-registration',
      label: 'Ancienne carte grise barrée',
      detail:
        'Avec « vendu le » ou « cédé le », la date et la signature de chaque ancien titulaire.',
      unless: [isImported],
    },
    { ...foreignRegistration, when: [isImported] },
    transferCertificate,
    {
      id: 'transfer-code',
      label: 'Code de cession',
      detail:
        'Donné par le vendeur. À défaut, il faut le numéro de formule et la date de l’ancienne carte grise.',
      unless: [isImported, isFiledByProfessional],
    },
    registrationApplication,
    inspectionReport,
    { ...conformityProof, when: [isImported] },
    { ...taxClearance, when: [isFromEu] },
    customsCertificate,
    addressProof,
    ...hostDocuments,
    mandate,
    { ...identityDocument, when: [isDelegated] },
    drivingLicence,
    insuranceCertificate,
    paymentCard,
    {
      id: 'professional-payment',
      label: 'Chèque ou carte bancaire',
      detail: 'Pour la carte grise et les frais du professionnel.',
      when: [isFiledByProfessional],
    },
  ],
  steps: [
    {
      title: 'Récupérez les papiers du vendeur',
      detail:
        'Il déclare d’abord la cession. Il vous remet la carte grise barrée, le certificat de cession, un certificat de non-gage de moins de 15 jours et le code de cession, valable 15 jours.',
      unless: [isImported],
    },
    { ...taxClearanceStep, when: [isFromEu] },
    customsStep,
    onlineApplicationStep,
    professionalStep,
    provisionalCertificateStep,
    deliveryStep,
    { ...archiveStep, unless: [isFiledByProfessional] },
  ],
  notices: [
    noCounterNotice,
    coOwnerAddressNotice,
    {
      text: 'Pour une voiture, une camionnette, un deux-roues, un tricycle ou un quadricycle immatriculé AA-123-AA, vous pouvez aussi déclarer la cession avec le vendeur et demander la carte grise dans l’application Simplimmat, sans formulaire papier.',
      unless: [isImported, isDelegated],
    },
    { ...foreignInspectionNotice, when: [isImported], unless: [isInspectionExempt] },
    {
      text: 'Le professionnel demande les originaux du justificatif de domicile et de la pièce d’identité de chaque titulaire.',
      when: [isFiledByProfessional],
      unless: [isImported],
    },
  ],
  forms: [registrationForm, transferForm, mandateForm],
  onlineOptions: [
    {
      kind: 'teleprocedure',
      label: 'Demander la carte grise',
      url: 'https://immatriculation.ants.gouv.fr/demarches-en-ligne/acheter-ou-recevoir-un-vehicule-doccasion',
      unless: [isImported, isFiledByProfessional],
    },
    { ...firstRegistrationLink, when: [isImported], unless: [isFiledByProfessional] },
    professionalDirectoryLink,
    costSimulatorLink,
    { ...simplimmatLink, unless: [isImported, isDelegated] },
    trackingLink,
  ],
  officeServices: ['digital_help'],
  omittedCases:
    'Domicile à l’hôtel, au camping ou sur un bateau, absence de domicile stable, véhicule d’une société ou d’une association.',
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F1050',
    updatedOn: '2026-02-06',
  },
};
