import type { PushDevice } from '@parvis/contract/alerts/push';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { runWithTimeout } from '../../../utils/timeout';
import { isRemoteNotification } from '../notifications';

/** Without a network, iOS neither returns a token nor fails. */
const TOKEN_TIMEOUT_MS = 15_000;

export interface PushMessage {
  title: string;
  body: string;
  /** Not validated. */
  data: unknown;
}

export interface PushChannel {
  /** Rejects if the platform issues no token. */
  register(): Promise<PushDevice>;
  /** Pushes received in the foreground, which the system does not show. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  /** Also called with an unchanged token, after `register`. */
  onToken(listener: (token: string) => void): () => void;
  unregister(): Promise<void>;
}

export const devicePushChannel: PushChannel = {
  async register() {
    const { data } = await runWithTimeout(
      Notifications.getDevicePushTokenAsync(),
      TOKEN_TIMEOUT_MS,
    );
    return { token: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },
  onMessage(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      if (!isRemoteNotification(notification)) return;
      const { title, body, data } = notification.request.content;
      listener({ title: title ?? '', body: body ?? '', data });
    });
    return () => subscription.remove();
  },
  onToken(listener) {
    // Expo Go has no remote push, and on Android it throws from `addPushTokenListener`.
    if (isRunningInExpoGo()) return () => undefined;
    const subscription = Notifications.addPushTokenListener(({ data }) => listener(data));
    return () => subscription.remove();
  },
  unregister: () => Notifications.unregisterForNotificationsAsync(),
};
