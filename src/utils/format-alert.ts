import { getAlertPhase } from '@parvis/contract/alerts/rules';
import type { Alert } from '@parvis/contract/alerts/schema';
import type { Language } from '@parvis/contract/primitives';
import moment from 'moment';
import { alertStrings } from '../constants/i18n/alerts';
import {
  formatDayMonth,
  formatLongDate,
  formatRelativeDateTime,
  formatRelativeDay,
  formatTime,
} from './format-date';
import { isAlertCancelled } from '../domain/alerts/alert-list';

function formatEnd(endsAt: string, now: Date, language: Language): string {
  const { period } = alertStrings[language];
  const time = formatTime(endsAt, language);
  if (moment(endsAt).isSame(now, 'day')) return period.until(time);
  if (moment(endsAt).subtract(1, 'day').isSame(now, 'day')) {
    return period.until(`${formatRelativeDay(endsAt, now, language)} ${time}`);
  }
  return period.untilDate(formatDayMonth(endsAt, language));
}

/** `jusqu’à 18 h`, `débute demain à 7 h` or `terminée le 8 janvier` */
export function formatAlertPeriod(alert: Alert, now: Date, language: Language): string {
  const { period } = alertStrings[language];
  const phase = getAlertPhase(alert, now);
  if (phase === 'announced') {
    return period.starts(formatRelativeDateTime(alert.startsAt, now, language));
  }
  if (alert.endsAt === null) return period.openEnded;
  if (phase === 'active') return formatEnd(alert.endsAt, now, language);
  // A listed alert ended at most 30 days ago, so its year is left out.
  const endDay = formatRelativeDay(alert.endsAt, now, language).replace(/ \d{4}$/, '');
  return isAlertCancelled(alert) ? period.cancelled(endDay) : period.ended(endDay);
}

/** Dates are absolute, since the message may be read days later. */
export function createShareText(alert: Alert, departmentName: string, language: Language): string {
  const { levels, detail, period } = alertStrings[language];
  const colon = language === 'fr' ? '\u00A0:' : ':';
  const formatInstant = (instant: string): string =>
    `${formatLongDate(instant, language)}, ${formatTime(instant, language)}`;
  return [
    `${levels[alert.severity]} · ${alert.title}`,
    `${detail.area}${colon} ${alert.area} (${departmentName})`,
    `${detail.start}${colon} ${formatInstant(alert.startsAt)}`,
    `${detail.end}${colon} ${alert.endsAt ? formatInstant(alert.endsAt) : period.openEnded}`,
    '',
    alert.body,
    ...alert.advice.map((instruction) => `• ${instruction}`),
  ].join('\n');
}
