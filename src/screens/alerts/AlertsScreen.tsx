import { ALERT_CATEGORIES } from '@parvis/contract/alerts/constants';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { AlertList, type CategoryFilter } from '../../components/alerts/AlertList';
import { AlertShortcuts } from '../../components/alerts/AlertShortcuts';
import { FilterChips } from '../../components/ui/FilterChips';
import { LoadErrorState } from '../../components/ui/LoadErrorState';
import { Screen } from '../../components/ui/Screen';
import { SkeletonList } from '../../components/ui/Skeleton';
import { SyncNotice } from '../../components/ui/SyncNotice';
import { TabHeader } from '../../components/ui/TabHeader';
import { alertStrings } from '../../constants/i18n/alerts';
import { groupAlerts } from '../../domain/alerts/alert-list';
import { useAlertFreshness, useAlerts } from '../../hooks/alerts/use-alerts';
import { useDepartment } from '../../hooks/departments/use-departments';
import { useNow } from '../../hooks/use-now';
import { useLanguage, useStrings } from '../../hooks/use-strings';
import { formatTime } from '../../utils/format-date';

export function AlertsScreen(): ReactElement {
  const strings = useStrings(alertStrings);
  const language = useLanguage();
  const department = useDepartment();
  const now = useNow();
  const query = useAlerts();
  const freshness = useAlertFreshness(query, now);
  const [filter, setFilter] = useState<CategoryFilter>('all');
  const { data: alerts, refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const subtitle =
    alerts && freshness === 'current'
      ? strings.summary(
          groupAlerts(alerts, now).active.length,
          formatTime(query.dataUpdatedAt, language),
        )
      : department.name;
  const filterOptions = [
    { value: 'all' as const, label: strings.allCategories },
    ...ALERT_CATEGORIES.map((value) => ({ value, label: strings.categories[value] })),
  ];

  return (
    <Screen onRefresh={refetch}>
      <TabHeader icon="notifications" tone="orange" title={strings.title} subtitle={subtitle} />
      {alerts ? (
        <>
          <FilterChips options={filterOptions} value={filter} onChange={setFilter} />
          <SyncNotice query={query} />
          <AlertList alerts={alerts} filter={filter} freshness={freshness} now={now} />
        </>
      ) : query.isError ? (
        <LoadErrorState onRetry={() => void refetch()} />
      ) : (
        <SkeletonList />
      )}
      <AlertShortcuts category={filter === 'all' ? 'weather' : filter} />
    </Screen>
  );
}
