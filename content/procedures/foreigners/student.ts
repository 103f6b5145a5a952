import type { Condition, Procedure } from '@parvis/contract/procedures/schema';
import { createYesNoQuestion } from '../shared';
import {
  createAddressDocuments,
  currentPermit,
  digitalPhoto,
  republicPledge,
  taxStamp,
} from './documents';
import { ANEF_URL, anefOption } from './links';
import { lateRequestNotice } from './notices';
import { permitHousingQuestion } from './questions';
import { collectionStep, onlineSubmissionStep, scanStep } from './steps';

const VISA_VALIDATION: Condition = { request: ['visa_validation'] };

export const studentPermit: Procedure = {
  id: 'residence-permit-student',
  category: 'foreigners',
  title: 'Titre de séjour étudiant',
  summary:
    'Validez votre visa à l’arrivée, puis renouvelez votre titre pour poursuivre vos études en France.',
  icon: 'school',
  keywords: [
    'carte de séjour étudiant',
    'renouvellement',
    'visa étudiant',
    'VLS-TS',
    'ANEF',
    'renew',
    'études',
    'université',
    'student residence permit',
    'student visa',
  ],
  channel: 'online',
  highlights: ['En ligne'],
  timing:
    'Visa à valider dans les 3 mois après l’arrivée. Renouvellement entre 4 et 2 mois avant la fin du titre.',
  fees: [
    { amountEur: 100, detail: 'Taxe à payer en validant le visa.', when: [VISA_VALIDATION] },
    {
      amountEur: 100,
      detail: 'En timbre fiscal, pour une carte d’un an.',
      when: [{ request: ['one_year'] }],
    },
    {
      amountEur: 150,
      detail: 'En timbre fiscal, pour une carte pluriannuelle.',
      when: [{ request: ['multi_year'] }],
    },
    {
      amountEur: null,
      detail:
        '100 € pour valider un visa ou pour une carte d’un an, 150 € pour une carte pluriannuelle.',
    },
  ],
  questions: [
    {
      id: 'request',
      label: 'Que demandez-vous ?',
      help: 'Après un an en France, la carte pluriannuelle peut couvrir le reste de votre cycle d’études.',
      options: [
        {
          id: 'visa_validation',
          label: 'Valider mon visa : je viens d’arriver',
          summary: 'Visa à valider',
        },
        { id: 'one_year', label: 'Renouveler pour un an', summary: 'Carte d’un an' },
        { id: 'multi_year', label: 'Une carte pluriannuelle', summary: 'Carte pluriannuelle' },
      ],
    },
    {
      id: 'funding',
      label: 'Quelle est votre principale ressource ?',
      help: 'Il vous faut au moins 891,80 € par mois.',
      unless: [VISA_VALIDATION],
      options: [
        {
          id: 'french_grant',
          label: 'Une bourse du gouvernement français ou un programme européen',
          summary: 'Bourse française ou européenne',
        },
        { id: 'foreign_grant', label: 'Une bourse de mon pays', summary: 'Bourse étrangère' },
        { id: 'job', label: 'Un emploi', summary: 'Emploi' },
        { id: 'sponsor', label: 'L’aide d’un proche ou d’un tiers', summary: 'Aide d’un tiers' },
        { id: 'savings', label: 'Mon épargne', summary: 'Épargne' },
      ],
    },
    createYesNoQuestion(
      {
        id: 'mobility',
        label: 'Suivez-vous un programme de mobilité dans l’Union européenne ?',
        unless: [VISA_VALIDATION],
      },
      { yes: 'Programme de mobilité', no: 'Sans mobilité' },
    ),
    { ...permitHousingQuestion, unless: [VISA_VALIDATION] },
  ],
  requiredDocs: [
    {
      id: 'student-visa',
      label: 'Visa de long séjour étudiant',
      detail: 'Le visa valant titre de séjour (VLS-TS) à valider.',
      when: [VISA_VALIDATION],
    },
    { ...currentPermit, unless: [VISA_VALIDATION] },
    { ...digitalPhoto, unless: [VISA_VALIDATION] },
    ...createAddressDocuments(6).map((document) => ({
      ...document,
      unless: [...(document.unless ?? []), VISA_VALIDATION],
    })),
    {
      id: 'enrolment',
      label: 'Certificat d’inscription',
      detail: 'Ou de préinscription, fourni par votre établissement.',
      unless: [VISA_VALIDATION],
    },
    { id: 'transcripts', label: 'Relevés de notes de l’année écoulée', unless: [VISA_VALIDATION] },
    { id: 'last-diploma', label: 'Dernier diplôme obtenu en France', unless: [VISA_VALIDATION] },
    {
      id: 'pass-certificate',
      label: 'Attestation de réussite',
      detail: 'Fournie par votre établissement.',
      unless: [VISA_VALIDATION],
    },
    {
      id: 'mobility-proof',
      label: 'Preuve du programme de mobilité',
      detail:
        'Un document de votre établissement, pour la carte « étudiant - programme de mobilité ».',
      when: [{ mobility: ['yes'] }],
    },
    {
      id: 'funding-proof',
      label: 'Justificatifs de ressources',
      detail: 'Au moins 891,80 € par mois.',
      unless: [
        VISA_VALIDATION,
        { funding: ['french_grant', 'foreign_grant', 'job', 'sponsor', 'savings'] },
      ],
    },
    {
      id: 'french-grant-proof',
      label: 'Justificatif de bourse',
      detail: 'Du gouvernement français ou du programme européen.',
      when: [{ funding: ['french_grant'] }],
    },
    {
      id: 'foreign-grant-proof',
      label: 'Attestation de bourse',
      detail: 'L’organisme qui la verse y indique son montant et sa durée.',
      when: [{ funding: ['foreign_grant'] }],
    },
    { id: 'payslips', label: '3 dernières fiches de paie', when: [{ funding: ['job'] }] },
    {
      id: 'sponsor-identity',
      label: 'Pièce d’identité de la personne qui vous aide',
      when: [{ funding: ['sponsor'] }],
    },
    {
      id: 'sponsor-payments',
      label: 'Preuve de ses versements',
      detail:
        'Attestations bancaires de virements réguliers, ou attestation sur l’honneur, pour atteindre 891,80 € par mois.',
      when: [{ funding: ['sponsor'] }],
    },
    {
      id: 'bank-certificate',
      label: 'Attestation bancaire',
      detail: 'Elle montre un solde suffisant pour 891,80 € par mois.',
      when: [{ funding: ['savings'] }],
    },
    { ...republicPledge, unless: [VISA_VALIDATION] },
    { ...taxStamp, detail: 'À acheter en ligne ou au bureau de tabac.' },
  ],
  steps: [
    {
      title: 'Validez votre visa en ligne',
      detail:
        'Sur l’ANEF, dans les 3 mois après votre arrivée, en payant la taxe. Votre séjour est alors régulier et vous pouvez de nouveau franchir la frontière Schengen.',
      when: [VISA_VALIDATION],
    },
    {
      title: 'Notez la date de fin du visa',
      detail:
        'Pour rester en France, demandez une carte de séjour entre 4 et 2 mois avant cette date.',
      when: [VISA_VALIDATION],
    },
    { ...scanStep, unless: [VISA_VALIDATION] },
    { ...onlineSubmissionStep, unless: [VISA_VALIDATION] },
    {
      title: 'Suivez votre dossier',
      detail:
        'Répondez en ligne aux demandes de pièces. La préfecture peut vous convoquer pour vos empreintes. Un silence de 90 jours vaut refus.',
      unless: [VISA_VALIDATION],
    },
    { ...collectionStep, unless: [VISA_VALIDATION] },
  ],
  notices: [
    {
      text: 'Vous avez plusieurs ressources ? Joignez un justificatif pour chacune.',
      unless: [VISA_VALIDATION],
    },
    {
      text: 'La préfecture examine votre assiduité, vos résultats et vos changements de cursus. Un redoublement par cycle ne suffit pas à mettre en doute votre sérieux.',
      when: [{ request: ['multi_year'] }],
    },
    { ...lateRequestNotice, unless: [VISA_VALIDATION] },
  ],
  forms: [],
  onlineOptions: [
    {
      kind: 'teleprocedure',
      label: 'Valider mon visa sur l’ANEF',
      url: ANEF_URL,
      when: [VISA_VALIDATION],
    },
    { ...anefOption, unless: [VISA_VALIDATION] },
  ],
  officeServices: ['digital_help'],
  omittedCases:
    'Étudiant européen, demande de visa depuis l’étranger, mobilité depuis un autre pays européen, première carte sans visa de long séjour (concours réussi, scolarité en France depuis vos 16 ans).',
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F2231',
    updatedOn: '2026-12-01',
  },
};
