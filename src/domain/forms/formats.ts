import { emailSchema } from '@parvis/contract/email';
import type { TextType } from '@parvis/contract/forms/definition';
import { normalizeDate } from './dates';

const LA_POSTE_SIREN = '356000000';

/** Returns the value as it is printed, or null if `text` does not have the format. */
type Normalizer = (text: string) => string | null;

function compactText(text: string): string {
  return text.toUpperCase().replace(/[ .\u2010-\u2015-]/g, '');
}

function createPatternNormalizer(pattern: RegExp): Normalizer {
  return (text) => pattern.exec(compactText(text))?.[0] ?? null;
}

/** The current format `AB-123-CD`, the former `123 AB 45`, or a former moped's `AB 123 C`. */
function normalizePlate(text: string): string | null {
  const plate = compactText(text);
  const current = /^([A-HJ-NP-TV-Z]{2})(\d{3})([A-HJ-NP-TV-Z]{2})$/.exec(plate);
  const former =
    /^(\d{1,4})([A-Z]{1,3})(\d\d|2[AB]|97\d)$/.exec(plate) ??
    /^([A-Z]{1,2})(\d{2,3})([A-Z])$/.exec(plate);
  return current?.slice(1).join('-') ?? former?.slice(1).join(' ') ?? null;
}

function normalizeTime(text: string): string | null {
  const match = /^([01]?\d|2[0-3])[H:,]?([0-5]\d)?$/.exec(compactText(text));
  if (!match) return null;
  const [, hours = '', minutes = '00'] = match;
  return `${hours.padStart(2, '0')}:${minutes}`;
}

/** A French number in pairs of digits, or a foreign one with its country code. */
function normalizePhone(text: string): string | null {
  const digits = compactText(text).replace('(0)', '').replace(/[()]/g, '').replace(/^00/, '+');
  const number = digits.replace(/^\+330?/, '0');
  if (/^0[1-9]\d{8}$/.test(number)) return number.replace(/(\d\d)(?=\d)/g, '$1 ');
  return /^\+[1-9]\d{7,14}$/.test(number) ? number : null;
}

/** A SIRET ends with a Luhn check digit, except those of La Poste. */
function normalizeSiret(text: string): string | null {
  const siret = compactText(text);
  if (!/^\d{14}$/.test(siret)) return null;
  const checksum = [...siret]
    .map((digit, index) => Number(digit) * (index % 2 === 0 ? 2 : 1))
    .reduce((sum, product) => sum + (product > 9 ? product - 9 : product), 0);
  return checksum % 10 === 0 || siret.startsWith(LA_POSTE_SIREN) ? siret : null;
}

/** Without its scheme, which the form prints. */
function normalizeWebsite(text: string): string | null {
  return /^(?:https?:\/\/)?([^ /:@]+\.[^ /:@.]{2,}(?:\/\S*)?)$/i.exec(text)?.[1] ?? null;
}

const NORMALIZERS = {
  date: normalizeDate,
  time: normalizeTime,
  plate: normalizePlate,
  phone: normalizePhone,
  siret: normalizeSiret,
  website: normalizeWebsite,
  email: (text) => emailSchema.safeParse(text).data ?? null,
  integer: (text) => (/^(\d{1,7}|\d{1,3}([ .]\d{3}){1,2})$/.test(text) ? compactText(text) : null),
  vin: createPatternNormalizer(/^[A-HJ-NPR-Z\d]{17}$/),
  formulaNumber: createPatternNormalizer(/^20\d\d[A-Z]{2}\d{5}$/),
  postcode: createPatternNormalizer(/^(0[1-9]|[1-8]\d|9[0-8])\d{3}$/),
  department: createPatternNormalizer(/^(0[1-9]|[1-9]\d|2[AB]|9[78]\d)$/),
} satisfies Partial<Record<TextType, Normalizer>>;

export type FormattedType = keyof typeof NORMALIZERS;

export function isFormattedType(type: TextType): type is FormattedType {
  return type in NORMALIZERS;
}

export function normalizeFormat(type: FormattedType, text: string): string | null {
  return NORMALIZERS[type](text);
}
