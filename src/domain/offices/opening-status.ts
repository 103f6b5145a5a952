import type { Office, OpeningPeriod } from '@parvis/contract/offices/schema';
import { addDays, getIsoWeekday } from '../calendar-date';
import type { LocalTime } from './local-time';

/** Enough for an office that opens once a week, on a day that is a holiday twice in a row. */
const SEARCH_DAY_COUNT = 28;
const END_OF_DAY = '24:00';

type Schedule = Pick<Office, 'hours' | 'closedDates'>;
type TimeRange = Pick<OpeningPeriod, 'open' | 'close'>;

/** `nextChange` is null if the state lasts beyond the search. */
export type OpeningStatus =
  { state: 'unknown' } | { state: 'open' | 'closed' | 'holiday'; nextChange: LocalTime | null };

export interface DaySchedule {
  date: string;
  isHoliday: boolean;
  /** In order, with touching and overlapping periods merged. Empty on a holiday. */
  ranges: TimeRange[];
}

function getDaySchedule({ hours, closedDates }: Schedule, date: string): DaySchedule {
  const isHoliday = closedDates.includes(date);
  const weekday = getIsoWeekday(date);
  const periods = isHoliday ? [] : hours.filter((period) => period.weekday === weekday);
  const ranges: TimeRange[] = [];
  for (const { open, close } of periods.sort((first, second) =>
    first.open < second.open ? -1 : 1,
  )) {
    const lastRange = ranges.at(-1);
    if (!lastRange || open > lastRange.close) ranges.push({ open, close });
    else if (close > lastRange.close) lastRange.close = close;
  }
  return { date, isHoliday, ranges };
}

/** The next seven days, `today` included, ordered from Monday to Sunday. */
export function getWeekSchedule(schedule: Schedule, today: string): DaySchedule[] {
  return Array.from({ length: 7 }, (_, index) =>
    getDaySchedule(schedule, addDays(today, (index + 8 - getIsoWeekday(today)) % 7)),
  );
}

function findNextOpening(schedule: Schedule, now: LocalTime): LocalTime | null {
  for (let dayOffset = 0; dayOffset < SEARCH_DAY_COUNT; dayOffset += 1) {
    const { date, ranges } = getDaySchedule(schedule, addDays(now.date, dayOffset));
    const range = ranges.find(({ open }) => dayOffset > 0 || open > now.time);
    if (range) return { date, time: range.open };
  }
  return null;
}

/** Follows a range that ends at midnight into the next day's. */
function findNextClosing(schedule: Schedule, today: string, range: TimeRange): LocalTime | null {
  let closing = { date: today, time: range.close };
  for (let dayOffset = 1; dayOffset < SEARCH_DAY_COUNT; dayOffset += 1) {
    if (closing.time !== END_OF_DAY) return closing;
    const { date, ranges } = getDaySchedule(schedule, addDays(today, dayOffset));
    if (ranges[0]?.open !== '00:00') return closing;
    closing = { date, time: ranges[0].close };
  }
  return null;
}

/** `now` is read in the department's time zone. */
export function getOpeningStatus(schedule: Schedule, now: LocalTime): OpeningStatus {
  if (schedule.hours.length === 0) return { state: 'unknown' };
  const { isHoliday, ranges } = getDaySchedule(schedule, now.date);
  const range = ranges.find(({ open, close }) => open <= now.time && now.time < close);
  if (range) return { state: 'open', nextChange: findNextClosing(schedule, now.date, range) };
  return { state: isHoliday ? 'holiday' : 'closed', nextChange: findNextOpening(schedule, now) };
}
