import { ALERT_HISTORY_DAY_COUNT, type AlertSeverity } from '@parvis/contract/alerts/constants';
import { getAlertPhase } from '@parvis/contract/alerts/rules';
import type { Alert } from '@parvis/contract/alerts/schema';
import { DAY_MS } from '@parvis/contract/time';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../context';

export const ALERT_COLLECTION = 'alerts';
export const ALERT_REVISION_COLLECTION = 'alertRevisions';

export interface AlertRecord extends Alert {
  /** The severities that have a delivery, oldest first. Never served to the app. */
  pushedSeverities: AlertSeverity[];
}

export async function findAlert(
  { firestore }: ServerContext,
  id: string,
  transaction?: Transaction,
): Promise<AlertRecord | undefined> {
  const reference = firestore.collection(ALERT_COLLECTION).doc(id);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.data() as AlertRecord | undefined;
}

/** Latest start first. */
export async function listAlerts(
  context: ServerContext,
  departmentCode: string,
  transaction?: Transaction,
): Promise<AlertRecord[]> {
  const query = context.firestore
    .collection(ALERT_COLLECTION)
    .where('departmentCode', '==', departmentCode);
  const { docs } = await (transaction ? transaction.get(query) : query.get());
  return docs
    .map((snapshot) => snapshot.data() as AlertRecord)
    .filter((alert) => getAlertPhase(alert, context.getNow()) !== 'expired')
    .sort((first, second) => Date.parse(second.startsAt) - Date.parse(first.startsAt));
}

/** A counter that changes with every write to the department's alerts. */
export async function getAlertRevision(
  { firestore }: ServerContext,
  departmentCode: string,
): Promise<number> {
  const snapshot = await firestore.collection(ALERT_REVISION_COLLECTION).doc(departmentCode).get();
  return snapshot.get('revision') ?? 0;
}

export function saveAlert(
  { firestore }: ServerContext,
  transaction: Transaction,
  alert: AlertRecord,
): void {
  const expiresAt =
    alert.endsAt && new Date(Date.parse(alert.endsAt) + ALERT_HISTORY_DAY_COUNT * DAY_MS);
  transaction.set(firestore.collection(ALERT_COLLECTION).doc(alert.id), { ...alert, expiresAt });
  transaction.set(
    firestore.collection(ALERT_REVISION_COLLECTION).doc(alert.departmentCode),
    { revision: FieldValue.increment(1) },
    { merge: true },
  );
}
