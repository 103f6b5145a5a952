import type { Condition, Fee, Question } from '@parvis/contract/procedures/schema';

const MENTION_LABEL = 'Quel est le motif de cette carte ?';
const otherMentionOption = { id: 'other', label: 'Un autre motif', summary: 'Autre motif' };

/** The questions that `duplicateFees` depends on. */
export const duplicateFeeQuestions: Question[] = [
  {
    id: 'cardType',
    label: 'Quelle carte aviez-vous ?',
    options: [
      {
        id: 'one_year',
        label: 'Une carte ou un certificat de résidence d’un an',
        summary: 'Carte d’un an',
      },
      { id: 'multi_year', label: 'Une carte pluriannuelle', summary: 'Carte pluriannuelle' },
      {
        id: 'resident',
        label: 'Une carte de résident ou un certificat de 10 ans',
        summary: 'Carte de 10 ans',
      },
      {
        id: 'retired',
        label: 'Une carte de retraité ou de conjoint de retraité',
        summary: 'Carte de retraité',
      },
    ],
  },
  {
    id: 'oneYearMention',
    label: MENTION_LABEL,
    when: [{ cardType: ['one_year'] }],
    options: [
      {
        id: 'student',
        label: 'Étudiant, stagiaire, jeune au pair, recherche d’emploi ou création d’entreprise',
        summary: 'Tarif réduit',
      },
      {
        id: 'reduced',
        label:
          'Regroupement familial, saisonnier, rente d’accident du travail ou de maladie professionnelle',
        summary: 'Tarif réduit',
      },
      {
        id: 'algerian',
        label:
          'Certificat algérien : visiteur, salarié, travailleur temporaire, commerçant, artisan, scientifique ou artiste',
        summary: 'Certificat algérien',
      },
      {
        id: 'exempt',
        label: 'Victime de violences conjugales, de traite ou de proxénétisme',
        summary: 'Sans frais',
      },
      otherMentionOption,
    ],
  },
  {
    id: 'multiYearMention',
    label: MENTION_LABEL,
    when: [{ cardType: ['multi_year'] }],
    options: [
      {
        id: 'reduced',
        label:
          'Étudiant, regroupement familial, saisonnier, rente d’accident du travail ou de maladie professionnelle',
        summary: 'Tarif réduit',
      },
      { id: 'exempt', label: 'Protégé subsidiaire ou apatride', summary: 'Sans frais' },
      {
        id: 'protected_family',
        label: 'Famille de protégé subsidiaire ou d’apatride',
        summary: 'Famille de protégé',
      },
      otherMentionOption,
    ],
  },
  {
    id: 'residentMention',
    label: MENTION_LABEL,
    when: [{ cardType: ['resident'] }],
    options: [
      { id: 'algerian', label: 'Certificat de résidence algérien', summary: 'Certificat algérien' },
      {
        id: 'exempt',
        label:
          'Réfugié, protégé subsidiaire, apatride, victime de violences conjugales, de traite ou de proxénétisme',
        summary: 'Sans frais',
      },
      { id: 'protected_family', label: 'Famille de réfugié', summary: 'Famille de réfugié' },
      {
        id: 'reduced',
        label: 'Rente d’accident du travail ou de maladie professionnelle',
        summary: 'Tarif réduit',
      },
      otherMentionOption,
    ],
  },
];

export const FREE_DUPLICATE: Condition[] = [
  { oneYearMention: ['exempt'] },
  { multiYearMention: ['exempt'] },
  { residentMention: ['exempt'] },
];

const STAMP_DETAIL = 'En timbre fiscal, au retrait de la carte.';

export const duplicateFees: Fee[] = [
  { amountEur: 0, detail: 'Le duplicata de votre carte est gratuit.', when: FREE_DUPLICATE },
  {
    amountEur: 50,
    detail: STAMP_DETAIL,
    when: [
      { cardType: ['retired'] },
      { oneYearMention: ['algerian'] },
      { multiYearMention: ['protected_family'] },
      { residentMention: ['algerian', 'protected_family'] },
    ],
  },
  {
    amountEur: 150,
    detail: STAMP_DETAIL,
    when: [
      { oneYearMention: ['student', 'reduced'] },
      { multiYearMention: ['reduced'] },
      { residentMention: ['reduced'] },
    ],
  },
  {
    amountEur: 350,
    detail: STAMP_DETAIL,
    when: [
      { oneYearMention: ['other'] },
      { multiYearMention: ['other'] },
      { residentMention: ['other'] },
    ],
  },
  { amountEur: null, detail: '350 € en général. Selon votre carte : 150 €, 50 € ou gratuit.' },
];
