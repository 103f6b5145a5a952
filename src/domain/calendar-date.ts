import { DAY_MS } from '@parvis/contract/time';

/** Calendar dates are `YYYY-MM-DD` strings: they name the same day in every time zone. */

function formatUtcDate(timestamp: number): string {
  return new Date(timestamp).toISOString().slice(0, 10);
}

/** The day of `instant` in the device's time zone. */
export function getCalendarDate(instant: Date): string {
  return formatUtcDate(Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate()));
}

/** The instant of `hour` o'clock on `date` in the device's time zone. */
export function createLocalDate(date: string, hour: number): Date {
  const midnight = new Date(date);
  return new Date(midnight.getUTCFullYear(), midnight.getUTCMonth(), midnight.getUTCDate(), hour);
}

export function addDays(date: string, dayCount: number): string {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** A day that the resulting month lacks becomes its last day. */
export function addMonths(date: string, monthCount: number): string {
  const midnight = new Date(date);
  const year = midnight.getUTCFullYear();
  const month = midnight.getUTCMonth() + monthCount;
  const lastDayOfMonth = Date.UTC(year, month + 1, 0);
  return formatUtcDate(Math.min(Date.UTC(year, month, midnight.getUTCDate()), lastDayOfMonth));
}

/** Negative if `date` is past. */
export function countDaysUntil(date: string, now: Date): number {
  return (Date.parse(date) - Date.parse(getCalendarDate(now))) / DAY_MS;
}

/** 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}
