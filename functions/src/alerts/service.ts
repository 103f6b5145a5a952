import { compareSeverities, hasAlertEnded } from '@parvis/contract/alerts/rules';
import type { Transaction } from 'firebase-admin/firestore';
import { randomBytes } from 'node:crypto';
import type { ServerContext } from '../context';
import { getActiveDepartment } from '../departments/repository';
import { HttpError } from '../http/errors';
import type { AlertChanges, NewAlert } from './input';
import { createDelivery } from './push/deliveries';
import { findAlert, listAlerts, saveAlert, type AlertRecord } from './repository';

export interface WriteOptions {
  /** Validates and returns the result without writing it. */
  dryRun?: boolean;
  /** Creates no delivery. */
  silent?: boolean;
}

export interface WriteResult {
  alert: AlertRecord;
  isPushed: boolean;
}

function assertValidPeriod({ startsAt, endsAt }: AlertRecord, now: Date): void {
  if (endsAt === null || Date.parse(endsAt) > Math.max(Date.parse(startsAt), now.getTime())) return;
  const message = 'endsAt: Expected a time in the future and after startsAt';
  throw new HttpError(400, 'invalid_request', message, { field: 'endsAt' });
}

async function getOpenAlert(
  context: ServerContext,
  transaction: Transaction,
  id: string,
): Promise<AlertRecord> {
  const alert = await findAlert(context, id, transaction);
  if (!alert) throw new HttpError(404, 'unknown_alert', `Alert ${id} does not exist`);
  if (!hasAlertEnded(alert, context.getNow())) return alert;
  throw new HttpError(409, 'alert_ended', `Alert ${id} ended at ${alert.endsAt}`);
}

/** The alert and its delivery are written in one transaction, so neither exists alone. */
function commitAlert(
  context: ServerContext,
  { dryRun, silent }: WriteOptions,
  prepare: (transaction: Transaction) => Promise<{ draft: AlertRecord; needsPush: boolean }>,
): Promise<WriteResult> {
  return context.firestore.runTransaction(async (transaction) => {
    const { draft, needsPush } = await prepare(transaction);
    const { severity, pushedSeverities } = draft;
    const isPushed = needsPush && !silent && !pushedSeverities.includes(severity);
    const alert = isPushed
      ? { ...draft, pushedSeverities: [...pushedSeverities, severity] }
      : draft;
    if (!dryRun) {
      saveAlert(context, transaction, alert);
      if (isPushed) createDelivery(context, transaction, alert);
    }
    return { alert, isPushed };
  });
}

export async function publishAlert(
  context: ServerContext,
  { department, ...content }: NewAlert,
  options: WriteOptions = {},
): Promise<WriteResult> {
  await getActiveDepartment(context, department);
  const now = context.getNow();
  const draft: AlertRecord = {
    id: randomBytes(5).toString('hex'),
    departmentCode: department,
    hazard: null,
    advice: [],
    startsAt: now.toISOString(),
    endsAt: null,
    ...content,
    updatedAt: now.toISOString(),
    pushedSeverities: [],
  };
  assertValidPeriod(draft, now);

  return commitAlert(context, options, async (transaction) => {
    const duplicate = (await listAlerts(context, department, transaction)).find(
      (alert) =>
        !hasAlertEnded(alert, now) &&
        alert.title === draft.title &&
        alert.area === draft.area &&
        alert.body === draft.body,
    );
    if (!duplicate) return { draft, needsPush: true };
    const message = `Alert ${duplicate.id} has the same title, area and body: update it instead`;
    throw new HttpError(409, 'duplicate_alert', message);
  });
}

export function updateAlert(
  context: ServerContext,
  id: string,
  changes: AlertChanges,
  options: WriteOptions = {},
): Promise<WriteResult> {
  return commitAlert(context, options, async (transaction) => {
    const alert = await getOpenAlert(context, transaction, id);
    const now = context.getNow();
    const draft = { ...alert, ...changes, updatedAt: now.toISOString() };
    assertValidPeriod(draft, now);
    return { draft, needsPush: compareSeverities(draft.severity, alert.severity) > 0 };
  });
}

export function endAlert(
  context: ServerContext,
  id: string,
  options: WriteOptions = {},
): Promise<WriteResult> {
  return commitAlert(context, options, async (transaction) => {
    const alert = await getOpenAlert(context, transaction, id);
    const endsAt = context.getNow().toISOString();
    return { draft: { ...alert, endsAt, updatedAt: endsAt }, needsPush: false };
  });
}
