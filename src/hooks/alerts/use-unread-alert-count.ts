import { useNow } from '../use-now';
import { useUnreadPredicate } from './use-alert-reads';
import { useAlerts } from './use-alerts';

export function useUnreadAlertCount(): number {
  const { data: alerts = [] } = useAlerts();
  const isUnread = useUnreadPredicate(useNow());
  return alerts.filter(isUnread).length;
}
