import type { Condition, Question } from '@parvis/contract/procedures/schema';

export const housingQuestion: Question = {
  id: 'housing',
  label: 'Où habitez-vous ?',
  options: [
    { id: 'own', label: 'Dans un logement à mon nom', summary: 'Logement à mon nom' },
    { id: 'hosted', label: 'Chez un proche qui m’héberge', summary: 'Chez un proche' },
  ],
};

export const isHosted: Condition = { housing: ['hosted'] };

/** A question whose option ids are `yes` and `no`. */
export function createYesNoQuestion(
  question: Omit<Question, 'options'>,
  summaries: { yes: string; no: string },
): Question {
  return {
    ...question,
    options: [
      { id: 'yes', label: 'Oui', summary: summaries.yes },
      { id: 'no', label: 'Non', summary: summaries.no },
    ],
  };
}
