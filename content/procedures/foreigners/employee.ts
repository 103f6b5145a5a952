import type { Condition, Procedure } from '@parvis/contract/procedures/schema';
import { createYesNoQuestion } from '../shared';
import {
  createAddressDocuments,
  currentPermit,
  medicalCertificate,
  multiYearDocuments,
  nationalityProof,
  printedPhotos,
  republicPledge,
  taxStamp,
} from './documents';
import { lateRequestNotice, pendingChangeNotice } from './notices';
import { multiYearQuestion, permitHousingQuestion } from './questions';
import { collectionStep } from './steps';

const SAME_JOB: Condition[] = [{ permanentJob: ['same'] }, { fixedTermJob: ['same'] }];
const NEW_JOB: Condition[] = [
  { permanentJob: ['new'] },
  { fixedTermJob: ['new'] },
  { request: ['status_change'] },
];
const UNEMPLOYED: Condition = { permanentJob: ['unemployed'] };

const sameJobOption = {
  id: 'same',
  label: 'J’occupe toujours le même emploi',
  summary: 'Même emploi',
};
const newJobOption = {
  id: 'new',
  label: 'Je change ou j’ai changé d’emploi',
  summary: 'Nouvel emploi',
};

export const employeePermit: Procedure = {
  id: 'residence-permit-employee',
  category: 'foreigners',
  title: 'Titre de séjour salarié',
  summary: 'Demandez ou renouvelez la carte « salarié » (CDI) ou « travailleur temporaire » (CDD).',
  icon: 'work',
  keywords: [
    'carte de séjour salarié',
    'travailleur temporaire',
    'autorisation de travail',
    'changement de statut',
    'renouvellement',
    'CDI',
    'CDD',
    'work permit',
    'employee residence permit',
  ],
  channel: 'counter',
  highlights: ['En préfecture'],
  timing:
    'Au plus tard 2 mois avant la fin de votre visa ou de votre carte. Pour un changement de statut, avant la fin de votre titre.',
  fees: [
    {
      amountEur: 250,
      detail: 'En timbre fiscal, pour un renouvellement.',
      when: [{ request: ['renewal'] }],
    },
    {
      amountEur: 350,
      detail: 'En timbre fiscal, pour une première carte.',
      when: [{ request: ['visa_end', 'status_change'] }],
    },
    { amountEur: null, detail: '350 € pour une première carte, 250 € pour un renouvellement.' },
  ],
  questions: [
    {
      id: 'request',
      label: 'Quel titre avez-vous aujourd’hui ?',
      options: [
        {
          id: 'visa_end',
          label: 'Un visa salarié ou travailleur temporaire',
          summary: 'Fin de visa',
        },
        {
          id: 'renewal',
          label: 'Une carte salarié ou travailleur temporaire',
          summary: 'Renouvellement',
        },
        {
          id: 'status_change',
          label: 'Un autre titre : je change de statut',
          summary: 'Changement de statut',
        },
      ],
    },
    {
      id: 'contract',
      label: 'Quel est votre contrat de travail ?',
      help: 'Si vous êtes sans emploi, indiquez le dernier.',
      when: [{ request: ['visa_end', 'renewal'] }],
      options: [
        { id: 'permanent', label: 'Un CDI', summary: 'CDI' },
        { id: 'fixed_term', label: 'Un CDD', summary: 'CDD' },
      ],
    },
    {
      id: 'permanentJob',
      label: 'Où en êtes-vous de votre emploi ?',
      when: [{ contract: ['permanent'] }],
      options: [
        sameJobOption,
        newJobOption,
        { id: 'unemployed', label: 'Je suis sans emploi', summary: 'Sans emploi' },
      ],
    },
    {
      id: 'fixedTermJob',
      label: 'Où en êtes-vous de votre emploi ?',
      help: 'Sans CDD en cours ni nouveau contrat, renseignez-vous auprès de la préfecture.',
      when: [{ contract: ['fixed_term'] }],
      options: [sameJobOption, newJobOption],
    },
    createYesNoQuestion(
      { id: 'householdEmployer', label: 'Votre employeur est-il un particulier ?', when: SAME_JOB },
      { yes: 'Particulier employeur', no: 'Employeur professionnel' },
    ),
    { ...multiYearQuestion, when: [{ request: ['renewal'], permanentJob: ['same', 'new'] }] },
    permitHousingQuestion,
  ],
  requiredDocs: [
    currentPermit,
    nationalityProof,
    printedPhotos,
    ...createAddressDocuments(6),
    {
      id: 'work-authorisation',
      label: 'Autorisation de travail',
      detail: 'Celle du poste que vous occupez.',
      unless: [...NEW_JOB, UNEMPLOYED],
    },
    {
      id: 'new-work-authorisation',
      label: 'Nouvelle autorisation de travail',
      detail: 'Votre nouvel employeur la demande en ligne et vous en remet une copie.',
      when: NEW_JOB,
    },
    {
      id: 'activity-certificate',
      label: 'Attestation d’activité professionnelle',
      detail:
        'Sur les 12 derniers mois. Ou la déclaration sociale nominative de votre employeur qui vous concerne.',
      url: 'https://www.mesdroitssociaux.gouv.fr',
      unless: [...NEW_JOB, UNEMPLOYED],
    },
    {
      id: 'household-employment-certificate',
      label: 'Attestation d’emploi Cesu',
      detail: 'Ou celle de l’organisme auquel votre employeur déclare votre contrat.',
      when: [{ householdEmployer: ['yes'] }],
    },
    {
      id: 'termination-certificate',
      label: 'Attestation de fin de contrat',
      detail: 'Celle que votre ancien employeur a établie pour France Travail.',
      when: [
        { permanentJob: ['new', 'unemployed'] },
        { request: ['visa_end'], fixedTermJob: ['new'] },
      ],
    },
    { id: 'jobseeker-statement', label: 'Avis de situation France Travail', when: [UNEMPLOYED] },
    ...multiYearDocuments,
    republicPledge,
    medicalCertificate,
    taxStamp,
  ],
  steps: [
    {
      title: 'Obtenez l’autorisation de travail',
      detail: 'C’est votre employeur qui la demande, en ligne.',
      when: NEW_JOB,
    },
    {
      title: 'Vérifiez le mode de dépôt',
      detail:
        'Le site de votre préfecture l’indique. Certaines sous-préfectures ne prennent pas ces demandes.',
    },
    {
      title: 'Déposez votre dossier',
      detail:
        'S’il est complet, vous recevez un récépissé. Vous pouvez le faire renouveler si la réponse tarde.',
    },
    collectionStep,
  ],
  notices: [
    pendingChangeNotice,
    { text: 'Les Européens et les Algériens suivent d’autres règles.' },
    { ...lateRequestNotice, when: [{ request: ['renewal'] }] },
  ],
  forms: [],
  onlineOptions: [],
  officeServices: ['residence_permits', 'immigration'],
  omittedCases:
    'Demande de visa depuis l’étranger, puis sa validation en ligne dans les 3 mois après l’arrivée (taxe de 300 €).',
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F15898',
    updatedOn: '2026-05-01',
  },
};
