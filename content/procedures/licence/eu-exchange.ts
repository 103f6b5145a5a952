import type { Condition, Procedure, Question } from '@parvis/contract/procedures/schema';
import { createYesNoQuestion, housingQuestion } from '../shared';
import { trackingLink } from '../shared-links';
import {
  addressProof,
  hostDocuments,
  identityDocuments,
  photoSignature,
  residenceDocuments,
} from './documents';
import {
  createExchangeSteps,
  createSanctionDocuments,
  drivingRightsCertificate,
  drivingRightsTranslation,
  exchangeFee,
  exchangeTaxStamp,
  foreignLicence,
  formerResidenceProof,
  heavyCategoryOpinion,
} from './exchange-shared';
import { exchangeLink } from './links';
import { heavyCategoryQuestion, isNonEuropean, nationalityQuestion } from './questions';

const reasonQuestion: Question = {
  id: 'reason',
  label: 'Pourquoi échangez-vous votre permis ?',
  options: [
    { id: 'renewal', label: 'Il expire ou il est abîmé', summary: 'Expiré ou abîmé' },
    {
      id: 'new_category',
      label: 'Je demande une nouvelle catégorie',
      summary: 'Nouvelle catégorie',
    },
    {
      id: 'offence',
      label: 'Perte de points ou restriction en France',
      summary: 'Après une infraction',
    },
    { id: 'sanction', label: 'Suspension ou annulation en France', summary: 'Suspendu ou annulé' },
    { id: 'lost', label: 'Il est perdu', summary: 'Perte' },
    { id: 'stolen', label: 'Il a été volé', summary: 'Vol' },
  ],
};

const britishLicenceQuestion = createYesNoQuestion(
  {
    id: 'britishLicence',
    label: 'Est-ce un permis britannique délivré avant 2021 ?',
    help: 'Délivré depuis 2021, il s’échange comme un permis non européen.',
  },
  { yes: 'Permis britannique', no: 'Permis européen' },
);

const isBritishLicence: Condition = { britishLicence: ['yes'] };
const isSanctioned: Condition = { reason: ['sanction'] };
const isMissing: Condition = { reason: ['lost', 'stolen'] };

export const euExchange: Procedure = {
  id: 'driving-licence-exchange-eu',
  category: 'licence',
  title: 'Échanger un permis européen',
  summary:
    'Un permis européen valide suffit en France. L’échange s’impose s’il expire, s’il est perdu, volé ou abîmé, pour une nouvelle catégorie ou après certaines infractions.',
  icon: 'swap-horiz',
  keywords: [
    'échange de permis de conduire',
    'permis étranger',
    'Union européenne',
    'UE',
    'EEE',
    'permis britannique',
    'permis anglais',
    'exchange EU driving licence',
    'UK licence',
  ],
  channel: 'online',
  highlights: ['En ligne'],
  timing: 'L’examen du dossier peut prendre plusieurs mois.',
  fees: [exchangeFee],
  questions: [
    reasonQuestion,
    britishLicenceQuestion,
    {
      ...nationalityQuestion,
      help: 'Européenne : Union européenne, Islande, Liechtenstein ou Norvège.',
    },
    housingQuestion,
    heavyCategoryQuestion,
  ],
  requiredDocs: [
    foreignLicence,
    { id: 'loss-declaration', label: 'Déclaration de perte', when: [{ reason: ['lost'] }] },
    {
      id: 'theft-declaration',
      label: 'Déclaration de vol',
      detail: 'Faite au commissariat ou à la gendarmerie.',
      when: [{ reason: ['stolen'] }],
    },
    ...createSanctionDocuments(isSanctioned),
    photoSignature,
    ...identityDocuments,
    addressProof,
    ...hostDocuments,
    ...residenceDocuments,
    { ...drivingRightsCertificate, when: [isBritishLicence] },
    { ...drivingRightsTranslation, when: [isBritishLicence] },
    { ...formerResidenceProof, when: [isBritishLicence], unless: [isNonEuropean] },
    {
      ...formerResidenceProof,
      id: 'non-british-residence-proof',
      detail:
        'Seulement si votre nationalité n’est pas britannique. À la date du permis : inscription et radiation consulaires, contrat de travail, fiches de paie…',
      when: [{ ...isBritishLicence, ...isNonEuropean }],
    },
    heavyCategoryOpinion,
    exchangeTaxStamp,
  ],
  steps: [
    {
      title: 'Vérifiez les conditions',
      detail:
        'Il faut résider en France, avoir l’âge requis, respecter les mentions médicales du permis et n’avoir ni restriction, ni suspension, ni retrait, ni annulation dans le pays qui l’a délivré.',
    },
    ...createExchangeSteps([isSanctioned, isMissing]),
  ],
  notices: [
    {
      text: 'Un permis européen obtenu en échange d’un permis d’un pays sans accord avec la France ne s’échange pas. Il vaut 1 an après votre installation, puis il faut passer l’examen français.',
    },
    {
      text: 'Même après une perte ou un vol, la liste officielle prévoit une image du permis. Si vous n’en avez pas, appelez France Titres au 34 00.',
      when: [isMissing],
    },
  ],
  forms: [],
  onlineOptions: [exchangeLink, trackingLink],
  officeServices: ['digital_help'],
  omittedCases:
    'État de santé imposant un contrôle médical, permis obtenu pendant une interdiction en France. Domicile à l’hôtel, au camping ou sur un bateau, absence de domicile stable.',
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F1758',
    updatedOn: '2026-05-12',
  },
};
