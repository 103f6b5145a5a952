import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { DocumentDetail } from '../../components/vault/DocumentDetail';
import { DocumentLoader } from '../../components/vault/DocumentLoader';
import { ShareSheet } from '../../components/vault/ShareSheet';
import { VaultGate } from '../../components/vault/VaultGate';
import type { ScreenProps } from '../../navigation/routes';

export function VaultDocumentScreen({ route }: ScreenProps<'VaultDocument'>): ReactElement {
  const { documentId } = route.params;
  const isFocused = useIsFocused();
  // Held outside the gate, so that locking does not lose the typed recipient.
  const [share, setShare] = useState<{ documentId: string; recipient: string } | null>(null);

  return (
    <VaultGate>
      <DocumentLoader key={documentId} documentId={documentId}>
        {(document) => (
          <>
            <DocumentDetail
              document={document}
              onShare={() => setShare({ documentId, recipient: '' })}
            />
            {share?.documentId === documentId && isFocused && (
              <ShareSheet
                record={document}
                recipient={share.recipient}
                onRecipientChange={(recipient) => setShare({ documentId, recipient })}
                onClose={() => setShare(null)}
              />
            )}
          </>
        )}
      </DocumentLoader>
    </VaultGate>
  );
}
