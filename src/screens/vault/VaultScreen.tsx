import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { DocumentList } from '../../components/vault/DocumentList';
import { VaultDisclaimer } from '../../components/vault/VaultDisclaimer';
import { VaultGate } from '../../components/vault/VaultGate';
import { VaultHeader } from '../../components/vault/VaultHeader';
import { VaultPlaceholder } from '../../components/vault/VaultPlaceholder';
import { vaultStrings } from '../../constants/i18n/vault';
import { useStrings } from '../../hooks/use-strings';
import { useDocuments } from '../../hooks/vault/use-documents';

function UnlockedVault(): ReactElement {
  const navigation = useNavigation();
  const { empty } = useStrings(vaultStrings);
  const query = useDocuments();

  if (query.data?.length) {
    return (
      <Screen isScrollable={false}>
        <DocumentList documents={query.data} />
      </Screen>
    );
  }
  return (
    <Screen>
      <VaultHeader isLoading={query.isPending} />
      {query.data ? (
        <>
          <EmptyState
            icons={['badge', 'notifications', 'lock']}
            tone="violet"
            title={empty.title}
            text={empty.text}
            action={{
              label: empty.action,
              icon: 'add',
              onPress: () => navigation.navigate('VaultEditor'),
            }}
          />
          <VaultDisclaimer />
        </>
      ) : (
        <VaultPlaceholder query={query} />
      )}
    </Screen>
  );
}

export function VaultScreen(): ReactElement {
  return (
    <VaultGate>
      <UnlockedVault />
    </VaultGate>
  );
}
