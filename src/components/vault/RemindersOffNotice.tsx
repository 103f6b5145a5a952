import type { ReactElement } from 'react';
import { commonStrings } from '../../constants/i18n/common';
import { vaultStrings } from '../../constants/i18n/vault';
import { usePermission } from '../../hooks/use-permission';
import { useStrings } from '../../hooks/use-strings';
import { useLockStore } from '../../hooks/vault/use-lock-store';
import { logError } from '../../utils/log-error';
import { Notice } from '../ui/Notice';

/** Renders nothing if notifications are allowed. */
export function RemindersOffNotice(): ReactElement | null {
  const { remindersOff } = useStrings(vaultStrings);
  const { openSettings } = useStrings(commonStrings);
  const lockStore = useLockStore();
  const { state, requestPermission } = usePermission('notifications');
  if (state === undefined || state === 'granted') return null;

  return (
    <Notice
      icon="notifications-off"
      tone="orange"
      title={remindersOff.title}
      text={remindersOff.text}
      action={{
        label: state === 'blocked' ? openSettings : remindersOff.action,
        onPress: () => void lockStore.getState().runSystemUi(requestPermission).catch(logError),
      }}
    />
  );
}
