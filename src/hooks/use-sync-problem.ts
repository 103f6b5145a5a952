import { useEffect, useState } from 'react';
import { useIsOnline } from './use-connectivity';

const SLOW_THRESHOLD_MS = 2500;

export type SyncProblem = 'offline' | 'slow' | 'failed';

/** Why the data of `query` may be out of date, or null if nothing suggests it. */
export function useSyncProblem(query: {
  isFetching: boolean;
  isError: boolean;
}): SyncProblem | null {
  const isOnline = useIsOnline();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (!query.isFetching) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_THRESHOLD_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [query.isFetching]);

  if (!isOnline) return 'offline';
  if (isSlow) return 'slow';
  return query.isError ? 'failed' : null;
}
