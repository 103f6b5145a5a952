import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { vaultStrings } from '../../constants/i18n/vault';
import { vaultShareStrings } from '../../constants/i18n/vault-share';
import type { VaultRecord } from '../../domain/vault/document';
import { UnreadableImageError } from '../../services/vault/read-documents';
import { exportDocument, type ShareRequest } from '../../services/vault/export-document';
import { showToast } from '../../stores/toast-store';
import { useLanguage, useStrings } from '../use-strings';
import { useVault } from './use-vault';

export function useShareDocument(
  record: VaultRecord,
): UseMutationResult<void, Error, ShareRequest> {
  const vault = useVault();
  const language = useLanguage();
  const { problems } = useStrings(vaultStrings);
  const { failed } = useStrings(vaultShareStrings);
  return useMutation({
    async mutationFn(request) {
      const { uri, mimeType } = await exportDocument(vault, record, request, language);
      await vault.services.sharing.shareFile(uri, mimeType);
    },
    onError(error) {
      const isUnreadable = error instanceof UnreadableImageError;
      showToast(isUnreadable ? problems[error.problem].text : failed, 'error');
    },
  });
}
