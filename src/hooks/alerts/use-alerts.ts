import type { Alert } from '@parvis/contract/alerts/schema';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createAlertQuery } from '../../services/alerts/alert-query';
import { useDepartment } from '../departments/use-departments';
import { useSession } from '../use-session';
import { useSyncProblem } from '../use-sync-problem';

const POLL_INTERVAL_MS = 5 * 60_000;
const RETRY_INTERVAL_MS = 30_000;
const MAX_CURRENT_AGE_MS = 2 * POLL_INTERVAL_MS;

export type AlertQuery = UseQueryResult<Alert[]>;

/** The department's alerts. They sync on mount, on foreground and on reconnection. */
export function useAlerts(): AlertQuery {
  return useQuery(createAlertQuery(useSession(), useDepartment().code));
}

/** Keeps the alerts current while the app stays in the foreground, with or without pushes. */
export function useAlertPolling(): void {
  useQuery({
    ...createAlertQuery(useSession(), useDepartment().code),
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : POLL_INTERVAL_MS),
    notifyOnChangeProps: [],
  });
}

/** Only a `current` list may be presented as "no alerts". */
export type AlertFreshness = 'current' | 'checking' | 'stale';

export function useAlertFreshness(query: AlertQuery, now: Date): AlertFreshness {
  if (useSyncProblem(query)) return 'stale';
  if (now.getTime() - query.dataUpdatedAt < MAX_CURRENT_AGE_MS) return 'current';
  return query.isFetching ? 'checking' : 'stale';
}
