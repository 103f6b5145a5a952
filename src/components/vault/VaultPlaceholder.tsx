import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { commonStrings } from '../../constants/i18n/common';
import { vaultStrings } from '../../constants/i18n/vault';
import { useStrings } from '../../hooks/use-strings';
import { EmptyState } from '../ui/EmptyState';
import { SkeletonList } from '../ui/Skeleton';

/** What a screen shows in place of its document: `query` is pending, failed or found none. */
export function VaultPlaceholder({ query }: { query: UseQueryResult }): ReactElement {
  const navigation = useNavigation();
  const { unavailable, notFound } = useStrings(vaultStrings);
  const { retry } = useStrings(commonStrings);
  if (query.isPending) return <SkeletonList rowCount={3} />;

  if (query.isError) {
    return (
      <EmptyState
        icons={['vpn-key-off', 'sync', 'badge']}
        tone="grey"
        {...unavailable}
        action={{ label: retry, icon: 'refresh', onPress: () => void query.refetch() }}
      />
    );
  }
  return (
    <EmptyState
      icons={['search-off', 'delete', 'badge']}
      tone="grey"
      title={notFound.title}
      text={notFound.text}
      action={{
        label: notFound.action,
        onPress: () => navigation.navigate('Tabs', { screen: 'Vault' }, { pop: true }),
      }}
    />
  );
}
