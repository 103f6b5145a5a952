import type { Condition, Procedure, Question } from '@parvis/contract/procedures/schema';
import { createYesNoQuestion, housingQuestion, isHosted } from '../shared';
import { trackingLink } from '../shared-links';
import {
  addressProof,
  defenceDayCertificate,
  hostDocuments,
  identityDocuments,
  medicalOpinion,
  photoSignature,
  residencePermit,
  residenceProof,
} from './documents';
import { medicalOpinionForm } from './forms';
import { examRegistrationLink } from './links';
import { isEuropean, isNonEuropean, nationalityQuestion } from './questions';

const ageQuestion: Question = {
  id: 'age',
  label: 'Quel âge avez-vous ?',
  options: [
    { id: 'under_17', label: '15 ou 16 ans', summary: '15 ou 16 ans' },
    { id: 'exactly_17', label: '17 ans', summary: '17 ans' },
    { id: 'from_18_to_20', label: 'De 18 à 20 ans', summary: '18 à 20 ans' },
    { id: 'from_21_to_24', label: 'De 21 à 24 ans', summary: '21 à 24 ans' },
    { id: 'over_24', label: '25 ans ou plus', summary: '25 ans ou plus' },
  ],
};

const candidateHousingQuestion: Question = {
  ...housingQuestion,
  options: [
    { id: 'dependent', label: 'Chez mes parents, à leur charge', summary: 'Chez mes parents' },
    ...housingQuestion.options,
  ],
};

const medicalCheckQuestion = createYesNoQuestion(
  {
    id: 'medicalCheck',
    label: 'Votre santé impose-t-elle un contrôle médical ?',
    help: 'C’est le cas avec une maladie ou une incapacité qui affecte la conduite, une pension d’invalidité ou un véhicule à aménager.',
  },
  { yes: 'Avec contrôle médical', no: 'Sans contrôle médical' },
);

const trainingQuestion: Question = {
  id: 'training',
  label: 'Qui fait l’inscription ?',
  options: [
    { id: 'school', label: 'Mon auto-école', summary: 'Par l’auto-école' },
    { id: 'self', label: 'Moi-même', summary: 'Par moi-même' },
  ],
};

const isDependent: Condition = { housing: ['dependent'] };
const needsMedicalCheck: Condition = { medicalCheck: ['yes'] };
const isFiledBySchool: Condition = { training: ['school'] };

export const examRegistration: Procedure = {
  id: 'driving-licence-exam-registration',
  category: 'licence',
  title: 'S’inscrire au permis B',
  summary: 'Obtenez votre numéro de candidat (NEPH) pour passer le code, puis la conduite.',
  icon: 'school',
  keywords: [
    'passer le permis de conduire',
    'permis voiture',
    'inscription',
    'examen',
    'code de la route',
    'NEPH',
    'auto-école',
    'candidat libre',
    'conduite accompagnée',
    'driving licence',
    'driving test',
  ],
  channel: 'online',
  highlights: ['En ligne'],
  timing:
    'Inscription dès 16 ans, ou 15 ans en apprentissage anticipé. Le permis s’obtient à partir de 17 ans.',
  fees: [
    {
      amountEur: null,
      detail: 'Chaque passage du code coûte 30 €. Le prix de la formation dépend de l’auto-école.',
    },
  ],
  questions: [
    ageQuestion,
    nationalityQuestion,
    candidateHousingQuestion,
    medicalCheckQuestion,
    trainingQuestion,
  ],
  requiredDocs: [
    ...identityDocuments,
    {
      ...photoSignature,
      detail:
        'Ou e-photo, faite chez un photographe ou en cabine habilités. Si vous vous inscrivez vous-même, une photo d’identité convient aussi.',
    },
    { ...addressProof, unless: [isHosted, isDependent] },
    ...hostDocuments,
    {
      id: 'parent-identity',
      label: 'Pièce d’identité d’un parent',
      detail: 'Pour un mineur, celle de son représentant légal.',
      when: [isDependent],
    },
    {
      id: 'parent-address-proof',
      label: 'Justificatif de domicile du même parent',
      detail: addressProof.detail,
      when: [isDependent],
    },
    {
      id: 'guardian-identity',
      label: 'Pièce d’identité du représentant légal',
      when: [{ age: ['under_17', 'exactly_17'] }],
      unless: [isDependent],
    },
    {
      id: 'road-safety-certificate',
      label: 'ASSR 2 ou ASR',
      detail:
        'L’attestation de sécurité routière, demandée avant 21 ans. Si elle est perdue, faites une déclaration sur l’honneur.',
      unless: [{ age: ['from_21_to_24', 'over_24'] }],
    },
    {
      ...defenceDayCertificate,
      unless: [{ age: ['under_17', 'over_24'] }, isEuropean, isNonEuropean],
    },
    {
      ...residenceProof,
      detail: 'Montrant au moins 6 mois de présence : fiche de paie, quittance de loyer…',
      when: [isEuropean],
    },
    {
      ...residencePermit,
      detail:
        'En cours de validité. Si vous en êtes dispensé, une preuve de 6 mois de présence en France.',
      when: [isNonEuropean],
    },
    { ...medicalOpinion, when: [needsMedicalCheck] },
  ],
  steps: [
    {
      title: 'Passez le contrôle médical',
      detail:
        'Avant de vous inscrire, consultez un médecin agréé par le préfet, autre que votre médecin traitant.',
      when: [needsMedicalCheck],
    },
    {
      title: 'Inscrivez-vous en ligne',
      detail:
        'Déposez une photo ou un scan de vos pièces sur le site de France Titres (ANTS). Votre numéro NEPH figure sur l’attestation d’inscription.',
      unless: [isFiledBySchool],
    },
    {
      title: 'Confiez vos pièces à l’auto-école',
      detail:
        'Elle vous inscrit. Activez votre compte ANTS avec l’e-mail reçu. Votre numéro NEPH figure sur l’attestation d’inscription.',
      when: [isFiledBySchool],
    },
    {
      title: 'Passez le code',
      detail:
        'Présentez votre convocation et une pièce d’identité au centre agréé. Il faut 35 bonnes réponses sur 40, et le résultat vaut 5 ans.',
    },
    {
      title: 'Passez la conduite',
      detail:
        'La place se réserve sur RdvPermis, par l’auto-école ou par vous en candidat libre. L’épreuve dure 32 minutes : il faut 20 points, sans faute éliminatoire.',
    },
    {
      title: 'Téléchargez votre résultat',
      detail:
        'Il est en ligne dès le lendemain. Avec une pièce d’identité, le certificat de réussite permet de conduire en France pendant 4 mois à compter de l’examen.',
    },
    {
      title: 'Demandez votre permis',
      detail:
        'Si l’auto-école ne s’en charge pas, faites la demande sur le site de France Titres, avec une photo-signature et vos justificatifs d’identité, de domicile et, le cas échéant, de séjour, de JDC et d’aptitude médicale. Le permis arrive environ 15 jours après sa validation.',
    },
  ],
  notices: [
    {
      text: 'En candidat libre, venez à l’épreuve de conduite avec une voiture à double commande et un proche titulaire du permis B, qui ne soit pas un professionnel de l’éducation routière. Votre lien se déclare par une attestation sur l’honneur.',
      when: [{ training: ['self'] }],
    },
    {
      text: 'Vous devez vivre en France, ou y avoir vos attaches si vous êtes européen, depuis au moins 6 mois.',
      when: [isEuropean, isNonEuropean],
    },
  ],
  forms: [{ ...medicalOpinionForm, when: [needsMedicalCheck] }],
  onlineOptions: [
    { ...examRegistrationLink, unless: [isFiledBySchool] },
    {
      kind: 'teleprocedure',
      label: 'Trouver une auto-école labellisée',
      url: 'https://autoecoles.securite-routiere.gouv.fr/#/',
    },
    {
      kind: 'appointment_web',
      label: 'Réserver l’épreuve de conduite',
      url: 'https://www.securite-routiere.gouv.fr/passer-son-permis-de-conduire/inscription-et-formation/reserver-en-ligne-sa-place-pour-le',
      when: [{ training: ['self'] }],
    },
    {
      kind: 'teleprocedure',
      label: 'Voir le résultat de l’examen',
      url: 'https://www.securite-routiere.gouv.fr/resultats-du-permis-de-conduire#3',
    },
    {
      kind: 'teleprocedure',
      label: 'Demander le permis après l’examen',
      url: 'https://permisdeconduire.ants.gouv.fr/demarches-en-ligne/reussite-a-l-examen-du-permis-de-conduire',
    },
    trackingLink,
  ],
  officeServices: ['digital_help'],
  omittedCases:
    'Majeur sous tutelle, ajout de la catégorie B à un autre permis, dispense ou aménagement du code, numéro NEPH perdu ou trop ancien. Domicile à l’hôtel, au camping ou sur un bateau, absence de domicile stable.',
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F2828',
    updatedOn: '2025-05-26',
  },
};
