import type { Procedure } from '@parvis/contract/procedures/schema';
import { anefOption } from './links';
import { nationalityRulesNotice, translationNotice } from './notices';
import {
  ARRIVED_AS_CHILD,
  CHILD_WELFARE,
  COUNTER_GROUNDS,
  FIRST_CARD,
  PARENT,
  PERSONAL_TIES,
  PROTECTION_ORDER,
  RENEWAL,
  REUNIFICATION,
  SPOUSE,
} from './private-life-conditions';
import { privateLifeDocuments } from './private-life-documents';
import {
  acknowledgementQuestion,
  joinedRelativeQuestion,
  multiYearQuestion,
  permitHousingQuestion,
} from './questions';
import { collectionStep, onlineSubmissionStep, scanStep } from './steps';

export const privateLifePermit: Procedure = {
  id: 'residence-permit-private-family-life',
  category: 'foreigners',
  title: 'Titre de séjour vie privée et familiale',
  summary:
    'Demandez ou renouvelez la carte qui permet de vivre et de travailler en France grâce à vos attaches personnelles ou familiales.',
  icon: 'family-restroom',
  keywords: [
    'carte de séjour',
    'VPF',
    'conjoint de Français',
    'parent d’enfant français',
    'regroupement familial',
    'jeune majeur',
    'renouvellement',
    'ANEF',
    'family residence permit',
    'spouse',
  ],
  channel: 'online_or_counter',
  highlights: ['En ligne', 'Ou en préfecture'],
  timing:
    'En ligne, entre 4 et 2 mois avant la fin de votre titre ou de votre visa. En préfecture, 2 mois avant.',
  fees: [
    {
      amountEur: 0,
      detail: 'Gratuit avec une ordonnance de protection.',
      when: [PROTECTION_ORDER],
    },
    {
      amountEur: 150,
      detail: 'En timbre fiscal, pour un premier titre après un regroupement familial.',
      when: [{ ...REUNIFICATION, request: ['first'] }],
    },
    {
      amountEur: 100,
      detail: 'En timbre fiscal, si vous avez déjà un titre et venez du regroupement familial.',
      when: [{ ...REUNIFICATION, request: ['status_change', 'visa_end', 'renewal'] }],
    },
    {
      amountEur: 50,
      detail: 'En timbre fiscal, pour un premier titre après l’aide sociale à l’enfance.',
      when: [{ ...CHILD_WELFARE, request: ['first'] }],
    },
    {
      amountEur: 350,
      detail: 'En timbre fiscal, pour un premier titre.',
      when: [{ request: ['first'] }],
    },
    {
      amountEur: 250,
      detail: 'En timbre fiscal, si vous avez déjà un titre valide.',
      when: [{ request: ['status_change', 'visa_end', 'renewal'] }],
    },
    {
      amountEur: null,
      detail:
        'En général 350 € pour un premier titre et 250 € ensuite. Certains motifs sont moins chers ou gratuits.',
    },
  ],
  questions: [
    {
      id: 'request',
      label: 'Quel titre avez-vous aujourd’hui ?',
      options: [
        { id: 'first', label: 'Aucun titre de séjour', summary: 'Première demande' },
        {
          id: 'visa_end',
          label: 'Un visa « vie privée et familiale » validé en ligne (VLS-TS)',
          summary: 'Fin de visa',
        },
        {
          id: 'renewal',
          label: 'Une carte « vie privée et familiale »',
          summary: 'Renouvellement',
        },
        {
          id: 'status_change',
          label: 'Un autre titre valide : je change de statut',
          summary: 'Changement de statut',
        },
      ],
    },
    {
      id: 'ground',
      label: 'Quel est le motif de votre demande ?',
      options: [
        {
          id: 'spouse',
          label: 'Mon mariage avec un Français ou une Française',
          summary: 'Conjoint de Français',
        },
        {
          id: 'parent',
          label: 'Mon enfant mineur est français',
          summary: 'Parent d’enfant français',
        },
        {
          id: 'reunification',
          label: 'Une arrivée par regroupement familial',
          summary: 'Regroupement familial',
        },
        {
          id: 'personal_ties',
          label: 'D’autres liens forts en France (Pacs, famille…)',
          summary: 'Liens en France',
        },
        {
          id: 'arrived_as_child',
          label: 'Une arrivée en France avant mes 13 ans',
          summary: 'Arrivée avant 13 ans',
        },
        {
          id: 'born_in_france',
          label: 'Ma naissance et ma scolarité en France',
          summary: 'Naissance en France',
        },
        {
          id: 'child_welfare',
          label: 'Un placement à l’aide sociale à l’enfance, au plus tard à 16 ans',
          summary: 'Aide sociale à l’enfance',
        },
        {
          id: 'protection_order',
          label: 'Une ordonnance de protection (violences conjugales, mariage forcé)',
          summary: 'Ordonnance de protection',
        },
        {
          id: 'exceptional',
          label: 'Un motif humanitaire ou exceptionnel',
          summary: 'Motif exceptionnel',
        },
      ],
    },
    {
      id: 'cohabitation',
      label: 'Vivez-vous toujours ensemble ?',
      help: 'La vie commune est exigée, sauf décès ou violences conjugales.',
      when: [SPOUSE],
      options: [
        { id: 'ongoing', label: 'Oui', summary: 'Vie commune' },
        {
          id: 'ended',
          label: 'Non, à cause d’un décès ou de violences',
          summary: 'Vie commune rompue',
        },
      ],
    },
    { ...acknowledgementQuestion, when: [PARENT] },
    { ...joinedRelativeQuestion, when: [{ ...REUNIFICATION, ...RENEWAL }] },
    {
      ...multiYearQuestion,
      when: [
        {
          ...RENEWAL,
          ground: ['spouse', 'parent', 'reunification', 'personal_ties', 'exceptional'],
        },
      ],
    },
    permitHousingQuestion,
  ],
  requiredDocs: privateLifeDocuments,
  steps: [
    { ...scanStep, unless: COUNTER_GROUNDS },
    { ...onlineSubmissionStep, unless: COUNTER_GROUNDS },
    {
      title: 'Prenez rendez-vous',
      detail:
        'Votre motif se dépose en préfecture, 2 mois avant la fin de votre titre. Son site indique comment réserver.',
      when: COUNTER_GROUNDS,
    },
    {
      title: 'Déposez votre dossier en personne',
      detail: 'S’il est complet, vous repartez avec un récépissé.',
      when: COUNTER_GROUNDS,
    },
    {
      title: 'Attendez la décision',
      detail:
        'Un silence de 90 jours après un dossier complet vaut refus. La préfecture peut porter ce délai à 120 jours.',
    },
    collectionStep,
  ],
  notices: [
    {
      text: 'Vous pouvez demander cette carte même en situation irrégulière. Si vous n’avez aucune preuve d’entrée régulière, interrogez la préfecture.',
      when: [{ ...PARENT, request: ['first'] }],
    },
    {
      text: 'Si votre conjoint étranger vit en France avec un titre de séjour depuis 18 mois ou plus, c’est le regroupement familial qui s’applique. Si votre conjoint ou votre parent a une carte « talent », demandez la carte « talent famille ».',
      when: [{ ...PERSONAL_TIES, ...FIRST_CARD }],
    },
    {
      text: 'Il faut vivre en France depuis cet âge avec votre père ou votre mère. Pour les Tunisiens, la limite est de 10 ans.',
      when: [ARRIVED_AS_CHILD],
    },
    {
      text: 'Si vous êtes entré avec un visa de court séjour, il faut un mariage célébré en France et 6 mois de vie commune en France.',
      when: [{ ...SPOUSE, request: ['first'] }],
    },
    {
      text: 'Cette liste vaut pour un jeune arrivé mineur par regroupement familial : il demande sa carte à 18 ans, ou dès 16 ans pour travailler.',
      when: [{ ...REUNIFICATION, ...FIRST_CARD }],
    },
    {
      text: 'Dans certains cas, un visa de régularisation de 300 € s’ajoute au prix de la carte.',
      when: [{ ...RENEWAL, ground: ['arrived_as_child', 'born_in_france', 'child_welfare'] }],
    },
    {
      text: 'Une carte d’un an se renouvelle au plus 3 fois de suite pour le même motif.',
      when: [{ ...RENEWAL, ground: ['spouse', 'personal_ties', 'exceptional'] }],
    },
    translationNotice,
    nationalityRulesNotice,
  ],
  forms: [],
  onlineOptions: [{ ...anefOption, unless: COUNTER_GROUNDS }],
  officeServices: ['residence_permits', 'immigration', 'digital_help'],
  omittedCases:
    'Maladie grave, rente d’accident du travail, famille d’un résident de longue durée-UE, enfant d’apatride ou de protégé subsidiaire, traite des êtres humains, proxénétisme, hébergement indigne, activité solidaire.',
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F2209',
    updatedOn: '2026-11-06',
  },
};
