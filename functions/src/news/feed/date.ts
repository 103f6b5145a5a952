import { normalizeText } from '@parvis/contract/text';
import { MINUTE_MS } from '@parvis/contract/time';

/** English and French prefixes: French sites often localise their RFC 822 dates. */
const MONTH_PATTERNS = [
  /^jan/,
  /^fe[bv]/,
  /^mar/,
  /^a[pv]r/,
  /^ma[yi]/,
  /^(jun|juin)/,
  /^(jul|juil)/,
  /^(aug|aou)/,
  /^sep/,
  /^oct/,
  /^nov/,
  /^dec/,
];

/** The zone names of RFC 822, and those of metropolitan France. */
const OFFSET_HOURS_BY_ZONE: Record<string, number> = {
  Z: 0,
  UT: 0,
  UTC: 0,
  GMT: 0,
  CET: 1,
  CEST: 2,
  EST: -5,
  EDT: -4,
  CST: -6,
  CDT: -5,
  MST: -7,
  MDT: -6,
  PST: -8,
  PDT: -7,
};

const ISO_DATE = /^(?<year>\d{4})-(?<month>\d\d)-(?<day>\d\d)T?(?<rest>.*)$/i;
const RFC_822_DATE =
  /^(\p{L}+\.?,? ?)?(?<day>\d\d?) (?<month>\p{L}+)\.? (?<year>\d{4}|\d\d)\b(?<rest>.*)$/u;
const TIME = /^((?<hour>\d\d?):(?<minute>\d\d)(:(?<second>\d\d(\.\d+)?))?)? ?(?<zone>.*)$/;
const NUMERIC_ZONE = /^(GMT|UTC)?(?<sign>[+-])(?<hours>\d\d):?(?<minutes>\d\d)?( \(.*\))?$/;

function parseMonthIndex(month: string): number {
  if (/^\d+$/.test(month)) return Number(month) - 1;
  return MONTH_PATTERNS.findIndex((pattern) => pattern.test(normalizeText(month)));
}

/** NaN for an unknown `zone`. */
function parseOffsetMinutes(zone: string): number {
  const numericZone = NUMERIC_ZONE.exec(zone)?.groups;
  if (!numericZone) return (OFFSET_HOURS_BY_ZONE[zone] ?? NaN) * 60;
  const minutes = Number(numericZone.hours) * 60 + Number(numericZone.minutes ?? 0);
  return numericZone.sign === '-' ? -minutes : minutes;
}

/**
 * Converts an ISO 8601 or RFC 822 date to a UTC instant, or null if it is neither. A date without
 * a zone is read as UTC. `Date.parse` would use the machine's zone, and guess at `01/02/2027`.
 */
export function parseFeedDate(text: string): string | null {
  const line = text.trim().replace(/\s+/g, ' ');
  const date = (ISO_DATE.exec(line) ?? RFC_822_DATE.exec(line))?.groups;
  if (!date) return null;
  const { year = '', month = '', day = '', rest = '' } = date;
  const { hour = 0, minute = 0, second = 0, zone } = TIME.exec(rest.trim())?.groups ?? {};

  const monthIndex = parseMonthIndex(month);
  const fullYear = Number(year.padStart(4, '20'));
  const wallClock = new Date(
    Date.UTC(fullYear, monthIndex, Number(day), Number(hour), Number(minute)),
  );
  const offsetMinutes = parseOffsetMinutes(zone?.toUpperCase() || 'Z');
  // `Date.UTC` carries an out-of-range field over into the next one.
  const isInRange =
    wallClock.getUTCMonth() === monthIndex && wallClock.getUTCHours() === Number(hour);
  if (!isInRange || Number.isNaN(offsetMinutes)) return null;
  const secondsMs = Math.round(Number(second) * 1000);
  return new Date(wallClock.getTime() + secondsMs - offsetMinutes * MINUTE_MS).toISOString();
}
