import type { ReactElement } from 'react';
import type { VaultDocument } from '../../domain/vault/document';
import { useDocuments } from '../../hooks/vault/use-documents';
import { Screen } from '../ui/Screen';
import { VaultGate } from './VaultGate';
import { VaultPlaceholder } from './VaultPlaceholder';

interface DocumentLoaderProps {
  documentId: string;
  children: (document: VaultDocument) => ReactElement;
}

function UnlockedLoader({ documentId, children }: DocumentLoaderProps): ReactElement {
  const query = useDocuments();
  const document = query.data?.find(({ id }) => id === documentId);
  if (document) return children(document);
  return (
    <Screen>
      <VaultPlaceholder query={query} />
    </Screen>
  );
}

/** Renders `children` once the vault is unlocked and the document's details are decrypted. */
export function DocumentLoader(props: DocumentLoaderProps): ReactElement {
  return (
    <VaultGate>
      <UnlockedLoader {...props} />
    </VaultGate>
  );
}
