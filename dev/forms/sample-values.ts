import {
  CHECKED,
  type FormDefinition,
  type FormField,
  type FormValues,
  type TextType,
} from '@parvis/contract/forms/definition';
import { listFields } from '../../src/domain/forms/visibility';

/** The date on which the sample values are valid. */
export const SAMPLE_NOW = new Date('2027-01-11T12:00:00Z');

const VALUES_BY_TYPE: Record<TextType, string> = {
  text: 'Texte d’exemple',
  name: 'Łukasz Œuvré',
  code: 'M10RENVP',
  paragraph: 'Promouvoir la pratique de la randonnée auprès de tous les publics. '.repeat(8).trim(),
  date: '01/02/2016',
  time: '14:30',
  integer: '12',
  plate: 'AB-123-CD',
  vin: 'VF1RFB00X57123456',
  formulaNumber: '2016AB12345',
  postcode: '38000',
  department: '38',
  siret: '73282932000074',
  phone: '06 39 98 12 34',
  email: 'camille@example.org',
  website: 'www.example.org',
};

/** Keyed by the last part of a field id. */
const VALUES_BY_KEY: FormValues = {
  lastName: 'N’Diaye',
  usageName: 'Ćosić',
  firstNames: 'Nguyễn Inès',
  street: '12 bis avenue des Lilas',
  city: 'Saint-Martin-d’Hères',
  birthCity: 'Grenoble',
  make: 'Renault',
  model: 'Clio',
  category: 'VP',
  mileage: '128450',
  validUntil: '31/08/2027',
  date: '11/01/2027',
  hasShortSerialNumber: '',
};

function getSampleValue(field: FormField): string {
  const value = VALUES_BY_KEY[field.id.split('_').at(-1) ?? ''] ?? field.defaultValue;
  if (value !== undefined) return value;
  if (field.type === 'checkbox') return CHECKED;
  return field.type === 'choice'
    ? (Object.keys(field.options)[0] ?? '')
    : VALUES_BY_TYPE[field.type];
}

/** A valid value, already normalised, for each field of `definition`. */
export function createSampleValues(definition: FormDefinition): FormValues {
  return Object.fromEntries(
    listFields(definition).map((field) => [field.id, getSampleValue(field)]),
  );
}
