import type { ReactElement } from 'react';
import { ReportForm } from '../../components/reports/form/ReportForm';
import { MissingReportState } from '../../components/reports/MissingReportState';
import { Screen } from '../../components/ui/Screen';
import { reportFormStrings } from '../../constants/i18n/report-form';
import { NEW_DRAFT_KEY } from '../../domain/reports/report';
import { useInitialDraft } from '../../hooks/reports/use-reports';
import { useStrings } from '../../hooks/use-strings';
import type { ScreenProps } from '../../navigation/routes';

export function ReportFormScreen({ navigation, route }: ScreenProps<'ReportForm'>): ReactElement {
  const refusedId = route.params?.refusedId;
  const strings = useStrings(reportFormStrings);
  const title = refusedId ? strings.editTitle : strings.newTitle;
  const draftKey = refusedId ?? NEW_DRAFT_KEY;
  const query = useInitialDraft(draftKey);
  const draft = query.data;

  if (!draft) {
    return (
      <Screen title={title}>
        <MissingReportState query={query} />
      </Screen>
    );
  }
  return (
    <ReportForm
      key={draft.localId}
      title={title}
      draftKey={draftKey}
      initialDraft={draft}
      onSubmitted={() =>
        refusedId ? navigation.goBack() : navigation.replace('Report', { localId: draft.localId })
      }
      onDiscarded={() => navigation.goBack()}
    />
  );
}
