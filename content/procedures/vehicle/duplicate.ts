import type { Condition, Procedure, Question } from '@parvis/contract/procedures/schema';
import { createYesNoQuestion, housingQuestion } from '../shared';
import { trackingLink } from '../shared-links';
import {
  addressProof,
  hostDocuments,
  identityDocument,
  inspectionReport,
  mandate,
  paymentCard,
  registrationApplication,
} from './documents';
import { lossDeclarationForm, mandateForm, registrationForm } from './forms';
import { professionalDirectoryLink } from './links';
import { noCounterNotice } from './notices';
import { filerQuestion, inspectionQuestion, isDelegated, isFiledByProfessional } from './questions';
import {
  deliveryStep,
  onlineApplicationStep,
  professionalStep,
  provisionalCertificateStep,
} from './steps';

const reasonQuestion: Question = {
  id: 'reason',
  label: 'Qu’est-il arrivé à la carte grise ?',
  options: [
    { id: 'lost', label: 'Elle est perdue', summary: 'Perte' },
    { id: 'stolen', label: 'Elle a été volée', summary: 'Vol' },
    { id: 'damaged', label: 'Elle est abîmée', summary: 'Carte abîmée' },
  ],
};

const minorHolderQuestion = createYesNoQuestion(
  {
    id: 'minorHolder',
    label: 'Est-elle au nom d’un mineur ?',
    help: 'La demande est alors signée par un parent ou par son représentant légal.',
  },
  { yes: 'Titulaire mineur', no: 'Titulaire majeur' },
);

const isStolen: Condition = { reason: ['stolen'] };
const isDamaged: Condition = { reason: ['damaged'] };
const isMinorHolder: Condition = { minorHolder: ['yes'] };

export const duplicate: Procedure = {
  id: 'vehicle-registration-duplicate',
  category: 'vehicle',
  title: 'Carte grise perdue, volée ou abîmée',
  summary: 'Demandez un duplicata, qui remplace votre carte grise d’origine.',
  icon: 'content-copy',
  keywords: [
    'duplicata',
    'j’ai perdu ma carte grise',
    'refaire ma carte grise',
    'certificat d’immatriculation',
    'perte',
    'vol',
    'détérioration',
    'voiture',
    'moto',
    'lost car registration',
  ],
  channel: 'online',
  highlights: ['En ligne'],
  timing:
    'Comptez de quelques jours à plusieurs semaines. Vous pouvez rouler 1 mois en France en attendant.',
  fees: [
    {
      amountEur: 13.76,
      detail: '11 € de taxe et 2,76 € d’envoi. Un professionnel peut ajouter ses frais.',
    },
  ],
  questions: [
    reasonQuestion,
    inspectionQuestion,
    minorHolderQuestion,
    housingQuestion,
    filerQuestion,
  ],
  requiredDocs: [
    {
      id: 'loss-declaration',
      label: 'Déclaration de perte',
      detail: 'Cerfa 13753, rempli.',
      url: lossDeclarationForm.url,
      unless: [isStolen, isDamaged],
    },
    {
      id: 'theft-declaration',
      label: 'Déclaration de vol',
      detail: 'Cerfa 13753, enregistré par la police ou la gendarmerie.',
      url: lossDeclarationForm.url,
      when: [isStolen],
    },
    { id: 'damaged-registration', label: 'Carte grise abîmée', when: [isDamaged] },
    registrationApplication,
    { ...identityDocument, unless: [isMinorHolder] },
    {
      id: 'minor-identity',
      label: 'Pièce d’identité du mineur',
      detail: 'S’il n’en a pas : livret de famille ou extrait d’acte de naissance.',
      when: [isMinorHolder],
    },
    {
      ...identityDocument,
      id: 'parent-identity',
      label: 'Pièce d’identité du parent',
      when: [isMinorHolder],
    },
    addressProof,
    ...hostDocuments,
    {
      id: 'minor-address-statement',
      label: 'Attestation de domicile du mineur',
      detail:
        'Le parent justifie de son propre domicile et atteste sur l’honneur que le mineur y habite.',
      when: [isMinorHolder],
    },
    { ...inspectionReport, detail: 'La preuve que le véhicule l’a passé.' },
    mandate,
    paymentCard,
  ],
  steps: [
    {
      title: 'Déclarez d’abord le vol',
      detail:
        'Allez au commissariat ou à la gendarmerie. Après un vol à l’étranger, déclarez-le à la police locale, puis de nouveau à votre retour en France.',
      when: [isStolen],
    },
    onlineApplicationStep,
    professionalStep,
    {
      ...provisionalCertificateStep,
      detail:
        'Une fois imprimé, il vaut 1 mois, en France seulement. Si vous n’en recevez pas, gardez avec vous l’accusé d’enregistrement, avec la déclaration de perte ou de vol ou la carte abîmée.',
    },
    deliveryStep,
  ],
  notices: [
    {
      text: 'La demande est définitive : l’ancienne carte grise n’est plus valable, même si vous la retrouvez.',
    },
    {
      text: 'Avec des plaques du type 1234 AB 01, vous recevrez un nouveau numéro et devrez changer de plaques.',
    },
    {
      text: 'En leasing, la demande revient à l’organisme propriétaire, sauf s’il vous donne un mandat.',
    },
    {
      text: 'La personne qui agit pour vous certifie sur l’honneur que vous avez une assurance et le permis qui correspond au véhicule.',
      when: [isDelegated],
    },
    noCounterNotice,
  ],
  forms: [registrationForm, { ...lossDeclarationForm, unless: [isDamaged] }, mandateForm],
  onlineOptions: [
    {
      kind: 'teleprocedure',
      label: 'Demander un duplicata',
      url: 'https://immatriculation.ants.gouv.fr/demarches-en-ligne/refaire-votre-certificat-dimmatriculation',
      unless: [isFiledByProfessional],
    },
    professionalDirectoryLink,
    trackingLink,
  ],
  officeServices: ['digital_help'],
  omittedCases:
    'Domicile à l’hôtel, au camping ou sur un bateau, absence de domicile stable, véhicule d’une société ou d’une association.',
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F1726',
    updatedOn: '2026-06-19',
  },
};
