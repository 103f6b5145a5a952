import type { AlertSeverity } from '@parvis/contract/alerts/constants';
import {
  compareSeverities,
  getAlertPhase,
  hasAlertEnded,
  type AlertPhase,
} from '@parvis/contract/alerts/rules';
import type { Alert } from '@parvis/contract/alerts/schema';

export interface AlertRead {
  /** The alert's severity when it was read. */
  severity: AlertSeverity;
  /** Epoch milliseconds. */
  readAt: number;
}

/** By alert id. */
export type AlertReads = Record<string, AlertRead>;

export type AlertGroups = Record<Exclude<AlertPhase, 'expired'>, Alert[]>;

function compareStarts(first: Alert, second: Alert): number {
  return Date.parse(first.startsAt) - Date.parse(second.startsAt);
}

function compareEnds(first: Alert, second: Alert): number {
  return Date.parse(first.endsAt ?? first.startsAt) - Date.parse(second.endsAt ?? second.startsAt);
}

/** Active: most severe, then latest, first. Announced: soonest first. Past: last ended first. */
export function groupAlerts(alerts: Alert[], now: Date): AlertGroups {
  const filterByPhase = (phase: AlertPhase): Alert[] =>
    alerts.filter((alert) => getAlertPhase(alert, now) === phase);
  return {
    active: filterByPhase('active').sort(
      (first, second) =>
        compareSeverities(second.severity, first.severity) || compareStarts(second, first),
    ),
    announced: filterByPhase('announced').sort(compareStarts),
    past: filterByPhase('past').sort((first, second) => compareEnds(second, first)),
  };
}

/** Every active red alert, then the latest active orange one if it is later than all of them. */
export function selectBannerAlerts(alerts: Alert[], now: Date): Alert[] {
  const { active } = groupAlerts(alerts, now);
  const redAlerts = active.filter(({ severity }) => severity === 'red');
  const orangeAlert = active.find(({ severity }) => severity === 'orange');
  const isOrangeLatest =
    orangeAlert && redAlerts.every((red) => compareStarts(orangeAlert, red) > 0);
  return isOrangeLatest ? [...redAlerts, orangeAlert] : redAlerts;
}

/** An alert that has ended needs no attention, and is never unread. */
export function isAlertUnread(alert: Alert, reads: AlertReads, now: Date): boolean {
  if (hasAlertEnded(alert, now)) return false;
  const read = reads[alert.id];
  return !read || compareSeverities(alert.severity, read.severity) > 0;
}

/** Whether the alert was ended before its start. */
export function isAlertCancelled({ startsAt, endsAt }: Alert): boolean {
  return endsAt !== null && Date.parse(endsAt) < Date.parse(startsAt);
}
