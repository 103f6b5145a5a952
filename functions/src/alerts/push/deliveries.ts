import { ALERT_HISTORY_DAY_COUNT, type AlertSeverity } from '@parvis/contract/alerts/constants';
import type { Alert } from '@parvis/contract/alerts/schema';
import { DAY_MS } from '@parvis/contract/time';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../../context';

export const DELIVERY_COLLECTION = 'pushDeliveries';
/** Longer than one page can take, with every gateway attempt timing out. */
export const LEASE_DURATION_MS = 60_000;

/** The progress of the push of one alert at one severity. */
export interface Delivery {
  alertId: string;
  severity: AlertSeverity;
  /** `cancelled`: the alert ended or escalated before every page was sent. */
  status: 'pending' | 'complete' | 'cancelled';
  /** Registrations up to this document id have been sent. */
  cursor: string | null;
  sentCount: number;
  invalidCount: number;
  failedCount: number;
  /** The invocation that may send, until `endTime` in epoch milliseconds. */
  lease: { holderId: string; endTime: number } | null;
}

export function getDeliveryId(alertId: string, severity: AlertSeverity): string {
  return `${alertId}-${severity}`;
}

function getDeliveryReference({ firestore }: ServerContext, id: string): DocumentReference {
  return firestore.collection(DELIVERY_COLLECTION).doc(id);
}

function createLease(context: ServerContext, holderId: string): Delivery['lease'] {
  return { holderId, endTime: context.getNow().getTime() + LEASE_DURATION_MS };
}

export function createDelivery(
  context: ServerContext,
  transaction: Transaction,
  { id, severity }: Alert,
): void {
  const delivery: Delivery = {
    alertId: id,
    severity,
    status: 'pending',
    cursor: null,
    sentCount: 0,
    invalidCount: 0,
    failedCount: 0,
    lease: null,
  };
  transaction.create(getDeliveryReference(context, getDeliveryId(id, severity)), {
    ...delivery,
    expiresAt: new Date(context.getNow().getTime() + ALERT_HISTORY_DAY_COUNT * DAY_MS),
  });
}

export async function findDelivery(
  context: ServerContext,
  alertId: string,
  severity: AlertSeverity,
): Promise<Delivery | undefined> {
  const snapshot = await getDeliveryReference(context, getDeliveryId(alertId, severity)).get();
  return snapshot.data() as Delivery | undefined;
}

/**
 * Returns null if nothing is left to send. Throws while another invocation holds the lease, so
 * that the platform retries the event: that invocation may yet crash.
 */
export function acquireLease(
  context: ServerContext,
  id: string,
  holderId: string,
): Promise<Delivery | null> {
  const reference = getDeliveryReference(context, id);
  return context.firestore.runTransaction(async (transaction) => {
    const delivery = (await transaction.get(reference)).data() as Delivery | undefined;
    if (delivery?.status !== 'pending') return null;
    if (delivery.lease && delivery.lease.endTime > context.getNow().getTime()) {
      throw new Error(`Delivery ${id} is leased by another invocation`);
    }
    transaction.update(reference, { lease: createLease(context, holderId) });
    return delivery;
  });
}

/** Renews the lease, unless `changes` sets it. Throws if `holderId` no longer holds it. */
export function updateDelivery(
  context: ServerContext,
  id: string,
  holderId: string,
  changes: Partial<Delivery>,
): Promise<void> {
  const reference = getDeliveryReference(context, id);
  return context.firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).get('lease.holderId') !== holderId) {
      throw new Error(`The lease of delivery ${id} passed to another invocation`);
    }
    transaction.update(reference, { lease: createLease(context, holderId), ...changes });
  });
}
