import type { Condition, Procedure, Question } from '@parvis/contract/procedures/schema';
import { identityDocument, inspectionReport, mandate, transferCertificate } from './documents';
import { mandateForm, transferForm } from './forms';
import { HISTOVEC_URL, professionalDirectoryLink, simplimmatLink } from './links';
import {
  filerQuestion,
  inspectionQuestion,
  isDelegated,
  isFiledByProfessional,
  isInspectionExempt,
} from './questions';
import { professionalStep } from './steps';

const buyerQuestion: Question = {
  id: 'buyer',
  label: 'À qui cédez-vous le véhicule ?',
  options: [
    { id: 'individual', label: 'À un particulier en France', summary: 'À un particulier' },
    { id: 'dealer', label: 'À un professionnel de l’automobile', summary: 'À un professionnel' },
    { id: 'abroad', label: 'À un particulier à l’étranger', summary: 'Vente à l’étranger' },
  ],
};

const saleFilerQuestion: Question = {
  ...filerQuestion,
  help: 'Simplimmat demande des plaques AA-123-AA, et que vous et l’acheteur résidiez en France.',
  options: [
    ...filerQuestion.options,
    { id: 'app', label: 'L’acheteur et moi, sur Simplimmat', summary: 'Avec Simplimmat' },
  ],
};

const isSoldToDealer: Condition = { buyer: ['dealer'] };
const isFiledInApp: Condition = { filer: ['app'] };

export const sale: Procedure = {
  id: 'vehicle-sale',
  category: 'vehicle',
  title: 'Vendre ou donner un véhicule',
  summary:
    'Remettez les bons papiers à l’acheteur, puis déclarez la cession, même s’il s’agit d’un don.',
  icon: 'sell',
  keywords: [
    'vente',
    'don',
    'cession',
    'code de cession',
    'certificat de vente',
    'vendre ma voiture',
    'carte grise',
    'moto',
    'scooter',
    'Simplimmat',
    'sell car',
  ],
  channel: 'online',
  highlights: ['En ligne', 'Sous 15 jours'],
  timing: 'Déclarez la cession au plus tard 15 jours après la signature du certificat.',
  fees: [],
  questions: [
    buyerQuestion,
    { ...inspectionQuestion, unless: [isSoldToDealer] },
    saleFilerQuestion,
  ],
  requiredDocs: [
    {
      id: 'registration-certificate',
      label: 'Carte grise',
      detail:
        'À votre nom et à votre adresse actuelle. À barrer, dater et signer le jour de la cession.',
    },
    {
      ...transferCertificate,
      detail:
        'Cerfa 15776, signé avec l’acheteur. Gardez l’exemplaire 1 et donnez-lui l’exemplaire 2.',
      unless: [isFiledInApp],
    },
    {
      id: 'status-certificate',
      label: 'Certificat de non-gage',
      detail: 'Ou certificat de situation administrative. De moins de 15 jours.',
      url: HISTOVEC_URL,
    },
    { ...inspectionReport, unless: [isInspectionExempt, isSoldToDealer] },
    {
      id: 'transfer-code',
      label: 'Code de cession',
      detail: 'Obtenu à la fin de la déclaration et valable 15 jours. À donner à l’acheteur.',
      unless: [isFiledInApp],
    },
    mandate,
    { ...identityDocument, when: [isDelegated] },
    {
      id: 'confidential-code',
      label: 'Code confidentiel de la carte grise',
      detail:
        'Les 5 chiffres du courrier reçu avec elle. Si vous l’avez égaré, redemandez-le sur le site de l’ANTS.',
      when: [isDelegated],
    },
  ],
  steps: [
    {
      title: 'Préparez la vente',
      detail:
        'Si vous avez déménagé, changez d’abord l’adresse de la carte grise. Téléchargez le certificat de non-gage, et signalez à l’acheteur les défauts et les accidents du véhicule.',
    },
    {
      title: 'Signez le certificat de cession',
      detail:
        'Le jour de la vente, remplissez les deux exemplaires avec l’acheteur. Chaque titulaire de la carte grise doit signer.',
      unless: [isFiledInApp],
    },
    {
      title: 'Signez ensemble sur Simplimmat',
      detail:
        'En présence l’un de l’autre, chacun sur son téléphone : vous saisissez le véhicule, l’acheteur scanne votre QR code et vous signez. La cession est déclarée sans formulaire papier.',
      when: [isFiledInApp],
    },
    {
      title: 'Barrez et remettez la carte grise',
      detail:
        'Écrivez « vendu le », la date et l’heure, puis faites signer tous les titulaires. Sauf vente à un professionnel, remplissez et signez aussi le coupon, sans le détacher.',
    },
    {
      title: 'Déclarez la cession sous 15 jours',
      detail:
        'Sur le site de l’ANTS, indiquez l’identité et l’adresse de l’acheteur, la date, l’heure et le kilométrage. Sans FranceConnect, prévoyez le code confidentiel de la carte grise. Transmettez ensuite le code de cession à l’acheteur.',
      unless: [isFiledByProfessional, isFiledInApp],
    },
    professionalStep,
    {
      title: 'Prévenez votre assureur',
      detail: 'Signalez-lui la cession pour mettre fin au contrat.',
    },
  ],
  notices: [
    {
      text: 'Un véhicule qui ne roule pas ne peut être vendu qu’à un professionnel. Après une défaillance critique au contrôle technique, réparez et passez la contre-visite avant de vendre à un particulier.',
      unless: [isSoldToDealer],
    },
    {
      text: 'Un véhicule en leasing (LOA) appartient à l’organisme prêteur : lui seul peut le vendre.',
    },
    {
      text: 'Le coupon de la carte grise ne permet pas de rouler hors de France. Il est conseillé de fournir à l’acheteur le certificat de conformité européen et un certificat d’exportation de la douane.',
      when: [{ buyer: ['abroad'] }],
    },
    {
      text: 'Simplimmat ne convient pas si l’acheteur vit à l’étranger. Choisissez une autre façon de déclarer la cession : il vous faudra le certificat de cession.',
      when: [{ ...isFiledInApp, buyer: ['abroad'] }],
    },
  ],
  forms: [{ ...transferForm, unless: [isFiledInApp] }, mandateForm],
  onlineOptions: [
    {
      kind: 'teleprocedure',
      label: 'Déclarer la cession',
      url: 'https://immatriculation.ants.gouv.fr/demarches-en-ligne/vendre-ou-donner-votre-vehicule',
      unless: [isFiledByProfessional, isFiledInApp],
    },
    professionalDirectoryLink,
    { ...simplimmatLink, when: [isFiledInApp] },
  ],
  officeServices: ['digital_help'],
  omittedCases: 'Vente d’un véhicule reçu en héritage.',
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F1707',
    updatedOn: '2026-10-13',
  },
};
