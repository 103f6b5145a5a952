import type { ReactElement } from 'react';
import { DocumentLoader } from '../../components/vault/DocumentLoader';
import { DocumentViewer } from '../../components/vault/DocumentViewer';
import { VaultGate } from '../../components/vault/VaultGate';
import type { ScreenProps } from '../../navigation/routes';

export function VaultViewerScreen({ route, navigation }: ScreenProps<'VaultViewer'>): ReactElement {
  return (
    <VaultGate>
      <DocumentLoader documentId={route.params.documentId}>
        {(document) => (
          <DocumentViewer
            document={document}
            side={route.params.side}
            onSideChange={(side) => navigation.setParams({ side })}
          />
        )}
      </DocumentLoader>
    </VaultGate>
  );
}
