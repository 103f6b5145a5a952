import type { TextFormField } from '@parvis/contract/forms/definition';
import moment from 'moment';

const PRINTED_FORMAT = 'DD/MM/YYYY';
const EARLIEST_YEAR = 1880;
const AGE_OF_MAJORITY = 18;

export type DateRangeError = 'futureDate' | 'pastDate' | 'notMinor' | 'overOneYear';

/** `1/2/2016`, `1.2.2016` and `01022016` give `01/02/2016`. The date may not exist. */
export function normalizeDate(text: string): string | null {
  const match =
    /^(\d{1,2})[ /.,-]+(\d{1,2})[ /.,-]+(\d{4})$/.exec(text) ?? /^(\d\d)(\d\d)(\d{4})$/.exec(text);
  if (!match) return null;
  const [, day = '', month = '', year] = match;
  return `${day.padStart(2, '0')}/${month.padStart(2, '0')}/${year}`;
}

function readDate(printedDate: string): moment.Moment {
  return moment(printedDate, PRINTED_FORMAT, true);
}

export function isExistingDate(printedDate: string): boolean {
  const date = readDate(printedDate);
  return date.isValid() && date.year() >= EARLIEST_YEAR;
}

/** `signatureText` is the date of signature as typed; it defaults to today. */
export function findDateRangeError(
  printedDate: string,
  range: TextFormField['dateRange'],
  signatureText: string,
  now: Date,
): DateRangeError | null {
  const date = readDate(printedDate);
  const today = moment(now).startOf('day');
  if (range === 'yearFromSignature') {
    const signatureDate = readDate(normalizeDate(signatureText) ?? '');
    const startDate = signatureDate.isValid() ? signatureDate : today;
    if (date.isBefore(moment.max(startDate, today))) return 'pastDate';
    return date.diff(startDate, 'years') >= 1 ? 'overOneYear' : null;
  }
  if (range && date.isAfter(today)) return 'futureDate';
  if (range === 'minorBirth' && today.diff(date, 'years') >= AGE_OF_MAJORITY) return 'notMinor';
  return null;
}
