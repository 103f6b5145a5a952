import type { ReactElement } from 'react';
import { DocumentDetail } from '../../components/vault/DocumentDetail';
import { DocumentLoader } from '../../components/vault/DocumentLoader';
import type { ScreenProps } from '../../navigation/routes';

export function VaultDocumentScreen({ route }: ScreenProps<'VaultDocument'>): ReactElement {
  return (
    <DocumentLoader documentId={route.params.documentId}>
      {(document) => <DocumentDetail key={document.id} document={document} />}
    </DocumentLoader>
  );
}
