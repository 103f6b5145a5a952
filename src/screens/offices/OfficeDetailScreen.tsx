import type { ReactElement } from 'react';
import { OfficeActions } from '../../components/offices/OfficeActions';
import { OfficeFacts } from '../../components/offices/OfficeFacts';
import { OfficeHours } from '../../components/offices/OfficeHours';
import { OfficeSummary } from '../../components/offices/OfficeSummary';
import { EmptyState } from '../../components/ui/EmptyState';
import { LoadErrorState } from '../../components/ui/LoadErrorState';
import { Screen } from '../../components/ui/Screen';
import { SkeletonBlock, SkeletonList } from '../../components/ui/Skeleton';
import { SyncNotice } from '../../components/ui/SyncNotice';
import { officeStrings } from '../../constants/i18n/offices';
import { radii } from '../../constants/theme';
import { useOffices } from '../../hooks/offices/use-offices';
import { useStrings } from '../../hooks/use-strings';
import type { ScreenProps } from '../../navigation/routes';

export function OfficeDetailScreen({
  route,
  navigation,
}: ScreenProps<'OfficeDetail'>): ReactElement {
  const strings = useStrings(officeStrings).detail;
  const query = useOffices();
  const office = query.data?.find(({ id }) => id === route.params.officeId);

  if (office) {
    return (
      <Screen scrolledTitle={office.name} onRefresh={query.refetch}>
        <SyncNotice query={query} />
        <OfficeSummary office={office} />
        <OfficeActions office={office} />
        <OfficeHours office={office} />
        <OfficeFacts office={office} />
      </Screen>
    );
  }
  if (query.isPending || query.isFetching) {
    return (
      <Screen>
        <SkeletonBlock height={150} radius={radii.card} />
        <SkeletonBlock height={28} width="70%" />
        <SkeletonList />
      </Screen>
    );
  }
  return (
    <Screen>
      {query.isError ? (
        <LoadErrorState onRetry={() => void query.refetch()} />
      ) : (
        <EmptyState
          icons={['wrong-location', 'map', 'search']}
          title={strings.notFoundTitle}
          text={strings.notFoundText}
          action={{ label: strings.seeOffices, onPress: () => navigation.popTo('Offices') }}
        />
      )}
    </Screen>
  );
}
