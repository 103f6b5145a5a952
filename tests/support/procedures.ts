import { PROCEDURES } from '@parvis/content/procedures/catalogue';
import { housingQuestion } from '@parvis/content/procedures/shared';

export function getProcedure(procedureId) {
  return PROCEDURES.find(({ id }) => id === procedureId);
}

/** A minimal valid procedure that asks the housing question. */
export function buildProcedure(overrides = {}) {
  return {
    id: 'sample',
    category: 'other',
    title: 'Démarche type',
    summary: 'Une démarche de test.',
    icon: 'assignment',
    keywords: [],
    channel: 'counter',
    highlights: [],
    fees: [],
    questions: [housingQuestion],
    requiredDocs: [{ id: 'photo', label: 'Photo' }],
    steps: [{ title: 'Déposez le dossier', detail: 'Au guichet.' }],
    notices: [],
    forms: [],
    onlineOptions: [],
    officeServices: [],
    source: { url: 'https://source.example/fiche', updatedOn: '2026-12-01' },
    ...overrides,
  };
}
