import type { PermissionResponse } from 'expo';

/** `blocked` means that the system no longer shows its prompt: only its settings can grant. */
export type PermissionState = 'granted' | 'requestable' | 'blocked';

export function getPermissionState({ granted, canAskAgain }: PermissionResponse): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}
