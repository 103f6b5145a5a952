import { HOUR_MS } from '@parvis/contract/time';
import type { DocumentReference } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ServerContext } from '../../context';
import { computeKeyedHash } from '../../shared/hash';
import { MailError, MAX_SMTP_TIMEOUT_MS } from '../../shared/mailer';
import { consumeRateLimits, refundRateLimits, type RateLimit } from '../../shared/rate-limit';

export const DELIVERY_COLLECTION = 'formDeliveries';

const DELIVERY_RETENTION_MS = 24 * HOUR_MS;
const POLL_INTERVAL_MS = 200;
/** After this timeout, the process of an attempt that is still `sending` has terminated. */
const ATTEMPT_TIMEOUT_MS = MAX_SMTP_TIMEOUT_MS + 3000;

export type DeliveryOutcome = 'sent' | MailError['kind'];

type DeliveryStatus = 'sending' | Exclude<DeliveryOutcome, 'unavailable'>;

type Claim = { isClaimed: true; timestamp: number } | { isClaimed: false; status: DeliveryStatus };

interface Delivery {
  /** Equal for the attempts of one request. Only its keyed hash is stored. */
  id: string;
  limits: RateLimit[];
  send(): Promise<void>;
}

/** Records the delivery as `sending` and counts it against `limits`, unless it has a record. */
function claimDelivery(
  context: ServerContext,
  reference: DocumentReference,
  limits: RateLimit[],
): Promise<Claim> {
  return context.firestore.runTransaction<Claim>(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (snapshot.exists && snapshot.get('expiresAt').toDate() > context.getNow()) {
      return { isClaimed: false, status: snapshot.get('status') };
    }
    const timestamp = await consumeRateLimits(context, transaction, limits);
    const expiresAt = new Date(timestamp + DELIVERY_RETENTION_MS);
    transaction.set(reference, { status: 'sending', expiresAt });
    return { isClaimed: true, timestamp };
  });
}

async function attemptDelivery(delivery: Delivery): Promise<DeliveryOutcome> {
  try {
    await delivery.send();
    return 'sent';
  } catch (error) {
    const outcome = error instanceof MailError ? error.kind : 'unavailable';
    if (outcome !== 'recipient_refused') logger.error('The forms e-mail failed', error);
    return outcome;
  }
}

/**
 * Calls `delivery.send` unless an attempt with the same id did, and returns that attempt's outcome,
 * waiting for it if needed. Only `unavailable` frees the id and the limits for another attempt.
 */
export async function deliverOnce(
  context: ServerContext,
  delivery: Delivery,
): Promise<DeliveryOutcome> {
  const { firestore, environment } = context;
  const { id, limits } = delivery;
  const reference = firestore
    .collection(DELIVERY_COLLECTION)
    .doc(computeKeyedHash(environment, id));

  const deadline = performance.now() + ATTEMPT_TIMEOUT_MS;
  let claim = await claimDelivery(context, reference, limits);
  while (!claim.isClaimed) {
    if (claim.status !== 'sending') return claim.status;
    if (performance.now() > deadline) return 'unconfirmed';
    await sleep(POLL_INTERVAL_MS);
    claim = await claimDelivery(context, reference, limits);
  }

  const { timestamp } = claim;
  const outcome = await attemptDelivery(delivery);
  try {
    if (outcome === 'unavailable') {
      await firestore.runTransaction(async (transaction) => {
        await refundRateLimits(context, transaction, limits, timestamp);
        transaction.delete(reference);
      });
    } else {
      await reference.update({ status: outcome });
    }
  } catch (error) {
    // The outcome stands, and the record left as `sending` still prevents a duplicate.
    logger.error(`Could not record the delivery outcome ${outcome}`, error);
  }
  return outcome;
}
