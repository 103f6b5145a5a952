import type {
  Condition,
  Notice,
  Procedure,
  Question,
  RequiredDocument,
  Step,
} from '@parvis/contract/procedures/schema';
import { onlineComplaintLink } from '../shared-links';
import { createAddressDocuments, digitalPhoto, passport, taxStamp } from './documents';
import { duplicateFeeQuestions, duplicateFees, FREE_DUPLICATE } from './duplicate-fees';
import { anefOption } from './links';
import { permitHousingQuestion } from './questions';
import { collectionStep } from './steps';

const OMITTED_CASES = 'Carte délivrée à un Européen ou à sa famille.';

const ABROAD: Condition = { location: ['abroad'] };

const duplicateQuestions: Question[] = [
  {
    id: 'location',
    label: 'Où est-ce arrivé ?',
    options: [
      { id: 'france', label: 'En France', summary: 'En France' },
      { id: 'abroad', label: 'À l’étranger', summary: 'À l’étranger' },
    ],
  },
  ...duplicateFeeQuestions,
  permitHousingQuestion,
];

const duplicateDocuments: RequiredDocument[] = [
  {
    id: 'permit-copy',
    label: 'Copie de votre titre de séjour',
    detail: 'Si vous en avez gardé une.',
    vaultTypes: ['residence_permit'],
  },
  passport,
  digitalPhoto,
  ...createAddressDocuments(3),
  { ...taxStamp, unless: FREE_DUPLICATE },
];

const duplicateSteps: Step[] = [
  {
    title: 'Faites une déclaration sur place',
    detail: 'D’abord à la police locale, puis à l’ambassade ou au consulat de France.',
    when: [ABROAD],
  },
  {
    title: 'Demandez un visa de retour',
    detail:
      'Il vous permet de rentrer en France. Le consulat interroge votre préfecture avant de l’accorder.',
    when: [ABROAD],
  },
  {
    title: 'Demandez le duplicata en ligne',
    detail:
      'Une fois en France, sur l’ANEF, le site des étrangers en France. Le duplicata garde les dates de validité de votre carte.',
  },
  collectionStep,
];

const cancellationNotice: Notice = {
  text: 'La demande annule votre ancienne carte pour de bon. Même si vous la retrouvez, vous devrez retirer la nouvelle.',
};

export const lostPermit: Procedure = {
  id: 'residence-permit-duplicate-lost',
  category: 'foreigners',
  title: 'Titre de séjour perdu',
  summary: 'Demandez un duplicata de votre carte, perdue en France ou à l’étranger.',
  icon: 'search-off',
  keywords: [
    'carte de séjour perdue',
    'perte',
    'duplicata',
    'carte de résident',
    'visa de retour',
    'ANEF',
    'lost residence permit',
  ],
  channel: 'online',
  highlights: ['En ligne'],
  fees: duplicateFees,
  questions: duplicateQuestions,
  requiredDocs: [
    {
      id: 'loss-statement',
      label: 'Déclaration de perte',
      detail: 'Sur l’honneur.',
      unless: [ABROAD],
    },
    {
      id: 'foreign-loss-statement',
      label: 'Déclarations de perte à l’étranger',
      detail: 'Faites sur l’honneur aux autorités locales et à l’ambassade de France.',
      when: [ABROAD],
    },
    ...duplicateDocuments,
  ],
  steps: duplicateSteps,
  notices: [cancellationNotice],
  forms: [],
  onlineOptions: [anefOption],
  officeServices: ['digital_help'],
  omittedCases: OMITTED_CASES,
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F21032',
    updatedOn: '2026-07-01',
  },
};

export const stolenPermit: Procedure = {
  id: 'residence-permit-duplicate-stolen',
  category: 'foreigners',
  title: 'Titre de séjour volé',
  summary: 'Déclarez le vol, puis demandez un duplicata de votre carte.',
  icon: 'local-police',
  keywords: [
    'carte de séjour volée',
    'vol',
    'plainte',
    'duplicata',
    'carte de résident',
    'visa de retour',
    'ANEF',
    'stolen residence permit',
  ],
  channel: 'online',
  highlights: ['En ligne', 'Plainte d’abord'],
  fees: duplicateFees,
  questions: duplicateQuestions,
  requiredDocs: [
    {
      id: 'complaint-receipt',
      label: 'Récépissé de plainte',
      detail: 'Remis par la police ou la gendarmerie pour le vol de votre carte.',
      unless: [ABROAD],
    },
    {
      id: 'foreign-theft-report',
      label: 'Déclarations de vol à l’étranger',
      detail: 'Les documents remis par la police locale et par le consulat de France.',
      when: [ABROAD],
    },
    ...duplicateDocuments,
  ],
  steps: [
    {
      title: 'Déclarez le vol',
      detail: 'Au commissariat ou à la gendarmerie. Gardez le récépissé.',
      unless: [ABROAD],
    },
    ...duplicateSteps,
  ],
  notices: [cancellationNotice],
  forms: [],
  onlineOptions: [anefOption, { ...onlineComplaintLink, unless: [ABROAD] }],
  officeServices: ['police', 'digital_help'],
  omittedCases: OMITTED_CASES,
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F22312',
    updatedOn: '2026-07-01',
  },
};
