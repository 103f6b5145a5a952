import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { commonStrings } from '../../constants/i18n/common';
import { vaultLockStrings } from '../../constants/i18n/vault-lock';
import type { AuthenticationResult } from '../../services/device/vault/biometrics';
import { useStrings } from '../use-strings';
import { useLockStore } from './use-lock-store';

interface UnlockPrompt {
  lastResult: AuthenticationResult | null;
  showPrompt(): void;
}

/** Prompts when the screen gains focus, and when the resident returns to the app. */
export function useUnlockPrompt(): UnlockPrompt {
  const { authenticate, resumeCount } = useStore(useLockStore());
  const isFocused = useIsFocused();
  const { unlockPrompt } = useStrings(vaultLockStrings);
  const { cancel } = useStrings(commonStrings);
  const [lastResult, setLastResult] = useState<AuthenticationResult | null>(null);

  function showPrompt(): void {
    void authenticate({ promptMessage: unlockPrompt, cancelLabel: cancel }).then(setLastResult);
  }

  const showPromptIfVisible = useEffectEvent(() => {
    if (isFocused && AppState.currentState !== 'background') showPrompt();
  });
  useEffect(() => showPromptIfVisible(), [isFocused, resumeCount]);

  return { lastResult, showPrompt };
}
