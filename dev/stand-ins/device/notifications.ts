import type {
  LocalNotification,
  NotificationChannel,
  NotificationService,
} from '../../../src/services/device/notifications';
import type { KeyValueStore } from './key-value-store';
import { createPermissionStandIn, type PermissionStandIn } from './permission';

export interface NotificationStandIn extends NotificationService, PermissionStandIn {
  channels: Map<string, NotificationChannel>;
  shown: LocalNotification[];
  scheduled: Map<string, LocalNotification & { date: Date }>;
  /** Delivers a tap to the running app, or holds it for the next launch. */
  tapNotification(url: string): void;
}

export function createNotificationStandIn(store: KeyValueStore): NotificationStandIn {
  const channels: NotificationStandIn['channels'] = new Map();
  const shown: LocalNotification[] = [];
  const scheduled: NotificationStandIn['scheduled'] = new Map();
  const tapListeners = new Set<(url: string) => void>();
  const launchUrls: string[] = [];

  return {
    ...createPermissionStandIn(store, 'notifications'),
    channels,
    shown,
    scheduled,
    configureChannel: async (channel) => void channels.set(channel.id, channel),
    show: async (notification) => void shown.push(notification),
    schedule: async (notification, date) =>
      void scheduled.set(notification.id, { ...notification, date }),
    cancel: async (id) => void scheduled.delete(id),
    listScheduledIds: async () => [...scheduled.keys()],
    async clearAll() {
      scheduled.clear();
      shown.length = 0;
    },
    consumeLaunchUrl: () => launchUrls.pop() ?? null,
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    tapNotification(url) {
      if (tapListeners.size === 0) launchUrls.push(url);
      tapListeners.forEach((listener) => listener(url));
    },
  };
}
