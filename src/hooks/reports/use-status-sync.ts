import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getReportRuntime, invalidateReports } from '../../services/reports/report-runtime';
import { syncStatuses } from '../../services/reports/sync-statuses';
import { useSession } from '../use-session';

const POLL_INTERVAL_MS = 60_000;

/** Syncs on mount, foreground and reconnection. Persisted for the time of the last success. */
export function useStatusSync({ isPolling }: { isPolling: boolean }): UseQueryResult<null> {
  const session = useSession();
  return useQuery({
    queryKey: ['reportStatusSync'],
    async queryFn() {
      if ((await syncStatuses(session, new Date())) > 0) await invalidateReports(session);
      return null;
    },
    refetchInterval: isPolling && POLL_INTERVAL_MS,
  });
}

/** Keeps a screen's statuses current. `refresh` also tries the queue. */
export function useReportRefresh(): {
  syncQuery: UseQueryResult<null>;
  refresh(): Promise<unknown>;
} {
  const { sender } = getReportRuntime(useSession());
  const syncQuery = useStatusSync({ isPolling: true });
  function refresh(): Promise<unknown> {
    void sender.sendQueue();
    return syncQuery.refetch();
  }
  return { syncQuery, refresh };
}
