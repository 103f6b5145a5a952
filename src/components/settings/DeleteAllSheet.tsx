import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { settingsStrings } from '../../constants/i18n/settings';
import { useSession } from '../../hooks/use-session';
import { useStrings } from '../../hooks/use-strings';
import { unregisterPush } from '../../services/alerts/unregister-push';
import { eraseLocalData } from '../../services/settings/erase-local-data';
import { countUnsentReports } from '../../storage/reports/reports';
import { showToast } from '../../stores/toast-store';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Notice } from '../ui/Notice';

export function DeleteAllSheet({ onClose }: { onClose: () => void }): ReactElement {
  const session = useSession();
  const { deleteAll: strings } = useStrings(settingsStrings);
  const { data: unsentCount = 0, isPending: isCounting } = useQuery({
    queryKey: ['unsentReportCount'],
    queryFn: () => countUnsentReports(session.database),
    gcTime: 0,
  });
  const deletion = useMutation({
    async mutationFn() {
      await unregisterPush(session);
      await session.restart(() => eraseLocalData(session.services));
    },
    onSuccess: () => showToast(strings.done),
    onError: () => showToast(strings.failed, 'error'),
  });

  return (
    <ConfirmSheet
      title={strings.title}
      text={strings.text}
      onClose={onClose}
      confirm={{
        label: strings.confirm,
        variant: 'danger',
        icon: 'delete-forever',
        isBusy: isCounting || deletion.isPending,
        onPress: () => deletion.mutate(),
      }}
    >
      {unsentCount > 0 && (
        <Notice icon="warning" tone="orange" text={strings.unsent(unsentCount)} />
      )}
      <Notice icon="account-balance" tone="grey" text={strings.sentReports} />
    </ConfirmSheet>
  );
}
