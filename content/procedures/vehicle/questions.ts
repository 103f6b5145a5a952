import type { Condition, Question } from '@parvis/contract/procedures/schema';
import { createYesNoQuestion } from '../shared';

export const filerQuestion: Question = {
  id: 'filer',
  label: 'Qui fait la démarche ?',
  options: [
    { id: 'self', label: 'Moi-même, en ligne', summary: 'Par moi-même' },
    { id: 'relative', label: 'Un proche, à ma place', summary: 'Par un proche' },
    {
      id: 'professional',
      label: 'Un professionnel de l’automobile habilité',
      summary: 'Par un professionnel',
    },
  ],
};

export const inspectionQuestion = createYesNoQuestion(
  {
    id: 'inspection',
    label: 'Le véhicule est-il soumis au contrôle technique ?',
    help: 'Sauf dispense, il l’est après 4 ans pour une voiture, une camionnette ou un camping-car jusqu’à 3,5 tonnes, et après 5 ans pour un deux-roues, un trois-roues ou un quadricycle à moteur.',
  },
  { yes: 'Avec contrôle technique', no: 'Sans contrôle technique' },
);

export const foreignOriginOptions: Question['options'] = [
  { id: 'eu', label: 'D’un autre pays de l’Union européenne', summary: 'Union européenne' },
  { id: 'non_eu', label: 'D’un pays hors Union européenne', summary: 'Hors Union européenne' },
];

export const originQuestion: Question = {
  id: 'origin',
  label: 'D’où vient le véhicule ?',
  options: [
    { id: 'france', label: 'De France', summary: 'Véhicule de France' },
    ...foreignOriginOptions,
  ],
};

export const isDelegated: Condition = { filer: ['relative', 'professional'] };
export const isFiledByProfessional: Condition = { filer: ['professional'] };
export const isInspectionExempt: Condition = { inspection: ['no'] };
export const isImported: Condition = { origin: ['eu', 'non_eu'] };
export const isFromEu: Condition = { origin: ['eu'] };
export const isFromOutsideEu: Condition = { origin: ['non_eu'] };
