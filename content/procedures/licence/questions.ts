import type { Condition, Question } from '@parvis/contract/procedures/schema';
import { createYesNoQuestion } from '../shared';

export const nationalityQuestion: Question = {
  id: 'nationality',
  label: 'Quelle est votre nationalité ?',
  help: 'Européenne : Union européenne, Islande, Liechtenstein, Norvège, Suisse, Andorre ou Monaco.',
  options: [
    { id: 'french', label: 'Française', summary: 'Nationalité française' },
    { id: 'european', label: 'Européenne', summary: 'Nationalité européenne' },
    { id: 'other', label: 'Une autre nationalité', summary: 'Autre nationalité' },
  ],
};

export const locationQuestion: Question = {
  id: 'location',
  label: 'Où êtes-vous en ce moment ?',
  options: [
    { id: 'france', label: 'En France', summary: 'En France' },
    { id: 'abroad', label: 'À l’étranger, pour un séjour temporaire', summary: 'À l’étranger' },
  ],
};

export const heavyCategoryQuestion = createYesNoQuestion(
  {
    id: 'heavyCategory',
    label: 'Avez-vous un permis poids lourd ou transport en commun ?',
    help: 'Ce sont les catégories C et D.',
  },
  { yes: 'Permis lourd', no: 'Sans permis lourd' },
);

export const isEuropean: Condition = { nationality: ['european'] };
export const isNonEuropean: Condition = { nationality: ['other'] };
export const isAbroad: Condition = { location: ['abroad'] };
export const hasHeavyCategory: Condition = { heavyCategory: ['yes'] };
