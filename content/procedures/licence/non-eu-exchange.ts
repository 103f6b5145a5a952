import type { Condition, Procedure, Question } from '@parvis/contract/procedures/schema';
import { createYesNoQuestion, housingQuestion } from '../shared';
import { trackingLink } from '../shared-links';
import {
  addressProof,
  defenceDayCertificate,
  europeanIdentity,
  frenchIdentity,
  hostDocuments,
  nonEuropeanIdentity,
  photoSignature,
  residencePermit,
  residenceProof,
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
import { heavyCategoryQuestion, isEuropean, nationalityQuestion } from './questions';

const applicantQuestion: Question = {
  ...nationalityQuestion,
  options: [
    { id: 'other', label: 'Non européenne', summary: 'Nationalité non européenne' },
    {
      id: 'protected',
      label: 'Je suis réfugié, apatride ou sous protection subsidiaire',
      summary: 'Protection internationale',
    },
    { id: 'european', label: 'Européenne', summary: 'Nationalité européenne' },
    { id: 'french', label: 'Française, et j’ai 25 ans ou plus', summary: 'Nationalité française' },
    {
      id: 'french_under_25',
      label: 'Française, et j’ai de 17 à 24 ans',
      summary: 'Français de 17 à 24 ans',
    },
  ],
};

const issuerNationalQuestion = createYesNoQuestion(
  { id: 'issuerNational', label: 'Avez-vous la nationalité du pays qui a délivré le permis ?' },
  { yes: 'Permis de mon pays', no: 'Permis d’un autre pays' },
);

const frenchLanguageQuestion = createYesNoQuestion(
  { id: 'frenchLanguage', label: 'Votre permis et vos attestations sont-ils tous en français ?' },
  { yes: 'Documents en français', no: 'Documents à traduire' },
);

const sanctionQuestion = createYesNoQuestion(
  { id: 'sanction', label: 'Votre permis a-t-il été suspendu ou annulé en France ?' },
  { yes: 'Suspendu ou annulé', no: 'Sans sanction' },
);

const isFrench: Condition = { nationality: ['french', 'french_under_25'] };
const isProtected: Condition = { nationality: ['protected'] };
const isInFrench: Condition = { frenchLanguage: ['yes'] };
const isSanctioned: Condition = { sanction: ['yes'] };

export const nonEuExchange: Procedure = {
  id: 'driving-licence-exchange-non-eu',
  category: 'licence',
  title: 'Échanger un permis non européen',
  summary:
    'Après votre installation en France, votre permis reste valable 1 an. Échangez-le pour continuer à conduire.',
  icon: 'public',
  keywords: [
    'échange de permis de conduire',
    'permis étranger',
    'hors Europe',
    'hors UE',
    'permis français',
    'permis britannique',
    'réfugié',
    'exchange foreign driving licence',
    'driver license',
  ],
  channel: 'online',
  highlights: ['En ligne', 'Sous 1 an'],
  timing:
    'Vous avez 1 an à partir du début de votre résidence normale en France. L’examen du dossier peut prendre plusieurs mois.',
  fees: [exchangeFee],
  questions: [
    applicantQuestion,
    issuerNationalQuestion,
    frenchLanguageQuestion,
    housingQuestion,
    heavyCategoryQuestion,
    sanctionQuestion,
  ],
  requiredDocs: [
    foreignLicence,
    {
      id: 'licence-translation',
      label: 'Traduction du permis',
      detail:
        'S’il n’est pas en français. Faite en France : par un traducteur habilité ou l’ambassade du pays du permis. Faite à l’étranger : légalisée ou apostillée.',
      unless: [isInFrench],
    },
    { ...drivingRightsCertificate, unless: [isProtected] },
    { ...drivingRightsTranslation, unless: [isProtected, isInFrench] },
    photoSignature,
    { ...frenchIdentity, when: [isFrench] },
    { ...europeanIdentity, when: [isEuropean] },
    { ...nonEuropeanIdentity, unless: [isFrench, isEuropean] },
    addressProof,
    ...hostDocuments,
    { ...residencePermit, unless: [isFrench, isEuropean] },
    { ...residenceProof, when: [isEuropean] },
    {
      id: 'arrival-date-proof',
      label: 'Preuve de la date d’arrivée en France',
      detail: 'Par exemple une carte d’embarquement ou votre affiliation à la sécurité sociale.',
      when: [isEuropean],
    },
    {
      id: 'return-date-proof',
      label: 'Preuve de la date de retour en France',
      detail:
        'Radiation consulaire, inscription à France Travail, contrat de travail ou attestation de sécurité sociale.',
      when: [isFrench],
    },
    { ...defenceDayCertificate, when: [{ nationality: ['french_under_25'] }] },
    { ...formerResidenceProof, when: [{ issuerNational: ['no'] }] },
    heavyCategoryOpinion,
    ...createSanctionDocuments(isSanctioned),
    exchangeTaxStamp,
  ],
  steps: [
    {
      title: 'Vérifiez que le permis s’échange',
      detail:
        'Le simulateur indique les pays acceptés. Le permis doit être valide, obtenu quand vous résidiez dans ce pays, et n’y être ni suspendu, ni retiré, ni annulé. Sinon, il faut passer l’examen français.',
    },
    ...createExchangeSteps([isSanctioned]),
  ],
  notices: [
    {
      text: 'Le délai d’un an part de la remise de votre premier titre de séjour, ou de la validation de votre visa de long séjour. Un renouvellement ne le relance pas.',
      unless: [isFrench, isEuropean, isProtected],
    },
    {
      text: 'Le délai d’un an part de la remise du récépissé qui mentionne votre protection.',
      when: [isProtected],
    },
    {
      text: 'Faites la demande à partir du 6e mois de votre séjour en France, et avant le 18e.',
      when: [isEuropean],
    },
    { text: 'Le délai d’un an part de votre installation en France.', when: [isFrench] },
    {
      text: 'Avec un titre de séjour étudiant, ou « recherche d’emploi/création d’entreprise », vous pouvez conduire sans échanger votre permis.',
      unless: [isFrench, isEuropean, isProtected],
    },
    {
      text: 'Toute autre pièce en langue étrangère doit être traduite par un traducteur habilité.',
    },
    { text: 'Un permis britannique délivré avant 2021 suit les règles du permis européen.' },
  ],
  forms: [],
  onlineOptions: [
    exchangeLink,
    {
      kind: 'teleprocedure',
      label: 'Vérifier que mon permis s’échange',
      url: 'https://www.service-public.gouv.fr/simulateur/calcul/PermisEtrangerPermisFrancais',
    },
    trackingLink,
  ],
  officeServices: ['digital_help'],
  omittedCases:
    'Ancien permis français à récupérer après une expatriation, permis français annulé ou invalidé auparavant, permis moto A, état de santé imposant un contrôle médical. Domicile à l’hôtel, au camping ou sur un bateau, absence de domicile stable.',
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F1460',
    updatedOn: '2026-06-01',
  },
};
