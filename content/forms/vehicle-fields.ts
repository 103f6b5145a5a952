import { CHECKED, type FormField, type FormSubject } from '@parvis/contract/forms/definition';

export const vehicleSubject: FormSubject = { kind: 'vehicle', prefix: 'vehicle' };

export const plateField: FormField = {
  id: 'vehicle_plate',
  type: 'plate',
  label: 'Immatriculation',
  hint: 'Repère A de la carte grise.',
};

export const VIN_FIELD_IDS = ['vehicle_vin', 'vehicle_serialNumber'];

export const vinFields: FormField[] = [
  {
    id: 'vehicle_hasShortSerialNumber',
    type: 'checkbox',
    label: 'Véhicule ancien, sans numéro VIN',
  },
  {
    id: 'vehicle_vin',
    type: 'vin',
    label: 'Numéro d’identification (VIN)',
    hint: 'Repère E, 17 caractères.',
    when: { vehicle_hasShortSerialNumber: [''] },
  },
  {
    id: 'vehicle_serialNumber',
    type: 'code',
    label: 'Numéro de série',
    hint: 'Repère E.',
    maxLength: 17,
    when: { vehicle_hasShortSerialNumber: [CHECKED] },
  },
];

export const firstRegistrationField: FormField = {
  id: 'vehicle_firstRegistrationDate',
  type: 'date',
  label: 'Date de première immatriculation',
  hint: 'Repère B.',
  dateRange: 'past',
};

export const makeField: FormField = {
  id: 'vehicle_make',
  type: 'name',
  label: 'Marque',
  hint: 'Repère D.1.',
  maxLength: 40,
};

export const modelField: FormField = {
  id: 'vehicle_model',
  type: 'name',
  label: 'Dénomination commerciale',
  hint: 'Repère D.3 : le modèle.',
  maxLength: 40,
  isOptional: true,
};

export const modelFields: FormField[] = [
  makeField,
  {
    id: 'vehicle_variant',
    type: 'code',
    label: 'Type, variante, version',
    hint: 'Repère D.2.',
    maxLength: 40,
  },
  modelField,
  {
    id: 'vehicle_category',
    type: 'code',
    label: 'Genre national',
    hint: 'Repère J.1 : VP pour une voiture.',
    maxLength: 10,
  },
];

export const formulaNumberField: FormField = {
  id: 'vehicle_formulaNumber',
  type: 'formulaNumber',
  label: 'Numéro de formule',
  hint: 'Au recto de la carte grise, par exemple 2016AB12345.',
};

export const certificateDateField: FormField = {
  id: 'vehicle_certificateDate',
  type: 'date',
  label: 'Date de la carte grise',
  hint: 'Repère I.',
  dateRange: 'past',
};
