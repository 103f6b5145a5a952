import * as Notifications from 'expo-notifications';
import { getPermissionState, type PermissionState } from './permission';

export interface LocalNotification {
  /** Reusing an id replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  /** The `parvis://` deep link that a tap opens. */
  url: string;
  channelId: string;
}

export interface NotificationChannel {
  id: string;
  name: string;
  importance: 'low' | 'default' | 'high' | 'max';
}

export interface NotificationService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Creates or renames an Android channel; does nothing on iOS. */
  configureChannel(channel: NotificationChannel): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  /** `date` must be in the future: Android drops a past one silently. */
  schedule(notification: LocalNotification, date: Date): Promise<void>;
  cancel(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Cancels the scheduled notifications and dismisses the delivered ones. */
  clearAll(): Promise<void>;
  /** The `url` of the notification whose tap launched the app, returned once. */
  consumeLaunchUrl(): string | null;
  subscribeToTaps(listener: (url: string) => void): () => void;
}

export function isRemoteNotification({
  request: { trigger },
}: Notifications.Notification): boolean {
  return !!trigger && 'type' in trigger && trigger.type === 'push';
}

function getResponseUrl(response: Notifications.NotificationResponse | null): string | null {
  const url = response?.notification.request.content.data?.url;
  return typeof url === 'string' ? url : null;
}

async function scheduleNotification(
  { id, title, body, url }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { url }, sound: 'default' },
    trigger,
  });
}

export function createDeviceNotifications(): NotificationService {
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      // The app filters a foreground push and then shows its own copy, so the original is hidden.
      const isShown = !isRemoteNotification(notification);
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });

  return {
    getPermission: async () => getPermissionState(await Notifications.getPermissionsAsync()),
    requestPermission: async () =>
      getPermissionState(await Notifications.requestPermissionsAsync()),
    async configureChannel({ id, name, importance }) {
      const { LOW, DEFAULT, HIGH, MAX } = Notifications.AndroidImportance;
      await Notifications.setNotificationChannelAsync(id, {
        name,
        importance: { low: LOW, default: DEFAULT, high: HIGH, max: MAX }[importance],
      });
    },
    show: (notification) =>
      scheduleNotification(notification, { channelId: notification.channelId }),
    schedule: (notification, date) =>
      scheduleNotification(notification, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: notification.channelId,
      }),
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    async clearAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    consumeLaunchUrl() {
      const url = getResponseUrl(Notifications.getLastNotificationResponse());
      Notifications.clearLastNotificationResponse();
      return url;
    },
    subscribeToTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        const url = getResponseUrl(response);
        Notifications.clearLastNotificationResponse();
        if (url) listener(url);
      });
      return () => subscription.remove();
    },
  };
}
