import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';
import { DocumentEditor } from '../../components/vault/editor/DocumentEditor';
import { VaultGate } from '../../components/vault/VaultGate';
import { VaultPlaceholder } from '../../components/vault/VaultPlaceholder';
import { useEditorSource } from '../../hooks/vault/use-editor-source';
import type { ScreenProps } from '../../navigation/routes';

export function VaultEditorScreen({ route }: ScreenProps<'VaultEditor'>): ReactElement {
  const query = useEditorSource(route.params?.documentId ?? null);
  if (query.data) return <DocumentEditor source={query.data} />;
  return (
    <VaultGate>
      <Screen>
        <VaultPlaceholder query={query} />
      </Screen>
    </VaultGate>
  );
}
