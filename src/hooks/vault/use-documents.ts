import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import type { StoredImage, VaultDocument, VaultRecord } from '../../domain/vault/document';
import { listDraftDocumentIds } from '../../services/vault/drafts';
import { listDocuments, readImage } from '../../services/vault/read-documents';
import { listRecords } from '../../storage/vault/records';
import { createJpegDataUri } from '../../utils/bytes';
import { useIsVaultLocked } from './use-lock-store';
import { useVault } from './use-vault';

const LIST_QUERY_KEY = 'vaultList';

/** Reloads the records, documents and drafts. Images are immutable, and keyed by path. */
export function invalidateVaultLists(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [LIST_QUERY_KEY] });
}

/** Decrypts nothing. Empty while the vault is locked. */
export function useVaultRecords(): VaultRecord[] {
  const { database } = useVault();
  const isLocked = useIsVaultLocked();
  const { data } = useQuery({
    queryKey: [LIST_QUERY_KEY, 'records'],
    queryFn: () => listRecords(database),
    enabled: !isLocked,
    staleTime: Infinity,
  });
  return isLocked ? [] : (data ?? []);
}

/** For use inside `VaultGate`. */
export function useDocuments(): UseQueryResult<VaultDocument[]> {
  const vault = useVault();
  return useQuery({
    queryKey: [LIST_QUERY_KEY, 'documents'],
    queryFn: () => listDocuments(vault),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useDraftDocumentIds(): (string | null)[] {
  const vault = useVault();
  const { data } = useQuery({
    queryKey: [LIST_QUERY_KEY, 'drafts'],
    queryFn: () => listDraftDocumentIds(vault),
    staleTime: Infinity,
  });
  return data ?? [];
}

/** A data URI, decrypted on mount and dropped on unmount. For use inside `VaultGate`. */
export function useImageUri(
  keyId: string,
  image: StoredImage,
  isEnabled = true,
): UseQueryResult<string> {
  const vault = useVault();
  return useQuery({
    queryKey: ['vaultImage', image.path],
    queryFn: async () => createJpegDataUri(fromByteArray(await readImage(vault, keyId, image))),
    enabled: isEnabled,
    staleTime: Infinity,
    gcTime: 0,
  });
}
