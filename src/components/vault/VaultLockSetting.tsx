import type { ReactElement } from 'react';
import { vaultLockStrings } from '../../constants/i18n/vault-lock';
import { useStrings } from '../../hooks/use-strings';
import { useLockSetting } from '../../hooks/vault/use-lock-setting';
import { SwitchRow } from '../ui/SwitchRow';

export function VaultLockSetting(): ReactElement {
  const { settingTitle, settingSubtitle } = useStrings(vaultLockStrings);
  const { isEnabled, setEnabled } = useLockSetting();
  return (
    <SwitchRow
      icon="lock"
      tone="violet"
      title={settingTitle}
      subtitle={settingSubtitle}
      isOn={isEnabled}
      onChange={setEnabled}
    />
  );
}
