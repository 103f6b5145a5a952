import { QueryCache, QueryClient } from '@tanstack/react-query';
import type { Database } from '../storage/database';
import { listCachedQueries, saveCachedQuery } from '../storage/query-cache';
import { logError } from '../utils/log-error';

/** Each fetched result of these queries, named by the first part of their key, is stored in SQLite. */
const PERSISTED_QUERIES = {
  /** What Home shows: restored before the first frame. */
  launch: ['alerts', 'departments', 'resumeSummary'],
  /** Hundreds of kilobytes: restored after the first frame. */
  deferred: ['procedures', 'offices', 'emergencyContacts', 'reportStatusSync'],
};

const PERSISTED_NAMES = new Set<unknown>(Object.values(PERSISTED_QUERIES).flat());

export async function restoreQueries(
  queryClient: QueryClient,
  database: Database,
  group: keyof typeof PERSISTED_QUERIES,
): Promise<void> {
  const cachedQueries = await listCachedQueries(database, PERSISTED_QUERIES[group]);
  for (const { queryKey, data, updatedAt } of cachedQueries) {
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }
}

export async function createQueryClient(database: Database): Promise<QueryClient> {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onSuccess(data, { queryKey, state }) {
        if (!PERSISTED_NAMES.has(queryKey[0])) return;
        const cachedQuery = { queryKey, data, updatedAt: state.dataUpdatedAt };
        saveCachedQuery(database, cachedQuery).catch(logError);
      },
    }),
    defaultOptions: {
      // `always`: SQLite queries need no network, and a request is the only proof of being offline.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  await restoreQueries(queryClient, database, 'launch');
  return queryClient;
}
