import type { AlertSeverity } from '@parvis/contract/alerts/constants';
import type { PushData } from '@parvis/contract/alerts/push';
import {
  getAlertChannelId,
  getAlertCollapseId,
  getAlertPhase,
} from '@parvis/contract/alerts/rules';
import type { Alert } from '@parvis/contract/alerts/schema';
import { DAY_MS } from '@parvis/contract/time';
import { truncateText } from '../../shared/truncate-text';

/** Keeps the payload well under the 4 KB that APNs and FCM accept. */
const MAX_BODY_LENGTH = 300;

const SEVERITY_LABELS: Record<AlertSeverity, string> = {
  info: 'Information',
  yellow: 'Alerte jaune',
  orange: 'Alerte orange',
  red: 'Alerte rouge',
};

export interface AlertNotification {
  title: string;
  body: string;
  collapseId: string;
  channelId: string;
  priority: 'high' | 'normal';
  /** The platforms drop the push if the phone stays unreachable until then. */
  expiresAt: string;
  data: PushData;
}

/** `lundi 11 janvier à 18:00` */
export function formatLocalTime(instant: string, timeZone: string): string {
  return new Intl.DateTimeFormat('fr-FR', {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    hour: '2-digit',
    minute: '2-digit',
    timeZone,
  }).format(new Date(instant));
}

export function createAlertNotification(
  alert: Alert,
  timeZone: string,
  now: Date,
): AlertNotification {
  const { id, departmentCode, category, severity, hazard } = alert;
  const isAnnounced = getAlertPhase(alert, now) === 'announced';
  const start = isAnnounced ? `, à partir du ${formatLocalTime(alert.startsAt, timeZone)}` : '';
  // `topic` lets a phone that is offline at the tap show the matching built-in advice.
  const url = `parvis://alerts/${id}?topic=${hazard ?? category}`;
  return {
    title: `${SEVERITY_LABELS[severity]} · ${alert.title}`,
    body: truncateText(`${alert.area}${start}. ${alert.body}`, MAX_BODY_LENGTH),
    collapseId: getAlertCollapseId(id),
    channelId: getAlertChannelId(severity),
    priority: severity === 'info' ? 'normal' : 'high',
    expiresAt: alert.endsAt ?? new Date(now.getTime() + DAY_MS).toISOString(),
    data: { alertId: id, departmentCode, category, severity, url },
  };
}
