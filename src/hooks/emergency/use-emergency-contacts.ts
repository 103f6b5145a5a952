import {
  emergencyContactListSchema,
  type EmergencyContact,
} from '@parvis/contract/emergency/schema';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useOptionalDepartment } from '../departments/use-departments';
import { useSession } from '../use-session';

const STALE_TIME_MS = 6 * 3_600_000;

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
    meta: { isPersisted: true },
    staleTime: STALE_TIME_MS,
  });
}
