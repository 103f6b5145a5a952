import { alertListSchema, type Alert } from '@parvis/contract/alerts/schema';
import type { UseQueryOptions } from '@tanstack/react-query';
import type { Session } from '../session';

export function createAlertQuery(
  { api }: Session,
  departmentCode: string,
): UseQueryOptions<Alert[]> {
  return {
    queryKey: ['alerts', departmentCode],
    queryFn: () => api.requestJson({ path: 'alerts', params: { departmentCode } }, alertListSchema),
  };
}

/** Discards a request in flight first, since its response may predate the alert just pushed. */
export async function resyncAlerts({ queryClient }: Session): Promise<void> {
  await queryClient.cancelQueries({ queryKey: ['alerts'] });
  await queryClient.invalidateQueries({ queryKey: ['alerts'] });
}
