import { useEffect, useEffectEvent } from 'react';
import { reportStrings } from '../../constants/i18n/reports';
import { useStatusSync } from '../../hooks/reports/use-status-sync';
import { useIsOnline } from '../../hooks/use-connectivity';
import { useOnForeground } from '../../hooks/use-foreground';
import { useSession } from '../../hooks/use-session';
import { useStrings } from '../../hooks/use-strings';
import { getReportRuntime } from '../../services/reports/report-runtime';
import { showToast } from '../../stores/toast-store';

/** Sends the queue and syncs statuses on launch, foreground and reconnection. */
export function ReportTasks(): null {
  const { sender, recoverDraftsOnce } = getReportRuntime(useSession());
  const strings = useStrings(reportStrings);
  const isOnline = useIsOnline();
  const announceAcceptance = useEffectEvent(() => showToast(strings.accepted));
  const announceRecovery = useEffectEvent(() => showToast(strings.draftRecovered, 'info'));

  useStatusSync({ isPolling: false });
  useOnForeground(() => void sender.sendQueue());
  useEffect(() => {
    if (isOnline) void sender.sendQueue();
  }, [sender, isOnline]);

  useEffect(() => {
    void recoverDraftsOnce().then((wasInterrupted) => wasInterrupted && announceRecovery());
  }, [recoverDraftsOnce]);

  useEffect(
    () =>
      sender.store.subscribe((state, previousState) => {
        if (state.acceptedCount > previousState.acceptedCount) announceAcceptance();
      }),
    [sender],
  );

  return null;
}
