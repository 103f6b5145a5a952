import { useQuery } from '@tanstack/react-query';
import type { Position } from '../services/device/location';
import { runWithTimeout } from '../utils/timeout';
import { usePermission } from './use-permission';
import { useServices } from './use-session';

const POSITION_TIMEOUT_MS = 12_000;
const POSITION_MAX_AGE_MS = 60_000;

export interface PositionState {
  status: 'locating' | 'located' | 'no_permission' | 'unavailable';
  position: Position | null;
  /** Requests the permission if it is missing, and otherwise locates again. */
  requestPosition(): void;
}

/** Locates the phone if the permission is already granted; never prompts by itself. */
export function usePosition(): PositionState {
  const { location } = useServices();
  const permission = usePermission('location');
  const isGranted = permission.state === 'granted';
  const query = useQuery({
    queryKey: ['position'],
    queryFn: () => runWithTimeout(location.getPosition(), POSITION_TIMEOUT_MS),
    enabled: isGranted,
    staleTime: POSITION_MAX_AGE_MS,
    refetchOnReconnect: false,
  });
  const requestPosition = (): void =>
    void (isGranted ? query.refetch() : permission.requestPermission());

  if (permission.state && !isGranted)
    return { status: 'no_permission', position: null, requestPosition };
  // A position past its maximum age is withheld: the phone may have moved since.
  if (!isGranted || query.isFetching || query.isPending) {
    return { status: 'locating', position: null, requestPosition };
  }
  if (query.isError) return { status: 'unavailable', position: null, requestPosition };
  return { status: 'located', position: query.data, requestPosition };
}
