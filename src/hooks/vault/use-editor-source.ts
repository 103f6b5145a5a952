import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { VaultDocument } from '../../domain/vault/document';
import type { DocumentFormValues } from '../../domain/vault/document-form';
import { readDraft } from '../../services/vault/drafts';
import { findDocument } from '../../services/vault/read-documents';
import { useIsVaultLocked } from './use-lock-store';
import { useVault } from './use-vault';

export interface EditorSource {
  /** Null for a new document. */
  document: VaultDocument | null;
  /** The values of a form that was open when the system ended the app. */
  draft: DocumentFormValues | null;
}

/** Loads once, after the vault is unlocked. The data is null if `documentId` is unknown. */
export function useEditorSource(documentId: string | null): UseQueryResult<EditorSource | null> {
  const vault = useVault();
  return useQuery({
    queryKey: ['vaultEditor', documentId],
    async queryFn() {
      const document = documentId === null ? null : await findDocument(vault, documentId);
      if (documentId !== null && document === null) return null;
      return { document, draft: await readDraft(vault, documentId) };
    },
    enabled: !useIsVaultLocked(),
    staleTime: Infinity,
    gcTime: 0,
  });
}
