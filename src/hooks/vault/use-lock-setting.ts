import { commonStrings } from '../../constants/i18n/common';
import { vaultLockStrings } from '../../constants/i18n/vault-lock';
import { showToast } from '../../stores/toast-store';
import { logError } from '../../utils/log-error';
import { useServices } from '../use-session';
import { useSetting, useUpdateSettings } from '../use-settings';
import { useStrings } from '../use-strings';
import { useLockStore } from './use-lock-store';

interface LockSetting {
  isEnabled: boolean;
  /** Enabling requires a device passcode, and disabling requires authentication. */
  setEnabled(isEnabled: boolean): void;
}

export function useLockSetting(): LockSetting {
  const { biometrics } = useServices();
  const lockStore = useLockStore();
  const updateSettings = useUpdateSettings();
  const strings = useStrings(vaultLockStrings);
  const { cancel } = useStrings(commonStrings);

  async function enableLock(): Promise<void> {
    if (!(await biometrics.hasPasscode())) return showToast(strings.passcodeRequired, 'error');
    lockStore.getState().lock();
    await updateSettings({ vaultLock: true });
  }

  async function disableLock(): Promise<void> {
    const prompt = { promptMessage: strings.disablePrompt, cancelLabel: cancel };
    const result = await lockStore.getState().authenticate(prompt);
    if (result === 'succeeded') await updateSettings({ vaultLock: false });
    if (result === 'failed') showToast(strings.failed, 'error');
    if (result === 'no_passcode') showToast(strings.passcodeRequired, 'error');
  }

  return {
    isEnabled: useSetting('vaultLock'),
    setEnabled: (isEnabled) => void (isEnabled ? enableLock() : disableLock()).catch(logError),
  };
}
