import { useAlertPolling } from '../../hooks/alerts/use-alerts';
import {
  useAlertChannels,
  usePushListeners,
  usePushRegistration,
} from '../../hooks/alerts/use-push';

export function AlertTasks(): null {
  useAlertChannels();
  useAlertPolling();
  usePushListeners();
  usePushRegistration();
  return null;
}
