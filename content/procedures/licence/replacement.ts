import type { Procedure, RequiredDocument, Step } from '@parvis/contract/procedures/schema';
import { housingQuestion } from '../shared';
import { trackingLink } from '../shared-links';
import {
  addressProof,
  createTaxStamp,
  hostDocuments,
  identityDocuments,
  medicalOpinion,
  photoSignature,
  residenceDocuments,
  stayAbroadDocuments,
} from './documents';
import { medicalOpinionForm } from './forms';
import { POINTS_SERVICE_URL } from './links';
import {
  hasHeavyCategory,
  heavyCategoryQuestion,
  isAbroad,
  locationQuestion,
  nationalityQuestion,
} from './questions';
import { deliveryStep, onlineApplicationStep } from './steps';

const REPLACEMENT_FEE_EUR = 25;

const replacementDocuments: RequiredDocument[] = [
  {
    id: 'foreign-declaration',
    label: 'Récépissé de la déclaration sur place',
    detail: 'Établi par les autorités locales, puis visé par le consulat ou l’ambassade de France.',
    when: [isAbroad],
  },
  {
    id: 'foreign-declaration-translation',
    label: 'Traduction du récépissé',
    detail: 'En français, par un traducteur agréé.',
    when: [isAbroad],
  },
  photoSignature,
  ...identityDocuments,
  addressProof,
  ...hostDocuments,
  ...residenceDocuments,
  ...stayAbroadDocuments,
  {
    ...medicalOpinion,
    detail:
      'Cerfa 14880. Sans lui, le nouveau permis garde la date de fin de validité de l’ancien.',
    when: [hasHeavyCategory],
  },
  createTaxStamp(REPLACEMENT_FEE_EUR),
];

const foreignDeclarationStep: Step = {
  title: 'Faites une déclaration sur place',
  detail:
    'Adressez-vous aux autorités locales, puis faites viser le récépissé au consulat ou à l’ambassade. La France le reconnaît 2 mois : vérifiez qu’il permet aussi de conduire dans le pays.',
  when: [isAbroad],
};

const drivingRightsStep: Step = {
  title: 'Téléchargez votre attestation',
  detail:
    'Facultative, l’attestation de droit à conduire s’obtient sur Mes points permis. Elle vaut 4 mois, en France seulement, sur papier ou sur téléphone.',
};

const replacementBase = {
  category: 'licence',
  channel: 'online',
  timing: 'Comptez environ 15 jours après la validation de votre demande.',
  fees: [{ amountEur: REPLACEMENT_FEE_EUR, detail: 'En timbre fiscal électronique.' }],
  questions: [locationQuestion, nationalityQuestion, housingQuestion, heavyCategoryQuestion],
  notices: [
    {
      text: 'Cette démarche concerne un permis français. Pour un permis d’un autre pays européen, demandez un échange.',
    },
  ],
  forms: [{ ...medicalOpinionForm, when: [hasHeavyCategory] }],
  onlineOptions: [
    {
      kind: 'teleprocedure',
      label: 'Demander un nouveau permis',
      url: 'https://permisdeconduire.ants.gouv.fr/demarches-en-ligne/perte-ou-vol-de-permis',
    },
    {
      kind: 'teleprocedure',
      label: 'Obtenir l’attestation de droit à conduire',
      url: POINTS_SERVICE_URL,
    },
    trackingLink,
  ],
  omittedCases:
    'Résidence ou adresse postale uniquement à l’étranger. Domicile à l’hôtel, au camping ou sur un bateau, absence de domicile stable.',
} satisfies Partial<Procedure>;

export const lostLicence: Procedure = {
  ...replacementBase,
  id: 'driving-licence-lost',
  title: 'Permis de conduire perdu',
  summary: 'Déclarez la perte et demandez un nouveau permis en une seule démarche.',
  icon: 'search-off',
  keywords: [
    'j’ai perdu mon permis',
    'perte',
    'permis égaré',
    'duplicata',
    'refaire mon permis',
    'voiture',
    'moto',
    'lost driving licence',
    'driver license',
  ],
  highlights: ['En ligne'],
  requiredDocs: replacementDocuments,
  steps: [
    foreignDeclarationStep,
    drivingRightsStep,
    onlineApplicationStep,
    {
      title: 'Conduisez en attendant',
      detail:
        'La demande sert de déclaration de perte. Une fois celle-ci étudiée, votre espace France Titres propose une attestation de perte valable 2 mois, utile si vous n’avez pas l’attestation de droit à conduire.',
      unless: [isAbroad],
    },
    deliveryStep,
  ],
  officeServices: ['digital_help'],
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F1727',
    updatedOn: '2026-07-09',
  },
};

export const stolenLicence: Procedure = {
  ...replacementBase,
  id: 'driving-licence-stolen',
  title: 'Permis de conduire volé',
  summary:
    'Déclarez le vol à la police ou à la gendarmerie, puis demandez un nouveau permis en ligne.',
  icon: 'local-police',
  keywords: [
    'on m’a volé mon permis',
    'vol',
    'plainte',
    'duplicata',
    'refaire mon permis',
    'voiture',
    'moto',
    'stolen driving licence',
    'driver license',
  ],
  highlights: ['En ligne', 'Après déclaration'],
  requiredDocs: [
    {
      id: 'theft-receipt',
      label: 'Récépissé de déclaration de vol',
      detail: 'Remis par la police ou la gendarmerie.',
      unless: [isAbroad],
    },
    ...replacementDocuments,
  ],
  steps: [
    {
      title: 'Déclarez le vol',
      detail:
        'Allez au commissariat ou à la gendarmerie. Avec le récépissé, vous pouvez conduire 2 mois, en France seulement.',
      unless: [isAbroad],
    },
    foreignDeclarationStep,
    drivingRightsStep,
    onlineApplicationStep,
    deliveryStep,
  ],
  officeServices: ['police', 'digital_help'],
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F1450',
    updatedOn: '2026-07-09',
  },
};
