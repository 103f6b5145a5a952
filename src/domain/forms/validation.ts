import {
  CHECKED,
  type FormDefinition,
  type FormField,
  type FormSection,
  type FormValues,
  type TextFormField,
} from '@parvis/contract/forms/definition';
import { findDateRangeError, isExistingDate, type DateRangeError } from './dates';
import { isFormattedType, normalizeFormat, type FormattedType } from './formats';
import { cleanText, findUnprintableCharacter } from './printable-characters';
import { getFieldValue, listVisibleSections } from './visibility';

const DEFAULT_MAX_LENGTH = 80;

export type FieldProblem =
  | { code: 'required' | 'choiceRequired' | 'nonexistentDate' | DateRangeError | FormattedType }
  | { code: 'unprintable'; character: string }
  | { code: 'tooLong'; maxLength: number };

/** `value` is as it is printed, and empty if there is a problem. */
interface ParsedField {
  value: string;
  problem?: FieldProblem;
}

function rejectValue(problem: FieldProblem): ParsedField {
  return { value: '', problem };
}

function isForeignPostcode({ countryFieldId }: TextFormField, values: FormValues): boolean {
  const country = cleanText(values[countryFieldId ?? ''] ?? '').toLowerCase();
  return country !== '' && country !== 'france';
}

function parseText(field: TextFormField, values: FormValues, now: Date): ParsedField {
  const { type, maxLength = DEFAULT_MAX_LENGTH } = field;
  const text = cleanText(getFieldValue(field, values));
  if (text === '') return field.isOptional ? { value: '' } : rejectValue({ code: 'required' });
  const character = findUnprintableCharacter(text);
  if (character) return rejectValue({ code: 'unprintable', character });
  if (text.length > maxLength) return rejectValue({ code: 'tooLong', maxLength });
  if (!isFormattedType(type) || isForeignPostcode(field, values)) return { value: text };

  const value = normalizeFormat(type, text);
  if (value === null) return rejectValue({ code: type });
  if (type !== 'date') return { value };
  if (!isExistingDate(value)) return rejectValue({ code: 'nonexistentDate' });
  const signatureText = cleanText(values.signature_date ?? '');
  const code = findDateRangeError(value, field.dateRange, signatureText, now);
  return code ? rejectValue({ code }) : { value };
}

export function parseField(field: FormField, values: FormValues, now: Date): ParsedField {
  const value = getFieldValue(field, values);
  if (field.type === 'checkbox') return { value: value === CHECKED ? CHECKED : '' };
  if (field.type !== 'choice') return parseText(field, values, now);
  if (Object.keys(field.options).includes(value)) return { value };
  return field.isOptional ? { value: '' } : rejectValue({ code: 'choiceRequired' });
}

export function isSectionComplete(section: FormSection, values: FormValues, now: Date): boolean {
  return section.fields.every((field) => !parseField(field, values, now).problem);
}

export interface Answer {
  field: FormField;
  /** The normalised text, the option's id, or `CHECKED`. */
  value: string;
}

/** The valid, non-empty values of `section`. */
export function listAnswers(section: FormSection, values: FormValues, now: Date): Answer[] {
  return section.fields
    .map((field) => ({ field, value: parseField(field, values, now).value }))
    .filter(({ value }) => value !== '');
}

export function formatAnswer({ field, value }: Answer, checkedLabel: string): string {
  if (field.type === 'checkbox') return checkedLabel;
  return field.type === 'choice' ? (field.options[value] ?? '') : value;
}

/** What goes on the PDF: hidden, invalid and unknown fields of the draft are left out. */
export function getPrintedValues(
  definition: FormDefinition,
  values: FormValues,
  now: Date,
): FormValues {
  const answers = listVisibleSections(definition, values).flatMap((section) =>
    listAnswers(section, values, now),
  );
  return Object.fromEntries(answers.map(({ field, value }) => [field.id, value]));
}
