import {
  licenceStatusSchema,
  pointsBalanceSchema,
  type LicenceStatus,
  type PointsBalance,
} from '@parvis/contract/licence/schema';
import * as logger from 'firebase-functions/logger';
import { z, type ZodType } from 'zod';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { secureBaseUrlSchema } from '../shared/addresses';
import { readResponseBody } from '../shared/download';
import { positiveIntegerSchema, readSettings } from '../shared/settings';
import type { Identity } from './identity-provider';

const MAX_REPLY_BYTE_COUNT = 16_384;

const settingsSchema = z.object({
  LICENCE_REGISTRY_URL: secureBaseUrlSchema,
  LICENCE_REGISTRY_TOKEN: z.string().min(1),
  LICENCE_REGISTRY_TIMEOUT_MS: positiveIntegerSchema.default(8000),
});

/** Distinguishes a missing record from the 404 of a wrong `LICENCE_REGISTRY_URL`. */
const notFoundReplySchema = z.object({ error: z.literal('not_found') });
const statusReplySchema = licenceStatusSchema.omit({ checkedAt: true });
const pointsReplySchema = pointsBalanceSchema.omit({ checkedAt: true });

/** Returns only the fields of `schema`, or null if the registry has no such record. */
async function queryRegistry<Reply>(
  { environment }: ServerContext,
  path: string,
  body: unknown,
  schema: ZodType<Reply>,
): Promise<Reply | null> {
  const settings = readSettings(environment, settingsSchema);
  const signal = AbortSignal.timeout(settings.LICENCE_REGISTRY_TIMEOUT_MS);
  let status: number | undefined;
  try {
    const response = await fetch(`${settings.LICENCE_REGISTRY_URL}/${path}`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${settings.LICENCE_REGISTRY_TOKEN}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(body),
      redirect: 'error',
      signal,
    });
    status = response.status;
    const reply = JSON.parse(String(await readResponseBody(response, MAX_REPLY_BYTE_COUNT)));
    if (status === 404 && notFoundReplySchema.safeParse(reply).success) return null;
    if (status !== 200) throw new Error(`Unexpected status ${status}`);
    return schema.parse(reply);
  } catch (error) {
    // A parser's message quotes the reply, which may hold a name, so it is not logged.
    logger.error('Licence registry request failed', { path, status, name: (error as Error).name });
    throw signal.aborted
      ? new HttpError(504, 'upstream_timeout', 'The licence registry timed out')
      : new HttpError(502, 'upstream_failed', 'The licence registry returned no valid reply');
  }
}

export async function findLicenceStatus(
  context: ServerContext,
  nephNumber: string,
): Promise<LicenceStatus | null> {
  const reply = await queryRegistry(context, 'status', { nephNumber }, statusReplySchema);
  return reply && { ...reply, checkedAt: context.getNow().toISOString() };
}

export async function findPointsBalance(
  context: ServerContext,
  identity: Identity,
): Promise<PointsBalance | null> {
  const reply = await queryRegistry(context, 'points', identity, pointsReplySchema);
  return reply && { ...reply, checkedAt: context.getNow().toISOString() };
}
