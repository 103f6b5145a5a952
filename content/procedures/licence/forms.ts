import type { ProcedureForm } from '@parvis/contract/procedures/schema';

export const medicalOpinionForm: ProcedureForm = {
  code: '14880',
  version: '02',
  title: 'Avis médical',
  url: 'https://www.service-public.gouv.fr/simulateur/calcul/14880',
};
