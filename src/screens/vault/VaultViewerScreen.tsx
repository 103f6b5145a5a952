import type { ReactElement } from 'react';
import { DocumentLoader } from '../../components/vault/DocumentLoader';
import { DocumentViewer } from '../../components/vault/DocumentViewer';
import type { ScreenProps } from '../../navigation/routes';

export function VaultViewerScreen({ route, navigation }: ScreenProps<'VaultViewer'>): ReactElement {
  return (
    <DocumentLoader documentId={route.params.documentId}>
      {(document) => (
        <DocumentViewer
          document={document}
          side={route.params.side}
          onSideChange={(side) => navigation.setParams({ side })}
        />
      )}
    </DocumentLoader>
  );
}
