import { officeListSchema, type Office } from '@parvis/contract/offices/schema';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '../use-session';
import { useSetting } from '../use-settings';

/** Short, because the response carries the waiting times. */
const STALE_TIME_MS = 60_000;

/** The chosen department's offices. One successful sync makes them available offline. */
export function useOffices(): UseQueryResult<Office[]> {
  const { api } = useSession();
  const departmentCode = useSetting('departmentCode') ?? undefined;
  return useQuery({
    queryKey: ['offices', departmentCode],
    queryFn: () =>
      api.requestJson({ path: 'offices', params: { departmentCode } }, officeListSchema),
    enabled: departmentCode !== undefined,
    staleTime: STALE_TIME_MS,
  });
}
