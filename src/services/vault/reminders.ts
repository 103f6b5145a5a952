import type { Language } from '@parvis/contract/primitives';
import { vaultStrings } from '../../constants/i18n/vault';
import { vaultRenewalStrings } from '../../constants/i18n/vault-renewal';
import type { VaultRecord } from '../../domain/vault/document';
import { planReminder } from '../../domain/vault/reminder';
import { listRecords, saveRecord } from '../../storage/vault/records';
import { formatLongDate } from '../../utils/format-date';
import type { LocalNotification } from '../device/notifications';
import type { Vault } from './vault';

const CHANNEL_ID = 'vault-reminders';
const NOTIFICATION_ID_PREFIX = 'vault-';

/** iOS retains 64 pending notifications per app. Later ones wait for a later reconciliation. */
export const MAX_SCHEDULED_REMINDERS = 60;

function getNotificationId(record: VaultRecord): string {
  return `${NOTIFICATION_ID_PREFIX}${record.id}`;
}

/** The system stores this text unencrypted, so it holds neither the label nor the number. */
function createNotification(record: VaultRecord, language: Language): LocalNotification {
  const { notification } = vaultRenewalStrings[language];
  const expiryDate = formatLongDate(record.expiresOn ?? '', language);
  return {
    id: getNotificationId(record),
    channelId: CHANNEL_ID,
    title: notification.title(vaultStrings[language].typeNouns[record.type]),
    body: notification.body(expiryDate),
    url: `parvis://vault/${record.id}`,
  };
}

/** The date of each reminder to schedule, by document id. */
function selectReminderDates(records: VaultRecord[], now: Date): Map<string, Date> {
  const reminders = records.flatMap((record): [string, Date][] => {
    const plan = planReminder(record, now);
    return plan.status === 'pending' ? [[record.id, plan.date]] : [];
  });
  reminders.sort(([, firstDate], [, secondDate]) => firstDate.getTime() - secondDate.getTime());
  return new Map(reminders.slice(0, MAX_SCHEDULED_REMINDERS));
}

async function cancelRemindersExcept({ services }: Vault, records: VaultRecord[]): Promise<void> {
  const retainedIds = new Set(records.map(getNotificationId));
  for (const id of await services.notifications.listScheduledIds()) {
    const isObsolete = id.startsWith(NOTIFICATION_ID_PREFIX) && !retainedIds.has(id);
    if (isObsolete) await services.notifications.cancel(id);
  }
}

/**
 * Makes the scheduled notifications match the documents, and resolves to whether a row changed.
 * Pending reminders are always scheduled again: the language or time zone may have changed, and
 * Android still lists the alarms that a forced stop has dropped.
 */
export function reconcileReminders(vault: Vault, language: Language): Promise<boolean> {
  const { notifications } = vault.services;
  return vault.runExclusive(async () => {
    const now = new Date();
    const records = await listRecords(vault.database);
    const isGranted = (await notifications.getPermission()) === 'granted';
    const dates = selectReminderDates(isGranted ? records : [], now);
    const hasFired = (record: VaultRecord): boolean => planReminder(record, now).status === 'fired';

    // Android delivers alarms late, so a reminder that is already due is not cancelled.
    const retainedRecords = records.filter((record) => dates.has(record.id) || hasFired(record));
    await cancelRemindersExcept(vault, retainedRecords);
    if (dates.size > 0) {
      const name = vaultRenewalStrings[language].notification.channel;
      await notifications.configureChannel({ id: CHANNEL_ID, name, importance: 'default' });
    }

    let hasChanged = false;
    for (const record of records.filter((candidate) => !hasFired(candidate))) {
      const date = dates.get(record.id);
      if (date) await notifications.schedule(createNotification(record, language), date);
      const remindAt = date?.toISOString() ?? null;
      if (remindAt === record.remindAt) continue;
      const notificationId = date ? getNotificationId(record) : null;
      await saveRecord(vault.database, { ...record, remindAt, notificationId });
      hasChanged = true;
    }
    return hasChanged;
  });
}
