import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { reconcileReminders } from '../../services/vault/reminders';
import { logError } from '../../utils/log-error';
import { useLanguage } from '../use-strings';
import { invalidateVaultLists } from './use-documents';
import { useVault } from './use-vault';

/** The returned function never rejects: the next reconciliation retries a failure. */
export function useReconcileReminders(): () => Promise<void> {
  const vault = useVault();
  const language = useLanguage();
  const queryClient = useQueryClient();
  return useCallback(async () => {
    try {
      if (await reconcileReminders(vault, language)) await invalidateVaultLists(queryClient);
    } catch (error) {
      logError(error);
    }
  }, [vault, language, queryClient]);
}
