import { useAlertPolling } from '../../hooks/alerts/use-alerts';
import { usePushRegistration } from '../../hooks/alerts/use-push';

export function AlertTasks(): null {
  useAlertPolling();
  usePushRegistration();
  return null;
}
