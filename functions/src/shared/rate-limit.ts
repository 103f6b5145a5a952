import { HOUR_MS } from '@parvis/contract/time';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { computeKeyedHash } from './hash';

export const RATE_LIMIT_COLLECTION = 'rateLimits';

/** At most `maxCount` events per `subject` in any window of `windowMs`. */
export interface RateLimit {
  name: string;
  /** An address, token or other identifier. Only its keyed hash is stored. */
  subject: string;
  maxCount: number;
  windowMs: number;
}

export function createHourlyLimit(name: string, subject: string, maxCount: number): RateLimit {
  return { name, subject, maxCount, windowMs: HOUR_MS };
}

function getLimitReference(context: ServerContext, limit: RateLimit): DocumentReference {
  const id = `${limit.name}-${computeKeyedHash(context.environment, limit.subject)}`;
  return context.firestore.collection(RATE_LIMIT_COLLECTION).doc(id);
}

/**
 * Counts one event against every limit, or throws a 429 and counts none. It reads and then
 * writes, so it must follow the transaction's other reads. Returns the event's timestamp.
 */
export async function consumeRateLimits(
  context: ServerContext,
  transaction: Transaction,
  limits: RateLimit[],
): Promise<number> {
  const now = context.getNow().getTime();
  const snapshots = await transaction.getAll(
    ...limits.map((limit) => getLimitReference(context, limit)),
  );
  const windows = limits.map((limit, index) => {
    const storedTimestamps: number[] = snapshots[index]?.get('timestamps') ?? [];
    return { limit, timestamps: storedTimestamps.filter((time) => time > now - limit.windowMs) };
  });

  const delaysMs = windows
    .filter(({ limit, timestamps }) => timestamps.length >= limit.maxCount)
    .map(({ limit, timestamps }) => Math.min(...timestamps) + limit.windowMs - now);
  if (delaysMs.length > 0) {
    const retryAfterSeconds = Math.ceil(Math.max(...delaysMs) / 1000);
    const message = `Rate limit reached; retry in ${retryAfterSeconds} s`;
    throw new HttpError(429, 'rate_limited', message, { retryAfterSeconds });
  }

  for (const { limit, timestamps } of windows) {
    transaction.set(getLimitReference(context, limit), {
      timestamps: [...timestamps, now],
      expiresAt: new Date(now + limit.windowMs),
    });
  }
  return now;
}

/** Uncounts the event for which `consumeRateLimits` returned `timestamp`. */
export async function refundRateLimits(
  context: ServerContext,
  transaction: Transaction,
  limits: RateLimit[],
  timestamp: number,
): Promise<void> {
  const references = limits.map((limit) => getLimitReference(context, limit));
  for (const snapshot of await transaction.getAll(...references)) {
    const timestamps: number[] = snapshot.get('timestamps') ?? [];
    const eventIndex = timestamps.indexOf(timestamp);
    if (eventIndex === -1) continue;
    transaction.update(snapshot.ref, {
      timestamps: timestamps.filter((_, index) => index !== eventIndex),
    });
  }
}
