import type { ProcedureForm } from '@parvis/contract/procedures/schema';
import { isDelegated } from './questions';

export const registrationForm: ProcedureForm = {
  code: '13750',
  version: '07',
  title: 'Demande de carte grise',
  url: 'https://www.service-public.gouv.fr/simulateur/calcul/13750',
};

export const newVehicleForm: ProcedureForm = {
  code: '13749',
  version: '05',
  title: 'Demande de carte grise d’un véhicule neuf',
  url: 'https://www.service-public.gouv.fr/simulateur/calcul/13749',
};

export const transferForm: ProcedureForm = {
  code: '15776',
  version: '02',
  title: 'Certificat de cession',
  url: 'https://www.service-public.gouv.fr/simulateur/calcul/15776',
};

export const lossDeclarationForm: ProcedureForm = {
  code: '13753',
  version: '04',
  title: 'Déclaration de perte ou de vol',
  url: 'https://www.service-public.gouv.fr/simulateur/calcul/13753',
};

export const mandateForm: ProcedureForm = {
  code: '13757',
  version: '03',
  title: 'Mandat d’immatriculation',
  url: 'https://www.service-public.gouv.fr/simulateur/calcul/13757',
  when: [isDelegated],
};
