import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { VaultRecord } from '../../domain/vault/document';
import { writeSharedFile, type ShareRequest } from '../../services/vault/shared-files';
import { useLanguage } from '../use-strings';
import { useLockStore } from './use-lock-store';
import { useVault } from './use-vault';

export function useShareDocument(
  record: VaultRecord,
  onShared: () => void,
): UseMutationResult<void, Error, ShareRequest> {
  const vault = useVault();
  const lockStore = useLockStore();
  const language = useLanguage();
  return useMutation({
    async mutationFn(request) {
      const { uri, mimeType } = await writeSharedFile(vault, record, request, language);
      await lockStore.getState().runSystemUi(() => vault.services.sharing.shareFile(uri, mimeType));
    },
    onSuccess: onShared,
  });
}
