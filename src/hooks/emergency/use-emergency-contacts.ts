import {
  emergencyContactListSchema,
  type EmergencyContact,
} from '@parvis/contract/emergency/schema';
import { HOUR_MS } from '@parvis/contract/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useOptionalDepartment } from '../departments/use-departments';
import { useSession } from '../use-session';

const STALE_TIME_MS = 6 * HOUR_MS;

/** The chosen department's centres. Sends no request before a department is chosen. */
export function useEmergencyContacts(): UseQueryResult<EmergencyContact[]> {
  const { api } = useSession();
  const departmentCode = useOptionalDepartment()?.code;
  return useQuery({
    queryKey: ['emergencyContacts', departmentCode],
    queryFn: () =>
      api.requestJson(
        { path: 'emergencyContacts', params: { departmentCode } },
        emergencyContactListSchema,
      ),
    enabled: departmentCode !== undefined,
    staleTime: STALE_TIME_MS,
  });
}
