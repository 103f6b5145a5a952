import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { PermissionState } from '../services/device/permission';
import { useServices } from './use-session';

export interface Permission {
  /** Undefined until the system has answered. */
  state: PermissionState | undefined;
  /** Shows the system prompt, or opens the system settings if the prompt is blocked. */
  requestPermission(): Promise<void>;
}

/** The state is shared between screens, and read again on return from the system settings. */
export function usePermission(name: 'location' | 'notifications'): Permission {
  const services = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['permission', name];
  const { data: state } = useQuery({ queryKey, queryFn: () => services[name].getPermission() });

  async function requestPermission(): Promise<void> {
    if (state === 'blocked') return services.links.openSystemSettings();
    queryClient.setQueryData(queryKey, await services[name].requestPermission());
  }

  return { state, requestPermission };
}
