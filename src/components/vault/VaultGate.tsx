import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { vaultLockStrings } from '../../constants/i18n/vault-lock';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useServices } from '../../hooks/use-session';
import { useStrings } from '../../hooks/use-strings';
import { useIsVaultLocked } from '../../hooks/vault/use-lock-store';
import { useUnlockPrompt } from '../../hooks/vault/use-unlock-prompt';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';

function LockedScreen(): ReactElement {
  const strings = useStrings(vaultLockStrings);
  const { lastResult, showPrompt } = useUnlockPrompt();
  const messages = {
    failed: strings.failed,
    no_passcode: strings.passcodeRequired,
    cancelled: undefined,
    succeeded: undefined,
  };
  const message = lastResult ? messages[lastResult] : undefined;
  useAnnouncement(message);

  return (
    <Screen>
      {message && <Notice icon="error" tone="orange" text={message} />}
      <EmptyState
        icons={['lock', 'fingerprint', 'badge']}
        tone="violet"
        title={strings.lockedTitle}
        text={strings.lockedText}
        action={{ label: strings.unlock, icon: 'lock-open', onPress: showPrompt }}
      />
    </Screen>
  );
}

/**
 * The root of every vault screen. Locking unmounts `children`, with their sheets and decrypted
 * images, so state that must survive belongs outside it.
 */
export function VaultGate({ children }: { children: ReactNode }): ReactNode {
  const { screenPrivacy } = useServices();
  useFocusEffect(useCallback(() => screenPrivacy.protectScreen(), [screenPrivacy]));
  return useIsVaultLocked() ? <LockedScreen /> : children;
}
