import { ALERT_SEVERITIES, type AlertSeverity } from '@parvis/contract/alerts/constants';
import { getAlertChannelId } from '@parvis/contract/alerts/rules';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { alertStrings } from '../../constants/i18n/alerts';
import { receivePush } from '../../services/alerts/receive-push';
import {
  syncPushRegistration,
  type PushStatus,
} from '../../services/alerts/sync-push-registration';
import type { NotificationChannel } from '../../services/device/notifications';
import { logError } from '../../utils/log-error';
import { useIsOnline } from '../use-connectivity';
import { usePermission } from '../use-permission';
import { useServices, useSession } from '../use-session';
import { useSetting } from '../use-settings';
import { useStrings } from '../use-strings';

const QUERY_KEY = ['pushRegistration'];
const RETRY_INTERVAL_MS = 60_000;

const CHANNEL_IMPORTANCES: Record<AlertSeverity, NotificationChannel['importance']> = {
  info: 'low',
  yellow: 'default',
  orange: 'high',
  red: 'max',
};

/**
 * Keeps the server's registration up to date: on a change of its inputs, on foreground and on
 * reconnection. The status is undefined until known, and `pending` while a change is unsent.
 */
export function usePushRegistration(): PushStatus | 'pending' | undefined {
  const session = useSession();
  const isOnline = useIsOnline();
  const { state: permission } = usePermission('notifications');
  const { data: status, isError } = useQuery({
    queryKey: [
      ...QUERY_KEY,
      permission,
      useSetting('departmentCode'),
      useSetting('alertCategories'),
    ],
    queryFn: () => syncPushRegistration(session),
    enabled: permission !== undefined,
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : false),
  });

  if (permission && permission !== 'granted') return 'no_permission';
  // The platforms need a network to issue a token.
  return isError || (status === 'no_token' && !isOnline) ? 'pending' : status;
}

export function usePushListeners(): void {
  const session = useSession();
  const { pushChannel } = session.services;

  useEffect(
    () => pushChannel.onMessage((message) => void receivePush(session, message).catch(logError)),
    [pushChannel, session],
  );

  useEffect(() => {
    let lastToken = session.settingsStore.getState().pushToken;
    return pushChannel.onToken((token) => {
      // Each sync asks for the token, which emits it again: only a change may start another.
      if (token === lastToken) return;
      lastToken = token;
      void session.queryClient
        .cancelQueries({ queryKey: QUERY_KEY })
        .then(() => session.queryClient.invalidateQueries({ queryKey: QUERY_KEY }));
    });
  }, [pushChannel, session]);
}

/** One Android channel per severity, named in the app's language. */
export function useAlertChannels(): void {
  const { notifications } = useServices();
  const { levels } = useStrings(alertStrings);
  useEffect(() => {
    for (const severity of ALERT_SEVERITIES) {
      const channel = {
        id: getAlertChannelId(severity),
        name: levels[severity],
        importance: CHANNEL_IMPORTANCES[severity],
      };
      notifications.configureChannel(channel).catch(logError);
    }
  }, [notifications, levels]);
}
