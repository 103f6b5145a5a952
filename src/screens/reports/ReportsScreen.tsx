import type { ReactElement } from 'react';
import { MissingReportState } from '../../components/reports/MissingReportState';
import { ReportList } from '../../components/reports/ReportList';
import { Button, type ButtonProps } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { reportStrings } from '../../constants/i18n/reports';
import { useReportOverview } from '../../hooks/reports/use-reports';
import { useStrings } from '../../hooks/use-strings';
import type { ScreenProps } from '../../navigation/routes';

export function ReportsScreen({ navigation }: ScreenProps<'Reports'>): ReactElement {
  const { list, newReport } = useStrings(reportStrings);
  const { query, loadMore } = useReportOverview();
  const overview = query.data;
  const action: ButtonProps = {
    label: overview?.draft ? list.resumeDraft : newReport,
    icon: overview?.draft ? 'edit' : 'add',
    onPress: () => navigation.navigate('ReportForm'),
  };

  if (overview && (overview.reports.length > 0 || overview.draft)) {
    return (
      <Screen title={list.title} isScrollable={false} footer={<Button {...action} />}>
        <ReportList overview={overview} onEndReached={loadMore} />
      </Screen>
    );
  }
  return (
    <Screen title={list.title}>
      {overview ? (
        <EmptyState
          icons={['add-a-photo', 'ac-unit', 'flood']}
          tone="green"
          title={list.emptyTitle}
          text={list.emptyText}
          action={action}
        />
      ) : (
        <MissingReportState query={query} />
      )}
    </Screen>
  );
}
