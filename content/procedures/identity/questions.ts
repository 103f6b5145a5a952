import type { Condition, Question } from '@parvis/contract/procedures/schema';
import { createYesNoQuestion, housingQuestion } from '../shared';
import { getSupportingDocumentType, isPassportRenewal } from './application';
import type { Application, DocumentType } from './application';

const STATE_QUESTION_IDS = { passport: 'passportState', id_card: 'idCardState' };

const STATE_OPTIONS: Record<DocumentType, Question['options']> = {
  passport: [
    { id: 'valid', label: 'Encore valide', summary: 'Passeport valide' },
    {
      id: 'expired_under_5_years',
      label: 'Périmé depuis moins de 5 ans',
      summary: 'Passeport périmé (moins de 5 ans)',
    },
    {
      id: 'expired_over_5_years',
      label: 'Périmé depuis plus de 5 ans',
      summary: 'Passeport périmé (plus de 5 ans)',
    },
  ],
  id_card: [
    { id: 'valid', label: 'Encore valide', summary: 'Carte valide' },
    {
      id: 'expired_under_5_years',
      label: 'Périmée depuis moins de 5 ans',
      summary: 'Carte périmée (moins de 5 ans)',
    },
    {
      id: 'expired_over_5_years',
      label: 'Périmée depuis plus de 5 ans',
      summary: 'Carte périmée (plus de 5 ans)',
    },
  ],
};

const NO_DOCUMENT_OPTIONS = {
  passport: { id: 'none', label: 'Pas de passeport', summary: 'Sans passeport' },
  id_card: { id: 'none', label: 'Pas de carte d’identité', summary: 'Sans carte d’identité' },
};

type QuestionWording = Record<
  Application['audience'],
  Record<DocumentType, Pick<Question, 'label' | 'help'>>
>;

const CARD_EXTENSION_HELP =
  'Une carte grand format délivrée à un majeur et encore valide au 1er janvier 2014 vaut 15 ans, même si elle en affiche 10.';

const CURRENT_DOCUMENT_WORDING: QuestionWording = {
  adult: {
    passport: { label: 'Votre passeport est-il encore valide ?' },
    id_card: { label: 'Votre carte est-elle encore valide ?', help: CARD_EXTENSION_HELP },
  },
  minor: {
    passport: { label: 'Le passeport de l’enfant est-il encore valide ?' },
    id_card: { label: 'La carte de l’enfant est-elle encore valide ?' },
  },
};

const SUPPORTING_DOCUMENT_WORDING: QuestionWording = {
  adult: {
    passport: { label: 'Avez-vous un passeport ?' },
    id_card: { label: 'Avez-vous une carte d’identité ?', help: CARD_EXTENSION_HELP },
  },
  minor: {
    passport: { label: 'L’enfant a-t-il un passeport ?' },
    id_card: { label: 'L’enfant a-t-il une carte d’identité ?' },
  },
};

const renewalReasonQuestion: Question = {
  id: 'renewalReason',
  label: 'Pourquoi le renouveler ?',
  when: [{ passportState: ['valid'] }],
  options: [
    { id: 'expiry', label: 'Il expire bientôt', summary: 'Expire bientôt' },
    {
      id: 'name_change',
      label: 'Changement de nom, de nom d’usage ou de prénom',
      summary: 'Changement de nom',
    },
    { id: 'full', label: 'Plus de page libre pour les visas', summary: 'Pages épuisées' },
    { id: 'error', label: 'Erreur de l’administration', summary: 'Erreur à corriger' },
  ],
};

const childAgeQuestion: Question = {
  id: 'childAge',
  label: 'Quel âge a l’enfant ?',
  options: [
    { id: 'under_15', label: '14 ans ou moins', summary: '14 ans ou moins' },
    { id: 'from_15', label: 'De 15 à 17 ans', summary: '15 à 17 ans' },
  ],
};

const custodyQuestion: Question = {
  id: 'custody',
  label: 'Qui a la garde de l’enfant ?',
  options: [
    {
      id: 'same_home',
      label: 'Ses parents qui vivent ensemble, ou son seul parent',
      summary: 'Un seul foyer',
    },
    {
      id: 'main_residence',
      label: 'Ses parents séparés, il vit chez l’un d’eux',
      summary: 'Parents séparés',
    },
    {
      id: 'alternating',
      label: 'Garde alternée, une seule adresse à inscrire',
      summary: 'Garde alternée',
    },
    {
      id: 'alternating_two_addresses',
      label: 'Garde alternée, les deux adresses à inscrire',
      summary: 'Garde alternée, deux adresses',
    },
    {
      id: 'sole',
      label: 'Un parent, avec l’autorité parentale exclusive',
      summary: 'Garde exclusive',
    },
    { id: 'guardian', label: 'Un tuteur', summary: 'Tuteur' },
  ],
};

const childHousingQuestion: Question = {
  ...housingQuestion,
  help: 'Répondez pour le parent ou le tuteur chez qui vit l’enfant.',
};

const usageNameQuestion = createYesNoQuestion(
  {
    id: 'usageName',
    label: 'Voulez-vous ajouter un nom d’usage ?',
    help: 'Le nom de votre époux, de votre épouse ou de votre autre parent. Répondez non s’il figure déjà sur vos papiers.',
  },
  { yes: 'Nouveau nom d’usage', no: 'Nom inchangé' },
);

/** Holds when the document to renew expired too long ago to prove identity. */
export function createLongExpiredCondition({ documentType }: Application): Condition {
  return { [STATE_QUESTION_IDS[documentType]]: ['expired_over_5_years'] };
}

/** Holds when the supporting document is recent enough to prove identity and nationality. */
export function createRecentDocumentCondition(application: Application): Condition {
  const questionId = STATE_QUESTION_IDS[getSupportingDocumentType(application)];
  return { [questionId]: ['valid', 'expired_under_5_years'] };
}

/** Holds when neither a passport nor an identity card proves identity and nationality. */
export function createNoRecentDocumentCondition(application: Application): Condition {
  const questionId = STATE_QUESTION_IDS[getSupportingDocumentType(application)];
  return { [questionId]: ['expired_over_5_years', 'none'] };
}

function createCurrentDocumentQuestion({ documentType, audience }: Application): Question {
  return {
    id: STATE_QUESTION_IDS[documentType],
    ...CURRENT_DOCUMENT_WORDING[audience][documentType],
    options: STATE_OPTIONS[documentType],
  };
}

function createSupportingDocumentQuestion(application: Application): Question {
  const documentType = getSupportingDocumentType(application);
  return {
    id: STATE_QUESTION_IDS[documentType],
    ...SUPPORTING_DOCUMENT_WORDING[application.audience][documentType],
    when: application.reason === 'renewal' ? [createLongExpiredCondition(application)] : undefined,
    options: [...STATE_OPTIONS[documentType], NO_DOCUMENT_OPTIONS[documentType]],
  };
}

function createBirthplaceQuestion(application: Application): Question {
  return {
    id: 'birthplace',
    label:
      application.audience === 'adult'
        ? 'Quel est votre lieu de naissance ?'
        : 'Où l’enfant est-il né ?',
    when: [createNoRecentDocumentCondition(application)],
    options: [
      {
        id: 'france',
        label: 'En France, d’au moins un parent né en France',
        summary: 'Naissance en France',
      },
      {
        id: 'france_parents_abroad',
        label: 'En France, de parents nés à l’étranger',
        summary: 'Parents nés à l’étranger',
      },
      { id: 'abroad', label: 'À l’étranger', summary: 'Naissance à l’étranger' },
    ],
  };
}

function listAudienceQuestions(application: Application): Question[] {
  if (application.audience === 'minor') {
    const ageQuestions = application.documentType === 'passport' ? [childAgeQuestion] : [];
    return [...ageQuestions, custodyQuestion, childHousingQuestion];
  }
  const unless = isPassportRenewal(application) ? [{ renewalReason: ['name_change'] }] : undefined;
  return [housingQuestion, { ...usageNameQuestion, unless }];
}

export function listQuestions(application: Application): Question[] {
  return [
    ...(application.reason === 'renewal' ? [createCurrentDocumentQuestion(application)] : []),
    ...(isPassportRenewal(application) ? [renewalReasonQuestion] : []),
    createSupportingDocumentQuestion(application),
    createBirthplaceQuestion(application),
    ...listAudienceQuestions(application),
  ];
}
