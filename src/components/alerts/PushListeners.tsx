import { useAlertChannels, usePushListeners } from '../../hooks/alerts/use-push';

export function PushListeners(): null {
  useAlertChannels();
  usePushListeners();
  return null;
}
