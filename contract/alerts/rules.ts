import { DAY_MS } from '../time';
import { ALERT_HISTORY_DAY_COUNT, ALERT_SEVERITIES, type AlertSeverity } from './constants';
import type { Alert } from './schema';

/** `expired` alerts ended before the history period, and are listed nowhere. */
export type AlertPhase = 'announced' | 'active' | 'past' | 'expired';

export function getAlertPhase({ startsAt, endsAt, updatedAt }: Alert, now: Date): AlertPhase {
  // `updatedAt` has passed, even if a slow clock says otherwise.
  const time = Math.max(now.getTime(), Date.parse(updatedAt));
  const endTime = endsAt === null ? Infinity : Date.parse(endsAt);
  if (time >= endTime + ALERT_HISTORY_DAY_COUNT * DAY_MS) return 'expired';
  if (time >= endTime) return 'past';
  return time >= Date.parse(startsAt) ? 'active' : 'announced';
}

export function hasAlertEnded(alert: Alert, now: Date): boolean {
  const phase = getAlertPhase(alert, now);
  return phase === 'past' || phase === 'expired';
}

/** Positive if `first` is more severe than `second`. */
export function compareSeverities(first: AlertSeverity, second: AlertSeverity): number {
  return ALERT_SEVERITIES.indexOf(first) - ALERT_SEVERITIES.indexOf(second);
}

export function getAlertChannelId(severity: AlertSeverity): string {
  return `alerts-${severity}`;
}

/** Notifications with the same id replace one another in the system's list. */
export function getAlertCollapseId(alertId: string): string {
  return `alert-${alertId}`;
}
