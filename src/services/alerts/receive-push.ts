import { pushDataSchema } from '@parvis/contract/alerts/push';
import { getAlertChannelId, getAlertCollapseId } from '@parvis/contract/alerts/rules';
import { recordAlertNotification } from '../../storage/alerts/alert-marks';
import type { PushMessage } from '../device/alerts/push-channel';
import type { Session } from '../session';
import { resyncAlerts } from './alert-query';

async function showPush(
  { services, database, settingsStore, signal }: Session,
  { title, body, data }: PushMessage,
): Promise<void> {
  const push = pushDataSchema.safeParse(data).data;
  if (!push) return;
  // The server's registration lags behind a change made offline.
  const { departmentCode, alertCategories } = settingsStore.getState();
  if (push.departmentCode !== departmentCode || !alertCategories.includes(push.category)) return;
  if ((await services.notifications.getPermission()) !== 'granted') return;

  // If the storage is full, a possible duplicate is better than a missed alert.
  const isNew = await recordAlertNotification(
    database,
    push.alertId,
    push.severity,
    Date.now(),
  ).catch(() => !signal.aborted);
  if (!isNew) return;
  await services.notifications.show({
    id: getAlertCollapseId(push.alertId),
    title,
    body,
    url: push.url,
    channelId: getAlertChannelId(push.severity),
  });
}

/** Handles a push that arrives in the foreground. */
export async function receivePush(session: Session, message: PushMessage): Promise<void> {
  await Promise.all([showPush(session, message), resyncAlerts(session)]);
}
