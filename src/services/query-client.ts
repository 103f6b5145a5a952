import { QueryCache, QueryClient } from '@tanstack/react-query';
import type { Database } from '../storage/database';
import { listCachedQueries, saveCachedQuery } from '../storage/query-cache';
import { logError } from '../utils/log-error';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted` stores each fetched result in SQLite and restores it at launch. */
    queryMeta: { isPersisted?: boolean };
  }
}

export async function createQueryClient(database: Database): Promise<QueryClient> {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onSuccess(data, { meta, queryKey, state }) {
        if (!meta?.isPersisted) return;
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
  for (const { queryKey, data, updatedAt } of await listCachedQueries(database)) {
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }
  return queryClient;
}
