import type { Language } from '@parvis/contract/primitives';
import { officeStrings } from '../constants/i18n/offices';
import { addDays, getIsoWeekday } from '../domain/calendar-date';
import type { LocalTime } from '../domain/offices/local-time';
import type { OpeningStatus } from '../domain/offices/opening-status';
import { formatClockTime, formatRelativeDay, formatWeekday } from './format-date';

/** `à 14 h`, `demain à 9 h`, `lundi à 9 h`, or `le 8 janvier à 9 h`, seen from the date `today`. */
export function formatLocalTime(
  { date, time }: LocalTime,
  today: string,
  language: Language,
): string {
  const clockTime = officeStrings[language].status.at(formatClockTime(time, language));
  if (date === today) return clockTime;
  const isLaterThisWeek = date > addDays(today, 1) && date < addDays(today, 7);
  const day = isLaterThisWeek
    ? formatWeekday(getIsoWeekday(date), language)
    : formatRelativeDay(date, new Date(`${today}T12:00`), language);
  return `${day} ${clockTime}`;
}

/** `Ouvert · ferme à 15 h 30` */
export function formatOpeningStatus(
  status: OpeningStatus,
  today: string,
  language: Language,
): string {
  const strings = officeStrings[language].status;
  if (status.state === 'unknown' || !status.nextChange) return strings[status.state];
  const formatChange = status.state === 'open' ? strings.closes : strings.opens;
  const changeTime = formatLocalTime(status.nextChange, today, language);
  return `${strings[status.state]} · ${formatChange(changeTime)}`;
}
