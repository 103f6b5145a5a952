import { DEPARTMENTS } from '@parvis/content/departments';
import { departmentListSchema, type Department } from '@parvis/contract/departments';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '../use-session';
import { useSetting } from '../use-settings';

const STALE_TIME_MS = 10 * 60_000;

/** The server's list once it has been fetched, and until then the bundled one. */
export function useDepartments(staleTime = STALE_TIME_MS): Department[] {
  const { api } = useSession();
  const { data } = useQuery({
    queryKey: ['departments'],
    queryFn: () => api.requestJson({ path: 'departments' }, departmentListSchema),
    staleTime,
  });
  return data ?? DEPARTMENTS;
}

/** The chosen department, or undefined before the choice. */
export function useOptionalDepartment(): Department | undefined {
  const departmentCode = useSetting('departmentCode');
  const isChosen = ({ code }: Department): boolean => code === departmentCode;
  // A response that omits the department is cached, and must not break every later launch.
  return useDepartments().find(isChosen) ?? DEPARTMENTS.find(isChosen);
}

/** The chosen department, on the screens that follow onboarding. */
export function useDepartment(): Department {
  const department = useOptionalDepartment();
  if (!department) throw new Error('useDepartment was called before departmentCode was set');
  return department;
}
