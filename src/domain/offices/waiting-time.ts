import type { Office } from '@parvis/contract/offices/schema';
import { HOUR_MS } from '@parvis/contract/time';

const MAX_RECENT_AGE_MS = 2 * HOUR_MS;

export interface WaitingTime {
  minutes: number;
  updatedAt: Date;
  isRecent: boolean;
}

export function getWaitingTime(
  { waitMinutes, waitUpdatedAt }: Pick<Office, 'waitMinutes' | 'waitUpdatedAt'>,
  now: Date,
): WaitingTime | null {
  if (waitMinutes === null || waitUpdatedAt === null) return null;
  const updatedAt = new Date(waitUpdatedAt);
  const isRecent = now.getTime() - updatedAt.getTime() <= MAX_RECENT_AGE_MS;
  return { minutes: waitMinutes, updatedAt, isRecent };
}
