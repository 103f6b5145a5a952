import { isOpen, isOverdue } from '@parvis/contract/reports/rules';
import type { ReactElement } from 'react';
import { DeleteReportButton } from '../../components/reports/DeleteReportButton';
import { MissingReportState } from '../../components/reports/MissingReportState';
import { ReportCard } from '../../components/reports/ReportCard';
import { ReportPhoto } from '../../components/reports/ReportPhoto';
import { ReportTimeline } from '../../components/reports/ReportTimeline';
import { StatusNotice } from '../../components/reports/StatusNotice';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { MapCard } from '../../components/ui/MapCard';
import { Screen } from '../../components/ui/Screen';
import { SyncNotice } from '../../components/ui/SyncNotice';
import { commonStrings } from '../../constants/i18n/common';
import { reportStrings } from '../../constants/i18n/reports';
import { getPin } from '../../domain/reports/report';
import { useReport } from '../../hooks/reports/use-reports';
import { useReportRefresh } from '../../hooks/reports/use-status-sync';
import { useNow } from '../../hooks/use-now';
import { useStrings } from '../../hooks/use-strings';
import type { ScreenProps } from '../../navigation/routes';

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>): ReactElement {
  const { localId } = route.params;
  const { detail } = useStrings(reportStrings);
  const { edit } = useStrings(commonStrings);
  const now = useNow();
  const { syncQuery, refresh } = useReportRefresh();
  const query = useReport(localId);
  const report = query.data;

  if (!report) {
    return (
      <Screen title={detail.title}>
        <MissingReportState query={query} />
      </Screen>
    );
  }

  // An overdue report may never be closed, and must not stay on the phone for ever.
  const isDeletable = !isOpen(report.status) || isOverdue(report, now);
  const pin = getPin(report);
  const statusNotice = <StatusNotice report={report} now={now} />;
  const openForm = (): void => navigation.navigate('ReportForm', { refusedId: localId });
  return (
    <Screen
      title={detail.title}
      onRefresh={refresh}
      headerAction={isDeletable && <DeleteReportButton report={report} />}
      footer={report.refusal && <Button icon="edit" label={edit} onPress={openForm} />}
    >
      {isOpen(report.status) && <SyncNotice query={syncQuery} />}
      {report.refusal && statusNotice}
      {pin && <MapCard pin={pin} label={detail.map} />}
      <ReportCard report={report} now={now} />
      {!report.refusal && statusNotice}
      <ReportTimeline report={report} now={now} />
      {report.photoPath && <ReportPhoto photoPath={report.photoPath} />}
      {report.serverId && (
        <AppText variant="detail" color="textMuted" isCentered selectable>
          {detail.reference(report.serverId)}
        </AppText>
      )}
    </Screen>
  );
}
