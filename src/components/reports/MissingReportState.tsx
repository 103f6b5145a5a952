import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { reportStrings } from '../../constants/i18n/reports';
import { useStrings } from '../../hooks/use-strings';
import { EmptyState } from '../ui/EmptyState';
import { LoadErrorState } from '../ui/LoadErrorState';
import { SkeletonList } from '../ui/Skeleton';

/** For a `query` without data: it is loading, has failed, or found no report. */
export function MissingReportState({ query }: { query: UseQueryResult }): ReactElement {
  const navigation = useNavigation();
  const { detail, list } = useStrings(reportStrings);
  if (query.isPending) return <SkeletonList rowCount={3} />;
  if (query.isError) return <LoadErrorState onRetry={() => void query.refetch()} />;
  return (
    <EmptyState
      icons={['search-off', 'add-a-photo', 'place']}
      tone="grey"
      title={detail.missingTitle}
      text={detail.missingText}
      action={{
        label: list.title,
        onPress: () => navigation.dispatch(StackActions.popTo('Reports')),
      }}
    />
  );
}
