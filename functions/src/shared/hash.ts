import { createHash, createHmac } from 'node:crypto';
import { z } from 'zod';
import { readSettings, type Environment } from './settings';

const settingsSchema = z.object({ HASH_SECRET: z.string().min(32) });

export function computeSha256(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}

/** A hash that cannot be reversed by guessing `value` without `HASH_SECRET`. */
export function computeKeyedHash(environment: Environment, value: string): string {
  const { HASH_SECRET } = readSettings(environment, settingsSchema);
  return createHmac('sha256', HASH_SECRET).update(value).digest('hex');
}
