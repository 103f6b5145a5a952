import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { commonStrings } from '../../constants/i18n/common';
import { reportStrings } from '../../constants/i18n/reports';
import type { Report } from '../../domain/reports/report';
import { useSession } from '../../hooks/use-session';
import { useStrings } from '../../hooks/use-strings';
import { discardReport } from '../../services/reports/discard-report';
import { invalidateReports } from '../../services/reports/report-runtime';
import { showToast } from '../../stores/toast-store';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';

export function DeleteReportButton({ report }: { report: Report }): ReactElement {
  const session = useSession();
  const navigation = useNavigation();
  const { deletion } = useStrings(reportStrings);
  const common = useStrings(commonStrings);
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useMutation({
    mutationFn: () => discardReport(session, report.localId),
    onSuccess() {
      setIsConfirming(false);
      navigation.goBack();
      showToast(deletion.done);
      void invalidateReports(session);
    },
    onError: () => showToast(common.saveFailed, 'error'),
  });

  return (
    <>
      <IconButton
        icon="delete-outline"
        label={deletion.action}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={deletion.title}
          text={report.status === 'queued' ? deletion.unsentText : deletion.sentText}
          confirm={{
            label: common.delete,
            variant: 'danger',
            isBusy: mutation.isPending,
            onPress: () => mutation.mutate(),
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
