import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { commonStrings } from '../../constants/i18n/common';
import { vaultStrings } from '../../constants/i18n/vault';
import { vaultEditorStrings } from '../../constants/i18n/vault-editor';
import type { DocumentInput } from '../../domain/vault/document-form';
import { getExpiryStatus } from '../../domain/vault/expiry';
import { removeDraft } from '../../services/vault/drafts';
import { deleteDocument, saveDocument } from '../../services/vault/write-documents';
import { showToast } from '../../stores/toast-store';
import { logError } from '../../utils/log-error';
import { usePermission } from '../use-permission';
import { useStrings } from '../use-strings';
import { invalidateVaultLists } from './use-documents';
import { useLockStore } from './use-lock-store';
import { useReconcileReminders } from './use-reconcile-reminders';
import { useVault } from './use-vault';

/** Also requests the notification permission, if the document needs a reminder. */
export function useSaveDocument(
  documentId: string | null,
  onSaved: () => void,
): UseMutationResult<void, Error, DocumentInput> {
  const vault = useVault();
  const lockStore = useLockStore();
  const queryClient = useQueryClient();
  const permission = usePermission('notifications');
  const reconcileReminders = useReconcileReminders();
  const { saved } = useStrings(vaultEditorStrings);
  const { saveFailed } = useStrings(commonStrings);

  return useMutation({
    mutationFn: (input) => saveDocument(vault, documentId, input),
    async onSuccess(_result, input) {
      const needsReminder = !['expired', 'no_expiry'].includes(getExpiryStatus(input, new Date()));
      if (needsReminder && permission.state === 'requestable') {
        await lockStore.getState().runSystemUi(permission.requestPermission).catch(logError);
      }
      await removeDraft(vault, documentId).catch(logError);
      await reconcileReminders();
      await invalidateVaultLists(queryClient);
      showToast(saved);
      onSaved();
    },
    onError: () => showToast(saveFailed, 'error'),
  });
}

export function useDeleteDocument(
  documentId: string,
  onDeleted: () => void,
): UseMutationResult<void, Error, void> {
  const vault = useVault();
  const queryClient = useQueryClient();
  const reconcileReminders = useReconcileReminders();
  const { deletion } = useStrings(vaultStrings);

  return useMutation({
    mutationFn: () => deleteDocument(vault, documentId),
    async onSuccess() {
      await removeDraft(vault, documentId).catch(logError);
      await reconcileReminders();
      showToast(deletion.done);
      onDeleted();
      await invalidateVaultLists(queryClient);
    },
    onError: () => showToast(deletion.failed, 'error'),
  });
}
