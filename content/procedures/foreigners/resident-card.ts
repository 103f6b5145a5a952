import type { Procedure } from '@parvis/contract/procedures/schema';
import { createYesNoQuestion } from '../shared';
import { anefOption } from './links';
import {
  lateRequestNotice,
  nationalityRulesNotice,
  pendingChangeNotice,
  translationNotice,
} from './notices';
import {
  acknowledgementQuestion,
  joinedRelativeQuestion,
  permitHousingQuestion,
} from './questions';
import {
  ASCENDANT,
  CHILD,
  INTEGRATION_GROUNDS,
  PARENT,
  REFUGEE,
  REFUGEE_FAMILY,
  residentCardDocuments,
  REUNIFICATION,
  SPOUSE,
  SUBSIDIARY_PROTECTION,
} from './resident-card-documents';
import { civicExamStep, collectionStep, onlineSubmissionStep, scanStep } from './steps';

const PROTECTION_GROUNDS = [REFUGEE, REFUGEE_FAMILY, SUBSIDIARY_PROTECTION];

export const residentCard: Procedure = {
  id: 'resident-card',
  category: 'foreigners',
  title: 'Carte de résident de 10 ans',
  summary:
    'Demandez votre première carte de résident, pour un motif familial ou une protection internationale. Elle permet de travailler.',
  icon: 'badge',
  keywords: [
    'carte de 10 ans',
    'carte de séjour',
    'titre de séjour',
    'réfugié',
    'conjoint de Français',
    'ANEF',
    'resident card',
    'ten-year residence permit',
    'refugee',
  ],
  channel: 'online',
  highlights: ['En ligne', 'Valable 10 ans'],
  timing: 'Entre 4 et 2 mois avant la fin de votre titre ou de votre visa.',
  fees: [
    {
      amountEur: 0,
      detail: 'Gratuit pour les réfugiés et les protégés subsidiaires.',
      when: [REFUGEE, SUBSIDIARY_PROTECTION],
    },
    {
      amountEur: 50,
      detail: 'En timbre fiscal, pour la famille d’un réfugié.',
      when: [REFUGEE_FAMILY],
    },
    {
      amountEur: 350,
      detail:
        'En timbre fiscal, pour une première carte. Gratuit pour un réfugié ou un protégé subsidiaire, 50 € pour la famille d’un réfugié.',
    },
  ],
  questions: [
    {
      id: 'ground',
      label: 'Quel est le motif de votre demande ?',
      options: [
        {
          id: 'spouse',
          label: 'Mon mariage avec un Français ou une Française',
          summary: 'Conjoint de Français',
        },
        { id: 'parent', label: 'J’élève un enfant français', summary: 'Parent d’enfant français' },
        {
          id: 'reunification',
          label: 'Une arrivée par regroupement familial',
          summary: 'Regroupement familial',
        },
        { id: 'child', label: 'Un de mes parents est français', summary: 'Enfant de Français' },
        {
          id: 'ascendant',
          label: 'Je suis à la charge de mon enfant français ou de son conjoint français',
          summary: 'Ascendant à charge',
        },
        { id: 'refugee', label: 'J’ai le statut de réfugié', summary: 'Réfugié' },
        {
          id: 'refugee_family',
          label: 'Je suis de la famille d’un réfugié',
          summary: 'Famille de réfugié',
        },
        {
          id: 'subsidiary_protection',
          label: 'J’ai la protection subsidiaire',
          summary: 'Protection subsidiaire',
        },
      ],
    },
    { ...acknowledgementQuestion, when: [PARENT] },
    { ...joinedRelativeQuestion, when: [REUNIFICATION] },
    createYesNoQuestion(
      {
        id: 'over65',
        label: 'Avez-vous plus de 65 ans ?',
        help: 'Le niveau de français et l’examen civique ne sont alors pas exigés.',
        when: INTEGRATION_GROUNDS,
      },
      { yes: 'Plus de 65 ans', no: '65 ans ou moins' },
    ),
    createYesNoQuestion(
      { id: 'over21', label: 'Avez-vous plus de 21 ans ?', when: [CHILD] },
      { yes: 'Plus de 21 ans', no: '21 ans ou moins' },
    ),
    permitHousingQuestion,
  ],
  requiredDocs: residentCardDocuments,
  steps: [
    { ...civicExamStep, when: INTEGRATION_GROUNDS, unless: [{ over65: ['yes'] }] },
    scanStep,
    onlineSubmissionStep,
    collectionStep,
  ],
  notices: [
    pendingChangeNotice,
    {
      text: 'Il faut 3 ans de mariage (1 an si vous êtes tunisien) et une vie commune.',
      when: [SPOUSE],
    },
    {
      text: 'Votre enfant doit vivre en France, et vous devez avoir depuis 3 ans une carte « vie privée et familiale » obtenue comme parent.',
      when: [PARENT],
    },
    {
      text: 'Il faut 3 ans de séjour régulier sans interruption, et être le conjoint ou l’enfant de moins de 19 ans d’une personne qui a une carte de résident.',
      when: [REUNIFICATION],
    },
    {
      text: 'Il faut avoir de 18 à 21 ans (dès 16 ans pour travailler), ou être à la charge de vos parents.',
      when: [CHILD],
    },
    {
      text: 'Il faut être entré avec un visa de long séjour. Les Algériens et les Tunisiens prouvent à la place un séjour régulier, et n’ont pas de certificat médical à fournir.',
      when: [ASCENDANT],
    },
    {
      text: 'Une déclaration de domiciliation peut remplacer le justificatif de domicile.',
      when: [REFUGEE, REFUGEE_FAMILY],
    },
    { text: 'Il faut avoir une carte pluriannuelle depuis 4 ans.', when: [SUBSIDIARY_PROTECTION] },
    {
      text: 'Une entrée sans visa de long séjour coûte 300 € de plus, dont 100 € dus au dépôt et non remboursés en cas de refus.',
      unless: PROTECTION_GROUNDS,
    },
    { ...lateRequestNotice, unless: PROTECTION_GROUNDS },
    translationNotice,
    nationalityRulesNotice,
  ],
  forms: [],
  onlineOptions: [anefOption],
  officeServices: ['digital_help'],
  omittedCases:
    'Renouvellement, carte de longue durée-UE, apatride et sa famille, famille d’un protégé subsidiaire, rente d’accident du travail, victime de violences ou de traite, ancien combattant, légionnaire, jeune né en France, retraité.',
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F2208',
    updatedOn: '2026-07-01',
  },
};
