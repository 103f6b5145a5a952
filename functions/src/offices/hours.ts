import { openingPeriodSchema, type OpeningPeriod } from '@parvis/contract/offices/schema';
import { normalizeText } from '@parvis/contract/text';

const WEEKDAY_NAMES = [
  ['lundi', 'mon'],
  ['mardi', 'tue'],
  ['mercredi', 'wed'],
  ['jeudi', 'thu'],
  ['vendredi', 'fri'],
  ['samedi', 'sat'],
  ['dimanche', 'sun'],
];

export interface WeekdayRange {
  firstDay: string;
  lastDay: string;
  times: [open: string, close: string][];
}

function parseWeekday(name: string): number {
  const index = WEEKDAY_NAMES.findIndex((names) => names.includes(normalizeText(name)));
  if (index === -1) throw new Error(`"${name}" is not a weekday such as mon or lundi`);
  return index + 1;
}

/** `8:30` and `08:30:00` give `08:30`. */
function normalizeClockTime(time: string): string {
  return time.replace(/^(\d:)/, '0$1').replace(/^(\d{2}:\d{2}):\d{2}$/, '$1');
}

function createPeriod(weekday: number, open: string, close: string): OpeningPeriod {
  const period = openingPeriodSchema.safeParse({
    weekday,
    open: normalizeClockTime(open),
    close: normalizeClockTime(close).replace('00:00', '24:00'),
  });
  if (period.success) return period.data;
  throw new Error(`"${open}-${close}" is not a period within one day, such as 08:30-12:00`);
}

/** One period per weekday and time, in order. Throws on an invalid weekday or time. */
export function expandWeekdayRanges(ranges: WeekdayRange[]): OpeningPeriod[] {
  const periods = ranges.flatMap(({ firstDay, lastDay, times }) => {
    if (times.length === 0) throw new Error(`The range that starts on "${firstDay}" has no times`);
    const firstWeekday = parseWeekday(firstDay);
    // A range may pass the end of the week, as from Saturday to Monday.
    const dayCount = ((parseWeekday(lastDay) - firstWeekday + 7) % 7) + 1;
    return Array.from({ length: dayCount }, (_, index) =>
      times.map(([open, close]) => createPeriod(((firstWeekday + index - 1) % 7) + 1, open, close)),
    ).flat();
  });
  return periods.sort(
    (first, second) => first.weekday - second.weekday || first.open.localeCompare(second.open),
  );
}

/** Parses `mon-fri 08:30-12:30 14:00-16:00; sat 09:00-12:00`. Throws on any other form. */
export function parseHours(text: string): OpeningPeriod[] {
  const ranges = text.split(';').map((range): WeekdayRange => {
    const [, firstDay, lastDay = firstDay, times] =
      /^(\w+)(?:-(\w+))?((?:\s+[\d:]+-[\d:]+)+)$/.exec(range.trim()) ?? [];
    if (!firstDay || !lastDay || !times) {
      throw new Error(`"${range.trim()}" is not a range such as "mon-fri 08:30-12:00 14:00-16:00"`);
    }
    const timePairs = times.trim().split(/\s+/);
    return {
      firstDay,
      lastDay,
      times: timePairs.map((pair) => pair.split('-') as [string, string]),
    };
  });
  return expandWeekdayRanges(ranges);
}
