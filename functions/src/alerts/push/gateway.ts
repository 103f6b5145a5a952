import type { PushDevice } from '@parvis/contract/alerts/push';
import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { secureUrlSchema } from '../../shared/addresses';
import { computeSha256 } from '../../shared/hash';
import { readSettings, type Environment } from '../../shared/settings';
import type { AlertNotification } from './notification';

export const MAX_ATTEMPT_COUNT = 4;
const REQUEST_TIMEOUT_MS = 10_000;

const settingsSchema = z.object({
  PUSH_GATEWAY_URL: secureUrlSchema,
  PUSH_GATEWAY_TOKEN: z.string().min(1),
});

const responseSchema = z.object({
  invalidTokens: z.array(z.string()),
  retryTokens: z.array(z.string()).default([]),
});

export interface PushBatch {
  devices: PushDevice[];
  notification: AlertNotification;
}

export interface BatchResult {
  invalidTokens: string[];
  /** Devices that the gateway still could not reach on the last attempt. */
  failedCount: number;
}

async function postBatch(
  { PUSH_GATEWAY_URL, PUSH_GATEWAY_TOKEN }: z.infer<typeof settingsSchema>,
  batch: PushBatch,
  idempotencyKey: string,
): Promise<z.infer<typeof responseSchema>> {
  const response = await fetch(PUSH_GATEWAY_URL, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${PUSH_GATEWAY_TOKEN}`,
      'Content-Type': 'application/json',
      'Idempotency-Key': idempotencyKey,
    },
    body: JSON.stringify(batch),
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  // The body may quote tokens, so no error message includes it.
  const body: unknown = await response.json().catch(() => null);
  if (!response.ok) throw new Error(`The push gateway returned status ${response.status}`);
  const parsed = responseSchema.safeParse(body);
  if (!parsed.success) throw new Error('The response of the push gateway fails its schema');
  return parsed.data;
}

/** Retries with exponential backoff. Rejects if the last request fails as a whole. */
export async function sendBatch(
  environment: Environment,
  deliveryId: string,
  { devices, notification }: PushBatch,
  retryDelayMs: number,
): Promise<BatchResult> {
  const settings = readSettings(environment, settingsSchema);
  const invalidTokens: string[] = [];
  let pendingDevices = devices;
  let responseCount = 0;

  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT && pendingDevices.length > 0; attempt += 1) {
    if (attempt > 1) await sleep(retryDelayMs * 2 ** (attempt - 2));
    // A request without a response keeps its key, also in a later invocation.
    const tokens = pendingDevices.map(({ token }) => token);
    const idempotencyKey = computeSha256([deliveryId, responseCount, ...tokens].join(' '));
    try {
      const result = await postBatch(
        settings,
        { devices: pendingDevices, notification },
        idempotencyKey,
      );
      responseCount += 1;
      invalidTokens.push(...result.invalidTokens);
      pendingDevices = pendingDevices.filter(({ token }) => result.retryTokens.includes(token));
    } catch (error) {
      if (attempt === MAX_ATTEMPT_COUNT) throw error;
    }
  }
  return { invalidTokens, failedCount: pendingDevices.length };
}
