import { PROCEDURES } from '@parvis/content/procedures/catalogue';
import { procedureListSchema, type Procedure } from '@parvis/contract/procedures/schema';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '../use-session';
import { useSetting } from '../use-settings';

const STALE_TIME_MS = 60 * 60_000;

/** The published catalogue once it has been fetched, and until then the bundled one. */
export function useProcedures(): Procedure[] {
  const { api } = useSession();
  const params = { departmentCode: useSetting('departmentCode') ?? undefined };
  const { data } = useQuery({
    // The catalogue is national, so a change of department keeps the cached one.
    queryKey: ['procedures'],
    queryFn: () => api.requestJson({ path: 'procedures', params }, procedureListSchema),
    staleTime: STALE_TIME_MS,
  });
  return data ?? PROCEDURES;
}

export function useProcedure(procedureId: string): Procedure | undefined {
  return useProcedures().find(({ id }) => id === procedureId);
}
