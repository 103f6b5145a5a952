import { hasAlertEnded } from '@parvis/contract/alerts/rules';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../context';
import { getDepartment } from '../../departments/repository';
import { findAlert } from '../repository';
import { acquireLease, getDeliveryId, updateDelivery, type Delivery } from './deliveries';
import { sendBatch } from './gateway';
import { createAlertNotification } from './notification';
import { deleteRegistrations, readRegistrationPage } from './registrations';

interface FanOutOptions {
  /** The registrations held in memory, and sent between two saves of the cursor. */
  pageSize: number;
  batchSize: number;
  retryDelayMs: number;
}

const DEFAULT_OPTIONS: FanOutOptions = { pageSize: 2000, batchSize: 500, retryDelayMs: 500 };

function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Sends the page after `delivery.cursor`, and returns the changes to `delivery`. */
async function sendNextPage(
  context: ServerContext,
  delivery: Delivery,
  { pageSize, batchSize, retryDelayMs }: FanOutOptions,
): Promise<Partial<Delivery>> {
  const now = context.getNow();
  const alert = await findAlert(context, delivery.alertId);
  if (!alert || hasAlertEnded(alert, now) || alert.pushedSeverities.at(-1) !== delivery.severity) {
    return { status: 'cancelled' };
  }

  const [{ timeZone }, page] = await Promise.all([
    getDepartment(context, alert.departmentCode),
    readRegistrationPage(context, alert, delivery.cursor, pageSize),
  ]);
  const notification = createAlertNotification(alert, timeZone, now);
  const deliveryId = getDeliveryId(alert.id, delivery.severity);
  const results = await Promise.all(
    splitIntoBatches(page.devices, batchSize).map((devices) =>
      sendBatch(context.environment, deliveryId, { devices, notification }, retryDelayMs),
    ),
  );

  const invalidTokens = results.flatMap((result) => result.invalidTokens);
  const failedCount = results.reduce((sum, result) => sum + result.failedCount, 0);
  await deleteRegistrations(
    context,
    invalidTokens.flatMap((token) => page.idsByToken.get(token) ?? []),
  );
  return {
    status: page.nextCursor ? 'pending' : 'complete',
    cursor: page.nextCursor,
    sentCount: delivery.sentCount + page.devices.length - invalidTokens.length - failedCount,
    invalidCount: delivery.invalidCount + invalidTokens.length,
    failedCount: delivery.failedCount + failedCount,
  };
}

/** Sends what is left of a delivery. Safe to call again, and concurrently. */
export async function runDelivery(
  context: ServerContext,
  deliveryId: string,
  options = DEFAULT_OPTIONS,
): Promise<void> {
  const holderId = randomUUID();
  let delivery = await acquireLease(context, deliveryId, holderId);
  while (delivery?.status === 'pending') {
    const changes = await sendNextPage(context, delivery, options).catch(async (error: unknown) => {
      await updateDelivery(context, deliveryId, holderId, { lease: null });
      throw error;
    });
    await updateDelivery(context, deliveryId, holderId, changes);
    delivery = { ...delivery, ...changes };
  }
}
