import type { ReactElement } from 'react';
import { alertStrings } from '../../constants/i18n/alerts';
import { commonStrings } from '../../constants/i18n/common';
import { usePushRegistration } from '../../hooks/alerts/use-push';
import { usePermission } from '../../hooks/use-permission';
import { useStrings } from '../../hooks/use-strings';
import { logError } from '../../utils/log-error';
import { Notice } from '../ui/Notice';

/** Says whether this phone receives pushes and, if not, why. */
export function PushStatusNotice(): ReactElement | null {
  const { statuses, allow } = useStrings(alertStrings).settings;
  const { openSettings } = useStrings(commonStrings);
  const permission = usePermission('notifications');
  const status = usePushRegistration();

  if (!status) return null;
  if (status === 'active')
    return <Notice icon="notifications-active" tone="green" {...statuses.active} />;
  if (status === 'pending') return <Notice icon="cloud-off" tone="grey" {...statuses.pending} />;
  const permissionAction = {
    label: permission.state === 'blocked' ? openSettings : allow,
    onPress: () => void permission.requestPermission().catch(logError),
  };
  return (
    <Notice
      icon="notifications-off"
      tone="orange"
      {...statuses[status]}
      action={status === 'no_permission' ? permissionAction : undefined}
    />
  );
}
