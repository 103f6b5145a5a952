import type { Condition, Procedure } from '@parvis/contract/procedures/schema';
import { currentPermit, digitalPhoto, taxStamp } from './documents';
import {
  childResidenceProof,
  FRENCH_NATIONALITY_DETAIL,
  protectionDecision,
} from './family-documents';
import { ANEF_URL } from './links';
import { scanStep } from './steps';

const FEE_EXEMPT: Condition = { applicant: ['european', 'withdrawal_agreement'] };

export const minorTravelDocument: Procedure = {
  id: 'foreign-minor-travel-document',
  category: 'foreigners',
  title: 'Document de circulation d’un mineur',
  summary:
    'Le DCEM permet à un enfant étranger qui vit en France d’y revenir après un voyage. Il se présente avec son passeport.',
  icon: 'child-care',
  audience: 'minor',
  keywords: [
    'DCEM',
    'enfant étranger',
    'mineur étranger',
    'voyage',
    'retour en France',
    'ANEF',
    'travel document for a foreign minor',
    'child',
  ],
  channel: 'online',
  highlights: ['En ligne', 'Jusqu’à 5 ans'],
  timing: 'Le délai varie selon la préfecture.',
  fees: [
    {
      amountEur: 0,
      detail: 'Gratuit pour l’enfant d’un Européen ou d’un bénéficiaire de l’accord de retrait.',
      when: [FEE_EXEMPT],
    },
    {
      amountEur: null,
      detail:
        '50 €, sauf si la gratuité prévue pour l’enfant d’un Européen vous est accordée. Demandez-le à la préfecture avant d’acheter le timbre.',
      when: [{ applicant: ['french'] }],
    },
    {
      amountEur: 50,
      detail: 'En timbre fiscal, au retrait du document. Gratuit si un parent est européen.',
    },
  ],
  questions: [
    {
      id: 'applicant',
      label: 'Quelle est votre situation, comme parent ?',
      options: [
        {
          id: 'non_european',
          label: 'Je ne suis pas européen',
          summary: 'Parent non européen',
        },
        {
          id: 'european',
          label: 'Je suis européen, mais pas français',
          summary: 'Parent européen',
        },
        { id: 'french', label: 'Je suis français', summary: 'Parent français' },
        {
          id: 'withdrawal_agreement',
          label: 'Je bénéficie de l’accord de retrait (Brexit)',
          summary: 'Accord de retrait',
        },
      ],
    },
    {
      id: 'authority',
      label: 'Qui exerce l’autorité parentale ?',
      options: [
        { id: 'married', label: 'Des parents mariés', summary: 'Parents mariés' },
        { id: 'unmarried', label: 'Des parents non mariés', summary: 'Parents non mariés' },
        { id: 'divorced', label: 'Des parents divorcés', summary: 'Parents divorcés' },
        { id: 'third_party', label: 'Une autre personne', summary: 'Autorité d’un tiers' },
      ],
    },
    {
      id: 'childStatus',
      label: 'L’enfant est-il dans l’un de ces cas ?',
      options: [
        { id: 'none', label: 'Aucun de ces cas', summary: 'Cas général' },
        {
          id: 'protected',
          label: 'Réfugié ou sous protection subsidiaire',
          summary: 'Enfant protégé',
        },
        {
          id: 'french_parent',
          label: 'Entré avec un visa d’enfant de Français ou d’adoption',
          summary: 'Enfant de Français',
        },
        {
          id: 'visitor',
          label: 'Entré avant 13 ans avec un visa long séjour « visiteur »',
          summary: 'Visa visiteur',
        },
        {
          id: 'child_welfare',
          label: 'Confié à l’aide sociale à l’enfance avant 16 ans',
          summary: 'Aide sociale à l’enfance',
        },
      ],
    },
  ],
  requiredDocs: [
    {
      ...currentPermit,
      label: 'Votre carte de séjour',
      detail: 'En cours de validité.',
      unless: [{ applicant: ['european', 'french'] }],
    },
    {
      id: 'applicant-passport',
      label: 'Votre passeport',
      detail: 'À défaut, une carte d’identité nationale ou consulaire.',
      vaultTypes: ['passport', 'id_card'],
    },
    {
      id: 'child-passport',
      label: 'Passeport de l’enfant',
      detail: 'À défaut, une carte d’identité nationale ou consulaire.',
    },
    {
      id: 'filiation-proof',
      label: 'Livret de famille',
      detail: 'Ou un extrait de l’acte de naissance de l’enfant, avec sa filiation.',
    },
    {
      id: 'authority-proof',
      label: 'Preuve de l’autorité parentale',
      detail: 'Selon votre cas : acte de mariage, acte de naissance ou décision de justice.',
      unless: [{ authority: ['married', 'unmarried', 'divorced', 'third_party'] }],
    },
    {
      id: 'marriage-extract',
      label: 'Extrait d’acte de mariage',
      when: [{ authority: ['married'] }],
    },
    {
      id: 'acknowledgement-proof',
      label: 'Preuve de l’autorité parentale',
      detail:
        'Acte de naissance montrant que l’enfant a été reconnu avant 1 an. Sinon, déclaration conjointe faite au greffe du tribunal, ou décision de justice.',
      when: [{ authority: ['unmarried'] }],
    },
    { id: 'divorce-judgment', label: 'Jugement de divorce', when: [{ authority: ['divorced'] }] },
    {
      id: 'authority-delegation',
      label: 'Délégation de l’autorité parentale',
      detail: 'Copie de la décision du juge ou du conseil de famille.',
      when: [{ authority: ['third_party'] }],
    },
    {
      ...childResidenceProof,
      detail:
        'Certificat de scolarité ou de crèche. Pour un tout-petit, un autre document convient.',
    },
    { ...digitalPhoto, label: 'Code e-photo de l’enfant' },
    { ...protectionDecision, when: [{ childStatus: ['protected'] }] },
    {
      id: 'family-visa',
      label: 'Visa de l’enfant',
      detail: 'De plus de 3 mois, mention « famille de Français » ou « adoption internationale ».',
      when: [{ childStatus: ['french_parent'] }],
    },
    {
      id: 'parent-nationality-proof',
      label: 'Preuve que le parent est français',
      detail: FRENCH_NATIONALITY_DETAIL,
      when: [{ childStatus: ['french_parent'] }],
    },
    {
      id: 'visitor-visa',
      label: 'Visa « visiteur » de l’enfant',
      detail: 'Copie du visa de plus de 3 mois et du cachet d’entrée avant ses 13 ans.',
      when: [{ childStatus: ['visitor'] }],
    },
    {
      id: 'school-certificates',
      label: 'Certificats de scolarité depuis ses 13 ans',
      when: [{ childStatus: ['visitor'] }],
    },
    {
      id: 'placement-decision',
      label: 'Décision de placement',
      detail: 'Rendue par le juge avant les 16 ans de l’enfant.',
      when: [{ childStatus: ['child_welfare'] }],
    },
    {
      ...taxStamp,
      detail: 'À acheter en ligne ou au bureau de tabac, et à présenter au retrait du document.',
      unless: [FEE_EXEMPT],
    },
  ],
  steps: [
    scanStep,
    {
      title: 'Déposez la demande en ligne',
      detail:
        'Un parent, ou la personne qui a l’autorité parentale, la fait sur l’ANEF et la suit depuis son compte.',
    },
    {
      title: 'Retirez le document avec l’enfant',
      detail:
        'La préfecture vous convoque ou vous invite à prendre rendez-vous. La personne qui a fait la demande vient avec l’enfant.',
    },
  ],
  notices: [
    {
      text: 'La confirmation de dépôt ne permet pas à l’enfant de revenir en France : sans DCEM, il lui faut un visa.',
    },
    { text: 'Faites traduire par un traducteur agréé tout acte d’état civil en langue étrangère.' },
  ],
  forms: [],
  onlineOptions: [
    {
      kind: 'teleprocedure',
      label: 'Demander ou renouveler un DCEM',
      url: `${ANEF_URL}sejour/document-voyage`,
    },
  ],
  officeServices: ['digital_help'],
  omittedCases: 'Enfant qui vit à Mayotte.',
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F2718',
    updatedOn: '2024-07-30',
  },
};
