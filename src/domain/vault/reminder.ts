import { addDays, createLocalDate, getCalendarDate } from '../calendar-date';
import type { VaultRecord } from './document';

const REMINDER_HOUR = 9;

export type ReminderPlan = { status: 'none' | 'fired' } | { status: 'pending'; date: Date };

function getNextReminderDay(now: Date): string {
  const today = getCalendarDate(now);
  return createLocalDate(today, REMINDER_HOUR) > now ? today : addDays(today, 1);
}

/**
 * 09:00 local time on `expiresOn` minus `remindDaysBefore`, or the next 09:00 if that is past.
 * A reminder fires once, and never after `expiresOn`.
 */
export function planReminder(
  record: Pick<VaultRecord, 'expiresOn' | 'remindDaysBefore' | 'remindAt'>,
  now: Date,
): ReminderPlan {
  const { expiresOn, remindDaysBefore, remindAt } = record;
  if (remindAt !== null && new Date(remindAt) <= now) return { status: 'fired' };
  const nextDay = getNextReminderDay(now);
  if (expiresOn === null || expiresOn < nextDay) return { status: 'none' };
  const dueDay = addDays(expiresOn, -remindDaysBefore);
  const date = createLocalDate(dueDay > nextDay ? dueDay : nextDay, REMINDER_HOUR);
  return { status: 'pending', date };
}
