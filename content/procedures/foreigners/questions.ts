import type { Question } from '@parvis/contract/procedures/schema';
import { createYesNoQuestion, housingQuestion } from '../shared';

/** `housingQuestion` plus the `hotel` option, which residence permits have documents for. */
export const permitHousingQuestion: Question = {
  ...housingQuestion,
  options: [...housingQuestion.options, { id: 'hotel', label: 'À l’hôtel', summary: 'À l’hôtel' }],
};

export const multiYearQuestion: Question = {
  id: 'firstMultiYear',
  label: 'Demandez-vous votre première carte pluriannuelle ?',
  help: 'C’est une carte valable plus d’un an.',
  options: [
    { id: 'yes', label: 'Oui', summary: 'Première carte pluriannuelle' },
    { id: 'over_65', label: 'Oui, et j’ai plus de 65 ans', summary: 'Plus de 65 ans' },
    { id: 'no', label: 'Non', summary: 'Simple renouvellement' },
  ],
};

export const acknowledgementQuestion = createYesNoQuestion(
  {
    id: 'acknowledgement',
    label: 'Le parent français a-t-il fait une reconnaissance de l’enfant ?',
    help: 'Répondez oui si c’est cette reconnaissance qui établit leur filiation.',
  },
  { yes: 'Enfant reconnu', no: 'Filiation sans reconnaissance' },
);

export const joinedRelativeQuestion: Question = {
  id: 'joinedRelative',
  label: 'Qui avez-vous rejoint en France ?',
  options: [
    { id: 'spouse', label: 'Mon époux ou mon épouse', summary: 'Conjoint rejoint' },
    { id: 'parent', label: 'Mon père ou ma mère', summary: 'Parent rejoint' },
  ],
};
