import { useState, type ReactElement } from 'react';
import { DocumentLoader } from '../../components/vault/DocumentLoader';
import { ShareForm } from '../../components/vault/ShareForm';
import type { ScreenProps } from '../../navigation/routes';
import type { ShareRequest } from '../../services/vault/export-document';

export function VaultShareScreen({ route }: ScreenProps<'VaultShare'>): ReactElement {
  // Held outside the loader's gate, so that locking does not lose the typed recipient.
  const [request, setRequest] = useState<ShareRequest>({ content: 'pdf', recipient: '' });
  return (
    <DocumentLoader documentId={route.params.documentId}>
      {(document) => <ShareForm record={document} request={request} onChange={setRequest} />}
    </DocumentLoader>
  );
}
