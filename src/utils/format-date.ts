import type { Language } from '@parvis/contract/primitives';
import moment from 'moment';
import 'moment/locale/fr';

/** An instant, or a `YYYY-MM-DD` calendar date, which is read in the device's time zone. */
type DateInput = Date | number | string;

const RELATIVE_DAY_NAMES: Record<Language, Record<number, string>> = {
  fr: { [-1]: 'hier', 0: 'aujourd’hui', 1: 'demain' },
  en: { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' },
};

function formatWithPattern(date: DateInput, language: Language, pattern: string): string {
  return moment(date).locale(language).format(pattern);
}

/** French writes the first day of a month as an ordinal: `1er janvier`. */
function getDayMonthPattern(language: Language): string {
  return language === 'fr' ? 'Do\u00A0MMMM' : 'D\u00A0MMMM';
}

/** `09:05` becomes `9 h 05` in French, and `18:00` becomes `18 h`. */
export function formatClockTime(time: string, language: Language): string {
  if (language === 'en') return time;
  const [hours, minutes] = time.split(':');
  return `${Number(hours)}\u00A0h${minutes === '00' ? '' : `\u00A0${minutes}`}`;
}

export function formatTime(date: DateInput, language: Language): string {
  return formatClockTime(moment(date).format('HH:mm'), language);
}

/** `11 janvier` */
export function formatDayMonth(date: DateInput, language: Language): string {
  return formatWithPattern(date, language, getDayMonthPattern(language));
}

/** `11 janvier 2027` */
export function formatLongDate(date: DateInput, language: Language): string {
  return formatWithPattern(date, language, `${getDayMonthPattern(language)} YYYY`);
}

/** `lundi 11 janvier` */
export function formatWeekdayDate(date: DateInput, language: Language): string {
  return formatWithPattern(date, language, `dddd ${getDayMonthPattern(language)}`);
}

/** `11/01/2027`, in both languages, as French documents print it. */
export function formatNumericDate(date: DateInput): string {
  return moment(date).format('DD/MM/YYYY');
}

/** `lundi` for `isoWeekday` 1. */
export function formatWeekday(isoWeekday: number, language: Language): string {
  return moment().isoWeekday(isoWeekday).locale(language).format('dddd');
}

/** `aujourd’hui`, `hier`, `demain`, `le 8 janvier`, or `le 8 janvier 2026` in another year. */
export function formatRelativeDay(date: DateInput, now: Date, language: Language): string {
  const dayOffset = moment(date).startOf('day').diff(moment(now).startOf('day'), 'days');
  const formatDate = moment(date).isSame(now, 'year') ? formatDayMonth : formatLongDate;
  const article = language === 'fr' ? 'le' : 'on';
  return RELATIVE_DAY_NAMES[language][dayOffset] ?? `${article} ${formatDate(date, language)}`;
}

/** `aujourd’hui à 8 h 12`, `le 8 janvier à 9 h` */
export function formatRelativeDateTime(date: DateInput, now: Date, language: Language): string {
  const preposition = language === 'fr' ? 'à' : 'at';
  return `${formatRelativeDay(date, now, language)} ${preposition} ${formatTime(date, language)}`;
}
