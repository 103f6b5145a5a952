import type { Condition, Procedure, Question } from '@parvis/contract/procedures/schema';
import { createYesNoQuestion, housingQuestion } from '../shared';
import { trackingLink } from '../shared-links';
import {
  addressProof,
  attachedDrivingLicence,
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
  purchaseInvoice,
  registrationApplication,
  taxClearance,
  transferCertificate,
} from './documents';
import { registrationFee } from './fees';
import { mandateForm, registrationForm, transferForm } from './forms';
import { costSimulatorLink, firstRegistrationLink, professionalDirectoryLink } from './links';
import { coOwnerAddressNotice, foreignInspectionNotice, noCounterNotice } from './notices';
import {
  filerQuestion,
  foreignOriginOptions,
  inspectionQuestion,
  isFiledByProfessional,
  isFromEu,
  isFromOutsideEu,
  isInspectionExempt,
  originQuestion,
} from './questions';
import {
  customsStep,
  deliveryStep,
  onlineApplicationStep,
  professionalStep,
  provisionalCertificateStep,
  taxClearanceStep,
} from './steps';

const acquisitionQuestion: Question = {
  id: 'acquisition',
  label: 'Quelle est votre situation ?',
  options: [
    { id: 'used', label: 'J’ai acheté un véhicule d’occasion', summary: 'Occasion' },
    { id: 'new', label: 'J’ai acheté un véhicule neuf', summary: 'Véhicule neuf' },
    {
      id: 'relocation',
      label: 'Je m’installe en France avec mon véhicule',
      summary: 'Installation en France',
    },
  ],
};

const onlineTaxClearanceQuestion = createYesNoQuestion(
  {
    id: 'onlineTaxClearance',
    label: 'Habitez-vous dans le 06, le 44, le 57, le 59, le 62, le 67, le 69 ou le 75 ?',
    help: 'Dans ces départements, le quitus fiscal se demande en ligne avec la carte grise.',
    when: [isFromEu],
  },
  { yes: 'Quitus en ligne', no: 'Quitus par e-mail' },
);

const isNew: Condition = { acquisition: ['new'] };
const isRelocation: Condition = { acquisition: ['relocation'] };
const hasOnlineTaxClearance: Condition = { onlineTaxClearance: ['yes'] };

export const importedRegistration: Procedure = {
  id: 'vehicle-registration-imported',
  category: 'vehicle',
  title: 'Immatriculer un véhicule importé',
  summary:
    'Impôts ou douane, conformité, puis carte grise : les formalités d’un véhicule venu de l’étranger.',
  icon: 'public',
  keywords: [
    'carte grise',
    'certificat d’immatriculation',
    'voiture achetée à l’étranger',
    'importation',
    'moto',
    'quitus fiscal',
    'douane',
    'certificat de conformité',
    'plaques WW',
    'import car',
  ],
  channel: 'online',
  highlights: ['En ligne', 'Sous 1 mois'],
  timing: 'Vous avez 1 mois après l’achat, ou après votre installation en France.',
  fees: [
    {
      ...registrationFee,
      detail:
        'Le prix de la carte grise dépend du véhicule et de votre région. La TVA, des droits de douane ou les frais d’un professionnel peuvent s’y ajouter.',
    },
  ],
  questions: [
    { ...originQuestion, options: foreignOriginOptions },
    acquisitionQuestion,
    onlineTaxClearanceQuestion,
    { ...inspectionQuestion, unless: [isNew] },
    housingQuestion,
    filerQuestion,
  ],
  requiredDocs: [
    { ...foreignRegistration, unless: [isNew] },
    { ...transferCertificate, unless: [isNew, isRelocation] },
    { ...purchaseInvoice, when: [isNew] },
    conformityProof,
    {
      id: 'tax-clearance-application',
      label: 'Demande de quitus fiscal',
      detail:
        'Formulaire 1993-PART-D-SD. Joignez la preuve d’achat, la carte grise étrangère, votre pièce d’identité et votre justificatif de domicile.',
      url: 'https://www.impots.gouv.fr/portail/formulaire/1993-part-d/demande-de-quitus-fiscal-1993-part-d-sd',
      when: [{ onlineTaxClearance: ['no'] }],
    },
    { ...taxClearance, unless: [isFromOutsideEu, hasOnlineTaxClearance] },
    customsCertificate,
    { ...inspectionReport, unless: [isNew, isInspectionExempt] },
    { ...registrationApplication, unless: [isNew] },
    identityDocument,
    addressProof,
    ...hostDocuments,
    mandate,
    { ...drivingLicence, unless: [isNew] },
    { ...attachedDrivingLicence, when: [isNew] },
    insuranceCertificate,
    paymentCard,
  ],
  steps: [
    {
      title: 'Entrez en France avec des plaques valides',
      detail:
        'Sinon, le véhicule peut être immobilisé. Si ses plaques d’exportation ont expiré, il faut une immatriculation provisoire WW. Le consulat du pays d’origine vous dira s’il faut rendre les plaques.',
    },
    { ...taxClearanceStep, unless: [isFromOutsideEu] },
    customsStep,
    {
      title: 'Prouvez la conformité du véhicule',
      detail:
        'Demandez le certificat de conformité au constructeur. Sans justificatif, adressez-vous à la Dreal (la Drieat en Île-de-France) pour une réception à titre isolé.',
    },
    onlineApplicationStep,
    professionalStep,
    provisionalCertificateStep,
    deliveryStep,
  ],
  notices: [
    {
      text: 'Pour le quitus fiscal, les impôts peuvent réclamer une traduction certifiée de la facture et de la carte grise étrangère.',
      unless: [isFromOutsideEu],
    },
    { ...foreignInspectionNotice, unless: [isNew, isInspectionExempt] },
    coOwnerAddressNotice,
    {
      text: 'Si le véhicule a plusieurs propriétaires, ajoutez la pièce d’identité de chacun.',
      when: [isNew],
    },
    noCounterNotice,
  ],
  forms: [
    { ...registrationForm, unless: [isNew] },
    { ...transferForm, unless: [isNew, isRelocation] },
    mandateForm,
  ],
  onlineOptions: [
    { ...firstRegistrationLink, unless: [isFiledByProfessional, hasOnlineTaxClearance] },
    {
      kind: 'teleprocedure',
      label: 'Demander la carte grise et le quitus',
      url: 'https://immatriculation.ants.gouv.fr/demarches-en-ligne/immatriculer-un-vehicule-et-demander-un-quitus-fiscal',
      when: [hasOnlineTaxClearance],
      unless: [isFiledByProfessional],
    },
    professionalDirectoryLink,
    costSimulatorLink,
    trackingLink,
  ],
  officeServices: ['digital_help'],
  omittedCases:
    'Véhicule venant d’outre-mer, ancien, de collection ou transformé. Domicile à l’hôtel, au camping ou sur un bateau, absence de domicile stable.',
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F20992',
    updatedOn: '2026-09-30',
  },
};
